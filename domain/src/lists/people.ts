import { ROLE_NAMES } from '../accounts/roles';
import { type PeopleListView, peopleListView, type Person } from '../organisations/people-api';
import { localPhone, roleLine, STATUS_NAMES, statusName } from '../organisations/people-words';
import { choice, DEPARTMENT, type List, SEARCH } from './model';

const ROLE = { zh: '角色', en: 'Role' };
const STATUS = { zh: '状态', en: 'Status' };

export const PEOPLE_LIST: List<Person, PeopleListView> = {
  schema: peopleListView,
  defaultSort: 'name',
  filters: {
    status: choice(STATUS, STATUS_NAMES),
    role: choice(ROLE, ROLE_NAMES),
    departmentId: DEPARTMENT,
    q: SEARCH,
  },
  columns: [
    {
      key: 'name',
      name: { zh: '姓名', en: 'Name' },
      width: 160,
      sortable: true,
      filters: ['q'],
      value: ({ name }) => name,
    },
    {
      key: 'department',
      name: DEPARTMENT.name,
      width: 180,
      grows: true,
      sortable: true,
      filters: ['departmentId'],
      value: ({ agencyName, departmentName }) => agencyName ?? departmentName,
    },
    {
      key: 'role',
      name: ROLE,
      width: 200,
      grows: true,
      sortable: true,
      filters: ['role'],
      value: ({ roles }, { language }) => roleLine(roles, language),
    },
    {
      key: 'phone',
      name: { zh: '手机号', en: 'Phone' },
      width: 148,
      sortable: true,
      filters: ['q'],
      value: ({ phone }) => localPhone(phone),
    },
    {
      key: 'email',
      name: { zh: '邮箱', en: 'E-mail' },
      width: 220,
      grows: true,
      sortable: true,
      filters: ['q'],
      value: ({ email }) => email,
    },
    {
      key: 'status',
      name: STATUS,
      width: 148,
      sortable: true,
      filters: ['status'],
      value: (person, { language }) => statusName(person)[language],
    },
  ],
};
