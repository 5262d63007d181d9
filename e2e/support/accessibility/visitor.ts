import { expect, type Page, type Request, test } from '@playwright/test';

import { examine, redrawn } from './examine';

const QUICKLY = { intervals: [20] };

/** Takes a page from screen to screen without loading it again, and examines what it shows. */
export function visitorAt(page: Page) {
  const underWay = new Set<Request>();
  page.on('request', (request) => {
    if (request.resourceType() !== 'fetch') underWay.add(request);
  });
  page.on('requestfinished', (request) => underWay.delete(request));
  page.on('requestfailed', (request) => underWay.delete(request));

  const shown = (selector: string) =>
    page.locator(`:is(${selector}):not([aria-hidden=true] *)`).filter({ visible: true });
  const part = (testId: string) => shown(`[data-testid="${testId}"]`);
  const dialogs = page.locator('[role=dialog]');

  async function isLoading() {
    await redrawn(page);
    return (await shown('[role=progressbar]:not([aria-valuenow])').count()) + underWay.size > 0;
  }

  async function look() {
    await expect.poll(isLoading, QUICKLY).toBe(false);
    await examine(page);
  }

  return {
    page,
    part,
    look,

    /** Fails if the screen is not there to be seen, or has nothing on it and should. */
    visit: (address: string, { empty = false } = {}) =>
      test.step(address, async () => {
        await page.evaluate((address) => {
          history.pushState(null, '', address);
          dispatchEvent(new PopStateEvent('popstate'));
        }, address);
        await look();
        expect.soft(new URL(page.url()).pathname).toBe(address.split('?')[0]);
        expect.soft(await part('error-state').allInnerTexts(), address).toEqual([]);
        if (!empty) expect.soft(await part('empty-state').allInnerTexts(), address).toEqual([]);
      }),

    /** Opens a sheet or a dialog by its button, examines it, and closes it. */
    peek: (button: string, inside?: () => Promise<unknown>) =>
      test.step(button, async () => {
        const before = await dialogs.count();
        await part(button).first().click();
        await expect(dialogs).toHaveCount(before + 1);
        await expect(dialogs.last()).toBeInViewport({ ratio: 0.99 });
        await look();
        await inside?.();
        await page.keyboard.press('Escape');
        await expect.poll(() => dialogs.count(), QUICKLY).toBe(before);
      }),
  };
}
