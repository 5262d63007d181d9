import { toIso } from '@safety/domain/common/time';
import { instantOn } from '@safety/domain/common/time';
import { answerableDuties, holdersOfRound } from '@safety/domain/inspections/holders';
import type { Schedule } from '@safety/domain/inspections/schedule-fields';
import { alertableMember, type Directory } from '@safety/domain/organisations/directory';
import { crewsCovering, timetableOf } from '@safety/domain/shifts/duty';

import type { Row } from '../platform/db/tables';

type TaskRow = Row<'tasks'>;

interface Assigned extends Pick<Schedule, 'crewId'> {
  assignTo: Schedule['assignTo'] | null;
  departmentId: string;
}

/** The crews whose members may walk a round, or a template's rounds. */
export function crewIdsFor(directory: Directory, assigned: Assigned): string[] {
  const { assignTo, crewId, departmentId } = assigned;
  if (assignTo === 'duty') return crewsCovering(directory, departmentId);
  return crewId ? [crewId] : [];
}

export function opensAtOf({ organisation }: Directory, row: TaskRow): number {
  return row.opensAt ?? instantOn(row.periodStart, organisation.timeZone);
}

/** Who a round goes to and when, in the form that the rules read. */
export function heldView(directory: Directory, row: TaskRow): Parameters<typeof holdersOfRound>[0] {
  return {
    recurrence: row.recurrence,
    assignTo: row.assignTo ?? 'person',
    assigneeId: row.assigneeId,
    crewIds: crewIdsFor(directory, row),
    opensAt: toIso(opensAtOf(directory, row)),
    dueAt: toIso(row.dueAt),
  };
}

/** Follows the rota while a round for whoever is on duty is pending. After that it stays as stored. */
export function answerableCrewId(directory: Directory, row: TaskRow): string | null {
  if (row.assignTo !== 'duty' || row.state !== 'pending') return row.crewId;
  return answerableDuties(heldView(directory, row), timetableOf(directory))[0]?.crew.id ?? null;
}

export function holdersOfRow(directory: Directory, row: TaskRow): string[] {
  return holdersOfRound(heldView(directory, row), timetableOf(directory));
}

/** The crew's leader if they are among its holders, else all of them. */
export function answerablePeople(directory: Directory, row: TaskRow, now: number): string[] {
  const holders = holdersOfRow(directory, row);
  const crewId = answerableCrewId(directory, row);
  const leaderId = directory.roster.crews.find(({ id }) => id === crewId)?.leaderId;
  const leader = alertableMember(directory, leaderId, now);
  return leader && holders.includes(leader.userId) ? [leader.userId] : holders;
}
