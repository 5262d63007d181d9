import { outdatedBy } from '@safety/domain/alerts/outdated';
import type { AlertEvent, Occurrence } from '@safety/domain/alerts/routing';
import { verbatim } from '@safety/domain/common/language';
import { dayOf } from '@safety/domain/common/time';
import { hazardTiming } from '@safety/domain/hazards/agenda';
import { LEVEL_NAMES } from '@safety/domain/hazards/model';
import { acceptorsOf } from '@safety/domain/hazards/moves';
import { nextClimb } from '@safety/domain/obligations/agenda';
import { answerableFor, type Directory, holdersOf } from '@safety/domain/organisations/directory';

import { queueAlerts } from '../alerts/queue';
import { withdraw, withdrawTexts } from '../alerts/withdrawal';
import type { Write } from '../platform/db/writes';
import { type Audited, on } from '../platform/events';
import type { Author } from '../platform/http/caller';
import { type HazardMoved, MOVE_EVENTS } from './events';
import { factsOf, type HazardRow } from './views';

/** The alerts that go to a manager who did none of the work. */
const FOR_A_MANAGER: AlertEvent[] = [
  'hazard_fixed_on_the_spot',
  'hazard_rectified',
  'time_asked',
  'recheck_due',
  'recheck_overdue',
];

/** Whoever assigned it hears of the result. If they cannot accept it, the nearest who can do. */
function awaitingResult(directory: Directory, hazard: HazardRow, now: number): string[] {
  const acceptors = acceptorsOf(directory, factsOf(hazard), now);
  const answerable = answerableFor(directory, hazard.departmentId, now);
  const nearest = [
    acceptors.filter(({ userId }) => userId === hazard.assignerId),
    acceptors.filter((member) => answerable.includes(member)),
    acceptors.filter(({ roles }) => roles.includes('safety_officer')),
    acceptors,
  ].find((members) => members.length > 0);
  // With nobody left to accept it, the admins are the ones who can appoint somebody.
  return (nearest ?? holdersOf(directory, 'admin', now)).map(({ userId }) => userId);
}

/**
 * Something that has just happened to a hazard, given as it now stands.
 * `named` are the people whom the sweep has picked, or whose order is called off.
 */
export function hazardOccurrence(
  directory: Directory,
  { userId, now }: Author,
  hazard: HazardRow,
  event: AlertEvent,
  named: string[] = [],
  except?: string | null,
): Occurrence {
  const { id, level, departmentId, number, assigneeId, reporterId } = hazard;
  const assigner = FOR_A_MANAGER.includes(event) ? awaitingResult(directory, hazard, now) : [];
  const [climb] = nextClimb(hazardTiming(directory, hazard), { directory, past: [], now });
  return {
    event,
    subject: { kind: 'hazard', id, path: `/hazards/${id}` },
    departmentId,
    areaId: hazard.areaId,
    escalatesAt: climb?.at,
    urgent: level === 'major',
    level: LEVEL_NAMES[level],
    number,
    place: hazard.area,
    title: verbatim(hazard.title),
    parties: {
      rectifier: [assigneeId],
      reporter: [reporterId],
      assigner,
      chain: named,
      alerted: named,
    },
    causedBy: userId ?? undefined,
    except,
  };
}

export function hazardAlerts(...about: Parameters<typeof hazardOccurrence>): Write[] {
  const [directory, { now }] = about;
  return queueAlerts(directory, hazardOccurrence(...about), now);
}

/** Withdraws the alerts that a move makes untrue, and tells whoever loses the hazard to another. */
function retractions({ author, directory, was, is, ordered }: Audited & HazardMoved): Write[] {
  const about = { orgId: is.orgId, subjectId: is.id };
  const today = dayOf(author.now, directory.organisation.timeZone);
  const { calls, news } = outdatedBy({ was, is, today });
  const writes = [
    ...withdraw({ ...about, event: calls }),
    ...withdrawTexts({ ...about, event: news }),
  ];
  if (!was.assigneeId || !is.assigneeId || was.assigneeId === is.assigneeId) return writes;
  return [
    ...writes,
    // It may be coming back to someone who lost it earlier.
    ...withdraw({ ...about, event: ['hazard_passed_on'], userId: is.assigneeId }),
    ...hazardAlerts(directory, author, was, 'hazard_passed_on', ordered, is.assigneeId),
  ];
}

type AlertsByMove = Partial<
  Record<
    (typeof MOVE_EVENTS)[number],
    (is: HazardRow, was: HazardRow, detail: Audited['detail']) => AlertEvent | null
  >
>;

const ALERTS: AlertsByMove = {
  'hazard.assign': () => 'hazard_assigned',
  // Work that is already done can be handed over too, which asks nothing of its new holder.
  'hazard.reassign': ({ state }) => (state === 'assigned' ? 'hazard_assigned' : null),
  'hazard.rectify': (_is, _was, detail) =>
    detail?.onTheSpot ? 'hazard_fixed_on_the_spot' : 'hazard_rectified',
  'hazard.reject': () => 'hazard_rejected',
  'hazard.accept': () => 'hazard_closed',
  'hazard.regrade': ({ level }) => (level === 'major' ? 'hazard_upgraded' : null),
  'hazard.dismiss': () => 'hazard_dismissed',
  'hazard.correct': (is, was) => (is.departmentId === was.departmentId ? null : 'hazard_moved'),
  'hazard.nudge': () => 'hazard_nudged',
  'hazard.ask_time': () => 'time_asked',
  'hazard.extend': (_is, was) => (was.askedDeadline ? 'time_granted' : null),
  'hazard.refuse_time': () => 'time_refused',
};

export const hazardListeners = [
  on(['hazard.report'], ({ author, directory, hazard, detail }) => {
    // The alert about its fix is the only one, so that nobody is texted twice.
    if (detail?.onTheSpot) return [];
    const alert = hazard.level === 'major' ? 'major_hazard_reported' : 'hazard_reported';
    return hazardAlerts(directory, author, hazard, alert);
  }),
  // First, or it would withdraw the move's own alerts too.
  on(MOVE_EVENTS, retractions),
  on(MOVE_EVENTS, ({ author, directory, was, is, ordered, detail, inBatch }, name) => {
    const alert = ALERTS[name]?.(is, was, detail);
    return alert && !inBatch ? hazardAlerts(directory, author, is, alert, ordered) : [];
  }),
  on(['hazard.comment'], ({ author, directory, is, commenters = [] }) => {
    // Until somebody has assigned it, a comment is for those who should.
    const managers = is.assignerId
      ? [is.assignerId]
      : answerableFor(directory, is.departmentId, author.now).map(({ userId }) => userId);
    return hazardAlerts(directory, author, is, 'hazard_commented', [...managers, ...commenters]);
  }),
];
