import type { Page } from '@playwright/test';
import { accountApi } from '@safety/domain/accounts/api';
import { chainApi } from '@safety/domain/alerts/chain-api';
import { HOUR, MINUTE, SECOND } from '@safety/domain/common/time';
import { peopleApi } from '@safety/domain/organisations/people-api';

import { createOrganisation } from '../server/src/__tests__/support/plant';
import { startSmsReceiver } from '../server/src/alerts/__tests__/support/sms-receiver';
import { move } from '../server/src/hazards/__tests__/support';
import { switchLanguage } from './support/app-storage';
import { holdTimers } from './support/browser-clock';
import { describeHazard, takePhotos } from './support/evidence';
import { expect, test as base } from './support/fixtures';
import { showScreen } from './support/screens';

const test = base.extend<{ sms: Awaited<ReturnType<typeof startSmsReceiver>> }>({
  sms: async ({}, provide) => {
    const sms = await startSmsReceiver();
    await provide(sms);
    await sms.close();
  },
  serverOptions: ({ sms }, provide) => provide({ env: sms.env }),
});

/** A text carries a link only to an address that others can reach. Nothing here contacts it. */
const PUBLIC_URL = 'http://safety.test';
const testWithLinks = test.extend({
  serverOptions: ({ sms }, provide) => provide({ env: { ...sms.env, PUBLIC_URL } }),
});

const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
const keepAlertsUntilTapped = (page: Page) => holdTimers(page, 6 * SECOND);
const textsTo = (sms, { phone }) => sms.messages.filter(({ to }) => to.endsWith(phone));

async function choose(page: Page, field: string, name: string) {
  await page.getByTestId(field).click();
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('radio', { name })).toBeHidden();
}

async function inBothLanguages(page: Page, name: string, testId: string) {
  if (process.env.SCREENSHOTS !== '1') return;
  for (const language of ['zh', 'en'] as const) {
    await switchLanguage(page, language);
    await shown(page, testId).first().scrollIntoViewIfNeeded();
    await showScreen(page, `${name}-${language}`);
  }
}

test('check 4: the head gets a push and an SMS, and the reporter sees them arrive', async ({
  open,
  plant,
  sms,
}) => {
  const head = await open(plant.head, '/hazards');
  await expect(head.getByText('No hazards reported')).toBeVisible();
  await expect(head.getByTestId(/^notifications-/)).toBeHidden();
  await head.evaluate(() => {
    const titles = (window.notificationTitles = []);
    window.Notification = new Proxy(Notification, {
      construct: (target, args) => (titles.push(args[0]), Reflect.construct(target, args)),
    });
  });
  const worker = await open(plant.worker, '/report');
  await takePhotos(worker);
  await describeHazard(worker, 'Guard missing from the lathe');
  await worker.getByTestId('form-submit').click();

  await expect(head.getByTestId('toast')).toContainText('New hazard: Guard missing from the lathe');
  await expect(shown(head, 'bell-count')).toHaveText('1');
  await expect(head.getByTestId('hazard-H-2027-0001')).toBeVisible();
  await expect.poll(() => textsTo(sms, plant.head)).toHaveLength(1);
  expect(sms.messages[0].text).toMatch(/H-2027-0001.*Workshop/);
  await sms.confirm(sms.messages[0]);

  const proof = worker.getByTestId('sent-alert').filter({ hasText: 'Hugh Head' });
  await expect(proof).toHaveText(/Not opened.*App · Delivered \d\d:\d\d.*SMS · Delivered/);
  await shown(head, 'bell').click();
  await head.getByTestId('notice').click();
  await expect(proof).toContainText(/Opened \d\d:\d\d/);
  await head.goBack();
  await expect(head.getByTestId('inbox-unread')).toHaveText('Unread (0)');
  expect(await head.evaluate(() => window.notificationTitles)).toEqual([
    '[General] H-2027-0001 Workshop',
  ]);
});

test('check 5: unassigned for over four hours, it reaches level 1 and step 2 is told', async ({
  open,
  plant,
  server,
  passTime,
  sms,
}) => {
  const admin = await open(plant.admin, '/admin');
  await expect(admin.getByTestId('no-chain')).toContainText('the admins stand in');
  await showScreen(admin, 'no-chain');
  await admin.getByTestId('admin-chain').click();
  await expect(admin.getByTestId('chain-timetable')).toContainText('Ada Admin');
  for (const [step, name] of ['Olive Officer', 'Quinn Author', 'Lee Leader'].entries()) {
    await admin.getByTestId('add-step').click();
    await choose(admin, `field-steps-${step}-user-id`, name);
  }
  await admin.getByRole('button', { name: 'Move step 3 earlier' }).click();
  await admin.getByTestId('field-steps-1-after-hours').fill('0');
  await admin.getByTestId('form-submit').click();
  await expect(admin.getByText('Must be 1 or more')).toBeVisible();
  await admin.getByTestId('field-steps-1-after-hours').fill('8');
  await expect(admin.getByTestId('chain-timetable')).toContainText(
    /Lee LeaderStep 2 · 4 h after the report.*Quinn AuthorStep 3 · 12 h after the report/,
  );
  await showScreen(admin, 'chain');
  await admin.getByTestId('form-submit').click();
  await expect(admin.getByTestId('admin-chain')).toBeVisible();
  await expect(admin.getByTestId('no-chain')).toBeHidden();

  const leader = await open(plant.leader, '/tasks');
  await expect(shown(leader, 'bell')).toBeVisible();
  await keepAlertsUntilTapped(leader);
  const hazard = await plant.hazard();
  await passTime(4 * HOUR + MINUTE);
  await server.sweep();
  await leader.getByTestId('toast').filter({ hasText: 'Escalated to you' }).click();
  await expect(leader).toHaveURL(`/hazards/${hazard.id}`);
  await expect(leader.getByTestId('next-escalation')).toContainText(
    /Escalation level 1.*goes to Quinn Author/,
  );
  await expect.poll(() => textsTo(sms, plant.leader)).toHaveLength(1);

  await inBothLanguages(leader, 'alerted', 'next-escalation');
  await admin.goto('/admin/chain');
  await expect(admin.getByTestId('field-steps-1-after-hours')).toHaveValue('8');
  await expect(admin.getByTestId('field-critical-minutes')).toHaveValue('5');
  await inBothLanguages(admin, 'chain', 'chain-timetable');
});

test('a major hazard’s toast outlasts others, and whoever it reaches in the chain can assign it', async ({
  open,
  plant,
  sms,
}) => {
  const steps = [{ userId: plant.bystander.id, afterHours: 4 }];
  await plant.admin.call(chainApi.set, { body: { steps } });
  const other = await plant.hazard();
  sms.answer = () => ({ status: 503 });
  const page = await open(plant.bystander, '/tasks');
  await expect(shown(page, 'bell')).toBeVisible();
  await keepAlertsUntilTapped(page);
  await plant.hazard('reported', { level: 'major', title: 'Gas leak' });
  const major = page.getByTestId('toast').filter({ hasText: 'Gas leak' });
  await expect(major).toBeVisible();
  await move(plant.head, 'assign', other, { assigneeId: plant.bystander.id });
  await expect(page.getByTestId('toast')).toHaveText([/Gas leak/, /Yours to rectify/]);
  await showScreen(page, 'toasts');

  await major.click();
  await expect(page.getByTestId('sent-alert').filter({ hasText: 'Hugh Head' })).toContainText(
    'SMS · Failing, being retried',
  );
  await page.getByTestId('move-assign').click();
  await choose(page, 'field-assignee-id', 'Ray Rectifier');
  await page.getByTestId('form-submit').click();
  await expect(page.getByTestId('move-reassign')).toBeVisible();
  await inBothLanguages(page, 'retrying', 'sent-alert');
});

testWithLinks(
  'a link and a tap each open the right organisation, and tabs share one stream',
  async ({ open, plant, server, sms }) => {
    const visitor = await createOrganisation(server, { name: 'Agency', adminName: 'Vi Visitor' });
    const body = { name: 'Vi Visitor', phone: visitor.phone, roles: ['safety_officer', 'admin'] };
    const { inviteCode } = await plant.admin.call(peopleApi.invite, { body });
    await visitor.call(accountApi.join, { body: { code: inviteCode } });
    const atAgency = await open(visitor, '/settings', { orgId: visitor.orgId });
    await expect(atAgency.getByTestId('settings-organisation')).toContainText('Agency');
    await keepAlertsUntilTapped(atAgency);
    await plant.hazard('reported', { level: 'major', title: 'Gas leak' });
    await atAgency.getByTestId('toast').click();
    await expect(shown(atAgency, 'hazard-screen')).toContainText('Gas leak');

    await expect.poll(() => textsTo(sms, visitor)).toHaveLength(1);
    const { link } = textsTo(sms, visitor)[0].params;
    const page = await open(visitor, link.replace(PUBLIC_URL, ''), { orgId: visitor.orgId });
    await expect(page.getByTestId('hazard-screen')).toContainText('Gas leak');

    let streams = 0;
    server.http.server.on('request', ({ url }, response) => {
      if (!url.endsWith('/inbox/stream')) return;
      streams += 1;
      response.on('close', () => (streams -= 1));
    });
    await atAgency.context().close();
    const tabs = [await page.context().newPage(), await page.context().newPage()];
    for (const tab of tabs) {
      await tab.goto('/inbox');
      await expect(tab.getByTestId('notice')).toHaveCount(1);
    }
    await plant.hazard();
    for (const tab of tabs) await expect(tab.getByTestId('notice')).toHaveCount(2);
    expect(streams).toBe(1);
    await tabs[1].close();
    await plant.hazard();
    await expect(tabs[0].getByTestId('notice')).toHaveCount(3);
  },
);

test('Home warns of denied notifications, and a stand-in gets the alerts too', async ({
  open,
  plant,
}) => {
  const head = await open(plant.head, '/settings');
  await head.getByTestId('stand-in').click();
  await choose(head, 'field-user-id', 'Ray Rectifier');
  await head.getByTestId('field-to').fill('2027-03-14');
  await showScreen(head, 'stand-in');
  await head.getByTestId('form-submit').click();
  await expect(head.getByTestId('stand-in')).toContainText('2027-03-10 – 2027-03-14Ray Rectifier');

  await plant.hazard();
  await plant.hazard('reported', { level: 'major', title: 'Gas leak at the boiler' });
  const standIn = await open(plant.rectifier, '/tasks', { permissions: [] });
  await expect(standIn.getByTestId('notifications-warning')).toContainText('Notifications are off');
  await expect(shown(standIn, 'bell-count')).toHaveText('2');
  await inBothLanguages(standIn, 'home-warning', 'notifications-warning');
  await shown(standIn, 'bell').click();
  await expect(standIn.getByTestId('notice').first()).toContainText('Standing in for Hugh Head');
  await inBothLanguages(standIn, 'inbox', 'notice');
  await standIn.getByTestId('read-all').click();
  await standIn.getByTestId('inbox-unread').click();
  await expect(standIn.getByText('Nothing unread')).toBeVisible();
});
