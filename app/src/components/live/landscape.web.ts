import { lockAsync, OrientationLock } from 'expo-screen-orientation';

// A browser allows this only just after a tap, and a desktop cannot turn. The page is filled anyway.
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
