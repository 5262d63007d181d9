import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MINUTE } from '@safety/domain/common/time';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';

import { createInstallation, startServer } from '../../__tests__/support/server';
import { restoreBackup } from '../../backup/restore';
import { coreSettings } from '../../platform/settings';
import { verifyRecord } from '../../records/verify/record';

// A backup that release 0.1.0 wrote. Never regenerate it. Its chain is the officer (4 hours),
// the other head (8), the leader (2) and the admin. The chain last heard of the unassigned hazard
// 180 minutes before, of the late one 120, of the cleared warning 30 and of the live alarm 3.
const BACKUP = join(import.meta.dirname, 'mid-escalation');
const then = JSON.parse(readFileSync(join(BACKUP, 'answers.json'), 'utf8'));
const nameIn = (names, id) => Object.keys(names).find((name) => names[name] === id);

test('work that was climbing in the last release goes on from its level, and tells nobody twice', async () => {
  const installation = await createInstallation();
  onTestFinished(installation.destroy);
  await restoreBackup(coreSettings.parse(installation.env), pino({ level: 'silent' }), BACKUP);
  const server = await startServer({ installation, now: then.now });
  onTestFinished(() => server.close());
  const { db, clock } = server;
  const ids = Object.values<string>(then.ids);

  const notices = () =>
    db
      .selectFrom('alerts')
      .selectAll()
      .where('channel', '=', 'push')
      .where('subjectId', 'in', ids)
      .execute();
  const seen = new Set((await notices()).map(({ id }) => id));
  async function toldAt(minutes: number) {
    clock.set(then.now + minutes * MINUTE);
    await server.sweep();
    const fresh = (await notices()).filter(({ id }) => !seen.has(id));
    fresh.forEach(({ id }) => seen.add(id));
    return fresh
      .map((row) => [nameIn(then.ids, row.subjectId), row.event, nameIn(then.people, row.userId)])
      .map((words) => words.join(' '))
      .sort();
  }
  async function levels() {
    const of = (table) => db.selectFrom(table).select(['id', 'escalationLevel']);
    const rows = await of('hazards')
      .unionAll(of('alarms').where('id', 'in', ids))
      .execute();
    return Object.fromEntries(rows.map((row) => [nameIn(then.ids, row.id), row.escalationLevel]));
  }

  expect(await toldAt(0)).toEqual([]);
  expect(await levels()).toEqual({ unassigned: 3, late: 1, warning: 1, critical: 1 });
  expect(await toldAt(2)).toEqual(['critical escalated leader']);
  expect(await toldAt(7)).toEqual(['critical escalated admin']);
  expect(await toldAt(30)).toEqual(['warning escalated leader']);
  expect(await toldAt(90)).toEqual(['critical reminder admin', 'warning escalated admin']);

  // The alarm that is still live is brought up again each time.
  const others = async (minutes) =>
    (await toldAt(minutes)).filter((line) => line !== 'critical reminder admin');
  expect(await others(359)).toEqual([]);
  expect(await others(360)).toEqual(['late escalated leader']);
  expect(await others(480)).toEqual(['late escalated admin']);
  expect(await others(1020)).toEqual([
    'dueRound round_overdue head',
    'dueRound round_overdue worker',
  ]);
  expect(await others(1260)).toEqual(['unassigned reminder admin']);
  expect(await levels()).toEqual({ unassigned: 3, late: 3, warning: 3, critical: 3 });
  expect(await verifyRecord(server.services, then.orgId, {})).toMatchObject({ finding: null });
});
