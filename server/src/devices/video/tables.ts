import type { CameraFault } from '@safety/domain/devices/video/refusals';

declare module '../../platform/db/tables' {
  interface Tables {
    /** By device: which process, if any, is relaying it. Its times are real, not the clock's. */
    relays: {
      id: string;
      sealedCameraUrl: string;
      /** Names one run of ffmpeg, and its folder. */
      run: string;
      holderUrl: string | null;
      heldUntil: number;
      wantedAt: number;
      fault: CameraFault | null;
    };
    /** By the digest of a link. */
    linkRenewals: { id: string; expiresAt: number };
  }
}
