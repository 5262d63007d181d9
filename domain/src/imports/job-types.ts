import { z } from 'zod';

import { organisationApi } from '../organisations/api';
import { type Column, listIn, parseCell } from './table';

export const JOB_TYPES_COLUMN: Column = {
  title: { zh: '工种', en: 'Job types' },
  aliases: '岗位/工种|工种/岗位|工种名称|适用工种|作业种类|作业类别|job type|job|jobs|trade',
  fallbacks: '岗位|岗位名称|工作岗位|适合岗位|适用岗位|job title|position|post',
};

const names = z.array(organisationApi.createJobType.body.shape.name).max(50);

export function jobTypesIn(cell: string): string[] {
  return parseCell(names, listIn(cell), JOB_TYPES_COLUMN.title);
}
