import { hazardApi } from '@safety/domain/hazards/api';
import { expect, onTestFinished, test } from 'vitest';

import { command } from '../../__tests__/support/command';
import { createPlant } from '../../__tests__/support/plant';
import { createInstallation, startServer } from '../../__tests__/support/server';
import { apiClient } from '../../client/api-client';

test('one command moves an installation from SQLite to PostgreSQL, and verify passes', async () => {
  const installation = await createInstallation();
  onTestFinished(installation.destroy);
  const run = (name) => command([name], installation.env).finished;
  const before = await startServer({ installation, env: { DATABASE_URL: '' } });
  const plant = await createPlant(before);
  const params = { id: (await plant.hazard('closed')).id };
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
});
