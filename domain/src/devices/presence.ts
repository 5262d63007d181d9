import { isInFuture } from '../common/time';
import {
  type DeviceKind,
  type DeviceStatus,
  isSilenceType,
  OFFLINE_AFTER,
  type SilenceType,
} from './model';

/**
 * When the sensor and the camera were each last seen. A camera still does not count for the sensor.
 */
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

/**
 * Which offline alarm is due, if any. A device that has never reported counts as not yet installed.
 */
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
  // Null means that an admin has removed that sensor or camera.
  return seenAt === null || statusAt(seenAt, now) === 'online';
}

export function inMaintenance(device: { maintenanceUntil: number | null }, now: number): boolean {
  return now < (device.maintenanceUntil ?? 0);
}
