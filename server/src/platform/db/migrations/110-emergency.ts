import { createTable, type Schema } from '../schema-builder';

export async function up(db: Schema): Promise<void> {
  await createTable(db, 'emergencyPages', {
    columns: { id: 'text', contacts: 'text', plan: 'text', version: 'bigint' },
    references: { id: 'organisations' },
  });
  // For the job that looks for agency invitations that have ended.
  await db.schema.createIndex('memberships_endsAt').on('memberships').column('endsAt').execute();
}
