import type { Bilingual } from '../common/language';

export const ROLES = [
  'worker',
  'safety_officer',
  'leader',
  'admin',
  'grid_officer',
  'question_author',
] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_NAMES: Record<Role, Bilingual> = {
  worker: { zh: '员工', en: 'Worker' },
  safety_officer: { zh: '安全员', en: 'Safety officer' },
  leader: { zh: '领导', en: 'Leader' },
  admin: { zh: '管理员', en: 'Admin' },
  grid_officer: { zh: '网格员', en: 'Grid officer' },
  question_author: { zh: '出题人', en: 'Question author' },
};

/** The only roles that an agency's inspector can hold in an enterprise. */
export const AGENCY_ROLES = ['safety_officer', 'question_author'] as const satisfies Role[];

export const ORGANISATION_TYPES = ['enterprise', 'government', 'agency'] as const;
export type OrganisationType = (typeof ORGANISATION_TYPES)[number];

export const ORGANISATION_TYPE_NAMES: Record<OrganisationType, Bilingual> = {
  enterprise: { zh: '企业', en: 'Enterprise' },
  government: { zh: '政府单位', en: 'Government' },
  agency: { zh: '服务机构', en: 'Agency' },
};

export function rolesOfferedBy(type: OrganisationType): Role[] {
  return ROLES.filter((role) => role !== 'grid_officer' || type === 'government');
}
