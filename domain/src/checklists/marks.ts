import { z } from 'zod';

import { day, id, instant, text } from '../common/fields';
import type { Bilingual } from '../common/language';
import type { Day } from '../common/time';
import { withMessage } from '../common/validation';
import { MAX_PHOTOS, mediaKey } from '../evidence/api';
import { type Check, item, pointsOf } from './checks';
import { type Point, reading, withUnit } from './point';

/** Of a round: its points times its items. */
export const MAX_CHECKS = 3000;
export const MAX_ANSWER_LENGTH = 500;
export const MAX_REASON_LENGTH = 200;
const MAX_ROUND_PHOTOS = 500;

export const RESULTS = ['ok', 'hazard', 'not_applicable', 'unchecked'] as const;
export type Result = (typeof RESULTS)[number];

export const RESULT_NAMES: Record<Result, Bilingual> = {
  ok: { zh: '正常', en: 'OK' },
  hazard: { zh: '有隐患', en: 'Hazard' },
  not_applicable: { zh: '不涉及', en: 'Not applicable' },
  unchecked: { zh: '无法检查', en: 'Could not check' },
};

/** `ok` is the short way to give one of the first two results. */
export function resultOf({ result, ok }: { result?: Result; ok?: boolean }): Result {
  return result ?? (ok ? 'ok' : 'hazard');
}

const value = z.union([reading, text(MAX_ANSWER_LENGTH)]);

const mark = z
  .object({
    /** Without it, marks are matched to the points in order. */
    pointId: id.optional(),
    itemId: id.nullish(),
    result: z.enum(RESULTS).optional(),
    ok: z.boolean().optional(),
    /** A number, an option's label, text or a day, as the point's kind asks. */
    value: value.nullish(),
    /** Why it could not be checked. */
    reason: text(MAX_REASON_LENGTH).nullish(),
    hazardId: id.nullish(),
    /** Positions in the run's `media`. */
    photos: z.array(z.number().int().min(0)).max(MAX_PHOTOS).optional(),
    markedAt: instant,
  })
  .refine(
    ({ result, ok }) => (result ? (ok ?? result === 'ok') === (result === 'ok') : ok !== undefined),
    withMessage({ zh: '请给出一个检查结果', en: 'Give one result' }, ['result']),
  )
  .refine(
    (given) => (resultOf(given) === 'hazard') === Boolean(given.hazardId),
    withMessage(
      {
        zh: '有隐患的项须关联隐患，其他项不能关联',
        en: 'Name a hazard if, and only if, the result is a hazard',
      },
      ['hazardId'],
    ),
  );
export type Mark = z.output<typeof mark>;

/** The part of a request that says what was found. */
export const marksFields = {
  /** One for each point that is shown. */
  marks: z.array(mark).min(1).max(MAX_CHECKS),
  /** The photos that the marks refer to. */
  media: z.array(mediaKey).max(MAX_ROUND_PHOTOS).optional(),
};

export const pointResult = z.object({
  pointId: id,
  /** Its text. */
  point: z.string(),
  section: z.string().optional(),
  item: item.optional(),
  result: z.enum(RESULTS),
  /** Whether `result` is `ok`. */
  ok: z.boolean(),
  value: value.optional(),
  /** These three are the point's, as it was walked. */
  unit: z.string().optional(),
  min: z.number().optional(),
  max: z.number().optional(),
  reason: z.string().optional(),
  /** Ids among the round's `evidence`. */
  photos: z.array(id).optional(),
  markedAt: instant,
  hazardId: id.nullable(),
  hazardNumber: z.string().nullable(),
});
export type PointResult = z.output<typeof pointResult>;

type Value = Mark['value'];

function fitsKind({ kind, options }: Point, given: Value): boolean {
  if (kind === 'number') return typeof given === 'number';
  if (kind === 'choice') return options?.some(({ label }) => label === given) ?? false;
  if (kind === 'date') return day.safeParse(given).success;
  return kind === 'text' && typeof given === 'string' && given !== '';
}

/** Out of range, a failing option, or expired by that day. */
export function valueFails(point: Point, given: Value, on: Day): boolean {
  const { min, max, options, expires } = point;
  if (given == null || !fitsKind(point, given)) return false;
  if (typeof given === 'number') return given < (min ?? -Infinity) || given > (max ?? Infinity);
  if (options) return options.some(({ label, fails }) => fails && label === given);
  return Boolean(expires) && given < on;
}

export const MARK_PROBLEMS = {
  value: { zh: '请填写有效的检查结果', en: 'Give a valid answer' },
  hazard: { zh: '不合格，请上报或关联隐患', en: 'This fails. Report or link a hazard' },
  photo: { zh: '此项须拍照', en: 'This point needs a photo' },
  reason: { zh: '请说明无法检查的原因', en: 'Say why it could not be checked' },
  applies: { zh: '此项不能标记为不涉及', en: 'This point always applies' },
} satisfies Record<string, Bilingual>;
export type MarkProblem = keyof typeof MARK_PROBLEMS;

/** Why a mark made on that day does not yet settle its point. The phone and the server both ask. */
export function problemWith(point: Point, given: Mark, on: Day): MarkProblem | null {
  const result = resultOf(given);
  const hasValue = given.value != null;
  if (result === 'not_applicable' || result === 'unchecked') {
    if (hasValue) return 'value';
    if (result === 'unchecked') return given.reason ? null : 'reason';
    return point.allowNotApplicable ? null : 'applies';
  }
  // A broken gauge is a hazard with nothing to read.
  const needsValue = result === 'ok' && point.kind !== 'verdict';
  if (hasValue ? !fitsKind(point, given.value) : needsValue) return 'value';
  // A hazard's report has photos of its own.
  if (result === 'hazard') return given.hazardId ? null : 'hazard';
  if (valueFails(point, given.value, on)) return 'hazard';
  return point.photoRequired && !given.photos?.length ? 'photo' : null;
}

/** A result that reads whole without its checklist. */
export function resultFrom(
  { point, item }: Check,
  given: Mark,
  known: Pick<PointResult, 'hazardNumber' | 'photos'>,
): PointResult {
  const result = resultOf(given);
  return {
    pointId: point.id,
    point: point.text,
    section: point.section ?? undefined,
    item,
    result,
    ok: result === 'ok',
    value: given.value ?? undefined,
    unit: point.unit ?? undefined,
    min: point.min ?? undefined,
    max: point.max ?? undefined,
    reason: given.reason || undefined,
    markedAt: new Date(given.markedAt).toISOString(),
    hazardId: given.hazardId ?? null,
    ...known,
  };
}

/** Such as "正常", "36.5 ℃ · 有隐患" or "无法检查 · 门锁着". */
export function describeResult(described: PointResult): Bilingual {
  const { value: answer, unit, reason } = described;
  const shown = answer === undefined ? '' : withUnit(answer, unit);
  const line = (language: keyof Bilingual): string =>
    [shown, RESULT_NAMES[resultOf(described)][language], reason].filter(Boolean).join(' · ');
  return { zh: line('zh'), en: line('en') };
}

/** A result as an earlier release stored it, for a typed line. */
export type StoredResult = Omit<PointResult, 'pointId' | 'result'> & Partial<PointResult>;

export function upgradeResults(stored: readonly StoredResult[]): PointResult[] {
  if (stored.every(({ pointId }) => pointId)) return stored as PointResult[];
  const points = pointsOf({ checkPoints: stored.map(({ point }) => point) });
  return stored.map((each, at) => ({
    ...each,
    pointId: points[at]?.id ?? '',
    result: resultOf(each),
  }));
}
