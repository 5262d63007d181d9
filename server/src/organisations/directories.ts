import { found } from '@safety/domain/common/refusal';
import { compareCodes, type EquipmentItem } from '@safety/domain/equipment/model';
import type { Directory, Member, Named } from '@safety/domain/organisations/directory';
import { EMPTY_ROSTER } from '@safety/domain/shifts/roster';
import { LRUCache } from 'lru-cache';

import type { MembershipRow } from '../accounts/memberships';
import { fromJson } from '../platform/db/json';
import type { Database, Row } from '../platform/db/tables';
import { update, type Write } from '../platform/db/writes';
import type { Platform } from '../platform/services';

const MOST_CACHED_MEMBERS = 100_000;

/** The platform with the one thing that every feature above this one needs. */
export interface Services extends Platform {
  /** Always current. Passing a revision that was just read saves the query for it. */
  directoryOf(orgId: string, revision?: number): Promise<Directory>;
}

const revisions = new WeakMap<Directory, number>();

/** A write that fails as a lost race if the directory has changed since it was read. */
export function guardDirectory(directory: Directory): Write {
  const revision = revisions.get(directory) ?? -1;
  return update(
    'organisations',
    { id: directory.organisation.id, revision },
    { revision: revision + 1 },
  );
}

export function memberOf(row: MembershipRow & { wechatOpenid?: string | null }): Member {
  return {
    ...row,
    roles: fromJson(row.roles),
    jobTypeIds: fromJson(row.jobTypeIds),
    standIn: fromJson(row.standIn),
    quietHours: fromJson(row.quietHours),
    wechatOpenid: row.joinedAt === null ? null : (row.wechatOpenid ?? null),
  };
}

const collator = new Intl.Collator('zh', { numeric: true });

function byName<T extends { name: string }>(items: T[], idOf: (item: T) => string): Map<string, T> {
  items.sort((a, b) => collator.compare(a.name, b.name) || (idOf(a) < idOf(b) ? -1 : 1));
  return new Map(items.map((item) => [idOf(item), item]));
}

function namedIn<R extends Row<'jobTypes'>>(
  rows: R[],
): Map<string, Omit<R, 'orgId' | 'archivedAt'> & Named> {
  const items = rows.map(({ orgId: _, archivedAt, ...rest }) => ({
    ...(rest as Omit<R, 'orgId' | 'archivedAt'> & Omit<Named, 'archived'>),
    archived: archivedAt !== null,
  }));
  return byName(items, ({ id }) => id);
}

async function readEquipment(db: Database, orgId: string): Promise<Map<string, EquipmentItem>> {
  const items = await db
    .selectFrom('equipment')
    .select(['id', 'code', 'type', 'model', 'areaId', 'place', 'keeperId'])
    .select(['nextInspectionDate', 'scrapDate', 'status', 'version'])
    .where('orgId', '=', orgId)
    .execute();
  items.sort((a, b) => compareCodes(a.code, b.code));
  return new Map(items.map((item) => [item.id, item]));
}

async function readDirectory(db: Database, orgId: string): Promise<Directory> {
  // The revision is read first, so a change during the reads below marks this copy as outdated.
  const { id, name, type, timeZone, categories, criticalMinutes, roster, revision, ...rules } =
    found(
      await db.selectFrom('organisations').selectAll().where('id', '=', orgId).executeTakeFirst(),
    );
  const [members, departments, areas, jobTypes, chain, chats] = await Promise.all([
    db
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .selectAll('memberships')
      .select('users.wechatOpenid')
      .where('orgId', '=', orgId)
      .execute(),
    db.selectFrom('departments').selectAll().where('orgId', '=', orgId).execute(),
    db.selectFrom('areas').selectAll().where('orgId', '=', orgId).execute(),
    db.selectFrom('jobTypes').selectAll().where('orgId', '=', orgId).execute(),
    db
      .selectFrom('escalationSteps')
      .select(['userId', 'afterHours'])
      .where('orgId', '=', orgId)
      .orderBy('position')
      .execute(),
    db
      .selectFrom('groupChats')
      .select(['id', 'departmentId', 'language', 'events'])
      .where('orgId', '=', orgId)
      .execute(),
  ]);
  const directory = {
    organisation: { id, name, type, timeZone, categories: fromJson(categories) },
    members: byName(members.map(memberOf), ({ userId }) => userId),
    departments: namedIn(departments),
    areas: namedIn(areas),
    jobTypes: namedIn(jobTypes),
    equipment: await readEquipment(db, orgId),
    chain,
    departmentChains: fromJson(rules.departmentChains) ?? {},
    routing: fromJson(rules.routing) ?? {},
    areaOwners: fromJson(rules.areaOwners) ?? {},
    criticalMinutes,
    roster: fromJson(roster) ?? EMPTY_ROSTER,
    groupChats: chats.map((chat) => ({ ...chat, events: fromJson(chat.events) })),
  };
  revisions.set(directory, revision);
  return directory;
}

/** Directories are cached by revision, so a change made by any process shows at once. */
export function withDirectories(platform: Platform): Services {
  const { db } = platform;
  const cache = new LRUCache<string, Directory>({
    maxSize: MOST_CACHED_MEMBERS,
    sizeCalculation: ({ members }) => members.size + 1,
    ignoreFetchAbort: true,
    fetchMethod: (orgId) => readDirectory(db, orgId),
  });

  async function currentRevision(orgId: string): Promise<number> {
    const organisation = db.selectFrom('organisations').select('revision').where('id', '=', orgId);
    return found(await organisation.executeTakeFirst()).revision;
  }

  return {
    ...platform,
    async directoryOf(orgId, knownRevision) {
      const wanted = knownRevision ?? (await currentRevision(orgId));
      let directory = cache.get(orgId);
      while (!directory || (revisions.get(directory) ?? -1) < wanted) {
        directory = await cache.forceFetch(orgId, { forceRefresh: true });
      }
      return directory;
    },
  };
}
