import { HOUR, MINUTE } from '../common/time';
import { isClockSuspect } from '../evidence/watermark';

const LEEWAY = 5 * MINUTE;

interface RunTimes {
  /** By the phone, corrected by the offset that it last saw from the server. */
  finishedAt: number;
  /** The phone's own clock at that moment. */
  deviceTime: number | null;
  receivedAt: number;
}

/**
 * A run counts from when it was finished, however long it then waited for a signal. A time that
 * cannot be true, before the round began or after it arrived, gives way to the server's.
 */
export function judgeRun(
  round: { beganAt: number; overdueAt: number },
  { finishedAt, deviceTime, receivedAt }: RunTimes,
): { completedAt: number; late: boolean; clockSuspect: boolean } {
  const tooEarly = finishedAt < round.beganAt - LEEWAY;
  const completedAt = tooEarly ? receivedAt : Math.min(finishedAt, receivedAt);
  return {
    completedAt,
    late: completedAt >= round.overdueAt,
    clockSuspect: tooEarly || isClockSuspect({ takenAt: finishedAt, deviceTime, receivedAt }),
  };
}

const LONGEST_PAUSE = 4 * HOUR;

/** How long a round took, without the breaks of one that was put aside and taken up again. */
export function timeWalked(
  { startedAt, finishedAt }: { startedAt: string; finishedAt: string },
  marks: readonly { markedAt: string }[],
): number {
  const [start, finish] = [Date.parse(startedAt), Date.parse(finishedAt)];
  const marked = marks.map(({ markedAt }) => Date.parse(markedAt));
  const steps = [...marked.filter((at) => at > start && at < finish), finish].sort((a, b) => a - b);
  const gaps = steps.map((at, index) => at - (steps[index - 1] ?? start));
  return gaps.filter((gap) => gap <= LONGEST_PAUSE).reduce((sum, gap) => sum + gap, 0);
}
