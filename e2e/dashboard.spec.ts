import { DAY, HOUR } from '@safety/domain/common/time';
import { taskApi } from '@safety/domain/inspections/api';

import { createTemplate, roundsOf, walk } from '../server/src/inspections/__tests__/support';
import { switchLanguage } from './support/app-storage';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';

test('check 9: three rounds done and one overdue show 75% and who is responsible', async ({
  open,
  plant,
  server,
}) => {
  const template = await createTemplate(plant);
  for (let day = 0; day < 3; day++) {
    await walk(plant.worker, (await roundsOf(plant, template)).at(-1), server.clock.now());
    server.clock.advance(DAY);
    await server.sweep();
  }
  server.clock.advance(11 * HOUR);
  await server.sweep();
  await plant.hazard('awaiting_acceptance', { level: 'major' });
  const params = { id: (await roundsOf(plant, template)).at(-1).id };
  await plant.officer.call(taskApi.reassign, { params, body: { assigneeId: plant.rectifier.id } });

  const page = await open(plant.leader, '/dashboard');
  const workshop = page.getByTestId(`tally-${plant.workshop.id}`);
  await expect(workshop.getByTestId('completion')).toHaveText('Rounds 75%');
  await expect(workshop.getByTestId('rounds-done')).toContainText('3');
  await expect(workshop.getByTestId('overdue-by')).toHaveText('Wen Worker1 overdue');
  await expect(workshop).toContainText(
    /Blocked fire exit.*Ray Rectifier · Due 2027-03-16 · ¥120.50/,
  );
  await expect(
    page.getByTestId(`tally-${plant.warehouse.id}`).getByTestId('completion'),
  ).toHaveText('Rounds —');
  await showScreen(page, 'dashboard');

  await workshop.getByTestId('overdue-by').click();
  await expect(page.getByTestId(`task-${params.id}`)).toContainText(
    'Missed by Wen Worker · Now with Ray Rectifier',
  );
  await showScreen(page, 'missed-round');
  await page.goBack();
  await workshop.getByTestId('rounds-done').click();
  await expect(page.getByText('Fire round').filter({ visible: true })).toHaveCount(3);
  await page.goBack();
  await expect(workshop.getByTestId('hazards-reported')).toHaveText('1Found');
  await workshop.getByTestId('hazards-carriedOut').click();
  await expect(page.getByTestId('hazard-list')).toContainText('Blocked fire exit');
  await page.getByTestId('back').click();
  await workshop.getByTestId('hazards-major').click();
  await expect(page.getByTestId('hazard-list')).toContainText('Blocked fire exit');

  const head = await open(plant.head, '/tasks/all?group=overseen&state=done');
  await expect(head.getByTestId('pill-part')).toHaveText('Departments I oversee');
  await expect(head.getByText('Fire round').filter({ visible: true })).toHaveCount(3);

  await page.goBack();
  await switchLanguage(page, 'zh');
  await page.getByTestId('custom-range').click();
  await page.getByTestId('field-to').fill('2027-02-11');
  await expect(page.getByRole('alert').filter({ hasText: '不能早于开始日期' })).toBeVisible();
  await page.getByTestId('field-to').fill('2027-03-11');
  await expect(workshop.getByTestId('completion')).toHaveText('巡检完成率 100%');
  await showScreen(page, 'dashboard-zh');

  await walk(plant.rectifier, (await roundsOf(plant, template)).at(-1), server.clock.now());
  await page.reload();
  await expect(page.getByTestId('field-to')).toHaveValue('2027-03-11');
  await page.getByTestId('this-month').click();
  await expect(workshop.getByTestId('rounds-late')).toContainText('逾期补检');
  await showScreen(page, 'dashboard-late');
  await workshop.getByTestId('rounds-late').click();
  await expect(page.getByTestId(`task-${params.id}`)).toBeVisible();
  await expect(page.getByText('Fire round').filter({ visible: true })).toHaveCount(1);
});
