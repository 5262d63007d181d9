import { afterAll, beforeAll, expect, test } from 'vitest';

import { createOrganisation } from '../../__tests__/support/plant';
import { createInstallation, startServer } from '../../__tests__/support/server';
import { applyWrites } from '../../platform/db/statements';
import { verifyRecord } from '../../records/verify/record';
import { proveEvents, sealPending } from '../seals';
import { sealedIds, someEvent, storedIds } from './sealing';

let installation, server, twin, orgId;
beforeAll(async () => {
  installation = await createInstallation();
  server = await startServer({ installation });
  twin = await startServer({ installation });
  ({ orgId } = await createOrganisation(server));
});
afterAll(() => Promise.all([server.close(), twin.close()]).then(installation.destroy));

test('two servers that write and seal at once seal each event once', async () => {
  await Promise.all(
    [server, twin, server, twin].map(async ({ services }) => {
      for (let repeat = 0; repeat < 10; repeat++) {
        await services.commit([someEvent(orgId, 'Busy')]);
        await sealPending(services, orgId);
      }
    }),
  );
  expect((await sealedIds(server.db)).sort((a, b) => a - b)).toEqual(await storedIds(server.db));
  expect((await verifyRecord(twin.services, orgId)).finding).toBeNull();
});

test('an event that commits after a later one is still sealed', async () => {
  const slow = await twin.db.startTransaction().execute();
  await applyWrites(slow, twin.services.keys, [someEvent(orgId, 'Slow')]);
  await server.services.commit([someEvent(orgId, 'Quick')]);
  await server.sweep();
  await slow.commit().execute();
  expect((await verifyRecord(server.services, orgId)).finding).toBeNull();
  await server.sweep();
  const [slowId, quickId] = (await storedIds(server.db)).slice(-2);
  expect((await sealedIds(server.db)).slice(-2)).toEqual([quickId, slowId]);
  expect((await verifyRecord(server.services, orgId)).finding).toBeNull();
  expect(await proveEvents(server.services, orgId, [slowId, quickId])).toHaveLength(2);
});
