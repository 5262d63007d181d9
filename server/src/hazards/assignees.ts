import type { Page } from '@safety/domain/common/fields';
import type { Candidate, CandidateQuery } from '@safety/domain/hazards/api';
import { withinDepartment } from '@safety/domain/organisations/department-tree';
import type { Member } from '@safety/domain/organisations/directory';

import { matchingMembers, pageOfPeople } from '../organisations/people-list';
import type { Database } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import { pastDeadline } from './filters';

/** The caller, whoever they chose last, the department, and then everyone else by name. */
export async function listCandidates(
  db: Database,
  caller: Caller,
  { q, lastId, departmentId, ...page }: CandidateQuery,
): Promise<Page<Candidate>> {
  const isNear = withinDepartment(caller.directory, departmentId ?? caller.departmentId);
  const rank = (member: Member): number =>
    [member.userId === caller.userId, member.userId === lastId, isNear(member), true].indexOf(true);
  const members = (await matchingMembers(caller, { q })).sort((a, b) => rank(a) - rank(b));
  const { items, next } = pageOfPeople(caller, members, page);
  if (items.length === 0) return { items: [], next };

  const loads = await db
    .selectFrom('hazards')
    .select(({ fn }) => [
      'assigneeId',
      fn.countAll<number>().as('open'),
      fn.countAll<number>().filterWhere(pastDeadline(caller)).as('overdue'),
    ])
    .where('orgId', '=', caller.orgId)
    .where('state', 'in', ['assigned', 'rectifying'])
    .groupBy('assigneeId')
    .execute();
  const loadOf = new Map(loads.map((load) => [load.assigneeId, load]));
  return {
    items: items.map((person) => {
      const { open = 0, overdue = 0 } = loadOf.get(person.id) ?? {};
      return { ...person, openHazards: open, overdueHazards: overdue };
    }),
    next,
  };
}
