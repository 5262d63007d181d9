import type { Fault } from '@safety/domain/alerts/delivery';
import type { Facts } from '@safety/domain/alerts/message';
import type { Notifier, SendOutcome } from '@safety/domain/alerts/notifier';
import type { AlertEvent } from '@safety/domain/alerts/routing';
import type { Bilingual, Language } from '@safety/domain/common/language';
import { HOUR, SECOND } from '@safety/domain/common/time';

const TIME_TO_ANSWER = 10 * SECOND;
const LONGEST_ANSWER = 256 * 1024;

/** What a template can show. What an alert lacks, such as a round's level, is empty. */
export type Params = Record<keyof Facts | 'time' | 'link', string>;

export interface Envelope {
  /** The same on every retry. */
  id: string;
  /** A phone number in E.164, or an openid. */
  address: string;
  event: AlertEvent;
  urgent: boolean;
  language: Language;
  params: Params;
}

/** The sending half of a Notifier. It throws a SendFailure when the gateway does not take it. */
export interface Gateway extends Pick<
  Notifier<Envelope, { state: SendOutcome; gatewayId?: string }>,
  'send'
> {
  perSecond: number;
}

export const TEST_SUMMARY: Bilingual = { zh: '隐患提醒可以送达', en: 'Alerts can reach you' };

/** The default. It sends nothing: the alert's own row is the record. */
export const localNotifier: Gateway = {
  perSecond: 10_000,
  send: () => Promise.resolve({ state: 'recorded' }),
};

/** Holds only a code, since a gateway's error text can quote a token or a phone number. */
export class SendFailure extends Error {
  constructor(
    readonly fault: Fault,
    readonly code: string,
    /** How long the gateway asked us to wait before the next try. */
    readonly pauseMs = 0,
  ) {
    super(`${fault}: ${code}`);
  }
}

function retryAfterMs(header: string | null, now: number): number {
  const pause = /^\d+$/.test(header ?? '')
    ? Number(header) * SECOND
    : Date.parse(header ?? '') - now;
  return pause > 0 ? Math.min(pause, HOUR) : 0;
}

function faultOf(status: number): Fault {
  if (status === 422) return 'rejected';
  return status >= 500 || [408, 409, 425, 429].includes(status) ? 'unavailable' : 'setup';
}

function unreachable(error: Error): never {
  const { code = 'NO_ANSWER' } = (error.cause ?? {}) as { code?: string };
  throw new SendFailure('unavailable', error.name === 'TimeoutError' ? 'TIMEOUT' : code);
}

/** Shown the far end's own words, which must not be logged or stored. */
export type OnAnswer = (answer: { status: number; body: string }) => void;

async function startOf({ body }: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of body ?? []) {
    chunks.push(chunk);
    if ((bytes += chunk.length) > LONGEST_ANSWER) break;
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** The body of a 2xx answer. A redirect is a failure, so nothing goes where it was not sent. */
export async function callGateway(
  url: URL | string,
  init: RequestInit = {},
  onAnswer?: OnAnswer,
): Promise<string> {
  const signal = AbortSignal.timeout(TIME_TO_ANSWER);
  const response = await fetch(url, { ...init, redirect: 'manual', signal }).catch(unreachable);
  const body = await startOf(response).catch(unreachable);
  onAnswer?.({ status: response.status, body });
  if (response.ok) return body;
  const pause = retryAfterMs(response.headers.get('retry-after'), Date.now());
  throw new SendFailure(faultOf(response.status), `HTTP ${response.status}`, pause);
}
