import type { Fault } from '@safety/domain/alerts/delivery';
import { MINUTE, SECOND } from '@safety/domain/common/time';
import { z } from 'zod';

import type { Clock } from '../../platform/clock';
import { callGateway, type Gateway, SendFailure } from '../gateway';
import type { WechatSettings } from './settings';
import { fillTemplate } from './template';

const STALE_TOKEN = [40001, 40014, 42001];

/** Any other code counts as a set-up fault, which is shown to the admins and retried. */
const ERRCODES: [Fault, number[]][] = [
  ['unavailable', [-1, 45011]],
  ['quota', [45009]],
  ['recipient', [40003, 43004, 43101, 43019]],
  ['rejected', [47001, 47003, 40249]],
];

/** The quota returns at midnight, or sooner if the operator has it cleared. */
const QUOTA_PAUSE = 30 * MINUTE;
/** WeChat hands out the next token during the last five minutes of the old one. */
const RENEW_EARLY = 4 * MINUTE;

const verdict = z.object({ errcode: z.number().default(0) });
const tokenAnswer = z.object({ access_token: z.string(), expires_in: z.number() });
const sendAnswer = z.object({ msgid: z.string().optional() });
const codeAnswer = z.object({ url: z.string() });

class WechatFailure extends SendFailure {
  constructor(readonly errcode: number) {
    const fault = ERRCODES.find(([, codes]) => codes.includes(errcode))?.[0] ?? 'setup';
    super(fault, `errcode ${errcode}`, fault === 'quota' ? QUOTA_PAUSE : 0);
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

export interface OfficialAccount extends Gateway {
  /** What to draw as a QR code. Scanning it reports the scene to the callback. */
  codeFor(scene: string, lifetimeMs: number): Promise<string>;
}

export function officialAccount(settings: WechatSettings, clock: Clock): OfficialAccount {
  let token: { value: string; renewAt: number } | undefined;
  let renewal: Promise<string> | undefined;

  async function post<S extends z.ZodType>(
    path: string,
    body: object,
    answer: S,
  ): Promise<z.output<S>> {
    const text = await callGateway(`${settings.WECHAT_API_URL}/cgi-bin/${path}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const { errcode } = readAnswer(verdict, text);
    if (errcode !== 0) throw new WechatFailure(errcode);
    return readAnswer(answer, text);
  }

  // The stable token is the same for every process that asks, so none voids another's.
  async function renewToken(): Promise<string> {
    const { WECHAT_APP_ID: appid, WECHAT_APP_SECRET: secret } = settings;
    const answer = await post(
      'stable_token',
      { grant_type: 'client_credential', appid, secret },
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
    body: object,
    answer: S,
    mayRenew = true,
  ): Promise<z.output<S>> {
    const used = await currentToken();
    try {
      return await post(`${path}?access_token=${encodeURIComponent(used)}`, body, answer);
    } catch (error) {
      if (!(error instanceof WechatFailure && STALE_TOKEN.includes(error.errcode))) throw error;
      if (token?.value === used) token = undefined;
      if (!mayRenew) throw error;
      return call(path, body, answer, false);
    }
  }

  return {
    perSecond: settings.WECHAT_PER_SECOND,
    async send(_userId, _channel, _title, _body, { id, address, params }) {
      const message = {
        touser: address,
        template_id: settings.WECHAT_TEMPLATE_ID,
        url: params.link || undefined,
        client_msg_id: id,
        data: fillTemplate(settings.WECHAT_TEMPLATE_FIELDS, params),
      };
      const { msgid } = await call('message/template/send', message, sendAnswer);
      return { state: 'sent', gatewayId: msgid };
    },
    async codeFor(scene, lifetimeMs) {
      const code = {
        action_name: 'QR_STR_SCENE',
        expire_seconds: lifetimeMs / SECOND,
        action_info: { scene: { scene_str: scene } },
      };
      return (await call('qrcode/create', code, codeAnswer)).url;
    },
  };
}
