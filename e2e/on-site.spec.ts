import type { Page } from '@playwright/test';
import { DAY } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';

import { createTemplate, roundsOf } from '../server/src/inspections/__tests__/support';
import { switchLanguage } from './support/app-storage';
import { describeHazard, sign, takePhotos } from './support/evidence';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';
import { countInput } from './support/taps';

const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
const state = (page: Page) => shown(page, 'hazard-state');
const submit = (page: Page) => shown(page, 'form-submit').click();
const detailOf = (person, { id }) => person.call(hazardApi.get, { params: { id } });
const latestOf = async (person) => (await person.call(hazardApi.list)).items[0];

test('with the link cut after one photo of three, the head is alerted and assigns it', async ({
  open,
  plant,
  server,
  passTime,
}) => {
  const worker = await open(plant.worker, '/report');
  const link = { carries: 1 };
  await worker.route('**/api/hazards/*/evidence', (route) =>
    link.carries-- > 0 ? route.continue() : route.abort(),
  );
  await takePhotos(worker, 3);
  await describeHazard(worker, 'Cracked beam');
  await submit(worker);
  await expect(shown(worker, 'outbox-item')).toContainText(/1 of 3.*The report has arrived/);
  await showScreen(worker, 'files-follow');
  const hazard = await latestOf(plant.head);
  const texts = server.db.selectFrom('alerts').select('userId').where('channel', '=', 'sms');
  expect(await texts.execute()).toEqual([{ userId: plant.head.id }]);
  await worker.goto('/hazards');
  await expect(shown(worker, 'outbox-banner')).toHaveText('1 item waiting to sync');
  await expect(worker.getByText('Cracked beam')).toHaveCount(1);

  const head = await open(plant.head, `/hazards/${hazard.id}`);
  await expect(head.getByTestId('missing-before')).toHaveText('2 of 3 photos on their way');
  await head.getByTestId('move-assign').click();
  await head.getByTestId('field-assignee-id').click();
  await head.getByRole('radio', { name: 'Ray Rectifier' }).click();
  await submit(head);
  await expect(state(head)).toHaveText('Assigned');
  await passTime(3 * DAY);
  await head.reload();
  await expect(head.getByTestId('missing-before')).toHaveText('2 of 3 photos never arrived');

  link.carries = Infinity;
  await worker.goto('/outbox');
  await expect(worker.getByText('Everything has been sent')).toBeVisible();
  await head.reload();
  await expect(head.getByTestId('evidence-2').locator('img')).toBeVisible();
  await expect(head.getByTestId('missing-before')).toHaveCount(0);
});

test('a worker reports and fixes in nine taps, and the head signs one after another', async ({
  open,
  plant,
}) => {
  const earlier = await plant.hazard('awaiting_acceptance');
  const worker = await open(plant.worker);
  const counted = await countInput(worker);
  await worker.getByTestId('nav-report').click();
  await takePhotos(worker);
  await worker.getByTestId('quick-category-electrical').click();
  await worker.getByTestId('after-take-photo').scrollIntoViewIfNeeded();
  await showScreen(worker, 'on-the-spot-offer');
  await takePhotos(worker, 1, 'after-');
  await showScreen(worker, 'on-the-spot-form');
  await submit(worker);
  await expect(state(worker)).toHaveText('Awaiting acceptance');
  expect(await counted()).toEqual({ taps: 9, keys: 0 });
  await expect(worker.getByTestId('after-0').locator('img')).toBeVisible();
  await expect(worker.getByTestId('move-accept')).toHaveCount(0);

  const head = await open(plant.head, new URL(worker.url()).pathname);
  await expect(head.getByTestId('attempt-1')).toContainText('Fixed on the spot');
  for (const step of ['report', 'assign', 'start', 'rectify']) {
    await expect(head.getByTestId(`step-${step}`)).toContainText('Wen Worker');
  }
  async function accept() {
    await shown(head, 'move-accept').click();
    await sign(head);
    await submit(head);
    await expect(state(head)).toHaveText('Closed');
  }
  await accept();
  await expect(head.getByTestId('accept-next')).toBeVisible();
  await showScreen(head, 'accept-next');
  await head.getByTestId('accept-next').click();
  await accept();
  expect((await detailOf(plant.head, earlier)).state).toBe('closed');
  await expect(head.getByTestId('accept-next')).toHaveCount(0);
});

test('offline on a round, a fix is lined up with its “before” photo and outlives the app', async ({
  open,
  plant,
}) => {
  const [round] = await roundsOf(plant, await createTemplate(plant));
  const page = await open(plant.worker, `/report?taskId=${round.id}&point=0`, {
    serviceWorkers: 'allow',
  });
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  await takePhotos(page);
  await describeHazard(page, 'Hose across the walkway');
  await switchLanguage(page, 'zh');
  await page.context().setOffline(true);

  await page.getByTestId('after-take-photo').click();
  await expect(page.getByTestId('camera-guide').locator('img')).toBeVisible();
  await expect(page.getByTestId('camera-shutter')).toBeEnabled();
  await expect(page.getByTestId('camera').locator('video')).toHaveCSS('transform', 'none');
  await showScreen(page, 'camera-guide');
  await page.getByTestId('camera-guide-switch').click();
  await expect(page.getByTestId('camera-guide')).toHaveCount(0);
  await page.getByTestId('camera-shutter').click();
  await page.getByTestId('camera-done').click();
  await page.getByTestId('field-cost-yuan').fill('8');
  await page.reload();
  await expect(page.getByTestId('after-photo-0')).toBeVisible();

  await page.getByRole('radio', { name: '重大' }).click();
  await submit(page);
  await expect(page.getByTestId('report-screen')).toContainText('不能即查即改');
  await showScreen(page, 'on-the-spot-major-zh');
  await page.getByRole('radio', { name: '一般' }).click();
  await submit(page);
  await expect(page.getByTestId('report-screen')).toHaveCount(0);

  await page.context().setOffline(false);
  await expect.poll(() => latestOf(plant.head)).toBeDefined();
  await expect
    .poll(async () => detailOf(plant.head, await latestOf(plant.head)))
    .toMatchObject({
      source: 'inspection',
      state: 'awaiting_acceptance',
      costYuan: 8,
      media: [{ kind: 'photo' }],
      rectifications: [{ media: [{ kind: 'photo' }] }],
    });
});
