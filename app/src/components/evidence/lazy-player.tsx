import { type ComponentType, lazy, type ReactNode, Suspense } from 'react';

import { Spinner } from '@/components/ui/icon';

import type { VideoPlayerProps } from './video-player';

// Offline the code may not arrive, and that must not take a half-filled form down with it.
const Player = lazy<ComponentType<VideoPlayerProps>>(() =>
  import('./video-player').then(
    ({ VideoPlayer }) => ({ default: VideoPlayer }),
    () => ({ default: ({ unplayable }: VideoPlayerProps) => unplayable }),
  ),
);

/** Fills its parent. The player's code is fetched when the first video is shown. */
export function LazyPlayer(props: VideoPlayerProps): ReactNode {
  return (
    <Suspense fallback={<Spinner color="muted" />}>
      <Player key={props.uri} {...props} />
    </Suspense>
  );
}
