import { stateName } from '@safety/domain/alerts/delivery';
import type { SentAlert } from '@safety/domain/alerts/inbox-api';
import { CHANNEL_NAMES } from '@safety/domain/alerts/notifier';
import { headlineOf } from '@safety/domain/alerts/routing';
import { detailText } from '@safety/domain/audit/details';
import { type HazardPaper, paperNotDue } from '@safety/domain/audit/paper-api';
import { PAPER_NAMES } from '@safety/domain/audit/paper-events';
import { SYSTEM_NAME } from '@safety/domain/audit/wording';
import type { Bilingual } from '@safety/domain/common/language';
import { formatYuan } from '@safety/domain/common/money';
import { HAZARD_STEP_NAMES, hazardFields } from '@safety/domain/hazards/events';
import { RECHECK_NAME, RECHECK_RESULT_NAMES } from '@safety/domain/hazards/follow-up';
import {
  assignments,
  deadlineChanges,
  foldArrivals,
  otherDeadlines,
} from '@safety/domain/hazards/history';
import {
  LEVEL_NAMES,
  SOURCE_NAMES,
  STATE_NAMES,
  VERDICT_NAMES,
} from '@safety/domain/hazards/model';
import { PLAN_PART_NAMES, PLAN_PARTS } from '@safety/domain/hazards/plan';
import type { HazardDetail, Rectification } from '@safety/domain/hazards/views';
import { categoryName } from '@safety/domain/organisations/categories';

import { signingKey } from '../../audit/seals';
import { fingerprintOf } from '../../audit/signing';
import { RECHECK_FILES } from '../../hazards/views';
import type { HazardCase } from './case';
import { type ExportContext, exportedByLine, localDay, localTime } from './context';
import { type Fact, Pages, SIGNATURE_HEIGHT, type Statement } from './page';
import { beforeAndAfter, picturesOf, signatureOf } from './pictures';
import { labelsIn, REGULATORY_FIELDS } from './words';

/** What every form begins with: the facts and the plan, and between them the photos as found. */
async function opening(
  context: ExportContext,
  subject: HazardCase,
  paper: HazardPaper,
  moreFacts: Fact[] = [],
): Promise<Pages> {
  const { caller, language } = context;
  const { hazard } = subject;
  const label = labelsIn(language);
  const pages = new Pages(
    caller.directory.organisation.name,
    PAPER_NAMES[paper][language],
    hazard.number,
  );
  pages.heading(label.facts);
  const others = otherDeadlines(hazard);
  pages.facts([
    [label.description, `${hazard.title}\n${hazard.description}`.trim()],
    [label.level, LEVEL_NAMES[hazard.level][language]],
    [label.category, categoryName(hazard.category)[language]],
    [label.department, hazard.departmentName],
    [label.location, hazard.area],
    [label.reporter, hazard.finder ?? hazard.reporterName],
    [label.registrar, hazard.finder && hazard.reporterName],
    [label.source, SOURCE_NAMES[hazard.source][language]],
    [label.found, (hazard.finder ? localDay : localTime)(context, hazard.foundAt)],
    [label.received, localTime(context, hazard.createdAt)],
    [label.rectifier, hazard.assigneeName],
    [label.state, STATE_NAMES[hazard.state][language]],
    [label.deadline, hazard.deadline],
    [label.defaultDeadline, others.defaultDeadline],
    [label.originalDeadline, others.originalDeadline],
    [label.missedDeadlines, others.missedDeadlines],
    [label.position, hazard.lat === null ? null : `${hazard.lat}, ${hazard.lng}`],
    [label.method, hazard.fixedOnTheSpot ? label.onTheSpot : null],
    [label.missingFiles, subject.missing.map((file) => file.label).join(', ')],
    ...REGULATORY_FIELDS.map((name): Fact => [hazardFields[name][language], hazard[name]]),
    ...moreFacts,
  ]);
  // The acceptance form sets these beside the photos of the work.
  if (paper !== 'acceptance') {
    pages.heading(label.before, true);
    pages.pictures(await picturesOf(context, subject, null));
  }
  const plan = PLAN_PARTS.map((part): Fact => [PLAN_PART_NAMES[part][language], hazard.plan[part]]);
  if (plan.some(([, text]) => text)) pages.heading(label.plan);
  pages.facts(plan);
  return pages;
}

/** Rejected work was paid for too, so the total names every attempt. */
function totalCost({ language }: ExportContext, { costYuan, rectifications }: HazardDetail): Fact {
  const label = labelsIn(language);
  const parts = rectifications.map(
    (attempt, index) =>
      `${label.attempt} ${index + 1} · ${formatYuan(attempt.costYuan)} · ${VERDICT_NAMES[attempt.verdict][language]}`,
  );
  return [label.totalCost, [formatYuan(costYuan), ...(parts.length > 1 ? parts : [])].join('\n')];
}

function workFacts(context: ExportContext, attempt: Rectification): Fact[] {
  const label = labelsIn(context.language);
  return [
    [label.rectifier, attempt.byName],
    [label.completed, localTime(context, attempt.submittedAt)],
    [label.work, attempt.note],
  ];
}

function verdictOn(context: ExportContext, attempt: Rectification): Statement {
  const label = labelsIn(context.language);
  return {
    heading: label.verdict,
    words: [[label.opinion, attempt.reason]],
    decision: [
      [label.acceptor, attempt.verdictByName],
      [label.accepted, localTime(context, attempt.verdictAt)],
      [label.result, VERDICT_NAMES[attempt.verdict][context.language]],
    ],
  };
}

function sentAlertFact(context: ExportContext, sentAlert: SentAlert): Fact {
  const { language } = context;
  const { name, standsInForName, event, createdAt, openedAt, channels } = sentAlert;
  const label = labelsIn(language);
  const time = (at: string | null): string => localTime(context, at);
  const who = standsInForName ? `${name} (${label.standsInFor} ${standsInForName})` : name;
  const fates = channels.map(({ channel, at, ...fate }) =>
    `${CHANNEL_NAMES[channel][language]} ${stateName(fate)[language]} ${time(at)}`.trim(),
  );
  const opened = openedAt ? [`${label.opened} ${time(openedAt)}`] : [];
  const about = headlineOf(event)[language];
  return [time(createdAt), `${who} · ${about}\n${[...fates, ...opened].join(' · ')}`];
}

export async function dossier(context: ExportContext, subject: HazardCase): Promise<Buffer> {
  const { language } = context;
  const { hazard, told, files, missing } = subject;
  const label = labelsIn(language);
  const time = (at: string | null): string => localTime(context, at);
  const total = hazard.rectifications.length > 0 ? [totalCost(context, hazard)] : [];
  const pages = await opening(context, subject, 'dossier', total);
  for (const [index, attempt] of hazard.rectifications.entries()) {
    const heading = `${label.attempt} ${index + 1}`;
    pages.heading(heading);
    pages.facts([
      ...workFacts(context, attempt),
      [label.attemptCost, formatYuan(attempt.costYuan)],
    ]);
    pages.pictures(await picturesOf(context, subject, attempt.id));
    const verdict = verdictOn(context, attempt);
    if (attempt.signature) {
      const signature = await signatureOf(context, subject, attempt.id);
      pages.signed({ ...verdict, heading: `${heading} · ${verdict.heading}` }, () =>
        pages.pictures(signature, SIGNATURE_HEIGHT),
      );
    } else {
      pages.facts([...verdict.decision, ...verdict.words]);
    }
  }
  const { recheck } = hazard;
  if (recheck?.result) {
    pages.heading(RECHECK_NAME[language]);
    pages.facts([
      [hazardFields.recheckResult[language], RECHECK_RESULT_NAMES[recheck.result][language]],
      [label.actor, recheck.byName],
      [label.time, time(recheck.at)],
      [label.details, recheck.note],
    ]);
    pages.pictures(await picturesOf(context, subject, RECHECK_FILES));
  }
  if (told.length > 0) pages.heading(label.alerts);
  pages.list(told.map((sentAlert) => sentAlertFact(context, sentAlert)));
  const steps: Record<string, Bilingual> = HAZARD_STEP_NAMES;
  pages.heading(label.timeline);
  pages.list(
    foldArrivals(hazard.timeline).map((event) => {
      const step = `${steps[event.action]?.[language] ?? event.action} · ${event.actorName ?? SYSTEM_NAME[language]}`;
      return [time(event.at), [step, ...detailText(event, language)].join('\n')];
    }),
  );
  const { publicKey } = await signingKey(context.platform);
  pages.heading(label.hashes);
  pages.list([
    ...files.map((file): Fact => [file.label, file.sha256]),
    ...missing.map((file): Fact => [file.label, `${file.sha256}\n${label.notReceived}`]),
    [label.key, fingerprintOf(publicKey)],
  ]);
  return pages.finish(exportedByLine(context));
}

export async function notice(context: ExportContext, subject: HazardCase): Promise<Buffer> {
  const label = labelsIn(context.language);
  const { timeline, instructions } = subject.hazard;
  const issuing = assignments(timeline).at(-1);
  const lastChange = deadlineChanges(timeline).at(-1);
  // Names the author and time of anything that was not decided when the notice was issued.
  const credit = (name: string | null | undefined, at: string | undefined): string | null =>
    !at || (name === issuing?.actorName && at === issuing?.at)
      ? null
      : `${name} · ${localTime(context, at)}`;
  const pages = await opening(context, subject, 'notice');
  pages.signed(
    {
      heading: label.instructions,
      words: [
        [label.instructions, instructions?.text ?? label.standardInstructions],
        [label.instructor, credit(instructions?.byName, instructions?.at)],
        [label.deadlineSetter, credit(lastChange?.actorName, lastChange?.at)],
      ],
      decision: [
        [label.issuer, issuing?.actorName],
        [label.issued, localTime(context, issuing?.at ?? null)],
      ],
    },
    () => pages.blanks([label.issuerSigns, label.recipientSigns, label.date]),
  );
  return pages.finish(exportedByLine(context));
}

export async function acceptanceForm(context: ExportContext, subject: HazardCase): Promise<Buffer> {
  const label = labelsIn(context.language);
  const latest = subject.hazard.rectifications.at(-1);
  if (!latest) throw paperNotDue();
  const pages = await opening(context, subject, 'acceptance');
  pages.heading(label.attempt);
  pages.facts(workFacts(context, latest));
  pages.pictures(await beforeAndAfter(context, subject, latest));
  const verdict = verdictOn(context, latest);
  const signature = latest.signature && (await signatureOf(context, subject, latest.id));
  pages.signed({ ...verdict, words: [totalCost(context, subject.hazard), ...verdict.words] }, () =>
    signature
      ? pages.pictures(signature, SIGNATURE_HEIGHT)
      : pages.blanks([label.signature, label.date]),
  );
  return pages.finish(exportedByLine(context));
}
