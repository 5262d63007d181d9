import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';

async function save(page: Page, kind: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId(`export-${kind}`).click(),
  ]);
  const content = await readFile(await download.path());
  return [download.suggestedFilename(), content.toString('latin1', 0, 2)];
}

test('an officer saves a dossier, the ledger and the statistics', async ({ open, plant }) => {
  const { id, number } = await plant.hazard('closed');
  const detail = await open(plant.officer, `/hazards/${id}`);
  expect(await save(detail, 'dossier')).toEqual([`Hazard-dossier-${number}.pdf`, '%P']);

  const page = await open(plant.leader, '/ledger');
  expect(await save(page, 'ledger')).toEqual(['Hazard-ledger-2027-03-10.xlsx', 'PK']);
  expect(await save(page, 'statistics')).toEqual(['Hazard-statistics-2027.xlsx', 'PK']);
  await page.getByTestId('field-to').fill('2026-12-31');
  await expect(page.getByText('This cannot be before the first day')).toBeVisible();
  await expect(page.getByTestId('export-ledger')).toBeDisabled();
  await showScreen(page, 'ledger');
});
