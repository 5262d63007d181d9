import { expect, test } from 'vitest';

import { takeTurns } from '../turns';

const backlog = (orgId, count, urgent = 0) => ({ orgId, count, urgent });

function order(backlogs, turns) {
  const share = takeTurns();
  return Array.from({ length: turns }, () => [...share(backlogs, 1).keys()]).join('');
}

test('a flood of urgent messages leaves the others their turns', () => {
  expect(order([backlog('A', 99, 99), backlog('b', 99)], 6)).toBe('AbAbAb');
});

test('something urgent gets every other turn, however many are waiting', () => {
  const ordinary = ['a', 'b', 'c'].map((orgId) => backlog(orgId, 99));
  expect(order([...ordinary, backlog('D', 99, 99)], 6)).toBe('DaDbDc');
});

test('places that one organisation cannot fill go to another', () => {
  const shares = takeTurns()([backlog('a', 1), backlog('b', 99)], 10);
  expect(Object.fromEntries(shares)).toEqual({ a: 1, b: 9 });
});
