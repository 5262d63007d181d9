// The export adds core-js, which leaves these out. react-aria calls the first, and expo-camera's
// scanner the second.
AbortSignal.timeout ??= (milliseconds) => {
  const timer = new AbortController();
  setTimeout(() => timer.abort(), milliseconds);
  return timer.signal;
};

window.createImageBitmap ??= async (source: ImageBitmapSource) => {
  const video = source as HTMLVideoElement;
  const size = { width: video.videoWidth, height: video.videoHeight };
  const frame = Object.assign(document.createElement('canvas'), size);
  frame.getContext('2d')?.drawImage(video, 0, 0);
  return Object.assign(frame, { close: () => void (frame.width = 0) });
};
