import { mkdirSync, readdirSync, renameSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { DAY, MINUTE } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import { monitoringApi } from '@safety/domain/monitoring/api';
import { expect, onTestFinished, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant } from '../../__tests__/support/plant';
import { createInstallation, startServer } from '../../__tests__/support/server';
import { startSmsReceiver } from '../../alerts/__tests__/support/sms-receiver';
import { apiClient } from '../../client/api-client';
import { createTemplate } from '../../inspections/__tests__/support';
import { verifyRecord } from '../../records/verify/record';

const METRICS_TOKEN = 'a token for the scraper';

async function watched(env = {}) {
  const [installation, sms] = [await createInstallation(), await startSmsReceiver()];
  Object.assign(installation.env, sms.env, { METRICS_TOKEN, LOG_LEVEL: 'silent' }, env);
  const server = await startServer({ installation });
  onTestFinished(() => server.close().then(sms.close).then(installation.destroy));
  const plant = await createPlant(server);
  const headers = { authorization: `Bearer ${METRICS_TOKEN}` };
  return {
    installation,
    server,
    plant,
    texts: () => sms.messages.filter(({ template }) => template === 'server_problem'),
    metrics: async () => (await fetch(`${server.url}/api/metrics`, { headers })).text(),
    async health() {
      const response = await fetch(`${server.url}/api/health`);
      return { code: response.status, ...(await response.json()) };
    },
    async pass(minutes) {
      for (let minute = 0; minute < minutes; minute++) {
        server.clock.advance(MINUTE);
        await server.sweep();
      }
    },
  };
}

test('a job that keeps failing shows in health and metrics, and the operator is told daily', async () => {
  const { server, plant, texts, health, metrics, pass } = await watched();
  await createTemplate(plant);
  const { definition } = await server.db.selectFrom('taskTemplates').selectAll().executeTakeFirst();
  const define = (to) => server.db.updateTable('taskTemplates').set({ definition: to }).execute();
  await pass(1);
  const succeededAt = server.clock.now() / 1000;
  await define('{');
  server.clock.advance(DAY);
  await pass(1);
  expect(await health()).toMatchObject({ code: 200, status: 'ok', problems: [] });

  await pass(5);
  expect(await health()).toMatchObject({
    code: 200,
    status: 'degraded',
    problems: ['worker_failing'],
  });
  expect((await metrics()).split('\n')).toEqual(
    expect.arrayContaining([
      'workplace_safety_worker_failing{worker="round-sweep"} 1',
      'workplace_safety_worker_failing{worker="hazard-sweep"} 0',
      `workplace_safety_worker_last_success_timestamp_seconds{worker="round-sweep"} ${succeededAt}`,
      'workplace_safety_problem{kind="worker_failing"} 1',
      'workplace_safety_http_request_duration_seconds_count{method="GET",route="/api/health",status="200"} 2',
    ]),
  );
  expect(texts()).toMatchObject([
    {
      to: `+86${plant.admin.phone}`,
      params: { summary: expect.stringMatching(/keep failing \(round-sweep\)/) },
    },
  ]);

  server.clock.advance(DAY);
  await pass(2);
  expect(texts()).toHaveLength(2);
  await define(definition);
  await pass(1);
  expect(await health()).toMatchObject({ status: 'ok' });
});

test('two processes tell the operator of a low disk once between them', async () => {
  const { installation, server, plant, texts, pass } = await watched({ DISK_WARNING_MB: '1e12' });
  const other = await startServer({ installation });
  await other.sweep().then(other.sweep).finally(other.close);
  await pass(3);
  expect(texts()).toHaveLength(1);
  expect((await plant.admin.call(monitoringApi.status)).problems).toMatchObject([
    { kind: 'disk_low' },
  ]);
  await plant.hazard();
  expect(await verifyRecord(server.services, plant.orgId)).toMatchObject({ finding: null });
});

test('a file store that cannot be written is a problem until it can', async () => {
  const { installation, texts, health, pass } = await watched();
  const inTheWay = join(installation.env.DATA_DIR, 'evidence', 'progress');
  mkdirSync(inTheWay);
  await pass(2);
  expect(await health()).toMatchObject({ status: 'degraded', problems: ['files_unwritable'] });
  expect(texts()).toHaveLength(1);
  rmSync(inTheWay, { recursive: true });
  await pass(1);
  expect(await health()).toMatchObject({ status: 'ok' });
});

test('a deleted SQLite file takes no more, is rescued, and the operator is texted without it', async () => {
  const { installation, server, plant, texts, health, pass } = await watched({ DATABASE_URL: '' });
  const { DATA_DIR } = installation.env;
  const { id } = await plant.hazard();
  await pass(1);
  rmSync(join(DATA_DIR, 'safety.db'));

  await refused(plant.hazard(), 503, 'database_unavailable');
  await pass(4);
  expect(await health()).toMatchObject({
    code: 503,
    status: 'failing',
    problems: ['database_unwritable'],
  });
  expect(texts()).toMatchObject([{ to: `+86${plant.admin.phone}` }]);

  await server.close();
  // SQLite would replay what is left in it over the rescued file, and so destroy that.
  expect(statSync(join(DATA_DIR, 'safety.db-wal')).size).toBe(0);
  await expect(startServer({ installation })).rejects.toThrow('whose database is missing');
  const rescued = readdirSync(DATA_DIR).filter((name) => name.includes('rescued'));
  expect(rescued).toHaveLength(1);
  renameSync(join(DATA_DIR, rescued[0]), join(DATA_DIR, 'safety.db'));
  const again = await startServer({ installation });
  const listing = apiClient(again.url, plant.officer.tokens).call(hazardApi.list);
  expect((await listing.finally(again.close)).items).toMatchObject([{ id }]);
});

test('a SQLite file that is deleted just before a stop is rescued too', async () => {
  const { installation, server, plant } = await watched({ DATABASE_URL: '' });
  const { DATA_DIR } = installation.env;
  const { id } = await plant.hazard();
  await server.sweep();
  rmSync(join(DATA_DIR, 'safety.db'));
  await server.close();

  const [rescued] = readdirSync(DATA_DIR).filter((name) => name.includes('rescued'));
  renameSync(join(DATA_DIR, rescued), join(DATA_DIR, 'safety.db'));
  const again = await startServer({ installation, env: { DATABASE_URL: '' } });
  const listing = apiClient(again.url, plant.officer.tokens).call(hazardApi.list);
  expect((await listing.finally(again.close)).items).toMatchObject([{ id }]);
});
