import { randomUUID } from 'node:crypto';

import { skip, tooManyNewNames } from '@safety/domain/imports/refusals';
import { STAFF_LAYOUT } from '@safety/domain/imports/staff';
import { parseCell } from '@safety/domain/imports/table';
import { organisationApi } from '@safety/domain/organisations/api';
import type { Directory, Named } from '@safety/domain/organisations/directory';
import { z } from 'zod';

import { saveDepartment, saveJobType } from '../organisations/structure';
import type { Write } from '../platform/db/writes';
import type { Caller } from '../platform/http/caller';

const MOST_NEW_NAMES = 1000;
const departmentPath = z.array(organisationApi.createDepartment.body.shape.name).max(10);

/** An organisation's departments and job types, with those that an import adds as it goes. */
export interface GrowingStructure {
  directory: Directory;
  writes: Write[];
  newDepartments: string[];
  newJobTypes: string[];
  /** Creates nothing when it refuses the path. */
  departmentId(path: string): string | null;
  jobTypeIds(names: string[]): string[];
}

const comparable = (name: string): string =>
  name.normalize('NFKC').toLowerCase().replace(/\s+/g, '');

const keyOf = (parentId: string | null, name: string): string => `${parentId}/${comparable(name)}`;

const inUse = <T extends Named>(all: ReadonlyMap<string, T>): T[] =>
  [...all.values()].filter(({ archived }) => !archived);

export function growingStructure(caller: Caller): GrowingStructure {
  const departments = new Map(caller.directory.departments);
  const jobTypes = new Map(caller.directory.jobTypes);
  const directory = { ...caller.directory, departments, jobTypes };
  const author = { ...caller, directory };
  const standing = inUse(departments).map((each) => ({ ...each, plain: comparable(each.name) }));
  const placed = new Map(standing.map(({ id, parentId, name }) => [keyOf(parentId, name), id]));
  const jobTypeNamed = new Map(inUse(jobTypes).map(({ id, name }) => [comparable(name), id]));
  const writes: Write[] = [];
  const newDepartments: string[] = [];
  const newJobTypes: string[] = [];

  function fresh(name: string): Named {
    if (newDepartments.length + newJobTypes.length >= MOST_NEW_NAMES) {
      throw tooManyNewNames(MOST_NEW_NAMES);
    }
    return { id: randomUUID(), name, archived: false };
  }

  /** A path may start at any department whose name is unique, or at a top-level one. */
  function standingNamed(name: string): string | undefined {
    const plain = comparable(name);
    const namesakes = standing.filter((each) => each.plain === plain);
    const top = namesakes.find(({ parentId }) => parentId === null);
    if (top || namesakes.length < 2) return (top ?? namesakes[0])?.id;
    throw skip(
      `有多个部门叫“${name}”，请写出完整路径，如“生产部/${name}”。`,
      `Several departments are called “${name}”. Give its path, such as “Production/${name}”.`,
    );
  }

  function addDepartment(parentId: string | null, name: string, path: string[]): string {
    const department = { ...fresh(name), parentId, headUserId: null };
    writes.push(...saveDepartment(author, department).writes);
    departments.set(department.id, department);
    placed.set(keyOf(parentId, name), department.id);
    newDepartments.push(path.join('/'));
    return department.id;
  }

  function departmentId(path: string): string | null {
    const whole = standingNamed(path);
    if (whole) return whole;
    const parts = path.split(/[/／\\>＞]/).map((part) => part.trim());
    const { title } = STAFF_LAYOUT.columns.department;
    const names = parseCell(departmentPath, parts.filter(Boolean), title);
    return names.reduce<string | null>(
      (parentId, name, depth) =>
        placed.get(keyOf(parentId, name)) ??
        (depth === 0 ? standingNamed(name) : undefined) ??
        addDepartment(parentId, name, names.slice(0, depth + 1)),
      null,
    );
  }

  function addJobType(name: string): string {
    const jobType = fresh(name);
    writes.push(...saveJobType(author, jobType).writes);
    jobTypes.set(jobType.id, jobType);
    jobTypeNamed.set(comparable(name), jobType.id);
    newJobTypes.push(name);
    return jobType.id;
  }

  const jobTypeIds = (names: string[]): string[] => [
    ...new Set(names.map((name) => jobTypeNamed.get(comparable(name)) ?? addJobType(name))),
  ];

  return { directory, writes, newDepartments, newJobTypes, departmentId, jobTypeIds };
}
