import { formatInZone, MINUTE } from '@safety/domain/common/time';
import { alarmTitle } from '@safety/domain/devices/alarm-words';
import { statusAt } from '@safety/domain/devices/presence';
import { CameraRefusal } from '@safety/domain/devices/video/refusals';

import { system } from '../../audit/author';
import { attach } from '../../evidence/attach';
import { burnWatermark } from '../../evidence/watermark';
import type { Services } from '../../organisations/directories';
import { updateAll, type Write } from '../../platform/db/writes';
import { leaseDue } from '../../platform/jobs/lease';
import type { Worker } from '../../platform/jobs/workers';
import { alarmEvent } from '../alarms/announce';
import { cameraShowing } from '../queries';
import type { AlarmRow, DeviceRow } from '../tables';
import { cameraOf, unlessPasswordRefused } from './camera';
import { takePicture } from './capture';
import { drain } from './drain';
import { latestStill, type Shot } from './stills';

const EVIDENCE_SIDE = 1920;

/** Gives each new alarm a picture of its place. The alert never waits for it. */
export function alarmStills(services: Services, stopping: AbortSignal): Worker {
  const { db, keys, clock, files, commit, directoryOf } = services;

  /**
   * The incident may have knocked out the camera too. Its last still is then used, with that
   * still's time.
   */
  async function shoot(camera: DeviceRow): Promise<Shot | null> {
    const options = { side: EVIDENCE_SIDE, signal: stopping };
    try {
      const address = cameraOf(keys, unlessPasswordRefused(camera));
      const picture = await takePicture(services, address, options);
      return { picture, takenAt: clock() };
    } catch (error) {
      if (!(error instanceof CameraRefusal)) throw error;
      const still = camera.cameraSeenAt === null ? null : await latestStill(services, camera.id);
      return still && statusAt(still.takenAt, clock()) !== 'offline' ? still : null;
    }
  }

  async function keep(alarm: AlarmRow, camera: DeviceRow, shot: Shot): Promise<Write[]> {
    const { id, orgId } = alarm;
    const { takenAt } = shot;
    const { organisation } = await directoryOf(orgId);
    const { zh, en } = alarmTitle(alarm);
    const watermarkText = [
      formatInZone(takenAt, organisation.timeZone, "yyyy-MM-dd HH:mm:ss 'UTC'xxx"),
      `${camera.name} · ${alarm.area}`,
      // The id also keeps two alarms that share a picture from making the same file.
      `${alarm.deviceName} · ${[...new Set([zh, en])].join(' / ')} · ${id.slice(-8)}`,
      organisation.name,
    ].join('\n');
    const burned = await burnWatermark(shot.picture, watermarkText);
    const { sha256, bytes } = await files.put([burned], (file) => file);
    const photo = { kind: 'photo', mediaType: 'image/jpeg', deviceTime: null } as const;
    const { writes, hashes } = attach([{ ...photo, sha256, bytes, takenAt, watermarkText }], {
      orgId,
      ownerId: id,
      attemptId: null,
      authorId: null,
      receivedAt: clock(),
    });
    return [...writes, alarmEvent(system(orgId, clock()), alarm, 'still', { evidence: hashes })];
  }

  async function illustrate(alarm: AlarmRow): Promise<void> {
    const camera = await cameraShowing(db, alarm, clock());
    const shot = camera && (await shoot(camera));
    const writes = camera && shot ? await keep(alarm, camera, shot) : [];
    await commit([updateAll('alarms', { id: alarm.id }, { runAt: null }), ...writes]);
  }

  const lease = (limit: number): Promise<AlarmRow[]> =>
    leaseDue(db, 'alarms', { now: clock(), forMs: MINUTE, limit });
  return {
    name: 'alarm stills',
    everyMs: 10_000,
    wakeOn: ['alarm.raise'],
    run: () => drain(lease, illustrate, services, stopping),
  };
}
