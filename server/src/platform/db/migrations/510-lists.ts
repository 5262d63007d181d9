import { sql } from 'kysely';

import { searchable } from '../../search-text';
import { isPostgres } from '../dialect';
import type { Schema } from '../schema-builder';

const BATCH = 500;

/** Each lets a page of hazards be read in that column's order, or narrowed to one of its values. */
const SORTED_BY = [
  'title',
  'deadline',
  'costFen',
  'area',
  'category',
  'departmentId',
  'assigneeId',
  'reporterId',
];

async function fillSearchText(db: Schema): Promise<void> {
  for (let after = ''; ;) {
    const { rows } = await sql<Record<string, string>>`
      select id, number, title, description, area, "reporterName" from hazards
      where id > ${after} order by id limit ${BATCH}`.execute(db);
    if (rows.length === 0) return;
    const texts = rows.map(
      ({ id, ...words }) => sql`(${id}, ${searchable(Object.values(words).join('\n'))})`,
    );
    await sql`with texts (id, words) as (values ${sql.join(texts)})
      update hazards set "searchText" = texts.words from texts
      where hazards.id = texts.id`.execute(db);
    after = rows.at(-1)?.id ?? '';
  }
}

export async function up(db: Schema): Promise<void> {
  const text = sql.raw(isPostgres(db) ? 'text collate "C"' : 'text');
  await db.schema.alterTable('alerts').addColumn('summaryId', text).execute();
  await db.schema
    .alterTable('hazards')
    .addColumn('searchText', text, (column) => column.notNull().defaultTo(''))
    .execute();
  await fillSearchText(db);
  for (const column of SORTED_BY) {
    const index = db.schema.createIndex(`hazards_by_${column}`).on('hazards');
    await index.columns(['orgId', column, 'ordinal']).execute();
  }
}
