import { nextPhone } from '../server/src/__tests__/support/plant';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';

async function choose(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('import-choose').click();
  await (await chooser).setFiles(file);
}
const csv = (text) => ({ name: '花名册.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });

test('a roster is refused, corrected, previewed and imported once', async ({ open, plant }) => {
  const page = await open(plant.admin, '/import/staff');
  await choose(page, csv('姓名,分机\n王建国,801'));
  await expect(page.getByTestId('import-error')).toContainText('No column is headed “Phone”');
  await showScreen(page, 'import-refused');

  const roster = csv(
    `姓名,手机,部门,工种,住址\n王建国,${nextPhone()},动力部/锅炉房,司炉工,某路\n李秀英,1.39E+10,动力部,,`,
  );
  await choose(page, roster);
  await expect(page.getByTestId('import-skipped')).toContainText(/Row 3.*rounded/);
  await expect(page.getByTestId('import-effects')).toContainText('动力部/锅炉房');
  await showScreen(page, 'import-preview');
  await page.getByRole('button', { name: 'Add 1 person' }).click();
  await expect(page.getByTestId('import-done')).toContainText('1 person added');
  await showScreen(page, 'import-done');

  await choose(page, roster);
  await expect(page.getByText('This file has nothing to add.')).toBeVisible();
  await expect(page.getByTestId('import-confirm')).toBeHidden();

  await choose(page, csv(`姓名,手机\n李秀英,${nextPhone()}`));
  await page.getByTestId('import-confirm').click();
  await page.getByTestId('import-next').click();
  await page.getByTestId('print-codes').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByText('New codes in the file: 2.')).toBeVisible();
});

test('the question template imports into the bank', async ({ open, plant }) => {
  const page = await open(plant.admin, '/import/questions');
  const saved = page.waitForEvent('download');
  await page.getByTestId('import-template').click();
  await choose(page, await (await saved).path());
  await expect(page.getByTestId('import-preview')).toContainText('✓ B. 119');
  await showScreen(page, 'import-questions');
  await page.getByRole('button', { name: 'Add 3 questions' }).click();
  await page.getByTestId('import-next').click();
  await expect(page).toHaveURL(/\/questions$/);
  await expect(page.getByText('Which number reports a fire?')).toBeVisible();
});
