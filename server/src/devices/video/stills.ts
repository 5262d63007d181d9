import { buffer } from 'node:stream/consumers';

import { HOUR, MINUTE } from '@safety/domain/common/time';
import { CameraRefusal } from '@safety/domain/devices/video/refusals';

import { updateAll } from '../../platform/db/writes';
import { leaseDue } from '../../platform/jobs/lease';
import type { Worker } from '../../platform/jobs/workers';
import type { Platform } from '../../platform/services';
import type { DeviceRow } from '../tables';
import { cameraOf } from './camera';
import { takePicture } from './capture';
import { drain } from './drain';

export const STILL_SIDE = 640;

export interface Shot {
  picture: Buffer;
  takenAt: number;
}

const stillName = (deviceId: string): string => `stills/${deviceId}`;

/**
 * The still's time is stored on a line before the picture, since the camera's last-seen time can be
 * later.
 */
function keepStill({ namedFiles }: Platform, deviceId: string, shot: Shot): Promise<void> {
  return namedFiles.write(stillName(deviceId), [Buffer.from(`${shot.takenAt}\n`), shot.picture]);
}

export async function latestStill(platform: Platform, deviceId: string): Promise<Shot | null> {
  const file = await platform.namedFiles.read(stillName(deviceId));
  if (!file) return null;
  const still = await buffer(file.content);
  const start = still.indexOf('\n') + 1;
  return { takenAt: Number(still.toString('utf8', 0, start)), picture: still.subarray(start) };
}

/** Tries a refused password again after a minute, then after ten, and then hourly. */
function afterRefusal({ passwordRefusedAt }: DeviceRow, now: number): Partial<DeviceRow> {
  const since = passwordRefusedAt ?? now;
  const wait = Math.min(Math.max(10 * (now - since), MINUTE), HOUR);
  return { passwordRefusedAt: since, runAt: now + wait };
}

/** A picture a minute from every camera: for lists, for the player's start, and as its heartbeat. */
export function periodicStills(platform: Platform, stopping: AbortSignal): Worker {
  const { db, keys, clock, commit, log } = platform;

  async function refresh(device: DeviceRow): Promise<void> {
    const { id, sealedCameraUrl } = device;
    const options = { side: STILL_SIDE, signal: stopping };
    const note = (set: Partial<DeviceRow>): Promise<void> =>
      commit([updateAll('devices', { id, sealedCameraUrl }, set)]);
    try {
      const picture = await takePicture(platform, cameraOf(keys, device), options);
      const takenAt = clock();
      // A full disk or a store that is down must not raise an alarm for every camera.
      await keepStill(platform, id, { picture, takenAt }).finally(() =>
        note({ cameraSeenAt: takenAt, passwordRefusedAt: null }),
      );
    } catch (error) {
      if (!(error instanceof CameraRefusal)) throw error;
      log.info({ deviceId: id, fault: error.fault }, 'camera gave no still');
      if (error.fault === 'camera_password_wrong') await note(afterRefusal(device, clock()));
      else if (device.passwordRefusedAt !== null) await note({ passwordRefusedAt: null });
    }
  }

  // The lease is the schedule: when it runs out, the next still is due.
  const lease = (limit: number): Promise<DeviceRow[]> =>
    leaseDue(db, 'devices', { now: clock(), forMs: MINUTE, limit });
  return {
    name: 'camera stills',
    everyMs: 5000,
    wakeOn: ['device.register'],
    run: () => drain(lease, refresh, platform, stopping),
  };
}
