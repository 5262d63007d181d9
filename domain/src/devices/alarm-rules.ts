import {
  type AlarmOutcome,
  type AlarmSource,
  type Direction,
  isUndecided,
  QUIET_AFTER,
  SEVERITIES,
  type Severity,
} from './model';
import type { Threshold } from './thresholds';

const OXYGEN_IN_AIR = 20.9;
/** The share of a value by which it may wander without that being a rise. */
const NOISE = 0.1;

export interface Sample {
  value: number;
  at: number;
}

/** What an alarm keeps of the values that it has seen. */
interface Values {
  direction: Direction;
  firstValue: number | null;
  value: number | null;
  peak: number | null;
  peakAt: number | null;
  /** What a rise is measured from: the best value since the conclusion, or the peak being checked. */
  bestValue: number | null;
  outcome: AlarmOutcome | null;
}

interface AlarmState extends Values {
  severity: Severity;
  alertSeverity: Severity;
  lastAt: number;
}

/** How far `value` lies on the dangerous side of `mark`. */
function excess(direction: Direction, value: number, mark: number): number {
  return direction === 'above' ? value - mark : mark - value;
}

export function isMoreSevere(severity: Severity, than: Severity): boolean {
  return SEVERITIES.indexOf(severity) > SEVERITIES.indexOf(than);
}

export function mostSevere(a: Severity, b: Severity): Severity {
  return isMoreSevere(a, b) ? a : b;
}

/** Which way the danger lies: that of the nearest threshold, or else upwards but for oxygen. */
export function directionOf(
  thresholds: readonly Threshold[],
  type: string,
  value: number | null,
): Direction {
  const past = ({ direction, raiseAt }: Threshold): number =>
    value === null ? 0 : excess(direction, value, raiseAt);
  const [nearest] = thresholds
    .filter((each) => each.type === type)
    .sort((a, b) => past(b) - past(a));
  if (nearest) return nearest.direction;
  return type === 'oxygen' && (value ?? 0) < OXYGEN_IN_AIR ? 'below' : 'above';
}

/** The thresholds that an alarm is measured against. */
export function thresholdsOf(
  thresholds: readonly Threshold[],
  { type, direction }: { type: string; direction: Direction },
): Threshold[] {
  return thresholds.filter((each) => each.type === type && each.direction === direction);
}

/** Severity steps down as each threshold's clear value is reached. This never raises it. */
export function severityHeld(own: readonly Threshold[], was: Severity, value: number): Severity {
  const holding = own.filter(({ direction, clearAt }) => excess(direction, value, clearAt) > 0);
  if (holding.length === 0) return was;
  const held = holding.map(({ severity }) => severity).reduce(mostSevere);
  return isMoreSevere(was, held) ? held : was;
}

/** The alarm with one more value. Of equal peaks, the first keeps its time. */
export function withSample<Alarm extends Values>(alarm: Alarm, { value, at }: Sample): Alarm {
  const { direction, peak } = alarm;
  const isPeak = peak === null || excess(direction, value, peak) > 0;
  const best = alarm.bestValue ?? alarm.value ?? value;
  const bestValue = excess(direction, value, best) < 0 ? value : best;
  return {
    ...alarm,
    value,
    firstValue: alarm.value === null ? value : alarm.firstValue,
    bestValue: isUndecided(alarm) ? alarm.bestValue : bestValue,
    ...(isPeak && { peak: value, peakAt: at }),
  };
}

/** A climb from `bestValue` that is more than noise or, once concluded, any new peak. */
function hasRisen(alarm: Values, own: readonly Threshold[], value: number): boolean {
  const { direction, peak } = alarm;
  const isConcluded = !isUndecided(alarm);
  const best = alarm.bestValue ?? (isConcluded ? alarm.value : peak);
  if (peak === null || best === null) return false;
  const gaps = own.map(({ raiseAt, clearAt }) => Math.abs(raiseAt - clearAt));
  const noise = Math.min(NOISE * Math.abs(best), ...gaps);
  return (
    (isConcluded && excess(direction, value, peak) > 0) || excess(direction, value, best) > noise
  );
}

/** Why one more signal for an alarm must alert again. Null when it only counts. */
export function reasonToAlert(
  alarm: AlarmState,
  own: readonly Threshold[],
  { severity, value }: { severity: Severity; value: number | null },
  now: number,
): 'graver' | 'risen' | 'renewed' | null {
  // An unacknowledged alarm still escalates at the severity that was alerted, so returning to that
  // severity needs no new alert.
  const known = alarm.outcome === null ? alarm.alertSeverity : alarm.severity;
  if (isMoreSevere(severity, known)) return 'graver';
  if (alarm.outcome !== null && value !== null && hasRisen(alarm, own, value)) return 'risen';
  return now - alarm.lastAt >= QUIET_AFTER ? 'renewed' : null;
}

/** True when the device has not reported the alarm for so long that its state is unknown. */
export function hasGoneQuiet(
  { source, heardAt }: { source: AlarmSource; heardAt: number },
  now: number,
): boolean {
  return (source === 'device' || source === 'threshold') && now - heardAt >= QUIET_AFTER;
}

/**
 * A person may clear an alarm that might never clear itself, but not one that live readings keep
 * active.
 */
export function needsClearing(alarm: {
  source: AlarmSource;
  clearedAt: unknown;
  quietAt: unknown;
}): boolean {
  return alarm.clearedAt === null && (alarm.source === 'device' || alarm.quietAt !== null);
}

/** When an alarm's state is unknown, recording a final outcome also clears it. */
export function outcomeClears(
  alarm: { clearedAt: unknown; quietAt: unknown },
  outcome: AlarmOutcome,
): boolean {
  const isUnknown = alarm.clearedAt === null && alarm.quietAt !== null;
  return isUnknown && outcome !== 'checking' && outcome !== 'hazard';
}
