import type { View } from 'react-native';

/** Why the camera cannot be used. `insecure` is a web page served over plain HTTP. */
export type CameraObstacle = 'denied' | 'insecure' | 'missing';

export type CameraMode = 'photo' | 'video';

export interface CameraAccess {
  /** Asks for the camera and for location. Call it before a modal opens, or Android hides it. */
  request: () => Promise<CameraObstacle | null>;
  /** Resolves once the camera inside `viewfinder` can take a picture. */
  settle: (viewfinder: View, mode?: CameraMode) => Promise<void>;
  /** How the live picture sits in its viewfinder. */
  fit: 'cover' | 'contain';
  /** Null where an app cannot open the system's settings. */
  openSettings: (() => Promise<void>) | null;
}
