import { sql } from 'kysely';

import type { Schema } from '../schema-builder';

interface StoredAlarm {
  id: string;
  deviceId: string;
  type: string;
  value: number;
  count: number;
  at: number;
  lastAt: number;
  thresholds: string;
}

interface Sample {
  value: number;
  at: number;
}

const OXYGEN_IN_AIR = 20.9;

async function addColumns(db: Schema): Promise<void> {
  const alarms = db.schema.alterTable('alarms');
  for (const name of ['firstValue', 'peak', 'bestValue']) {
    await alarms.addColumn(name, 'double precision').execute();
  }
  for (const name of ['peakAt', 'quietAt']) await alarms.addColumn(name, 'bigint').execute();
  const required = [
    ['heardAt', 'bigint', 0],
    ['direction', 'text', 'above'],
    ['peakSeverity', 'text', 'critical'],
    ['alertSeverity', 'text', 'critical'],
  ] as const;
  for (const [name, type, initial] of required) {
    await alarms.addColumn(name, type, (column) => column.notNull().defaultTo(initial)).execute();
  }
  await db.schema
    .alterTable('organisations')
    .addColumn('criticalMinutes', 'bigint', (column) => column.notNull().defaultTo(5))
    .execute();
}

function isLow({ type, value, thresholds }: StoredAlarm): boolean {
  const all: { type: string; direction: string; raiseAt: number }[] = JSON.parse(thresholds);
  const excess = ({ direction, raiseAt }: (typeof all)[number]): number =>
    direction === 'above' ? value - raiseAt : raiseAt - value;
  const [nearest] = all.filter((each) => each.type === type).sort((a, b) => excess(b) - excess(a));
  return nearest ? nearest.direction === 'below' : type === 'oxygen' && value < OXYGEN_IN_AIR;
}

/** The values that an alarm's events name and its raw readings still hold, oldest first. */
async function samplesOf(db: Schema, alarm: StoredAlarm): Promise<Sample[]> {
  const { id, deviceId, type, value, at, lastAt } = alarm;
  const events = await sql<{ at: number; detail: string }>`
    select at, detail from "auditEvents" where "entityId" = ${id} order by id`.execute(db);
  const readings = await sql<Sample>`
    select at, value from readings
    where "deviceId" = ${deviceId} and type = ${type} and at between ${at} and ${lastAt}
    order by id`.execute(db);
  const named = events.rows
    .map((event) => ({ at: event.at, value: parseFloat(JSON.parse(event.detail).reading) }))
    .filter((sample) => Number.isFinite(sample.value));
  return [...named, ...readings.rows, { value, at: lastAt }].sort((a, b) => a.at - b.at);
}

/** Only the latest value was kept, so the peak is the worst that is still stored anywhere. */
async function recoverPeak(db: Schema, alarm: StoredAlarm): Promise<void> {
  const low = isLow(alarm);
  const samples = alarm.count > 1 ? await samplesOf(db, alarm) : [alarm];
  const first = samples.find(({ at }) => at === alarm.at)?.value ?? null;
  const peak = samples.reduce((worst, each) =>
    (low ? each.value < worst.value : each.value > worst.value) ? each : worst,
  );
  await sql`
    update alarms set direction = ${low ? 'below' : 'above'}, "firstValue" = ${first},
      peak = ${peak.value}, "peakAt" = ${peak.at}
    where id = ${alarm.id}`.execute(db);
}

export async function up(db: Schema): Promise<void> {
  await addColumns(db);
  await sql`
    update alarms set "heardAt" = "lastAt", "peakSeverity" = severity, "alertSeverity" = severity,
      "quietAt" = case when "clearCause" = 'quiet' then "clearedAt" end`.execute(db);
  const { rows } = await sql<StoredAlarm>`
    select alarms.id, "deviceId", type, value, count, at, "lastAt", thresholds
    from alarms join devices on devices.id = alarms."deviceId"
    where value is not null`.execute(db);
  for (const alarm of rows) await recoverPeak(db, alarm);
}
