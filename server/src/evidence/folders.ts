import { join } from 'node:path';

import type { Platform } from '../platform/services';

export const storeFolder = ({ settings }: Platform): string => join(settings.DATA_DIR, 'evidence');

/** Files still being written. Whatever a crash leaves here is cleared. */
export const incomingFolder = (platform: Platform): string =>
  join(storeFolder(platform), 'incoming');
