import type { Page } from '@playwright/test';
import { hazardApi } from '@safety/domain/hazards/api';

import { describeHazard, sign, takePhotos } from './support/evidence';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';
import { countInput } from './support/taps';

const state = (page: Page) => page.getByTestId('hazard-state');
const submit = (page: Page) => page.getByTestId('form-submit').click();
const cards = (page: Page) => page.getByTestId(/^hazard-H-/).filter({ visible: true });
const detailOf = (person, { id }) => person.call(hazardApi.get, { params: { id } });

async function choosePerson(page: Page, name: string) {
  await page.getByTestId('field-assignee-id').click();
  await page.getByRole('radio', { name }).click();
  await expect(page.getByTestId('person-sheet')).toBeHidden();
}

async function rectify(page: Page, note: string, cost: string) {
  await page.getByTestId('move-rectify').click();
  await takePhotos(page);
  await page.getByTestId('field-note').fill(note);
  await page.getByTestId('field-cost-yuan').fill(cost);
  await submit(page);
  await expect(state(page)).toHaveText('Awaiting acceptance');
}

test('check 6: rejecting needs a reason, and returns the hazard to rectifying', async ({
  open,
  plant,
}) => {
  const hazard = await plant.hazard('assigned');
  const rectifier = await open(plant.rectifier, `/hazards/${hazard.id}`);
  await rectify(rectifier, 'Moved half of the pallets', '80');

  const officer = await open(plant.officer, `/hazards/${hazard.id}`);
  await officer.getByTestId('move-reject').click();
  for (const reason of ['', '   ']) {
    await officer.getByTestId('field-reason').fill(reason);
    await submit(officer);
    await expect(officer.getByText('This is required')).toBeVisible();
  }
  expect((await detailOf(plant.officer, hazard)).state).toBe('awaiting_acceptance');
  await officer.getByTestId('field-reason').fill('The door still does not open fully');
  await submit(officer);
  await expect(state(officer)).toHaveText('Rectifying');

  await rectifier.reload();
  await expect(rectifier.getByTestId('sent-back')).toContainText('does not open fully');
  await rectify(rectifier, 'Moved the rest', '40.50');
  await expect(rectifier.getByTestId('hazard-facts')).toContainText('¥120.50');
});

test('check 7: a signed acceptance closes it, and the audit log names each actor', async ({
  open,
  plant,
}) => {
  const worker = await open(plant.worker, '/hazards');
  await expect(worker.getByText('No hazards reported')).toBeVisible();
  await worker.getByRole('button', { name: 'Report a hazard' }).first().click();
  await takePhotos(worker, 2);
  await describeHazard(worker, 'Guard missing from the lathe');
  await submit(worker);
  await expect(state(worker)).toHaveText('Reported');
  const path = new URL(worker.url()).pathname;
  await worker.getByTestId('back').click();
  await expect(cards(worker)).toContainText('Guard missing from the lathe');

  const officer = await open(plant.officer, '/hazards');
  await cards(officer).click();
  await officer.getByTestId('move-assign').click();
  await choosePerson(officer, 'Ray Rectifier');
  await submit(officer);
  await expect(state(officer)).toHaveText('Assigned');

  const rectifier = await open(plant.rectifier, path);
  await expect(state(rectifier)).toHaveText('Rectifying');
  await rectify(rectifier, 'Fitted a new guard', '350');

  const head = await open(plant.head, path);
  await head.getByTestId('move-accept').click();
  await submit(head);
  await expect(head.getByText('Sign before accepting.')).toBeVisible();
  await sign(head);
  await submit(head);
  await expect(state(head)).toHaveText('Closed');
  await expect(head.getByTestId('signature').locator('img')).toHaveJSProperty('naturalWidth', 900);
  const closed = await detailOf(plant.head, { id: path.split('/').at(-1) });
  expect(closed).toMatchObject({ closedAt: expect.any(String), costYuan: 350 });

  await officer.goto('/audit');
  await officer.getByTestId('search').fill(closed.number);
  const event = (action: string) => officer.getByTestId(`event-hazard-${action}`);
  await expect(event('report')).toContainText('Wen Worker reported');
  await expect(event('assign')).toContainText('Olive Officer assigned');
  await expect(event('rectify')).toContainText('Ray Rectifier submitted a rectification');
  await expect(event('accept')).toContainText('Hugh Head accepted');
  await showScreen(officer, 'audit');
  await event('accept').click();
  await expect(state(officer)).toHaveText('Closed');
});

test('check 8: a rectifier has no Accept button, and the server refuses them', async ({
  open,
  plant,
}) => {
  // A safety officer, who could accept anyone else's work.
  const { id } = await plant.hazard();
  const params = { id };
  await plant.leader.call(hazardApi.assign, { params, body: { assigneeId: plant.officer.id } });
  const officer = await open(plant.officer, `/hazards/${id}`);
  await rectify(officer, 'Cleared it myself', '');

  await expect(officer.getByText('a manager other than the rectifier')).toBeVisible();
  await expect(officer.getByTestId('move-accept')).toHaveCount(0);
  await expect(officer.getByTestId('move-reject')).toHaveCount(0);
  const body = { signatureKey: await plant.officer.signature() };
  await expect(plant.officer.call(hazardApi.accept, { params, body })).rejects.toMatchObject({
    status: 403,
    code: 'own_work',
  });
});

test('whoever acts second is told who was first, keeps the draft and can try again', async ({
  open,
  plant,
}) => {
  const { id } = await plant.hazard('awaiting_acceptance');
  const officer = await open(plant.officer, `/hazards/${id}`);
  await officer.getByTestId('move-reject').click();
  await officer.getByTestId('field-reason').fill('The sign is still missing');
  const body = { deadline: '2027-04-01', reason: 'Parts are late' };
  await plant.leader.call(hazardApi.extend, { params: { id }, body });

  await submit(officer);
  await expect(officer.getByTestId('form-failure')).toContainText('Lee Leader extended');
  await expect(officer.getByTestId('field-reason')).toHaveValue('The sign is still missing');
  await submit(officer);
  await expect(state(officer)).toHaveText('Rectifying');
});

test('a worker reports from Home in six taps, and the next report remembers the area', async ({
  open,
  plant,
}) => {
  await plant.hazard('reported', { title: 'Oil on the stairs' });
  const page = await open(plant.worker);
  const counted = await countInput(page);
  await page.getByTestId('nav-report').click();
  await takePhotos(page);
  await page.getByTestId('quick-category-electrical').click();
  await expect(page.getByTestId('open-nearby')).toContainText('Oil on the stairs');
  await showScreen(page, 'quick-report');
  await submit(page);
  await expect(state(page)).toHaveText('Reported');
  expect(await counted()).toEqual({ taps: 6, keys: 0 });
  const [latest] = (await plant.officer.call(hazardApi.list)).items;
  expect(latest).toMatchObject({ title: 'Electrical hazard', area: 'Workshop' });

  await page.getByTestId('back').click();
  await page.getByTestId('nav-report').click();
  await takePhotos(page);
  await describeHazard(page, 'My own words', 'Warehouse');
  await page.getByTestId('quick-category-premises').click();
  await expect(page.getByTestId('field-title')).toHaveValue('My own words');
  await submit(page);
  await page.getByTestId('hazard-screen').getByTestId('back').click();
  await page.getByTestId('nav-report').click();
  await expect(page.getByTestId('field-area-id')).toHaveText('Warehouse');
  await page.getByTestId('quick-category-fire').click();
  await page.getByRole('button', { name: 'Escape route blocked' }).click();
  await expect(page.getByTestId('field-title')).toHaveValue('Escape route blocked');
});

test('a reporter with no department names one for a place in words', async ({ open, plant }) => {
  const page = await open(plant.officer, '/report');
  await submit(page);
  await expect(page.getByText('Take at least one photo')).toBeVisible();
  await expect(page.getByText('Pick an area or type the place')).toBeVisible();

  await takePhotos(page);
  await describeHazard(page, 'Open drain', 'Not listed');
  await page.getByTestId('field-area').fill('Behind the gatehouse');
  await page.getByTestId('field-department-id').click();
  await page.getByRole('option', { name: 'Warehouse' }).click();
  await submit(page);
  await expect(page.getByTestId('hazard-facts')).toContainText(/Behind the gatehouse.*Warehouse/);
});

test('the list is narrowed by pills, search, the filter sheet and links', async ({
  open,
  plant,
}) => {
  await plant.hazard('closed', { title: 'Loose cable' });
  await plant.hazard('rectifying', { title: 'Gas leak at the boiler', level: 'major' });
  await plant.hazard('reported', { title: 'Wet floor' });
  const page = await open(plant.officer, '/hazards');
  await expect(cards(page)).toHaveCount(3);
  await showScreen(page, 'hazards');

  await page.getByTestId('pill-waiting').click();
  await expect(cards(page)).toHaveText([/Wet floor/]);
  await page.getByTestId('pill-all').click();
  await page.getByTestId('search').fill('boiler');
  await expect(cards(page)).toHaveText([/Gas leak/]);
  await expect(page.getByTestId('search')).toBeFocused();

  await page.getByTestId('open-filters').click();
  await page.getByTestId('filter-closed').click();
  await page.getByTestId('filter-apply').click();
  await page.getByRole('button', { name: 'Show all' }).click();
  await expect(cards(page)).toHaveCount(3);
  await expect(page.getByTestId('search')).toHaveValue('');

  await page.goto(`/hazards?state=open&departmentId=${plant.workshop.id}&level=nonsense`);
  await expect(page.getByTestId('pill-part')).toHaveText(['Workshop']);
  await expect(page.getByTestId('pill-open')).toHaveAttribute('aria-pressed', 'true');
  await expect(cards(page)).toHaveCount(2);
});

test('more time for a major hazard needs a reason, and instructions keep their author', async ({
  open,
  plant,
}) => {
  const { id } = await plant.hazard('reported', { level: 'major' });
  const page = await open(plant.head, `/hazards/${id}`);
  await page.getByTestId('move-assign').click();
  await choosePerson(page, 'Ray Rectifier');
  await page.getByTestId('field-deadline').fill('2027-12-31');
  await page.getByTestId('field-note').fill('Move the pallets');
  await submit(page);
  await expect(page.getByText('Say why this major hazard needs longer')).toBeVisible();
  await showScreen(page, 'assign-later');
  await page.getByTestId('field-reason').fill('The racks come from abroad');
  await submit(page);
  await expect(page.getByTestId('hazard-facts')).toContainText('Default deadline2027-03-13');

  const other = await open(plant.leader, `/hazards/${id}`);
  await other.getByTestId('move-reassign').click();
  await expect(other.getByTestId('field-note')).toHaveValue('Move the pallets');
  await choosePerson(other, 'Bo Bystander');
  await other.getByTestId('field-reason').fill('Ray is away');
  await showScreen(other, 'reassign');
  await submit(other);
  await expect(other.getByTestId('reassign-sheet')).toBeHidden();
  await expect(other.getByText('Instructions from Hugh Head')).toBeVisible();
  await showScreen(other, 'hazard-reassigned');
});

test('a leader reassigns, extends, regrades, plans and dismisses', async ({ open, plant }) => {
  const original = await plant.hazard('reported', { title: 'Exit blocked by pallets' });
  const { id, deadline } = await plant.hazard('assigned');
  const page = await open(plant.leader, `/hazards/${id}`);
  const facts = page.getByTestId('hazard-facts');
  async function finish(move: string) {
    await page.getByTestId('field-reason').fill(`Why I ${move}`);
    await submit(page);
    await expect(page.getByTestId(`step-${move}`)).toContainText(`Why I ${move}`);
    await expect(page.getByTestId(`${move}-sheet`)).toBeHidden();
  }

  await page.getByTestId('move-reassign').click();
  await choosePerson(page, 'Bo Bystander');
  await finish('reassign');
  await expect(facts).toContainText('Bo Bystander');

  await page.getByTestId('move-extend').click();
  await page.getByTestId('field-deadline').fill('2027-04-01');
  await finish('extend');
  await expect(facts).toContainText(`Deadline2027-04-01Default deadline${deadline}`);

  await page.getByTestId('move-regrade').click();
  await expect(page.getByTestId('regrade-sheet')).toContainText('from 2027-04-01 to 2027-03-13');
  await finish('regrade');
  await expect(page.getByTestId('plan-missing')).toContainText('Interim measures');

  await page.getByTestId('move-plan').click();
  await page.getByTestId('field-plan-interim-measures').fill('Use the north exit');
  await submit(page);
  await expect(page.getByTestId('hazard-plan')).toContainText('Use the north exit');
  await expect(page.getByTestId('plan-missing')).not.toContainText('Interim measures');

  await page.getByTestId('move-dismiss').click();
  await page.getByRole('radio', { name: 'Duplicate' }).click();
  await page.getByTestId('field-duplicate-of-id').click();
  await page.getByRole('radio', { name: original.title }).click();
  await finish('dismiss');
  await expect(state(page)).toHaveText('Dismissed');
  await expect(page.getByText(`Duplicate of ${original.number}`)).toBeVisible();
});
