import { Refusal } from '../common/refusal';
import { type HazardFacts, stateAfter, workedOn } from '../hazards/moves';
import { ownWork } from '../hazards/refusals';

/** What an enterprise may not do to a hazard that a grid officer raised. */
export const GRID_MOVES = ['regrade', 'dismiss'] as const;
export type GridMove = (typeof GRID_MOVES)[number];

export interface Officer {
  userId: string;
  /** The hazard's enterprise is in one of their cells. */
  inCharge: boolean;
}

export function objectionToOfficer(hazard: HazardFacts, officer: Officer): Refusal | null {
  if (hazard.source === 'grid' && officer.inCharge) {
    return workedOn(hazard, officer.userId) ? ownWork() : null;
  }
  return new Refusal(403, 'not_raised_in_cell', {
    zh: '网格员只能降级或撤销本网格内由网格员上报的隐患。',
    en: 'You can downgrade or dismiss only what a grid officer raised in your own cells.',
  });
}

export function movesOpenToOfficer(hazard: HazardFacts, officer: Officer): GridMove[] {
  if (objectionToOfficer(hazard, officer)) return [];
  return GRID_MOVES.filter(
    (move) => stateAfter(move, hazard.state) && (move === 'dismiss' || hazard.level === 'major'),
  );
}
