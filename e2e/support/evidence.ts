import { randomInt } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

/** Opens the camera from a photos field, shoots, and goes back to the form. */
export async function takePhotos(page: Page, count = 1, idPrefix = '') {
  await page.getByTestId(`${idPrefix}take-photo`).click();
  // The shutter does not wait for a fix.
  await expect(page.getByTestId('gps-status')).not.toHaveText(/Finding|正在定位/);
  const before = parseInt(await page.getByTestId('camera-count').innerText());
  for (let shot = 1; shot <= count; shot++) {
    await page.getByTestId('camera-shutter').click();
    await expect(page.getByTestId('camera-count')).toHaveText(`${before + shot} / 9`);
  }
  await page.getByTestId('camera-done').click();
}

/** Never the same twice, since a file cannot be used as evidence again. */
export async function sign(page: Page) {
  const pad = page.getByTestId('signature-pad');
  await pad.hover({ position: { x: 40, y: 90 } });
  const { x, y } = (await pad.boundingBox())!;
  await page.mouse.down();
  for (let turn = 1; turn <= 8; turn++) {
    await page.mouse.move(x + 40 + turn * 30, y + (turn % 2 ? 30 : 100) + randomInt(40), {
      steps: 3,
    });
  }
  await page.mouse.up();
}

/** Everything that a report needs besides its photos. */
export async function describeHazard(page: Page, title: string, area = 'Workshop') {
  await page.getByTestId('field-area-id').click();
  await page.getByRole('option', { name: area }).click();
  await page.getByTestId('field-category').click();
  await page.getByRole('option').first().click();
  await page.getByTestId('field-title').fill(title);
}

/** Points the page's camera at a picture. */
export const holdUp = (page: Page, png: Buffer) =>
  page.evaluate(async (bytes) => {
    const picture = new Image();
    picture.src = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
    await picture.decode();
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 640 });
      setInterval(() => canvas.getContext('2d').drawImage(picture, 0, 0), 100);
      return canvas.captureStream();
    };
  }, Array.from(png));
