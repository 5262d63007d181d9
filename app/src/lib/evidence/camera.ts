import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import type { CameraAccess } from './camera-type';
import { askForLocation } from './position';

export const cameraAccess: CameraAccess = {
  async request() {
    if (!(await Camera.requestCameraPermissionsAsync()).granted) return 'denied';
    await askForLocation();
    return null;
  },
  // On a phone the camera can take a picture as soon as `onCameraReady` fires.
  settle: () => Promise.resolve(),
  fit: 'cover',
  openSettings: () => Linking.openSettings(),
};
