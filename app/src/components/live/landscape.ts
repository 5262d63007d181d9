import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

// Errors are ignored: an iPad in split view cannot rotate, and the video plays anyway.
const carryOn = (): void => undefined;

/** Turns the phone to landscape. Returns a function that undoes it. */
export function takeWholeScreen(): () => void {
  lockAsync(OrientationLock.LANDSCAPE).catch(carryOn);
  return () => void unlockAsync().catch(carryOn);
}
