import { dayOf } from '../common/time';
import { escalationStepsOf } from '../obligations/escalation';
import {
  alertableMember,
  answerableFor,
  type Directory,
  holdersOf,
  invitationExpired,
  type Member,
} from '../organisations/directory';
import { onDutyAt } from '../shifts/duty';
import type { Channel } from './notifier';
import { type Audience, type Occurrence, type Tell, tellOf } from './routing';

export function membersOf(
  audience: Audience,
  directory: Directory,
  { departmentId, areaId, parties }: Occurrence,
  now: number,
): Member[] {
  if (audience === 'head') return answerableFor(directory, departmentId, now);
  if (audience === 'safetyOfficers') return holdersOf(directory, 'safety_officer', now);
  if (audience === 'admins') return holdersOf(directory, 'admin', now);
  if (audience === 'onDuty') return onDutyAt(directory, now, departmentId);
  const present = (userIds: readonly (string | null | undefined)[]): Member[] =>
    userIds.flatMap((userId) => alertableMember(directory, userId, now) ?? []);
  if (audience === 'areaOwner') return present([areaId && directory.areaOwners[areaId]]);
  if (audience === 'firstStep')
    return present(escalationStepsOf(directory, now, departmentId)[0].userIds);
  return present(parties?.[audience] ?? []);
}

export interface Recipient {
  member: Member;
  channels: Set<Channel>;
  /** The absent person whom they stand in for, unless they are a recipient themselves. */
  standsInFor: string | null;
}

function standInOf(directory: Directory, { standIn }: Member, now: number): Member | undefined {
  if (!standIn) return undefined;
  const today = dayOf(now, directory.organisation.timeZone);
  const isAway = standIn.from <= today && today <= standIn.to;
  return isAway ? alertableMember(directory, standIn.userId, now) : undefined;
}

/** Whether this person is the other, or gets the other's alerts today. */
export function actsFor(directory: Directory, userId: string, other: Member, now: number): boolean {
  const covering = new Set([other]);
  for (const member of covering) covering.add(standInOf(directory, member, now) ?? member);
  return [...covering].some((member) => member.userId === userId);
}

/** Each recipient once, with the channels of all the audiences that they are in. */
export function recipientsOf(
  directory: Directory,
  occurrence: Occurrence,
  now: number,
  { onDuty, areaOwner, ...tell }: Tell = tellOf(directory, occurrence.event),
): Recipient[] {
  const recipients = new Map<Member, Recipient>();

  function add(audience: Audience, channels: readonly Channel[]): void {
    const told = new Map<Member, string | null>(
      membersOf(audience, directory, occurrence, now)
        .filter((member) => !invitationExpired(member))
        .map((member) => [member, null]),
    );
    // Entries added on the way are visited too, which reaches a stand-in's own stand-in.
    for (const [member, standsInFor] of told) {
      if (member.userId === occurrence.causedBy && audience !== 'head') continue;
      const known = recipients.get(member);
      recipients.set(member, {
        member,
        channels: new Set([...(known?.channels ?? []), ...channels]),
        standsInFor: known?.standsInFor === null ? null : standsInFor,
      });
      const standIn = standInOf(directory, member, now);
      if (standIn && !told.has(standIn)) told.set(standIn, standsInFor ?? member.userId);
    }
  }

  for (const [audience, channels] of Object.entries(tell)) add(audience as Audience, channels);
  // People who have not joined cannot act, so the admins are alerted if nobody else can.
  const nobodyCanAct = [...recipients.keys()].every(({ joinedAt }) => joinedAt === null);
  if ((tell.head || tell.chain) && nobodyCanAct) add('admins', ['push']);
  // These come last, since they may have no right to act and so do not replace the admins.
  if (onDuty) add('onDuty', onDuty);
  if (areaOwner) add('areaOwner', areaOwner);
  return [...recipients.values()].filter(({ member }) => member.userId !== occurrence.except);
}
