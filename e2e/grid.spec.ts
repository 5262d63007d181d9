import type { Page } from '@playwright/test';
import { emergencyApi } from '@safety/domain/emergency/api';
import { hazardApi } from '@safety/domain/hazards/api';

import { createOrganisation } from '../server/src/__tests__/support/plant';
import {
  addCell,
  createDistrict,
  place,
  reportBy,
  ring,
  square,
} from '../server/src/grid/__tests__/support';
import { describeHazard, takePhotos } from './support/evidence';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';

const shown = (page: Page, testId: string | RegExp) =>
  page.getByTestId(testId).filter({ visible: true });
const submit = (page: Page) => shown(page, 'form-submit').click();

test('check 12: a cell lists its enterprises and their open major hazards only', async ({
  open,
  plant,
  server,
}) => {
  const { admin, gail, nina } = await createDistrict(server);
  const quiet = await createOrganisation(server, { name: 'Quiet Mill' });
  const outside = await createOrganisation(server, { name: 'Outside Foundry' });
  const shape = { type: 'Polygon', coordinates: [ring(116, 39, 1), ring(116.6, 39.1, 0.2)] };
  const cell = await addCell(admin, [gail], { name: 'Riverside', shape });
  await place(plant.admin, plant, cell, { lng: 116.3, lat: 39.45 });
  await place(plant.admin, quiet, cell, { lng: 116.7, lat: 39.8 });
  await place(plant.admin, outside, await addCell(admin, [nina], { shape: square(117) }));
  await plant.hazard('assigned', { level: 'major', title: 'Gas main leaking' });
  await plant.hazard('closed', { level: 'major', title: 'Crane brake worn' });
  await plant.hazard('reported', { title: 'Loose floor tile' });
  await outside.call(hazardApi.report, { body: await reportBy(outside) });

  const contacts = [{ name: 'Gatehouse', phone: '0510 8888 0000' }];
  await plant.admin.call(emergencyApi.set, { body: { contacts, plan: '', version: 0 } });

  const page = await open(gail, '/report');
  await page.getByTestId('own-organisation').getByRole('button', { name: 'Grid' }).click();
  await expect(shown(page, /^marker-/)).toHaveCount(2);
  await showScreen(page, 'grid');
  await shown(page, `cell-${cell.id}`).click();
  await expect(shown(page, /^enterprise-/)).toHaveText([/Riverside Works/, /Quiet Mill/]);
  await expect(shown(page, /^hazard-H-/)).toHaveText([/Gas main leaking/]);
  await showScreen(page, 'grid-cell');
  await shown(page, /^hazard-H-/).click();
  await expect(shown(page, 'hazard-state')).toHaveText('Assigned');
  await expect(shown(page, 'evidence-0').locator('img').first()).toHaveAttribute('src', /^blob:/);
  await expect(shown(page, /^move-/)).toHaveCount(0);

  await page.getByRole('button', { name: 'Riverside Works' }).filter({ visible: true }).click();
  await expect(shown(page, 'emergency-contact')).toContainText('Gatehouse');
  await showScreen(page, 'grid-enterprise');
  await shown(page, 'raise-hazard').click();
  await takePhotos(page);
  await describeHazard(page, 'Extinguishers out of date');
  await submit(page);
  await expect(shown(page, 'hazard-state')).toHaveText('Reported');
  const [raised] = (await plant.head.call(hazardApi.list)).items;
  expect(raised).toMatchObject({ title: 'Extinguishers out of date', source: 'grid' });
  await showScreen(page, 'grid-hazard');
  await shown(page, 'move-dismiss').click();
  await shown(page, 'field-reason').fill('I misread the label');
  await submit(page);
  await expect(shown(page, 'hazard-state')).toHaveText('Dismissed');

  await page.goto('/grid');
  await shown(page, 'grid-view-raised').click();
  await expect(shown(page, /^hazard-H-/)).toHaveText([/Extinguishers out of date/]);
});

test('cells are imported and added, and the operator places an enterprise', async ({
  open,
  plant,
  server,
}) => {
  const { gail } = await createDistrict(server);
  const features = [{ name: 'Harbour' }, {}].map((properties) => ({
    type: 'Feature',
    properties,
    geometry: square(),
  }));
  const buffer = Buffer.from(JSON.stringify({ type: 'FeatureCollection', features }));
  const page = await open(gail, '/grid');
  await shown(page, 'manage-cells').click();
  await shown(page, 'import-cells').click();
  const chooser = page.waitForEvent('filechooser');
  await shown(page, 'choose-file').click();
  await (
    await chooser
  ).setFiles({ name: 'cells.geojson', mimeType: 'application/geo+json', buffer });
  await expect(shown(page, 'to-add')).toContainText('Harbour');
  await expect(shown(page, 'skipped')).toContainText('Feature 2: It has no name');
  await showScreen(page, 'grid-import');
  await submit(page);
  await expect(shown(page, 'edit-cell-Harbour')).toContainText('No officer');

  await shown(page, 'add').click();
  await shown(page, 'field-name').fill('Uplands');
  await shown(page, 'field-shape').fill('118, 39');
  await submit(page);
  await expect(page.getByText('The shape must be one GeoJSON')).toBeVisible();
  await shown(page, 'field-shape').fill(JSON.stringify(square(118)));
  await shown(page, 'field-officer-ids').click();
  await page.getByRole('checkbox', { name: 'Gail Grid' }).click();
  await shown(page, 'field-officer-ids-done').click();
  await submit(page);
  await expect(shown(page, 'edit-cell-Uplands')).toContainText('Gail Grid');

  const operator = await open(plant.admin, `/operator/placement/${plant.orgId}`);
  await shown(operator, 'field-lng').fill('118.5');
  await shown(operator, 'field-lat').fill('39.5');
  await shown(operator, 'use-suggestion').click();
  await expect(shown(operator, 'field-cell-id')).toContainText('Uplands');
  await showScreen(operator, 'grid-placement');
  await submit(operator);
  await expect(operator.getByTestId('placement-screen')).toBeHidden();
  await page.goto('/grid');
  await expect(shown(page, 'own-cells')).toContainText('Enterprises: 1');
});
