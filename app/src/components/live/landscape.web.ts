import { lockAsync, OrientationLock } from 'expo-screen-orientation';

// Errors are ignored: full screen needs a recent tap, and a desktop cannot rotate.
const carryOn = (): void => undefined;

export function takeWholeScreen(): () => void {
  if (!document.fullscreenEnabled) return carryOn;
  document.documentElement
    .requestFullscreen()
    .then(() => lockAsync(OrientationLock.LANDSCAPE))
    .catch(carryOn);
  // Leaving full screen also ends the lock.
  return () => void document.exitFullscreen().catch(carryOn);
}
