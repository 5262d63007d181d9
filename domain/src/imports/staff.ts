import { type Role, ROLE_NAMES, ROLES } from '../accounts/roles';
import { peopleApi } from '../organisations/people-api';
import { JOB_TYPES_COLUMN, jobTypesIn } from './job-types';
import { skip } from './refusals';
import { type Layout, listIn, parseCell, unlessNone, vocabulary } from './table';

type StaffColumn = 'name' | 'phone' | 'email' | 'department' | 'jobTypes' | 'roles';

const SOMEONE_ELSE =
  /紧急|应急|联系人|联络人|家属|亲属|家人|家庭|配偶|父|母|监护|担保|介绍人|主管|上级|负责人|emergency|\b(kin|relative|family|spouse|parent|guardian|manager|supervisor)/i;
const THEIR_OWN = /本人|个人|员工|职工|\b(own|employee|staff)\b/i;
const PHONE = /电话|手机|联系方式|phone|mobile|\b(tel|number|no)\b/i;
const RELATIONSHIP = /关系|relation/i;

/** As in 联系电话（紧急联系人）, or a bare 联系电话 that follows the column 紧急联系人. */
function isSomeoneElses(header: string, before: string[]): boolean {
  const [, note = ''] = header.split(/[(（[【]/, 2);
  const isPersonal = PHONE.test(header) || /姓名|名字|邮|name|mail/i.test(header);
  if (isPersonal && SOMEONE_ELSE.test(note)) return true;
  const previous = before.findLast((other) => !RELATIONSHIP.test(other)) ?? '';
  const namesAContact =
    /联系人|联络人|家属|亲属|配偶|监护人|emergency|\bkin\b/i.test(previous) &&
    !PHONE.test(previous);
  return namesAContact && PHONE.test(header) && !THEIR_OWN.test(header);
}

export const STAFF_LAYOUT: Layout<StaffColumn> = {
  columns: {
    name: {
      title: { zh: '姓名', en: 'Name' },
      aliases: '人员姓名|员工姓名|职工姓名|名字|full name|employee name|staff name|employee',
    },
    phone: {
      title: { zh: '手机号', en: 'Phone' },
      aliases:
        '手机|手机号码|本人手机|本人手机号|本人手机号码|本人电话|本人联系电话|本人联系方式|个人手机|个人电话|员工手机|员工手机号|员工电话|电话|电话号码|联系电话|联系方式|移动电话|phone number|phone no|mobile|mobile number|mobile no|mobile phone|cell phone|telephone|tel',
    },
    email: {
      title: { zh: '邮箱', en: 'E-mail' },
      aliases: '电子邮箱|电子邮件|邮箱地址|email address',
    },
    department: {
      title: { zh: '部门', en: 'Department' },
      aliases:
        '所属部门|所在部门|部门名称|部门/车间|车间/部门|部门路径|dept|department name|department path',
      fallbacks: '车间|所属车间|所在车间|车间名称|workshop',
    },
    jobTypes: JOB_TYPES_COLUMN,
    roles: { title: { zh: '角色', en: 'Roles' }, aliases: '系统角色|role' },
  },
  needs: [['name'], ['phone', 'email']],
  isForeign: isSomeoneElses,
};

export interface StaffRow {
  name: string;
  phone: string;
  email: string;
  department: string;
  jobTypes: string[];
  roles: Role[];
}

const ROUNDED_NUMBER = /^\d([.,]\d+)?e\+?\d+$/i;
const ID_NUMBER = /\d{17}[\dx]/i;

const roleNamed = vocabulary(
  ROLES.map((role) => [role, `${ROLE_NAMES[role].zh}|${ROLE_NAMES[role].en}`]),
);

function rolesIn(cell: string): Role[] {
  const roles = listIn(cell).map((word) => {
    const role = roleNamed(word);
    if (role) return role;
    const names = Object.values(ROLE_NAMES);
    throw skip(
      `角色只能是：${names.map(({ zh }) => zh).join('、')}。`,
      `A role must be one of: ${names.map(({ en }) => en).join(', ')}.`,
    );
  });
  return roles.length > 0 ? [...new Set(roles)] : ['worker'];
}

/** Of several numbers, the first that is not a landline. */
export function phoneIn(cell: string): string {
  // A leading apostrophe or a trailing ".0" was left by a spreadsheet, not by the person.
  const typed = unlessNone(cell)
    .normalize('NFKC')
    .replace(/^'|(?<=^\d{11,13})\.0{1,2}$/g, '');
  const numbers = listIn(typed.replace(/(?<=\d{8})\s+(?=[\d-]{11})/g, '/'));
  if (numbers.some((number) => number.replace(/\D/g, '').length < 7)) return typed;
  return numbers.find((number) => !/^\(?0[1-9]/.test(number)) ?? numbers[0] ?? '';
}

/** Rosters space out a short Chinese name to line it up with longer ones. */
function nameIn(cell: string): string {
  return cell.replace(/\s+/g, /^\p{sc=Han}(\s+\p{sc=Han})+$/u.test(cell) ? '' : ' ');
}

export function staffIn(cells: Record<StaffColumn, string>): StaffRow {
  const { name, phone, email, department, jobTypes, roles } = cells;
  if (ROUNDED_NUMBER.test(phone)) {
    throw skip(
      '手机号疑似被表格软件四舍五入。请将该列设为“文本”格式后重新输入。',
      'This phone number looks rounded by the spreadsheet. Format the column as text and type it again.',
    );
  }
  if ([name, department, jobTypes].some((cell) => ID_NUMBER.test(cell.normalize('NFKC')))) {
    throw skip(
      '姓名、部门或工种中含有身份证号，请删除。',
      'The name, department or job type holds an ID number. Remove it.',
    );
  }
  return {
    name: parseCell(
      peopleApi.invite.body.shape.name,
      nameIn(name),
      STAFF_LAYOUT.columns.name.title,
    ),
    phone: phoneIn(phone),
    email: unlessNone(email),
    department: unlessNone(department),
    jobTypes: jobTypesIn(unlessNone(jobTypes)),
    roles: rolesIn(unlessNone(roles)),
  };
}
