import { createHash } from 'node:crypto';

import type { Page } from '@playwright/test';
import { DAY, HOUR } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import sharp from 'sharp';

import { look, ORIENTATIONS, turnedPhoto } from '../server/src/evidence/__tests__/pixels';
import { describeHazard, takePhotos } from './support/evidence';
import { expect, test } from './support/fixtures';

async function report(page: Page, reporter) {
  await takePhotos(page);
  await describeHazard(page, 'Exposed wiring');
  await page.getByTestId('form-submit').click();
  await expect(page.getByTestId('evidence-0')).toBeVisible();
  const id = new URL(page.url()).pathname.split('/').at(-1);
  return reporter.call(hazardApi.get, { params: { id } });
}

const filesOnDevice = (page: Page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('safety-captures');
        opening.onsuccess = () => {
          const count = opening.result.transaction('files').objectStore('files').count();
          count.onsuccess = () => resolve(count.result);
        };
      }),
  );

test('the watermark is in the stored pixels, which match the hash made at capture', async ({
  open,
  plant,
}) => {
  const page = await open(plant.worker, '/report');
  const hazard = await report(page, plant.worker);
  const [photo] = hazard.media;
  expect(hazard).toMatchObject({ lat: 31.2304, lng: 121.4737 });
  expect(photo.watermarkText).toMatch(
    /^2027-03-10 09:\d\d:\d\d UTC\+08:00\nGPS 31.230400, 121.473700\nWen Worker\nRiverside Works$/,
  );

  const headers = { Authorization: `Bearer ${plant.worker.tokens.token}` };
  const stored = await (
    await page.request.get(`/api${photo.url}?size=original`, { headers })
  ).body();
  expect(createHash('sha256').update(stored).digest('hex')).toBe(photo.sha256);

  // The fake camera films a green field, so anything white is the watermark's.
  const { data, info } = await sharp(stored).raw().toBuffer({ resolveWithObject: true });
  const pixel = (x: number, y: number) => data.subarray((y * info.width + x) * 3).subarray(0, 3);
  const rowHasWhite = Array.from({ length: info.height }, (_, y) =>
    Array.from({ length: info.width }, (_, x) => Math.min(...pixel(x, y))).some((low) => low > 180),
  );
  const lineTops = rowHasWhite.flatMap((white, y) => (white && !rowHasWhite[y - 1] ? y : []));
  expect(info.width).toBe(1920);
  expect(lineTops).toHaveLength(4);
  expect(lineTops[0]).toBeGreaterThan(info.height * 0.7);
  expect(pixel(info.width - 4, info.height - 4)[1]).toBeLessThan(pixel(info.width - 4, 4)[1] * 0.6);
  await expect.poll(() => filesOnDevice(page)).toBe(0);
});

test('with location denied the report goes, stamped "GPS unavailable"', async ({ open, plant }) => {
  const page = await open(plant.worker, '/report', { permissions: ['camera'] });
  const hazard = await report(page, plant.worker);

  expect(hazard).toMatchObject({ lat: null, lng: null });
  expect(hazard.media[0].watermarkText.split('\n')[1]).toBe('GPS unavailable');
});

test('with the camera denied it points to settings, and nothing can be captured', async ({
  open,
  plant,
}) => {
  const page = await open(plant.worker, '/report', { permissions: [] });
  await page.getByTestId('take-photo').click();

  await expect(page.getByTestId('camera-obstacle')).toContainText(
    'Allow it in this site’s settings',
  );
  await expect(page.getByTestId('camera')).toHaveCount(0);
  await expect(page.locator('input[type=file]')).toHaveCount(0);

  await page.context().grantPermissions(['camera']);
  await takePhotos(page);
  await expect(page.getByTestId('camera-obstacle')).toHaveCount(0);
});

test('a phone whose clock is a day wrong is flagged, with both times', async ({ open, plant }) => {
  const page = await open(plant.worker, '/report', { clockError: -DAY });
  await expect(page.getByTestId('field-area-id')).toBeVisible();
  const hazard = await report(page, plant.worker);

  expect(hazard.media[0].watermarkText).toMatch(/^2027-03-10.*\nGPS 31/);
  await expect(page.getByTestId('clock-warning')).toContainText(
    /read 2027-03-09 .* corrected to 2027-03-10/,
  );
});

test('photos in every EXIF orientation, and with none, agree with their watermark', async ({
  open,
  plant,
}) => {
  const page = await open(plant.worker, '/report');
  const shots = await Promise.all(ORIENTATIONS.map(({ orientation }) => turnedPhoto(orientation)));
  // A browser's camera writes no EXIF, so these files take the place of its frames.
  await page.evaluate(
    (files) => {
      const { toDataURL } = HTMLCanvasElement.prototype;
      let calls = 0;
      // Each photo is encoded twice: as a frame, and then with its watermark.
      HTMLCanvasElement.prototype.toDataURL = function (...format) {
        return calls++ % 2 === 0 ? files.shift() : toDataURL.apply(this, format);
      };
    },
    shots.map((shot) => `data:image/jpeg;base64,${shot.toString('base64')}`),
  );
  await page.getByTestId('take-photo').click();
  for (const [taken] of shots.entries()) {
    await expect(page.getByTestId('camera-count')).toHaveText(`${taken} / 9`);
    await page.getByTestId('camera-shutter').click();
  }

  for (const [index, { orientation, ...upright }] of ORIENTATIONS.entries()) {
    const photo = page.getByTestId(`photo-${index}`).locator('img');
    const stamped = await photo.evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      const { naturalWidth: width, naturalHeight: height } = image;
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d').drawImage(image, 0, 0);
      return [...new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer())];
    });
    const seen = await look(Buffer.from(stamped));
    expect(seen, `orientation ${orientation}`).toMatchObject({ ...upright, lines: { length: 4 } });
    expect(seen.lines[0].top).toBeGreaterThan(upright.height * 0.7);
  }
});

test('the camera stops at nine, and photos given up leave the device', async ({ open, plant }) => {
  const page = await open(plant.worker, '/report');
  await takePhotos(page, 8);
  await page.getByTestId('take-photo').click();
  await page.getByTestId('camera-shutter').click();
  await expect(page.getByTestId('photo-8')).toBeVisible();
  await expect(page.getByTestId('camera')).toHaveCount(0);
  await expect(page.getByTestId('take-photo')).toHaveCount(0);

  await page.getByTestId('remove-photo-0').click();
  await expect.poll(() => filesOnDevice(page)).toBe(8);
  await page.getByTestId('form-cancel').click();
  await page.getByTestId('confirm-yes').click();
  await expect.poll(() => filesOnDevice(page)).toBe(0);
});

test('the viewer pages through evidence after the token has expired', async ({
  open,
  plant,
  passTime,
}) => {
  const media = [await plant.worker.photo(), await plant.worker.photo()];
  const { id } = await plant.hazard('reported', { media });
  const page = await open(plant.officer, `/hazards/${id}`);
  await expect(page.getByTestId('evidence-1').locator('img')).toBeVisible();
  await passTime(2 * HOUR);

  await page.getByTestId('evidence-0').click();
  await page.getByTestId('viewer-next').click();
  const viewer = page.getByTestId('evidence-viewer');
  await expect(viewer).toContainText('2 / 2');
  await expect(viewer.locator('img')).toBeVisible();
  await expect(viewer.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});
