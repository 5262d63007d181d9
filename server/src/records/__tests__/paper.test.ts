import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { read, utils } from '@e965/xlsx';
import { auditApi } from '@safety/domain/audit/api';
import { paperApi } from '@safety/domain/audit/paper-api';
import { recordsApi } from '@safety/domain/audit/records-api';
import { HOUR } from '@safety/domain/common/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import yauzl from 'yauzl';
import { ZipFile } from 'yazl';

import { command } from '../../__tests__/support/command';
import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { checkPack } from '../paper/check-pack';

const TITLE = '=1+1 <b>&_x0041_';
let server, plant, hazard, other;

beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
  const media = await Promise.all(Array.from({ length: 9 }, () => plant.worker.photo()));
  const description = '二号配电箱门未上锁，旁边堆放纸箱（约二十个），存在火灾风险。'.repeat(30);
  hazard = await plant.hazard('closed', { title: '配电箱门未上锁', description, media });
  other = await plant.hazard('reported', { title: TITLE, description: '' });
});
afterAll(() => server.close());

async function exported(body, by = plant.officer) {
  const { id } = await by.call(paperApi.start, { body });
  await server.sweep();
  expect(await by.call(paperApi.get, { params: { id } })).toMatchObject({ state: 'ready' });
  return Buffer.from(await (await by.send(paperApi.file, { params: { id } })).arrayBuffer());
}

async function rowsOf(body, by?) {
  const [sheet] = Object.values(read(await exported(body, by)).Sheets);
  return utils.sheet_to_json<unknown[]>(sheet, { header: 1, range: 3 });
}

function saved(name, content) {
  const path = join(server.services.settings.DATA_DIR, name);
  writeFileSync(path, content);
  return path;
}

function unzipped(path) {
  return new Promise<[string, Buffer][]>((resolve) =>
    yauzl.open(path, (_, zip) => {
      const read = (entry) => promisify(zip.openReadStream.bind(zip))(entry).then(buffer);
      const files = [];
      zip.on('entry', (entry) => files.push(Promise.all([entry.fileName, read(entry)])));
      zip.on('end', () => resolve(Promise.all(files)));
    }),
  );
}

test.each([
  ['dossier', 'zh', ['隐患档案', '火灾风险', 'A-9', '通知记录', '处理过程', '验收人签字']],
  ['notice', 'en', ['Rectification notice', 'Olive Officer', 'Signature of recipient']],
  ['acceptance', 'en', ['Acceptance form', 'Pallets moved', '¥120.50']],
])('the %s prints', async (kind, language, words) => {
  const input = await exported({ kind, language, hazardId: hazard.id });
  const text = execFileSync('pdftotext', ['-', '-'], { input }).toString();
  for (const word of words) expect(text).toContain(word);
});

test('spreadsheets keep text as text, and keep to the scope', async () => {
  const [closed, open] = await rowsOf({ kind: 'ledger' });
  expect(closed).toEqual(expect.arrayContaining([hazard.number, 120.5, 'Accepted', 'Closed']));
  expect(open[6]).toBe(TITLE);
  expect(await rowsOf({ kind: 'ledger' }, plant.otherHead)).toEqual([]);
  const events = await rowsOf({ kind: 'events', filter: { q: other.number, entity: 'hazard' } });
  expect(events.map((row) => row[4])).toEqual([`Wen Worker reported ${other.number} ${TITLE}`]);
  const [workshop] = await rowsOf({ kind: 'statistics', year: 2027, quarter: 1 });
  expect(workshop.slice(0, 7)).toEqual(['Workshop', 0, 2, 0, 1, 1, 0.5]);
  const { items } = await plant.leader.call(auditApi.search, { query: { entity: 'export' } });
  expect(items[0]).toMatchObject({ action: 'statistics', subject: '2027-Q1' });
});

test('a pack verifies offline, holds no other hazard, and fails once changed', async () => {
  const pack = await exported({ kind: 'pack', hazardId: hazard.id });
  const { fingerprint } = await plant.leader.call(recordsApi.integrity);
  const path = saved('pack.zip', pack);
  const result = await command(['verify', path, '--fingerprint', fingerprint], {}).finished;
  expect(result).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('5 events, 13 files'),
  });
  await expect(checkPack(path, '0'.repeat(64))).rejects.toThrow('another key');

  const files = await unzipped(path);
  expect(Buffer.concat(files.map(([, content]) => content)).includes(other.number)).toBe(false);
  for (const [name, fault] of [
    ['evidence/A-1.jpeg', 'was changed'],
    ['manifest.sig', 'signature'],
    ['extra.txt', 'was added'],
  ]) {
    const zip = new ZipFile();
    for (const [entry, content] of new Map<string, Buffer>([...files, [name, Buffer.from('x')]]))
      zip.addBuffer(content, entry);
    zip.end();
    await expect(
      checkPack(saved('changed.zip', await buffer(zip.outputStream)), fingerprint),
    ).rejects.toThrow(fault);
  }
});

test('a form that is not due is refused, and an export is cleared after an hour', async () => {
  const early = plant.officer.call(paperApi.start, {
    body: { kind: 'notice', hazardId: other.id },
  });
  await expect(early).rejects.toMatchObject({ code: 'paper_not_due' });
  await exported({ kind: 'ledger' });
  server.clock.advance(HOUR);
  await server.sweep();
  expect(await server.db.selectFrom('exports').select('id').execute()).toEqual([]);
});
