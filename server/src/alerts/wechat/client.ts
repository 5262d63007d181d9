import type { WechatCredentials } from '@safety/domain/alerts/channel-settings';
import type { Fault } from '@safety/domain/alerts/delivery';
import { MINUTE, SECOND } from '@safety/domain/common/time';
import { z } from 'zod';

import type { Clock } from '../../platform/clock';
import { callGateway, type OnAnswer, SendFailure } from '../gateway';

const STALE_TOKEN = [40001, 40014, 42001];

/** Any other code counts as a set-up fault, which is shown to the admins and retried. */
const ERRCODES: [Fault, number[]][] = [
  ['unavailable', [-1, 45011]],
  ['quota', [45009]],
  ['recipient', [40003, 43004, 43101, 43019]],
  ['rejected', [47001, 40249]],
];

/** The quota returns at midnight, or sooner if the operator has it cleared. */
const QUOTA_PAUSE = 30 * MINUTE;
/** WeChat hands out the next token during the last five minutes of the old one. */
const RENEW_EARLY = 4 * MINUTE;

const verdict = z.object({ errcode: z.number().default(0), errmsg: z.string().default('') });
const tokenAnswer = z.object({ access_token: z.string(), expires_in: z.number() });

class WechatFailure extends SendFailure {
  constructor(
    readonly errcode: number,
    errmsg: string,
  ) {
    const fault = ERRCODES.find(([, codes]) => codes.includes(errcode))?.[0] ?? 'setup';
    // 47003 names the key whose value was refused, as in `data.thing3.value invalid`.
    const key = /\bdata\.(\w{1,40})\.value/.exec(errmsg)?.[1];
    super(
      fault,
      ['errcode', errcode, key].filter(Boolean).join(' '),
      fault === 'quota' ? QUOTA_PAUSE : 0,
    );
  }
}

function readAnswer<S extends z.ZodType>(schema: S, text: string): z.output<S> {
  try {
    // A msgid can exceed 2^53, which JSON.parse would round.
    return schema.parse(JSON.parse(text.replace(/("msgid"\s*:\s*)(\d+)/, '$1"$2"')));
  } catch {
    throw new SendFailure('unavailable', 'BAD_ANSWER');
  }
}

export interface WechatClient {
  token(): Promise<string>;
  /** A GET when the body is null. Throws a SendFailure for any `errcode`. */
  call<S extends z.ZodType>(path: string, body: object | null, answer: S): Promise<z.output<S>>;
}

export function wechatClient(
  { apiUrl, appId, appSecret }: WechatCredentials,
  clock: Clock,
  onAnswer?: OnAnswer,
): WechatClient {
  let token: { value: string; renewAt: number } | undefined;
  let renewal: Promise<string> | undefined;

  async function request<S extends z.ZodType>(
    path: string,
    body: object | null,
    answer: S,
  ): Promise<z.output<S>> {
    const headers = { 'content-type': 'application/json' };
    const text = await callGateway(
      `${apiUrl.replace(/\/+$/, '')}/cgi-bin/${path}`,
      body ? { method: 'POST', headers, body: JSON.stringify(body) } : {},
      onAnswer,
    );
    const { errcode, errmsg } = readAnswer(verdict, text);
    if (errcode !== 0) throw new WechatFailure(errcode, errmsg);
    return readAnswer(answer, text);
  }

  // The stable token is the same for every process that asks, so none voids another's.
  async function renewToken(): Promise<string> {
    const answer = await request(
      'stable_token',
      { grant_type: 'client_credential', appid: appId, secret: appSecret },
      tokenAnswer,
    );
    token = {
      value: answer.access_token,
      renewAt: clock() + answer.expires_in * SECOND - RENEW_EARLY,
    };
    return token.value;
  }

  async function currentToken(): Promise<string> {
    if (token && clock() < token.renewAt) return token.value;
    return (renewal ??= renewToken().finally(() => (renewal = undefined)));
  }

  async function call<S extends z.ZodType>(
    path: string,
    body: object | null,
    answer: S,
    mayRenew = true,
  ): Promise<z.output<S>> {
    const used = await currentToken();
    try {
      return await request(`${path}?access_token=${encodeURIComponent(used)}`, body, answer);
    } catch (error) {
      if (!(error instanceof WechatFailure && STALE_TOKEN.includes(error.errcode))) throw error;
      if (token?.value === used) token = undefined;
      if (!mayRenew) throw error;
      return call(path, body, answer, false);
    }
  }

  return { token: currentToken, call };
}
