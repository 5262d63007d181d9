import type Hls from 'hls.js';

import type { Playback } from './playback-type';

const playsHls =
  document.createElement('video').canPlayType('application/vnd.apple.mpegurl') !== '';

export const playback: Playback = {
  sourceFor: (uri) => (playsHls ? { uri } : null),
  start({ uri, view, onError }) {
    const video: HTMLVideoElement = view.nativeRef.current;
    let hls: Hls | undefined;
    let stopped = false;
    // Not player.play(), which leaves a rejected promise behind when the stream fails or is left.
    const play = (): void => void video.play().catch(() => undefined);

    async function attachHlsJs(): Promise<void> {
      const { default: Engine } = await import('hls.js');
      if (stopped) return;
      hls = new Engine({ liveSyncDuration: 1.5, backBufferLength: 10 });
      hls.on(Engine.Events.ERROR, (_, { fatal }) => (fatal ? onError() : undefined));
      hls.loadSource(uri);
      hls.attachMedia(video);
      play();
    }
    if (playsHls) {
      video.src ||= uri;
      play();
    } else attachHlsJs().catch(onError);

    return () => {
      stopped = true;
      hls?.destroy();
      // A removed element would go on fetching, and keep the camera's relay running.
      video.removeAttribute('src');
      video.load();
    };
  },
};
