import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { utimes } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { DAY, SECOND } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';

import { uploadPath } from '../server/src/__tests__/support/server';
import { switchLanguage } from './support/app-storage';
import { holdTimers } from './support/browser-clock';
import { describeHazard, takePhotos } from './support/evidence';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';

const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
const submit = (page: Page) => page.getByTestId('form-submit').click();
const banner = (page: Page) => shown(page, 'outbox-banner');
const hazardsOf = async (person) => (await person.call(hazardApi.list)).items;
const titlesOf = async (person) => (await hazardsOf(person)).map(({ title }) => title).reverse();
const detailOf = (person, { id }) => person.call(hazardApi.get, { params: { id } });

async function fillReport(page: Page, title: string, photos = 1) {
  await page.getByTestId('nav-report').click();
  await takePhotos(page, photos);
  await describeHazard(page, title);
}

async function queueReport(page: Page, title: string) {
  await fillReport(page, title);
  await submit(page);
  await page.getByTestId('saved-offline-done').click();
}

/** How many pictures from the server the browser holds for use offline. */
const copiesOn = (page: Page) =>
  page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const opening = indexedDB.open('safety-copies');
        opening.onupgradeneeded = () => opening.result.createObjectStore('files');
        opening.onsuccess = () => {
          const count = opening.result.transaction('files').objectStore('files').count();
          count.onsuccess = () => resolve(count.result);
        };
      }),
  );

/** The SHA-256 of each file in the browser's durable store. */
async function filesOn(page: Page) {
  const files = await page.evaluate(
    () =>
      new Promise<number[][]>((resolve) => {
        const opening = indexedDB.open('safety-captures');
        opening.onsuccess = () => {
          const all = opening.result.transaction('files').objectStore('files').getAll();
          all.onsuccess = () => resolve(all.result.map((bytes) => [...new Uint8Array(bytes)]));
        };
      }),
  );
  return files.map((bytes) => createHash('sha256').update(Buffer.from(bytes)).digest('hex')).sort();
}

async function untilCached(page: Page, text: string) {
  await page.waitForFunction(
    (text) =>
      Object.entries(localStorage).some(
        ([key, value]) => key.includes('queries|') && value.includes(text),
      ),
    text,
  );
}

test('check 3: started offline with a wrong clock, a report waits and then arrives', async ({
  open,
  plant,
  server,
}) => {
  const page = await open(plant.worker, '/', { serviceWorkers: 'allow', clockError: -DAY });
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  await untilCached(page, 'Warehouse');
  await page.context().setOffline(true);
  await page.reload();

  await fillReport(page, 'Gas smell in the basement', 2);
  await page.getByRole('radio', { name: 'Major' }).click();
  // The app is killed with the report half written.
  page.once('dialog', (dialog) => dialog.accept());
  await page.reload();
  await expect(page.getByTestId('draft-restored')).toBeVisible();
  await submit(page);
  await expect(shown(page, 'outbox-item')).toContainText(/Nobody has been alerted yet.*Phone your/);
  await showScreen(page, 'outbox-receipt');

  await page.goto('/hazards');
  await expect(banner(page)).toHaveText('1 item waiting to sync');
  await expect(shown(page, 'outbox-item')).toContainText('Gas smell in the basement');
  await showScreen(page, 'outbox-in-list');
  await banner(page).click();
  await expect(shown(page, 'outbox-item')).toHaveCount(1);
  const files = await filesOn(page);
  expect(await hazardsOf(plant.officer)).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByText('Everything has been sent')).toBeVisible();
  const hazard = await detailOf(plant.officer, (await hazardsOf(plant.officer))[0]);
  expect(hazard).toMatchObject({ level: 'major', deadline: '2027-03-13' });
  expect(hazard.media.map(({ sha256 }) => sha256).sort()).toEqual(files);
  expect(files).toHaveLength(2);
  for (const { watermarked, watermarkText, clockFlagged, takenAt, deviceTime } of hazard.media) {
    expect([watermarked, clockFlagged]).toEqual([true, true]);
    expect(watermarkText).toMatch(/2027-03-10.*Wen Worker/s);
    const days = (at) => Math.round((server.clock.now() - Date.parse(at)) / DAY);
    expect([Math.abs(days(takenAt)), days(deviceTime)]).toEqual([0, 1]);
  }

  // The copy kept for starting offline does not hide a new release.
  await page
    .context()
    .route('**/outbox', (route) =>
      route.fulfill({ contentType: 'text/html', body: 'A new release' }),
    );
  await page.reload();
  await expect(page.getByText('A new release')).toBeVisible();
});

test('offline, a rectifier sees the photo, and a filmed draft outlives the app and arrives', async ({
  open,
  plant,
  server,
}) => {
  await server.scheduler.stop();
  const hazard = await plant.hazard('rectifying');
  const page = await open(plant.rectifier, '/', { serviceWorkers: 'allow' });
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  await untilCached(page, 'rectifications');
  // The list's cover, and the detail's photo.
  await expect.poll(() => copiesOn(page)).toBe(2);
  await page.context().setOffline(true);
  await page.goto(`/hazards/${hazard.id}`);
  await expect(page.getByTestId('evidence-0').locator('img')).toBeVisible();

  await page.getByTestId('move-rectify').click();
  await page.getByTestId('take-photo').click();
  await page.getByTestId('camera-mode-video').click();
  await page.getByRole('button', { name: 'Start recording' }).click();
  await expect(page.getByTestId('camera-countdown')).toHaveText(/^2[0-8] s left$/);
  await page.getByRole('button', { name: 'Stop recording' }).click();
  await expect(page.getByTestId('photo-0').locator('video')).toBeVisible();
  await page.getByTestId('field-note').fill('Guard refitted');
  await page.getByTestId('field-cost-yuan').fill('12.5');
  page.once('dialog', (dialog) => dialog.accept());
  await page.reload();
  await page.getByTestId('move-rectify').click();
  await expect(page.getByTestId('draft-restored')).toBeVisible();
  await showScreen(page, 'outbox-rectification-draft');
  await page.getByTestId('sheet-close').click();
  await page.getByTestId('confirm-no').click();
  await submit(page);
  await expect(page.getByTestId('rectify-sheet')).toBeHidden();
  await page.reload();
  await expect(shown(page, 'outbox-item')).toBeVisible();
  const [sha256] = await filesOn(page);

  await page.context().setOffline(false);
  await expect(page.getByTestId('hazard-state')).toHaveText('Awaiting acceptance');
  expect((await detailOf(plant.officer, hazard)).rectifications).toMatchObject([
    { note: 'Guard refitted', costYuan: 12.5, media: [{ kind: 'video', sha256 }] },
  ]);
  await expect.poll(() => filesOn(page)).toEqual([]);
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('draft|');

  await page.goto('/settings');
  await page.getByTestId('sign-out').click();
  await expect.poll(() => copiesOn(page)).toBe(0);
});

test('the answer is lost, then the link drops after photo 4 of 9, in two tabs', async ({
  open,
  plant,
}) => {
  const page = await open(plant.worker);
  const context = page.context();
  const link = { carries: 4, uploads: 0, answers: false };
  await context.route('**/api/hazards/*/evidence', async (route) => {
    if (link.uploads >= link.carries) return route.abort();
    link.uploads++;
    return route.continue();
  });
  await context.route('**/api/hazards', async (route) => {
    if (link.answers || route.request().method() === 'GET') return route.continue();
    await route.fetch();
    return route.abort();
  });
  await fillReport(page, 'Cracked beam', 8);
  // The camera closes by itself after the ninth.
  await page.getByTestId('take-photo').click();
  await page.getByTestId('camera-shutter').click();
  await expect(page.getByTestId('photo-8')).toBeVisible();
  await submit(page);
  await expect(shown(page, 'outbox-item')).toContainText(/Files sent: 0 of 9.*cannot be reached/);
  expect(await titlesOf(plant.officer)).toEqual(['Cracked beam']);
  link.answers = true;
  await page.goto('/outbox');
  await expect(shown(page, 'outbox-item')).toContainText(/Files sent: 4 of 9.*cannot be reached/);
  const files = await filesOn(page);
  expect(files).toHaveLength(9);

  const second = await context.newPage();
  await second.goto('/outbox');
  await expect(shown(second, 'outbox-item')).toContainText('Files sent: 4 of 9');
  // Both leave first, since a reload would cut short an upload that had just begun.
  await Promise.all([page, second].map((tab) => tab.goto('about:blank')));
  link.carries = Infinity;
  await Promise.all([page, second].map((tab) => tab.goto('/outbox')));
  await expect(second.getByText('Everything has been sent')).toBeVisible();
  const [hazard, ...doubles] = await hazardsOf(plant.officer);
  const { media, timeline } = await detailOf(plant.officer, hazard);
  expect(doubles).toEqual([]);
  expect(timeline.filter(({ action }) => action === 'report')).toHaveLength(1);
  expect(media.map(({ sha256 }) => sha256).sort()).toEqual(files);
  expect(link.uploads).toBe(9);
  await expect.poll(() => filesOn(page)).toEqual([]);
});

test.describe(() => {
  // The server tells an upload's age by its file, and so by the real clock.
  test.use({ serverOptions: { now: Date.now() - 31 * DAY } });

  test('an attempt still arrives after a month offline, though its upload was cleared', async ({
    open,
    plant,
    server,
    passTime,
  }) => {
    const hazard = await plant.hazard('rectifying');
    const page = await open(plant.rectifier, `/hazards/${hazard.id}`);
    const context = page.context();
    await context.route('**/rectifications', (route) => route.abort());
    await page.getByTestId('move-rectify').click();
    await takePhotos(page);
    await submit(page);
    await expect(shown(page, 'outbox-item')).toContainText('cannot be reached');
    const [sha256] = await filesOn(page);
    await page.goto('about:blank');

    const upload = uploadPath(server, sha256);
    const uploadedAt = new Date(Date.now() - 30 * DAY);
    await utimes(upload, uploadedAt, uploadedAt);
    await passTime(30 * DAY);
    await server.sweep();
    expect(existsSync(upload)).toBe(false);

    await context.unroute('**/rectifications');
    await page.goto('/outbox');
    await expect(page.getByText('Everything has been sent')).toBeVisible();
    const [{ media }] = (await detailOf(plant.officer, hazard)).rectifications;
    expect(media).toMatchObject([{ sha256, clockFlagged: false }]);
    expect(Date.parse(media[0].takenAt)).toBeLessThan(uploadedAt.getTime());
  });
});

test('reports behind a slow and refused one arrive, and it is corrected', async ({
  open,
  plant,
}) => {
  const page = await open(plant.worker);
  let release!: () => void;
  const slow = new Promise<void>((resolve) => (release = resolve));
  // An area that this server does not have, as after a restore from an older backup.
  await page.route('**/api/hazards', async (route) => {
    const body = route.request().postDataJSON();
    if (body) await slow;
    const postData = body?.title.startsWith('Bad') ? { ...body, areaId: 'gone' } : body;
    return route.continue({ postData: postData ?? undefined });
  });
  await queueReport(page, 'Bad first');
  await queueReport(page, 'Second');
  await expect(banner(page)).toHaveText('2 items waiting to sync');
  release();
  await expect(banner(page)).toHaveText(/^1 item waiting to sync1 was refused/);
  expect(await titlesOf(plant.officer)).toEqual(['Second']);

  await banner(page).click();
  await showScreen(page, 'outbox-refused');
  // Giving up on a correction loses nothing.
  await page.getByTestId('outbox-correct').click();
  await expect(page.getByTestId('why-refused')).toBeVisible();
  await page.getByTestId('form-cancel').click();
  await expect(page.getByTestId('report-screen')).toHaveCount(0);
  expect(await filesOn(page)).toHaveLength(1);
  await page.getByTestId('outbox-correct').click();
  await page.getByTestId('field-title').fill('First');
  await submit(page);
  await expect(page.getByTestId('hazard-state')).toHaveText('Reported');
  expect(await titlesOf(plant.officer)).toEqual(['Second', 'First']);
});

test('full storage and a prompt refusal both leave the draft on screen', async ({
  open,
  plant,
}) => {
  const page = await open(plant.worker, '/report?areaId=gone&title=Loose+step&category=premises');
  await takePhotos(page);
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem('ballast', (localStorage.ballast ?? '') + 'x'.repeat(size));
      } catch {
        // Full at this size, so a smaller one is tried.
      }
    }
  });
  await page.getByTestId('field-description').fill('The third from the top. '.repeat(20));
  await expect(page.getByTestId('draft-not-kept')).toBeVisible();
  await submit(page);
  await expect(page.getByTestId('form-failure')).toContainText('could not be saved on the device');

  await page.evaluate(() => localStorage.removeItem('ballast'));
  // The form's patience, so that the refusal counts as prompt on any machine.
  await holdTimers(page, 3 * SECOND);
  await submit(page);
  await expect(page.getByText('Complete what is marked in red first.')).toBeVisible();
  await describeHazard(page, 'Loose step');
  await submit(page);
  await expect(page.getByTestId('hazard-state')).toHaveText('Reported');
  expect(await titlesOf(plant.officer)).toEqual(['Loose step']);
});

test('offline work outlasts an expired sign-in, unseen by a colleague', async ({
  open,
  plant,
  passTime,
}) => {
  const assigned = await plant.hazard('assigned');
  const page = await open(plant.rectifier, '/hazards');
  async function signIn({ phone, password }) {
    await page.getByLabel('Phone or e-mail').fill(phone);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await expect(page.getByTestId('nav-report')).toBeVisible();
  }
  await untilCached(page, 'rectifications');
  expect((await detailOf(plant.officer, assigned)).state).toBe('assigned');

  await page.context().setOffline(true);
  await page.getByTestId(`hazard-${assigned.number}`).click();
  await expect(page.getByTestId('start-queued')).toBeVisible();
  await page.getByTestId('move-rectify').click();
  await takePhotos(page);
  await page.getByTestId('field-cost-yuan').fill('75');
  await submit(page);
  await expect(page.getByTestId('rectify-sheet')).toBeHidden();
  await expect(page.getByTestId('move-rectify')).toHaveCount(0);
  await showScreen(page, 'outbox-rectification');
  await shown(page, 'back').click();
  await queueReport(page, 'Frayed sling');
  await expect(banner(page)).toHaveText('3 items waiting to sync');

  await passTime(400 * DAY);
  await page.context().setOffline(false);
  const writes: string[] = [];
  page.on('response', (response) => {
    const isWork = /\/api\/(media|hazards)/.test(response.url());
    if (isWork && response.request().method() === 'POST' && response.ok())
      writes.push(response.url());
  });
  await signIn(plant.bystander);
  await page.goto('/outbox');
  await expect(page.getByText('Everything has been sent')).toBeVisible();
  await page.goto('/settings');
  await page.getByTestId('sign-out').click();
  await expect(page.getByLabel('Phone or e-mail')).toBeVisible();
  expect(writes).toEqual([]);

  const sending = /\/api\/(media|hazards)$/;
  await page.route(sending, (route) => route.abort());
  await signIn(plant.rectifier);
  await expect(banner(page)).toHaveText('2 items waiting to sync');
  await page.goto('/settings');
  await page.getByTestId('sign-out').click();
  await expect(page.getByTestId('confirm-dialog')).toContainText('2 items waiting to sync');
  await page.getByTestId('confirm-no').click();
  await page.goto('/outbox');
  await switchLanguage(page, 'zh');
  await expect(page.getByText('尚未通知任何人。')).toBeVisible();
  await showScreen(page, 'outbox-zh');
  await page.unroute(sending);
  await expect(page.getByText('已全部发送')).toBeVisible();

  await page.goto(`/hazards/${assigned.id}`);
  await expect(page.getByTestId('hazard-state')).toHaveText('待验收');
  await expect(page.getByTestId('step-rectify')).toContainText('Ray Rectifier');
  await page.goto('/hazards');
  await page.getByText('Frayed sling').click();
  await expect(page.getByTestId('step-report')).toContainText('Ray Rectifier');
});
