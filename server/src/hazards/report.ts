import { randomUUID } from 'node:crypto';

import { idReused } from '@safety/domain/common/refusal';
import { dayOf, toIso } from '@safety/domain/common/time';
import { equipmentNameIn } from '@safety/domain/equipment/register';
import { nextReview } from '@safety/domain/hazards/agenda';
import {
  defaultDeadline,
  foundAtOf,
  hazardNumber,
  type HazardSource,
} from '@safety/domain/hazards/model';
import { departmentNeeded } from '@safety/domain/hazards/refusals';
import type { NewHazard } from '@safety/domain/hazards/report';
import type { Hazard } from '@safety/domain/hazards/views';
import { departmentName, type Directory } from '@safety/domain/organisations/directory';
import { unknownChoice } from '@safety/domain/organisations/refusals';

import { attachOrPromise } from '../evidence/promises';
import { chosen } from '../organisations/choices';
import type { Services } from '../organisations/directories';
import { toJson } from '../platform/db/json';
import { insert, type NumberedOutcome } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Author, Caller } from '../platform/http/caller';
import { officersWatching } from './grid-notices';
import { fixOnTheSpot } from './on-the-spot';
import { searchTextOf } from './search';
import { UNSET_COLUMNS } from './tables';
import { aboutHazard, type HazardRow, hazardViewer } from './views';

const NUMBERS_A_YEAR = 1e8;

export interface Origin {
  source: HazardSource;
  sourceId: string | null;
  /** The organisation that the hazard is in, when the reporter comes from another. */
  directory?: Directory;
  /** Columns that the origin decides, and what its event says of them. */
  facts?: Partial<HazardRow>;
  detail?: Record<string, unknown>;
  /** Who answers for a place in words, if not the reporter's own department. */
  departmentId?: string;
}

function placeOf(
  directory: Directory,
  report: NewHazard,
  ownDepartmentId: string | null,
): Pick<HazardRow, 'areaId' | 'area' | 'departmentId' | 'equipmentId'> {
  const equipmentId = report.equipmentId ?? null;
  const item = equipmentId && directory.equipment.get(equipmentId);
  if (item === undefined) throw unknownChoice('equipmentId');
  const areaId = report.areaId ?? (item && item.areaId);
  if (areaId) {
    // An archived area is accepted, since the report may have waited offline.
    const area = directory.areas.get(areaId);
    if (!area) throw unknownChoice('areaId');
    return { areaId: area.id, area: area.name, departmentId: area.departmentId, equipmentId };
  }
  const picked = report.departmentId;
  const departmentId =
    ownDepartmentId ?? (picked ? chosen(directory.departments, picked, 'departmentId').id : null);
  if (!departmentId && [...directory.departments.values()].some(({ archived }) => !archived)) {
    throw departmentNeeded();
  }
  return { areaId: null, area: report.area ?? '', departmentId, equipmentId };
}

/** A visitor is recorded with the name of their own organisation. */
export function authorIn(orgId: string, caller: Caller): Author {
  const { userId, name, now, directory } = caller;
  if (orgId === caller.orgId) return caller;
  return { orgId, userId, name, now, agencyName: directory.organisation.name };
}

/** A new hazard with its evidence, audit event and alerts, however it was found. */
export async function reportHazard(
  services: Services,
  caller: Caller,
  report: NewHazard,
  { source, sourceId, directory = caller.directory, departmentId, ...origin }: Origin,
): Promise<NumberedOutcome<Hazard>> {
  const { id: orgId, timeZone } = directory.organisation;
  const { userId, name, now } = caller;
  const { id = randomUUID(), title, description, level, category } = report;
  const isVisitor = orgId !== caller.orgId;
  const place = placeOf(
    directory,
    report,
    departmentId ?? (isVisitor ? null : caller.departmentId),
  );
  const media = await attachOrPromise(services, caller, report, {
    orgId,
    ownerId: id,
    attemptId: null,
    authorId: userId,
    receivedAt: now,
  });
  const found = { id, level, source, departmentId: place.departmentId };
  const fix = report.fix && (await fixOnTheSpot(services, caller, found, report.fix));
  const cell = level === 'major' ? await officersWatching(services, orgId, now) : null;
  const today = dayOf(now, timeZone);
  const year = Number(today.slice(0, 4));
  const deadline = defaultDeadline(level, today);

  return {
    counter: { name: `hazard:${orgId}:${year}` },
    withNumber(count) {
      const number = hazardNumber(year, count);
      const row: HazardRow = {
        id,
        orgId,
        ordinal: year * NUMBERS_A_YEAR + count,
        number,
        title,
        description,
        level,
        category,
        state: 'reported',
        source,
        sourceId,
        ...place,
        lat: report.lat ?? null,
        lng: report.lng ?? null,
        searchText: '',
        coverId: media.firstId ?? '',
        reporterId: userId,
        reporterName: name,
        assignerId: null,
        assigneeId: null,
        rectifierIds: toJson([]),
        deadline,
        originalDeadline: deadline,
        costFen: 0,
        plan: toJson({}),
        duplicateOfId: null,
        escalationLevel: 0,
        escalatedAt: null,
        reviewAt: null,
        foundAt: foundAtOf(media.captures, now),
        createdAt: now,
        closedAt: null,
        lastAction: 'report',
        lastActorName: name,
        version: 1,
        ...UNSET_COLUMNS,
        ...origin.facts,
      };
      row.reviewAt = nextReview(directory, row, now);
      row.searchText = searchTextOf(row);
      const department = departmentName(directory, place.departmentId);
      const facts = { level, category, area: place.area, department, description, deadline };
      const fixed = fix?.(row);
      return {
        writes: [
          insert('hazards', row, idReused),
          ...media.writes,
          emit('hazard.report', {
            author: authorIn(orgId, caller),
            ...aboutHazard(row),
            directory,
            hazard: row,
            cell,
            detail: {
              ...facts,
              ...origin.detail,
              equipment: equipmentNameIn(directory, row.equipmentId) ?? undefined,
              source,
              sourceId,
              lat: row.lat,
              lng: row.lng,
              foundAt: toIso(row.foundAt),
              ...media.detail,
              onTheSpot: fix && true,
            },
          }),
          ...(fixed?.writes ?? []),
        ],
        answer: fixed?.answer ?? hazardViewer(directory, now)(row),
      };
    },
  };
}
