import { verbatim } from '../common/language';
import { toIso } from '../common/time';
import { nextClimb, type PastNotice } from '../obligations/agenda';
import type { Urgency } from '../obligations/model';
import { type Area, type Directory, memberName } from '../organisations/directory';
import { addressOf } from './delivery';
import { CHANNELS } from './notifier';
import { membersOf, recipientsOf } from './recipients';
import { type Occurrence, tellOf } from './routing';
import type { Drill, DrillStage } from './routing-api';
import { AUDIENCES, type EditableEvent } from './rules';

interface Case {
  event: EditableEvent;
  kind: 'hazard' | 'alarm';
  urgency: Urgency;
}

const CASES: Case[] = [
  { event: 'hazard_reported', kind: 'hazard', urgency: 'normal' },
  { event: 'major_hazard_reported', kind: 'hazard', urgency: 'major' },
  { event: 'device_alarm', kind: 'alarm', urgency: 'warning' },
  { event: 'critical_alarm', kind: 'alarm', urgency: 'critical' },
];

function stageOf(
  directory: Directory,
  occurrence: Occurrence,
  at: number,
  escalationLevel: number,
): DrillStage {
  const tell = tellOf(directory, occurrence.event);
  const people = recipientsOf(directory, occurrence, at).map(
    ({ member, channels, standsInFor }) => {
      const wanted = CHANNELS.filter((channel) => channels.has(channel));
      return {
        userId: member.userId,
        name: member.name,
        standsInForName: memberName(directory, standsInFor),
        hasJoined: member.joinedAt !== null,
        channels: wanted.filter((channel) => addressOf(member, channel)),
        noAddress: wanted.filter((channel) => !addressOf(member, channel)),
      };
    },
  );
  // An organisation that names no area owners is not told that each area lacks one.
  const namesOwners = Object.keys(directory.areaOwners).length > 0;
  const empty = AUDIENCES.filter(
    (audience) =>
      tell[audience] &&
      (audience !== 'areaOwner' || namesOwners) &&
      membersOf(audience, directory, occurrence, at).length === 0,
  );
  return { at: toIso(at), escalationLevel, people, empty };
}

/** The first alerts, then each escalation, if every text goes out and nobody acts. */
function stagesOf(
  directory: Directory,
  area: Area,
  { event, kind, urgency }: Case,
  start: number,
): DrillStage[] {
  const { departmentId } = area;
  const occurrence: Occurrence = {
    event,
    subject: { kind, id: '', path: '' },
    departmentId,
    areaId: area.id,
    urgent: urgency === 'major' || urgency === 'critical',
    level: null,
    number: null,
    place: area.name,
    title: verbatim(''),
  };
  const first = stageOf(directory, occurrence, start, 0);
  const past = first.people.map(({ userId, channels }): PastNotice => {
    const texted = channels.some((channel) => channel !== 'push');
    return { userId, event, createdAt: start, openedAt: null, texted };
  });

  function after(level: number, now: number): DrillStage[] {
    const escalatedAt = level === 0 ? null : now;
    const escalation = { level, escalatedAt, waitingSince: start, overdueFrom: null };
    const [climb] = nextClimb({ urgency, escalation, departmentId }, { directory, past, now });
    if (climb?.event !== 'escalated') return [];
    const escalated = { ...occurrence, event: climb.event, parties: { chain: climb.userIds } };
    return [stageOf(directory, escalated, climb.at, level + 1), ...after(level + 1, climb.at)];
  }

  return [first, ...after(0, start)];
}

/** Worked out by the functions that route real alerts. None of these events is ever held. */
export function drillOf(directory: Directory, area: Area, at: number): Drill {
  return {
    cases: CASES.map((each) => ({
      event: each.event,
      stages: stagesOf(directory, area, each, at),
    })),
  };
}
