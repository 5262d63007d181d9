import { z } from 'zod';

import type { Params } from '../gateway';

const SOURCES = ['level', 'number', 'place', 'headline', 'summary', 'time'] as const;

function clipped(text: string, most: number): string {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  // Cut by UTF-16 units, the stricter way to count, but never inside a character.
  if (characters.join('').length <= most) return characters.join('');
  while (characters.join('').length >= most) characters.pop();
  return `${characters.join('')}…`;
}

/** WeChat fails a whole message for one value that breaks the limits of its field's kind. */
const FITTERS: Record<string, (value: string) => string> = {
  thing: (value) => clipped(value, 20),
  character_string: (value) => value.replace(/[^!-~]/g, '').slice(0, 32),
  time: (value) => value,
  const: (value) => value,
};

interface TemplateField {
  key: string;
  kind: string;
  /** The facts to show, or for a `const` field its approved words. */
  source: string;
}

function isFillable({ kind, source }: TemplateField): boolean {
  if (kind === 'const') return source !== '';
  if (kind === 'time') return source === 'time';
  return (
    kind in FITTERS && source.split('+').every((name) => SOURCES.some((known) => known === name))
  );
}

/** Reads `thing1=level+summary,character_string2=number,time3=time`. */
export const templateFields = z
  .string()
  .transform((text) =>
    text.split(',').map((pair): TemplateField => {
      const [, key = '', kind = '', source = ''] = /^(([a-z_]+)\d+)=(.*)$/.exec(pair.trim()) ?? [];
      return { key, kind, source };
    }),
  )
  .refine(
    (fields) => fields.every(isFillable),
    `must be like thing1=level+summary,time2=time. Keys start with ${Object.keys(FITTERS).join(', ')}; facts are ${SOURCES.join(', ')}`,
  );

export function fillTemplate(
  fields: TemplateField[],
  params: Params,
): Record<string, { value: string }> {
  return Object.fromEntries(
    fields.map(({ key, kind, source }) => {
      const facts = source.split('+').map((name) => params[name as keyof Params]);
      // An empty value fails the message too.
      return [key, { value: FITTERS[kind]?.(kind === 'const' ? source : facts.join(' ')) || '-' }];
    }),
  );
}
