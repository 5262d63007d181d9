import { hazardApi } from '@safety/domain/hazards/api';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { command } from '../../__tests__/support/command';
import { createPlant } from '../../__tests__/support/plant';
import { createInstallation, startServer } from '../../__tests__/support/server';
import { apiClient } from '../../client/api-client';
import { addDevice } from '../../devices/__tests__/support';

test('one command moves an installation from SQLite to PostgreSQL, and verify passes', async () => {
  const installation = await createInstallation();
  onTestFinished(installation.destroy);
  const run = (name) => command([name], installation.env).finished;
  const before = await startServer({ installation, env: { DATABASE_URL: '' } });
  const plant = await createPlant(before);
  const params = { id: (await plant.hazard('closed')).id };
  const sensor = await addDevice(before, plant);
  await sensor.read({ type: 'gas', value: 1 });
  await sensor.alarm({ type: 'gas' });
  await before.sweep();
  const detail = await plant.officer.call(hazardApi.get, { params });
  expect(await run('move-to-postgres')).toMatchObject({
    status: 1,
    stderr: 'Stop the server first.\n',
  });
  await before.close();

  expect(await run('move-to-postgres')).toMatchObject({ status: 0 });
  expect(await run('verify')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('intact'),
  });
  const after = await startServer({ installation });
  onTestFinished(() => after.close());
  expect(await apiClient(after.url, plant.officer.tokens).call(hazardApi.get, { params })).toEqual(
    detail,
  );
  // One that started afresh would have every new row refused as a duplicate.
  const sequences = await sql`select sequencename, last_value from pg_sequences`.execute(after.db);
  expect(sequences.rows.length).toBeGreaterThan(2);
  expect(sequences.rows.filter(({ last_value }) => last_value === null)).toEqual([]);
});
