import { MINUTE } from '@safety/domain/common/time';
import type { Evidence } from '@safety/domain/evidence/api';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { download } from '@/api/client';
import type { Capture } from '@/lib/evidence/capture';
import { fileStore } from '@/lib/evidence/file-store';
import type { LocalFile } from '@/lib/evidence/file-store-type';
import { selectScope, useSession } from '@/stores/session';

/** By the address that an answer gave. */
type ServerFile = Pick<Evidence, 'url'> & Partial<Evidence>;
export type EvidenceSource = ServerFile | Capture;
export type EvidenceSize = 'thumbnail' | 'full' | 'original';

// A video's poster changes once, when its watermarked copy is made.
const nameOf = ({ url, copySha256 }: ServerFile, size: EvidenceSize): string =>
  `${url}|${size}${copySha256 ?? ''}`;

function fetchFile(
  { url }: ServerFile,
  size: EvidenceSize,
  signal: AbortSignal,
): ReturnType<typeof download> {
  // A list's `thumbnailUrl` names a size already.
  return download(url.replace(/\?.*/, ''), { query: { size }, signal });
}

/** One at a time, to leave the link to what the person is waiting for. */
export async function prefetchThumbnails(
  scope: string,
  files: ServerFile[],
  signal: AbortSignal,
): Promise<void> {
  for (const file of files) {
    const name = `${scope}|${nameOf(file, 'thumbnail')}`;
    await fileStore.stock(name, () => fetchFile(file, 'thumbnail', signal));
  }
}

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
  const name = 'url' in source ? nameOf(source, size) : source.id;
  const { data, isError, refetch } = useQuery({
    queryKey: [scope, 'evidence', name],
    queryFn: ({ signal }) => {
      if (!('url' in source)) return fileStore.open(source);
      return fileStore.cached(
        `${scope}|${name}`,
        () => fetchFile(source, size, signal),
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
