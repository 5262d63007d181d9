import { z } from 'zod';

import { requiredText } from '../common/fields';
import { SECOND } from '../common/time';
import { withMessage } from '../common/validation';
import {
  DIRECTIONS,
  formatValue,
  isSilenceType,
  SEVERITIES,
  type Severity,
  staleTypeOf,
  typeNamed,
} from './model';
import { statusAt } from './presence';

export const measure = z.number().min(-1e12).max(1e12);

export const signalType = requiredText(40)
  .overwrite(typeNamed)
  .refine(
    (type) => !isSilenceType(type) && staleTypeOf(type) === null,
    withMessage({ zh: '此类型由服务器保留', en: 'This type is reserved for the server' }),
  );

export const threshold = z
  .object({
    type: signalType,
    direction: z.enum(DIRECTIONS).default('above'),
    raiseAt: measure,
    clearAt: measure,
    /** How long readings must stay at or past `raiseAt`. */
    forSeconds: z.number().int().min(0).max(3600).default(0),
    severity: z.enum(SEVERITIES).default('critical'),
  })
  .refine(
    ({ direction, raiseAt, clearAt }) =>
      direction === 'above' ? clearAt < raiseAt : clearAt > raiseAt,
    withMessage(
      { zh: '恢复值须在报警值的安全一侧', en: 'This must be on the safe side of the alarm value' },
      ['clearAt'],
    ),
  );
export type Threshold = z.output<typeof threshold>;

/** A device's latest reading of one type. */
export interface Gauge {
  type: string;
  value: number;
  unit: string | null;
  at: number;
  /** Since when readings have been past each limit that they are past now. */
  pastSince: Record<string, number>;
  /** A threshold has been crossed, and readings have not been back to normal since. */
  tripped: boolean;
}

export interface Judgement {
  pastSince: Gauge['pastSince'];
  /** Between the clear and raise values, or past one too briefly, things stay as they are. */
  verdict: Severity | 'normal' | 'unchanged';
}

function limitOf({ direction, raiseAt }: Threshold): string {
  return `${direction === 'above' ? '≥' : '≤'} ${raiseAt}`;
}

export function judgeReading(
  thresholds: readonly Threshold[],
  before: Gauge | undefined,
  { type, value, at }: Pick<Gauge, 'type' | 'value' | 'at'>,
): Judgement {
  const own = thresholds.filter((each) => each.type === type);
  const sign = ({ direction }: Threshold): number => (direction === 'above' ? 1 : -1);
  // Nothing is known about a gap in the readings, so it restarts the count.
  const earlier = before && statusAt(before.at, at) === 'online' ? before.pastSince : {};
  const since = (each: Threshold): number => earlier[limitOf(each)] ?? at;
  const past = own.filter((each) => sign(each) * (value - each.raiseAt) >= 0);
  const tripped = past.filter((each) => at - since(each) >= each.forSeconds * SECOND);
  const worst = SEVERITIES.findLast((level) => tripped.some(({ severity }) => severity === level));
  const isNormal = own.every((each) => sign(each) * (value - each.clearAt) <= 0);
  return {
    pastSince: Object.fromEntries(past.map((each) => [limitOf(each), since(each)])),
    verdict: worst ?? (isNormal ? 'normal' : 'unchanged'),
  };
}

/** `≥ 25 (10 s) → 10`, which reads the same in both languages. */
export function thresholdFormula(each: Threshold): string {
  const wait = each.forSeconds > 0 ? ` (${each.forSeconds} s)` : '';
  return `${limitOf(each)}${wait} → ${formatValue(each.clearAt, null)}`;
}
