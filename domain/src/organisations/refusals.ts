import { Refusal } from '../common/refusal';

export const setupClosed = (): Refusal =>
  new Refusal(403, 'setup_closed', {
    zh: '此初始化链接无效或已使用。',
    en: 'This set-up link is wrong or has been used.',
  });

/** An id in the input that names nothing usable in this organisation. */
export const unknownChoice = (field: string): Refusal =>
  new Refusal(
    400,
    'unknown_choice',
    {
      zh: '所选项不存在或已停用，请重新选择。',
      en: 'This choice does not exist or is no longer in use. Pick another.',
    },
    field,
  );

export const nameTaken = (name: string): Refusal =>
  new Refusal(
    409,
    'name_taken',
    { zh: `“${name}”已存在。`, en: `“${name}” already exists.` },
    'name',
  );

export const departmentLoop = (): Refusal =>
  new Refusal(
    400,
    'department_loop',
    { zh: '部门不能移到自身或其下级之下。', en: 'A department cannot sit beneath itself.' },
    'parentId',
  );

export const departmentInUse = (): Refusal =>
  new Refusal(409, 'department_in_use', {
    zh: '请先移走该部门的人员和下级部门。',
    en: 'Move its people and sub-departments elsewhere first.',
  });

export const lastAdmin = (): Refusal =>
  new Refusal(
    409,
    'last_admin',
    { zh: '本单位至少需要一名管理员。', en: 'The organisation needs at least one admin.' },
    'roles',
  );

export const roleNotOffered = (): Refusal =>
  new Refusal(
    400,
    'role_not_offered',
    { zh: '只有政府单位可以设置网格员。', en: 'Only a government body has grid officers.' },
    'roles',
  );
