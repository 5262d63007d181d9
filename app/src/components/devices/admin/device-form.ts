import { newDevice } from '@safety/domain/devices/api';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

export type DeviceDraft = z.input<typeof newDevice>;
export type DeviceControl = Control<DeviceDraft, unknown, z.output<typeof newDevice>>;

/** What was typed for a part that the device turned out not to have is left out. */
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
