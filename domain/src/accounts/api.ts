import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { id, nothing, requiredText, text } from '../common/fields';
import { LANGUAGES } from '../common/language';
import { VERBS } from './access';
import { ORGANISATION_TYPES, ROLES } from './roles';

export const newPassword = z.string().min(8).max(128);
export const typedPassword = z.string().min(1).max(128);
const inviteCode = requiredText(40);

export const tokens = z.object({
  token: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.output<typeof tokens>;

const membership = z.object({
  orgId: id,
  orgName: z.string(),
  orgType: z.enum(ORGANISATION_TYPES),
  timeZone: z.string(),
  /** The person's name in this organisation. */
  name: z.string(),
  roles: z.array(z.enum(ROLES)),
  departmentId: id.nullable(),
  headOf: z.array(id),
  verbs: z.array(z.enum(VERBS)),
  /** A phone or e-mail that this organisation has for them, and that cannot sign in yet. */
  newLogin: z.string().nullable(),
});
export type Membership = z.output<typeof membership>;

const me = z.object({
  id,
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  language: z.enum(LANGUAGES),
  isOperator: z.boolean(),
  memberships: z.array(membership),
});
export type Me = z.output<typeof me>;

export const accountApi = {
  signIn: endpoint({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a phone number or e-mail address',
    access: 'public',
    body: z.object({
      login: requiredText(254),
      password: typedPassword,
      /** From the account's authenticator app, if it has one. */
      code: text(20).optional(),
    }),
    response: tokens,
    secret: true,
    unaudited: 'An account with no membership has no record to write to',
  }),
  redeemInvite: endpoint({
    method: 'POST',
    path: '/auth/invite',
    summary: 'Set a password with an invite or reset code, and sign in',
    access: 'public',
    body: z.object({ code: inviteCode, password: newPassword }),
    response: tokens,
    secret: true,
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for a new pair. Safe to repeat',
    access: 'public',
    body: z.object({ refreshToken: text(1000) }),
    response: tokens,
    secret: true,
    unaudited: 'Continues a sign-in that is already recorded',
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this sign-in',
    access: 'account',
    response: nothing,
    unaudited: 'An account with no membership has no record to write to',
  }),
  me: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in person and what they may do in each organisation',
    access: 'account',
    response: me,
  }),
  setLanguage: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Choose the language of alerts',
    access: 'account',
    body: z.object({ language: z.enum(LANGUAGES) }),
    response: nothing,
    unaudited: 'A personal preference',
  }),
  changePassword: endpoint({
    method: 'POST',
    path: '/me/password',
    summary: 'Change the password, which ends every other sign-in',
    access: 'account',
    body: z.object({ currentPassword: typedPassword, password: newPassword }),
    response: nothing,
    unaudited: 'An account with no membership has no record to write to',
  }),
  join: endpoint({
    method: 'POST',
    path: '/me/memberships',
    summary: 'Join a further organisation with an invite code',
    access: 'account',
    body: z.object({ code: inviteCode }),
    response: z.object({ orgId: id }),
  }),
};
