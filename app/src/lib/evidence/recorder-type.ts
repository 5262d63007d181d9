import type { CameraView } from 'expo-camera';
import type { View } from 'react-native';

import type { Bytes } from './painter-type';

/** About 10 MB for a whole clip, which a weak signal can still send. */
export const VIDEO_BIT_RATE = 2_500_000;

export interface Clip {
  bytes: Bytes;
  type: string;
}

export interface Rig {
  camera: CameraView;
  viewfinder: View;
}

export interface Recorder {
  /** False when it is denied or missing. The clip is then silent. */
  askForMicrophone: () => Promise<boolean>;
  /** Records until `stop` is signalled, or for as long as a clip may be. */
  record: (rig: Rig, stop: AbortSignal) => Promise<Clip>;
}
