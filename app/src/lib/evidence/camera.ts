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
  // On a phone, `onCameraReady` means what it says.
  settle: () => Promise.resolve(),
  openSettings: () => Linking.openSettings(),
};
