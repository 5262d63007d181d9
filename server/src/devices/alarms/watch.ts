import { escalationStepsOf, nextEscalation, paceOf } from '@safety/domain/alerts/escalation';
import { DAY, SECOND } from '@safety/domain/common/time';
import { OFFLINE_AFTER } from '@safety/domain/devices/model';
import { inMaintenance, isBack, silenceOf } from '@safety/domain/devices/presence';
import type { Directory } from '@safety/domain/organisations/directory';
import type { SelectQueryBuilder } from 'kysely';

import { system } from '../../audit/author';
import type { Services } from '../../organisations/directories';
import type { Database, Tables } from '../../platform/db/tables';
import { insert, lock, type Write } from '../../platform/db/writes';
import { eachRow, inBatches, oncePerKey } from '../../platform/jobs/each-row';
import type { Worker } from '../../platform/jobs/workers';
import type { AlarmRow, DeviceRow } from '../tables';
import { announce } from './announce';
import { changeAlarm } from './changes';
import { clearAlarm, followDevice, markIfQuiet, newAlarm } from './lifecycle';
import { type Outages, surveyOutages } from './outages';

const CLIMBS_AFTER_CLEARING = 7 * DAY;

interface Site {
  directory: Directory;
  outages: Outages;
}

interface Review extends Site {
  device: DeviceRow;
  now: number;
  startedAt: number;
}

/** Those that are active, and those that have cleared with nobody acknowledging them. */
function unsettledAlarms(db: Database, now: number): SelectQueryBuilder<Tables, 'alarms', object> {
  return db
    .selectFrom('alarms')
    .where((eb) =>
      eb('clearedAt', 'is', null).or(
        eb('clearedAt', '>', now - CLIMBS_AFTER_CLEARING).and('waiting', '=', 1),
      ),
    );
}

/** Devices with an unsettled alarm, and those that have fallen silent. */
async function devicesToReview(db: Database, now: number): Promise<string[]> {
  const limit = now - OFFLINE_AFTER;
  const rows = await db
    .selectFrom('devices')
    .select('id')
    .where('retiredAt', 'is', null)
    .where((eb) => eb('sensorSeenAt', '<=', limit).or('cameraSeenAt', '<=', limit))
    .union(unsettledAlarms(db, now).select('deviceId as id'))
    .execute();
  return rows.map(({ id }) => id);
}

function climb({ directory, now }: Review, alarm: AlarmRow, alertedAt: number): Write[] {
  const { alertSeverity, escalationLevel, escalatedAt, clearedAt } = alarm;
  const ladder = escalationStepsOf(directory, now);
  const neglect = { level: escalationLevel, escalatedAt, waitingSince: alertedAt };
  const next = nextEscalation(
    { ...neglect, overdueFrom: null },
    ladder,
    paceOf(directory, alertSeverity),
  );
  if (!next || next.at > now) return [];
  // Each step hears once of a danger that has passed.
  if (next.isReminder && clearedAt !== null) return [];
  // Step 1 heard of a critical alarm at once.
  const firstStep = escalationLevel === 0 && alertSeverity !== 'critical' ? ladder[0].userIds : [];
  const parties = { chain: [...firstStep, ...next.chainStep.userIds] };
  const climbed = { ...alarm, escalationLevel: next.level, escalatedAt: now };
  const [action, event] = next.isReminder
    ? (['remind', 'reminder'] as const)
    : (['escalate', 'escalated'] as const);
  return [
    ...changeAlarm(alarm, climbed),
    ...announce(directory, climbed, action, now, { upTheChain: { event, parties } }),
  ];
}

function reviewAlarm(review: Review, alarm: AlarmRow): Write[] {
  const { directory, device, now } = review;
  if (alarm.clearedAt !== null) {
    const isExcused = inMaintenance(device, now);
    return isExcused || alarm.alertedAt === null ? [] : climb(review, alarm, alarm.alertedAt);
  }
  const author = system(alarm.orgId, now);
  if (alarm.source === 'silence' && isBack(device, alarm.type, now)) {
    return clearAlarm(author, alarm, 'returned');
  }
  const placed = followDevice(author, directory, device, alarm);
  const heard = markIfQuiet(author, placed.answer);
  return [...placed.writes, ...heard.writes, ...tell(review, heard.answer)];
}

/** Whatever alert an active alarm is owed by now. */
function tell(review: Review, alarm: AlarmRow): Write[] {
  const { directory, outages, device, now } = review;
  if (alarm.acknowledgedAt !== null || inMaintenance(device, now)) return [];
  const { alertedAt, waiting, severity } = alarm;
  if (!outages.needsAlert(alarm)) {
    return waiting && alertedAt !== null ? climb(review, alarm, alertedAt) : [];
  }
  const { others, ...standing } = outages.gather(alarm);
  const told = { ...alarm, ...standing, alertedAt: now, alertSeverity: severity };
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

/** Raises, clears and escalates whatever only the passing of time decides. */
export function alarmWatch(services: Services, startedAt: () => number): Worker {
  const { db, commit, directoryOf } = services;

  async function siteOf(orgId: string, now: number): Promise<Site> {
    const directory = await directoryOf(orgId);
    return { directory, outages: await surveyOutages(db, directory, now) };
  }

  async function reviewDevices(
    ids: string[],
    sites: (orgId: string) => Promise<Site>,
    now: number,
  ): Promise<void> {
    const alarms = await unsettledAlarms(db, now)
      .selectAll()
      .where('deviceId', 'in', ids)
      .execute();
    const devices = await db
      .selectFrom('devices')
      .selectAll()
      .where('id', 'in', ids)
      .where('retiredAt', 'is', null)
      .execute();

    await eachRow(devices, async (device) => {
      const review = { ...(await sites(device.orgId)), device, now, startedAt: startedAt() };
      const own = alarms.filter(({ deviceId }) => deviceId === device.id);
      await eachRow([...own, device], async (row) =>
        commit('deviceId' in row ? reviewAlarm(review, row) : reviewSilence(review, own)),
      );
    });
  }

  return {
    name: 'alarm-watch',
    everyMs: 15 * SECOND,
    async run(now) {
      const ids = await devicesToReview(db, now);
      const sites = oncePerKey((orgId) => siteOf(orgId, now));
      await eachRow(inBatches(ids), (batch) => reviewDevices(batch, sites, now), 1);
    },
  };
}
