import { z } from 'zod';

import { typedPassword } from '../accounts/api';
import { ORGANISATION_TYPES } from '../accounts/roles';
import { endpoint } from '../common/endpoint';
import { id, pageOf, pageQuery, requiredText } from '../common/fields';
import { newOrganisation } from './api';
import { issuedCode, person } from './people-api';

const listed = z.object({
  id,
  name: z.string(),
  type: z.enum(ORGANISATION_TYPES),
  admins: z.array(person.pick({ id: true, name: true, phone: true, email: true, status: true })),
});
export type ListedOrganisation = z.output<typeof listed>;

const addressedCode = issuedCode.extend({ name: z.string(), orgId: id, orgName: z.string() });
export type AddressedCode = z.output<typeof addressedCode>;

export const operatorApi = {
  list: endpoint({
    method: 'GET',
    path: '/organisations',
    summary: 'Every organisation on this server with its admins, newest first',
    access: 'operator',
    query: pageQuery,
    response: pageOf(listed),
  }),
  create: endpoint({
    method: 'POST',
    path: '/organisations',
    summary: "Create an organisation. Its admin's invite code is shown only in this answer",
    access: 'operator',
    body: newOrganisation,
    response: addressedCode,
    creates: true,
    secret: true,
  }),
  adminCode: endpoint({
    method: 'POST',
    path: '/organisations/:id/admins/:userId/code',
    summary: 'A fresh invite code for an admin or, once they have joined, a password reset code',
    access: 'operator',
    response: addressedCode,
    secret: true,
  }),
  handOver: endpoint({
    method: 'POST',
    path: '/operator',
    summary: "Make another active member the operator, in the caller's place",
    access: 'operator',
    body: z.object({ login: requiredText(254), currentPassword: typedPassword }),
    response: z.object({ name: z.string() }),
  }),
  resetCode: endpoint({
    method: 'POST',
    path: '/reset-codes',
    summary: "A password reset code for any account but the operator's own",
    access: 'operator',
    body: z.object({ login: requiredText(254) }),
    response: addressedCode,
    secret: true,
  }),
};
