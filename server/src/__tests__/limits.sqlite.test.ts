import { once } from 'node:events';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { buffer, json } from 'node:stream/consumers';

import { MOST_ROWS, paperApi } from '@safety/domain/audit/paper-api';
import { evidenceApi } from '@safety/domain/evidence/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { importApi } from '@safety/domain/imports/api';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { ZipFile } from 'yazl';

import { apiClient } from '../client/api-client';
import { command } from './support/command';
import { refused } from './support/expectations';
import { reportTo } from './support/load';
import { enormousPicture, uploadForm } from './support/media';
import { createPlant } from './support/plant';
import { createInstallation, startServer } from './support/server';

const HEAP_MB = 128;

test('with a small heap, what is past a limit is refused, and the server carries on', async () => {
  const installation = await createInstallation();
  onTestFinished(installation.destroy);
  const first = await startServer({ installation, now: Date.now() });
  const plant = await createPlant(first);
  const report = await plant.reportBody(plant.admin, { description: '长'.repeat(100_000) });
  await first.close();
  const NODE_OPTIONS = `--max-old-space-size=${HEAP_MB}`;
  const serving = command(['serve'], { ...installation.env, NODE_OPTIONS });
  onTestFinished(() => serving.stop('SIGKILL'));
  const url = await serving.printed(/running at (\S+)/);
  const admin = apiClient(url, plant.admin.tokens);

  /** The body never comes, so only a refusal that does not wait for it can pass. */
  async function announceTenGigabytes(path, type) {
    const authorization = `Bearer ${plant.admin.tokens.token}`;
    const headers = { authorization, 'content-type': type, 'content-length': 1e10 };
    const sending = request(`${url}/api${path}`, { method: 'POST', headers });
    sending.on('error', () => undefined).flushHeaders();
    const [response] = await once(sending, 'response');
    return json(response).finally(() => sending.destroy());
  }
  expect(await announceTenGigabytes('/hazards', 'application/json')).toMatchObject({
    code: 'too_large',
  });
  for (const path of ['/media', '/users/import']) {
    const answer = await announceTenGigabytes(path, 'multipart/form-data; boundary=b');
    expect(answer).toMatchObject({ code: 'file_too_large' });
  }

  const zip = new ZipFile();
  const twiceTheHeap = Array(2 * HEAP_MB).fill(Buffer.alloc(2 ** 20, ' '));
  zip.addReadStream(Readable.from(twiceTheHeap), 'xl/worksheets/sheet1.xml');
  zip.end();
  const form = { file: await buffer(zip.outputStream), name: 'staff.xlsx' };
  await refused(admin.call(importApi.staff, { form }), 413, 'table_too_large');
  const signature = uploadForm(await enormousPicture(), { kind: 'signature' });
  await expect(admin.call(evidenceApi.upload, signature)).rejects.toMatchObject({
    code: 'wrong_file_type',
  });
  await refused(admin.call(hazardApi.report, { body: report }), 400, 'invalid_input');
  await refused(admin.call(hazardApi.list, { query: { limit: 1e9 } }), 400, 'invalid_input');
  expect((await reportTo(url, plant)).state).toBe('reported');
});

test('a ledger of too many rows, and a fourth export at once, are refused', async () => {
  const server = await startServer();
  onTestFinished(server.close);
  const plant = await createPlant(server);
  const { id: hazardId } = await plant.hazard();
  await server.scheduler.stop();
  const start = (body) => plant.officer.call(paperApi.start, { body });

  const row = await server.db.selectFrom('hazards').selectAll().executeTakeFirst();
  const copied = Object.keys(row).map((name) => sql.ref(/^(id|ordinal)$/.test(name) ? 'n' : name));
  await sql`with recursive copies (n) as (select 1 union all select n + 1 from copies limit ${sql.lit(MOST_ROWS)})
    insert into hazards select ${sql.join(copied)} from copies, hazards`.execute(server.db);
  await refused(start({ kind: 'ledger', filter: {} }), 422, 'too_many_rows');

  for (let count = 0; count < 3; count++) await start({ kind: 'dossier', hazardId });
  await refused(start({ kind: 'dossier', hazardId }), 429, 'too_many_exports');
});
