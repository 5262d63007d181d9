import type { Page } from '@playwright/test';

/** Goes to `path` with the faults that WeChat's built-in browser is reported to have. */
export async function actLikeWeChat(page: Page, path: string) {
  await page.addInitScript(() => {
    const value = `${navigator.userAgent} MicroMessenger/8.0`;
    Object.defineProperty(navigator, 'userAgent', { value });

    // Nothing plays unless play() is called inside a tap.
    document.addEventListener('loadstart', ({ target }) => (target.autoplay = false), true);
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      if (
        window.event?.type === 'click' &&
        window.event.target.closest('[data-testid=start-picture]')
      ) {
        return play.call(this);
      }
      return Promise.reject(new DOMException('A tap is needed', 'NotAllowedError'));
    };

    window.BarcodeDetector = class {
      detect = async () => [];
    };

    const { click } = HTMLAnchorElement.prototype;
    HTMLAnchorElement.prototype.click = function () {
      if (/^https?:/.test(this.href)) click.call(this);
    };
  });
  await page.goto(path);
}
