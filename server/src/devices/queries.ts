import { scopeOf } from '@safety/domain/accounts/access';
import type { AnswerOf, QueryOf } from '@safety/domain/common/endpoint';
import type { Page } from '@safety/domain/common/fields';
import { found } from '@safety/domain/common/refusal';
import { CLOCK_TOLERANCE } from '@safety/domain/common/time';
import type { deviceApi, DeviceFilter } from '@safety/domain/devices/api';
import { OFFLINE_AFTER } from '@safety/domain/devices/model';
import { withinDepartment } from '@safety/domain/organisations/department-tree';
import type { Area } from '@safety/domain/organisations/directory';
import {
  type Expression,
  expressionBuilder,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';

import { contains } from '../platform/db/dialect';
import type { Database, Tables } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import { badCursor, pageFrom } from '../platform/http/paging';
import { foldForSearch, searchWords } from '../platform/search-text';
import type { DeviceRow } from './tables';

type Condition = Expression<SqlBool>;
type DeviceQuery = SelectQueryBuilder<Tables, 'devices', object>;

const eb = expressionBuilder<Tables, 'devices'>();

function inAreas({ directory }: Caller, matches: (area: Area) => boolean): Condition {
  const ids = [...directory.areas.values()].filter(matches).map(({ id }) => id);
  return ids.length > 0 ? eb('areaId', 'in', ids) : sql`1 = 0`;
}

/** The devices that the caller may see, retired ones too. Every read of a device starts here. */
export function visibleDevices(db: Database, caller: Caller): DeviceQuery {
  const devices = db.selectFrom('devices').where('orgId', '=', caller.orgId);
  const scope = scopeOf(caller);
  if (scope === 'all') return devices;
  return devices.where(inAreas(caller, ({ departmentId }) => scope.includes(departmentId)));
}

export async function loadDevice(db: Database, caller: Caller, id: string): Promise<DeviceRow> {
  return found(
    await visibleDevices(db, caller).selectAll().where('id', '=', id).executeTakeFirst(),
  );
}

/** The camera that shows an alarm's place: its own device, or else the liveliest in its area. */
export async function cameraShowing(
  db: Database,
  alarm: Pick<DeviceRow, 'orgId' | 'areaId' | 'area'> & { deviceId: string },
  now: number,
): Promise<DeviceRow | undefined> {
  const { orgId, areaId, area, deviceId } = alarm;
  const inPlace = areaId ? eb.and({ areaId }) : eb.and({ area, areaId: null });
  return db
    .selectFrom('devices')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('sealedCameraUrl', 'is not', null)
    .where(eb.or([eb('id', '=', deviceId), inPlace]))
    .orderBy(sql`case when "cameraSeenAt" > ${now - OFFLINE_AFTER} then 0 else 1 end`)
    .orderBy(sql`case when id = ${deviceId} then 0 else 1 end`)
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
}

function hasActiveAlarm(db: Database, { orgId }: Caller, cause: 'danger' | 'silence'): Condition {
  const active = db
    .selectFrom('alarms')
    .select('deviceId')
    .where((alarm) => alarm.and({ clearedAt: null, orgId }))
    .where('source', cause === 'silence' ? '=' : '!=', 'silence');
  return eb('id', 'in', active);
}

/** `lastSeenOf` and `statusAt` as SQL, for ordering and counting. */
function isOffline({ now }: Caller): Condition {
  const silent = sql`not between ${now - OFFLINE_AFTER + 1} and ${now + CLOCK_TOLERANCE}`;
  return sql`(
    coalesce("sensorSeenAt", case when kind = 'camera' then "cameraSeenAt" end, 0) ${silent}
    or coalesce("cameraSeenAt", ${now}) ${silent})`;
}

function filteredDevices(db: Database, caller: Caller, filter: DeviceFilter): DeviceQuery {
  const { q, departmentId, areaId, only } = filter;
  const conditions = [
    eb('retiredAt', only === 'retired' ? 'is not' : 'is', null),
    only === 'alarming' && hasActiveAlarm(db, caller, 'danger'),
    only === 'offline' && isOffline(caller),
    departmentId && inAreas(caller, withinDepartment(caller.directory, departmentId)),
    areaId && eb('areaId', '=', areaId),
    ...searchWords(q).map((word) =>
      eb.or([
        contains('searchText', word),
        inAreas(caller, ({ name }) => foldForSearch(name).includes(word)),
      ]),
    ),
  ];
  return visibleDevices(db, caller).where(eb.and(conditions.filter((each) => !!each)));
}

/** Walks the index once for each rank of trouble, so no page has to sort every device. */
export async function pageOfDevices(
  db: Database,
  caller: Caller,
  query: QueryOf<typeof deviceApi.list>,
): Promise<Page<DeviceRow>> {
  const alarming = hasActiveAlarm(db, caller, 'danger');
  const silent = eb.or([isOffline(caller), hasActiveAlarm(db, caller, 'silence')]);
  const ranks = [alarming, eb.and([eb.not(alarming), silent]), eb.not(eb.or([alarming, silent]))];
  const [, firstRank = '0', afterId] = /^([012])\.([\w-]+)$/.exec(query.cursor ?? '') ?? [];
  if (query.cursor && !afterId) throw badCursor();

  const rows: { rank: number; row: DeviceRow }[] = [];
  for (const [rank, condition] of ranks.entries()) {
    if (rank < Number(firstRank) || rows.length > query.limit) continue;
    let devices = filteredDevices(db, caller, query).where(condition);
    if (afterId && rank === Number(firstRank)) {
      const last = visibleDevices(db, caller)
        .select(['area', 'name', 'id'])
        .where('id', '=', afterId);
      devices = devices.where(sql<SqlBool>`(area, name, id) > ${last}`);
    }
    const more = await devices
      .selectAll()
      .orderBy('area')
      .orderBy('name')
      .orderBy('id')
      .limit(query.limit + 1 - rows.length)
      .execute();
    rows.push(...more.map((row) => ({ rank, row })));
  }
  return pageFrom(
    rows,
    query.limit,
    ({ rank, row }) => `${rank}.${row.id}`,
    ({ row }) => row,
  );
}

export function countDevices(
  db: Database,
  caller: Caller,
): Promise<AnswerOf<typeof deviceApi.counts>> {
  const count = eb.fn.countAll<number>();
  return filteredDevices(db, caller, {})
    .select([
      count.as('total'),
      count.filterWhere(hasActiveAlarm(db, caller, 'danger')).as('alarming'),
      count.filterWhere(isOffline(caller)).as('offline'),
    ])
    .executeTakeFirstOrThrow();
}
