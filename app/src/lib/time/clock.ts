import { SECOND } from '@safety/domain/common/time';

import { log } from '@/lib/runtime/logging';
import { storage } from '@/lib/storage';

const KEY = 'clock-offset';
// A smaller difference is the network's delay, not the clock's error.
const JITTER = 2 * SECOND;

let offset = storage.getNumber(KEY) ?? 0;

/** The server's time as well as this device knows it, in epoch milliseconds. Works offline. */
export function serverNow(): number {
  return Date.now() + offset;
}

export function noteServerTime(at: number): void {
  if (!Number.isFinite(at) || Math.abs(at - serverNow()) < JITTER) return;
  offset = at - Date.now();
  try {
    storage.set(KEY, offset);
  } catch {
    // The answer that brought the time must still reach whoever asked.
    log.warn("No room to keep the clock's offset");
  }
}
