import { paperNotDue } from '@safety/domain/audit/paper-api';
import { PAPER_NAMES } from '@safety/domain/audit/paper-events';
import type { Language } from '@safety/domain/common/language';
import { hazardFields } from '@safety/domain/hazards/events';
import { latestStep } from '@safety/domain/hazards/history';
import { isOpen, LEVEL_NAMES, SOURCE_NAMES, STATE_NAMES } from '@safety/domain/hazards/model';
import { PLAN_PART_NAMES } from '@safety/domain/hazards/plan';
import type { HazardDetail, Rectification } from '@safety/domain/hazards/views';

import { loadHazard, visibleHazards } from '../../hazards/access';
import { type HazardCase, loadCase } from './case';
import { type ExportContext, exportedByLine, localDay } from './context';
import { provenEvents } from './pack';
import { type Fact, Pages } from './page';
import { beforeAndAfter } from './pictures';
import { labelsIn } from './words';

function progressOf(hazards: HazardDetail[], language: Language): string {
  const all = hazards.length;
  const closed = hazards.filter(({ state }) => state === 'closed').length;
  const open = hazards.filter(({ state }) => isOpen(state)).length;
  const dismissed = all - closed - open;
  return {
    zh: `共 ${all} 项：已整改并验收 ${closed} 项，未完成 ${open} 项${dismissed ? `，已撤销 ${dismissed} 项` : ''}。`,
    en: `${all} in all: ${closed} rectified and accepted, ${open} unfinished${dismissed ? `, ${dismissed} dismissed` : ''}.`,
  }[language];
}

function summaryOf(context: ExportContext, hazards: HazardDetail[]): Fact[] {
  const { language } = context;
  const label = labelsIn(language);
  const each = (valueOf: (hazard: HazardDetail) => string | null): string =>
    [...new Set(hazards.map(valueOf))].join('\n');
  return [
    [label.source, each(({ source }) => SOURCE_NAMES[source][language])],
    [hazardFields.foundOn[language], each(({ foundAt }) => localDay(context, foundAt))],
    [hazardFields.finder[language], each(({ finder }) => finder)],
    [label.progress, progressOf(hazards, language)],
  ];
}

/** Work that was rejected or voided is not offered as the answer. */
function standingWork({ rectifications }: HazardDetail): Rectification | undefined {
  return rectifications.find(({ verdict }) => verdict === 'passed' || verdict === 'pending');
}

function findingFacts(context: ExportContext, hazard: HazardDetail): Fact[] {
  const { language, caller } = context;
  const { state, orderedDeadline, closedAt, plan } = hazard;
  const label = labelsIn(language);
  const work = standingWork(hazard);
  const isLate =
    state !== 'dismissed' && localDay(context, closedAt ?? caller.now) > (orderedDeadline ?? '');
  return [
    [label.description, `${hazard.title}\n${hazard.description}`.trim()],
    [label.location, hazard.area],
    [label.level, LEVEL_NAMES[hazard.level][language]],
    [hazardFields.orderedDeadline[language], orderedDeadline],
    [label.state, STATE_NAMES[state][language]],
    [label.lateness, isLate ? label.missedOrder : null],
    [label.dismissal, latestStep(hazard.timeline, 'dismiss')?.detail.reason as string | undefined],
    [hazardFields.clause[language], hazard.clause],
    [PLAN_PART_NAMES.measures[language], plan.measures],
    [PLAN_PART_NAMES.interimMeasures[language], plan.interimMeasures],
    [label.work, work?.note],
    [label.rectifier, work?.byName ?? hazard.assigneeName],
    [label.completed, work && localDay(context, work.submittedAt)],
    [label.acceptor, work?.verdictByName],
    [label.accepted, work?.verdictAt && localDay(context, work.verdictAt)],
  ];
}

/** The answer to the document that this hazard came from, which covers all of its findings. */
export async function replyReport(context: ExportContext, hazardId: string): Promise<Buffer> {
  const { platform, caller, language } = context;
  const { documentNumber } = await loadHazard(platform.db, caller, hazardId);
  if (!documentNumber) throw paperNotDue();
  const rows = await visibleHazards(platform.db, caller)
    .select('id')
    .where('documentNumber', '=', documentNumber)
    .orderBy('ordinal')
    .execute();
  const findings: HazardCase[] = [];
  for (const { id } of rows) {
    const finding = await loadCase(context, id);
    await provenEvents(context, finding, { withFiles: false });
    findings.push(finding);
  }

  const label = labelsIn(language);
  const title = PAPER_NAMES.reply[language];
  const pages = new Pages(caller.directory.organisation.name, title, documentNumber);
  const hazards = findings.map(({ hazard }) => hazard);
  const summary = summaryOf(context, hazards);
  pages.heading(label.facts);
  pages.facts(summary);
  for (const [index, finding] of findings.entries()) {
    pages.heading(`${index + 1}. ${finding.hazard.number}`);
    pages.facts(findingFacts(context, finding.hazard));
    pages.pictures(await beforeAndAfter(context, finding, standingWork(finding.hazard)));
  }
  const statement = { heading: label.total, words: [], decision: summary.slice(-1) };
  pages.signed(statement, () => pages.blanks([label.chiefSigns, label.stamp, label.date]));
  return pages.finish(exportedByLine(context));
}
