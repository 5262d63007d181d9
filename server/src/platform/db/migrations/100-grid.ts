import { createTable, type Schema } from '../schema-builder';

export async function up(db: Schema): Promise<void> {
  await createTable(db, 'gridCells', {
    columns: {
      id: 'text',
      orgId: 'text',
      name: 'text',
      shape: 'text',
      west: 'double precision',
      south: 'double precision',
      east: 'double precision',
      north: 'double precision',
      archivedAt: 'bigint?',
      version: 'bigint',
    },
    references: { orgId: 'organisations' },
    unique: [['orgId', 'name']],
  });
  await createTable(db, 'cellOfficers', {
    columns: { cellId: 'text', userId: 'text' },
    primaryKey: ['cellId', 'userId'],
    references: { cellId: 'gridCells' },
    indexes: [['userId']],
  });
  await createTable(db, 'placements', {
    columns: {
      orgId: 'text',
      cellId: 'text?',
      lat: 'double precision',
      lng: 'double precision',
      version: 'bigint',
    },
    primaryKey: ['orgId'],
    references: { orgId: 'organisations', cellId: 'gridCells' },
    indexes: [['cellId']],
  });
}
