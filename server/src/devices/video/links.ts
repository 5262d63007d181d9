import { can } from '@safety/domain/accounts/access';
import { pathTo } from '@safety/domain/common/endpoint';
import { Refusal } from '@safety/domain/common/refusal';
import { MINUTE } from '@safety/domain/common/time';
import { LINK_LIFETIME, videoApi } from '@safety/domain/devices/video/api';
import { linkRefused } from '@safety/domain/devices/video/refusals';

import type { Services } from '../../organisations/directories';
import { callerIn } from '../../organisations/gate';
import { insert, remove } from '../../platform/db/writes';
import type { Caller } from '../../platform/http/caller';
import type { Keyring } from '../../platform/keyring';
import { loadDevice } from '../queries';
import type { DeviceRow } from '../tables';

export const PLAYLIST = 'live.m3u8';
export const STILL = 'still.jpg';

const PURPOSE = 'stream-link';

type Claims = [sessionId: string, orgId: string, deviceId: string, expiresAt: number];

/**
 * Players send no headers and drop a query on the way to segments, so the link is in the path.
 * It changes only once a minute, so that a refreshed list does not fetch its pictures again.
 */
export function linkPath(
  keys: Keyring,
  { sessionId, orgId, now }: Caller,
  deviceId: string,
): (file: string) => string {
  const expiresAt = now - (now % MINUTE) + LINK_LIFETIME;
  const link = keys.sign(PURPOSE, [sessionId, orgId, deviceId, expiresAt] satisfies Claims);
  return (file) => `/api${pathTo(videoApi.file, { link, file })}`;
}

async function claimsOf({ db, keys }: Services, link: string, now: number): Promise<Claims> {
  const claims = keys.verify<Claims>(PURPOSE, link);
  if (!claims) throw linkRefused();
  if (claims[3] > now) return claims;
  const renewal = await db
    .selectFrom('linkRenewals')
    .select('id')
    .where('id', '=', keys.digest(PURPOSE, link))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!renewal) throw linkRefused();
  return claims;
}

/** Checks the viewer anew for every file, so signing out or losing access ends a stream at once. */
export async function deviceBehind(
  services: Services,
  link: string,
  now: number,
): Promise<DeviceRow> {
  const { db, directoryOf } = services;
  const [sessionId, orgId, deviceId] = await claimsOf(services, link, now);
  const session = await db
    .selectFrom('sessions')
    .select('userId')
    .where((eb) => eb.and({ id: sessionId, endedAt: null }))
    .executeTakeFirst();
  if (!session) throw linkRefused();
  try {
    const account = { ...session, sessionId, isOperator: false };
    const viewer = callerIn(await directoryOf(orgId), account, now);
    const device = await loadDevice(db, viewer, deviceId);
    if (!can(viewer, videoApi.watch.access) || !device.sealedCameraUrl) throw linkRefused();
    return device;
  } catch (error) {
    throw error instanceof Refusal ? linkRefused() : error;
  }
}

/** The link itself stays the same, so the player never has to reload. Only its holder may ask. */
export async function renewLink(
  services: Services,
  { sessionId, now }: Caller,
  streamUrl: string,
): Promise<void> {
  const link = streamUrl.split('/').at(-2) ?? '';
  const [holder] = await claimsOf(services, link, now);
  if (holder !== sessionId) throw linkRefused();
  const id = services.keys.digest(PURPOSE, link);
  await services.commit([
    remove('linkRenewals', { id }),
    insert('linkRenewals', { id, expiresAt: now + LINK_LIFETIME }),
  ]);
}
