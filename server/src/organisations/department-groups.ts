import { type Actor, scopeOf } from '@safety/domain/accounts/access';
import type { DepartmentGroup } from '@safety/domain/organisations/department-groups';
import { type Expression, sql, type SqlBool } from 'kysely';

/** For any table with a `departmentId`. */
export function inGroup(actor: Actor, group: DepartmentGroup): Expression<SqlBool> {
  if (group === 'none') return sql`"departmentId" is null`;
  const scope = scopeOf(actor);
  if (scope === 'all') return sql`1 = 1`;
  return scope.length > 0 ? sql`"departmentId" in (${sql.join(scope)})` : sql`1 = 0`;
}
