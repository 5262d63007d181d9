import { oversees } from '../accounts/access';
import { actsFor } from '../alerts/recipients';
import {
  actorOf,
  type Directory,
  holdersOf,
  lineageOf,
  type Member,
  presentMember,
} from '../organisations/directory';

interface Walked {
  departmentId: string;
  completedById: string | null;
}

/** Who is asked: the nearest head, else the safety officers, else the leaders and admins. */
export function countersignersOf(directory: Directory, round: Walked, now: number): Member[] {
  const heads = lineageOf(directory.departments, round.departmentId)
    .filter(({ archived }) => !archived)
    .map(({ headUserId }) => [presentMember(directory, headUserId, now) ?? []].flat());
  const candidates = [
    ...heads,
    holdersOf(directory, 'safety_officer', now),
    [...new Set([...holdersOf(directory, 'leader', now), ...holdersOf(directory, 'admin', now)])],
  ].map((members) =>
    members.filter(({ userId, joinedAt }) => joinedAt !== null && userId !== round.completedById),
  );
  return candidates.find((members) => members.length > 0) ?? [];
}

/** One of those, or their stand-in. */
export function isAskedToCountersign(
  directory: Directory,
  userId: string,
  round: Walked,
  now: number,
): boolean {
  return (
    userId !== round.completedById &&
    countersignersOf(directory, round, now).some((asked) => actsFor(directory, userId, asked, now))
  );
}

/** Anyone who oversees the department may do it in their place. */
export function mayCountersign(
  directory: Directory,
  userId: string,
  round: Walked,
  now: number,
): boolean {
  const member = presentMember(directory, userId, now);
  if (!member || userId === round.completedById) return false;
  return (
    oversees(actorOf(directory, member), round.departmentId) ||
    isAskedToCountersign(directory, userId, round, now)
  );
}
