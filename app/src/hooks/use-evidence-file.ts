import { MINUTE } from '@safety/domain/common/time';
import type { Evidence } from '@safety/domain/evidence/api';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { download } from '@/api/client';
import type { Capture } from '@/lib/evidence/capture';
import { fileStore } from '@/lib/evidence/file-store';
import type { LocalFile } from '@/lib/evidence/file-store-type';
import { selectScope, useSession } from '@/stores/session';

/** A file on the server, by the address that an answer gave, or one still on this device. */
export type EvidenceSource = (Pick<Evidence, 'url'> & Partial<Evidence>) | Capture;
export type EvidenceSize = 'thumbnail' | 'full' | 'original';

/** An object URL lasts exactly as long as the component that shows it. */
function useAddress(file: LocalFile | null | undefined): string | undefined {
  const [lent, setLent] = useState<{ file: Blob; uri: string }>();
  useEffect(() => {
    if (!(file instanceof Blob)) return undefined;
    const uri = URL.createObjectURL(file);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the URL is made and freed here
    setLent({ file, uri });
    return () => URL.revokeObjectURL(uri);
  }, [file]);
  if (!(file instanceof Blob)) return file?.uri;
  return lent?.file === file ? lent.uri : undefined;
}

/** Fetches through the API client, so an expired token is renewed as for any other request. */
export function useEvidenceFile(
  source: EvidenceSource,
  size: EvidenceSize,
): { uri: string | undefined; failed: boolean; retry: () => void } {
  const scope = useSession(selectScope);
  // A video's poster changes once, when its watermarked copy is made.
  const name = 'url' in source ? `${source.url}|${size}${source.copySha256 ?? ''}` : source.id;
  const { data, isError, refetch } = useQuery({
    queryKey: [scope, 'evidence', name],
    queryFn: ({ signal }) => {
      if (!('url' in source)) return fileStore.open(source);
      // A list's `thumbnailUrl` names a size already.
      const path = source.url.replace(/\?.*/, '');
      return fileStore.cached(
        `${scope}|${name}`,
        () => download(path, { query: { size }, signal }),
        source.kind === 'video' && size !== 'thumbnail',
      );
    },
    // Evidence never changes.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: 5 * MINUTE,
    meta: { stored: false },
  });
  return { uri: useAddress(data), failed: isError || data === null, retry: () => void refetch() };
}
