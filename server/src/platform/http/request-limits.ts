import { Refusal } from '@safety/domain/common/refusal';
import { MINUTE, SECOND } from '@safety/domain/common/time';

import { rateLimiter } from '../rate-limiter';
import type { Settings } from '../settings';
import type { Call } from './routes';

const tooManyRequests = (): Refusal =>
  new Refusal(429, 'too_many_requests', {
    zh: '请求过于频繁，请一分钟后再试。',
    en: 'Too many requests. Try again in a minute.',
  });

/** Refuses a call past its allowance for this minute. Each process counts by itself. */
export type RequestLimiter = (call: Call) => void;

/**
 * People are counted by account, so a plant behind one address shares nothing. Only calls that
 * make the server hash a password are counted by address.
 */
export function requestLimiter(settings: Settings): RequestLimiter {
  const allows = rateLimiter();

  return ({ caller, body, request, reply, now }) => {
    const hashesPassword = 'password' in Object(body);
    if (!caller && !hashesPassword) return;
    const [who, most] = !caller
      ? [request.ip, settings.SIGN_INS_A_MINUTE]
      : [caller.userId, settings.REQUESTS_A_MINUTE];
    if (allows(who, most, now)) return;
    void reply.header('retry-after', Math.ceil((MINUTE - (now % MINUTE)) / SECOND));
    throw tooManyRequests();
  };
}
