import type { Bilingual } from '../common/language';
import { branchOf, type Department, type Directory } from './directory';

type Departments = Pick<Directory, 'departments'>;

/** With the departments above it, from the top. */
export type Placed<D> = D & { above: D[] };

/** Each department followed by those beneath it. */
export function inTreeOrder<D extends Department>(
  departments: readonly D[],
  above: D[] = [],
): Placed<D>[] {
  const parentId = above.at(-1)?.id ?? null;
  return departments
    .filter((department) => department.parentId === parentId)
    .flatMap((department) => [
      { ...department, above },
      ...inTreeOrder(departments, [...above, department]),
    ]);
}

export function pathAbove({ above }: Placed<Department>): string {
  return above.map(({ name }) => name).join(' / ');
}

/** Tests whether a thing is in the wanted department's branch. With none wanted, everything is. */
export function withinDepartment(
  directory: Departments,
  wanted: string | null | undefined,
): (thing: { departmentId: string | null }) => boolean {
  if (!wanted) return () => true;
  const branch = new Set<string | null>(branchOf(directory, wanted));
  return ({ departmentId }) => branch.has(departmentId);
}

/** A department's name on a paper that also covers those beneath it. */
export function branchName(directory: Departments, departmentId: string): Bilingual {
  const name = directory.departments.get(departmentId)?.name ?? departmentId;
  return branchOf(directory, departmentId).length > 1
    ? { zh: `${name}（含下级部门）`, en: `${name} (with those beneath it)` }
    : { zh: name, en: name };
}
