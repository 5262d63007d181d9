import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';

import { Autoplay } from '@/components/common/autoplay';

export interface VideoPlayerProps {
  uri: string;
  /** Shows the first frame, filling its place, with no controls. */
  still?: boolean;
  /** Drawn instead when this device cannot play the file. */
  unplayable?: ReactNode;
}

export function VideoPlayer({ uri, still = false, unplayable }: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(uri);
  const failed = useEvent(player, 'statusChange')?.status === 'error';
  return failed ? (
    unplayable
  ) : (
    <>
      <VideoView
        player={player}
        playsInline
        fullscreenOptions={{ enable: true }}
        nativeControls={!still}
        contentFit={still ? 'cover' : 'contain'}
        // Android's default surface ignores rounded corners, and whatever is drawn over it.
        surfaceType="textureView"
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
      {still ? null : <Autoplay key={uri} player={player} />}
    </>
  );
}
