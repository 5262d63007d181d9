import type { Page } from '@playwright/test';
import { inboxApi } from '@safety/domain/alerts/inbox-api';
import { hazardApi } from '@safety/domain/hazards/api';

import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';

const viewport = { width: 1440, height: 900 };
const rows = (page: Page) => page.getByTestId('table-row');

test('25 hazards are picked one by one and assigned within 30 clicks', async ({ open, plant }) => {
  const sun = await plant.add('孙维修', ['worker']);
  for (let count = 1; count <= 25; count++)
    await plant.hazard('reported', { title: `Leak ${count}` });
  const page = await open(plant.officer, '/hazards', { viewport });
  await expect(rows(page).nth(19).getByRole('cell').first()).toBeInViewport({ ratio: 1 });
  await page.evaluate(() => {
    window.clicks = 0;
    addEventListener('pointerdown', () => window.clicks++, true);
  });

  for (let index = 0; index < 25; index++) await page.getByTestId('tick-row').nth(index).click();
  await page.getByTestId('assign-selected').click();
  await page.getByTestId('field-assignee-id').click();
  await expect(page.getByRole('radio').first()).toContainText('Olive Officer');
  await page.getByRole('radio', { name: '孙维修' }).click();
  await page.getByTestId('form-submit').click();

  await expect(page.getByText('25 hazards assigned')).toBeVisible();
  expect(await page.evaluate(() => window.clicks)).toBeLessThanOrEqual(30);
  await expect(rows(page).first()).toContainText('孙维修');
  await expect(page.getByTestId('selected-count')).toBeHidden();
  expect((await sun.call(hazardApi.list, { query: { waiting: true } })).items).toHaveLength(25);
  expect((await sun.call(inboxApi.list)).items).toHaveLength(1);

  // One of the next two is taken by someone else while the sheet is open.
  const [taken] = [await plant.hazard(), await plant.hazard()];
  await expect(page.getByTestId('tick-row')).toHaveCount(2);
  await page.getByTestId('tick-all').click();
  await page.getByTestId('assign-selected').click();
  await page.getByTestId('field-assignee-id').click();
  await expect(page.getByRole('radio').nth(1)).toContainText(/孙维修.*Last chosen.*25 open/);
  await showScreen(page, 'person-picker');
  await page.getByTestId('person-search').fill('swx');
  await expect(page.getByRole('radio')).toHaveCount(1);
  await page.getByRole('radio').click();
  await plant.head.call(hazardApi.assign, {
    params: { id: taken.id },
    body: { assigneeId: plant.rectifier.id },
  });
  await page.getByTestId('form-submit').click();
  await expect(page.getByTestId('assign-failure')).toHaveText([new RegExp(taken.number)]);
  await showScreen(page, 'assign-failures');
});

test('a table is sorted, filtered, walked by keyboard and exported, and a reload keeps the view', async ({
  open,
  plant,
}) => {
  await plant.hazard('reported', { title: 'Cable', category: 'electrical' });
  await plant.hazard('reported', { title: 'Exit', category: 'fire' });
  await plant.hazard('reported', { title: 'Busbar', category: 'electrical' });
  await plant.hazard('closed', { title: 'Dimmer', category: 'electrical' });
  const page = await open(plant.officer, '/hazards', { viewport });
  const side = page.getByTestId('side-panel');

  await page.getByTestId('sort-title').click();
  await page.getByTestId('filter-column-category').click();
  await page.getByTestId('filter-category').click();
  await page.getByRole('option', { name: 'Electrical' }).click();
  await page.getByTestId('filter-apply').click();
  await expect(rows(page)).toHaveText([/Busbar/, /Cable/, /Dimmer/]);

  await rows(page).first().focus();
  await page.keyboard.press('Space');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Shift+Space');
  await expect(page.getByTestId('selected-count')).toHaveText('2 selected');
  await expect(side).toBeHidden();
  await page.keyboard.press('Enter');
  await expect(side).toContainText('Cable');
  await page.keyboard.press('ArrowDown');
  await expect(side).toContainText('Dimmer');

  await page.reload();
  await expect(rows(page)).toHaveText([/Busbar/, /Cable/, /Dimmer/]);
  await expect(side).toContainText('Dimmer');
  await page.keyboard.press('Escape');
  await expect(side).toBeHidden();

  const saved = page.waitForEvent('download');
  await page.getByTestId('export-hazards').click();
  expect((await saved).suggestedFilename()).toMatch(/^Hazard-list-.*\.xlsx$/);
});
