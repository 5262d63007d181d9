import { readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { evidenceApi, MAX_FILE_BYTES } from '@safety/domain/evidence/api';
import { hazardApi } from '@safety/domain/hazards/api';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { photoBytes, uploadForm } from '../../__tests__/support/media';
import { createPlant } from '../../__tests__/support/plant';
import { startServer, uploadPath } from '../../__tests__/support/server';

let server, plant;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterAll(() => server.close());

const upload = (file, fields) => plant.worker.call(evidenceApi.upload, uploadForm(file, fields));
const report = (media) => plant.hazard('reported', { media });
const padded = async (bytes) => Buffer.concat([await photoBytes()], bytes);
const storedFiles = () =>
  readdirSync(join(server.services.settings.DATA_DIR, 'evidence'), {
    recursive: true,
    withFileTypes: true,
  }).filter((entry) => entry.isFile()).length;

const post = (body, type) =>
  fetch(`${server.url}/api/media`, {
    method: 'POST',
    headers: { authorization: `Bearer ${plant.worker.tokens.token}`, 'content-type': type },
    body,
    duplex: 'half',
  });

/** The form as a stream, so that no Content-Length announces its size. */
function encoded({ form: { fields, file } }) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.set(name, value));
  form.set('file', new Blob([file]));
  return new Response(form);
}

test('a refused file leaves nothing on disk', async () => {
  const before = storedFiles();
  const photo = await photoBytes();
  const blank = (background) =>
    sharp({ create: { width: 300, height: 100, channels: 4, background } })
      .png()
      .toBuffer();
  await refused(upload(photo, { sha256: 'a'.repeat(64) }), 400, 'hash_mismatch');
  await refused(upload(photo, { watermarkText: undefined }), 400, 'invalid_input');
  await refused(upload(photo, { kind: 'video' }), 415, 'wrong_file_type');
  await refused(upload(Buffer.from('<svg onload="alert(1)"/>')), 415, 'wrong_file_type');
  await refused(upload(Buffer.alloc(0)), 415, 'wrong_file_type');
  await refused(upload(await blank('white'), { kind: 'signature' }), 400, 'blank_signature');
  await refused(upload(await blank('transparent'), { kind: 'signature' }), 400, 'blank_signature');
  expect(storedFiles()).toBe(before);
});

test('50 MB is taken and more is refused, announced or not', async () => {
  await upload(await padded(MAX_FILE_BYTES));
  const before = storedFiles();
  await refused(upload(await padded(MAX_FILE_BYTES + 1)), 413, 'file_too_large');
  const tooLarge = await padded(MAX_FILE_BYTES + 2 ** 21);
  await refused(upload(tooLarge), 413, 'file_too_large');
  const stream = encoded(uploadForm(tooLarge));
  expect((await post(stream.body, stream.headers.get('content-type'))).status).toBe(413);
  expect(storedFiles()).toBe(before);
});

test('a form that is cut short or is no form gets a clear error', async () => {
  const whole = encoded(uploadForm(await padded(200_000)));
  const half = (await whole.arrayBuffer()).slice(0, 100_000);
  for (const [body, type] of [
    [half, whole.headers.get('content-type')],
    ['junk', 'multipart/form-data'],
    ['junk', 'multipart/form-data; boundary=x'],
    ['{}', 'application/json'],
  ]) {
    expect(await (await post(body, type)).json(), type).toMatchObject({ code: 'invalid_input' });
  }
});

test('the same upload gives the same key, and the watermark text comes back as it was', async () => {
  const photo = await photoBytes();
  const watermarkText = '2027-03-10 09:00:00\nGPS unavailable\n王磊 <100%>';
  const { key } = await upload(photo, { watermarkText });
  expect(await upload(photo, { watermarkText })).toEqual({ key });
  const { media } = await plant.worker.call(hazardApi.get, {
    params: { id: (await report([key])).id },
  });
  expect(media).toMatchObject([{ watermarkText, watermarked: true, bytes: photo.length }]);
});

test('a key works only for its author, unaltered, while its file is there', async () => {
  await refused(report([await plant.officer.photo()]), 400, 'unknown_media');
  await refused(report([`e${await plant.worker.photo()}`]), 400, 'unknown_media');
  await refused(report([await plant.worker.signature()]), 400, 'wrong_media');
  const request = uploadForm(await photoBytes());
  const { key } = await plant.worker.call(evidenceApi.upload, request);
  await rm(uploadPath(server, request.form.fields.sha256));
  await refused(report([key]), 400, 'unknown_media');
});

test('a file is evidence only once, even when uploaded again as new', async () => {
  const photo = await photoBytes();
  await report([(await upload(photo)).key]);
  await refused(
    report([(await upload(photo, { watermarkText: 'Later' })).key]),
    409,
    'evidence_reused',
  );
  const key = await plant.worker.photo();
  await refused(report([key, key]), 409, 'evidence_reused');
});

test("one hazard's address does not serve another's evidence", async () => {
  const { id: hidden } = await plant.hazard();
  const { media } = await plant.worker.call(hazardApi.get, { params: { id: hidden } });
  const body = await plant.reportBody(plant.bystander, { areaId: null, area: 'Dock' });
  const { id } = await plant.bystander.call(hazardApi.report, { body });
  const response = await plant.bystander.send(hazardApi.file, {
    params: { id, evidenceId: media[0].id },
  });
  expect(response.status).toBe(404);
});
