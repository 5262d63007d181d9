import { found } from '@safety/domain/common/refusal';
import type { Bounds } from '@safety/domain/grid/shape';
import type { Directory, Member } from '@safety/domain/organisations/directory';
import { presentMember } from '@safety/domain/organisations/directory';
import type { SelectQueryBuilder } from 'kysely';

import type { Database, Tables } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';

declare module '../platform/db/tables' {
  interface Tables {
    gridCells: Bounds & {
      id: string;
      /** The government that it belongs to. */
      orgId: string;
      name: string;
      /** GeoJSON in WGS-84. */
      shape: string;
      archivedAt: number | null;
      /** Placing an enterprise raises it too, so that no cell is archived with one inside. */
      version: number;
    };
    cellOfficers: { cellId: string; userId: string };
    placements: { orgId: string; cellId: string | null; lat: number; lng: number; version: number };
  }
}

export interface PlacedEnterprise {
  id: string;
  name: string;
  revision: number;
  cellId: string | null;
  lat: number;
  lng: number;
}

/** Those of these people who are still there, and still grid officers. */
export function servingOfficers(government: Directory, userIds: string[], now: number): Member[] {
  return userIds
    .flatMap((userId) => presentMember(government, userId, now) ?? [])
    .filter(({ roles }) => roles.includes('grid_officer'));
}

export function cellsOf(
  db: Database,
  { orgId, userId }: Caller,
): SelectQueryBuilder<Tables, 'gridCells', object> {
  return db
    .selectFrom('gridCells')
    .where('orgId', '=', orgId)
    .where('archivedAt', 'is', null)
    .where('id', 'in', db.selectFrom('cellOfficers').select('cellId').where('userId', '=', userId));
}

/** The enterprises in the officer's own cells. Whatever an officer sees of one starts here. */
export function enterprisesOf(
  db: Database,
  officer: Caller,
): SelectQueryBuilder<Tables, 'placements' | 'organisations', PlacedEnterprise> {
  return db
    .selectFrom('placements')
    .innerJoin('organisations', 'organisations.id', 'placements.orgId')
    .select(['id', 'name', 'revision', 'cellId', 'lat', 'lng'])
    .where('cellId', 'in', cellsOf(db, officer).select('id'));
}

/** The enterprise, if it is in one of this officer's cells. Any other answers 404. */
export async function enterpriseInCellOf(
  db: Database,
  officer: Caller,
  enterpriseId: string,
): Promise<PlacedEnterprise> {
  return found(await enterprisesOf(db, officer).where('id', '=', enterpriseId).executeTakeFirst());
}
