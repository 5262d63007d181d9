import { randomBytes } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import { found } from '@safety/domain/common/refusal';
import { CLOCK_TOLERANCE } from '@safety/domain/common/time';
import { CameraRefusal, tooManyRelays } from '@safety/domain/devices/video/refusals';
import { z } from 'zod';

import type { Database, Row } from '../../platform/db/tables';
import type { Platform } from '../../platform/services';
import { readSettings } from '../../platform/settings';
import type { DeviceRow } from '../tables';
import { cameraOf } from './camera';
import { LONGEST_WAIT_MS } from './capture';
import { INDEX, playable, readRunFile, runOfSegment } from './hls';
import { fetchFromHolder } from './holder';
import { LEASE_MS, type Relay, runRelay } from './relay';

const LOOK_EVERY_MS = 40;
const TELL_HOLDER_EVERY_MS = 1000;
/** A relay that nobody has watched for this long can be stopped to make room for another camera. */
const UNWATCHED_MS = 5000;

const relaySettings = z.object({
  // A relay takes up to a quarter of a core, which leaves half of the machine for everything else.
  LIVE_MAX_CAMERAS: z.coerce
    .number()
    .int()
    .min(1)
    .default(2 * availableParallelism()),
  LIVE_IDLE_SECONDS: z.coerce.number().min(1).default(20),
});

export interface Relays {
  /** Starts the camera's relay unless some process runs it, and waits for that many segments. */
  playlist(device: DeviceRow, segments: number): Promise<string>;
  segment(device: DeviceRow, name: string): Promise<Buffer | null>;
  stopAll(): Promise<void>;
}

/** Their holders stop, and the next viewer starts afresh. */
export async function endFutureLeases(db: Database): Promise<void> {
  const future = Date.now() + CLOCK_TOLERANCE;
  await db
    .updateTable('relays')
    .set({ heldUntil: 0 })
    .where((eb) => eb('heldUntil', '>', future).or('wantedAt', '>', future))
    .execute();
}

/** One relay a camera across all processes: its lease is a row, and the others ask its holder. */
export function createRelays(platform: Platform, stopping: AbortSignal): Relays {
  const { db, keys, env, log } = platform;
  const { LIVE_MAX_CAMERAS, LIVE_IDLE_SECONDS } = readSettings(relaySettings, env);
  const running = new Map<string, Relay>();
  let lastClaim: Promise<unknown> = Promise.resolve();
  let unreachedRun = '';

  /** The lease in force for the camera's present address. */
  function leaseOn({ id, sealedCameraUrl }: DeviceRow): Promise<Row<'relays'> | undefined> {
    return db
      .selectFrom('relays')
      .selectAll()
      .where((eb) => eb.and({ id, sealedCameraUrl: found(sealedCameraUrl) }))
      .where('heldUntil', '>', Date.now())
      .executeTakeFirst();
  }

  async function makeRoom(): Promise<void> {
    if (running.size < LIVE_MAX_CAMERAS) return;
    const idle = [...running.values()].find(({ wantedAt }) => Date.now() - wantedAt > UNWATCHED_MS);
    if (!idle) throw tooManyRelays(LIVE_MAX_CAMERAS);
    await idle.stop();
  }

  async function claim(device: DeviceRow): Promise<void> {
    if (await leaseOn(device)) return;
    const { id } = device;
    const camera = cameraOf(keys, device);
    await running.get(id)?.stop();
    await makeRoom();
    const now = Date.now();
    const lease = {
      sealedCameraUrl: found(device.sealedCameraUrl),
      run: randomBytes(8).toString('hex'),
      holderUrl: platform.peerUrl(),
      heldUntil: now + LEASE_MS,
      wantedAt: now,
      fault: null,
    };
    const won = await db
      .insertInto('relays')
      .values({ id, ...lease })
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(lease)
          .where((eb) =>
            eb('relays.heldUntil', '<=', now).or(
              'relays.sealedCameraUrl',
              '!=',
              lease.sealedCameraUrl,
            ),
          ),
      )
      .returning(['id', 'run'])
      .executeTakeFirst();
    if (!won || stopping.aborted) return;
    const relay = runRelay(platform, won, camera, LIVE_IDLE_SECONDS * 1000);
    running.set(id, relay);
    void relay.ended.then(() => running.delete(id));
  }

  /** One at a time, so that a burst of viewers cannot slip past the cap. */
  function claimInTurn(device: DeviceRow): Promise<void> {
    const claimed = lastClaim.then(() => claim(device));
    lastClaim = claimed.catch(() => undefined);
    return claimed;
  }

  async function want({ id, run, wantedAt }: Row<'relays'>): Promise<void> {
    const own = running.get(id);
    if (own?.run === run) own.wantedAt = Date.now();
    else if (Date.now() - wantedAt > TELL_HOLDER_EVERY_MS) {
      await db.updateTable('relays').set({ wantedAt: Date.now() }).where('id', '=', id).execute();
    }
  }

  /** A holder that has died gives nothing, until its lease ends and another process takes over. */
  async function fileOf(lease: Row<'relays'>, name: string): Promise<Buffer | null> {
    const { id, run, holderUrl } = lease;
    if (running.get(id)?.run === run) return readRunFile(platform, lease, name);
    try {
      return await fetchFromHolder(platform, lease, name);
    } catch {
      if (unreachedRun !== run) log.warn({ holderUrl }, 'a relay is not reachable at its PEER_URL');
      unreachedRun = run;
      return null;
    }
  }

  return {
    async playlist(device, segments) {
      const deadline = Date.now() + LONGEST_WAIT_MS;
      while (Date.now() < deadline && !stopping.aborted) {
        const lease = await leaseOn(device);
        if (lease?.fault) throw new CameraRefusal(lease.fault);
        await (lease ? want(lease) : claimInTurn(device));
        const playlist = lease && playable(await fileOf(lease, INDEX), segments);
        if (playlist) return playlist;
        await sleep(LOOK_EVERY_MS);
      }
      throw new CameraRefusal('camera_no_video');
    },
    async segment(device, name) {
      const lease = await leaseOn(device);
      return lease && lease.run === runOfSegment(name) ? fileOf(lease, name) : null;
    },
    async stopAll() {
      await lastClaim;
      await Promise.all([...running.values()].map((relay) => relay.stop()));
    },
  };
}
