import fc from 'fast-check';
import { expect, test } from 'vitest';

import { ROLES } from '../../accounts/roles';
import { HAZARD_LEVELS, HAZARD_SOURCES, HAZARD_STATES, isOpen } from '../model';
import { HAZARD_MOVES, movesOpenTo, stateAfter } from '../moves';

const userId = fc.constantFrom('a', 'b', 'c');
const actor = fc.record({
  userId,
  roles: fc.subarray([...ROLES], { minLength: 1 }),
  departmentId: fc.constantFrom('shop', 'store', null),
  now: fc.constant(2),
  headOf: fc.subarray(['shop', 'store']),
});
const step = fc.record({ actor, choice: fc.nat(), assigneeId: userId });
const start = fc.record({
  level: fc.constantFrom(...HAZARD_LEVELS),
  source: fc.constantFrom(...HAZARD_SOURCES),
});

/** Lets random people make whichever moves the rules offer them. */
function play(first, steps) {
  let hazard = {
    ...first,
    state: 'reported',
    departmentId: 'shop',
    assigneeId: null,
    rectifierIds: [],
    askedDeadline: null,
    nudgedAt: null,
    recheckAt: 1,
    recheckResult: null,
  };
  return steps.flatMap(({ actor: by, choice, assigneeId }) => {
    const offered = movesOpenTo(hazard, by);
    // Dismissal ends the story, so it is taken only now and then.
    const likely = offered.filter((each) => each !== 'dismiss' || choice % 7 === 0);
    const move = likely[choice % likely.length];
    if (!move) return [];
    const was = hazard;
    hazard = { ...was, state: stateAfter(move, was.state) };
    if (move.endsWith('assign')) hazard.assigneeId = assigneeId;
    if (move === 'rectify') hazard.rectifierIds = [...was.rectifierIds, by.userId];
    if (move === 'regrade') hazard.level = was.level === 'major' ? 'general' : 'major';
    if (move === 'ask_time') hazard.askedDeadline = '2028-01-01';
    if (move === 'refuse_time') hazard.askedDeadline = null;
    return { move, by, was, is: hazard };
  });
}

test('whatever people try, a hazard closes only by an independent manager after an attempt', () => {
  const seen = new Set();
  fc.assert(
    fc.property(start, fc.array(step, { minLength: 30, maxLength: 80 }), (first, steps) => {
      for (const { move, by, was, is } of play(first, steps)) {
        seen.add(move);
        const holds = (...roles) => roles.some((role) => by.roles.includes(role));
        const isAssignee = by.userId === was.assigneeId;
        const isManager = holds('safety_officer', 'leader', 'admin') || by.headOf.includes('shop');
        expect(isOpen(was.state) || ['disclose', 'recheck'].includes(move)).toBe(true);
        if (['start', 'rectify', 'ask_time'].includes(move)) expect(isAssignee).toBe(true);
        else expect(isManager || (move === 'plan' && isAssignee)).toBe(true);
        if (
          [
            'accept',
            'reject',
            'extend',
            'regrade',
            'dismiss',
            'nudge',
            'refuse_time',
            'recheck',
          ].includes(move)
        )
          expect(isAssignee).toBe(false);
        if (is.state === 'closed' && was.state !== 'closed') {
          expect([move, was.state]).toEqual(['accept', 'awaiting_acceptance']);
          expect(was.rectifierIds.length).toBeGreaterThan(0);
          expect(was.rectifierIds).not.toContain(by.userId);
        }
        const lowered = move === 'dismiss' || (was.level === 'major' && is.level === 'general');
        if (lowered) expect(was.source).not.toBe('grid');
        if (lowered && was.level === 'major') expect(holds('leader', 'admin')).toBe(true);
      }
    }),
    { seed: 20270106, numRuns: 400 },
  );
  expect([...seen, 'comment'].sort()).toEqual([...HAZARD_MOVES].sort());
});

test('states change only along the documented path', () => {
  const changes = HAZARD_STATES.flatMap((state) =>
    HAZARD_MOVES.filter(
      (move) => move !== 'dismiss' && (stateAfter(move, state) ?? state) !== state,
    ).map((move) => `${state} ${move} ${stateAfter(move, state)}`),
  );
  expect(changes).toEqual([
    'reported assign assigned',
    'assigned start rectifying',
    'rectifying rectify awaiting_acceptance',
    'rectifying reassign assigned',
    'awaiting_acceptance reject rectifying',
    'awaiting_acceptance accept closed',
  ]);
});
