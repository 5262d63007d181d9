import { HOUR } from '@safety/domain/common/time';
import { expect, onTestFinished, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { move } from '../../hazards/__tests__/support';
import { up } from '../../platform/db/migrations/210-alert-queue';
import type { Schema } from '../../platform/db/schema-builder';

test('messages that an older release left waiting are withdrawn if they are no longer true', async () => {
  const server = await startServer();
  onTestFinished(server.close);
  const { db } = server;
  const plant = await createPlant(server);
  const [neglected, passedOn] = [await plant.hazard(), await plant.hazard()];
  server.clock.advance(4 * HOUR);
  await server.sweep();
  const deadline = '2099-01-01';
  await move(plant.head, 'assign', passedOn, { assigneeId: plant.rectifier.id, deadline });
  await move(plant.head, 'reassign', passedOn, { assigneeId: plant.worker.id, reason: 'Nearer' });
  await server.scheduler.stop();
  await db.updateTable('alerts').set({ state: 'queued' }).execute();

  for (const column of ['outdated', 'triedAt']) {
    await db.schema.alterTable('alerts').dropColumn(column).execute();
  }
  await db.schema.alterTable('memberships').dropColumn('invitationExpiredAt').execute();
  await up(db as unknown as Schema);

  const texts = await db.selectFrom('alerts').selectAll().where('channel', '=', 'sms').execute();
  expect(texts).toContainEqual(
    expect.objectContaining({ subjectId: neglected.id, event: 'escalated', state: 'queued' }),
  );
  const withdrawn = texts.filter(({ state, outdated }) => state === 'withdrawn' && outdated);
  expect(
    withdrawn.map(({ subjectId, event, userId }) => [subjectId, event, userId]).sort(),
  ).toEqual([
    [passedOn.id, 'escalated', plant.admin.id],
    [passedOn.id, 'hazard_assigned', plant.rectifier.id],
  ]);
});
