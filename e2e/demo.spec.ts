import { expect } from '@playwright/test';

import { CAST } from '../server/src/demo/cast';
import { signInToDemo, test } from './support/demo';
import { showScreen } from './support/screens';

test('at a desk the dashboard sorts and rolls up, and Back returns to the same view', async ({
  open,
  server,
}) => {
  test.slow();
  const desk = { viewport: { width: 1440, height: 900 }, isMobile: false, locale: 'zh-CN' };
  const page = await open(await signInToDemo(server, CAST.leader), '/tasks', desk);
  await expect(page.getByTestId('waiting-list')).toBeVisible();
  await showScreen(page, 'demo-home');
  await page.getByTestId('nav-dashboard').click();
  await page.getByTestId('twelve-months').click();
  const dashboard = page.getByTestId('dashboard-screen');
  const row = (name) => dashboard.getByTestId('table-row').filter({ hasText: name });
  const found = async (name) => Number(await row(name).getByTestId('figure-reported').innerText());
  await expect.poll(() => found('生产部')).toBeGreaterThan(100);
  const workshops = await Promise.all(['机加工车间', '焊接车间', '装配车间'].map(found));
  expect(await found('生产部')).toBe(workshops.reduce((a, b) => a + b));

  await dashboard.getByTestId('sort-reported').click();
  await dashboard.getByTestId('sort-reported').click();
  await expect(dashboard.getByTestId('table-row').first()).toContainText('生产部');
  await expect(dashboard.getByTestId('top-repeats')).toBeVisible();
  await showScreen(page, 'demo-dashboard');

  await row('焊接车间').getByText('焊接车间').click();
  await expect(dashboard.getByTestId(/^tally-/)).toContainText('高永明');
  const view = page.url();
  await row('焊接车间').getByTestId('figure-cost').click();
  await expect(page.getByTestId('hazards-screen')).toContainText('¥');
  await page.getByTestId('back').click();
  await expect(page).toHaveURL(view);
  await expect(dashboard.getByTestId(/^tally-/)).toContainText('高永明');
});
