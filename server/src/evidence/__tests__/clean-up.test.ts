import { existsSync } from 'node:fs';
import { utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { DAY } from '@safety/domain/common/time';
import { evidenceApi } from '@safety/domain/evidence/api';
import { expect, onTestFinished, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { photoBytes, uploadForm } from '../../__tests__/support/media';
import { createPlant } from '../../__tests__/support/plant';
import { startServer, uploadPath } from '../../__tests__/support/server';

test('only week-old uploads that nothing took are cleared, and can be sent again', async () => {
  const server = await startServer();
  onTestFinished(() => server.close());
  const plant = await createPlant(server);
  const age = (path, days) => utimes(path, new Date(), new Date(Date.now() - days * DAY));
  const report = (key) => plant.hazard('reported', { media: [key] });
  async function upload(days, { used = false } = {}) {
    const request = uploadForm(await photoBytes());
    const { sha256 } = request.form.fields;
    const { key } = await plant.worker.call(evidenceApi.upload, request);
    if (used) await report(key);
    const path = used ? await server.services.files.localPath(sha256) : uploadPath(server, sha256);
    await age(path, days);
    return { key, path, request };
  }
  async function leftover(days) {
    const path = join(server.services.files.incoming, `half-written-${days}`);
    await writeFile(path, 'x');
    await age(path, days);
    return { path };
  }
  const files = {
    unused: await upload(8),
    recent: await upload(6),
    evidence: await upload(20, { used: true }),
    leftover: await leftover(2),
    arriving: await leftover(0),
  };

  await server.sweep();

  const gone = Object.keys(files).filter((name) => !existsSync(files[name].path));
  expect(gone).toEqual(['unused', 'leftover']);
  await refused(report(files.unused.key), 400, 'unknown_media');
  await plant.worker.call(evidenceApi.upload, files.unused.request);
  await report(files.unused.key);
});
