import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { paperApi } from '@safety/domain/audit/paper-api';
import { recordsApi } from '@safety/domain/audit/records-api';
import { DAY, HOUR, toIso } from '@safety/domain/common/time';
import { alarmApi } from '@safety/domain/devices/alarm-api';
import { gridApi } from '@safety/domain/grid/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { photoBytes, uploadForm } from '../../__tests__/support/media';
import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { startSmsReceiver } from '../../alerts/__tests__/support/sms-receiver';
import { addDevice } from '../../devices/__tests__/support';
import { made, scene } from '../../evidence/__tests__/clips';
import { addCell, createDistrict, place, raise } from '../../grid/__tests__/support';
import { StoreUnavailable } from '../../platform/files/store';
import { checkPack } from '../../records/paper/check-pack';
import { verifyRecord } from '../../records/verify/record';
import { accept, detail, move, photosToFollow, promising, sendFile } from './support';

let server, plant;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterAll(() => server.close());

async function expectIntact() {
  await server.sweep();
  expect(await verifyRecord(server.services, plant.orgId)).toMatchObject({ finding: null });
}

async function exported(kind, { id: hazardId }) {
  const body = { kind, language: 'en', hazardId };
  const { id } = await plant.officer.call(paperApi.start, { body });
  await server.sweep();
  const file = await plant.officer.send(paperApi.file, { params: { id } });
  return Buffer.from(await file.arrayBuffer());
}

test('files follow in any order, under the facts that were promised, and stale no move', async () => {
  const takenAt = toIso(server.clock.now() - HOUR);
  const files = await photosToFollow(3, { takenAt, watermarkText: 'One\nTwo' });
  const hazard = await plant.hazard('reported', promising(files));
  expect(hazard).toMatchObject({ foundAt: takenAt, thumbnailUrl: null });
  expect(await detail(plant.head, hazard)).toMatchObject({ evidencePending: 3, media: [] });

  const altered = { ...files[2], fields: { ...files[2].fields, watermarkText: 'Elsewhere' } };
  expect(await sendFile(plant.worker, hazard, altered)).toMatchObject({ evidencePending: 2 });
  await move(plant.head, 'assign', hazard, { assigneeId: plant.rectifier.id, version: 1 });
  await expectIntact();
  await Promise.all([0, 0, 1, 2].map((index) => sendFile(plant.worker, hazard, files[index])));

  const { media, timeline, thumbnailUrl, ...rest } = await detail(plant.head, hazard);
  expect(rest).toMatchObject({ evidencePending: 0, missingFiles: [] });
  const hashes = files.map(({ fields }) => fields.sha256);
  expect(media).toMatchObject(
    hashes.map((sha256) => ({ sha256, takenAt, watermarkText: 'One\nTwo' })),
  );
  expect(thumbnailUrl).toContain(media[2].id);
  expect(timeline[0].detail.promised).toEqual(hashes);
  expect(timeline.filter(({ action }) => action === 'receive')).toHaveLength(3);
  await expectIntact();
});

test('only the promised bytes are taken, and a file is promised once', async () => {
  const [mine, other] = await photosToFollow(2);
  const hazard = await plant.hazard('reported', promising([mine]));
  await refused(sendFile(plant.worker, hazard, other), 400, 'not_promised');
  const swapped = { ...mine, file: other.file };
  await refused(sendFile(plant.worker, hazard, swapped), 400, 'hash_mismatch');
  expect((await detail(plant.head, hazard)).evidencePending).toBe(1);

  const report = (more) => plant.hazard('reported', more);
  await refused(report(promising([mine])), 409, 'evidence_reused');
  await refused(report(promising([other, other])), 409, 'evidence_reused');
  await report({ media: [await plant.worker.upload('photo', other.file, other.fields)] });
  await refused(report(promising([other])), 409, 'evidence_reused');
  await refused(report(promising(await photosToFollow(2, { kind: 'video' }))), 400, 'wrong_media');
  await refused(report({ evidence: [mine.fields] }), 400, 'invalid_input');
  await refused(report({ media: undefined }), 400, 'invalid_input');
});

test('a promised video is checked and watermarked when it comes', async () => {
  const { form } = uploadForm(await made(`${scene()} -f mov`), { kind: 'video' });
  const hazard = await plant.hazard('reported', promising([form]));
  await sendFile(plant.worker, hazard, form);
  await expectIntact();
  expect((await detail(plant.head, hazard)).media).toMatchObject([{ watermarked: true }]);
}, 60_000);

test('a grid officer’s files follow their report into the enterprise', async () => {
  const { admin, gail } = await createDistrict(server);
  await place(plant.admin, plant, await addCell(admin, [gail]));
  const files = await photosToFollow(1);
  const areaId = plant.area.id;
  const hazard = await raise(gail, plant, { areaId, ...promising(files) });
  expect(hazard.thumbnailUrl).toBeNull();
  await sendFile(gail, hazard, files[0]);
  const seen = await gail.call(gridApi.hazard, { params: { id: hazard.id } });
  expect(seen).toMatchObject({ evidencePending: 0, media: [{ kind: 'photo' }] });
  expect(seen.timeline.at(-1)).toMatchObject({ action: 'receive', detail: { agency: 'District' } });

  const fix = { media: [await gail.photo()] };
  await refused(
    raise(gail, plant, { areaId, level: 'general', fix }),
    400,
    'not_fixable_on_the_spot',
  );
  await expectIntact();
});

test("an alarm's report concludes it at once, and its files follow", async () => {
  const device = await addDevice(server, plant);
  await device.alarm({ type: 'gas', value: 30 });
  const [{ id }] = await device.alarms();
  const files = await photosToFollow(2);
  const body = await plant.reportBody(plant.head, promising(files));
  const hazard = await plant.head.call(alarmApi.reportHazard, { params: { id }, body });
  expect(await plant.head.call(alarmApi.get, { params: { id } })).toMatchObject({
    outcome: 'hazard',
    hazardNumber: hazard.number,
  });
  expect(await detail(plant.head, hazard)).toMatchObject({ evidencePending: 2, media: [] });

  for (const file of files) await sendFile(plant.head, hazard, file);
  expect(await detail(plant.head, hazard)).toMatchObject({ evidencePending: 0, media: [{}, {}] });
  await expectIntact();
});

test('a file that never comes is named on the hazard, its papers and its pack', async () => {
  const files = await photosToFollow(3);
  const hazard = await plant.hazard('awaiting_acceptance', promising(files));
  for (const index of [0, 2]) await sendFile(plant.worker, hazard, files[index]);
  const { sha256 } = files[1].fields;
  expect((await detail(plant.head, hazard)).missingFiles).toMatchObject([{ overdue: false }]);
  await accept(plant.officer, hazard);
  server.clock.advance(3 * DAY);
  expect((await detail(plant.head, hazard)).missingFiles).toMatchObject([
    { sha256, overdue: true },
  ]);

  for (const kind of ['notice', 'acceptance', 'dossier']) {
    const input = await exported(kind, hazard);
    const text = String(execFileSync('pdftotext', ['-raw', '-', '-'], { input }));
    expect(text.replace(/\s+/g, ' ')).toMatch(
      /Files not received A-2 .*A-1 · .*A-2 · [^A]* Not received .*A-3 · /,
    );
    if (kind === 'dossier') expect(text).toContain(sha256);
  }
  const path = join(server.services.settings.DATA_DIR, 'pack.zip');
  writeFileSync(path, await exported('pack', hazard));
  const { fingerprint } = await plant.leader.call(recordsApi.integrity);
  const { manifest } = await checkPack(path, fingerprint);
  expect(manifest.missing).toEqual({ 'A-2': sha256 });
  expect(Object.keys(manifest.files)).toContain('evidence/A-3.jpeg');

  await sendFile(plant.worker, hazard, files[1]);
  expect((await detail(plant.head, hazard)).evidencePending).toBe(0);
  await expectIntact();
}, 60_000);

test('a report gets through while the file store is down, and its file afterwards', async () => {
  const files = await photosToFollow(1);
  const body = await plant.reportBody(plant.worker, promising(files));
  const outage = ['put', 'putUpload', 'keep', 'read', 'localPath'].map((method) =>
    vi.spyOn(server.services.files, method).mockRejectedValue(new StoreUnavailable('down')),
  );
  const hazard = await plant.worker.call(hazardApi.report, { body });
  await refused(sendFile(plant.worker, hazard, files[0]), 503, 'file_store_unavailable');
  outage.forEach((spy) => spy.mockRestore());
  expect(await sendFile(plant.worker, hazard, files[0])).toMatchObject({ evidencePending: 0 });
});

test('with no room for any file, a report still alerts the head', async () => {
  const sms = await startSmsReceiver();
  const full = await startServer({
    env: { ...sms.env, DISK_FLOOR_MB: '1e12', LOG_LEVEL: 'silent' },
  });
  onTestFinished(() => full.close().then(sms.close));
  const { worker, area } = await createPlant(full);
  const { form } = uploadForm(await photoBytes());
  const about = { title: 'Gas', level: 'general', category: 'fire', areaId: area.id } as const;
  const hazard = await worker.call(hazardApi.report, { body: { ...about, ...promising([form]) } });
  await refused(sendFile(worker, hazard, form), 507, 'storage_full');
  await full.sweep();
  expect(sms.messages.filter(({ template }) => template === 'hazard_reported')).toHaveLength(1);
});
