import type { BrowserContext, Page } from '@playwright/test';

declare global {
  interface Window {
    clockShift?: number;
  }
}

function shiftDate(shift: number) {
  const patched = window.clockShift !== undefined;
  window.clockShift = shift;
  if (patched) return;
  const realNow = Date.now;
  Date.now = () => realNow() + (window.clockShift ?? 0);
  window.Date = new Proxy(Date, {
    construct: (target, args, subclass) =>
      Reflect.construct(target, args.length ? args : [Date.now()], subclass),
  });
}

/**
 * Sets the time that pages read, from which it runs on. Playwright's own clock also takes over
 * timers, so a jump would fire the time-out of every request under way.
 */
export async function setBrowserTime(context: BrowserContext, time: number) {
  const shift = time - Date.now();
  await context.addInitScript(shiftDate, shift);
  await Promise.all(context.pages().map((page) => page.evaluate(shiftDate, shift)));
}

/** From now until it reloads, the page's timers of just this length never fire. */
export function holdTimers(page: Page, length: number) {
  return page.evaluate((length) => {
    window.setTimeout = new Proxy(setTimeout, {
      apply: (start, _, [work, delay, ...rest]) =>
        start(work, delay === length ? 2 ** 30 : delay, ...rest),
    });
  }, length);
}
