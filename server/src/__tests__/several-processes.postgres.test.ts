import { DAY } from '@safety/domain/common/time';
import { expect, onTestFinished, test } from 'vitest';

import { startSmsReceiver } from '../alerts/__tests__/support/sms-receiver';
import { createTemplate } from '../inspections/__tests__/support';
import { command } from './support/command';
import { expectAllKept, startReporting } from './support/load';
import { startNginx } from './support/nginx';
import { createPlant } from './support/plant';
import { createInstallation, startServer } from './support/server';

/** A zone where it is about noon, so that no day ends while the real clock runs. */
function zoneAtNoon() {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

test('three processes behind nginx lose and double nothing when one is killed', async (context) => {
  const installation = await createInstallation();
  onTestFinished(installation.destroy);
  const gateway = await startSmsReceiver();
  onTestFinished(gateway.close);

  // All three start with the same rounds to back-fill and the same hazard to escalate.
  const observer = await startServer({ installation, now: Date.now() - 3 * DAY });
  const plant = await createPlant(observer, { timeZone: zoneAtNoon() });
  await createTemplate(plant, { dueTime: '23:59' });
  const neglected = await plant.hazard();
  await observer.sweep();
  observer.clock.set(Date.now());
  await plant.worker.photo();
  await observer.workforce.stop();
  onTestFinished(() => observer.close());

  const processes = [1, 2, 3].map(() =>
    command(['serve'], { ...installation.env, ...gateway.env }),
  );
  onTestFinished(() => Promise.all(processes.map((each) => each.stop())));
  const urls = await Promise.all(processes.map((each) => each.printed(/running at (\S+)/)));
  const load = startReporting((await startNginx(context, urls)).url, plant);
  await load.more(30);
  await processes[0].stop('SIGKILL');
  await load.more(30);
  const acknowledged = await load.stop();

  const { db } = observer;
  const [{ sha256 }] = await db
    .selectFrom('evidence')
    .selectAll()
    .where('ownerId', '=', neglected.id)
    .execute();
  await expectAllKept(observer, plant, [...acknowledged, { ...neglected, sha256 }]);
  expect(await db.selectFrom('tasks').select('periodStart').execute()).toHaveLength(4);
  const climbs = db.selectFrom('auditEvents').select('entityId').where('action', '=', 'escalate');
  expect(await climbs.execute()).toEqual([{ entityId: neglected.id }]);
  // A message cut off by the kill may be sent again, but never under another id.
  const sent = [...new Map(gateway.messages.map(({ id, to, text }) => [id, to + text])).values()];
  expect(sent.length).toBeGreaterThan(0);
  expect(new Set(sent).size).toBe(sent.length);
});
