import { execFileSync } from 'node:child_process';

import { paperApi } from '@safety/domain/audit/paper-api';
import { DAY, HOUR } from '@safety/domain/common/time';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { accept, detail, move, rectify } from '../../hazards/__tests__/support';
import { Pages, SIGNATURE_HEIGHT } from '../paper/page';
import { verifyRecord } from '../verify/record';

const reason = 'Looked again';
let server, plant;

beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterAll(() => server.close());

/** The text of each page, with every run of white space as one space. */
function pagesOf(input) {
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input }).toString();
  return text
    .split('\f')
    .slice(0, -1)
    .map((page) => page.replace(/\s+/g, ' '));
}

const start = (kind, { id }, language = 'en') =>
  plant.officer.call(paperApi.start, { body: { kind, language, hazardId: id } });

async function printed(kind, hazard, language?) {
  const { id } = await start(kind, hazard, language);
  await server.sweep();
  const file = await plant.officer.send(paperApi.file, { params: { id } });
  return pagesOf(Buffer.from(await file.arrayBuffer()));
}

test('a short notice is one page, with the date found and the deadlines that it had', async () => {
  const takenAt = new Date(server.clock.now() - DAY).toISOString();
  const media = [await plant.worker.photo({ takenAt })];
  const hazard = await plant.hazard('assigned', { media, lat: 31.230416, lng: 121.473701 });
  await move(plant.head, 'plan', hazard, { plan: { cause: 'No space', measures: 'New racks' } });
  await move(plant.head, 'regrade', hazard, { level: 'major', reason });
  server.clock.advance(4 * DAY);
  await move(plant.head, 'extend', hazard, { deadline: '2027-04-01', reason });
  expect(await printed('notice', hazard, 'zh')).toHaveLength(1);
  const [page, ...more] = await printed('notice', hazard);
  expect(more).toEqual([]);
  expect(page).toMatch(/Date found 2027-03-09 \S+ Report received 2027-03-10/);
  expect(page).toContain('Deadline 2027-04-01 Default deadline 2027-03-13');
  expect(page).toContain('Missed deadlines 2027-03-13');
  expect(page).toContain('Deadline set by Hugh Head');
});

test('the cost is that of every attempt, and each alert says what it was about', async () => {
  const hazard = await plant.hazard('rectifying');
  await rectify(plant.rectifier, hazard, 1200.1);
  await move(plant.officer, 'reject', hazard, { reason });
  await rectify(plant.rectifier, hazard, 80.2);
  await accept(plant.officer, hazard);
  const total =
    'Total cost ¥1,280.30 Rectification 1 · ¥1,200.10 · Rejected Rectification 2 · ¥80.20 · Accepted';
  const [form, ...more] = await printed('acceptance', hazard);
  expect(more).toEqual([]);
  expect(form).toContain(total);
  expect(form).toMatch(/Before · A-1 .* After · B2-1/);
  const dossier = (await printed('dossier', hazard)).join();
  expect(dossier).toContain(total);
  expect(dossier).toContain('Hugh Head · New hazard');
  expect(dossier).toContain('Ray Rectifier · Rectification rejected');
});

test("instructions keep their author's name until someone rewrites them", async () => {
  const hazard = await plant.hazard();
  const note = 'Move the pallets';
  await move(plant.officer, 'assign', hazard, { assigneeId: plant.rectifier.id, note });
  async function noticeAfterReassigning({ id }, more = {}) {
    server.clock.advance(HOUR);
    await move(plant.head, 'reassign', hazard, { assigneeId: id, reason, ...more });
    return (await printed('notice', hazard)).join();
  }
  const kept = /Move the pallets Instructions by Olive Officer · \S+ \S+ Issued by Hugh Head/;
  expect(await noticeAfterReassigning(plant.worker)).toMatch(kept);
  expect(await noticeAfterReassigning(plant.rectifier, { note })).toMatch(kept);
  expect(await noticeAfterReassigning(plant.worker, { note: 'Build racks' })).toContain(
    'Build racks Issued by Hugh Head',
  );
  expect(await noticeAfterReassigning(plant.rectifier, { note: '' })).toContain(
    'for acceptance. Issued by Hugh Head',
  );
});

test('a dismissed hazard has no pending attempt and nothing to sign', async () => {
  const hazard = await plant.hazard('awaiting_acceptance');
  await move(plant.head, 'dismiss', hazard, { reason });
  const { rectifications } = await detail(plant.head, hazard);
  expect(rectifications).toMatchObject([{ verdict: 'void', verdictByName: null }]);
  for (const kind of ['notice', 'acceptance']) {
    await expect(start(kind, hazard)).rejects.toMatchObject({ code: 'paper_not_due' });
  }
  expect((await printed('dossier', hazard)).join()).toContain('Result Void');
  expect(await verifyRecord(server.services, plant.orgId, {})).toMatchObject({ finding: null });
});

test('no form sets a signature under a forged fact', async () => {
  const own = await createPlant(server);
  const { id: hazardId } = await own.hazard('closed');
  const attempts = server.db.updateTable('rectifications').where('hazardId', '=', hazardId);
  await attempts.set({ verdictByName: 'Someone Else' }).execute();
  for (const kind of ['dossier', 'notice', 'acceptance']) {
    const body = { kind, language: 'en', hazardId };
    const { id } = await own.officer.call(paperApi.start, { body });
    await server.sweep();
    expect(JSON.stringify(await own.officer.call(paperApi.get, { params: { id } }))).toMatch(
      /failed.*Someone Else/,
    );
  }
});

test('a signature shares a page with its verdict, wherever the verdict falls', async () => {
  const pages = new Pages('Riverside Works', 'Acceptance form', 'H-2027-0001');
  const counts = Array.from({ length: 50 }, (_, index) => index + 1);
  for (const count of counts) {
    const opinion = `opinion-${count}.${'\nmore'.repeat(count)}`;
    pages.signed(
      {
        heading: 'Verdict',
        words: [['Opinion', opinion]],
        decision: [['Result', `result-${count}.`]],
      },
      () => pages.pictures([{ jpeg: null, caption: `signature-${count}.` }], SIGNATURE_HEIGHT),
    );
  }
  const texts = pagesOf(await pages.finish(''));
  for (const count of counts) {
    const page = texts.find((text) => text.includes(`signature-${count}.`));
    expect(page).toContain(`result-${count}.`);
    if (count <= 30) expect(page).toContain(`opinion-${count}.`);
  }
});
