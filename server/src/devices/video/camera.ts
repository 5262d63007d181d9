import { found } from '@safety/domain/common/refusal';
import { CameraRefusal } from '@safety/domain/devices/video/refusals';
import type { Device } from '@safety/domain/devices/views';

import type { Services } from '../../organisations/directories';
import { grantedTo } from '../../organisations/grants';
import type { Caller } from '../../platform/http/caller';
import type { Keyring } from '../../platform/keyring';
import type { DeviceRow } from '../tables';
import { checkCameraAddress } from './address';
import type { Camera } from './capture';
import { linkPath, PLAYLIST, STILL } from './links';

const PURPOSE = 'camera-url';

/** Checks an address that an admin typed, and seals it for `sealedCameraUrl`. */
export async function sealCameraUrl(
  { db, keys }: Services,
  { orgId }: Caller,
  cameraUrl: string,
): Promise<string> {
  await checkCameraAddress(cameraUrl, await grantedTo(db, orgId, 'cameraNetworks'));
  return keys.seal(PURPOSE, cameraUrl);
}

export function cameraOf(keys: Keyring, { orgId, sealedCameraUrl }: DeviceRow): Camera {
  return { orgId, url: keys.unseal(PURPOSE, found(sealedCameraUrl)) };
}

/**
 * Cameras lock an account after a few wrong passwords, so viewers and alarms never retry a refused
 * one.
 */
export function unlessPasswordRefused(device: DeviceRow): DeviceRow {
  if (device.passwordRefusedAt !== null) throw new CameraRefusal('camera_password_wrong');
  return device;
}

/** Where this caller finds a device's pictures. Called for every row of a list. */
export function cameraLinks(
  { keys }: Services,
  caller: Caller,
  { id, sealedCameraUrl, cameraSeenAt }: DeviceRow,
): Pick<Device, 'streamUrl' | 'stillUrl'> {
  if (!sealedCameraUrl) return { streamUrl: null, stillUrl: null };
  const pathOf = linkPath(keys, caller, id);
  return {
    streamUrl: pathOf(PLAYLIST),
    stillUrl: cameraSeenAt === null ? null : `${pathOf(STILL)}?at=${cameraSeenAt}`,
  };
}
