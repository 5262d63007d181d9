import type { Playback } from './playback-type';

export const playback: Playback = {
  sourceFor: (uri) => ({ uri, contentType: 'hls' }),
  start({ player }) {
    // Watching a camera must not stop a call or the person's music.
    player.audioMixingMode = 'mixWithOthers';
    // Android otherwise waits for two seconds of video, which is all that a new relay has.
    player.bufferOptions = { minBufferForPlayback: 0.5, waitsToMinimizeStalling: false };
    player.play();
    // expo-video releases the player with its component.
    return () => undefined;
  },
};
