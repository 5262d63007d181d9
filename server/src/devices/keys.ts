import { createHash, randomBytes } from 'node:crypto';

import { unknownDeviceKey } from '@safety/domain/devices/refusals';

import type { Database } from '../platform/db/tables';
import type { DeviceRow } from './tables';

// A key is random and long, so a fast hash protects it as well as a slow one would.
function hashOf(key: string): string {
  return createHash('sha256').update(key).digest('base64url');
}

export function newKey(): { key: string; keyHash: string } {
  const key = `dk_${randomBytes(20).toString('hex')}`;
  return { key, keyHash: hashOf(key) };
}

export async function deviceWithKey(db: Database, key: string): Promise<DeviceRow> {
  const device = await db
    .selectFrom('devices')
    .selectAll()
    .where('keyHash', '=', hashOf(key))
    .executeTakeFirst();
  if (!device) throw unknownDeviceKey();
  return device;
}
