import { randomUUID } from 'node:crypto';

import { defaultDeadline } from '@safety/domain/hazards/model';
import { acceptorsOf, type HazardFacts } from '@safety/domain/hazards/moves';
import { nobodyToAcceptOwnFix, notFixableOnTheSpot } from '@safety/domain/hazards/refusals';
import type { NewHazard } from '@safety/domain/hazards/report';
import type { Hazard } from '@safety/domain/hazards/views';

import { attachOrPromise } from '../evidence/promises';
import { guardAssignee } from '../organisations/assignee-guards';
import type { Outcome } from '../platform/db/writes';
import type { Caller } from '../platform/http/caller';
import type { Platform } from '../platform/services';
import { applyMove, checkMove, type Effect } from './apply-move';
import { attachTarget, attemptEffect } from './effects';
import { todayFor } from './follow-up-effects';
import { UNSET_COLUMNS } from './tables';
import type { HazardRow } from './views';

type Found = Pick<HazardRow, 'id' | 'level' | 'source' | 'departmentId'>;

/**
 * Checks a reporter's own fix. Returns the moves that take the new hazard to awaiting acceptance.
 * They are the ordinary ones, so the record, the figures and the rule against accepting one's own
 * work need no special case.
 */
export async function fixOnTheSpot(
  platform: Platform,
  caller: Caller,
  found: Found,
  fix: NonNullable<NewHazard['fix']>,
): Promise<(reported: HazardRow) => Outcome<Hazard>> {
  const { directory, userId, now } = caller;
  if (found.level !== 'general' || found.source === 'grid') throw notFixableOnTheSpot();
  const facts: HazardFacts = {
    ...found,
    ...UNSET_COLUMNS,
    state: 'assigned',
    assigneeId: userId,
    rectifierIds: [],
  };
  if (acceptorsOf(directory, facts, now).length === 0) throw nobodyToAcceptOwnFix();
  const id = randomUUID();
  const files = await attachOrPromise(platform, caller, fix, attachTarget(caller, found, id));
  const guard = guardAssignee(caller, userId);
  const latest = defaultDeadline(found.level, todayFor(caller));

  function step(
    was: HazardRow,
    move: 'assign' | 'start' | 'rectify',
    effect: Effect,
  ): ReturnType<typeof applyMove> {
    return applyMove(caller, was, move, {
      ...effect,
      set: { ...effect.set, state: checkMove(was, move) },
      detail: { ...effect.detail, onTheSpot: true },
    });
  }

  return (reported) => {
    // Nobody gives themselves more time, as they would with an ordered deadline that they typed.
    const deadline = reported.deadline < latest ? reported.deadline : latest;
    const assigned = step(reported, 'assign', {
      set: { assigneeId: userId, assignerId: userId, deadline, originalDeadline: deadline },
      writes: [guard],
    });
    const started = step(assigned.row, 'start', {});
    const attempt = attemptEffect(caller, started.row, { ...fix, id }, files);
    const { writes, answer } = step(started.row, 'rectify', attempt);
    return { writes: [...assigned.writes, ...started.writes, ...writes], answer };
  };
}
