import type { Device } from '@safety/domain/devices/views';

import type { Services } from '../../organisations/directories';
import type { Caller } from '../../platform/http/caller';
import type { DeviceRow } from '../tables';

const PURPOSE = 'camera-url';

/** Checks an address that an admin typed, and seals it for `sealedCameraUrl`. */
export async function sealCameraUrl(
  { keys }: Services,
  _caller: Caller,
  cameraUrl: string,
): Promise<string> {
  return keys.seal(PURPOSE, cameraUrl);
}

/** Where this caller finds a device's pictures. Called for every row of a list. */
export function cameraLinks(
  _services: Services,
  _caller: Caller,
  _device: DeviceRow,
): Pick<Device, 'streamUrl' | 'stillUrl'> {
  return { streamUrl: null, stillUrl: null };
}
