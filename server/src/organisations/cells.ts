import { actsFor } from '@safety/domain/alerts/recipients';
import { found } from '@safety/domain/common/refusal';
import type { Bounds, Shape } from '@safety/domain/grid/shape';
import type { Directory, Member } from '@safety/domain/organisations/directory';
import { holdersOf, presentMember } from '@safety/domain/organisations/directory';
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';

import type { Json } from '../platform/db/json';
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
      shape: Json<Shape>;
      archivedAt: number | null;
      /**
       * Placing an enterprise also raises it, so that a cell cannot be archived while one is being
       * placed.
       */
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

/** Those who can raise a hazard for the government, and so can follow one that they raised. */
export function possibleRaisers(government: Directory, now: number): Member[] {
  return [...holdersOf(government, 'grid_officer', now), ...holdersOf(government, 'admin', now)];
}

/** Who is alerted for a cell: its officers, and the government's admins if none of those has joined. */
export function watchersOf(government: Directory, officerIds: string[], now: number): Member[] {
  const officers = servingOfficers(government, officerIds, now);
  const isStaffed = officers.some(({ joinedAt }) => joinedAt !== null);
  return isStaffed ? officers : [...officers, ...holdersOf(government, 'admin', now)];
}

/** The cells whose alerts the caller gets, as an officer, an admin or the stand-in of either. */
export function cellsOf(
  db: Database,
  { orgId, userId, directory, now }: Caller,
): SelectQueryBuilder<Tables, 'gridCells', object> {
  const isCovered = (member: Member): boolean => actsFor(directory, userId, member, now);
  const officers = holdersOf(directory, 'grid_officer', now).filter(
    ({ joinedAt }) => joinedAt !== null,
  );
  const isAdmin = holdersOf(directory, 'admin', now).some(isCovered);
  return db
    .selectFrom('gridCells')
    .where('orgId', '=', orgId)
    .where('archivedAt', 'is', null)
    .where((eb) => {
      const postOf = (people: Member[]): Expression<SqlBool> => {
        const userIds = people.map((member) => member.userId);
        const posts = db.selectFrom('cellOfficers').select('cellId').where('userId', 'in', userIds);
        return userIds.length > 0 ? eb('id', 'in', posts) : sql`1 = 0`;
      };
      const own = postOf(officers.filter(isCovered));
      return isAdmin ? eb.or([own, eb.not(postOf(officers))]) : own;
    });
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
