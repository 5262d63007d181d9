import { DAY, dayOf } from '@safety/domain/common/time';
import { offeredAt, SHIFT_LENGTH } from '@safety/domain/inspections/agenda';
import { isListedFor } from '@safety/domain/inspections/holders';
import { isOutstanding } from '@safety/domain/inspections/model';
import type { Agenda } from '@safety/domain/inspections/views';
import { timetableOf } from '@safety/domain/shifts/duty';
import type { Roster } from '@safety/domain/shifts/roster';
import { crewIdsOf } from '@safety/domain/shifts/rota';
import type { SelectQueryBuilder } from 'kysely';

import type { Database, Tables } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import { heldView, opensAtOf } from './holders';
import { goesToCrewsOf, roundsToWalk } from './queries';
import { type TaskRow, taskView, templateView } from './views';

type TaskQuery = SelectQueryBuilder<Tables, 'tasks', object>;

/** Those of the rounds that go to the caller, or to a crew of theirs. */
async function ownAmong(caller: Caller, rounds: TaskQuery): Promise<TaskRow[]> {
  const shared = goesToCrewsOf(caller);
  const own = rounds.selectAll().where('assigneeId', '=', caller.userId);
  return (shared ? own.unionAll(rounds.selectAll().where(shared)) : own).execute();
}

/** The rounds that the caller can walk now. */
export async function roundsWaitingOn(db: Database, caller: Caller): Promise<TaskRow[]> {
  const { orgId, userId, directory, now } = caller;
  return (await ownAmong(caller, roundsToWalk(db, orgId, now))).filter(
    (row) =>
      opensAtOf(directory, row) <= now &&
      isListedFor(userId, heldView(directory, row), now, timetableOf(directory)),
  );
}

/** Those whose period may still be running, and those done in the last day or shift. */
function recentlyDone(db: Database, { orgId, directory, now }: Caller): TaskQuery {
  const today = dayOf(now, directory.organisation.timeZone);
  return db
    .selectFrom('tasks')
    .where('orgId', '=', orgId)
    .where('completedAt', '>', now - 366 * DAY)
    .where((eb) => eb('periodEnd', '>=', today).or('completedAt', '>', now - DAY - SHIFT_LENGTH));
}

/** Only the crews in question name their members. */
function rosterFor({ directory, now }: Caller, crewIds: Set<string>): Roster {
  const { shifts, crews, swaps, calendar } = directory.roster;
  const daysAgo = (days: number): string =>
    dayOf(now - days * DAY, directory.organisation.timeZone);
  const worksInCrew = crewIds.size > 0;
  return {
    shifts,
    crews: (worksInCrew ? crews : []).map((crew) => ({
      ...crew,
      memberIds: crewIds.has(crew.id) ? crew.memberIds : [],
      formerMemberIds: [],
    })),
    swaps: worksInCrew ? swaps : [],
    calendar: { ...calendar, entries: calendar.entries.filter(({ to }) => to >= daysAgo(366)) },
  };
}

export async function agendaOf(db: Database, caller: Caller): Promise<Agenda> {
  const { orgId, userId, directory, now } = caller;
  const ownCrewIds = crewIdsOf(directory.roster, userId);
  const running = db
    .selectFrom('taskTemplates')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('nextPeriod', 'is not', null);
  const own = running.where('assigneeId', '=', userId);
  // Read first: a round issued between the reads then shows in both, and never in neither.
  const templateRows = await (
    ownCrewIds.length > 0 ? own.unionAll(running.where('assigneeId', 'is', null)) : own
  ).execute();
  const templates = templateRows
    .map((row) => templateView(directory, row))
    .filter(
      ({ assigneeId, crewIds }) => assigneeId || crewIds.some((id) => ownCrewIds.includes(id)),
    )
    .filter(({ placeArchived }) => !placeArchived);

  // In this order, a round that is finished meanwhile is read twice, and the second wins.
  const rows = [
    ...(await ownAmong(caller, roundsToWalk(db, orgId, now))),
    ...(await ownAmong(caller, recentlyDone(db, caller))),
  ];
  const rounds = [...new Map(rows.map((row) => [row.id, taskView(directory, row, now)])).values()];
  const items = offeredAt(rounds, userId, now, timetableOf(directory));
  const crewRounds = rounds.filter(
    (task) =>
      !task.assigneeId &&
      !items.includes(task) &&
      (isOutstanding(task) || Date.parse(task.overdueAt) > now),
  );
  const crewIds = new Set([...templates, ...rounds].flatMap((each) => each.crewIds));
  return { items, templates, crewRounds, roster: rosterFor(caller, crewIds) };
}
