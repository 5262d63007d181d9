import fc from 'fast-check';
import { expect, test } from 'vitest';

import { figuresOf, sumOfFigures } from '../figures';
import { levelAndPlanAt } from '../level-and-plan';

// Few instants, so that steps often fall on the edge of a period.
const instant = fc.integer({ min: 0, max: 12 });
const sorted = (times) => times.sort((a, b) => a - b);
const flip = (level) => (level === 'major' ? 'general' : 'major');

const life = fc.record({
  level: fc.constantFrom('general', 'major'),
  times: fc.array(instant, { minLength: 1, maxLength: 7 }).map(sorted),
  steps: fc.array(fc.constantFrom('regrade', 'rectify', 'closed', 'dismissed'), { minLength: 6 }),
});

/** The hazard and its events, as they are stored just before `now`. */
function storedAt({ level, times: [createdAt, ...times], steps }, now) {
  const hazard = { createdAt, closedAt: null, state: 'rectifying' as const, level, attempts: [] };
  const history = [];
  for (const [index, at] of times.entries()) {
    const step = steps[index];
    if (at >= now || hazard.closedAt !== null) break;
    if (step === 'rectify') hazard.attempts.push({ submittedAt: at, costFen: 10 ** index });
    else if (step !== 'regrade') Object.assign(hazard, { state: step, closedAt: at });
    else {
      history.push({ at: new Date(at).toISOString(), detail: { before: { level: hazard.level } } });
      hazard.level = flip(hazard.level);
    }
  }
  return { hazard, history };
}

function count(lived, start, end, wanted?, now = Infinity) {
  const { hazard, history } = storedAt(lived, now);
  const [atStart, atEnd] = [start, end].map((at) => levelAndPlanAt(hazard, history, at).level);
  return figuresOf(hazard, { start, end }, wanted && { wanted, atStart, atEnd });
}

const level = fc.constantFrom(undefined, 'general', 'major');
const edges = fc.tuple(instant, instant, instant).map(sorted);

test('two periods add up to the one that covers both', () => {
  fc.assert(
    fc.property(life, edges, level, (lived, [start, middle, end], wanted) => {
      const [first, second] = [
        count(lived, start, middle, wanted),
        count(lived, middle, end, wanted),
      ];
      const whole = count(lived, start, end, wanted);
      expect(second.carriedIn).toBe(first.carriedOut);
      expect(whole).toMatchObject({
        carriedIn: first.carriedIn,
        reported: first.reported + second.reported,
        fixed: first.fixed + second.fixed,
        carriedOut: second.carriedOut,
        dismissed: first.dismissed + second.dismissed,
        ...(wanted ? {} : { cost: first.cost + second.cost }),
      });
    }),
    { numRuns: 2000 },
  );
});

test('the levels add up, and found is what was received', () => {
  fc.assert(
    fc.property(life, edges, (lived, [start, , end]) => {
      const all = count(lived, start, end);
      const levels = ['general', 'major'].map((wanted) => count(lived, start, end, wanted));
      expect(sumOfFigures(levels)).toEqual(all);
      const [createdAt] = lived.times;
      expect(all.reported).toBe(Number(start <= createdAt && createdAt < end));
      expect(all.carriedIn + all.reported - all.dismissed - all.fixed).toBe(all.carriedOut);
      expect(Math.min(...levels.flatMap(Object.values))).toBeGreaterThanOrEqual(0);
    }),
    { numRuns: 2000 },
  );
});

test('nothing that happens after a period changes its figures', () => {
  fc.assert(
    fc.property(life, edges, level, (lived, [start, end, later], wanted) => {
      expect(count(lived, start, end, wanted, later)).toEqual(
        count(lived, start, end, wanted, end),
      );
    }),
    { numRuns: 2000 },
  );
});
