import { sql } from 'kysely';

import { isPostgres } from '../dialect';
import { createTable, type Schema } from '../schema-builder';

const TEXTS = [
  'finder',
  'documentNumber',
  'orderedDeadline',
  'clause',
  'regulatorToldOn',
  'congressToldOn',
  'askedDeadline',
  'recheckResult',
];
const NUMBERS = ['nudgedAt', 'recheckAt', 'quietSince'];

/** Each holds only the few hazards that have the column. */
const PARTIAL_INDEXES = {
  documentNumber: ['orgId', 'documentNumber'],
  askedDeadline: ['orgId', 'askedDeadline'],
  recheckAt: ['orgId', 'recheckResult', 'recheckAt'],
  duplicateOfId: ['reporterId', 'duplicateOfId'],
};

export async function up(db: Schema): Promise<void> {
  const hazards = db.schema.alterTable('hazards');
  const text = sql.raw(isPostgres(db) ? 'text collate "C"' : 'text');
  for (const column of TEXTS) await hazards.addColumn(column, text).execute();
  for (const column of NUMBERS) await hazards.addColumn(column, 'bigint').execute();
  for (const [column, columns] of Object.entries(PARTIAL_INDEXES)) {
    await db.schema
      .createIndex(`hazards_with_${column}`)
      .on('hazards')
      .columns(columns)
      .where(column, 'is not', null)
      .execute();
  }
  await db.schema
    .createIndex('hazards_alikeInArea')
    .on('hazards')
    .columns(['areaId', 'category', 'foundAt', 'state'])
    .execute();

  await createTable(db, 'formerPlaces', {
    columns: {
      id: 'text',
      orgId: 'text',
      hazardId: 'text',
      departmentId: 'text?',
      areaId: 'text?',
      category: 'text',
      enteredAt: 'bigint',
      leftAt: 'bigint',
    },
    references: { hazardId: 'hazards' },
    indexes: [['hazardId'], ['orgId', 'leftAt'], ['departmentId']],
  });
}
