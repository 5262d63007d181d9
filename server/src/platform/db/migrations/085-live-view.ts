import { createTable, type Schema } from '../schema-builder';

export async function up(db: Schema): Promise<void> {
  await createTable(db, 'cameraGrants', { columns: { id: 'text', networks: 'text' } });
  await createTable(db, 'relays', {
    columns: {
      id: 'text',
      sealedCameraUrl: 'text',
      run: 'text',
      heldUntil: 'bigint',
      wantedAt: 'bigint',
      fault: 'text?',
    },
  });
  await createTable(db, 'linkRenewals', { columns: { id: 'text', expiresAt: 'bigint' } });
}
