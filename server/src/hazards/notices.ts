import { type Escalation, nextEscalation, rungsOf } from '@safety/domain/alerts/escalation';
import type { AlertEvent } from '@safety/domain/alerts/routing';
import { verbatim } from '@safety/domain/common/language';
import { endOfDay } from '@safety/domain/common/time';
import { isOpen, LEVEL_NAMES } from '@safety/domain/hazards/model';
import {
  answerableFor,
  type Directory,
  presentMember,
} from '@safety/domain/organisations/directory';

import { queueAlerts } from '../alerts/queue';
import type { Write } from '../platform/db/writes';
import type { Author } from '../platform/http/caller';
import type { HazardRow } from './views';

/** Whoever assigned it hears of the result, unless they have left or did the work themselves. */
function awaitingResult(directory: Directory, hazard: HazardRow, now: number): (string | null)[] {
  const { assignerId, assigneeId, departmentId } = hazard;
  if (assignerId !== assigneeId && presentMember(directory, assignerId, now)) return [assignerId];
  return (
    [departmentId, null]
      .map((id) => answerableFor(directory, id, now).map(({ userId }) => userId))
      .find((userIds) => userIds.some((userId) => userId !== assigneeId)) ?? []
  );
}

/** The alerts for something that has just happened to a hazard, given as it now stands. */
export function hazardAlerts(
  directory: Directory,
  { userId, now }: Author,
  hazard: HazardRow,
  event: AlertEvent,
  chain: string[] = [],
): Write[] {
  const { id, level, departmentId, number, assigneeId, reporterId } = hazard;
  const assigner = event === 'hazard_rectified' ? awaitingResult(directory, hazard, now) : [];
  return queueAlerts(
    directory,
    {
      event,
      subject: { kind: 'hazard', id, path: `/hazards/${id}` },
      departmentId,
      urgent: level === 'major',
      level: LEVEL_NAMES[level],
      number,
      place: hazard.area,
      title: verbatim(hazard.title),
      parties: { rectifier: [assigneeId], reporter: [reporterId], assigner, chain },
      causedBy: userId ?? undefined,
    },
    now,
  );
}

export function upcomingEscalation(
  directory: Directory,
  hazard: HazardRow,
  now: number,
): Escalation | null {
  if (!isOpen(hazard.state)) return null;
  const neglect = {
    level: hazard.escalationLevel,
    escalatedAt: hazard.escalatedAt,
    waitingSince: hazard.state === 'reported' ? hazard.createdAt : null,
    overdueFrom: endOfDay(hazard.deadline, directory.organisation.timeZone),
  };
  return nextEscalation(neglect, rungsOf(directory, now));
}

/** When the sweep next has something to do for this hazard. */
export function nextReview(directory: Directory, hazard: HazardRow, now: number): number | null {
  return upcomingEscalation(directory, hazard, now)?.at ?? null;
}
