import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

// An iPad that shares its screen cannot be turned, and the video plays as well without.
const carryOn = (): void => undefined;

/** Turns the phone to landscape. Returns the function that gives it back. */
export function takeWholeScreen(): () => void {
  lockAsync(OrientationLock.LANDSCAPE).catch(carryOn);
  return () => void unlockAsync().catch(carryOn);
}
