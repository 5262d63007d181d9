import { readFile, writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { DAY } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';

import { switchLanguage } from './support/app-storage';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';

const shown = (page: Page, id: string | RegExp) => page.getByTestId(id).filter({ visible: true });
const events = (page: Page) => shown(page, /^event-/);

test('an officer searches, narrows, follows histories and looks back at a day', async ({
  open,
  plant,
  passTime,
}) => {
  const cabinet = await plant.hazard('awaiting_acceptance', {
    title: '配电箱门未上锁',
    description: '二号配电箱旁堆放纸箱',
    level: 'major',
  });
  await passTime(DAY);
  await plant.officer.call(hazardApi.accept, {
    params: { id: cabinet.id },
    body: { signatureKey: await plant.officer.signature() },
  });
  await plant.hazard('assigned');

  const page = await open(plant.officer, '/audit');
  await expect(page.getByTestId('audit-tab-integrity')).toHaveCount(0);
  await page.getByTestId('search').fill('电箱');
  await expect(events(page).first()).toContainText('Olive Officer accepted and signed off');
  await expect(page.getByTestId('day-heading')).toHaveText([/Today/, /Yesterday/]);
  await expect(page.getByTestId('match').first()).toHaveText('电箱');
  await showScreen(page, 'audit-search');

  await page.getByTestId('open-filters').click();
  await page.getByTestId('filter-entity').click();
  await page.getByText('Hazards', { exact: true }).last().click();
  await page.getByTestId('filter-action').click();
  await page.getByText('Submitted a rectification of…').click();
  await showScreen(page, 'audit-filters');
  await page.getByTestId('filter-apply').click();
  await expect(events(page)).toHaveText([/Ray Rectifier submitted a rectification of/]);

  await events(page).getByTestId('actor-history').click();
  await expect(shown(page, 'pill-part')).toHaveText('Involving: Ray Rectifier');
  await expect(events(page).first()).toContainText('assigned H-2027-0002');
  await events(page).first().getByTestId('open-subject').click();
  await shown(page, 'history-link').click();
  await expect(shown(page, 'pill-part')).toHaveText('H-2027-0002 Blocked fire exit');
  await expect(events(page).last()).toContainText('Wen Worker reported');

  await shown(page, 'audit-tab-day').click();
  await expect(shown(page, /^then-/)).toHaveText([/Assigned.*H-2027-0002/]);
  await page.getByTestId('day-before').click();
  await expect(shown(page, /^then-/)).toHaveText([/Awaiting acceptance.*配电箱门未上锁.*Ended/]);
  await showScreen(page, 'audit-day');

  await switchLanguage(page, 'zh');
  await expect(shown(page, /^then-/)).toHaveText([/待验收/]);
  await shown(page, 'audit-tab-events').click();
  await shown(page, 'search').fill('液氨');
  await page.getByRole('button', { name: '查看全部' }).click();
  await expect(shown(page, 'event-hazard-accept')).toContainText('签字验收了');
  await showScreen(page, 'audit-zh');
});

test('a leader saves a checkpoint, verifies against it, and is told of forgeries', async ({
  open,
  plant,
  server,
}, testInfo) => {
  const { id } = await plant.hazard('closed');
  const page = await open(plant.leader, '/audit?view=integrity');
  const result = page.getByTestId('verify-result');

  const downloading = page.waitForEvent('download');
  await page.getByTestId('save-checkpoint').click();
  const saved = testInfo.outputPath((await downloading).suggestedFilename());
  await (await downloading).saveAs(saved);

  async function verifyAgainst(buffer: Buffer) {
    const choosing = page.waitForEvent('filechooser');
    await page.getByTestId('verify-against').click();
    await (await choosing).setFiles({ name: 'saved.json', mimeType: 'application/json', buffer });
  }
  await verifyAgainst(Buffer.from('{}'));
  await expect(page.getByTestId('toast')).toContainText('not a checkpoint');
  await verifyAgainst(await readFile(saved));
  await expect(result).toContainText(/intact.*Evidence files: 3.*agrees with saved checkpoint/s);
  await showScreen(page, 'audit-intact');

  await server.db.updateTable('hazards').set({ level: 'major' }).execute();
  await page.getByTestId('verify').click();
  await expect(result).toContainText('Level: sealed as “General”, changed to “Major”');
  await showScreen(page, 'audit-forged');
  await page.getByTestId('open-finding').click();
  await expect(page).toHaveURL(new RegExp(`/hazards/${id}$`));
  await page.goto(`${server.url}/audit?entity=record`);
  const failure = page.getByTestId('event-record-verify').first();
  await expect(failure).toContainText('Level: sealed as “General”, changed to “Major”');
  await showScreen(page, 'audit-failure-event');
  await failure.getByTestId('open-subject').click();
  await expect(page).toHaveURL(new RegExp(`/hazards/${id}$`));

  const { media } = await plant.leader.call(hazardApi.get, { params: { id } });
  await writeFile(await server.services.files.localPath(media[0].sha256), 'another picture');
  await page.goto(`${server.url}/audit?view=integrity`);
  await page.getByTestId('verify').click();
  await expect(result).toContainText(/H-2027-0001.*evidence file that was changed/);
  await switchLanguage(page, 'zh');
  await expect(result).toContainText('证据文件被替换');
  await showScreen(page, 'audit-tampered');
});
