import { exec } from 'node:child_process';
import { promisify } from 'node:util';

import type { Page } from '@playwright/test';
import { HOUR, MINUTE } from '@safety/domain/common/time';

import { addDevice, keepStill } from '../server/src/devices/__tests__/support';
import { programOrSkip } from '../testing/programs';
import { takePhotos } from './support/evidence';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';

test.use({ serverOptions: { env: { MQTT_PORT: '0' } } });

const shown = (page: Page, testID: string) => page.getByTestId(testID).filter({ visible: true });
const submit = (page: Page) => shown(page, 'form-submit').click();
const runShownCommand = async (page: Page, testID: string) =>
  promisify(exec)(await shown(page, testID).innerText());

test('check 11: a device that an admin registers shows as offline after six silent minutes', async ({
  open,
  passTime,
  plant,
}) => {
  programOrSkip('curl', test);
  programOrSkip('mosquitto_pub', test);
  const page = await open(plant.admin, '/devices');
  await expect(page.getByText('No devices yet')).toBeVisible();
  await page.getByTestId('add').click();
  await page.getByTestId('field-name').fill('Pump room detector');
  await page.getByTestId('field-area-id').click();
  await page.getByRole('option', { name: 'Workshop' }).click();
  await page.getByTestId('add-threshold').click();
  await page.getByTestId('field-thresholds-0-type').click();
  await page.getByRole('option', { name: 'Gas' }).click();
  await page.getByTestId('field-thresholds-0-raise-at').fill('25');
  await page.getByTestId('field-thresholds-0-clear-at').fill('30');
  await submit(page);
  await expect(page.getByText('This must be on the safe side')).toBeVisible();
  await showScreen(page, 'device-form');
  await page.getByTestId('field-thresholds-0-clear-at').fill('10');
  await submit(page);

  await expect(page.getByText('Waiting for it')).toBeVisible();
  await runShownCommand(page, 'mqtt-heartbeat');
  await expect(shown(page, 'device-status')).toHaveText('Online, reading missing');
  expect((await runShownCommand(page, 'curl-heartbeat')).stdout).toBe('{}');
  await showScreen(page, 'device-key');
  await page.getByTestId('key-done').click();

  await shown(page, 'edit-device').click();
  await expect(page.getByTestId('field-thresholds-0-raise-at')).toHaveValue('25');
  await page.getByTestId('field-name').fill('Gas detector 1');
  await submit(page);
  await expect(shown(page, 'screen-title')).toHaveText('Gas detector 1');

  await passTime(6 * MINUTE);
  const head = await open(plant.head, '/devices');
  await expect(head.getByTestId('device-status')).toHaveText('Offline');
  await head.getByTestId('device-card').click();
  await expect(head.getByText(/Device offline, last seen 2027-03-10 09:0\d/)).toBeVisible();

  await head.getByTestId('maintenance').click();
  await head.getByTestId('field-reason').fill('Changing the sensor head');
  await showScreen(head, 'device-maintenance');
  await submit(head);
  await expect(head.getByTestId('maintenance-banner')).toContainText('Changing the sensor head');

  await shown(page, 'retire-device').click();
  await page.getByTestId('confirm-yes').click();
  await expect(shown(page, 'device-status')).toHaveText('Retired');
});

test('a head sees an alarm with its readings, takes it on, and turns it into a hazard', async ({
  open,
  plant,
  server,
}) => {
  const thresholds = [{ type: 'gas', raiseAt: 25, clearAt: 10 }];
  const device = await addDevice(server, plant, { thresholds });
  for (const value of [3, 4, 3, 5, 4, 9, 16, 23, 31, 34, 27]) {
    server.clock.advance(4 * MINUTE);
    await device.read({ type: 'gas', value, unit: '%LEL' });
  }
  await (await addDevice(server, plant, { name: 'A quiet smoke detector' })).beat();
  await keepStill(server, plant, (await device.alarms())[0].id);

  const page = await open(plant.head, '/devices');
  await expect(page.getByTestId('device-card').first()).toContainText('Gas peak 34 %LEL');
  await expect(page.getByTestId('waiting-alarms')).toContainText('1');
  await showScreen(page, 'devices');
  await page.getByTestId('device-card').first().click();
  await expect(page.getByRole('img', { name: 'Lowest 3, highest 34 %LEL' })).toBeVisible();
  await showScreen(page, 'device');

  await shown(page, 'alarm-card').first().click();
  await expect(page.getByTestId('alarm-values')).toContainText(/First.*31.*Peak.*34.*Latest.*27/);
  await page.getByTestId('acknowledge').click();
  await page.getByTestId('field-outcome-checking').click();
  await submit(page);
  await expect(page.getByTestId('alarm-timeline')).toContainText('Someone is checking');
  await showScreen(page, 'alarm');

  await page.getByTestId('report-from-alarm').click();
  await expect(page.getByTestId('field-title')).toHaveValue('Workshop: Gas peak 34 %LEL');
  const course = /Gas peak 34 %LEL at 2027-03-10 09:40, first 31, latest 27/;
  await expect(page.getByTestId('field-description')).toHaveValue(course);
  await takePhotos(page);
  await page.getByTestId('field-category').click();
  await page.getByRole('option').first().click();
  await submit(page);
  await expect.poll(device.alarms).toMatchObject([{ outcome: 'hazard' }]);

  const worker = await open(plant.worker, `/hazards/${(await device.alarms())[0].hazardId}`);
  const origin = worker.getByTestId('alarm-origin');
  await expect(origin).toContainText(course);
  await expect(origin.getByTestId('alarm-still-0').locator('img')).toBeVisible();
  await showScreen(worker, 'hazard-from-alarm');
});

test('an alarm that is no longer reported reads as unknown until a person clears it', async ({
  open,
  passTime,
  plant,
  server,
}) => {
  const device = await addDevice(server, plant);
  await device.alarm({ type: 'gas', value: 30, unit: '%LEL' });
  await passTime(11 * MINUTE);
  await device.alarm({ type: 'smoke' });
  await server.sweep();
  const [smoke, gas] = await device.alarms();

  const page = await open(plant.head, `/alarms/${gas.id}`);
  await expect(shown(page, 'alarm-card')).toContainText('No longer reported: state unknown');
  await page.getByTestId('acknowledge').click();
  await page.getByTestId('field-outcome-resolved').click();
  await expect(page.getByText('This outcome also clears it')).toBeVisible();
  await showScreen(page, 'alarm-unknown');
  await submit(page);
  await expect(shown(page, 'alarm-card')).toContainText('Cleared');

  await page.goto(`/alarms/${smoke.id}`);
  await page.getByTestId('acknowledge').click();
  await page.getByTestId('field-outcome-test').click();
  await submit(page);
  await page.getByTestId('clear-alarm').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('alarm-timeline')).toContainText('A person confirmed');
});

test('a dead probe and a dead threshold never look safe, and a spike shows a month on', async ({
  open,
  plant,
  server,
}) => {
  const thresholds = ['gas', 'nh3'].map((type) => ({ type, raiseAt: 25, clearAt: 10 }));
  const device = await addDevice(server, plant, { thresholds });
  for (let hours = 0; hours < 120; hours += 6) {
    for (const value of hours === 24 ? [2, 2, 90, 2, 2, 2] : [3, 0]) {
      await device.read({ type: 'gas', value, unit: '%LEL' });
    }
    server.clock.advance(6 * HOUR);
  }
  await device.beat();
  await server.sweep();

  const page = await open(plant.admin, '/devices');
  await expect(page.getByTestId('device-status')).toHaveText('Readings stopped');
  await expect(page.getByTestId('device-card')).toContainText('Gas 0 %LEL (6 h ago)');
  await showScreen(page, 'devices-stopped');
  await page.getByTestId('device-card').click();
  await expect(page.getByTestId('stopped-reading')).toContainText('present level is unknown');
  await expect(page.getByTestId('unmatched-threshold')).toContainText('nh3 ≥ 25');
  for (const span of ['Week', 'Month']) {
    await page.getByRole('tab', { name: span }).click();
    await expect(page.getByTestId('chart-breach')).toHaveCount(1);
  }
  await page.getByTestId('readings-chart').scrollIntoViewIfNeeded();
  await showScreen(page, 'device-stopped');

  await shown(page, 'edit-device').click();
  await expect(page.getByTestId('other-type')).toHaveValue('nh3');
  await page.getByTestId('other-type').fill('可燃气体');
  await showScreen(page, 'device-other-type');
  await submit(page);
  await expect(shown(page, 'stopped-reading')).toBeVisible();
  await expect(page.getByTestId('unmatched-threshold')).toHaveCount(0);
});
