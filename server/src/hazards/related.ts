import type { HazardDetail, RelatedHazards } from '@safety/domain/hazards/views';

import type { Database } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import { type HazardQuery, visibleHazards } from './access';
import { alikeTo, withRepeats } from './repeats';
import type { HazardRow } from './views';

const MOST_REPEATS_SHOWN = 5;

/** Adds the hazards that this one links to. Only those that the caller can open are listed. */
export async function withRelated(
  db: Database,
  caller: Caller,
  hazard: HazardRow,
  detail: HazardDetail,
): Promise<HazardDetail> {
  const { duplicateOfId, documentNumber, sourceId } = hazard;
  const others = visibleHazards(db, caller).where('id', '!=', hazard.id);
  const links = (query: HazardQuery): Promise<RelatedHazards['repeats']> =>
    query.select(['id', 'number', 'title', 'state']).orderBy('ordinal', 'desc').execute();
  const byId = async (id: string | null | undefined): Promise<RelatedHazards['original']> =>
    id ? ((await links(others.where('id', '=', id)))[0] ?? null) : null;
  const [marked = detail] = await withRepeats(db, [detail]);
  return {
    ...marked,
    related: {
      original: await byId(duplicateOfId),
      recurrenceOf: await byId(hazard.source === 'recheck' ? sourceId : null),
      recurrence: await byId(detail.recheck?.recurrenceId),
      repeats: marked.repeat
        ? await links(others.where(alikeTo(hazard)).limit(MOST_REPEATS_SHOWN))
        : [],
      sameDocument: documentNumber
        ? await links(others.where('documentNumber', '=', documentNumber))
        : [],
    },
  };
}
