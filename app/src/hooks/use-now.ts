import { SECOND } from '@safety/domain/common/time';
import { useSyncExternalStore } from 'react';

import { serverNow } from '@/lib/time/clock';

const STEP = 15 * SECOND;

const watchers = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/** One timer for all, so that every time on a screen moves at once. */
function watch(onTick: () => void): () => void {
  if (watchers.size === 0) timer = setInterval(() => watchers.forEach((tick) => tick()), STEP);
  watchers.add(onTick);
  return () => {
    watchers.delete(onTick);
    if (watchers.size === 0) clearInterval(timer);
  };
}

/** A value worked out from the server's time. The screen is drawn again when it changes. */
export function useClock<Value extends string | number>(read: (now: number) => Value): Value {
  return useSyncExternalStore(watch, () => read(serverNow()));
}

/** The server's time in steps of 15 s, for what must change on screen with no word from the server. */
export function useNow(): number {
  return useClock((now) => Math.floor(now / STEP) * STEP);
}
