import { z } from 'zod';

import type { Bilingual } from '../common/language';

/** What a list can be narrowed to, where a dashboard figure counts no single department. */
export const departmentGroup = z.enum(['overseen', 'none']);
export type DepartmentGroup = z.output<typeof departmentGroup>;

export const DEPARTMENT_GROUP_NAMES: Record<DepartmentGroup, Bilingual> = {
  overseen: { zh: '我管理的部门', en: 'Departments I oversee' },
  none: { zh: '未分部门', en: 'No department' },
};
