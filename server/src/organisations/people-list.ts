import type { QueryOf } from '@safety/domain/common/endpoint';
import type { Page } from '@safety/domain/common/fields';
import type { Language } from '@safety/domain/common/language';
import { readSort } from '@safety/domain/lists/model';
import { withinDepartment } from '@safety/domain/organisations/department-tree';
import { departmentName, type Member, statusOf } from '@safety/domain/organisations/directory';
import type { peopleApi, Person } from '@safety/domain/organisations/people-api';
import { roleLine, STATUS_NAMES } from '@safety/domain/organisations/people-words';

import type { Caller } from '../platform/http/caller';
import { badCursor, pageFrom } from '../platform/http/paging';
import { compareNames } from '../platform/http/sorting';
import { foldForSearch, searchWords } from '../platform/search-text';
import { personView } from './invitations';

type Query = QueryOf<typeof peopleApi.list>;

const HAN = /\p{Script=Han}/u;

/** Letters also match a Chinese name by its pinyin, whole or by initials: `swx` finds 孙维修. */
async function wordTest(word: string): Promise<(member: Member) => boolean> {
  const isWritten = ({ name, phone, email }: Member): boolean =>
    foldForSearch([name, phone, email].join(' ')).includes(word);
  if (!/^[a-z]+$/.test(word)) return isWritten;
  // Its dictionary would slow every start of the server.
  const { match } = await import('pinyin-pro');
  return (member) =>
    isWritten(member) ||
    (HAN.test(member.name) && match(member.name, word, { continuous: true, v: true }) !== null);
}

/** In the order of their names. */
export async function matchingMembers(
  { directory, now }: Caller,
  { q, departmentId, role, status, includeDeactivated }: Partial<Query>,
): Promise<Member[]> {
  const hasStatus = (member: Member): boolean =>
    status
      ? statusOf(member, now) === status
      : includeDeactivated || statusOf(member, now) !== 'deactivated';
  const tests = [
    hasStatus,
    withinDepartment(directory, departmentId),
    ({ roles }: Member) => !role || roles.includes(role),
    ...(await Promise.all(searchWords(q).map(wordTest))),
  ];
  return [...directory.members.values()].filter((member) => tests.every((test) => test(member)));
}

export function pageOfPeople(
  { directory, now }: Caller,
  members: Member[],
  { cursor, limit }: Pick<Query, 'cursor' | 'limit'>,
): Page<Person> {
  const start = members.findIndex(({ userId }) => userId === cursor) + 1;
  if (cursor && start === 0) throw badCursor();
  const view = (member: Member): Person => personView(directory, member, now);
  return pageFrom(members.slice(start, start + limit + 1), limit, ({ userId }) => userId, view);
}

export async function listPeople(
  caller: Caller,
  query: Query,
  language: Language,
): Promise<Page<Person>> {
  const { directory, now } = caller;
  const members = await matchingMembers(caller, query);
  // The page before may end with someone who no longer matches, and who still marks the place.
  const last = directory.members.get(query.cursor ?? '');
  const wanted = new Set(last ? [...members, last] : members);
  const listed = [...directory.members.values()].filter((member) => wanted.has(member));
  if (!query.sort) return pageOfPeople(caller, listed, query);

  const { key, descending } = readSort(query.sort);
  const nameOf = {
    name: ({ name }: Member) => name,
    department: (member: Member) =>
      member.agencyName ?? departmentName(directory, member.departmentId),
    role: ({ roles }: Member) => roleLine(roles, language),
    phone: ({ phone }: Member) => phone,
    email: ({ email }: Member) => email,
    status: (member: Member) => STATUS_NAMES[statusOf(member, now)][language],
  }[key];
  listed.sort((one, other) => compareNames(nameOf(one), nameOf(other), descending));
  return pageOfPeople(caller, listed, query);
}
