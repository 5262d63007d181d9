import { SECOND } from '@safety/domain/common/time';
import { Camera, CameraView } from 'expo-camera';

import type { CameraAccess } from './camera-type';
import { previewIn, trackOf } from './preview.web';

const SIZES = {
  photo: { width: { ideal: 1920 }, height: { ideal: 1080 } },
  video: { width: { ideal: 1280 }, height: { ideal: 720 } },
};
const PATIENCE = 5 * SECOND;

/** Gives up after a while. Pressing the shutter then reports that the camera is not working. */
async function until(isSo: () => boolean): Promise<void> {
  const end = performance.now() + PATIENCE;
  while (!isSo() && performance.now() < end) await new Promise(requestAnimationFrame);
}

export const cameraAccess: CameraAccess = {
  // The browser asks about location by itself, over the open camera, when a fix is first wanted.
  async request() {
    if (!window.isSecureContext) return 'insecure';
    if ((await Camera.requestCameraPermissionsAsync()).granted) return null;
    return (await CameraView.isAvailableAsync()) ? 'denied' : 'missing';
  },

  // expo-camera reports ready before any frame has come, and settles for 640 × 480.
  async settle(viewfinder, mode = 'photo') {
    const video = previewIn(viewfinder);
    if (!video) return;
    // Shows the whole frame, since the whole frame is what is kept.
    video.style.objectFit = cameraAccess.fit;
    await until(() => video.readyState === video.HAVE_ENOUGH_DATA);
    const track = trackOf(video);
    await track?.applyConstraints(SIZES[mode]);
    const { width = 0, height = 0 } = track?.getSettings() ?? {};
    await until(() => video.videoWidth * video.videoHeight >= width * height);
    // By now expo-camera has mirrored a webcam, though the picture that is kept is not mirrored.
    video.style.transform = 'none';
  },

  fit: 'contain',
  openSettings: null,
};
