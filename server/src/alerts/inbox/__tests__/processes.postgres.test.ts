import { accountApi } from '@safety/domain/accounts/api';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { createPlant } from '../../../__tests__/support/plant';
import { createInstallation, startServer } from '../../../__tests__/support/server';
import { apiClient } from '../../../client/api-client';
import { eventually, listen } from './listen';

test('a stream hears of what another process commits, even while the line between them is down', async () => {
  const installation = await createInstallation();
  const writer = await startServer({ installation });
  const reader = await startServer({ installation });
  onTestFinished(async () => {
    await Promise.all([writer.close(), reader.close()]);
    await installation.destroy();
  });
  const plant = await createPlant(writer);
  const stream = await listen(apiClient(reader.url, plant.head.tokens));

  await plant.hazard();
  await eventually(stream.paths).toHaveLength(1);
  await eventually(stream.changes).toContain(plant.orgId);

  const cut = await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where application_name = 'safety_signals' and datname = current_database()`.execute(writer.db);
  expect(cut.rows).toHaveLength(2);
  await plant.hazard();
  await eventually(stream.paths).toHaveLength(2);

  await plant.head.call(accountApi.signOut);
  await eventually(() => stream.ended).toBe(true);
});
