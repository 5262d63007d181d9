import { Camera, CameraView } from 'expo-camera';

import type { CameraAccess } from './camera-type';

const SHARP = { width: { ideal: 1920 }, height: { ideal: 1080 } };

export const cameraAccess: CameraAccess = {
  // The browser asks about location by itself, over the open camera, when a fix is first wanted.
  async request() {
    if (!window.isSecureContext) return 'insecure';
    if ((await Camera.requestCameraPermissionsAsync()).granted) return null;
    return (await CameraView.isAvailableAsync()) ? 'denied' : 'missing';
  },

  // expo-camera reports ready before any frame has come, and settles for 640 × 480.
  async settle(viewfinder) {
    const video = viewfinder instanceof Element ? viewfinder.querySelector('video') : null;
    if (!video) return;
    if (video.readyState < video.HAVE_ENOUGH_DATA) {
      await new Promise((done) => video.addEventListener('canplaythrough', done, { once: true }));
    }
    if (video.srcObject instanceof MediaStream) {
      await video.srcObject.getVideoTracks()[0]?.applyConstraints(SHARP);
    }
  },

  openSettings: null,
};
