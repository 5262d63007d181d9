import { userFields } from '../accounts/events';
import { type Role, ROLE_NAMES } from '../accounts/roles';
import { chainFields } from '../alerts/chain-events';
import { deliveryFields } from '../alerts/events';
import { groupChatFields } from '../alerts/group-events';
import { checklistDetailFields } from '../checklists/events';
import { formatYuan } from '../common/money';
import { deviceFields } from '../devices/events';
import { emergencyFields } from '../emergency/events';
import { equipmentDetailFields } from '../equipment/events';
import { examFields } from '../exams/events';
import { gridFields } from '../grid/events';
import { hazardFields } from '../hazards/events';
import { LEVEL_NAMES, STATE_NAMES } from '../hazards/model';
import { PLAN_PART_NAMES } from '../hazards/plan';
import { inspectionFields } from '../inspections/events';
import { categoryName } from '../organisations/categories';
import { shiftFields } from '../shifts/events';
import { teamAuditFields } from '../teams/events';
import { paperFields } from './paper-events';
import { recordFields } from './record-events';
import { type DetailField, type DetailFields, mergeFields, namedBy } from './wording';

const showCategory: DetailField['show'] = (value, language) =>
  categoryName(String(value))[language];

const sharedFields: DetailFields = {
  name: { zh: '名称', en: 'Name' },
  title: { zh: '标题', en: 'Title' },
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
  onTheSpot: { zh: '即查即改', en: 'Fixed on the spot' },
  filesToFollow: { zh: '随后上传的文件数', en: 'Files to follow' },
  filesReceived: { zh: '文件数', en: 'Files' },
  duplicateOf: { zh: '重复于', en: 'Duplicate of' },
  phone: { zh: '手机号', en: 'Phone' },
  email: { zh: '邮箱', en: 'E-mail' },
  roles: { zh: '角色', en: 'Roles', show: (role, language) => ROLE_NAMES[role as Role][language] },
  jobTypes: { zh: '工种', en: 'Job types' },
  timeZone: { zh: '时区', en: 'Time zone' },
  archived: { zh: '已归档', en: 'Archived' },
  agency: { zh: '所属机构', en: 'Agency' },
};

/** Keyed as in an event's detail. A key means the same thing in every kind of event. */
const DETAIL_FIELDS = mergeFields([
  sharedFields,
  PLAN_PART_NAMES,
  hazardFields,
  userFields,
  emergencyFields,
  gridFields,
  examFields,
  paperFields,
  recordFields,
  deviceFields,
  equipmentDetailFields,
  inspectionFields,
  checklistDetailFields,
  shiftFields,
  chainFields,
  groupChatFields,
  teamAuditFields,
  deliveryFields,
]);

/** Sealed events cannot change, so an exam keeps this key, which a hazard's plan also uses. */
const EXCEPTIONS: Record<string, DetailFields> = {
  exam: { timeLimit: { zh: '限时（分钟）', en: 'Time limit (minutes)' } },
};

export function detailField(entity: string, key: string): DetailField | undefined {
  return EXCEPTIONS[entity]?.[key] ?? DETAIL_FIELDS[key];
}
