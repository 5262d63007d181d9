import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { requiredText, text } from '../common/fields';
import { withMessage } from '../common/validation';
import { versioned, versionRead } from '../common/version';

export const MOST_CONTACTS = 50;

/** What is dialled, without the spaces, dashes and brackets that make a number readable. */
export function dialled(phone: string): string {
  return phone.normalize('NFKC').replace(/[\s\p{Cf}()-]/gu, '');
}

export const emergencyContact = z.object({
  name: requiredText(80),
  /** Looser than a sign-in: 119, landlines and internal numbers belong here too. */
  phone: text(40).refine(
    (phone) => /^\+?\d{3,20}(,\d{1,8})?$/.test(dialled(phone)),
    withMessage({ zh: '请填写可拨打的号码', en: 'Give a number that can be dialled' }),
  ),
});
export type EmergencyContact = z.output<typeof emergencyContact>;

const page = z.object({
  contacts: z.array(emergencyContact).max(MOST_CONTACTS),
  plan: text(20_000),
  ...versioned,
});
export type EmergencyPage = z.output<typeof page>;

export const emergencyApi = {
  get: endpoint({
    method: 'GET',
    path: '/emergency',
    summary: "The organisation's emergency contacts and plan",
    access: 'member',
    response: page,
  }),
  set: endpoint({
    method: 'PUT',
    path: '/emergency',
    summary: 'Replace the emergency contacts and plan',
    access: 'organisation.manage',
    body: page.extend(versionRead),
    response: page,
  }),
};
