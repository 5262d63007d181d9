import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY, HOUR } from '../../common/time';
import { hoursUntilAlerted, nextEscalation, policyOf } from '../escalation';

const policy = policyOf({ criticalMinutes: 5 }, 'normal');
const waits = fc.array(fc.integer({ min: 1, max: 72 }), { minLength: 1, maxLength: 10 });
const ladderOf = (hours) => hours.map((afterHours, step) => ({ userIds: [step], afterHours }));

test("the editor's timetable is what then happens", () => {
  fc.assert(
    fc.property(waits, (hours) => {
      const ladder = ladderOf(hours);
      const neglect = { level: 0, escalatedAt: null, waitingSince: 0, overdueFrom: null };
      const heard = [];
      for (let next; !(next = nextEscalation(neglect, ladder, policy)).isReminder;) {
        heard[0] ??= next.at / HOUR;
        heard[next.chainStep.userIds[0]] = next.at / HOUR;
        Object.assign(neglect, { level: next.level, escalatedAt: next.at });
      }
      expect(hoursUntilAlerted(hours)).toEqual(heard);
    }),
  );
});

test('a missed deadline raises the level at once, but brings no reminder forward', () => {
  const neglect = { escalatedAt: 0, waitingSince: null, overdueFrom: HOUR };
  const ladder = ladderOf([4, 8, 8]);
  expect(nextEscalation({ ...neglect, level: 1 }, ladder, policy)).toMatchObject({
    at: HOUR,
    level: 2,
  });
  expect(nextEscalation({ ...neglect, level: 2 }, ladder, policy)).toMatchObject({
    at: DAY,
    level: 2,
  });
});
