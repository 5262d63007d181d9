import { createHash } from 'node:crypto';

import type { Page } from '@playwright/test';
import { hazardApi } from '@safety/domain/hazards/api';

import { frameOf, probed } from '../server/src/evidence/__tests__/clips';
import { look } from '../server/src/evidence/__tests__/pixels';
import { videoBurner } from '../server/src/evidence/burn';
import { describeHazard } from './support/evidence';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';

async function startRecording(page: Page) {
  await page.getByTestId('take-photo').click();
  await page.getByTestId('camera-mode-video').click();
  await expect(page.getByTestId('camera-count')).toHaveText('Up to 30 s');
  await showScreen(page, 'video-camera');
  await page.getByRole('button', { name: 'Start recording' }).click();
}

async function expectPlaying(page: Page) {
  const video = page.getByTestId('evidence-viewer').locator('video');
  const played = () => video.evaluate((element: HTMLVideoElement) => element.currentTime);
  await expect.poll(played).toBeGreaterThan(0);
}

async function stored(person, id: string, video, size) {
  const params = { id, evidenceId: video.id };
  const response = await person.send(hazardApi.file, { params, query: { size } });
  return Buffer.from(await response.arrayBuffer());
}

test('a clip is recorded, previewed and reported, and its watermark arrives by itself', async ({
  open,
  plant,
  server,
}) => {
  // Holds the burn back until "processing" has been seen.
  await server.scheduler.stop();
  const page = await open(plant.worker, '/report');
  await startRecording(page);
  await expect(page.getByTestId('camera-countdown')).toHaveText(/^2[0-8] s left$/);
  await page.getByRole('button', { name: 'Stop recording' }).click();
  await expect(page.getByTestId('photo-0').locator('video')).toBeVisible();
  await expect(page.getByTestId('take-photo')).toHaveCount(0);
  await showScreen(page, 'video-form');
  await page.getByRole('button', { name: 'Play the video' }).click();
  await expectPlaying(page);
  await expect(page.getByTestId('stamp-to-come')).toContainText('Wen Worker · Riverside Works');
  await page.getByTestId('viewer-close').click();

  await describeHazard(page, 'Steam leak');
  await page.getByTestId('form-submit').click();
  await expect(page.getByTestId('video-processing')).toHaveText('Processing…');
  await expect(page.getByTestId('evidence-0').locator('img')).toBeVisible();
  await showScreen(page, 'video-processing');
  await page.getByTestId('evidence-0').click();
  await expectPlaying(page);
  await showScreen(page, 'video-original');
  await page.getByTestId('viewer-close').click();

  await videoBurner(server.services, new AbortController().signal).run(server.clock.now());
  await expect(page.getByTestId('video-processing')).toHaveCount(0);
  await page.getByTestId('evidence-0').click();
  await expectPlaying(page);
  await showScreen(page, 'video-viewer');

  const id = new URL(page.url()).pathname.split('/').at(-1);
  const [video] = (await plant.worker.call(hazardApi.get, { params: { id } })).media;
  await expect(page.getByTestId('evidence-viewer')).toContainText(video.copySha256);
  const original = await stored(plant.worker, id, video, 'original');
  const copy = await stored(plant.worker, id, video, 'full');
  expect(createHash('sha256').update(original).digest('hex')).toBe(video.sha256);
  expect((await probed(copy)).streams).toMatchObject([
    { codec_name: 'h264' },
    { codec_name: 'aac' },
  ]);
  const { lines, height } = await look(await frameOf(copy), 0.6);
  expect(lines).toHaveLength(4);
  expect(lines[0].top).toBeGreaterThan(height * 0.7);
});

test('with no microphone a rectification is filmed silently, and ends itself at 30 s', async ({
  open,
  plant,
  server,
}) => {
  await server.scheduler.stop();
  const { id } = await plant.hazard('rectifying');
  const page = await open(plant.rectifier, `/hazards/${id}`, { permissions: ['camera'] });
  await page.getByTestId('move-rectify').click();
  await startRecording(page);
  await expect(page.getByTestId('camera-silent')).toBeVisible();
  await showScreen(page, 'video-recording');
  await expect(page.getByTestId('photo-0')).toBeVisible({ timeout: 90_000 });
  await page.getByTestId('field-note').fill('Gasket replaced');
  await page.getByTestId('form-submit').click();
  await expect(page.getByTestId('after-0').locator('img')).toBeVisible();
  await page.getByTestId('after-0').scrollIntoViewIfNeeded();
  await showScreen(page, 'video-before-after');

  const { rectifications } = await plant.rectifier.call(hazardApi.get, { params: { id } });
  const original = await stored(plant.rectifier, id, rectifications[0].media[0], 'original');
  expect((await probed(original)).streams).toMatchObject([{ codec_type: 'video' }]);
});
