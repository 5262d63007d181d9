import { z } from 'zod';

import { id, requiredText, text } from '../common/fields';
import type { Bilingual } from '../common/language';
import { withMessage } from '../common/validation';
import { HAZARD_LEVELS } from '../hazards/model';

export const MAX_POINTS = 500;

export const POINT_KINDS = ['verdict', 'number', 'choice', 'text', 'date'] as const;
export type PointKind = (typeof POINT_KINDS)[number];

export const POINT_KIND_NAMES: Record<PointKind, Bilingual> = {
  verdict: { zh: '判定', en: 'Verdict' },
  number: { zh: '数值', en: 'Number' },
  choice: { zh: '选项', en: 'Choice' },
  text: { zh: '文字', en: 'Text' },
  date: { zh: '日期', en: 'Date' },
};

export const reading = z.number().min(-1e12).max(1e12);

const pointFields = z.object({
  /** Stays the same through every version of its checklist. */
  id,
  text: requiredText(300),
  kind: z.enum(POINT_KINDS).default('verdict'),
  section: text(60).nullish(),
  standard: text(500).nullish(),
  /** The rule or clause that asks for it (依据). */
  basis: text(200).nullish(),
  /** These two fill in the report of a hazard found at it. */
  category: text(40).nullish(),
  level: z.enum(HAZARD_LEVELS).nullish(),
  unit: text(20).nullish(),
  /** A reading that equals a limit is within it. */
  min: reading.nullish(),
  max: reading.nullish(),
  options: z
    .array(z.object({ label: requiredText(40), fails: z.boolean().default(false) }))
    .max(12)
    .nullish(),
  /** A date that has passed is a hazard. */
  expires: z.boolean().nullish(),
  photoRequired: z.boolean().nullish(),
  allowNotApplicable: z.boolean().nullish(),
  /** Shown only after one of these answers to an earlier point: a choice's labels, or results. */
  showIf: z.object({ pointId: id, answers: z.array(requiredText(40)).min(1).max(12) }).nullish(),
});

export const point = pointFields
  .refine(
    ({ kind, min, max }) => kind !== 'number' || (min ?? -Infinity) <= (max ?? Infinity),
    withMessage({ zh: '上限不能小于下限', en: 'This cannot be below the lower limit' }, ['max']),
  )
  .refine(
    ({ kind, options }) => {
      const labels = options?.map(({ label }) => label) ?? [];
      return kind !== 'choice' || (labels.length >= 2 && new Set(labels).size === labels.length);
    },
    withMessage({ zh: '至少两个选项，且不能重复', en: 'Give two or more different options' }, [
      'options',
    ]),
  );
export type Point = z.output<typeof point>;

const ONLY_FOR: Partial<Record<string, PointKind>> = {
  unit: 'number',
  min: 'number',
  max: 'number',
  options: 'choice',
  expires: 'date',
};

/** Without what is empty or belongs to another kind, since every round stores a copy. */
export function compactPoint(full: Point): Point {
  const kept = Object.keys(pointFields.shape)
    .map((name) => [name, full[name as keyof Point]] as const)
    .filter(
      ([name, value]) => (value || value === 0) && (ONLY_FOR[name] ?? full.kind) === full.kind,
    );
  return Object.fromEntries(kept) as Point;
}

/** What a later point's condition can wait for. */
export function answersTo({ kind, options, allowNotApplicable }: Point): string[] {
  if (kind === 'choice') return options?.map(({ label }) => label) ?? [];
  return ['ok', 'hazard', ...(allowNotApplicable ? ['not_applicable'] : []), 'unchecked'];
}

function flawIn(points: readonly Point[]): Bilingual | undefined {
  const earlier = new Map<string, Point>();
  for (const each of points) {
    const { text, showIf } = each;
    if (earlier.has(each.id)) {
      return { zh: `“${text}”的 id 与前面的检查项重复`, en: `“${text}” repeats an earlier id` };
    }
    const asked = showIf && earlier.get(showIf.pointId);
    if (showIf && !showIf.answers.every((answer) => asked && answersTo(asked).includes(answer))) {
      return {
        zh: `“${text}”的显示条件须是排在它前面的检查项的某个答案`,
        en: `The condition of “${text}” must be an answer to a point that comes before it`,
      };
    }
    earlier.set(each.id, each);
  }
}

export const points = z
  .array(point)
  .min(1)
  .max(MAX_POINTS)
  .superRefine((all, context) => {
    const flaw = flawIn(all);
    if (flaw) context.addIssue({ code: 'custom', ...withMessage(flaw) });
  });

/** Gives each an id made from its text, so that a typed line keeps its id when others move. */
export function withIds(drafts: readonly Omit<Point, 'id'>[]): Point[] {
  const seen = new Map<number, number>();
  return drafts.map((draft) => {
    let hash = 0;
    for (const character of draft.text) {
      hash = (Math.imul(hash, 65_599) + (character.codePointAt(0) ?? 0)) >>> 0;
    }
    const repeats = seen.get(hash) ?? 0;
    seen.set(hash, repeats + 1);
    return { ...draft, id: `p${hash.toString(36)}${repeats > 0 ? `-${repeats}` : ''}` };
  });
}

export function withUnit(value: number | string, unit: string | null | undefined): string {
  return unit ? `${value} ${unit}` : String(value);
}

/** Such as "360 ~ 420 V" or "≤ 35 ℃". Empty where there are none. */
export function describeLimits({ min, max, unit }: Pick<Point, 'min' | 'max' | 'unit'>): string {
  if (min != null && max != null) return withUnit(`${min} ~ ${max}`, unit);
  if (max != null) return withUnit(`≤ ${max}`, unit);
  return min == null ? '' : withUnit(`≥ ${min}`, unit);
}

/** What a point asks for, in a line. Empty for a plain verdict. */
export function describePoint(described: Point, language: keyof Bilingual): string {
  const { kind, unit, options } = described;
  const labels = options?.map(({ label, fails }) => (fails ? `${label} ✕` : label)).join(' / ');
  const name = kind === 'verdict' ? '' : POINT_KIND_NAMES[kind][language];
  return [name, describeLimits(described) || unit, labels].filter(Boolean).join(' ');
}
