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
import { type Audited, on } from '../platform/events';
import type { Author } from '../platform/http/caller';
import { type GridContacts, type HazardMoved, MOVE_EVENTS, type Officers } from './events';
import type { HazardRow } from './views';

type Standing = Pick<HazardRow, 'level' | 'state'>;

function newsForCell(was: Standing, is: Standing): AlertEvent | null {
  if (!isOpen(was.state)) return null;
  if (was.level !== 'major') return is.level === 'major' ? 'grid_upgraded' : null;
  if (is.state === 'dismissed') return 'grid_dismissed';
  return is.level === 'major' ? null : 'grid_downgraded';
}

function newsForRaiser(was: HazardRow, is: HazardRow): AlertEvent | null {
  if (was.source !== 'grid' || !isOpen(was.state)) return null;
  if (is.state === 'closed') return 'grid_closed';
  if (is.state === 'dismissed') return 'grid_overruled';
  return is.deadline > was.deadline ? 'grid_extended' : null;
}

/** A cell's officers see a hazard that they did not raise only while it is major and open. */
function isWatched({ level, state }: Standing): boolean {
  return level === 'major' && isOpen(state);
}

/** Alerts grid officers in their own organisation. */
function alertOfficers(
  { government, userIds }: Officers,
  { userId, now }: Author,
  { organisation }: Directory,
  hazard: HazardRow,
  news: Pick<Occurrence, 'event'> & Partial<Occurrence>,
): Write[] {
  const { id, level, number, title } = hazard;
  const occurrence: Occurrence = {
    subject: { kind: 'hazard', id: gridSubjectId(id), path: `/grid/hazards/${id}` },
    departmentId: null,
    urgent: isWatched(hazard),
    level: LEVEL_NAMES[level],
    number,
    place: organisation.name,
    title: verbatim(title),
    parties: { gridOfficers: userIds },
    causedBy: userId ?? undefined,
    ...news,
  };
  return queueAlerts(government, occurrence, now);
}

/** Who watches the cell that an enterprise is in, if it is in one. */
export async function officersWatching(
  { db, directoryOf }: Services,
  enterpriseId: string,
  now: number,
): Promise<Officers | null> {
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
  const userIds = watchersOf(government, officerIds, now).map(({ userId }) => userId);
  return { government, userIds };
}

/** The officer who raised a hazard or, if they have left, those who can still see it. */
async function raiserOf(
  services: Services,
  hazard: HazardRow,
  now: number,
): Promise<Officers | null> {
  const { orgId } = await services.db
    .selectFrom('gridCells')
    .select('orgId')
    .where('id', '=', hazard.sourceId)
    .executeTakeFirstOrThrow();
  const government = await services.directoryOf(orgId);
  if (possibleRaisers(government, now).some((raiser) => raiser.userId === hazard.reporterId)) {
    return { government, userIds: [hazard.reporterId] };
  }
  return isWatched(hazard) ? officersWatching(services, hazard.orgId, now) : null;
}

export async function raiserAlerts(
  services: Services,
  directory: Directory,
  author: Author,
  hazard: HazardRow,
  event: AlertEvent,
): Promise<Write[]> {
  const raiser = await raiserOf(services, hazard, author.now);
  return raiser ? alertOfficers(raiser, author, directory, hazard, { event }) : [];
}

/** Asks the database only about a hazard that is or was major, or that an officer raised. */
export async function gridContacts(
  services: Services,
  was: HazardRow,
  is: HazardRow,
  now: number,
): Promise<GridContacts> {
  const alerted = services.db
    .selectFrom('alerts')
    .select('orgId')
    .distinct()
    .where('subjectId', '=', gridSubjectId(was.id));
  const rows = was.level === 'major' || was.source === 'grid' ? await alerted.execute() : [];
  return {
    cell: newsForCell(was, is) && (await officersWatching(services, was.orgId, now)),
    raiser: newsForRaiser(was, is) && (await raiserOf(services, is, now)),
    alertedOrgIds: rows.map(({ orgId }) => orgId),
  };
}

function withdrawOutdated({ author, directory, was, is, grid }: Audited & HazardMoved): Write[] {
  const today = dayOf(author.now, directory.organisation.timeZone);
  const about = {
    subjectId: gridSubjectId(was.id),
    event: outdatedBy({ was, is, today }).gridNews,
  };
  return grid?.alertedOrgIds.flatMap((orgId) => withdrawTexts({ orgId, ...about })) ?? [];
}

function alertCell({ author, directory, was, is, grid }: Audited & HazardMoved): Write[] {
  const event = newsForCell(was, is);
  if (!event || !grid?.cell) return [];
  // Officers cannot open a hazard once it is lowered, so the alert links to the enterprise.
  const enterprise = {
    kind: 'hazard',
    id: is.orgId,
    path: `/grid/enterprises/${is.orgId}`,
  } as const;
  const raiserIsTold = event === 'grid_dismissed' && is.source === 'grid';
  return alertOfficers(grid.cell, author, directory, is, {
    event,
    ...(!isWatched(is) && { subject: enterprise }),
    except: raiserIsTold ? is.reporterId : null,
  });
}

function alertRaiser({ author, directory, was, is, grid }: Audited & HazardMoved): Write[] {
  const event = newsForRaiser(was, is);
  return event && grid?.raiser ? alertOfficers(grid.raiser, author, directory, is, { event }) : [];
}

export const gridListeners = [
  on(['hazard.report'], ({ author, directory, hazard, cell }) =>
    cell ? alertOfficers(cell, author, directory, hazard, { event: 'grid_major_hazard' }) : [],
  ),
  // First, or it would withdraw the move's own alerts too.
  on(MOVE_EVENTS, withdrawOutdated),
  on(MOVE_EVENTS, alertCell),
  on(MOVE_EVENTS, alertRaiser),
];
