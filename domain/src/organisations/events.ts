import type { EventWording } from '../audit/wording';

export const organisationEvents = {
  create: { zh: '创建了单位', en: 'created the organisation' },
  update: { zh: '修改了单位设置：', en: 'changed the settings of' },
} satisfies EventWording;

function structureEvents(zh: string, en: string): EventWording<'create' | 'update'> {
  return {
    create: { zh: `创建了${zh}`, en: `created the ${en}` },
    update: { zh: `修改了${zh}`, en: `edited the ${en}` },
  };
}

export const departmentEvents = structureEvents('部门', 'department');
export const areaEvents = structureEvents('区域', 'area');
export const jobTypeEvents = structureEvents('工种', 'job type');
