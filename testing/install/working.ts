import { runInNewContext } from 'node:vm';

import { utils, write } from '@e965/xlsx';
import { paperApi } from '@safety/domain/audit/paper-api';
import { importApi } from '@safety/domain/imports/api';
import sharp from 'sharp';
import { expect, onTestFinished } from 'vitest';

import { startProcess } from '../../server/src/__tests__/support/command';
import { createPlant, nextPhone, type TestPerson } from '../../server/src/__tests__/support/plant';
import type { TestServer } from '../../server/src/__tests__/support/server';
import { apiClient } from '../../server/src/client/api-client';
import { folderOutside } from './package';

/** The service worker lists every file that the build made. */
async function expectWebApp(url: string) {
  const get = async (path) => {
    const response = await fetch(url + path);
    expect(response.status, path).toBe(200);
    return response.text();
  };
  const self = { RELEASE: { files: [] } };
  runInNewContext((await get('/service-worker.js')).split('\n')[0], { self });
  const page = await get('/hazards');
  expect(self.RELEASE.files).toContain(/<script src="([^"]+)"/.exec(page)[1]);
  for (const path of self.RELEASE.files) {
    // A missing file outside the asset folders is answered with the page.
    expect((await get(path)) === page, path).toBe(path === '/index.html');
  }
}

async function dossier(by: TestPerson, hazardId: string) {
  const { id } = await by.call(paperApi.start, { body: { kind: 'dossier', hazardId } });
  const job = () => by.call(paperApi.get, { params: { id } });
  await expect.poll(job, { timeout: 90_000 }).not.toMatchObject({ state: 'working' });
  expect(await job()).toMatchObject({ state: 'ready' });
  return (await by.send(paperApi.file, { params: { id } })).text();
}

function roster(bookType: 'xlsx' | 'csv') {
  const rows = [{ 姓名: '王建国', 手机号码: nextPhone() }];
  return write(utils.book_new(utils.json_to_sheet(rows)), { type: 'buffer', bookType });
}

/** Serves from an empty folder, closes a hazard, and uses each part that loads on demand. */
export async function expectWorking(executable: string) {
  const folder = folderOutside();
  const serving = startProcess([executable, 'serve'], { PORT: '0' }, folder);
  onTestFinished(async () => void (await serving.stop()));
  const link = await serving.printed(/(http:\S+\/setup\?token=\S+)\n/);
  const url = new URL(link).origin;
  await expectWebApp(url);

  const remote = { url, anonymous: apiClient(url), clock: Date, setupLink: async () => link };
  const { admin, officer, hazard } = await createPlant(remote as unknown as TestServer);
  const closed = await hazard('closed', { title: '配电箱门未上锁' });
  expect(closed.state).toBe('closed');

  const thumbnail = await officer.send({ ...paperApi.file, path: closed.thumbnailUrl });
  expect(await sharp(await thumbnail.arrayBuffer()).metadata()).toMatchObject({ width: 32 });
  expect(await dossier(officer, closed.id)).toMatch(/^%PDF-.*NotoSansSC/s);
  for (const type of ['xlsx', 'csv'] as const) {
    const form = { file: roster(type) };
    expect(await admin.call(importApi.staff, { form })).toMatchObject({ imported: 1 });
  }

  expect(await serving.stop()).toMatchObject({ status: 0 });
  expect(await startProcess([executable, 'verify'], {}, folder).finished).toMatchObject({
    status: 0,
  });
}
