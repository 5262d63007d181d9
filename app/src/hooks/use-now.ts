import { SECOND } from '@safety/domain/common/time';
import { useSyncExternalStore } from 'react';

import { serverNow } from '@/lib/time/clock';

const STEP = 15 * SECOND;

function watch(onTick: () => void): () => void {
  const timer = setInterval(onTick, STEP);
  return () => clearInterval(timer);
}

/** The server's time in steps of 15 s, for what must change on screen with no word from the server. */
export function useNow(): number {
  return useSyncExternalStore(watch, () => Math.floor(serverNow() / STEP) * STEP);
}
