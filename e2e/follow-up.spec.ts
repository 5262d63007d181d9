import type { Page } from '@playwright/test';
import { DAY } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';

import { describeHazard, takePhotos } from './support/evidence';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';

const shown = (page: Page, id: string) => page.getByTestId(id).filter({ visible: true });

/** Opens a move's sheet, fills it in and waits for it to be taken. */
async function decide(page: Page, button: string, fields: Record<string, string> = {}) {
  await shown(page, button).click();
  for (const [name, value] of Object.entries(fields))
    await shown(page, `field-${name}`).fill(value);
  await shown(page, 'form-submit').click();
  await expect(page.getByTestId('form-submit')).toBeHidden();
}

test('a rectifier and a manager talk, agree on more time and correct the area', async ({
  open,
  plant,
}) => {
  const { id } = await plant.hazard();
  const body = { assigneeId: plant.rectifier.id, note: 'Move them to bay 4' };
  await plant.officer.call(hazardApi.assign, { params: { id }, body });
  const officer = await open(plant.officer, `/hazards/${id}`);
  await officer.getByTestId('move-extend').click();
  await officer.getByTestId('field-reason').fill('The forklift is out');

  const rectifier = await open(plant.rectifier, `/hazards/${id}`);
  await expect(rectifier.getByTestId('instructions')).toBeInViewport({ ratio: 1 });
  await expect(rectifier.getByTestId('hazard-state')).toHaveText('Rectifying');
  await officer.getByTestId('form-submit').click();
  await expect(rectifier.getByText('Due 2027-03-18')).toBeVisible();

  await decide(rectifier, 'move-ask_time', { deadline: '2027-03-25', reason: 'Bay 4 is full' });
  await expect(rectifier.getByTestId('grant-time')).toBeHidden();
  await expect(officer.getByTestId('time-request')).toContainText('Bay 4 is full');
  await showScreen(officer, 'time-request');
  await decide(officer, 'grant-time');
  await expect(rectifier.getByText('Due 2027-03-25')).toBeVisible();

  await decide(officer, 'move-nudge');
  await expect(officer.getByTestId('move-nudge')).toBeHidden();
  await decide(rectifier, 'move-comment', { text: 'This door is in the warehouse' });
  await expect(officer.getByTestId('step-comment')).toContainText('in the warehouse');

  await officer.getByTestId('move-correct').click();
  await officer.getByTestId('field-area-id').click();
  await officer.getByRole('option', { name: 'Warehouse' }).click();
  await expect(officer.getByTestId('field-department-id')).toContainText('Warehouse');
  await officer.getByTestId('field-reason').fill('Ray is right');
  await showScreen(officer, 'correct');
  await officer.getByTestId('form-submit').click();
  await expect(officer.getByTestId('step-correct')).toContainText(
    'Department: Workshop → Warehouse',
  );
});

test("an officer registers two findings of one order, typing the order's details once", async ({
  open,
  plant,
}) => {
  const page = await open(plant.officer, '/report');
  await takePhotos(page);
  await describeHazard(page, 'Exit sign is dark');
  await page.getByTestId('from-outside').click();
  await page.getByTestId('field-outside-finder').fill('District bureau');
  await page.getByTestId('field-outside-document-number').fill('No. 17');
  await page.getByTestId('field-outside-ordered-deadline').fill('2027-03-31');
  await showScreen(page, 'outside-form');
  await page.getByTestId('form-submit').click();

  await page.getByTestId('add-finding').click();
  await takePhotos(page);
  await describeHazard(page, 'Guard is missing');
  await page.getByTestId('form-submit').click();
  await expect(shown(page, 'related-sameDocument')).toContainText('Exit sign is dark');
  await expect(shown(page, 'hazard-facts')).toContainText('Government inspection');
  await expect(shown(page, 'hazard-facts')).toContainText('2027-03-31');
  await shown(page, 'export-reply').scrollIntoViewIfNeeded();
  await showScreen(page, 'outside-finding');
});

test('a re-check made with no signal leaves Home at once', async ({ open, plant, passTime }) => {
  await plant.hazard('closed', { level: 'major' });
  await passTime(30 * DAY);
  const page = await open(plant.officer, '/tasks');
  await page
    .getByTestId(/^waiting-recheck-/)
    .getByTestId('waiting-action')
    .click();
  await page.getByTestId('move-recheck').click();
  await takePhotos(page);
  await page.context().setOffline(true);
  await page.getByTestId('form-submit').click();
  await expect(page.getByTestId('form-submit')).toBeHidden();
  await page.getByTestId('back').click();
  await expect(page.getByTestId('count-hazard')).toBeVisible();
  await expect(page.getByTestId(/^(waiting-recheck-|count-other)/)).toHaveCount(0);
});

test('after 30 days one fix has held, and another hazard has come back', async ({
  open,
  plant,
  passTime,
}) => {
  const major = () => plant.hazard('closed', { level: 'major' });
  const [held, returned] = [await major(), await major()];
  await passTime(30 * DAY);
  const page = await open(plant.officer, `/hazards/${held.id}`);
  await decide(page, 'move-disclose', { clause: 'Article 3', 'regulator-told-on': '2027-03-11' });
  await expect(page.getByTestId('hazard-disclosure')).toContainText('2027-03-11');
  await page.getByTestId('hazard-number').scrollIntoViewIfNeeded();
  await showScreen(page, 'recheck');
  await page.getByTestId('move-recheck').click();
  await takePhotos(page);
  await page.getByTestId('form-submit').click();
  await expect(page.getByTestId('hazard-recheck')).toContainText('Olive Officer');

  await page.goto(`/hazards/${returned.id}`);
  await page.getByTestId('report-recurrence').click();
  await takePhotos(page);
  await page.getByTestId('form-submit').click();
  await expect(shown(page, 'related-recurrenceOf')).toContainText(returned.number);
  await expect(shown(page, 'repeat')).toBeVisible();
});
