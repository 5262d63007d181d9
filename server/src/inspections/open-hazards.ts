import { oversees } from '@safety/domain/accounts/access';
import { notFound } from '@safety/domain/common/refusal';
import { DAY } from '@safety/domain/common/time';
import type { OpenHazard } from '@safety/domain/hazards/views';

import { openHazards } from '../hazards/open-hazards';
import { inBranch } from '../organisations/department-groups';
import type { Database } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import { loadTemplate, openableTasks } from './queries';
import { fieldsOf } from './views';
import { goesToCaller } from './walks';

/** Between two rounds, last week's walker is the one whose phone must be ready for the next. */
const STILL_A_WALKER = 7 * DAY;

/** For those who walk a template's rounds, whichever department they are from. */
export async function hazardsOnRoute(
  db: Database,
  caller: Caller,
  templateId: string,
): Promise<OpenHazard[]> {
  const fields = fieldsOf(await loadTemplate(db, caller.orgId, templateId));
  // A round that has begun keeps its place when the template is edited.
  const places = await openableTasks(db, caller)
    .select(['areaId', 'departmentId'])
    .distinct()
    .where('templateId', '=', templateId)
    .where((eb) => eb('state', '=', 'overdue').or('overdueAt', '>', caller.now - STILL_A_WALKER))
    .execute();
  if (goesToCaller(caller, fields) || oversees(caller, fields.departmentId)) {
    places.push(fields);
  }
  if (places.length === 0) throw notFound();
  return openHazards(db, caller, (eb) =>
    eb.or(
      places.map(({ areaId, departmentId }) =>
        areaId ? eb('areaId', '=', areaId) : inBranch(caller.directory, departmentId),
      ),
    ),
  );
}
