import { z } from 'zod';

import { typedPassword } from '../accounts/api';
import { ROLES } from '../accounts/roles';
import { endpoint } from '../common/endpoint';
import {
  day,
  flag,
  id,
  instant,
  nothing,
  pageOf,
  pageQuery,
  requiredText,
  text,
} from '../common/fields';
import { versioned, versionRead } from '../common/version';
import { sortBy } from '../lists/model';
import { MEMBER_STATUSES } from './directory';

export const person = z.object({
  id,
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  roles: z.array(z.enum(ROLES)),
  departmentId: id.nullable(),
  departmentName: z.string().nullable(),
  jobTypeIds: z.array(id),
  status: z.enum(MEMBER_STATUSES),
  agencyName: z.string().nullable(),
  /** The last day of an agency's invitation. */
  lastDay: day.nullable(),
  /** They never joined, and get no alerts or new work until they have a new code. */
  invitationExpired: z.boolean(),
  /** Can be given a hazard to rectify or a round to walk. */
  assignable: z.boolean(),
  ...versioned,
});
export type Person = z.output<typeof person>;

const personDetail = person.extend({
  /** Their phone or e-mail here is not one that they sign in with, and only they can make it so. */
  signInDiffers: z.boolean(),
});
export type PersonDetail = z.output<typeof personDetail>;

const personFields = z.object({
  name: requiredText(50),
  phone: text(40).nullish(),
  email: text(254).nullish(),
  roles: z.array(z.enum(ROLES)).min(1).max(ROLES.length),
  departmentId: id.nullish(),
  jobTypeIds: z.array(id).max(50).optional(),
});
export type PersonFields = z.output<typeof personFields>;

export const issuedCode = z.object({ inviteCode: z.string(), expiresAt: instant });

export const peopleListView = z.object({
  /** Part of a name or of its pinyin, its pinyin initials, or part of a phone number or e-mail address. */
  q: text(100).optional(),
  /** Includes the departments beneath it. */
  departmentId: id.optional(),
  role: z.enum(ROLES).optional(),
  status: z.enum(MEMBER_STATUSES).optional(),
  sort: sortBy(['name', 'department', 'role', 'phone', 'email', 'status']),
});
export type PeopleListView = z.output<typeof peopleListView>;

export const peopleApi = {
  list: endpoint({
    method: 'GET',
    path: '/users',
    summary: 'List people by name',
    access: 'people.read',
    query: peopleListView.extend({ ...pageQuery.shape, includeDeactivated: flag.optional() }),
    response: pageOf(person),
  }),
  get: endpoint({
    method: 'GET',
    path: '/users/:id',
    summary: 'One person',
    access: 'people.read',
    response: personDetail,
  }),
  invite: endpoint({
    method: 'POST',
    path: '/users',
    summary: 'Add a person. Their invite code is shown only in this answer',
    access: 'organisation.manage',
    body: personFields,
    response: person.extend(issuedCode.shape),
    creates: true,
    secret: true,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/users/:id',
    summary: 'Change their name, contacts, roles, department or job types',
    access: 'organisation.manage',
    body: personFields.partial().extend(versionRead),
    response: personDetail,
  }),
  adoptContacts: endpoint({
    method: 'POST',
    path: '/me/login',
    summary: 'Sign in from now on with the phone and e-mail that this organisation has for you',
    access: 'member',
    body: z.object({ currentPassword: typedPassword }),
    response: nothing,
  }),
  issueCode: endpoint({
    method: 'POST',
    path: '/users/:id/code',
    summary: 'A fresh invite code or, once they have joined, a password reset code',
    access: 'organisation.manage',
    response: issuedCode,
    secret: true,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/users/:id/sign-out',
    summary: 'End every sign-in of an active member, as when their phone is lost',
    access: 'organisation.manage',
    response: nothing,
  }),
  codeSheet: endpoint({
    method: 'POST',
    path: '/invite-sheets',
    summary: 'Replace the codes of all who have not joined, and give them as a PDF in Base64',
    access: 'organisation.manage',
    body: z.object({ departmentId: id.nullish() }),
    response: z.object({
      count: z.number(),
      pdf: z.string(),
      /** For `codeSheetFile`. Empty if the request had no Idempotency-Key. */
      key: z.string(),
    }),
    secret: true,
  }),
  codeSheetFile: endpoint({
    method: 'GET',
    path: '/invite-sheets/:key',
    summary: 'The PDF that you made in the last day, by the Idempotency-Key that you made it with',
    access: 'organisation.manage',
    produces: 'application/pdf',
  }),
};
