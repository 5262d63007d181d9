import { MAX_FILE_BYTES, MAX_VIDEO_SECONDS } from '@safety/domain/evidence/api';
import { Camera } from 'expo-camera';
import { File } from 'expo-file-system';

import { fileStore } from './file-store';
import type { Recorder } from './recorder-type';

const LIMITS = {
  maxDuration: MAX_VIDEO_SECONDS,
  // The whole file is held in memory to be hashed, and a camera can overshoot its limit.
  maxFileSize: MAX_FILE_BYTES / 2,
  // iOS ignores the bit rate unless a codec is named.
  codec: 'avc1',
} as const;

export const recorder: Recorder = {
  askForMicrophone: async () => (await Camera.requestMicrophonePermissionsAsync()).granted,

  async record({ camera }, stop) {
    stop.addEventListener('abort', () => camera.stopRecording());
    const uri = (await camera.recordAsync(LIMITS))?.uri;
    if (!uri) throw new Error('The camera gave no recording');
    try {
      const type = uri.endsWith('.mov') ? 'video/quicktime' : 'video/mp4';
      return { bytes: await new File(uri).bytes(), type };
    } finally {
      fileStore.removeScratch(uri);
    }
  },
};
