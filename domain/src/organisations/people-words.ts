import { type Role, ROLE_NAMES } from '../accounts/roles';
import type { Bilingual, Language } from '../common/language';
import type { MemberStatus } from './directory';

export const STATUS_NAMES: Record<MemberStatus, Bilingual> = {
  invited: { zh: '待加入', en: 'Invited' },
  active: { zh: '已加入', en: 'Active' },
  deactivated: { zh: '已停用', en: 'Deactivated' },
};

export function statusName(person: {
  status: MemberStatus;
  invitationExpired?: boolean;
}): Bilingual {
  return person.status === 'invited' && person.invitationExpired
    ? { zh: '邀请已过期', en: 'Invitation expired' }
    : STATUS_NAMES[person.status];
}

export function roleLine(roles: readonly Role[], language: Language): string {
  return roles.map((role) => ROLE_NAMES[role][language]).join(' · ');
}

/** A mainland number as people there write it. The server reads it either way. */
export function localPhone(phone: string | null): string {
  return phone?.replace(/^\+86(?=1\d{10}$)/, '') ?? '';
}
