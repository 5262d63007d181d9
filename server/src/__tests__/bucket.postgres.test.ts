import { randomBytes } from 'node:crypto';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { paperApi } from '@safety/domain/audit/paper-api';
import { recordsApi } from '@safety/domain/audit/records-api';
import { HOUR } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { findProgram } from '../../../scripts/lib/programs.js';
import { startSeaweed } from '../../../testing/seaweedfs';
import { apiClient } from '../client/api-client';
import { clip } from '../evidence/__tests__/clips';
import { bucketOf } from '../platform/files/open';
import { evidenceName, storedHash } from '../platform/files/store';
import { coreSettings, readSettings } from '../platform/settings';
import { checkPack } from '../records/paper/check-pack';
import { verifyRecord } from '../records/verify/record';
import { command } from './support/command';
import { refused } from './support/expectations';
import { lineTo } from './support/line';
import { createPlant } from './support/plant';
import { createInstallation, onAnotherMachine, startServer } from './support/server';

test.each([
  [{ S3_ACCESS_KEY_ID: 'a', S3_SECRET_ACCESS_KEY: 'b' }, 'S3_BUCKET_URL: is needed'],
  [{ S3_BUCKET_URL: 'http://127.0.0.1/safety' }, 'S3_SECRET_ACCESS_KEY: is needed'],
  [{ S3_BUCKET_URL: 'http://127.0.0.1/safety/folder' }, 'must be a bucket and no more'],
  [{ S3_BUCKET_URL: 's3://safety' }, 'S3_BUCKET_URL'],
])('the settings %j are refused', (env, words) => {
  expect(() => readSettings(coreSettings, env)).toThrow(words);
});

describe.skipIf(!findProgram('weed'))('with evidence in a bucket', () => {
  let store, spare, line, installation, server, plant, bucket, early;
  const run = (args, env = installation.env) => command(args, env).finished;
  const keysIn = (prefix) =>
    Readable.from(bucket.list(prefix))
      .map(({ key }) => key)
      .toArray();
  const bytesOf = async (response) => Buffer.from(await (await response).arrayBuffer());
  const put = ({ services }, bytes) => services.files.put([bytes], ({ sha256 }) => sha256);

  async function anotherMachine(env = {}) {
    const now = server.clock.now();
    const other = await startServer({ installation: onAnotherMachine(installation), env, now });
    onTestFinished(() => other.close());
    return { ...other, officer: apiClient(other.url, plant.officer.tokens) };
  }

  async function firstFileOf({ id }) {
    const [file] = (await plant.officer.call(hazardApi.get, { params: { id } })).media;
    const params = { id, evidenceId: file.id };
    const fetch = (by, size, headers?) =>
      by.send(hazardApi.file, { params, query: { size }, headers });
    return { ...file, fetch };
  }

  beforeAll(async () => {
    [store, spare] = await Promise.all([startSeaweed(), startSeaweed()]);
    line = await lineTo(store.env.S3_BUCKET_URL);
    installation = await createInstallation();
    Object.assign(installation.env, store.env, { S3_BUCKET_URL: line.url, LOG_LEVEL: 'silent' });
    server = await startServer({ installation });
    bucket = await bucketOf(server.services.settings, server.services.log);
    plant = await createPlant(server);
    early = await plant.hazard('closed');
  });
  afterAll(async () => {
    await server.close();
    await Promise.all([installation.destroy(), store.close(), spare.close()]);
  });

  test('a wrong secret, a forgotten bucket and a second installation are refused at start', async () => {
    await expect(anotherMachine({ S3_SECRET_ACCESS_KEY: 'guess' })).rejects.toThrow(
      'The store at S3_BUCKET_URL cannot be used: GET was answered 403 SignatureDoesNotMatch',
    );
    const unset = { S3_BUCKET_URL: '', S3_ACCESS_KEY_ID: '', S3_SECRET_ACCESS_KEY: '' };
    for (const env of [unset, spare.env]) {
      await expect(anotherMachine(env)).rejects.toThrow("This installation's files are not in");
    }
    const second = await createInstallation();
    onTestFinished(second.destroy);
    await expect(startServer({ installation: second, env: store.env })).rejects.toThrow(
      'Each needs its own',
    );
  });

  test('a video is watermarked by one machine and played from any', async () => {
    const [taker, burner] = [await anotherMachine(), await anotherMachine()];
    await taker.scheduler.stop();
    const original = await clip();
    const fields = { takenAt: '2027-03-10T01:00:00Z', watermarkText: 'Now' };
    const media = [await taker.officer.upload('video', original, fields)];
    const body = await plant.reportBody(plant.officer, { media });
    const video = await firstFileOf(await taker.officer.call(hazardApi.report, { body }));
    await burner.sweep();

    expect((await bytesOf(video.fetch(plant.officer, 'original'))).equals(original)).toBe(true);
    expect((await video.fetch(plant.officer, 'thumbnail')).status).toBe(200);
    const whole = await video.fetch(plant.officer, 'full');
    const onward = { range: 'bytes=100-', 'if-range': whole.headers.get('etag') };
    const rest = await bytesOf(video.fetch(taker.officer, 'full', onward));
    expect(rest.equals((await bytesOf(whole)).subarray(100))).toBe(true);
  });

  test('while the store is down files are refused clearly, and the rest works', async () => {
    const { officer, sweep } = await anotherMachine();
    const [body, photo] = [await plant.reportBody(), await firstFileOf(early)];
    line.cut();
    onTestFinished(line.mend);
    await Promise.all([
      refused(plant.worker.photo(), 503, 'file_store_unavailable'),
      refused(plant.worker.call(hazardApi.report, { body }), 503, 'file_store_unavailable'),
      expect(photo.fetch(officer, 'thumbnail')).resolves.toMatchObject({ status: 503 }),
      // Not 2, which would say that the record had been tampered with.
      expect(run(['verify'])).resolves.toMatchObject({
        status: 1,
        stderr: expect.stringMatching(/^The store at S3_BUCKET_URL cannot be used: .*\n$/),
      }),
    ]);
    const job = await officer.call(paperApi.start, {
      body: { kind: 'dossier', hazardId: early.id },
    });
    await sweep();
    expect((await officer.call(paperApi.get, { params: job })).failure).toContain('file store');
    expect((await officer.call(hazardApi.get, { params: early })).state).toBe('closed');

    line.mend();
    await plant.worker.call(hazardApi.report, { body });
    expect((await photo.fetch(officer, 'thumbnail')).status).toBe(200);
  });

  test('a server starts while the store is down, and uses it only if it is the right one', async () => {
    const wrongLine = await lineTo(spare.env.S3_BUCKET_URL);
    for (const each of [line, wrongLine]) each.cut();
    onTestFinished(line.mend);
    const right = await anotherMachine();
    const wrong = await anotherMachine({ ...spare.env, S3_BUCKET_URL: wrongLine.url });
    expect((await right.officer.call(hazardApi.get, { params: early })).state).toBe('closed');

    for (const each of [line, wrongLine]) each.mend();
    const sha256 = await put(right, randomBytes(9));
    expect(await bucket.has(evidenceName(sha256))).toBe(true);
    await bucket.remove(evidenceName(sha256));
    await expect(put(wrong, randomBytes(9))).rejects.toThrow(
      "This installation's files are not in",
    );
  });

  test('a changed file is found behind a good local copy, and is not served', async () => {
    const { files, namedFiles } = server.services;
    const photo = await firstFileOf(early);
    const good = await files.localPath(photo.sha256);
    await server.sweep();
    await namedFiles.write(evidenceName(photo.sha256), [Buffer.from('another picture')]);
    onTestFinished(() => bucket.upload(evidenceName(photo.sha256), good));
    const { finding } = await verifyRecord(server.services, plant.orgId);
    expect(JSON.stringify(finding)).toContain('file_changed');
    expect((await photo.fetch((await anotherMachine()).officer, 'original')).status).toBe(500);
  });

  test('local copies stay within their allowance, and come back when asked for', async () => {
    const small = await anotherMachine({ S3_CACHE_MB: '1' });
    const { files } = small.services;
    const stored = [];
    for (let hours = 6; hours > 0; hours--) {
      const sha256 = await put(small, randomBytes(300_000));
      const path = await files.localPath(sha256);
      await utimes(path, new Date(Date.now() - hours * HOUR), 0);
      stored.push({ sha256, path });
    }
    await expect
      .poll(() => stored.map(({ path }) => existsSync(path)))
      .toEqual([false, false, false, true, true, true]);
    expect(existsSync(await files.localPath(stored[0].sha256))).toBe(true);
  });

  test('only uploads that no report took are cleared, and what was set aside is put back', async () => {
    const { files, namedFiles } = server.services;
    const upload = () => files.putUpload([randomBytes(9)], ({ sha256 }) => sha256);
    const clear = (before) => files.clearUploads(before, new AbortController().signal);
    const [unused, taken, aside] = [await upload(), await upload(), 'a'.repeat(64)];
    await namedFiles.write(`set-aside/${aside}.1`, [Buffer.from('a picture')]);
    await clear(0);
    expect(await (await anotherMachine()).services.files.keep(taken)).toBe(true);

    await clear(Infinity);
    expect([await files.keep(unused), await files.keep(taken)]).toEqual([false, true]);
    expect(await storedHash(files, taken)).toBe(taken);
    expect([await keysIn('set-aside/'), await keysIn('uploads/')]).toEqual([[], []]);
    expect(await bucket.has(evidenceName(aside))).toBe(true);
    await bucket.remove(evidenceName(aside));
  });

  test('a daily backup takes the bucket only to a BACKUP_DIR, and restores either way', async () => {
    await server.sweep();
    const verdict = await run(['verify']);
    const unset = { S3_BUCKET_URL: '', S3_ACCESS_KEY_ID: '', S3_SECRET_ACCESS_KEY: '' };
    for (const BACKUP_DIR of ['', join(installation.env.DATA_DIR, 'elsewhere')]) {
      const { stdout } = await run(['backup'], { ...installation.env, BACKUP_DIR });
      const [, folder] = /to (\S+)\. /.exec(stdout);
      const target = await createInstallation();
      onTestFinished(target.destroy);
      const env = { ...target.env, ...(BACKUP_DIR ? unset : store.env) };
      if (!BACKUP_DIR) {
        expect((await run(['restore', folder], target.env)).stderr).toContain(
          'stayed in its bucket',
        );
      }
      expect(await run(['restore', folder], env)).toMatchObject({ status: 0 });
      expect(await run(['verify'], env)).toEqual(verdict);
    }
  });

  test('a backup restores to a folder, which then moves to a bucket', async () => {
    const folder = join(installation.env.DATA_DIR, 'backup');
    const target = await createInstallation();
    onTestFinished(target.destroy);
    await server.sweep();
    expect(await run(['backup', folder])).toMatchObject({ status: 0 });
    expect((await run(['restore', folder], { ...target.env, ...store.env })).stderr).toContain(
      'The bucket at S3_BUCKET_URL is in use',
    );

    const env = { ...target.env, ...spare.env };
    expect(await run(['restore', folder], target.env)).toMatchObject({ status: 0 });
    expect(await run(['move-to-s3'], env)).toMatchObject({ status: 0 });
    const verdict = await run(['verify']);
    expect(verdict.stdout).toContain('intact');
    expect(await run(['verify'], env)).toEqual(verdict);

    const moved = await startServer({ installation: target, env });
    await moved.services.namedFiles.removeFolder('evidence').finally(moved.close);
    const direct = { ...spare.env, DATA_DIR: join(target.env.DATA_DIR, 'direct') };
    expect(await run(['restore', folder], direct)).toMatchObject({ status: 0 });
    expect(await run(['verify'], direct)).toEqual(verdict);
    expect(readdirSync(direct.DATA_DIR).join()).not.toContain('evidence');
  });

  test('a pack is made on one machine, fetched from another, and cleared in an hour', async () => {
    const { officer } = await anotherMachine();
    const body = { kind: 'pack', hazardId: early.id };
    const params = await plant.officer.call(paperApi.start, { body });
    await server.sweep();
    const path = join(installation.env.DATA_DIR, 'pack.zip');
    writeFileSync(path, await bytesOf(officer.send(paperApi.file, { params })));
    const { fingerprint } = await plant.leader.call(recordsApi.integrity);
    expect((await checkPack(path, fingerprint)).manifest.hazard.id).toBe(early.id);

    expect(await keysIn('cache/exports/')).toHaveLength(1);
    server.clock.advance(HOUR);
    await server.sweep();
    expect(await keysIn('cache/exports/')).toEqual([]);
  });

  test('a listing goes on past its first page of a thousand', async () => {
    const path = join(installation.env.DATA_DIR, 'empty');
    writeFileSync(path, '');
    const keys = Array.from({ length: 1001 }, (_, at) => `many/${at % 3}/${at}`);
    await Readable.from(keys).forEach((key) => bucket.upload(key, path), { concurrency: 8 });
    expect((await keysIn('many/')).sort()).toEqual(keys.sort());
  });
});
