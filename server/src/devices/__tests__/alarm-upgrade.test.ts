import { SECOND, toIso } from '@safety/domain/common/time';
import { expect, onTestFinished, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { up } from '../../platform/db/migrations/200-alarm-peaks';
import type { Schema } from '../../platform/db/schema-builder';
import { addDevice } from './support';

const ADDED = {
  alarms:
    'firstValue peak peakAt bestValue heardAt quietAt direction peakSeverity alertSeverity'.split(
      ' ',
    ),
  organisations: ['criticalMinutes'],
};

test('an alarm from before peaks were kept takes the worst value that is still stored', async () => {
  const server = await startServer();
  onTestFinished(server.close);
  const { db, clock } = server;
  const plant = await createPlant(server);
  const thresholds = [{ type: 'oxygen', direction: 'below', raiseAt: 19.5, clearAt: 20 }];
  const device = await addDevice(server, plant, { thresholds });
  const start = clock.now();
  for (const [oxygen, gas] of [
    [19, 60],
    [15, 40],
    [18, 30],
  ]) {
    await device.read({ type: 'oxygen', value: oxygen });
    await device.alarm({ type: 'gas', value: gas });
    clock.advance(SECOND);
  }
  await device.alarm({ type: 'smoke', severity: 'warning' });
  const calledCleared = { activeType: null, clearedAt: clock.now(), clearCause: 'quiet' } as const;
  await db.updateTable('alarms').set(calledCleared).where('type', '=', 'smoke').execute();

  for (const [table, columns] of Object.entries(ADDED)) {
    for (const column of columns) await db.schema.alterTable(table).dropColumn(column).execute();
  }
  await up(db as unknown as Schema);

  expect(await device.alarms()).toMatchObject([
    { peak: null, peakSeverity: 'warning', quietAt: toIso(clock.now()) },
    { firstValue: 60, peak: 60, peakAt: toIso(start), value: 30, quietAt: null },
    { direction: 'below', firstValue: 19, peak: 15, peakAt: toIso(start + SECOND), value: 18 },
  ]);
});
