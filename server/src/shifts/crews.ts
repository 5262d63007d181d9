import { randomUUID } from 'node:crypto';

import type { BodyOf } from '@safety/domain/common/endpoint';
import { found } from '@safety/domain/common/refusal';
import { dayOf } from '@safety/domain/common/time';
import { checkVersion } from '@safety/domain/common/version';
import { departmentName, memberName, presentMember } from '@safety/domain/organisations/directory';
import { unknownChoice } from '@safety/domain/organisations/refusals';
import type { CrewView, shiftApi } from '@safety/domain/shifts/api';
import { crewNameTaken, leaderNotInCrew, stillInUse } from '@safety/domain/shifts/refusals';
import type { Crew } from '@safety/domain/shifts/roster';

import { changesBetween } from '../audit/changes';
import { templatesInUse } from '../inspections/queries';
import { fieldsOf } from '../inspections/views';
import { checkAssignable } from '../organisations/assignee-guards';
import { chosen } from '../organisations/choices';
import { withVersion } from '../platform/content-version';
import type { Database } from '../platform/db/tables';
import type { Outcome } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Caller } from '../platform/http/caller';
import { rosterWrites } from './roster';

/** People who have left the organisation have left their crew. */
function withoutLeavers({ directory, now }: Caller, crew: Crew): Crew {
  const memberIds = crew.memberIds.filter((id) => presentMember(directory, id, now));
  return { ...crew, memberIds, leaderId: memberIds.find((id) => id === crew.leaderId) ?? null };
}

export function crewView(caller: Caller, crew: Crew): CrewView {
  const { formerMemberIds: _, ...fields } = withoutLeavers(caller, crew);
  return {
    ...withVersion(fields),
    departmentName: departmentName(caller.directory, crew.departmentId),
  };
}

function checkCrew(caller: Caller, was: Crew | null, is: Crew): void {
  const { departments, roster } = caller.directory;
  const { departmentId, memberIds, leaderId, pattern } = is;
  if (is.archived) return;
  if (departmentId && departmentId !== was?.departmentId) {
    chosen(departments, departmentId, 'departmentId');
  }
  for (const id of memberIds)
    if (!was?.memberIds.includes(id)) checkAssignable(caller, id, 'memberIds');
  if (leaderId && !memberIds.includes(leaderId)) throw leaderNotInCrew();
  if (pattern.some((shiftId) => shiftId && !roster.shifts.some(({ id }) => id === shiftId))) {
    throw unknownChoice('pattern');
  }
  const others = roster.crews.filter(({ id, archived }) => id !== is.id && !archived);
  if (others.some((crew) => crew.name === is.name && crew.departmentId === departmentId)) {
    throw crewNameTaken();
  }
}

function describe({ directory }: Caller, crew: Crew): Record<string, unknown> {
  const shiftName = (shiftId: string | null): string =>
    directory.roster.shifts.find(({ id }) => id === shiftId)?.name ?? '–';
  return {
    name: crew.name,
    department: departmentName(directory, crew.departmentId),
    crewMembers: crew.memberIds.map((id) => memberName(directory, id)),
    crewLeader: memberName(directory, crew.leaderId),
    rota: crew.pattern.map(shiftName).join(' ') || null,
    rotaStart: crew.pattern.length > 0 ? crew.startDay : null,
    archived: crew.archived || null,
  };
}

function saveCrew(caller: Caller, was: Crew | null, edited: Crew): Outcome<CrewView> {
  const memberIds = [...new Set(edited.memberIds)];
  const everIn = new Set([...edited.formerMemberIds, ...(was?.memberIds ?? [])]);
  const formerMemberIds = [...everIn].filter((id) => !memberIds.includes(id));
  const is = { ...edited, memberIds, formerMemberIds };
  checkCrew(caller, was, is);
  const { crews } = caller.directory.roster;
  const after = describe(caller, is);
  const changes = was ? changesBetween(describe(caller, was), after) : after;
  const action = is.archived && !was?.archived ? 'archive' : 'update';
  return {
    writes: [
      ...rosterWrites(caller, {
        crews: was ? crews.map((crew) => (crew.id === is.id ? is : crew)) : [...crews, is],
      }),
      emit(`crew.${was ? action : 'create'}`, {
        author: caller,
        entityId: is.id,
        subject: is.name,
        departmentId: is.departmentId,
        detail: { ...changes, memberIds },
      }),
    ],
    answer: crewView(caller, is),
  };
}

export function createCrew(
  caller: Caller,
  fields: BodyOf<typeof shiftApi.createCrew>,
): Outcome<CrewView> {
  return saveCrew(caller, null, {
    id: randomUUID(),
    departmentId: null,
    memberIds: [],
    formerMemberIds: [],
    leaderId: null,
    pattern: [],
    startDay: dayOf(caller.now, caller.directory.organisation.timeZone),
    archived: false,
    ...fields,
  });
}

export async function editCrew(
  db: Database,
  caller: Caller,
  id: string,
  { version, ...edits }: BodyOf<typeof shiftApi.updateCrew>,
): Promise<Outcome<CrewView>> {
  const was = found(caller.directory.roster.crews.find((crew) => crew.id === id));
  checkVersion(version, crewView(caller, was).version);
  if (edits.archived) {
    const templates = (await templatesInUse(db, caller.orgId)).map(fieldsOf);
    const template = templates.find(({ crewId }) => crewId === id);
    if (template) throw stillInUse(was.name, template.title);
  }
  return saveCrew(caller, was, { ...withoutLeavers(caller, was), ...edits });
}
