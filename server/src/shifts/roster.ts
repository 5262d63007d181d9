import type { Roster } from '@safety/domain/shifts/roster';

import { guardDirectory } from '../organisations/directories';
import { toJson } from '../platform/db/json';
import { updateAll, type Write } from '../platform/db/writes';
import type { Caller } from '../platform/http/caller';

/** Replaces parts of the roster, and loses its race to any other change of the directory. */
export function rosterWrites({ directory, orgId }: Caller, parts: Partial<Roster>): Write[] {
  const roster = toJson({ ...directory.roster, ...parts });
  return [guardDirectory(directory), updateAll('organisations', { id: orgId }, { roster })];
}
