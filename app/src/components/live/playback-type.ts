import type { VideoPlayer, VideoSource, VideoView } from 'expo-video';

export interface Playing {
  uri: string;
  player: VideoPlayer;
  view: VideoView;
  onError: () => void;
}

/** What phones and browsers do differently to play live HLS. */
export interface Playback {
  sourceFor(uri: string): VideoSource;
  /** Returns the function that stops it. */
  start(playing: Playing): () => void;
}
