import { newDevice } from '@safety/domain/devices/api';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

export type DeviceDraft = z.input<typeof newDevice>;
export type DeviceControl = Control<DeviceDraft, unknown, z.output<typeof newDevice>>;

/** Drops the fields of a camera or sensor that the device does not have. */
export const deviceForm = z.preprocess(
  (draft: DeviceDraft): DeviceDraft => ({
    ...draft,
    cameraUrl: (draft.kind !== 'sensor' && draft.cameraUrl) || undefined,
    thresholds: draft.kind === 'camera' ? [] : draft.thresholds,
    staleAfterMinutes:
      draft.kind !== 'camera' && draft.thresholds?.length ? draft.staleAfterMinutes : undefined,
  }),
  newDevice,
);
