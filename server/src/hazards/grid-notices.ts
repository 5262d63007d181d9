import type { AlertEvent } from '@safety/domain/alerts/routing';
import { verbatim } from '@safety/domain/common/language';
import { gridSubjectId } from '@safety/domain/grid/alerts';
import { isOpen, LEVEL_NAMES } from '@safety/domain/hazards/model';
import type { Directory } from '@safety/domain/organisations/directory';

import { queueAlerts } from '../alerts/queue';
import { servingOfficers } from '../organisations/cells';
import type { Services } from '../organisations/directories';
import type { Write } from '../platform/db/writes';
import type { Author } from '../platform/http/caller';
import type { HazardRow } from './views';

type Standing = Pick<HazardRow, 'level' | 'state'>;

function newsOf(was: Standing | null, is: Standing): AlertEvent | null {
  if (was?.level !== 'major') {
    if (is.level !== 'major') return null;
    return was ? 'grid_upgraded' : 'grid_major_hazard';
  }
  if (is.state === 'dismissed') return 'grid_dismissed';
  return is.level === 'major' ? null : 'grid_downgraded';
}

/**
 * Prepares the alerts that a change owes the enterprise's grid officers, in their own
 * organisation. The database is asked only when a major hazard appears or is lowered.
 */
export async function gridAlerts(
  { db, directoryOf }: Services,
  { organisation }: Directory,
  { userId, now }: Pick<Author, 'userId' | 'now'>,
  change: { was: Standing | null; is: Standing },
): Promise<(hazard: HazardRow) => Write[]> {
  const event = newsOf(change.was, change.is);
  if (!event) return () => [];
  const posts = await db
    .selectFrom('placements')
    .innerJoin('gridCells', 'gridCells.id', 'placements.cellId')
    .innerJoin('cellOfficers', 'cellOfficers.cellId', 'gridCells.id')
    .select(['gridCells.orgId', 'userId'])
    .where('placements.orgId', '=', organisation.id)
    .execute();
  if (!posts[0]) return () => [];
  const government = await directoryOf(posts[0].orgId);
  const named = posts.map((post) => post.userId);
  const gridOfficers = servingOfficers(government, named, now).map((member) => member.userId);

  return ({ id, level, state, number, title }) => {
    // Once it is lowered the hazard is out of their sight, and its enterprise is not.
    const inSight = level === 'major' && isOpen(state);
    const path = inSight ? `/grid/hazards/${id}` : `/grid/enterprises/${organisation.id}`;
    return queueAlerts(
      government,
      {
        event,
        subject: { kind: 'hazard', id: inSight ? gridSubjectId(id) : organisation.id, path },
        departmentId: null,
        urgent: inSight,
        level: LEVEL_NAMES[level],
        number,
        place: organisation.name,
        title: verbatim(title),
        parties: { gridOfficers },
        causedBy: userId ?? undefined,
      },
      now,
    );
  };
}
