import { type Actor, scopeOf } from '@safety/domain/accounts/access';
import type { DepartmentGroup } from '@safety/domain/organisations/department-groups';
import { branchOf, type Directory } from '@safety/domain/organisations/directory';
import { type Expression, sql, type SqlBool } from 'kysely';

// These conditions suit any table with a `departmentId`.

export function inDepartments(departmentIds: readonly string[]): Expression<SqlBool> {
  return departmentIds.length > 0
    ? sql`"departmentId" in (${sql.join(departmentIds)})`
    : sql`1 = 0`;
}

/** In the department, or in one beneath it. */
export function inBranch(directory: Directory, departmentId: string): Expression<SqlBool> {
  return inDepartments(branchOf(directory, departmentId));
}

export function inGroup(actor: Actor, group: DepartmentGroup): Expression<SqlBool> {
  if (group === 'none') return sql`"departmentId" is null`;
  const scope = scopeOf(actor);
  return scope === 'all' ? sql`1 = 1` : inDepartments(scope);
}
