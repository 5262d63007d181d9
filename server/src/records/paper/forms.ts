import { ALERT_STATE_NAMES, CHANNEL_NAMES } from '@safety/domain/alerts/notifier';
import type { HazardPaper } from '@safety/domain/audit/paper-api';
import { PAPER_NAMES } from '@safety/domain/audit/paper-events';
import { SYSTEM_NAME } from '@safety/domain/audit/wording';
import type { Bilingual } from '@safety/domain/common/language';
import { formatYuan } from '@safety/domain/common/money';
import { HAZARD_STEP_NAMES } from '@safety/domain/hazards/events';
import {
  LEVEL_NAMES,
  SOURCE_NAMES,
  STATE_NAMES,
  VERDICT_NAMES,
} from '@safety/domain/hazards/model';
import { PLAN_PART_NAMES, PLAN_PARTS } from '@safety/domain/hazards/plan';
import type { Rectification } from '@safety/domain/hazards/views';
import { categoryName } from '@safety/domain/organisations/categories';

import { signingKey } from '../../audit/seals';
import { fingerprintOf } from '../../audit/signing';
import { shrunkTo } from '../../evidence/images';
import { stillPath } from '../../evidence/previews';
import { StoreUnavailable } from '../../platform/files/store';
import type { Case } from './case';
import { detailText } from './event-sheet';
import { imprint, localTime, type Making } from './making';
import { type Fact, Pages, type Picture } from './page';
import { labelsIn } from './words';

const PRINTED_SIDE = 1000;
const SIGNATURE_HEIGHT = 60;
const SIGNED_BLOCK_HEIGHT = 220;

async function picturesOf(
  making: Making,
  { files }: Case,
  shown: { id: string }[],
): Promise<Picture[]> {
  const { platform, language } = making;
  const label = labelsIn(language);
  const pictures = [];
  for (const file of files.filter(({ id }) => shown.some((one) => one.id === id))) {
    const jpeg = await stillPath(platform, file)
      .then((path) => shrunkTo(PRINTED_SIDE, path))
      .catch((error: unknown) => {
        if (error instanceof StoreUnavailable) throw error;
        platform.log.warn({ err: error, sha256: file.sha256 }, 'a picture cannot be printed');
        return null;
      });
    const kind = { video: label.video, signature: label.signature }[file.kind as string];
    const caption = [
      file.label,
      kind ?? localTime(making, file.takenAt),
      jpeg ? '' : label.unreadable,
    ];
    pictures.push({ jpeg, caption: caption.filter(Boolean).join(' · ') });
    await making.pause(null);
  }
  return pictures;
}

/** What every form begins with: the facts, the photos as found, and the plan. */
async function opening(making: Making, subject: Case, paper: HazardPaper): Promise<Pages> {
  const { caller, language } = making;
  const { hazard } = subject;
  const label = labelsIn(language);
  const pages = new Pages(
    caller.directory.organisation.name,
    PAPER_NAMES[paper][language],
    hazard.number,
  );
  pages.heading(label.facts);
  pages.facts([
    [label.description, `${hazard.title}\n${hazard.description}`.trim()],
    [label.level, LEVEL_NAMES[hazard.level][language]],
    [label.category, categoryName(hazard.category)[language]],
    [label.department, hazard.departmentName],
    [label.location, hazard.area],
    [label.position, hazard.lat === null ? null : `${hazard.lat}, ${hazard.lng}`],
    [label.reporter, `${hazard.reporterName} · ${SOURCE_NAMES[hazard.source][language]}`],
    [label.found, localTime(making, hazard.createdAt)],
    [label.rectifier, hazard.assigneeName],
    [label.deadline, hazard.deadline],
    [
      label.originalDeadline,
      hazard.originalDeadline === hazard.deadline ? null : hazard.originalDeadline,
    ],
    [label.state, STATE_NAMES[hazard.state][language]],
  ]);
  pages.heading(label.before, true);
  pages.pictures(await picturesOf(making, subject, hazard.media));
  const plan = PLAN_PARTS.map((part): Fact => [PLAN_PART_NAMES[part][language], hazard.plan[part]]);
  if (plan.some(([, text]) => text)) pages.heading(label.plan);
  pages.facts(plan);
  return pages;
}

async function addAttempt(
  pages: Pages,
  making: Making,
  subject: Case,
  attempt: Rectification,
): Promise<void> {
  const label = labelsIn(making.language);
  pages.facts([
    [label.rectifier, attempt.byName],
    [label.completed, localTime(making, attempt.submittedAt)],
    [label.work, attempt.note],
    [label.cost, formatYuan(attempt.costYuan)],
  ]);
  pages.pictures(await picturesOf(making, subject, attempt.media));
  pages.facts([
    [label.result, VERDICT_NAMES[attempt.verdict][making.language]],
    [label.opinion, attempt.reason],
    [label.acceptor, attempt.verdictByName],
    [label.accepted, localTime(making, attempt.verdictAt)],
  ]);
  const signatures = attempt.signature ? [attempt.signature] : [];
  pages.pictures(await picturesOf(making, subject, signatures), SIGNATURE_HEIGHT);
}

export async function dossier(making: Making, subject: Case): Promise<Buffer> {
  const { language } = making;
  const { hazard, told, files } = subject;
  const label = labelsIn(language);
  const time = (at: string | null): string => localTime(making, at);
  const pages = await opening(making, subject, 'dossier');
  for (const [index, attempt] of hazard.rectifications.entries()) {
    pages.heading(`${label.attempt} ${index + 1}`);
    await addAttempt(pages, making, subject, attempt);
  }
  if (told.length > 0) pages.heading(label.alerts);
  pages.facts(
    told.map(({ name, createdAt, openedAt, channels }) => {
      const fates = channels.map(({ channel, state, at }) =>
        `${CHANNEL_NAMES[channel][language]} ${ALERT_STATE_NAMES[state][language]} ${time(at)}`.trim(),
      );
      const opened = openedAt ? [`${label.opened} ${time(openedAt)}`] : [];
      return [time(createdAt), [name, ...fates, ...opened].join(' · ')];
    }),
    9,
  );
  const steps: Record<string, Bilingual> = HAZARD_STEP_NAMES;
  pages.heading(label.timeline);
  pages.facts(
    hazard.timeline.map((event) => {
      const step = `${steps[event.action]?.[language] ?? event.action} · ${event.actorName ?? SYSTEM_NAME[language]}`;
      return [time(event.at), [step, ...detailText(event, language)].join('\n')];
    }),
    9,
  );
  const { publicKey } = await signingKey(making.platform);
  pages.heading(label.hashes);
  pages.facts(
    [
      ...files.map((file): Fact => [file.label, file.sha256]),
      [label.key, fingerprintOf(publicKey)],
    ],
    9,
  );
  return pages.finish(imprint(making));
}

export async function notice(making: Making, subject: Case): Promise<Buffer> {
  const label = labelsIn(making.language);
  const { timeline } = subject.hazard;
  const issuing = timeline.findLast(({ action }) => action === 'assign' || action === 'reassign');
  const note = timeline.find(({ action }) => action === 'assign')?.detail.note;
  const pages = await opening(making, subject, 'notice');
  // Nobody should sign a sheet that holds nothing else.
  pages.need(SIGNED_BLOCK_HEIGHT);
  pages.heading(label.instructions);
  pages.facts([
    [label.instructions, String(note || label.standardInstructions)],
    [label.issuer, issuing?.actorName],
    [label.issued, localTime(making, issuing?.at ?? null)],
  ]);
  pages.blanks([label.issuerSigns, label.recipientSigns, label.date]);
  return pages.finish(imprint(making));
}

export async function acceptanceForm(making: Making, subject: Case): Promise<Buffer> {
  const label = labelsIn(making.language);
  const latest = subject.hazard.rectifications.at(-1);
  const pages = await opening(making, subject, 'acceptance');
  pages.heading(label.after);
  if (latest) await addAttempt(pages, making, subject, latest);
  if (!latest?.signature) pages.blanks([label.signature, label.date]);
  return pages.finish(imprint(making));
}
