import { useRef } from 'react';

import { pathOf, type Stroke } from '@/lib/evidence/signature';
import { captureSignature, discardCaptures, uploadCapture } from '@/services/capture.service';

/** Uploads a drawing only once, so that a retry is the same request as the first try. */
export function useSignatureKey(): (strokes: Stroke[]) => Promise<string> {
  const uploaded = useRef<{ path: string; key: string }>(undefined);
  return async (strokes) => {
    const path = pathOf(strokes);
    if (uploaded.current?.path !== path) {
      const capture = await captureSignature(strokes);
      const key = await uploadCapture(capture).finally(() => discardCaptures([capture]));
      uploaded.current = { path, key };
    }
    return uploaded.current.key;
  };
}
