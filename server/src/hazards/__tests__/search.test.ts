import { hazardApi } from '@safety/domain/hazards/api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { system } from '../../audit/author';
import { emit } from '../../platform/events';

let server, plant;
const hazards = [];

const reminders = ({ id }, count, note) =>
  server.services.commit(
    Array.from({ length: count }, () =>
      emit('hazard.remind', {
        author: system(plant.orgId, 0),
        entityId: id,
        subject: '',
        detail: { note },
      }),
    ),
  );

// The oldest hazard has the newest matches, and enough of them to hide the others' for a while.
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
  for (const title of ['a', 'b 氨 酸', 'c', 'd 氨 酸']) {
    hazards.push(await plant.hazard('reported', { title }));
  }
  await reminders(hazards[0], 1200, '氨');
  hazards.push(await plant.hazard('reported', { title: 'e 氨 酸' }));
  await reminders(hazards[0], 6100, '酸');
});
afterAll(() => server.close());

test.each(['氨', '酸'])('a search for %s pages in the order of the list', async (q) => {
  let [titles, cursor] = ['', undefined];
  do {
    const page = await plant.leader.call(hazardApi.list, { query: { q, limit: 2, cursor } });
    titles += page.items.map(({ title }) => title[0]).join('');
    cursor = page.next;
  } while (cursor);
  expect(titles).toBe('edba');
});
