import { isInFuture } from '@safety/domain/common/time';
import {
  type AgendaContext,
  agendaOf,
  type PlannedAlert,
  tellsTheChain,
} from '@safety/domain/obligations/agenda';
import type { SelectQueryBuilder } from 'kysely';

import { noticesAbout } from '../alerts/past-notices';
import type { Services } from '../organisations/directories';
import type { Database, Tables } from '../platform/db/tables';
import { update, updateAll, updateEach, type Write } from '../platform/db/writes';
import type { Author } from '../platform/http/caller';
import { eachRow, inBatches, oncePerKey } from '../platform/jobs/each-row';
import type { ObligationKind, Schedule, ScheduledRow } from './kind';

export type ScheduledKind = ObligationKind & { schedule: Schedule<unknown> };

export function hasSchedule(kind: ObligationKind): kind is ScheduledKind {
  return kind.schedule !== undefined;
}

function idsIn(
  db: Database,
  { table }: Schedule<unknown>,
): SelectQueryBuilder<Tables, typeof table, { id: string }> {
  return db.selectFrom(table).select('id');
}

/** What will be owed about a row if nobody acts, soonest first. */
export function plannedAlerts<Row>(
  kind: ObligationKind<Row>,
  row: Row,
  context: AgendaContext,
): PlannedAlert[] {
  const obligation = kind.describe(row, context.directory, context.now);
  return agendaOf(obligation, kind.schedule?.reminders?.(row, context) ?? [], context);
}

/** Does whatever is due, and says when to look again. */
async function review(
  kind: ScheduledKind,
  was: ScheduledRow,
  context: AgendaContext,
): Promise<Write[]> {
  const { schedule } = kind;
  const { now } = context;
  const due = plannedAlerts(kind, was, context).filter(({ at }) => at <= now);
  const climb = due.find(tellsTheChain);
  const risen = climb && { escalationLevel: climb.escalationLevel, escalatedAt: now };
  const is = { ...was, ...risen };
  const next = plannedAlerts(kind, is, context).find(({ at }) => at > now);
  const announced = await Promise.all(
    due.map(async (each) => schedule.announce(is, each, context)),
  );
  // Loses to a person's move, to an edit of the chain and to another process's sweep.
  const asRead = { ...schedule.asRead(was), id: was.id, reviewAt: was.reviewAt };
  return [
    update(schedule.table, asRead, { ...risen, reviewAt: next?.at ?? null }),
    ...announced.flat(),
  ];
}

async function reviewBatch(
  services: Services,
  kind: ScheduledKind,
  ids: string[],
  now: number,
): Promise<void> {
  const { schedule } = kind;
  // The rows come first: whatever changes after this read makes their update lose.
  const rows = (await schedule.load(ids, now)).filter(
    (row) => row.reviewAt !== null && row.reviewAt <= now && !schedule.isPaused?.(row, now),
  );
  const notices = await (schedule.pastNotices?.(ids) ?? noticesAbout(services.db, ids));
  const directoryOf = oncePerKey(services.directoryOf);
  await eachRow(rows, async (row) => {
    const past = notices.filter(({ subjectId }) => subjectId === row.id);
    const directory = await directoryOf(row.orgId);
    await services.commit(await review(kind, row, { directory, past, now }));
  });
}

async function reviewDue(services: Services, kind: ScheduledKind, now: number): Promise<void> {
  const due = await idsIn(services.db, kind.schedule)
    .where('reviewAt', '<=', now)
    .orderBy('reviewAt')
    .execute();
  const batches = inBatches(due.map(({ id }) => id));
  await eachRow(batches, (ids) => reviewBatch(services, kind, ids, now), 1);
}

export async function sweep(services: Services, kind: ScheduledKind, now: number): Promise<void> {
  const steps = [
    { id: 'prepare', run: async () => kind.schedule.prepare?.(now) },
    { id: 'review', run: () => reviewDue(services, kind, now) },
  ];
  await eachRow(steps, ({ run }) => run(), 1);
}

/** Has the next sweep work out afresh when each open row is due. It escalates none early. */
export function retime({ schedule }: ScheduledKind, { orgId, now }: Author): Write {
  return updateAll(schedule.table, { ...schedule.open, orgId }, { reviewAt: now });
}

/** After the clock has gone back: a wait that began in the future begins now. */
export async function restartWaits(
  services: Services,
  kind: ScheduledKind,
  now: number,
): Promise<void> {
  const { db, commit } = services;
  const { table, open, load } = kind.schedule;
  await commit([updateAll(table, open, { reviewAt: now })]);
  const rows = await idsIn(db, kind.schedule).where('reviewAt', '=', now).execute();
  const directoryOf = oncePerKey(services.directoryOf);
  for (const ids of inBatches(rows.map(({ id }) => id))) {
    await eachRow(await load(ids, now), async (row) => {
      const { escalation } = kind.describe(row, await directoryOf(row.orgId), now);
      const since = escalation?.escalatedAt ?? escalation?.waitingSince ?? now;
      const restarted = { escalatedAt: now, reviewAt: now };
      if (isInFuture(since, now)) await commit(updateEach(table, [row], restarted));
    });
  }
}
