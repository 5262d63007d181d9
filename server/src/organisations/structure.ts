import { randomUUID } from 'node:crypto';

import { found } from '@safety/domain/common/refusal';
import { checkVersion } from '@safety/domain/common/version';
import {
  type AreaView,
  type DepartmentView,
  type JobTypeView,
  organisationApi,
} from '@safety/domain/organisations/api';
import {
  type Area,
  type Department,
  departmentName,
  type Directory,
  lineageOf,
  memberName,
  type Named,
  statusOf,
} from '@safety/domain/organisations/directory';
import { departmentInUse, departmentLoop, nameTaken } from '@safety/domain/organisations/refusals';

import { changesBetween } from '../audit/changes';
import { contentVersion, withVersion } from '../platform/content-version';
import { insert, type Outcome, update, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Caller } from '../platform/http/caller';
import { decide, respond, type Route } from '../platform/http/routes';
import { chosen, chosenMember } from './choices';
import { guardDirectory } from './directories';
import type { WaitingWork } from './directory-change';

/** How departments, areas and job types differ. Saving one is otherwise the same. */
interface Kind<T extends Named> {
  table: 'departments' | 'areas' | 'jobTypes';
  entity: 'department' | 'area' | 'job_type';
  all(directory: Directory): ReadonlyMap<string, T>;
  /** Names are unique among those that share this. */
  parentOf(item: T): string | null;
  departmentOf(item: T): string | null;
  describe(directory: Directory, item: T): Record<string, unknown>;
}

const DEPARTMENTS: Kind<Department> = {
  table: 'departments',
  entity: 'department',
  all: ({ departments }) => departments,
  parentOf: ({ parentId }) => parentId,
  departmentOf: ({ id }) => id,
  describe: (directory, { parentId, headUserId }) => ({
    parent: departmentName(directory, parentId),
    head: memberName(directory, headUserId),
  }),
};

const AREAS: Kind<Area> = {
  table: 'areas',
  entity: 'area',
  all: ({ areas }) => areas,
  parentOf: ({ departmentId }) => departmentId,
  departmentOf: ({ departmentId }) => departmentId,
  describe: (directory, area) => ({ department: departmentName(directory, area.departmentId) }),
};

const JOB_TYPES: Kind<Named> = {
  table: 'jobTypes',
  entity: 'job_type',
  all: ({ jobTypes }) => jobTypes,
  parentOf: () => null,
  departmentOf: () => null,
  describe: () => ({}),
};

/** Creates or edits one, whose links to the rest of the directory have been checked. */
function save<T extends Named>(kind: Kind<T>, caller: Caller, item: T): Write[] {
  const { directory, orgId, now } = caller;
  const { id, archived, ...fields } = item;
  const rivals = [...kind.all(directory).values()].filter(
    (other) => other.id !== id && !other.archived && kind.parentOf(other) === kind.parentOf(item),
  );
  if (!archived && rivals.some(({ name }) => name === item.name)) throw nameTaken(item.name);

  const was = kind.all(directory).get(id);
  const row = { ...fields, name: item.name, archivedAt: archived ? now : null };
  const about = {
    author: caller,
    entityId: id,
    subject: item.name,
    departmentId: kind.departmentOf(item),
  };
  const described = kind.describe(directory, item);
  if (!was) {
    const event = emit(`${kind.entity}.create`, { ...about, detail: described });
    return [insert(kind.table, { ...row, id, orgId }), event];
  }
  const detail = changesBetween(
    { ...was, ...kind.describe(directory, was) },
    { ...item, ...described },
  );
  if (!detail) return [];
  const event = emit(`${kind.entity}.update`, { ...about, detail });
  return [update(kind.table, { id, orgId }, row), event];
}

function departmentView(directory: Directory, department: Department): DepartmentView {
  return { ...withVersion(department), headName: memberName(directory, department.headUserId) };
}

function checkEmpty({ directory, now }: Caller, id: string): void {
  const hasPeople = [...directory.members.values()].some(
    (member) => member.departmentId === id && statusOf(member, now) !== 'deactivated',
  );
  const hasChildren = [...directory.departments.values()].some(
    ({ parentId, archived }) => parentId === id && !archived,
  );
  if (hasPeople || hasChildren) throw departmentInUse();
}

/** A department's areas are archived with it, and the area of its own name follows it. */
function areasFollowing(caller: Caller, department: Department): Area[] {
  const { id, name, archived } = department;
  const was = caller.directory.departments.get(id);
  if (!was) return [{ id: randomUUID(), name, departmentId: id, archived: false }];
  const areas = [...caller.directory.areas.values()].filter((area) => area.departmentId === id);
  if (archived) return areas.map((area) => ({ ...area, archived }));
  if (areas.some((area) => area.name === name && !area.archived)) return [];
  const own = areas.find((area) => area.name === was.name && area.archived === was.archived);
  return own ? [{ ...own, name, archived }] : [];
}

export function saveDepartment(caller: Caller, department: Department): Outcome<DepartmentView> {
  const { directory, now } = caller;
  const { id, parentId, headUserId, archived } = department;
  if (parentId && !archived) chosen(directory.departments, parentId, 'parentId');
  if (parentId) found(directory.departments.get(parentId));
  if (lineageOf(directory.departments, parentId).some((above) => above.id === id)) {
    throw departmentLoop();
  }
  if (headUserId && headUserId !== directory.departments.get(id)?.headUserId) {
    chosenMember(directory, headUserId, 'headUserId', now);
  }
  if (archived) checkEmpty(caller, id);
  return {
    writes: [
      ...save(DEPARTMENTS, caller, department),
      ...areasFollowing(caller, department).flatMap((area) => save(AREAS, caller, area)),
    ],
    answer: departmentView(directory, department),
  };
}

function saveArea(caller: Caller, area: Area): Outcome<AreaView> {
  const { departments } = caller.directory;
  if (area.archived) found(departments.get(area.departmentId));
  else chosen(departments, area.departmentId, 'departmentId');
  return { writes: save(AREAS, caller, area), answer: withVersion(area) };
}

export function saveJobType(caller: Caller, jobType: Named): Outcome<JobTypeView> {
  return { writes: save(JOB_TYPES, caller, jobType), answer: withVersion(jobType) };
}

/** The stored item with an editor's changes. */
function edited<T extends Named>(
  stored: T | undefined,
  { version, ...changes }: NoInfer<Partial<T>> & { version?: number },
): T {
  const was = found(stored);
  checkVersion(version, contentVersion(was));
  return { ...was, ...changes };
}

function withItems<T extends Named>(all: ReadonlyMap<string, T>, items: T[]): Map<string, T> {
  return new Map([...all, ...items.map((item) => [item.id, item] as const)]);
}

/** Adds to an edit what waiting work needs of it, and makes it lose to any other edit. */
async function guardedEdit<T>(
  work: WaitingWork,
  caller: Caller,
  changed: Partial<Directory>,
  { writes, answer }: Outcome<T>,
): Promise<Outcome<T>> {
  if (writes.length === 0) return { writes, answer };
  const before = caller.directory;
  const after = { ...before, ...changed };
  const following = await work.followChange({ author: caller, before, after });
  return { writes: [guardDirectory(before), ...writes, ...following], answer };
}

function departmentsOf(directory: Directory): DepartmentView[] {
  return [...directory.departments.values()].map((each) => departmentView(directory, each));
}

export function structureRoutes(work: WaitingWork): Route[] {
  const api = organisationApi;
  const fresh = (): Omit<Named, 'name'> => ({ id: randomUUID(), archived: false });
  return [
    respond(api.structure, ({ caller: { directory } }) => ({
      ...withVersion(directory.organisation),
      departments: departmentsOf(directory),
      areas: [...directory.areas.values()].map(withVersion),
      jobTypes: [...directory.jobTypes.values()].map(withVersion),
    })),
    respond(api.departments, ({ caller }) => ({
      items: departmentsOf(caller.directory),
      next: null,
    })),
    respond(api.areas, ({ caller }) => ({
      items: [...caller.directory.areas.values()].map(withVersion),
      next: null,
    })),
    decide(api.createDepartment, ({ caller, body }) =>
      saveDepartment(caller, { ...fresh(), parentId: null, headUserId: null, ...body }),
    ),
    decide(api.updateDepartment, ({ caller, params, body }) => {
      const is = edited(caller.directory.departments.get(params.id), body);
      const changed = {
        departments: withItems(caller.directory.departments, [is]),
        areas: withItems(caller.directory.areas, areasFollowing(caller, is)),
      };
      return guardedEdit(work, caller, changed, saveDepartment(caller, is));
    }),
    decide(api.createArea, ({ caller, body }) => saveArea(caller, { ...fresh(), ...body })),
    decide(api.updateArea, ({ caller, params, body }) => {
      const is = edited(caller.directory.areas.get(params.id), body);
      const areas = withItems(caller.directory.areas, [is]);
      return guardedEdit(work, caller, { areas }, saveArea(caller, is));
    }),
    decide(api.createJobType, ({ caller, body }) => saveJobType(caller, { ...fresh(), ...body })),
    decide(api.updateJobType, ({ caller, params, body }) => {
      const is = edited(caller.directory.jobTypes.get(params.id), body);
      const jobTypes = withItems(caller.directory.jobTypes, [is]);
      return guardedEdit(work, caller, { jobTypes }, saveJobType(caller, is));
    }),
  ];
}
