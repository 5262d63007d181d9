import type { Bilingual } from '../common/language';
import { DAY, type Day, shiftDay } from '../common/time';

export const HAZARD_LEVELS = ['general', 'major'] as const;
export type HazardLevel = (typeof HAZARD_LEVELS)[number];

export const LEVEL_NAMES: Record<HazardLevel, Bilingual> = {
  general: { zh: '一般', en: 'General' },
  major: { zh: '重大', en: 'Major' },
};

export const OPEN_STATES = ['reported', 'assigned', 'rectifying', 'awaiting_acceptance'] as const;
export const HAZARD_STATES = [...OPEN_STATES, 'closed', 'dismissed'] as const;
export type HazardState = (typeof HAZARD_STATES)[number];

export const STATE_NAMES: Record<HazardState, Bilingual> = {
  reported: { zh: '待指派', en: 'Reported' },
  assigned: { zh: '已指派', en: 'Assigned' },
  rectifying: { zh: '整改中', en: 'Rectifying' },
  awaiting_acceptance: { zh: '待验收', en: 'Awaiting acceptance' },
  closed: { zh: '已闭环', en: 'Closed' },
  dismissed: { zh: '已撤销', en: 'Dismissed' },
};

export const HAZARD_SOURCES = [
  'report',
  'inspection',
  'alarm',
  'grid',
  'government',
  'expert',
  'recheck',
] as const;
export type HazardSource = (typeof HAZARD_SOURCES)[number];

export const SOURCE_NAMES: Record<HazardSource, Bilingual> = {
  report: { zh: '员工上报', en: 'Staff report' },
  inspection: { zh: '巡检发现', en: 'Inspection' },
  alarm: { zh: '设备报警', en: 'Device alarm' },
  grid: { zh: '网格员检查', en: 'Grid officer' },
  government: { zh: '政府检查', en: 'Government inspection' },
  expert: { zh: '外聘专家', en: 'Outside expert' },
  recheck: { zh: '复查发现', en: 'Re-check' },
};

/** An attempt is `void` when its hazard was dismissed before anyone judged it. */
export const VERDICTS = ['pending', 'passed', 'failed', 'void'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const VERDICT_NAMES: Record<Verdict, Bilingual> = {
  pending: { zh: '待验收', en: 'Awaiting acceptance' },
  passed: { zh: '验收通过', en: 'Accepted' },
  failed: { zh: '已驳回', en: 'Rejected' },
  void: { zh: '已作废', en: 'Void' },
};

/** Whether a closed hazard was accepted by the deadline that it then had. */
export const CLOSURES = ['onTime', 'late'] as const;
export type Closure = (typeof CLOSURES)[number];

export const CLOSURE_NAMES: Record<Closure, Bilingual> = {
  onTime: { zh: '按期闭环', en: 'Closed on time' },
  late: { zh: '逾期闭环', en: 'Closed late' },
};

export function isOpen(state: HazardState): boolean {
  return state !== 'closed' && state !== 'dismissed';
}

const LONGEST_OFFLINE = 90 * DAY;

/** The report's first capture. One from the future or the distant past shows only a wrong clock. */
export function foundAtOf(captures: readonly { takenAt: number }[], receivedAt: number): number {
  const times = captures.map(({ takenAt }) => takenAt);
  return Math.min(receivedAt, ...times.filter((at) => at >= receivedAt - LONGEST_OFFLINE));
}

const DAYS_TO_RECTIFY: Record<HazardLevel, number> = { general: 7, major: 3 };

export function defaultDeadline(level: HazardLevel, today: Day): Day {
  return shiftDay(today, DAYS_TO_RECTIFY[level]);
}

/** What Assign proposes: the deadline as it stands, or a fresh one if that has been missed. */
export function deadlineAtAssignment(
  hazard: { level: HazardLevel; deadline: Day },
  today: Day,
): Day {
  return hazard.deadline < today ? defaultDeadline(hazard.level, today) : hazard.deadline;
}

/** An upgraded hazard gets no longer than a major one reported today. */
export function deadlineAtUpgrade(deadline: Day, today: Day): Day {
  const latest = defaultDeadline('major', today);
  return latest < deadline ? latest : deadline;
}

/**
 * A downgraded hazard gets what it would have had as a general one: the ordered deadline, if it has
 * one. A deadline that a manager chose to be shorter than the default stays.
 */
export function deadlineAtDowngrade(
  hazard: { deadline: Day; defaultDeadline: Day; orderedDeadline: Day | null },
  receivedOn: Day,
  today: Day,
): Day {
  const { deadline } = hazard;
  if (deadline < hazard.defaultDeadline) return deadline;
  const general = hazard.orderedDeadline ?? defaultDeadline('general', receivedOn);
  return general > deadline && general >= today ? general : deadline;
}

/** A major hazard is given more time than the default only with a reason. */
export function deadlineNeedsReason(
  hazard: { level: HazardLevel; deadline: Day },
  chosen: Day,
  today: Day,
): boolean {
  return hazard.level === 'major' && chosen > deadlineAtAssignment(hazard, today);
}

/** A deadline ends with its day. */
export function isOverdue(hazard: { state: HazardState; deadline: Day }, today: Day): boolean {
  return isOpen(hazard.state) && hazard.deadline < today;
}

export function hazardNumber(year: number, count: number): string {
  return `H-${year}-${String(count).padStart(4, '0')}`;
}
