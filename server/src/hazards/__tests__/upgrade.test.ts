import { DAY } from '@safety/domain/common/time';
import { expect, onTestFinished, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { up } from '../../platform/db/migrations/240-hazard-facts';
import { move, rowOf } from './support';

test('an upgrade dates stored hazards by their photos, and voids dismissed attempts', async () => {
  const server = await startServer();
  onTestFinished(() => server.close());
  const { db } = server;
  const plant = await createPlant(server);
  const now = server.clock.now();
  async function reportTaken(at) {
    const media = [await plant.worker.photo({ takenAt: new Date(at).toISOString() })];
    return plant.hazard('awaiting_acceptance', { media });
  }
  const [offline, wrongClock] = [await reportTaken(now - DAY), await reportTaken(0)];
  await move(plant.head, 'dismiss', offline, { reason: 'Not a hazard' });
  await db.updateTable('rectifications').set({ verdict: 'pending' }).execute();
  await db.schema.alterTable('hazards').renameColumn('foundAt', 'unused').execute();

  await up(db);

  expect((await rowOf(server, offline)).foundAt).toBe(now - DAY);
  expect((await rowOf(server, wrongClock)).foundAt).toBe(now);
  const attempts = db.selectFrom('rectifications').select(['hazardId', 'verdict']);
  expect(await attempts.orderBy('verdict').execute()).toEqual([
    { hazardId: wrongClock.id, verdict: 'pending' },
    { hazardId: offline.id, verdict: 'void' },
  ]);
});
