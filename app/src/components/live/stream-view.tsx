import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect, useRef } from 'react';

import { playback } from './playback';
import { createWatchdog, type Health } from './watchdog';

const LOOK_EVERY_MS = 200;

export interface StreamViewProps {
  uri: string;
  /** Must keep its identity, or the stream starts again. */
  onHealth: (health: Health) => void;
  /** The browser is waiting for a tap, so a still picture is no fault. */
  paused?: boolean;
}

/** The video alone. It is loaded on demand, which keeps expo-video out of the first page load. */
export function StreamView({ uri, onHealth, paused }: StreamViewProps): ReactNode {
  const view = useRef<VideoView>(null);
  const player = useVideoPlayer(playback.sourceFor(uri), (created) => {
    created.muted = true;
  });

  useEffect(() => {
    if (!view.current) return undefined;
    const onError = (): void => onHealth('lost');
    const errors = player.addListener('statusChange', ({ status }) => {
      if (status === 'error') onError();
    });
    const stop = playback.start({ uri, player, view: view.current, onError });
    return () => {
      errors.remove();
      stop();
    };
  }, [onHealth, player, uri]);

  useEffect(() => {
    if (paused) return undefined;
    const judge = createWatchdog(performance.now());
    const timer = setInterval(
      () => onHealth(judge(player.currentTime, performance.now())),
      LOOK_EVERY_MS,
    );
    return () => clearInterval(timer);
  }, [onHealth, paused, player]);

  return (
    <VideoView
      ref={view}
      player={player}
      playsInline
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      contentFit="contain"
      // On Android only a texture is clipped to rounded corners and shows the still beneath it.
      surfaceType="textureView"
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
