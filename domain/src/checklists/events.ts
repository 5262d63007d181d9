import type { DetailFields, EventWording } from '../audit/wording';

export const checklistEvents = {
  create: { zh: '新建了检查表', en: 'created the checklist' },
  update: { zh: '修改了检查表', en: 'edited the checklist' },
  archive: { zh: '归档了检查表', en: 'archived the checklist' },
  restore: { zh: '恢复了检查表', en: 'restored the checklist' },
} satisfies EventWording;

export const checklistDetailFields: DetailFields = {
  checklist: { zh: '检查表', en: 'Checklist' },
  checklistVersion: { zh: '检查表版本', en: 'Checklist version' },
  pointsAdded: { zh: '新增检查项', en: 'Points added' },
  pointsChanged: { zh: '修改检查项', en: 'Points changed' },
  pointsRemoved: { zh: '删除检查项', en: 'Points removed' },
  answers: { zh: '记录的数据', en: 'Answers' },
  notChecked: { zh: '无法检查', en: 'Could not check' },
};
