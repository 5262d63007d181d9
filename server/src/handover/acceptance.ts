import { OPEN_STATES } from '@safety/domain/hazards/model';
import { workedOn } from '@safety/domain/hazards/moves';
import { type Directory, managersOf, type Member } from '@safety/domain/organisations/directory';

import { factsOf, type HazardRow } from '../hazards/views';
import type { Database } from '../platform/db/tables';

export type AcceptanceCheck = (hazard: HazardRow) => boolean;

/** Tells whether a hazard has a manager who did none of its work. */
export function acceptanceCheck(directory: Directory, now: number): AcceptanceCheck {
  const known = new Map<string | null, Member[]>();
  return (hazard) => {
    const { departmentId } = hazard;
    const managers = known.get(departmentId) ?? managersOf(directory, departmentId, now);
    known.set(departmentId, managers);
    const facts = factsOf(hazard);
    return managers.some(({ userId }) => !workedOn(facts, userId));
  };
}

/** Other people's hazards that only the leaver could have accepted. */
export async function hazardsRelyingOn(
  db: Database,
  leaverId: string,
  { before, after }: { before: Directory; after: Directory },
  now: number,
): Promise<HazardRow[]> {
  const others = await db
    .selectFrom('hazards')
    .selectAll()
    .where('orgId', '=', before.organisation.id)
    .where('state', 'in', OPEN_STATES)
    .where('assigneeId', '!=', leaverId)
    .execute();
  const [could, can] = [acceptanceCheck(before, now), acceptanceCheck(after, now)];
  return others.filter((hazard) => could(hazard) && !can(hazard));
}
