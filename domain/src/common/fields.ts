import { z } from 'zod';

import { withMessage } from './validation';

// PostgreSQL cannot store NUL, and neither engine can store half of a surrogate pair.
const UNSTORABLE = /[\0\p{Cs}]/u;
const VISIBLE = /[^\s\p{Cc}\p{Cf}\u3164\u2800]/u;

/** Free text that may be empty. */
export function text(most: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(most)
    .refine(
      (value) => !UNSTORABLE.test(value),
      withMessage({ zh: '含有无法保存的字符', en: 'This holds a character that cannot be stored' }),
    );
}

/** Free text with something to read in it: white space alone is empty. */
export function requiredText(most: number): z.ZodString {
  return text(most).refine(
    (value) => VISIBLE.test(value),
    withMessage({ zh: '请填写此项', en: 'This is required' }),
  );
}

export const id = z.string().regex(/^[\w-]{1,80}$/);

/** ISO 8601 with an offset. Answers always use UTC. */
export const instant = z.iso.datetime({ offset: true });

/** A calendar day in the organisation's time zone. */
export const day = z.iso
  .date()
  .refine(
    (value) => value >= '2000' && value < '2200',
    withMessage({ zh: '日期超出范围', en: 'This date is out of range' }),
  );

/** `HH:mm` in the organisation's time zone. */
export const timeOfDay = z
  .string()
  .refine(
    (value) => /^([01]\d|2[0-3]):[0-5]\d$/.test(value),
    withMessage({ zh: '请按 17:30 的格式填写', en: 'Write a time such as 17:30' }),
  );

/** 1 is Monday and 7 is Sunday. */
export const weekday = z.number().int().min(1).max(7);

export const yuan = z
  .number()
  .min(0)
  .max(1_000_000_000)
  .refine(
    (value) => Number(value.toFixed(2)) === value,
    withMessage({ zh: '最多两位小数', en: 'Use at most two decimal places' }),
  );

export const network = z.string().refine(
  (value) => z.union([z.cidrv4(), z.cidrv6(), z.ipv4(), z.ipv6()]).safeParse(value).success,
  withMessage({
    zh: '请填写 IP 地址或网段，如 192.168.1.0/24',
    en: 'Give an IP address or a network, such as 192.168.1.0/24',
  }),
);

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** `true` or `false` in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()]);

export const nothing = z.object({});

export const pageQuery = z.object({
  /** The `next` of the page before. */
  cursor: text(1000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
});

export interface Page<T> {
  items: T[];
  next: string | null;
}

export function pageOf<S extends z.ZodType>(
  item: S,
): z.ZodObject<{ items: z.ZodArray<S>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}
