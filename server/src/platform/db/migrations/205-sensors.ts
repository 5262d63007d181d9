import { type Kysely, sql } from 'kysely';

import type { Schema } from '../schema-builder';

/** The names that the app showed for each type, in lower case as they were stored. */
const TYPES_BY_NAME = new Map(
  Object.entries({
    可燃气体: 'gas',
    烟雾: 'smoke',
    火焰: 'fire',
    一氧化碳: 'co',
    'carbon monoxide': 'co',
    硫化氢: 'h2s',
    'hydrogen sulphide': 'h2s',
    氧含量: 'oxygen',
    粉尘: 'dust',
    温度: 'temperature',
    湿度: 'humidity',
    压力: 'pressure',
    水位: 'water',
    'water level': 'water',
    人员闯入: 'motion',
    测试报警: 'test',
    'test alarm': 'test',
  }),
);

interface Typed {
  type: string;
  at: number;
}

type Devices = Kysely<{ devices: { id: string; thresholds: string; gauges: string } }>;

function renamed(list: Typed[]): Typed[] {
  return list.map((each) => ({ ...each, type: TYPES_BY_NAME.get(each.type) ?? each.type }));
}

/** A device that sent one type under two names keeps the later reading. */
function latestOfEach(gauges: Typed[]): Typed[] {
  const latest = new Map<string, Typed>();
  for (const gauge of gauges) {
    if (gauge.at >= (latest.get(gauge.type)?.at ?? 0)) latest.set(gauge.type, gauge);
  }
  return [...latest.values()];
}

async function renameReadings(db: Schema, id: string, name: string, type: string): Promise<void> {
  const own = sql`"deviceId" = ${id}`;
  await sql`update readings set type = ${type} where ${own} and type = ${name}`.execute(db);
  await sql`
    insert into "hourlyReadings" as kept ("deviceId", at, type, value, low, high)
    select "deviceId", at, ${sql.lit(type)}, value, low, high
    from "hourlyReadings" where ${own} and type = ${name}
    on conflict ("deviceId", at, type) do update set
      low = case when excluded.low < kept.low then excluded.low else kept.low end,
      high = case when excluded.high > kept.high then excluded.high else kept.high end`.execute(db);
  await sql`delete from "hourlyReadings" where ${own} and type = ${name}`.execute(db);
}

async function renameTypes(db: Schema): Promise<void> {
  const known = db as unknown as Devices;
  const devices = known.selectFrom('devices').select(['id', 'thresholds', 'gauges']);
  for (const { id, ...stored } of await devices.execute()) {
    const thresholds: Typed[] = JSON.parse(stored.thresholds);
    const gauges: Typed[] = JSON.parse(stored.gauges);
    if (![...thresholds, ...gauges].some(({ type }) => TYPES_BY_NAME.has(type))) continue;
    await known
      .updateTable('devices')
      .set({
        thresholds: JSON.stringify(renamed(thresholds)),
        gauges: JSON.stringify(latestOfEach(renamed(gauges))),
      })
      .where('id', '=', id)
      .execute();
    for (const { type: name } of gauges) {
      const type = TYPES_BY_NAME.get(name);
      if (type) await renameReadings(db, id, name, type);
    }
  }
  // An active alarm follows its type, or the device's all-clear would no longer find it.
  for (const [name, type] of TYPES_BY_NAME) {
    await sql`
      update alarms set type = ${type}, "activeType" = ${type}
      where "clearedAt" is null and "activeType" = ${name} and not exists (
        select 1 from alarms as twin
        where twin."deviceId" = alarms."deviceId" and twin."activeType" = ${type}
      )`.execute(db);
  }
}

export async function up(db: Schema): Promise<void> {
  const devices = db.schema.alterTable('devices');
  await devices.addColumn('maintenanceFrom', 'bigint').execute();
  await devices
    .addColumn('staleAfterMinutes', 'bigint', (column) => column.notNull().defaultTo(10))
    .execute();
  await renameTypes(db);
}
