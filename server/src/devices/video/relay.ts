import { mkdir, rm } from 'node:fs/promises';

import { type CameraFault, CameraRefusal } from '@safety/domain/devices/video/refusals';

import type { Platform } from '../../platform/services';
import { type Camera, readCamera } from './capture';
import { folderOf, hlsOutput, type Run } from './hls';

export const LEASE_MS = 8000;
const RENEW_EVERY_MS = 2000;
/** A failure is remembered this long, so that a room of viewers makes one attempt between them. */
const PAUSE_AFTER_FAULT_MS = 1000;

/** One ffmpeg in this process, under a lease that it keeps renewing. */
export interface Relay extends Run {
  /** When a viewer of any process last asked for its playlist. */
  wantedAt: number;
  ended: Promise<void>;
  stop(): Promise<void>;
}

export function runRelay(platform: Platform, held: Run, camera: Camera, idleMs: number): Relay {
  const { db, log } = platform;
  const { id, run } = held;
  const folder = folderOf(platform, held);
  const stopper = new AbortController();
  const lease = db.updateTable('relays').where((eb) => eb.and({ id, run, fault: null }));
  const logFailure = (error: unknown): void => log.error({ err: error }, 'relay failed');

  async function renew(): Promise<void> {
    const row = await lease
      .set({ heldUntil: Date.now() + LEASE_MS })
      .where('heldUntil', '>', 0)
      .returning('wantedAt')
      .executeTakeFirst();
    relay.wantedAt = Math.max(relay.wantedAt, row?.wantedAt ?? 0);
    if (!row || Date.now() - relay.wantedAt > idleMs) stopper.abort();
  }

  /** Resolves with why the camera's video ended, or null if it was this side that stopped. */
  async function transcode(): Promise<CameraFault | null> {
    try {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await readCamera(platform, camera, hlsOutput(folder, run), { signal: stopper.signal });
    } catch (error) {
      if (stopper.signal.aborted) return null;
      if (error instanceof CameraRefusal) return error.fault;
      logFailure(error);
    }
    return 'camera_no_video';
  }

  async function work(): Promise<void> {
    const timer = setInterval(() => {
      renew().catch((error: unknown) => stopper.abort(error));
    }, RENEW_EVERY_MS);
    const fault = await transcode();
    clearInterval(timer);
    if (fault) log.info({ deviceId: id, fault }, 'camera relay ended');
    await lease.set({ fault, heldUntil: fault ? Date.now() + PAUSE_AFTER_FAULT_MS : 0 }).execute();
    await rm(folder, { recursive: true, force: true });
  }

  const relay: Relay = {
    id,
    run,
    wantedAt: Date.now(),
    ended: work().catch(logFailure),
    stop() {
      stopper.abort();
      return relay.ended;
    },
  };
  return relay;
}
