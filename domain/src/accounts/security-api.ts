import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { id, instant, nothing, pageOf, pageQuery, requiredText } from '../common/fields';
import { typedPassword } from './api';

const NO_RECORD = 'An account with no membership has no record to write to';

const signIn = z.object({
  id,
  /** The browser and system, as far as they made themselves known. */
  device: z.string().nullable(),
  startedAt: instant,
  /** To within the quarter of an hour that a token lasts. */
  usedAt: instant,
  current: z.boolean(),
});
export type SignIn = z.output<typeof signIn>;

export const signInsApi = {
  list: endpoint({
    method: 'GET',
    path: '/me/sign-ins',
    summary: 'Where this account is signed in, newest first',
    access: 'account',
    query: pageQuery,
    response: pageOf(signIn),
  }),
  end: endpoint({
    method: 'POST',
    path: '/me/sign-ins/end',
    summary: 'End the sign-in that is named, or else all but this one',
    access: 'account',
    body: z.object({ currentPassword: typedPassword, signInId: id.optional() }),
    response: nothing,
    unaudited: NO_RECORD,
  }),
};

/** 160 bits in Base32. */
const key = z.string().regex(/^[A-Z2-7]{32}$/);
export const bothFactors = z.object({ currentPassword: typedPassword, code: requiredText(20) });

export const authenticatorApi = {
  status: endpoint({
    method: 'GET',
    path: '/me/authenticator',
    summary: 'Whether signing in also takes a code from an authenticator app',
    access: 'account',
    response: z.object({ on: z.boolean() }),
  }),
  newKey: endpoint({
    method: 'POST',
    path: '/me/authenticator/key',
    summary: 'A random key to give an authenticator app, and its otpauth address',
    access: 'account',
    response: z.object({ key, uri: z.string() }),
    secret: true,
    unaudited: 'Nothing is stored.',
  }),
  turnOn: endpoint({
    method: 'POST',
    path: '/me/authenticator/on',
    summary: 'Ask for codes made from this key from now on, and end every other sign-in',
    access: 'account',
    body: bothFactors.extend({ key }),
    response: nothing,
    unaudited: NO_RECORD,
  }),
  turnOff: endpoint({
    method: 'POST',
    path: '/me/authenticator/off',
    summary: 'Stop asking for codes, and end every other sign-in',
    access: 'account',
    body: bothFactors,
    response: nothing,
    unaudited: NO_RECORD,
  }),
};
