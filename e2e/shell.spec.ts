import { switchLanguage } from './support/app-storage';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';
import { DESKTOP } from './support/viewports';

test('the tab bar counts what is waiting, and the drawer leads on', async ({ open, plant }) => {
  await plant.hazard('reported');
  const page = await open(plant.admin);
  await expect(page).toHaveURL('/tasks');
  await expect(page.getByTestId('nav-hazards-count')).toHaveText('1');
  await showScreen(page, 'shell-tasks');

  await page.getByTestId('open-menu').click();
  await expect(page.getByTestId('member-card')).toContainText('Riverside Works');
  await page.getByTestId('nav-settings').click();
  await expect(page).toHaveURL('/settings');
  await expect(page.getByTestId('member-card')).toBeHidden();
  await page.getByTestId('back').click();
  await expect(page).toHaveURL('/tasks');

  await switchLanguage(page, 'zh');
  await expect(page.getByTestId('nav-tasks')).toHaveText('任务');
  await expect(page.locator('html')).toHaveAttribute('lang', 'zh-Hans');
});

test('the sidebar stays beside stacked screens and does not pile them up', async ({
  open,
  plant,
}) => {
  const page = await open(plant.admin, '/', { viewport: DESKTOP });
  for (const name of ['admin', 'settings', 'admin', 'tasks']) {
    await page.getByTestId(`nav-${name}`).click();
    await expect(page).toHaveURL(`/${name}`);
    await expect(page.getByTestId(`nav-${name}`)).toHaveAttribute('aria-current', 'page');
    await expect(page.getByTestId('back')).toHaveCount(0);
    await expect(page.getByTestId('screen-title')).toHaveCount(name === 'tasks' ? 1 : 2);
  }
});

test('a link survives signing in, and has a way back', async ({ open, plant }) => {
  const page = await open(null, '/admin/people?from=alert');
  await page.getByTestId('sign-in-login').fill(plant.admin.phone);
  await page.getByTestId('sign-in-password').fill(plant.admin.password);
  await page.getByTestId('sign-in-submit').click();
  await expect(page).toHaveURL('/admin/people?from=alert');
  await page.getByTestId('back').click();
  await expect(page).toHaveURL('/tasks');
});

test('a closed or unknown link says so and leads home', async ({ open, plant }) => {
  const page = await open(plant.worker);
  for (const [path, words] of [
    ['/admin/people', 'This page is not open to you'],
    ['/nowhere', 'This page does not exist'],
  ]) {
    await page.goto(path);
    await expect(page.getByText(words)).toBeVisible();
    await page.getByRole('button', { name: 'Go to Home' }).click();
    await expect(page.getByText('No tasks yet', { exact: true })).toBeVisible();
    await expect(page.getByTestId('nav-tasks')).toHaveCount(1);
  }
});

for (const way of ['sidebar', 'back button', "browser's back"]) {
  test(`leaving a form by the ${way} asks before losing its text`, async ({ open, plant }) => {
    const page = await open(plant.admin, '/admin/people', { viewport: DESKTOP });
    await page.getByTestId('add').click();
    const name = page.getByTestId('field-name');
    await name.fill('Half typed');
    const leave = () =>
      way === "browser's back"
        ? page.evaluate(() => history.back())
        : page
            .getByTestId(way === 'sidebar' ? 'nav-tasks' : 'back')
            .last()
            .click();

    await leave();
    await page.getByTestId('confirm-no').click();
    await expect(name).toHaveValue('Half typed');
    await expect(page).toHaveURL('/admin/people/new');
    await leave();
    await page.getByTestId('confirm-yes').click();
    await expect(name).toHaveCount(0);
  });
}

test('a sheet rests on the bottom edge, and asks before losing its text', async ({
  open,
  plant,
}) => {
  const page = await open(plant.admin, '/admin');
  await page.getByText('Job types').click();
  await page.getByTestId('add').click();
  const sheet = page.getByRole('dialog', { name: 'Add job type' });
  await sheet.getByRole('textbox').fill('Welder');
  await expect
    .poll(() =>
      sheet.evaluate((box) => Math.round(innerHeight - box.getBoundingClientRect().bottom)),
    )
    .toBe(0);
  await showScreen(page, 'shell-sheet');

  await page.evaluate(() => history.back());
  await page.getByTestId('confirm-no').click();
  await expect(sheet.getByRole('textbox')).toHaveValue('Welder');
  await page.keyboard.press('Escape');
  await page.getByTestId('confirm-yes').click();
  await expect(sheet).toBeHidden();
  await page.goBack();
  await expect(page).toHaveURL('/admin');
});

test('text and icons follow the system from light to dark and back', async ({ open, plant }) => {
  const page = await open(plant.worker);
  for (const [colorScheme, color] of [
    ['dark', 'rgb(245, 245, 245)'],
    ['light', 'rgb(38, 38, 39)'],
  ] as const) {
    await expect(page.getByTestId('open-menu')).toBeVisible();
    await page.emulateMedia({ colorScheme });
    await expect(page.getByTestId('screen-title')).toHaveCSS('color', color);
    await expect(page.getByTestId('open-menu').locator('svg')).toHaveCSS('stroke', color);
  }
});
