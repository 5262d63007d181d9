import { z } from 'zod';

import { requiredText, text } from '../common/fields';
import { withMessage } from '../common/validation';

export const REQUEST_METHODS = ['POST', 'GET', 'PUT'] as const;
export const BODY_FORMATS = ['json', 'form', 'query'] as const;

export const PLACEHOLDER = /\{\{\s*(\w*)\s*\}\}/g;

export const gatewayUrl = z
  .url({ protocol: /^https?$/ })
  .max(1000)
  .refine(
    (url) => !/^\w+:\/\/[^/]*@/.test(url),
    withMessage({
      zh: '地址中不能含有用户名或密码',
      en: 'This must not hold a user name or password',
    }),
  );

/** An HTTP request with `{{placeholders}}`, and how to tell from its answer that it worked. */
export interface RequestTemplate {
  url: string;
  method: (typeof REQUEST_METHODS)[number];
  /** One `Name: value` a line. */
  headers: string;
  format: (typeof BODY_FORMATS)[number];
  body: string;
  /** A dotted path into a JSON answer. Empty for the whole answer. */
  successField: string;
  /** Compared as text. `|` separates alternatives. */
  successValue: string;
}

type Shape = {
  [Name in keyof RequestTemplate]: z.ZodType<RequestTemplate[Name], RequestTemplate[Name]>;
};

export function headerLines(headers: string): string[] {
  return headers
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

export function placeholdersIn(template: string): string[] {
  return [...template.matchAll(PLACEHOLDER)].map(([, name = '']) => name);
}

export function requestTemplate(placeholders: readonly string[]): z.ZodObject<Shape> {
  const areKnown = (template: string): boolean =>
    placeholdersIn(template).every((name) => placeholders.includes(name));
  const list = placeholders.map((name) => `{{${name}}}`).join(' ');
  const unknown = withMessage({
    zh: `只能使用这些占位符：${list}`,
    en: `Use only these placeholders: ${list}`,
  });
  return z.object({
    url: gatewayUrl.refine(areKnown, unknown).refine(
      (url) => placeholdersIn(url.replace(/\?[^#]*/, '')).length === 0,
      withMessage({
        zh: '地址中的占位符只能写在 ? 之后',
        en: 'A placeholder in the address must come after the ?',
      }),
    ),
    method: z.enum(REQUEST_METHODS),
    headers: text(2000)
      .refine(
        (headers) => headerLines(headers).every((line) => /^[\w-]+:[ -~]*$/.test(line)),
        withMessage({
          zh: '每行一个，写成 Name: value，不能含有中文',
          en: 'Write one a line, as Name: value, in ASCII',
        }),
      )
      .refine(areKnown, unknown),
    format: z.enum(BODY_FORMATS),
    body: requiredText(4000).refine(areKnown, unknown),
    successField: text(100),
    successValue: requiredText(100),
  });
}

function isJson(body: string): boolean {
  try {
    JSON.parse(body);
    return true;
  } catch {
    return false;
  }
}

/** The rules of a request template that span its fields. */
export function checkBodyFormat(
  { method, format, body }: Pick<RequestTemplate, 'method' | 'format' | 'body'>,
  context: z.RefinementCtx,
): void {
  if (method === 'GET' && format !== 'query') {
    const message = { zh: 'GET 请求只能使用查询参数', en: 'A GET request can only carry a query' };
    context.addIssue({ code: 'custom', ...withMessage(message, ['format']) });
  }
  if (format === 'json' && !isJson(body)) {
    const message = {
      zh: '这不是有效的 JSON。占位符要写在引号内。',
      en: 'This is not valid JSON. Put each placeholder inside quotes.',
    };
    context.addIssue({ code: 'custom', ...withMessage(message, ['body']) });
  }
}
