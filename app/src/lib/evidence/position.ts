import { MINUTE, SECOND } from '@safety/domain/common/time';
import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Position } from './capture';

const RECENT = 2 * MINUTE;
const REFRESH = 15 * SECOND;
// `maximumAge` is for browsers, which would otherwise answer with a fix of any age.
const FIX_OPTIONS = {
  accuracy: Accuracy.High,
  mayShowUserSettingsDialog: false,
  maximumAge: REFRESH,
};

// Aged from its arrival: a fix's own time may come from a satellite, and the phone's may be wrong.
let latest: { fix: LocationObject; arrivedAt: number } | null = null;
let search: Promise<void> | null = null;

/** Returns no fix if location is denied, switched off or unavailable. */
function searchForFix(): Promise<void> {
  search ??= getCurrentPositionAsync(FIX_OPTIONS)
    .then(
      (fix) => void (latest = { fix, arrivedAt: Date.now() }),
      () => undefined,
    )
    .finally(() => (search = null));
  return search;
}

async function recentFix(): Promise<Position | null> {
  const fix =
    latest && Math.abs(Date.now() - latest.arrivedAt) <= RECENT
      ? latest.fix
      : await getLastKnownPositionAsync({ maxAge: RECENT }).catch(() => null);
  return fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
}

/** Shows the system's prompt if it has not been answered. Call it before opening a modal. */
export async function askForLocation(): Promise<void> {
  await requestForegroundPermissionsAsync().catch(() => undefined);
}

/** A recent fix, or a new one if it comes within `patience` milliseconds. GPS hangs indoors. */
export async function currentPosition(patience: number): Promise<Position | null> {
  const known = await recentFix();
  if (known) return known;
  let timer: ReturnType<typeof setTimeout> | undefined;
  await Promise.race([searchForFix(), new Promise((done) => (timer = setTimeout(done, patience)))]);
  clearTimeout(timer);
  return recentFix();
}

/** Keeps a fix at hand so that the shutter need not wait. Returns a function that stops. */
export function followPosition(onChange: (position: Position | null) => void): () => void {
  let following = true;
  const refresh = async (): Promise<void> => {
    const position = await currentPosition(5 * SECOND);
    if (following) onChange(position);
    void searchForFix();
  };
  void refresh();
  const timer = setInterval(refresh, REFRESH);
  return () => {
    following = false;
    clearInterval(timer);
  };
}
