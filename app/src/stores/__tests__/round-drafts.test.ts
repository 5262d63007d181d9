import { checksOf } from '@safety/domain/checklists/checks';
import { renderHook } from '@testing-library/react-native';

import { marksOf } from '@/components/checklists/walk/draft-marks';
import { writeJson } from '@/lib/storage';

import { markHazard, ROUND_DRAFT_PREFIX, useRoundDrafts } from '../round-drafts';
import { selectScope, useSession } from '../session';

test('a round that 0.1.0 left half walked keeps each mark on its point, and can be finished', () => {
  const task = { id: 'round', checkPoints: ['Exits', 'Lamps', 'Exits'] };
  const marks = {
    0: { markedAt: 1000, hazard: null },
    2: { markedAt: 2000, hazard: { id: 'pallets', title: 'Pallets' } },
  };
  writeJson(ROUND_DRAFT_PREFIX + selectScope(useSession.getState()), {
    round: { task, startedAt: 0, scannedAt: null, marks },
  });

  markHazard('round', 1, { id: 'dark', title: 'Dark' });

  const draft = renderHook(() => useRoundDrafts(({ round }) => round)).result.current;
  expect(marksOf(checksOf(draft.task), draft.marks).marks).toMatchObject([
    { result: 'ok', markedAt: '1970-01-01T00:00:01.000Z' },
    { result: 'hazard', hazardId: 'dark' },
    { result: 'hazard', hazardId: 'pallets', markedAt: '1970-01-01T00:00:02.000Z' },
  ]);
});
