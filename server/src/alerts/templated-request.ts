import {
  headerLines,
  PLACEHOLDER,
  type RequestTemplate,
} from '@safety/domain/alerts/request-template';

import { callGateway, type OnAnswer, SendFailure } from './gateway';

type Values = Record<string, string | string[]>;

const CONTENT_TYPES = {
  json: 'application/json; charset=utf-8',
  form: 'application/x-www-form-urlencoded; charset=utf-8',
};

/** In one pass, so that a value that looks like a placeholder stays text. */
function fill(template: string, values: Values, escape = (value: string): string => value): string {
  return template.replace(PLACEHOLDER, (_, name: string) => escape(String(values[name] ?? '')));
}

/** Works on the template's text, since parsing it would round a long numeric id. */
function fillJson(template: string, values: Values): string {
  return template.replace(/"(?:[^"\\]|\\.)*"/g, (quoted) => {
    const whole = values[/^"\{\{\s*(\w+)\s*\}\}"$/.exec(quoted)?.[1] ?? ''];
    return JSON.stringify(Array.isArray(whole) ? whole : fill(JSON.parse(quoted), values));
  });
}

function urlEncoded(value: string): string {
  return encodeURIComponent(value.toWellFormed());
}

function fillPairs(template: string, values: Values): string {
  const pairs = [...new URLSearchParams(template.replace(/\s*\n\s*/g, '&'))];
  const encode = (part: string): string => urlEncoded(fill(part, values));
  return pairs.map((pair) => pair.map(encode).join('=')).join('&');
}

function fillHeaders(template: string, values: Values): Headers {
  const escape = (value: string): string =>
    value.toWellFormed().replace(/[^ -~]+/g, encodeURIComponent);
  return new Headers(
    headerLines(template).map((line): [string, string] => {
      const colon = line.indexOf(':');
      return [line.slice(0, colon), fill(line.slice(colon + 1), values, escape)];
    }),
  );
}

function verdictIn(answer: string, field: string): string | null {
  if (!field) return answer.trim();
  try {
    const value = field.split('.').reduce((part, name) => part?.[name], JSON.parse(answer));
    return value === undefined ? null : String(value);
  } catch {
    return null;
  }
}

/** Only a short code is kept: a gateway's words can quote a key or a phone number. */
function codeOf(verdict: string | null, values: Values): string {
  if (verdict === null) return 'BAD_ANSWER';
  const quotes = Object.values(values)
    .flat()
    .some((value) => value.length > 3 && verdict.includes(value));
  return !quotes && /^[\w.:-]{1,40}$/.test(verdict)
    ? `code ${verdict.replace(/\d{7,}/g, '…')}`
    : 'REFUSED';
}

/**
 * Throws a SendFailure unless the answer's body passes the template's rule. A refusal counts as a
 * set-up fault and is retried, since it may be a wrong key, a spent balance or a rate limit.
 */
export async function sendTemplated(
  template: RequestTemplate,
  values: Values,
  onAnswer?: OnAnswer,
): Promise<void> {
  const { method, format, successField, successValue } = template;
  const url = new URL(fill(template.url, values, urlEncoded));
  const headers = fillHeaders(template.headers, values);
  const content = (format === 'json' ? fillJson : fillPairs)(template.body, values);
  if (format === 'query') url.search = [url.search.slice(1), content].filter(Boolean).join('&');
  else if (!headers.has('content-type')) headers.set('content-type', CONTENT_TYPES[format]);

  const body = format === 'query' ? undefined : content;
  const verdict = verdictIn(
    await callGateway(url, { method, headers, body }, onAnswer),
    successField,
  );
  const accepted = successValue.split('|').map((value) => value.trim());
  if (!verdict || !accepted.includes(verdict))
    throw new SendFailure('setup', codeOf(verdict, values));
}
