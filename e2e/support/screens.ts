import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { CACHE } from '../../scripts/lib/run.js';
import { DESKTOP, PHONE } from './viewports';

const FOLDER = join(CACHE, 'screens');
const GAP = 16;
const TIME_TO_LAY_OUT = 500;

/**
 * With SCREENSHOTS=1, saves the screen as it is now to .cache/screens/NAME.png: phone and desktop
 * side by side, light above dark. Otherwise does nothing.
 */
export async function showScreen(page: Page, name: string) {
  if (process.env.SCREENSHOTS !== '1') return;
  const viewport = page.viewportSize() ?? PHONE;
  const wasDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);

  const tiles = [];
  for (const [column, size] of [PHONE, DESKTOP].entries()) {
    await page.setViewportSize(size);
    for (const [row, colorScheme] of (['light', 'dark'] as const).entries()) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(TIME_TO_LAY_OUT);
      const input = await page.screenshot({ scale: 'css' });
      tiles.push({ input, left: column * (PHONE.width + GAP), top: row * (PHONE.height + GAP) });
    }
  }
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme: wasDark ? 'dark' : 'light' });

  const [width, height] = [PHONE.width + GAP + DESKTOP.width, 2 * PHONE.height + GAP];
  await mkdir(FOLDER, { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: 'gray' } })
    .composite(tiles)
    .toFile(join(FOLDER, `${name}.png`));
}
