import { emergencyApi as api } from '@safety/domain/emergency/api';
import { expect, onTestFinished, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createOrganisation } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { emergencyContactsOf } from '../emergency';

test('the page takes any number that can be dialled, and no edit overwrites another unseen', async () => {
  const server = await startServer();
  onTestFinished(() => server.close());
  const [admin, other] = [await createOrganisation(server), await createOrganisation(server)];
  const save = (phones, version, plan = 'Walk.\n\n<b>Do not</b> run.') =>
    admin.call(api.set, {
      body: { contacts: phones.map((phone) => ({ name: 'Gate', phone })), plan, version },
    });
  for (const phone of ['', '12', 'ask Wang', '*21*138#', '119;x']) {
    await refused(save([phone], 0), 400, 'invalid_input');
  }
  const saved = await save(['119', '(0510) 8888-0000,12', '+86 138 0013 8000', '１２０'], 0);
  await refused(save([], 0), 409, 'conflict');
  expect(await admin.call(api.get)).toEqual(saved);
  expect(await emergencyContactsOf(server.db, admin.orgId)).toEqual(saved.contacts);
  expect(await other.call(api.get)).toEqual({ contacts: [], plan: '', version: 0 });

  const results = await Promise.allSettled([save([], 1, 'One'), save([], 1, 'Two')]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
