import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { accountApi } from '@safety/domain/accounts/api';
import { auditApi } from '@safety/domain/audit/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { taskApi } from '@safety/domain/inspections/api';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';

import { createInstallation, startServer } from '../../__tests__/support/server';
import { apiClient } from '../../client/api-client';
import { coreSettings } from '../../platform/settings';
import { verifyRecord } from '../../records/verify/record';
import { restoreBackup } from '../restore';

// Each folder is a backup that one release wrote, with what it answered then. Never regenerate one.
const RELEASES = join(import.meta.dirname, 'releases');

test.each(readdirSync(RELEASES))('what release %s stored opens whole', async (release) => {
  const folder = join(RELEASES, release);
  const then = JSON.parse(readFileSync(join(folder, 'answers.json'), 'utf8'));
  const installation = await createInstallation();
  onTestFinished(installation.destroy);
  await restoreBackup(coreSettings.parse(installation.env), pino({ level: 'silent' }), folder);
  const server = await startServer({ installation, now: then.now });
  onTestFinished(() => server.close());

  const admin = apiClient(
    server.url,
    await server.anonymous.call(accountApi.signIn, { body: then.signIn }),
  );
  expect(await admin.call(hazardApi.get, { params: { id: then.hazard.id } })).toMatchObject(
    then.hazard,
  );
  expect(await admin.call(taskApi.list)).toMatchObject(then.rounds);
  expect(await admin.call(auditApi.search, { query: { q: '电箱' } })).toMatchObject(then.events);
  expect(await verifyRecord(server.services, then.orgId, {})).toMatchObject({ finding: null });
});
