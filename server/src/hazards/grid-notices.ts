import { outdatedBy } from '@safety/domain/alerts/outdated';
import type { AlertEvent, Occurrence } from '@safety/domain/alerts/routing';
import { verbatim } from '@safety/domain/common/language';
import { dayOf } from '@safety/domain/common/time';
import { gridSubjectId } from '@safety/domain/grid/alerts';
import { isOpen, LEVEL_NAMES } from '@safety/domain/hazards/model';
import type { Directory } from '@safety/domain/organisations/directory';

import { queueAlerts } from '../alerts/queue';
import { withdrawTexts } from '../alerts/withdrawal';
import { possibleRaisers, watchersOf } from '../organisations/cells';
import type { Services } from '../organisations/directories';
import type { Write } from '../platform/db/writes';
import type { Author } from '../platform/http/caller';
import type { HazardRow } from './views';

type Standing = Pick<HazardRow, 'level' | 'state'>;
type Cause = Pick<Author, 'userId' | 'now'>;

function newsOf(was: Standing | null, is: Standing): AlertEvent | null {
  if (was?.level !== 'major') {
    if (is.level !== 'major') return null;
    return was ? 'grid_upgraded' : 'grid_major_hazard';
  }
  if (is.state === 'dismissed') return 'grid_dismissed';
  return is.level === 'major' ? null : 'grid_downgraded';
}

function newsForRaiser(was: HazardRow, is: HazardRow): AlertEvent | null {
  if (is.state === 'closed') return 'grid_closed';
  if (is.state === 'dismissed') return 'grid_overruled';
  return is.deadline > was.deadline ? 'grid_extended' : null;
}

/** Only then do a cell's officers see a hazard that they did not raise. */
function isWatched({ level, state }: Standing): boolean {
  return level === 'major' && isOpen(state);
}

function occurrenceOf(
  { organisation }: Directory,
  hazard: HazardRow,
  event: AlertEvent,
  gridOfficers: string[],
): Occurrence {
  const { id, level, number, title } = hazard;
  return {
    event,
    subject: { kind: 'hazard', id: gridSubjectId(id), path: `/grid/hazards/${id}` },
    departmentId: null,
    urgent: isWatched(hazard),
    level: LEVEL_NAMES[level],
    number,
    place: organisation.name,
    title: verbatim(title),
    parties: { gridOfficers },
  };
}

/** Who watches the cell that an enterprise is in, if it is in one. */
async function cellOf(
  { db, directoryOf }: Services,
  enterpriseId: string,
  now: number,
): Promise<{ government: Directory; watcherIds: string[] } | null> {
  const posts = await db
    .selectFrom('placements')
    .innerJoin('gridCells', 'gridCells.id', 'placements.cellId')
    .leftJoin('cellOfficers', 'cellOfficers.cellId', 'gridCells.id')
    .select(['gridCells.orgId', 'userId'])
    .where('placements.orgId', '=', enterpriseId)
    .execute();
  if (!posts[0]) return null;
  const government = await directoryOf(posts[0].orgId);
  const officerIds = posts.flatMap(({ userId }) => userId ?? []);
  const watcherIds = watchersOf(government, officerIds, now).map(({ userId }) => userId);
  return { government, watcherIds };
}

/**
 * Prepares the alerts that a change owes the enterprise's grid officers, in their own
 * organisation. The database is asked only when a major hazard appears or is lowered.
 */
export async function gridAlerts(
  services: Services,
  directory: Directory,
  { userId, now }: Cause,
  change: { was: Standing | null; is: Standing },
): Promise<(hazard: HazardRow) => Write[]> {
  const { id } = directory.organisation;
  const event = newsOf(change.was, change.is);
  const cell = event && (await cellOf(services, id, now));
  if (!event || !cell) return () => [];

  return (hazard) => {
    const occurrence = occurrenceOf(directory, hazard, event, cell.watcherIds);
    // Once it is lowered the hazard is out of their sight, and its enterprise is not.
    const enterprise = { kind: 'hazard', id, path: `/grid/enterprises/${id}` } as const;
    const raiserIsTold = event === 'grid_dismissed' && hazard.source === 'grid';
    return queueAlerts(
      cell.government,
      {
        ...occurrence,
        subject: isWatched(hazard) ? occurrence.subject : enterprise,
        causedBy: userId ?? undefined,
        except: raiserIsTold ? hazard.reporterId : null,
      },
      now,
    );
  };
}

/** Tells the officer who raised a hazard or, if they have left, those who can still see it. */
export async function raiserAlerts(
  services: Services,
  directory: Directory,
  { userId, now }: Cause,
  hazard: HazardRow,
  event: AlertEvent,
): Promise<Write[]> {
  const tell = (government: Directory, userIds: string[]): Write[] => {
    const occurrence = occurrenceOf(directory, hazard, event, userIds);
    return queueAlerts(government, { ...occurrence, causedBy: userId ?? undefined }, now);
  };
  const { orgId } = await services.db
    .selectFrom('gridCells')
    .select('orgId')
    .where('id', '=', hazard.sourceId)
    .executeTakeFirstOrThrow();
  const government = await services.directoryOf(orgId);
  if (possibleRaisers(government, now).some((raiser) => raiser.userId === hazard.reporterId)) {
    return tell(government, [hazard.reporterId]);
  }
  const cell = isWatched(hazard) && (await cellOf(services, hazard.orgId, now));
  return cell ? tell(cell.government, cell.watcherIds) : [];
}

/** Withdraws what a move makes untrue of the grid's alerts, and tells a raiser how theirs fares. */
export async function gridFollowUp(
  services: Services,
  directory: Directory,
  cause: Cause,
  { was, is }: { was: HazardRow; is: HazardRow },
): Promise<Write[]> {
  if (was.level !== 'major' && was.source !== 'grid') return [];
  const subjectId = gridSubjectId(was.id);
  const today = dayOf(cause.now, directory.organisation.timeZone);
  const event = outdatedBy({ was, is, today }).gridNews;
  const told = services.db
    .selectFrom('alerts')
    .select('orgId')
    .distinct()
    .where('subjectId', '=', subjectId);
  const governments = event.length > 0 ? await told.execute() : [];
  const news = was.source === 'grid' && newsForRaiser(was, is);
  return [
    ...governments.flatMap(({ orgId }) => withdrawTexts({ orgId, subjectId, event })),
    ...(news ? await raiserAlerts(services, directory, cause, is, news) : []),
  ];
}
