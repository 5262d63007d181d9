import {
  type Directory,
  lineageOf,
  type Member,
  memberName,
  presentMember,
} from '../organisations/directory';
import type { Timetable } from './roster';
import { dutiesAt } from './rota';

export function timetableOf({ organisation, roster }: Directory): Timetable {
  return { timeZone: organisation.timeZone, roster };
}

/** A department's own crews, else those of the nearest one above, else the organisation's. */
export function crewsCovering(directory: Directory, departmentId: string | null): string[] {
  const onRota = directory.roster.crews.filter((crew) => !crew.archived && crew.pattern.length > 0);
  const nearest = [...lineageOf(directory.departments, departmentId).map(({ id }) => id), null]
    .map((id) => onRota.filter((crew) => crew.departmentId === id))
    .find((crews) => crews.length > 0);
  return (nearest ?? []).map(({ id }) => id);
}

/** Who is on duty at that instant: for one department, or anywhere if none is named. */
export function onDutyAt(directory: Directory, at: number, departmentId?: string | null): Member[] {
  const crewIds =
    departmentId === undefined
      ? directory.roster.crews.map(({ id }) => id)
      : crewsCovering(directory, departmentId);
  const userIds = dutiesAt(timetableOf(directory), crewIds, at).flatMap((duty) => duty.userIds);
  return [...new Set(userIds)].flatMap((userId) => presentMember(directory, userId, at) ?? []);
}

export function personOrCrewName(directory: Directory, id: string | null): string | null {
  return (
    memberName(directory, id) ?? directory.roster.crews.find((crew) => crew.id === id)?.name ?? null
  );
}
