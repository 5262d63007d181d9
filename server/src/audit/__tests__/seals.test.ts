import { afterAll, beforeAll, expect, test } from 'vitest';

import { createOrganisation } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { proofHolds } from '../chain';
import { latestSeal, proveEvents, signingKey } from '../seals';
import { sealedIds, someEvent, storedIds } from './sealing';

let server, orgId;
beforeAll(async () => {
  server = await startServer();
  ({ orgId } = await createOrganisation(server));
});
afterAll(() => server.close());

test('a backlog is sealed in order, and an idle record gains no seal', async () => {
  await server.services.commit(
    Array.from({ length: 1100 }, (_, n) => someEvent(orgId, `Area ${n}`)),
  );
  await server.sweep();
  const head = await latestSeal(server.db, orgId);
  expect(await sealedIds(server.db)).toEqual(await storedIds(server.db));
  await server.sweep();
  expect(await latestSeal(server.db, orgId)).toEqual(head);
});

test('a proof holds for its event only, and tells nothing of its neighbours', async () => {
  await server.services.commit([someEvent(orgId, 'Wanted'), someEvent(orgId, 'Private')]);
  const [proof] = await proveEvents(server.services, orgId, [(await storedIds(server.db)).at(-2)]);
  const { publicKey } = await signingKey(server.services);
  expect(await proofHolds(proof, publicKey)).toBe(true);
  expect(JSON.stringify(proof)).not.toContain('Private');
  const forged = { ...proof, event: { ...proof.event, subject: 'Other' } };
  expect(await proofHolds(forged, publicKey)).toBe(false);
  expect(await proofHolds({ ...proof, digests: proof.digests.slice(0, 1) }, publicKey)).toBe(false);
  expect(await proofHolds(proof, 'another key')).toBe(false);
});
