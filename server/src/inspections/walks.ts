import { oversees } from '@safety/domain/accounts/access';
import { day } from '@safety/domain/common/fields';
import { found, notFound } from '@safety/domain/common/refusal';
import { formatInZone } from '@safety/domain/common/time';
import { partsOfTaskId } from '@safety/domain/inspections/model';
import { describeKey, keyAt, type PeriodKey } from '@safety/domain/inspections/periods';
import * as refuse from '@safety/domain/inspections/refusals';
import { periodOfKey } from '@safety/domain/inspections/schedule';
import { timetableOf } from '@safety/domain/shifts/duty';
import { crewIdsOf } from '@safety/domain/shifts/rota';

import { subjectsAlertedTo } from '../alerts/queue';
import { fromJson } from '../platform/db/json';
import type { Database, Row } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import { crewIdsFor, opensAtOf } from './holders';
import { loadTemplate } from './queries';
import { fieldsOf, newTaskRow, type TaskRow, type TemplateRow, templateView } from './views';

interface Walk {
  template: TemplateRow;
  key: PeriodKey;
  /** Missing if the phone worked the round out offline and the server has not issued it. */
  stored: TaskRow | undefined;
}

export function goesToCaller(
  { directory, userId }: Caller,
  assigned: Parameters<typeof crewIdsFor>[1] & { assigneeId: string | null },
): boolean {
  const { roster } = directory;
  const left = roster.crews.filter(({ formerMemberIds }) => formerMemberIds.includes(userId));
  const theirs = [...crewIdsOf(roster, userId), ...left.map(({ id }) => id)];
  return (
    assigned.assigneeId === userId ||
    crewIdsFor(directory, assigned).some((id) => theirs.includes(id))
  );
}

/**
 * A round that the caller may walk. That includes whoever held it, or its template, before a
 * reassignment, since their phone may not have heard, and whoever was alerted about it.
 */
export async function loadRoundToWalk(db: Database, caller: Caller, id: string): Promise<Walk> {
  const { userId, orgId } = caller;
  const { templateId, key } = partsOfTaskId(id);
  if (!day.safeParse(key.replace(/T\d{4}$/, '')).success) throw notFound();
  const template = await loadTemplate(db, orgId, templateId);
  const stored = await db.selectFrom('tasks').selectAll().where('id', '=', id).executeTakeFirst();
  const walk = { template, key, stored };
  const assigned = stored ?? fieldsOf(template);
  const held = stored && fromJson(stored.formerAssigneeIds).includes(userId);
  if (held || oversees(caller, assigned.departmentId) || goesToCaller(caller, assigned))
    return walk;
  const versions = await db
    .selectFrom('taskTemplateVersions')
    .select('definition')
    .where('templateId', '=', templateId)
    .execute();
  if (versions.some((version) => goesToCaller(caller, fieldsOf(version)))) return walk;
  found(await subjectsAlertedTo(db, caller).where('subjectId', '=', id).executeTakeFirst());
  return walk;
}

/** The round that a phone worked out from a version, or a shift's times, that changed since. */
export function unissuedRound(
  { directory, orgId, now }: Caller,
  { template, key }: Walk,
  { definition, version, firstPeriod }: Row<'taskTemplateVersions'>,
): TaskRow {
  const timetable = timetableOf(directory);
  if (key > keyAt(now, timetable.timeZone)) throw refuse.notBegun(describeKey(key));
  const walked = templateView(directory, { ...template, definition, version });
  const { roster } = timetable;
  const period = [roster.shifts, ...(roster.formerShifts ?? []).map((shift) => [shift])]
    .map((shifts) => ({ ...timetable, roster: { ...roster, shifts } }))
    .map((known) => periodOfKey(walked, found(firstPeriod), key, known))
    .find(Boolean);
  return newTaskRow(orgId, walked, found(period), timetable);
}

function refuseIfDone({ directory }: Caller, { run, completedAt }: TaskRow): void {
  if (run === null || completedAt === null) return;
  const { byName } = fromJson(run);
  throw refuse.alreadyWalked(byName, formatInZone(completedAt, directory.organisation.timeZone));
}

/** A waived round is not refused: a phone that was offline may really have walked it. */
export function refuseIfNotWalkable(caller: Caller, round: TaskRow): void {
  const { directory, now } = caller;
  refuseIfDone(caller, round);
  const opensAt = opensAtOf(directory, round);
  if (opensAt > now) throw refuse.notBegun(formatInZone(opensAt, directory.organisation.timeZone));
}

export function refuseIfSettled(caller: Caller, round: TaskRow): void {
  refuseIfDone(caller, round);
  if (round.waiver) throw refuse.alreadyWaived(fromJson(round.waiver).byName);
}
