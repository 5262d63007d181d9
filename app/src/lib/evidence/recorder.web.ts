import { SECOND } from '@safety/domain/common/time';
import { MAX_VIDEO_SECONDS } from '@safety/domain/evidence/api';

import { previewIn, trackOf } from './preview.web';
import { type Recorder, VIDEO_BIT_RATE } from './recorder-type';

// MP4 first, since every phone can play it before the server has made its copy.
const FORMATS = ['video/mp4;codecs=avc1', 'video/webm'];

function openMicrophone(): Promise<MediaStreamTrack[]> {
  return navigator.mediaDevices.getUserMedia({ audio: true }).then(
    (stream) => stream.getTracks(),
    () => [],
  );
}

function release(tracks: MediaStreamTrack[]): void {
  for (const track of tracks) track.stop();
}

function film(tracks: MediaStreamTrack[], stop: AbortSignal): Promise<Blob> {
  const filming = new MediaRecorder(new MediaStream(tracks), {
    mimeType: FORMATS.find((format) => MediaRecorder.isTypeSupported(format)),
    videoBitsPerSecond: VIDEO_BIT_RATE,
  });
  const end = (): void => filming.stop();
  filming.start();
  const timer = setTimeout(end, MAX_VIDEO_SECONDS * SECOND);
  stop.addEventListener('abort', end);
  // A hidden page's timers are held back, and the clip would run over.
  document.addEventListener('visibilitychange', end);
  // With no time slice there is one piece, handed over however the recording ends.
  return new Promise<Blob>((done) => (filming.ondataavailable = ({ data }) => done(data))).finally(
    () => {
      clearTimeout(timer);
      document.removeEventListener('visibilitychange', end);
    },
  );
}

export const recorder: Recorder = {
  async askForMicrophone() {
    const tracks = await openMicrophone();
    release(tracks);
    return tracks.length > 0;
  },

  async record({ viewfinder }, stop) {
    const picture = trackOf(previewIn(viewfinder));
    if (!picture) throw new Error('The camera is not running');
    const sound = await openMicrophone();
    try {
      if (stop.aborted) throw new Error('The recording was stopped before it began');
      const clip = await film([picture, ...sound], stop);
      if (clip.size === 0) throw new Error('The browser recorded nothing');
      return {
        bytes: new Uint8Array(await clip.arrayBuffer()),
        type: clip.type.replace(/;.*/, ''),
      };
    } finally {
      release(sound);
    }
  },
};
