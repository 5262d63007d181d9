import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

/**
 * For a query that has a narrower way in. SQLite has no statistics, so it takes an organisation for
 * a handful of rows, and would walk all of them. It uses no index for a cast; PostgreSQL still may.
 */
export function alsoInOrganisation(orgId: string): Expression<SqlBool> {
  return sql`cast("orgId" as text) = ${orgId}`;
}

/**
 * The rows of several queries, each with an order and a limit of its own. Neither engine can page
 * through an `or` by index, but each can through its branches.
 */
export function rowsOfEach<Row>(branches: Expression<Row>[]): RawBuilder<Row[keyof Row]> {
  const limited = branches.map((branch) => sql`select * from ${branch} as branch`);
  return sql`(${sql.join(limited, sql` union all `)})`;
}
