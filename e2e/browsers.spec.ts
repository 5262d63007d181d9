import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { test as plainTest } from '@playwright/test';
import { labelApi } from '@safety/domain/inspections/api';
import { transform } from 'esbuild';

import { ROOT } from '../scripts/lib/run.js';
import { programOrSkip } from '../testing/programs';
import { describeHazard, holdUp } from './support/evidence';
import { expect, test, WEB_DIR } from './support/fixtures';
import { showScreen } from './support/screens';
import { actLikeWeChat } from './support/wechat';

const shown = (page, testId: string) => page.getByTestId(testId).filter({ visible: true });
const firstLabel = (pdf: Buffer) =>
  execFileSync(programOrSkip('pdftoppm', test), ['-png', '-W', '640', '-H', '640', '-'], {
    input: pdf,
  });
const built = (ending: string) =>
  readdirSync(WEB_DIR, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith(ending))
    .map((name) => [name, readFileSync(join(WEB_DIR, name), 'utf8')]);

plainTest('the build holds no syntax or CSS that the oldest browsers lack', async () => {
  const oldest = JSON.parse(readFileSync(join(ROOT, 'app/browsers.json'), 'utf8'));
  const target = Object.entries(oldest).map(([browser, version]) => browser + version);
  // They have both. esbuild holds out for a fix to `a?.(...b)`, and for the newest Unicode.
  const supported = { 'optional-chain': true, 'regexp-unicode-property-escapes': true };
  expect(built('.js').length).toBeGreaterThan(2);
  for (const [name, source] of built('.js')) {
    // If esbuild finds anything to rewrite for them, they could not have read it.
    const [asIs, lowered] = await Promise.all([
      transform(source),
      transform(source, { target, supported }),
    ]);
    expect(lowered.code === asIs.code, `${name} has newer syntax`).toBe(true);
    // core-js probes for features that it then does without.
    if (name.includes('polyfills-')) continue;
    expect(source.match(/.{0,40}\(\?<[=!].{0,40}/)?.[0], `${name} looks behind`).toBeUndefined();
  }
  await transform(readFileSync(join(WEB_DIR, 'check-browser.js'), 'utf8'), { target: 'es5' });

  const tooNew =
    /@layer|@container|color-mix\(|okl(ch|ab)\(|:(where|is|has)\(|&|\d[dsl]v[hw]|\(width ?[<>]|[{;](inset|translate|scale|rotate):|[{;](inset|margin|padding|border)-(inline|block)/g;
  const generated = built('.css').filter(([name]) => name !== 'page.css');
  expect(generated.map(([, css]) => css.match(tooNew))).toEqual([null]);
});

test("in WeChat's browser a label is saved and scanned, and a report is shot and queued", async ({
  open,
  plant,
}) => {
  const page = await open(plant.officer, '/');
  await actLikeWeChat(page, '/labels');
  await page.getByTestId('labels-area').click();
  await page.getByRole('option', { name: 'Workshop' }).click();
  const saving = page.waitForEvent('download');
  await page.getByTestId('print-labels').click();
  // The phone's own browser may be the one to fetch it, with none of the app's headers.
  const pdf = Buffer.from(await (await fetch((await saving).url())).arrayBuffer());

  await page.goto('/tasks');
  await holdUp(page, firstLabel(pdf));
  await shown(page, 'scan').click();
  await page.getByTestId('start-picture').click();
  await expect(page.getByTestId('report-screen')).toBeVisible();

  await page.goto('/report');
  await page.getByTestId('take-photo').click();
  await expect(page.getByTestId('start-picture')).toBeVisible();
  await expect(page.getByTestId('camera-shutter')).toBeDisabled();
  await showScreen(page, 'camera-refused');
  await page.getByTestId('start-picture').click();
  await page.getByTestId('camera-shutter').click();
  await page.getByTestId('camera-done').click();
  await describeHazard(page, 'Guard missing');
  await page.context().setOffline(true);
  await page.getByTestId('form-submit').click();
  await expect(page.getByTestId('saved-offline-screen')).toContainText('Keep this page open');
  await showScreen(page, 'queued-in-wechat');
});

test('with the built-ins of an old iPhone, a label is scanned and a hazard opens', async ({
  open,
  plant,
}) => {
  const { id, number } = await plant.hazard('closed');
  const sheet = await plant.officer.send(labelApi.sheet, { query: { areaId: plant.area.id } });
  const page = await open(plant.worker, '/');
  await page.addInitScript(() => {
    const lacking = [
      [Array.prototype, 'at', 'findLast', 'findLastIndex', 'toSorted', 'toReversed', 'with'],
      [Object, 'hasOwn', 'groupBy'],
      [Map, 'groupBy'],
      [Promise, 'withResolvers'],
      [URL, 'canParse', 'parse'],
      [AbortSignal, 'timeout', 'any'],
      [AbortSignal.prototype, 'throwIfAborted'],
      [Crypto.prototype, 'randomUUID'],
      [Navigator.prototype, 'locks', 'storage', 'permissions'],
      [window, 'structuredClone', 'BroadcastChannel', 'requestIdleCallback', 'createImageBitmap'],
    ];
    for (const [owner, ...names] of lacking) for (const name of names) delete owner[name];
    WebAssembly.instantiate = WebAssembly.instantiateStreaming = () =>
      Promise.reject(new WebAssembly.CompileError('Refused by the policy'));
  });
  await page.goto(`/hazards/${id}`);
  await expect(page.getByText(number).first()).toBeVisible();

  await page.goto('/tasks');
  await holdUp(page, firstLabel(Buffer.from(await sheet.arrayBuffer())));
  await shown(page, 'scan').click();
  await expect(page.getByTestId('report-screen')).toBeVisible();
});

test('a browser that is too old gets a plain page in Chinese', async ({ page, faults }) => {
  await page.addInitScript(() => delete Element.prototype.replaceChildren);
  await page.goto('/hazards');
  await expect(page.getByRole('heading', { name: '浏览器版本过低' })).toBeVisible();
  await expect(page.getByTestId('sign-in-screen')).toBeHidden();
  await showScreen(page, 'too-old');
  // The app stops, with no place to draw in.
  faults.length = 0;
});

test('where the constructor throws, the service worker shows a notification', async ({
  open,
  plant,
}) => {
  const page = await open(plant.head, '/hazards', { serviceWorkers: 'allow' });
  await expect(page.getByText('No hazards reported')).toBeVisible();
  await page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    window.Notification = new Proxy(Notification, {
      construct() {
        throw new TypeError('Illegal constructor');
      },
    });
    ServiceWorkerRegistration.prototype.showNotification = async (title, { data }) =>
      void (window.shown = { title, data });
  });
  const { id, number } = await plant.hazard();
  await expect.poll(() => page.evaluate(() => window.shown?.title)).toContain(number);

  const data = await page.evaluate(() => window.shown.data);
  const [worker] = page.context().serviceWorkers();
  await worker.evaluate((data) => {
    // Only a real tap may move the focus.
    WindowClient.prototype.focus = async () => undefined;
    return self.followTap({ data, close() {} });
  }, data);
  await expect(page).toHaveURL(new RegExp(id));
});
