import { DAY, dayOf, endOfDay, HOUR, MINUTE } from '@safety/domain/common/time';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { START, startServer } from '../../__tests__/support/server';
import { alertsAbout, move, rowOf, setChain } from './support';

const ZONE = 'Asia/Shanghai';
const reason = 'Because';

let server, plant;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterAll(() => server.close());

const minutes = (least, most) => fc.integer({ min: least, max: most }).map((n) => n * MINUTE);
const lives = fc.record({
  waits: fc.array(fc.integer({ min: 1, max: 30 }), { maxLength: 4 }),
  level: fc.constantFrom('general', 'major'),
  steps: fc.array(
    fc.record({
      after: fc.oneof(minutes(0, 5), minutes(60, 600), minutes(1200, 6000)),
      act: fc.constantFrom(
        ...Array(10).fill(null),
        'assign',
        'assign',
        'extend',
        'extend',
        'dismiss',
      ),
      days: fc.integer({ min: 0, max: 3 }),
    }),
    { minLength: 6, maxLength: 14 },
  ),
});

/** Makes the move at the same moment as a sweep. One that the rules refuse changes nothing. */
async function race(hazard, { act, days }) {
  const deadline = dayOf(server.clock.now() + days * DAY, ZONE);
  const body = { assigneeId: plant.rectifier.id, deadline, reason };
  const refusal = (error) => expect(error.status).toBeLessThan(500);
  await Promise.all([act && move(plant.leader, act, hazard, body).catch(refusal), server.sweep()]);
}

test('levels never fall, never outrun the chain, and nothing follows closure', async () => {
  const chain = [plant.otherHead, plant.bystander, plant.author, plant.admin];
  let climbs = 0;
  await fc.assert(
    fc.asyncProperty(lives, async ({ waits, level, steps }) => {
      server.clock.set(START);
      await setChain(plant, ...waits.map((hours, step) => [chain[step], hours]));
      const top = Math.max(1, waits.length - 1);
      const hazard = await plant.hazard('reported', { level });
      let was = await rowOf(server, hazard);
      for (const step of steps) {
        server.clock.advance(step.after);
        const now = server.clock.now();
        await race(hazard, step);
        const is = await rowOf(server, hazard);

        const overdueFrom = endOfDay(was.deadline, ZONE);
        const lastTold = was.escalatedAt ?? START;
        const atTop = was.escalationLevel === top;
        const wait = atTop ? DAY : (waits[was.escalationLevel] ?? 4) * HOUR;
        const neglected = was.state === 'reported' || now >= overdueFrom;
        const newlyOverdue = !atTop && now >= overdueFrom && lastTold < overdueFrom;
        const owed =
          was.state !== 'dismissed' && neglected && (now - lastTold >= wait || newlyOverdue);
        const told = is.escalatedAt !== was.escalatedAt;
        // A person's move may rightly get in first, but nothing else excuses the sweep.
        if (told || !step.act) expect(told).toBe(owed);
        expect(is.escalationLevel).toBe(was.escalationLevel + Number(told && !atTop));
        if (is.state === 'dismissed') {
          const alerts = await alertsAbout(server, hazard);
          const late = alerts.filter(
            ({ state, createdAt }) => state === 'queued' || createdAt > is.closedAt,
          );
          expect(late.filter(({ event }) => ['escalated', 'reminder'].includes(event))).toEqual([]);
        }
        climbs += Number(told);
        was = is;
      }
      if (was.state !== 'dismissed') await move(plant.leader, 'dismiss', hazard, { reason });
    }),
    { seed: 20270106, numRuns: 25 },
  );
  expect(climbs).toBeGreaterThan(10);
});
