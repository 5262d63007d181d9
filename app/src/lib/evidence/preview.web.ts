import type { View } from 'react-native';

/** expo-camera keeps its element and stream to itself, so they are found through the page. */
export function previewIn(viewfinder: View): HTMLVideoElement | null {
  return viewfinder instanceof Element ? viewfinder.querySelector('video') : null;
}

export function trackOf(preview: HTMLVideoElement | null): MediaStreamTrack | undefined {
  const stream = preview?.srcObject;
  return stream instanceof MediaStream ? stream.getVideoTracks()[0] : undefined;
}
