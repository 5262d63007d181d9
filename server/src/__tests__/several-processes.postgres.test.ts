import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { DAY } from '@safety/domain/common/time';
import { expect, onTestFinished, test } from 'vitest';

import { freePort } from '../../../testing/ports';
import { programOrSkip } from '../../../testing/programs';
import { startSmsReceiver } from '../alerts/__tests__/support/sms-receiver';
import { createTemplate } from '../inspections/__tests__/support';
import { command } from './support/command';
import { expectAllKept, startReporting } from './support/load';
import { createPlant } from './support/plant';
import { createInstallation, startServer } from './support/server';

/** The shipped example, on loopback and without TLS. */
async function startBalancer(nginx, folder, urls) {
  const port = await freePort();
  const site = readFileSync(new URL('../../../deploy/nginx.conf', import.meta.url), 'utf8')
    .replace(/server \{\s+listen 80;[^}]+\}/, '')
    .replace('listen 443 ssl http2', `listen 127.0.0.1:${port}`)
    .replace(/^\s+ssl_.*$/gm, '')
    .replace('server 127.0.0.1:8080;', urls.map((url) => `server ${new URL(url).host};`).join(''));
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${name};`,
  );
  const file = join(folder, 'nginx.conf');
  const main = 'daemon off; master_process off; pid nginx.pid; events {}';
  writeFileSync(file, `${main} http { access_log off; ${scratch.join('')}\n${site} }`);
  const child = spawn(nginx, ['-p', folder, '-c', file, '-e', 'stderr'], { stdio: 'ignore' });
  onTestFinished(async () => void (child.kill() && (await once(child, 'exit'))));
  const url = `http://127.0.0.1:${port}`;
  await expect
    .poll(async () => (await fetch(`${url}/api/health`)).status, { timeout: 15_000 })
    .toBe(200);
  return url;
}

test('three processes behind nginx lose and double nothing when one is killed', async (context) => {
  const nginx = programOrSkip('nginx', context);
  const installation = await createInstallation();
  onTestFinished(installation.destroy);
  const gateway = await startSmsReceiver();
  onTestFinished(gateway.close);

  // All three start with the same rounds to back-fill and the same hazard to escalate.
  const observer = await startServer({ installation, now: Date.now() - 3 * DAY });
  const plant = await createPlant(observer);
  await createTemplate(plant, { dueTime: '23:59' });
  const neglected = await plant.hazard();
  await observer.sweep();
  observer.clock.set(Date.now());
  await plant.worker.photo();
  await observer.workforce.stop();
  onTestFinished(() => observer.close());

  const processes = [1, 2, 3].map(() =>
    command(['serve'], { ...installation.env, ...gateway.env }),
  );
  onTestFinished(() => Promise.all(processes.map((each) => each.stop())));
  const urls = await Promise.all(processes.map((each) => each.printed(/running at (\S+)/)));
  const load = startReporting(await startBalancer(nginx, installation.env.DATA_DIR, urls), plant);
  await load.more(30);
  await processes[0].stop('SIGKILL');
  await load.more(30);
  const acknowledged = await load.stop();

  const { db } = observer;
  const [{ sha256 }] = await db
    .selectFrom('evidence')
    .selectAll()
    .where('ownerId', '=', neglected.id)
    .execute();
  await expectAllKept(observer, plant, [...acknowledged, { ...neglected, sha256 }]);
  expect(await db.selectFrom('tasks').select('periodStart').execute()).toHaveLength(4);
  const climbs = db.selectFrom('auditEvents').select('entityId').where('action', '=', 'escalate');
  expect(await climbs.execute()).toEqual([{ entityId: neglected.id }]);
  // A message cut off by the kill may be sent again, but never under another id.
  const sent = [...new Map(gateway.messages.map(({ id, to, text }) => [id, to + text])).values()];
  expect(sent.length).toBeGreaterThan(0);
  expect(new Set(sent).size).toBe(sent.length);
}, 180_000);
