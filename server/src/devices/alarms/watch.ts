import { OFFLINE_AFTER } from '@safety/domain/devices/model';
import { inMaintenance, isBack, silenceOf } from '@safety/domain/devices/presence';
import type { Directory } from '@safety/domain/organisations/directory';

import { system } from '../../audit/author';
import type { Services } from '../../organisations/directories';
import type { Database } from '../../platform/db/tables';
import { insert, lock, type Write } from '../../platform/db/writes';
import { eachRow, inBatches, oncePerKey } from '../../platform/jobs/each-row';
import type { AlarmRow, DeviceRow } from '../tables';
import { announce } from './announce';
import { changeAlarm } from './changes';
import { clearAlarm, followDevice, markIfQuiet, newAlarm } from './lifecycle';
import { type Outages, surveyOutages } from './outages';
import { activeAlarms } from './queries';

interface Site {
  directory: Directory;
  outages: Outages;
}

interface Review extends Site {
  device: DeviceRow;
  now: number;
  startedAt: number;
}

/** Devices with an active alarm, and those that have fallen silent. */
async function devicesToReview(db: Database, now: number): Promise<string[]> {
  const limit = now - OFFLINE_AFTER;
  const rows = await db
    .selectFrom('devices')
    .select('id')
    .where('retiredAt', 'is', null)
    .where((eb) => eb('sensorSeenAt', '<=', limit).or('cameraSeenAt', '<=', limit))
    .union(db.selectFrom('alarms').select('deviceId as id').where('clearedAt', 'is', null))
    .execute();
  return rows.map(({ id }) => id);
}

function reviewAlarm(review: Review, alarm: AlarmRow): Write[] {
  const { directory, device, now } = review;
  const author = system(alarm.orgId, now);
  if (alarm.source === 'silence' && isBack(device, alarm.type, now)) {
    return clearAlarm(author, alarm, 'returned');
  }
  const placed = followDevice(author, directory, device, alarm);
  const heard = markIfQuiet(author, placed.answer);
  return [...placed.writes, ...heard.writes, ...tell(review, heard.answer)];
}

/** The first alert of an alarm that maintenance or an outage has held back. */
function tell(review: Review, alarm: AlarmRow): Write[] {
  const { directory, outages, device, now } = review;
  if (alarm.acknowledgedAt !== null || inMaintenance(device, now)) return [];
  if (!outages.needsAlert(alarm)) return [];
  const { others, ...standing } = outages.gather(alarm);
  const told = { ...alarm, ...standing, alertedAt: now, alertSeverity: alarm.severity };
  return [...changeAlarm(alarm, told), ...announce(directory, told, 'announce', now, { others })];
}

function reviewSilence(review: Review, alarms: AlarmRow[]): Write[] {
  const { directory, outages, device, now, startedAt } = review;
  const { id, version, sensorSeenAt, cameraSeenAt, watchedFrom } = device;
  const type = silenceOf(device, now);
  const excusedUntil = Math.max(startedAt + OFFLINE_AFTER, watchedFrom);
  if (!type || now < excusedUntil || inMaintenance(device, now)) return [];
  if (alarms.some((alarm) => alarm.activeType === type)) return [];
  const signal = { type, source: 'silence', severity: 'warning', value: null, unit: null } as const;
  // Loses its race if the part has been heard from since it was read.
  const asRead = type === 'offline' ? { sensorSeenAt, cameraSeenAt } : { cameraSeenAt };
  const alone = newAlarm(directory, device, signal, now);
  const { others, ...standing } = outages.gather(alone);
  const alarm = { ...alone, ...standing };
  return [
    lock('devices', { id, version, ...asRead }),
    insert('alarms', alarm),
    ...announce(directory, alarm, 'raise', now, { others }),
  ];
}

/** Tells when this process began to listen. A clock that goes back past that takes it along. */
export function startTime({ clock }: Services): () => number {
  let started = clock();
  return () => (started = Math.min(started, clock()));
}

/** Raises and clears the alarms that only the passing of time decides. */
export async function watchDevices(
  { db, commit, directoryOf }: Services,
  startedAt: number,
  now: number,
): Promise<void> {
  const siteOf = oncePerKey(async (orgId): Promise<Site> => {
    const directory = await directoryOf(orgId);
    return { directory, outages: await surveyOutages(db, directory, now) };
  });

  async function reviewDevices(ids: string[]): Promise<void> {
    const alarms = await activeAlarms(db, ids);
    const devices = await db
      .selectFrom('devices')
      .selectAll()
      .where('id', 'in', ids)
      .where('retiredAt', 'is', null)
      .execute();

    await eachRow(devices, async (device) => {
      const review = { ...(await siteOf(device.orgId)), device, now, startedAt };
      const own = alarms.filter(({ deviceId }) => deviceId === device.id);
      await eachRow([...own, device], async (row) =>
        commit('deviceId' in row ? reviewAlarm(review, row) : reviewSilence(review, own)),
      );
    });
  }

  await eachRow(inBatches(await devicesToReview(db, now)), reviewDevices, 1);
}
