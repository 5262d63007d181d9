import type Hls from 'hls.js';

import type { Playback } from './playback-type';

/** `Autoplay` starts the element once it has a source. */
export const playback: Playback = {
  sourceFor: () => null,
  start({ uri, view, onError }) {
    const video: HTMLVideoElement = view.nativeRef.current;
    let hls: Hls | undefined;
    let stopped = false;

    // A video that waited for a tap would otherwise start from where it was refused.
    function catchUp(): void {
      if (hls?.liveSyncPosition) video.currentTime = hls.liveSyncPosition;
    }

    async function attach(): Promise<void> {
      const { default: Engine } = await import('hls.js');
      if (stopped) return;
      // Android claims to play HLS and then fails, so the browser's own player is the last resort.
      if (!Engine.isSupported()) {
        video.src = uri;
        return;
      }
      hls = new Engine({ liveSyncDuration: 1.5, backBufferLength: 10 });
      hls.on(Engine.Events.ERROR, (_, { fatal }) => (fatal ? onError() : undefined));
      hls.loadSource(uri);
      hls.attachMedia(video);
    }
    video.addEventListener('play', catchUp);
    attach().catch(onError);

    return () => {
      stopped = true;
      video.removeEventListener('play', catchUp);
      hls?.destroy();
      // A removed element would go on fetching, and keep the camera's relay running.
      video.removeAttribute('src');
      video.load();
    };
  },
};
