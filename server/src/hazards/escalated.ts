import { oversees } from '@safety/domain/accounts/access';
import { type HazardActor, type HazardMove, movesOpenTo } from '@safety/domain/hazards/moves';
import { chainOf } from '@safety/domain/organisations/directory';
import type { Expression, SqlBool } from 'kysely';

import { subjectsAlertedTo } from '../alerts/queue';
import type { Database } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import type { HazardQuery } from './access';
import { factsOf, type HazardRow } from './views';

/** The ids of whatever reached the caller by way of the chain, as a subquery. */
export function escalatedTo(db: Database, caller: Caller): ReturnType<typeof subjectsAlertedTo> {
  const { directory } = caller;
  const withOwnChain = [...directory.departments.keys()].filter(
    (id) => chainOf(directory, id) !== directory.chain,
  );
  return subjectsAlertedTo(db, caller).where((eb) => {
    const reachedFirstStep = (departmentId: string | null): Expression<SqlBool> => {
      const firstStep = chainOf(directory, departmentId)[0]?.userId ?? '';
      return eb.or([eb('userId', '=', firstStep), eb('standsInFor', '=', firstStep)]);
    };
    const elsewhere = withOwnChain.map((id) => eb('departmentId', 'is distinct from', id));
    return eb.or([
      eb('event', 'in', ['escalated', 'reminder']),
      // Step 1 hears of a major hazard before any escalation.
      eb.and([
        eb('event', 'in', ['major_hazard_reported', 'hazard_upgraded']),
        eb.or([
          eb.and([...elsewhere, reachedFirstStep(null)]),
          ...withOwnChain.map((id) => eb('departmentId', '=', id).and(reachedFirstStep(id))),
        ]),
      ]),
    ]);
  });
}

/** The caller as this hazard's rules see them. */
export async function actorOn(
  db: Database,
  caller: Caller,
  hazard: HazardRow,
): Promise<HazardActor> {
  if (oversees(caller, hazard.departmentId)) return caller;
  const alert = await escalatedTo(db, caller).where('subjectId', '=', hazard.id).executeTakeFirst();
  return { ...caller, escalatedTo: alert !== undefined };
}

/** Of a few hazards, those on which the caller can make the move now. */
export async function openToCaller(
  db: Database,
  caller: Caller,
  move: HazardMove,
  candidates: HazardQuery,
): Promise<HazardRow[]> {
  const open: HazardRow[] = [];
  for (const hazard of await candidates.selectAll().execute()) {
    const moves = movesOpenTo(factsOf(hazard), await actorOn(db, caller, hazard));
    if (moves.includes(move)) open.push(hazard);
  }
  return open;
}
