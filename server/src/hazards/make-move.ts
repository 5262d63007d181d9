import type { HazardMove } from '@safety/domain/hazards/moves';
import type { Hazard } from '@safety/domain/hazards/views';

import type { Services } from '../organisations/directories';
import type { Outcome } from '../platform/db/writes';
import type { Caller } from '../platform/http/caller';
import { applyMoveAndTellGrid, checkMove, type MoveInput } from './apply-move';
import { EFFECTS } from './effects';
import type { HazardRow } from './views';

export type MoveBody<M extends HazardMove> = MoveInput<M>['body'] & { version?: number };

/** Decides a move, for someone whose right to make it has been checked. */
export async function makeMove<M extends HazardMove>(
  services: Services,
  caller: Caller,
  hazard: HazardRow,
  move: M,
  body: MoveBody<M>,
  { inBatch = false } = {},
): Promise<Outcome<Hazard>> {
  const state = checkMove(hazard, move, body.version);
  const effect = await EFFECTS[move]({ platform: services, caller, hazard, body });
  return applyMoveAndTellGrid(services, caller, hazard, move, {
    ...effect,
    inBatch,
    set: { ...effect.set, state },
  });
}
