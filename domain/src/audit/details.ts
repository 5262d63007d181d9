import { type Role, ROLE_NAMES } from '../accounts/roles';
import type { Bilingual, Language } from '../common/language';
import { formatYuan } from '../common/money';
import { LEVEL_NAMES, STATE_NAMES } from '../hazards/model';
import { PLAN_PART_NAMES } from '../hazards/plan';
import { categoryName } from '../organisations/categories';

/** A value in an event's detail that people read. Ids and hashes have none, and stay hidden. */
export interface DetailField extends Bilingual {
  show?: (value: unknown, language: Language) => string;
}

export function namedBy(names: Record<string, Bilingual>): DetailField['show'] {
  return (value, language) => names[String(value)]?.[language] ?? String(value);
}

const showCategory: DetailField['show'] = (value, language) =>
  categoryName(String(value))[language];

const FIELDS: Record<string, DetailField> = {
  ...PLAN_PART_NAMES,
  name: { zh: '名称', en: 'Name' },
  description: { zh: '描述', en: 'Description' },
  note: { zh: '说明', en: 'Note' },
  reason: { zh: '理由', en: 'Reason' },
  opinion: { zh: '验收意见', en: 'Opinion' },
  level: { zh: '等级', en: 'Level', show: namedBy(LEVEL_NAMES) },
  state: { zh: '状态', en: 'State', show: namedBy(STATE_NAMES) },
  category: { zh: '类别', en: 'Category', show: showCategory },
  categories: { zh: '隐患类别', en: 'Categories', show: showCategory },
  area: { zh: '地点', en: 'Place' },
  department: { zh: '部门', en: 'Department' },
  parent: { zh: '上级部门', en: 'Part of' },
  head: { zh: '负责人', en: 'Head' },
  assignee: { zh: '责任人', en: 'Assignee' },
  deadline: { zh: '整改期限', en: 'Deadline' },
  costYuan: { zh: '费用', en: 'Cost', show: (value) => formatYuan(Number(value)) },
  duplicateOf: { zh: '重复于', en: 'Duplicate of' },
  phone: { zh: '手机号', en: 'Phone' },
  email: { zh: '邮箱', en: 'E-mail' },
  roles: { zh: '角色', en: 'Roles', show: (role, language) => ROLE_NAMES[role as Role][language] },
  jobTypes: { zh: '工种', en: 'Job types' },
  timeZone: { zh: '时区', en: 'Time zone' },
  archived: { zh: '已归档', en: 'Archived' },
  agency: { zh: '所属机构', en: 'Agency' },
};

const YES: Bilingual = { zh: '是', en: 'Yes' };
const NO: Bilingual = { zh: '否', en: 'No' };

function show(field: DetailField, value: unknown, language: Language): string {
  if (value === null || value === undefined || value === '') return '';
  if (typeof value === 'boolean') return (value ? YES : NO)[language];
  if (!Array.isArray(value)) return field.show?.(value, language) ?? String(value);
  return value.map((each) => show(field, each, language)).join(language === 'zh' ? '、' : ', ');
}

export interface DetailLine {
  key: string;
  label: string;
  /** For a change, `old → new`. */
  value: string;
}

/** An event's detail as lines for people, on screen and on paper. */
export function detailLines(detail: Record<string, unknown>, language: Language): DetailLine[] {
  const { before, after, ...facts } = detail;
  const earlier = (before ?? {}) as Record<string, unknown>;
  return Object.entries({ ...(after as object | undefined), ...facts }).flatMap(([key, value]) => {
    const field = FIELDS[key];
    if (!field) return [];
    const was = show(field, earlier[key], language);
    const is = show(field, value, language);
    if (!was && !is) return [];
    return { key, label: field[language], value: was ? `${was} → ${is || '—'}` : is };
  });
}
