import { phraseFor } from '@safety/domain/audit/catalogue';
import { describeDifference, formatInstant, nameOfRow } from '@safety/domain/audit/facts';
import type { Finding } from '@safety/domain/audit/integrity';
import { sentenceOf } from '@safety/domain/audit/wording';
import type { Bilingual } from '@safety/domain/common/language';

import type { StoredEvent } from '../../audit/stored-event';
import type { Mismatch, RowSet } from './row-set';
import { Discrepancy, type VerifyRun } from './run';

const SUBJECTS = [
  { table: 'hazards', thing: 'hazard', screen: '/hazards' },
  { table: 'tasks', thing: 'round', screen: '/tasks' },
  { table: 'teamInspections', thing: 'round', screen: '/tasks/teams' },
  { table: 'alarms', thing: 'alarm', screen: '/alarms' },
] as const;

const historyPath = (id: string): string => `/audit?entityId=${encodeURIComponent(id)}`;

async function nameOfEvent({ directory }: VerifyRun, event: StoredEvent): Promise<Bilingual> {
  const at = formatInstant(event.at, await directory());
  const said = (language: keyof Bilingual): string =>
    sentenceOf(event.actorName, phraseFor(event), event.subject, language);
  return { zh: `${at} 的记录“${said('zh')}”`, en: `The event “${said('en')}” of ${at}` };
}

/** Names the event as the log shows it, and links to the history that it is in. */
export async function aboutEvent(
  run: VerifyRun,
  problem: Finding['problem'],
  event: StoredEvent,
  clue?: string,
): Promise<Discrepancy> {
  const name = await nameOfEvent(run, event);
  const path = historyPath(event.entityId);
  return new Discrepancy({ problem, thing: 'event', which: String(event.id), clue, name, path });
}

/** A deleted event can be placed only by the one before it. */
export async function aboutMissingEvent(run: VerifyRun, id: number): Promise<Discrepancy> {
  const finding = { problem: 'event_missing', thing: 'event', which: String(id) } as const;
  const previous = await run.db
    .selectFrom('auditEvents')
    .selectAll()
    .where('orgId', '=', run.orgId)
    .where('id', '<', id)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!previous) return new Discrepancy(finding);
  const { zh, en } = await nameOfEvent(run, previous);
  const name = { zh: `${zh}之后的一条记录`, en: `The event after ${en.replace('The event ', '')}` };
  return new Discrepancy({ ...finding, name, path: historyPath(previous.entityId) });
}

/** `sealed` holds the subject's rows as they should be, which is where its name is taken from. */
export async function aboutRow(
  run: VerifyRun,
  subjectId: string,
  sealed: RowSet,
  { problem, table, row, difference }: Mismatch,
): Promise<Discrepancy> {
  const directory = await run.directory();
  const subject = SUBJECTS.find(
    (each) => each.table === table || sealed.get(each.table, subjectId),
  );
  const subjectRow = subject && (sealed.get(subject.table, subjectId) ?? row);
  const isPart = table !== subject?.table;
  const names = [
    ...(subject && subjectRow ? [nameOfRow(subject.table, subjectRow, directory)] : []),
    ...(table && row && isPart ? [nameOfRow(table, row, directory)] : []),
  ];
  const canOpen = subject && (isPart || problem !== 'row_missing');
  return new Discrepancy({
    problem,
    thing: subject?.thing ?? 'journal',
    which: String(subjectRow?.number ?? subjectId),
    clue: difference?.column,
    name: names[0] && {
      zh: names.map(({ zh }) => zh).join('的'),
      en: names.map(({ en }) => en).join(': '),
    },
    difference: table && difference && describeDifference(table, difference, directory),
    path: canOpen ? `${subject.screen}/${encodeURIComponent(subjectId)}` : historyPath(subjectId),
  });
}
