import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { brokenTexts, smallTargets } from './layout';

export function redrawn(page: Page) {
  return page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  });
}

async function seriousViolations(page: Page, runOnly?: string) {
  // Sending axe to the page takes longer than running it.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? '// Sent before.' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], preload: false, ...(runOnly && { runOnly }) })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ html, failureSummary }) => {
        const element = html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160);
        return `${id} at ${element}: ${failureSummary?.split('\n')[1]?.trim()}`;
      }),
  );
}

/** As the browser's own setting for the size of text does. */
async function setTextSize(page: Page, size: string) {
  await page.evaluate((size) => void (document.documentElement.style.fontSize = size), size);
  await redrawn(page);
}

/** Reports what would keep somebody from using the page: in light, in dark, in large text. */
export async function examine(page: Page) {
  // Asked again, since sheets and lists lay themselves out a moment after a change.
  const expectNone = (what: string, find: () => Promise<string[]>) =>
    expect.soft.poll(find, { message: `${what} at ${page.url()}`, timeout: 60_000 }).toEqual([]);

  await expectNone('Violations', () => seriousViolations(page));
  await expectNone('Small targets', () => page.evaluate(smallTargets));

  await page.emulateMedia({ colorScheme: 'dark' });
  await redrawn(page);
  await expectNone('Low contrast in dark', () => seriousViolations(page, 'color-contrast'));
  await page.emulateMedia({ colorScheme: 'light' });

  await setTextSize(page, '200%');
  await expectNone('Broken large text', () => page.evaluate(brokenTexts));
  await setTextSize(page, '');
}
