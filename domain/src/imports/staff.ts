import { type Role, ROLE_NAMES, ROLES } from '../accounts/roles';
import { peopleApi } from '../organisations/people-api';
import { JOB_TYPES_COLUMN, jobTypesIn } from './job-types';
import { skip } from './refusals';
import { checked, type Layout, listIn, vocabulary } from './table';

type StaffColumn = 'name' | 'phone' | 'email' | 'department' | 'jobTypes' | 'roles';

export const STAFF_LAYOUT: Layout<StaffColumn> = {
  columns: {
    name: {
      title: { zh: '姓名', en: 'Name' },
      aliases: '人员姓名|员工姓名|职工姓名|名字|full name|employee name|staff name|employee',
    },
    phone: {
      title: { zh: '手机号', en: 'Phone' },
      aliases:
        '手机|手机号码|电话|电话号码|联系电话|联系方式|移动电话|phone number|phone no|mobile|mobile number|mobile no|mobile phone|cell phone|telephone|tel',
    },
    email: {
      title: { zh: '邮箱', en: 'E-mail' },
      aliases: '电子邮箱|电子邮件|邮箱地址|email address',
    },
    department: {
      title: { zh: '部门', en: 'Department' },
      aliases: '所属部门|所在部门|部门名称|部门路径|dept|department name|department path',
    },
    jobTypes: JOB_TYPES_COLUMN,
    roles: { title: { zh: '角色', en: 'Roles' }, aliases: '系统角色|role' },
  },
  needs: [['name'], ['phone', 'email']],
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

/** People write a dash or "none" in a cell that has nothing to say. */
function unlessNone(cell: string): string {
  return /^([-—–/]+|无|n\/a|none)$/i.test(cell) ? '' : cell;
}

/** A leading apostrophe or a trailing ".0" was left by a spreadsheet, not by the person. */
export function phoneIn(cell: string): string {
  return unlessNone(cell).replace(/^'|(?<=^\d{11,13})\.0{1,2}$/g, '');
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
  const oneLine = name.replace(/\s+/g, ' ');
  return {
    name: checked(peopleApi.invite.body.shape.name, oneLine, STAFF_LAYOUT.columns.name.title),
    phone: phoneIn(phone),
    email: unlessNone(email),
    department: unlessNone(department),
    jobTypes: jobTypesIn(unlessNone(jobTypes)),
    roles: rolesIn(unlessNone(roles)),
  };
}
