import type { Schema } from '../schema-builder';

export async function up(db: Schema): Promise<void> {
  for (const column of ['departmentChains', 'routing', 'areaOwners']) {
    await db.schema.alterTable('organisations').addColumn(column, 'text').execute();
  }
  await db.schema.alterTable('memberships').addColumn('quietHours', 'text').execute();
  await db.schema.alterTable('alerts').addColumn('held', 'bigint').execute();
}
