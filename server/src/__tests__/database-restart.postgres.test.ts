import { expect, onTestFinished, test } from 'vitest';

import { startPostgres } from '../../../testing/postgres';
import { refused } from './support/expectations';
import { expectAllKept, reportTo, startReporting } from './support/load';
import { createPlant } from './support/plant';
import { startServer } from './support/server';

test('a database crash under load gives a clear error, and the server recovers by itself', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.close);
  const server = await startServer({ env: { DATABASE_URL: postgres.url, LOG_LEVEL: 'silent' } });
  onTestFinished(() => server.close());
  const plant = await createPlant(server);

  const load = startReporting(server.url, plant);
  await load.more(10);
  await postgres.stop({ crash: true });
  await refused(reportTo(server.url, plant), 503, 'database_unavailable');
  expect((await fetch(`${server.url}/api/health`)).status).toBe(503);
  await postgres.start();
  await load.more(10);
  await expectAllKept(server, plant, await load.stop());
});
