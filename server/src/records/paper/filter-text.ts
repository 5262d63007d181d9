import { scopeOf } from '@safety/domain/accounts/access';
import type { AuditFilter } from '@safety/domain/audit/api';
import { actionNames, KIND_NAMES } from '@safety/domain/audit/kinds';
import type { Bilingual } from '@safety/domain/common/language';
import { FIGURE_NAMES } from '@safety/domain/dashboard/figures';
import { equipmentNameIn } from '@safety/domain/equipment/register';
import type { HazardFilter } from '@safety/domain/hazards/api';
import { LEVEL_NAMES, STATE_NAMES } from '@safety/domain/hazards/model';
import { DEPARTMENT_GROUP_NAMES } from '@safety/domain/organisations/department-groups';
import { branchName } from '@safety/domain/organisations/department-tree';
import { memberName } from '@safety/domain/organisations/directory';

import { type ExportContext, exportedByLine } from './context';

const WORDS = {
  department: { zh: '部门：', en: 'Department: ' },
  area: { zh: '区域：', en: 'Area: ' },
  level: { zh: '等级：', en: 'Level: ' },
  state: { zh: '状态：', en: 'State: ' },
  search: { zh: '搜索词：', en: 'Searched for: ' },
  kind: { zh: '类型：', en: 'Kind: ' },
  action: { zh: '操作：', en: 'Action: ' },
  actor: { zh: '操作人：', en: 'Done by: ' },
  person: { zh: '涉及人员：', en: 'Involving: ' },
  history: { zh: '仅此项的记录：', en: 'History of: ' },
  from: { zh: '起始日期：', en: 'From ' },
  to: { zh: '截止日期：', en: 'To ' },
  open: { zh: '未闭环', en: 'Open' },
  mine: { zh: '导出人上报或负责整改的', en: 'Reported by or assigned to the exporter' },
  waiting: { zh: '等待导出人处理的', en: 'Waiting on the exporter' },
  overdue: { zh: '整改逾期的', en: 'Past their deadline' },
  repeat: { zh: '重复出现的', en: 'Repeats' },
  ownScope: { zh: '仅含导出人有权查看的内容', en: 'Only what the exporter may see' },
} satisfies Record<string, Bilingual>;

/** Every part of a filter has words, so a new one cannot go unnamed. */
type Parts<Filter> = Record<keyof Filter, string | false | undefined>;
type SharedFilter = Pick<HazardFilter, 'departmentId' | 'areaId' | 'from' | 'to' | 'q'>;

function labeller({ language }: ExportContext) {
  return (word: keyof typeof WORDS, value: string | undefined): string | undefined =>
    value && WORDS[word][language] + value;
}

function sharedParts(context: ExportContext, filter: SharedFilter): Parts<SharedFilter> {
  const { directory } = context.caller;
  const { departmentId, areaId } = filter;
  const part = labeller(context);
  return {
    departmentId: part(
      'department',
      departmentId && branchName(directory, departmentId)[context.language],
    ),
    areaId: part('area', areaId && (directory.areas.get(areaId)?.name ?? areaId)),
    from: part('from', filter.from),
    to: part('to', filter.to),
    q: part('search', filter.q),
  };
}

/** The line under a spreadsheet's title: what it is narrowed to, and who made it. */
export function subtitle(context: ExportContext, parts: (string | false | undefined)[]): string {
  const scope = scopeOf(context.caller) !== 'all' && WORDS.ownScope[context.language];
  return [...parts, scope, exportedByLine(context)].filter(Boolean).join(' · ');
}

export function ledgerSubtitle(context: ExportContext, filter: HazardFilter): string {
  const { language } = context;
  const { state, level, group, figure, equipmentId } = filter;
  const part = labeller(context);
  const parts: Parts<HazardFilter> = {
    ...sharedParts(context, filter),
    figure: figure && FIGURE_NAMES[figure][language],
    group: part('department', group && DEPARTMENT_GROUP_NAMES[group][language]),
    level: part('level', level && LEVEL_NAMES[level][language]),
    state: part('state', state && { ...STATE_NAMES, open: WORDS.open }[state][language]),
    equipmentId:
      equipmentId && (equipmentNameIn(context.caller.directory, equipmentId) ?? equipmentId),
    mine: filter.mine && WORDS.mine[language],
    waiting: filter.waiting && WORDS.waiting[language],
    repeat: filter.repeat && WORDS.repeat[language],
    overdue: filter.overdue && WORDS.overdue[language],
  };
  return subtitle(context, Object.values(parts));
}

/** `subject` is what the one thing whose history is exported is called. */
export function eventsSubtitle(
  context: ExportContext,
  filter: AuditFilter,
  subject?: string,
): string {
  const { language, caller } = context;
  const { entity, entityId, action } = filter;
  const part = labeller(context);
  const nameOf = (id?: string): string | undefined =>
    id && (memberName(caller.directory, id) ?? id);
  const parts: Parts<AuditFilter> = {
    ...sharedParts(context, filter),
    entity: part('kind', entity && (KIND_NAMES[entity]?.[language] ?? entity)),
    entityId: part('history', entityId && (subject || entityId)),
    action: part('action', action && (actionNames(entity ?? '', language)[action] ?? action)),
    actorId: part('actor', nameOf(filter.actorId)),
    personId: part('person', nameOf(filter.personId)),
  };
  return subtitle(context, Object.values(parts));
}
