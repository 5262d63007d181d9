import { scopeOf } from '@safety/domain/accounts/access';
import type { auditApi } from '@safety/domain/audit/api';
import type { QueryOf } from '@safety/domain/common/endpoint';
import type { Page } from '@safety/domain/common/fields';
import { endOfDay, instantOn } from '@safety/domain/common/time';
import { branchOf } from '@safety/domain/organisations/directory';

import { findEvents } from '../audit/search';
import type { StoredEvent } from '../audit/stored-event';
import type { Database } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import { numberBelow, pageFrom } from '../platform/http/paging';

// Round numbers of hours, so that an open end of a range costs the index only a few terms.
const EARLIEST = 0;
const LATEST = 8 ** 7 * 3_600_000;

/** The chosen department and those beneath it, within the caller's scope. Undefined means all. */
export function departmentsInView(
  caller: Caller,
  departmentId: string | undefined,
): readonly string[] | undefined {
  const scope = scopeOf(caller);
  if (!departmentId) return scope === 'all' ? undefined : scope;
  const branch = branchOf(caller.directory, departmentId);
  return scope === 'all' ? branch : branch.filter((id) => scope.includes(id));
}

/** The events that the caller may read. */
export async function searchRecord<Item>(
  db: Database,
  caller: Caller,
  { sort, cursor, limit, departmentId, from, to, ...filter }: QueryOf<typeof auditApi.search>,
  view: (event: StoredEvent) => Item,
): Promise<Page<Item>> {
  const { timeZone } = caller.directory.organisation;
  const during: [number, number] = [
    from ? instantOn(from, timeZone) : EARLIEST,
    to ? endOfDay(to, timeZone) : LATEST,
  ];
  const criteria = {
    ...filter,
    departmentIds: departmentsInView(caller, departmentId),
    during: from || to ? during : undefined,
  };
  const start =
    sort === 'time' ? { above: cursor ? numberBelow(cursor) : 0 } : { below: numberBelow(cursor) };
  const events = await findEvents(db, caller.orgId, criteria, { ...start, limit: limit + 1 });
  return pageFrom(events, limit, ({ id }) => id, view);
}
