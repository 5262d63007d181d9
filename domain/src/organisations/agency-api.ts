import { z } from 'zod';

import { AGENCY_ROLES } from '../accounts/roles';
import { endpoint } from '../common/endpoint';
import { day, requiredText } from '../common/fields';
import { versionRead } from '../common/version';
import { issuedCode, person } from './people-api';

export const agencyApi = {
  invite: endpoint({
    method: 'POST',
    path: '/agency-invitations',
    summary: "Invite an agency's inspector into this enterprise, through the last day",
    access: 'organisation.manage',
    body: z.object({
      /** The phone or e-mail that they sign in with. */
      login: requiredText(254),
      roles: z.array(z.enum(AGENCY_ROLES)).min(1).max(AGENCY_ROLES.length),
      lastDay: day,
    }),
    response: person.extend(issuedCode.shape),
    creates: true,
    secret: true,
  }),
  setLastDay: endpoint({
    method: 'PATCH',
    path: '/agency-invitations/:id',
    summary: "Move the last day of a person's invitation, or renew one that has ended",
    access: 'organisation.manage',
    body: z.object({ lastDay: day, ...versionRead }),
    response: person,
  }),
};
