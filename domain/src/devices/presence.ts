import { isInFuture } from '../common/time';
import {
  type DeviceKind,
  type DeviceStatus,
  isSilenceType,
  OFFLINE_AFTER,
  type SilenceType,
} from './model';

/** When each part was last heard from. A still never vouches for a sensor. */
export interface LastSeenTimes {
  kind: DeviceKind;
  sensorSeenAt: number | null;
  cameraSeenAt: number | null;
}

export function statusAt(seenAt: number | null, now: number): DeviceStatus {
  if (seenAt === null || isInFuture(seenAt, now)) return 'offline';
  return now - seenAt < OFFLINE_AFTER ? 'online' : 'offline';
}

/** A camera that has begun to send heartbeats is expected to go on. */
export function hasSensor({ kind, sensorSeenAt }: LastSeenTimes): boolean {
  return kind !== 'camera' || sensorSeenAt !== null;
}

/** Of the part that has been silent longest. A camera counts from its first picture. */
export function lastSeenOf(device: LastSeenTimes): number | null {
  const { sensorSeenAt, cameraSeenAt } = device;
  if (!hasSensor(device)) return cameraSeenAt;
  return sensorSeenAt === null ? null : Math.min(sensorSeenAt, cameraSeenAt ?? Infinity);
}

/** The silence that is worth an alarm. What has never been heard from is not installed yet. */
export function silenceOf(device: LastSeenTimes, now: number): SilenceType | null {
  const { sensorSeenAt, cameraSeenAt } = device;
  const mainSeenAt = sensorSeenAt ?? cameraSeenAt;
  if (mainSeenAt === null) return null;
  if (statusAt(mainSeenAt, now) === 'offline') return 'offline';
  // Measured against the sensor, so a power cut that takes both gives one alarm.
  const cameraAlone = cameraSeenAt !== null && mainSeenAt - cameraSeenAt >= OFFLINE_AFTER;
  return cameraAlone ? 'camera_offline' : null;
}

export function isBack(device: LastSeenTimes, type: string, now: number): boolean {
  const { sensorSeenAt, cameraSeenAt } = device;
  if (!isSilenceType(type)) return false;
  const seenAt = type === 'offline' ? (sensorSeenAt ?? cameraSeenAt) : cameraSeenAt;
  // No sighting is left once an admin has taken that part away.
  return seenAt === null || statusAt(seenAt, now) === 'online';
}

export function inMaintenance(device: { maintenanceUntil: number | null }, now: number): boolean {
  return now < (device.maintenanceUntil ?? 0);
}
