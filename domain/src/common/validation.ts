import type { z } from 'zod';

import type { Bilingual, Language } from './language';
import { invalidInput } from './refusal';

export const REQUIRED: Bilingual = { zh: '请填写此项', en: 'This is required' };
const MALFORMED: Bilingual = { zh: '格式不正确', en: 'This is not in the expected form' };

/** Options for `refine` that carry its message in both languages. */
export function withMessage(text: Bilingual, path?: string[]): { params: object; path?: string[] } {
  return { params: { text }, path };
}

function tooSmall(origin: string, least: number): Bilingual {
  if (origin === 'array') return { zh: `至少需要 ${least} 项`, en: `Add at least ${least}` };
  if (origin !== 'string') return { zh: `不能小于 ${least}`, en: `Must be ${least} or more` };
  if (least === 1) return REQUIRED;
  return { zh: `至少 ${least} 个字符`, en: `Use at least ${least} characters` };
}

function tooBig(origin: string, most: number): Bilingual {
  if (origin === 'array') return { zh: `最多 ${most} 项`, en: `No more than ${most} are allowed` };
  if (origin !== 'string') return { zh: `不能大于 ${most}`, en: `Must be ${most} or less` };
  return { zh: `最多 ${most} 个字符`, en: `Use at most ${most} characters` };
}

function describe(issue: z.core.$ZodRawIssue): Bilingual {
  if (issue.code === 'custom') return (issue.params?.text as Bilingual | undefined) ?? MALFORMED;
  if (issue.input === undefined || issue.input === null || issue.input === '') return REQUIRED;
  switch (issue.code) {
    case 'too_small':
      return tooSmall(issue.origin, Number(issue.minimum));
    case 'too_big':
      return tooBig(issue.origin, Number(issue.maximum));
    case 'invalid_value': {
      const choices = issue.values.map(String).join(', ');
      return { zh: `只能是：${choices}`, en: `Must be one of: ${choices}` };
    }
    default:
      return MALFORMED;
  }
}

/** The zod error map that forms and the server share. */
export function validationMessages(language: Language): z.core.$ZodErrorMap {
  return (issue) => describe(issue)[language];
}

/** Parses outside input, or refuses it by naming the first field at fault. */
export function parseInput<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path.join('.') || undefined;
  const explain = (language: Language): string => {
    const { error } = schema.safeParse(input, { error: validationMessages(language) });
    return [field, error?.issues[0]?.message].filter(Boolean).join(': ');
  };
  throw invalidInput({ zh: explain('zh'), en: explain('en') }, field);
}
