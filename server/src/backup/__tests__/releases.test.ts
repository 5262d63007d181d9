import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { accountApi } from '@safety/domain/accounts/api';
import { auditApi } from '@safety/domain/audit/api';
import { paperApi } from '@safety/domain/audit/paper-api';
import { toIso } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import { taskApi } from '@safety/domain/inspections/api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import Sqlite from 'better-sqlite3';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';

import { command } from '../../__tests__/support/command';
import { PASSWORD, signedIn } from '../../__tests__/support/plant';
import { createInstallation, startServer } from '../../__tests__/support/server';
import { withPlatform } from '../../cli/task';
import { apiClient } from '../../client/api-client';
import { coreSettings } from '../../platform/settings';
import { verifyRecord } from '../../records/verify/record';
import { createDailyBackup } from '../daily';
import { restoreBackup } from '../restore';

// Each folder is a backup that one release wrote, with what it answered then. Never regenerate one.
const RELEASES = join(import.meta.dirname, 'releases');

async function startOn(release) {
  const folder = join(RELEASES, release);
  const then = JSON.parse(readFileSync(join(folder, 'answers.json'), 'utf8'));
  const installation = await createInstallation();
  onTestFinished(installation.destroy);
  await restoreBackup(coreSettings.parse(installation.env), pino({ level: 'silent' }), folder);
  const server = await startServer({ installation, now: then.now });
  onTestFinished(() => server.close());
  return { server, then };
}

test.each(readdirSync(RELEASES))('what release %s stored opens whole', async (release) => {
  const { server, then } = await startOn(release);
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

  const body = { kind: 'acceptance', language: 'zh', hazardId: then.hazard.id };
  const params = { id: (await admin.call(paperApi.start, { body })).id };
  await server.sweep();
  expect(await (await admin.send(paperApi.file, { params })).text()).toMatch(/^%PDF/);

  // The journal that the upgrade began still guards the record after a backup and a restore.
  const next = await createInstallation();
  onTestFinished(next.destroy);
  const backup = await createDailyBackup(server.services);
  await restoreBackup(coreSettings.parse(next.env), pino({ level: 'silent' }), backup.folder);
  const restored = await startServer({ installation: next, now: then.now });
  onTestFinished(() => restored.close());
  const finding = async () => (await verifyRecord(restored.services, then.orgId, {})).finding;
  expect(await finding()).toBeNull();
  await restored.db.updateTable('rectifications').set({ byName: 'Someone Else' }).execute();
  expect(await finding()).toMatchObject({ problem: 'row_differs' });
});

test('a report, its repair and a round that waited in the Outbox of 0.1.0 all arrive', async () => {
  const { server, then } = await startOn('0.1.0');
  const [round] = then.rounds.items;
  async function signIn(body) {
    return signedIn(server, await server.anonymous.call(accountApi.signIn, { body }), body.login);
  }
  const admin = await signIn(then.signIn);
  const { items: people } = await admin.call(peopleApi.list);
  const { phone } = people.find(({ name }) => name === round.assigneeName);
  const worker = await signIn({ login: phone, password: PASSWORD });
  const at = toIso(then.now);

  const { id: hazardId } = await worker.call(taskApi.report, {
    params: { id: round.id },
    body: {
      ...{ id: 'queued-report', title: 'Flat gauge', description: '', level: 'general' },
      ...{ category: 'fire', areaId: round.areaId, area: '', departmentId: null },
      media: [await worker.photo()],
    },
  });
  const run = {
    id: 'queued-run',
    templateVersion: round.templateVersion,
    marks: [
      { ok: true, markedAt: at },
      { ok: false, markedAt: at, hazardId },
    ],
    ...{ startedAt: at, finishedAt: at, deviceTime: at, scannedAt: null },
  };
  expect(await worker.call(taskApi.run, { params: { id: round.id }, body: run })).toMatchObject({
    state: 'done',
    results: [
      { point: round.checkPoints[0], ok: true },
      { point: round.checkPoints[1], hazardId },
    ],
  });

  const params = { id: hazardId };
  await admin.call(hazardApi.assign, { params, body: { assigneeId: worker.id } });
  await worker.call(hazardApi.start, { params, body: {} });
  const repair = { id: 'queued-repair', note: '', costYuan: 0, media: [await worker.photo()] };
  expect(await worker.call(hazardApi.rectify, { params, body: repair })).toMatchObject({
    state: 'awaiting_acceptance',
  });
});

test('an earlier SQLite database is copied before its upgrade, which a backup never starts', async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'safety-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  cpSync(join(RELEASES, '0.1.0-preview'), DATA_DIR, { recursive: true });
  function lastMigrationIn(file) {
    const database = new Sqlite(join(DATA_DIR, file), { fileMustExist: true });
    const name = database.prepare('select max(name) from kysely_migration').pluck().get();
    return database.close() && name;
  }

  const refusal = await command(['backup', join(DATA_DIR, 'copy')], { DATA_DIR }).finished;
  expect(refusal).toMatchObject({ status: 1, stderr: expect.stringContaining('earlier version') });
  expect(lastMigrationIn('safety.db')).toBe('110-emergency');

  await withPlatform({ DATA_DIR }, async () => undefined);
  expect(lastMigrationIn('safety.db')).not.toBe('110-emergency');
  expect(lastMigrationIn('safety.db.before-140-sign-ins')).toBe('110-emergency');
});
