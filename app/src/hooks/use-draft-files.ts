import { useEffect, useEffectEvent } from 'react';

import type { Capture } from '@/lib/evidence/capture';
import { discardCaptures } from '@/services/capture.service';

/** Removes the files of a draft that is given up. Those that the Outbox holds stay. */
export function useDraftFiles(inDraft: () => Capture[]): void {
  const discard = useEffectEvent(() => discardCaptures(inDraft()));
  useEffect(() => () => discard(), []);
}
