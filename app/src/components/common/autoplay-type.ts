import type { VideoPlayer } from 'expo-video';

export interface AutoplayProps {
  /** Left out for a camera's preview, which a phone starts by itself. */
  player?: VideoPlayer;
  /** Told whether the video is waiting for a tap. Must keep its identity. */
  onRefused?: (refused: boolean) => void;
}
