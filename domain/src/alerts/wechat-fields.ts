import { z } from 'zod';

import { text } from '../common/fields';
import type { Bilingual } from '../common/language';
import { withMessage } from '../common/validation';
import { clipped } from './clipped';

const FACTS = ['level', 'number', 'place', 'headline', 'summary', 'time'] as const;
export type WechatFact = (typeof FACTS)[number];

interface Kind {
  /** What WeChat takes, for the operator. */
  takes: Bilingual;
  pattern: RegExp;
  /** The facts that can fill it. With none it takes only fixed words. */
  facts: readonly WechatFact[];
  fit?(value: string): string;
  /** Stands in for a value that is empty once fitted. */
  blank?: string;
}

function anyText(most: number): Kind {
  return {
    takes: { zh: `${most} 个字符以内`, en: `Up to ${most} characters` },
    pattern: new RegExp(`^.{1,${most}}$`),
    facts: FACTS,
    fit: (value) => clipped(value, most),
  };
}

function wordsOnly(pattern: RegExp, zh: string, en: string): Kind {
  return { takes: { zh, en }, pattern, facts: [] };
}

const MOMENT: Kind = {
  takes: { zh: '日期或时间，如 2027-01-06 14:20', en: 'A date or time, such as 2027-01-06 14:20' },
  pattern: /^\d[\d年月日:~./ -]{3,40}$/,
  facts: ['time'],
};
const APPROVED = wordsOnly(/^.+$/, '已通过审核的固定内容', 'One of its approved values');

/** WeChat fails a whole message for one value that breaks the limits of its key's kind. */
const KINDS = new Map<string, Kind>(
  Object.entries({
    thing: anyText(20),
    short_thing: anyText(5),
    first: anyText(200),
    keyword: anyText(20),
    remark: anyText(200),
    character_string: {
      takes: { zh: '32 个以内的数字、字母或符号', en: 'Up to 32 digits, letters or symbols' },
      pattern: /^[!-~]{1,32}$/,
      facts: FACTS,
      fit: (value) => value.replace(/[^!-~]/g, '').slice(0, 32),
    },
    phrase: {
      takes: { zh: '5 个以内的汉字', en: 'Up to 5 Chinese characters' },
      pattern: /^[一-龥]{1,5}$/,
      facts: ['level', 'place', 'headline', 'summary'],
      fit: (value) => value.replace(/[^一-龥]/g, '').slice(0, 5),
      blank: '见详情',
    },
    name: {
      takes: {
        zh: '10 个以内的汉字，或 20 个以内的字母',
        en: 'Up to 10 Chinese characters or 20 letters',
      },
      pattern: /^([一-龥A-Za-z .-]{1,10}|[A-Za-z .-]{1,20})$/,
      facts: ['level', 'place', 'headline', 'summary'],
      fit: (value) =>
        value
          .replace(/[^一-龥A-Za-z .-]/g, '')
          .slice(0, /[一-龥]/.test(value) ? 10 : 20)
          .trim(),
    },
    number: {
      takes: { zh: '32 位以内的数字', en: 'A number of up to 32 digits' },
      pattern: /^(?=.{1,32}$)\d+(\.\d+)?$/,
      facts: ['number'],
      fit: (value) => value.replace(/\D/g, '').slice(0, 32),
      blank: '0',
    },
    time: MOMENT,
    date: MOMENT,
    const: APPROVED,
    enum: APPROVED,
    letter: wordsOnly(/^[A-Za-z]{1,32}$/, '32 个以内的字母', 'Up to 32 letters'),
    symbol: wordsOnly(/^[^\p{L}\p{N}\s]{1,5}$/u, '5 个以内的符号', 'Up to 5 symbols'),
    amount: wordsOnly(/^\p{Sc}?\d{1,10}(\.\d+)?元?$/u, '金额，如 0元', 'An amount, such as ¥0'),
    phone_number: wordsOnly(
      /^[\d+()-]{1,17}$/,
      '17 位以内的电话号码',
      'A phone number of up to 17 characters',
    ),
    car_number: wordsOnly(
      /^[一-龥A-Za-z\d]{1,8}$/,
      '8 位以内的车牌号',
      'A number plate of up to 8 characters',
    ),
  } satisfies Record<string, Kind>),
);

/** Older templates name their keys freely, and those take any short text. */
export function kindOf(key: string): Kind {
  return KINDS.get(key.replace(/\d+$/, '')) ?? anyText(20);
}

const keyMapping = z
  .object({
    key: z.string().regex(/^\w{1,40}$/),
    /** Shown in this order. With none, `words` is sent. */
    facts: z.array(z.enum(FACTS)).max(FACTS.length).default([]),
    words: text(200).default(''),
  })
  .superRefine(({ key, facts, words }, context) => {
    const { takes, pattern, facts: fitting } = kindOf(key);
    const hasFacts = facts.length > 0;
    if (hasFacts ? facts.every((fact) => fitting.includes(fact)) : pattern.test(words)) return;
    const message = { zh: `${key} 只能填写：${takes.zh}`, en: `${key} takes: ${takes.en}` };
    context.addIssue({ code: 'custom', ...withMessage(message, [hasFacts ? 'facts' : 'words']) });
  });
export type KeyMapping = z.output<typeof keyMapping>;

export const keyMappings = z.array(keyMapping).min(1).max(20);

export function fillTemplate(
  fields: KeyMapping[],
  params: Record<WechatFact, string>,
): Record<string, { value: string }> {
  return Object.fromEntries(
    fields.map(({ key, facts, words }) => {
      if (facts.length === 0) return [key, { value: words }];
      const { fit = String, blank = '-' } = kindOf(key);
      return [key, { value: fit(facts.map((fact) => params[fact]).join(' ')) || blank }];
    }),
  );
}
