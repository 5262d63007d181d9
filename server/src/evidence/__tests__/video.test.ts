import { createHash } from 'node:crypto';
import { rename } from 'node:fs/promises';

import { HOUR, MINUTE } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant } from '../../__tests__/support/plant';
import { createInstallation, START, startServer } from '../../__tests__/support/server';
import { system } from '../../audit/author';
import { apiClient } from '../../client/api-client';
import { AUDITED_EVENTS, emit } from '../../platform/events';
import { mainFont } from '../../platform/print/fonts';
import { verifyRecord } from '../../records/verify/record';
import { attachMedia } from '../attach';
import { browserClip, clip, ffmpeg, frameOf, made, onDisk, probed, scene } from './clips';
import { look } from './pixels';

vi.setConfig({ testTimeout: 120_000 });

let server, plant;
beforeAll(async () => {
  server = await startServer({ env: { LOG_LEVEL: 'silent' } });
  plant = await createPlant(server);
});
afterAll(() => server.close());

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const upload = (bytes, watermarkText = 'Wen Worker', by = plant.worker) =>
  by.upload('video', bytes, { takenAt: new Date(START).toISOString(), watermarkText });

async function report(key) {
  const { id } = await plant.hazard('reported', { media: [key] });
  const view = async () => (await plant.worker.call(hazardApi.get, { params: { id } })).media[0];
  const params = { id, evidenceId: (await view()).id };
  const fetch = (size, headers?) =>
    plant.worker.send(hazardApi.file, { params, query: { size }, headers });
  const bytes = async (size) => Buffer.from(await (await fetch(size)).arrayBuffer());
  return { id, view, fetch, bytes };
}

async function burned(original, text?) {
  const video = await report(await upload(original, text));
  await server.sweep();
  return { ...video, copy: await video.bytes('full') };
}

test('the original is kept, and its copy has a hash of its own in the sealed record', async () => {
  const original = await made(`${scene()} -f lavfi -i sine=d=1 -metadata location=+31+121/ -f mov`);
  const { view, fetch, bytes, copy } = await burned(original);

  expect(await view()).toMatchObject({
    kind: 'video',
    sha256: sha256(original),
    watermarked: true,
    copySha256: sha256(copy),
    copyFailed: false,
  });
  expect((await bytes('original')).equals(original)).toBe(true);
  const { streams, format } = await probed(copy);
  expect(streams).toMatchObject([
    { codec_name: 'h264', pix_fmt: 'yuv420p' },
    { codec_name: 'aac' },
  ]);
  expect(format.tags).not.toHaveProperty('location');

  const part = await fetch('full', { range: 'bytes=10-109' });
  expect([part.status, part.headers.get('content-type')]).toEqual([206, 'video/mp4']);
  expect(Buffer.from(await part.arrayBuffer())).toEqual(copy.subarray(10, 110));
  await refused(report(await upload(copy)), 409, 'evidence_reused');

  const findings = async () => JSON.stringify(await verifyRecord(server.services, plant.orgId));
  await server.sweep();
  expect(await verifyRecord(server.services, plant.orgId)).toMatchObject({ finding: null });
  const path = await server.services.files.localPath(sha256(copy));
  await rename(path, `${path}.away`);
  expect(await findings()).toContain('file_missing');
  await rename(`${path}.away`, path);
});

test("a copy's event is about whatever its video belongs to", async () => {
  const { services, db, clock } = server;
  const { orgId } = plant;
  const userId = plant.worker.id;
  const now = clock.now();
  const key = await upload(await made(`${scene()} -metadata title=alarm -f mov`));
  const target = { orgId, ownerId: 'alarm-1', attemptId: null, authorId: userId, receivedAt: now };
  const { writes } = await attachMedia(services, { orgId, userId, now }, [key], target);
  const about = { entity: 'alarm', entityId: 'alarm-1', subject: 'Pump room gas' };
  // Only hazards take videos so far. Another kind would list this in the catalogue.
  AUDITED_EVENTS.push('alarm.watermark');
  await services.commit([...writes, emit('alarm.raise', { author: system(orgId, now), ...about })]);
  await server.sweep();
  const events = db.selectFrom('auditEvents').selectAll().where('entityId', '=', 'alarm-1');
  expect(await events.orderBy('id').execute()).toMatchObject([
    { ...about, action: 'raise' },
    { ...about, action: 'watermark' },
  ]);
});

test('100%, quotes, markup and a long Chinese name are in the pixels of every frame', async () => {
  const awkward = ['100% %{pts} 5%', `say "no" it's \\n:,;`, '<b>a&amp;b</b> 1<2'];
  const { copy } = await burned(await clip(), [...awkward, '国', '国'.repeat(90)].join('\n'));

  for (const index of [0, 1]) {
    const { lines, width, height } = await look(await frameOf(copy, index));
    const [one, ...name] = lines.slice(awkward.length);
    expect(lines[0].top).toBeGreaterThan(height / 2);
    expect(name).toHaveLength(3);
    expect(name[0].right).toBeLessThan(width - 10);
    expect(name.reduce((sum, { ink }) => sum + ink, 0) / one.ink / 90).toBeCloseTo(1, 1);
    if (index > 0) continue;
    // Another renderer, told to take the text literally, draws each line just as wide.
    for (const [row, text] of awkward.entries()) {
      const literal = await onDisk(text, (path) =>
        ffmpeg(`-f lavfi -i color=black:s=600x80 -frames:v 1 -c:v png -f image2pipe -vf
          drawtext=fontfile=${mainFont().path}:textfile=${path}:expansion=none:fontsize=32:fontcolor=white:x=9:y=9 pipe:1`),
      );
      const [expected] = (await look(literal)).lines;
      expect(Math.abs(lines[row].width - expected.width), text).toBeLessThan(8);
    }
  }
});

test.each([
  [90, 'bottom left', 960, 1280],
  [180, 'bottom right', 1280, 960],
  [270, 'top right', 960, 1280],
])('a phone turned by %i° gives an upright copy', async (degrees, red, width, height) => {
  // A phone leaves the pixels as they are, and writes a matrix in the track's header.
  const original = await clip();
  const [cos, sin] = [Math.cos, Math.sin].map((f) => Math.round(f((degrees * Math.PI) / 180)));
  const matrix = original.indexOf('tkhd') + 44;
  [cos, -sin, 0, sin, cos].forEach((n, i) => original.writeInt32BE(n << 16, matrix + i * 4));
  const { copy } = await burned(original);

  expect((await probed(copy)).streams[0].side_data_list).toBeUndefined();
  const seen = await look(await frameOf(copy));
  expect(seen).toMatchObject({ red, width, height, lines: [{}] });
  expect(seen.lines[0].top).toBeGreaterThan(height * 0.9);
  expect(seen.lines[0].left).toBeLessThan(40);
});

test("odd sizes and a browser's WebM keep their length and gain the watermark", async () => {
  for (const original of [await clip('161x123'), await browserClip(1)]) {
    const { copy } = await burned(original, 'Wen\u0007Worker');
    expect((await probed(copy)).streams).toMatchObject([{ nb_frames: '2' }]);
    expect((await look(await frameOf(copy))).lines).toHaveLength(1);
  }
});

test('30 seconds are taken and more are refused, whatever the header says', async () => {
  expect((await probed(await browserClip(1))).format.duration).toBeUndefined();
  await upload(await clip('160x120', 31));
  await upload(await browserClip(30));
  await refused(upload(await browserClip(33)), 422, 'video_too_long');
  await refused(
    upload(await made(`${scene()} -f lavfi -i sine=d=40 -f mp4`)),
    422,
    'video_too_long',
  );
  const understated = await clip('160x120', 40);
  understated.writeUInt32BE(5000, understated.indexOf('mvhd') + 20);
  await refused(upload(understated), 422, 'video_too_long');
});

test('a video with no picture, a damaged one and absurd sizes are refused', async () => {
  const whole = await clip();
  const blanked = Buffer.from(whole).fill(0, whole.indexOf('mdat') + 4, whole.indexOf('moov') - 4);
  for (const bad of [await made('-f lavfi -i sine=d=1 -f mp4'), whole.subarray(0, 900), blanked]) {
    await refused(upload(bad), 422, 'unreadable_video');
  }
  for (const size of ['32x32', '5000x120']) {
    await refused(upload(await clip(size)), 422, 'wrong_video_size');
  }
});

test("a rectification's video is watermarked too, and the record still verifies", async () => {
  const params = { id: (await plant.hazard('rectifying')).id };
  const media = [await upload(await clip(), 'Ray Rectifier', plant.rectifier)];
  await plant.rectifier.call(hazardApi.rectify, { params, body: { media } });
  await server.sweep();

  const { rectifications, timeline } = await plant.officer.call(hazardApi.get, { params });
  expect(rectifications).toMatchObject([{ media: [{ kind: 'video', watermarked: true }] }]);
  const [{ copySha256 }] = rectifications[0].media;
  expect(timeline.at(-1)).toMatchObject({
    action: 'watermark',
    detail: { evidence: [copySha256] },
  });
  expect(await verifyRecord(server.services, plant.orgId)).toMatchObject({ finding: null });
});

test('a video goes alone', async () => {
  const media = [await upload(await clip()), await plant.worker.photo()];
  await refused(plant.hazard('reported', { media }), 400, 'wrong_media');
});

test('a failed burn shows, holds nothing up, and is tried again', async () => {
  const key = await upload(await clip());
  const { env, db } = server.services;
  env.FFMPEG_PATH = '/nonexistent/ffmpeg';
  onTestFinished(() => void delete env.FFMPEG_PATH);
  await refused(upload(await clip()), 422, 'video_unavailable');
  const { id, view, fetch, bytes } = await report(key);
  await server.sweep();
  delete env.FFMPEG_PATH;

  expect(await view()).toMatchObject({ watermarked: false, copySha256: null, copyFailed: true });
  const alerts = await db.selectFrom('alerts').select('id').where('subjectId', '=', id).execute();
  expect(alerts).not.toEqual([]);
  expect(await (await fetch('full')).json()).toMatchObject({ code: 'video_processing' });
  expect(await look(await bytes('thumbnail'))).toMatchObject({ red: 'top left', lines: [] });

  server.clock.advance(MINUTE);
  await server.sweep();
  expect(await view()).toMatchObject({ watermarked: true, copyFailed: false });
  expect((await look(await bytes('thumbnail'))).lines).not.toEqual([]);
});

test('a burn cut short by a restart is finished once afterwards', async () => {
  const installation = await createInstallation();
  const first = await startServer({ installation });
  const { worker, hazard } = await createPlant(first);
  const { id } = await hazard('reported', { media: [await upload(await clip(), 'Now', worker)] });
  await first.close();

  const second = await startServer({ installation });
  onTestFinished(() => second.close().then(installation.destroy));
  const client = apiClient(second.url, worker.tokens);
  const media = async () => (await client.call(hazardApi.get, { params: { id } })).media;
  expect(await media()).toMatchObject([{ watermarked: false, copyFailed: false }]);
  await second.sweep();
  expect(await media()).toMatchObject([{ watermarked: true }]);
  second.clock.advance(HOUR);
  await second.sweep();
  const events = second.db.selectFrom('auditEvents').select('id').where('action', '=', 'watermark');
  expect(await events.execute()).toHaveLength(1);
});
