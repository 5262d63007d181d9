import type { Page } from '@playwright/test';

/** Counts taps and key presses from now on. Returns a function that reads the counts. */
export async function countInput(page: Page) {
  await page.evaluate(() => {
    const count = (name: string) => () =>
      sessionStorage.setItem(name, String(Number(sessionStorage.getItem(name)) + 1));
    window.addEventListener('pointerdown', count('taps'), true);
    window.addEventListener('keydown', count('keys'), true);
  });
  return () =>
    page.evaluate(() => ({
      taps: Number(sessionStorage.getItem('taps')),
      keys: Number(sessionStorage.getItem('keys')),
    }));
}
