import { Refusal } from '@safety/domain/common/refusal';
import type { CameraView } from 'expo-camera';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import type { CameraMode } from '@/lib/evidence/camera-type';
import type { Capture } from '@/lib/evidence/capture';
import { painter } from '@/lib/evidence/painter';
import { recorder } from '@/lib/evidence/recorder';
import type { Clip, Rig } from '@/lib/evidence/recorder-type';
import { useLanguage } from '@/lib/i18n';
import { log } from '@/lib/runtime/logging';
import { capturePhoto, captureVideo, discardCaptures } from '@/services/capture.service';

import { useMembership } from './use-membership';

interface Shutter {
  press: (mode: CameraMode) => Promise<void>;
  /** Ends a recording, which is then kept. */
  stop: () => void;
  recording: boolean;
  /** From the press until the file is stored. */
  busy: boolean;
  failure: string | null;
}

/** Takes one photo or clip at a time, in the signed-in person's name. */
export function useShutter(
  camera: RefObject<CameraView | null>,
  viewfinder: RefObject<View | null>,
  onCapture: (capture: Capture) => void,
): Shutter {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name: userName, orgName: organisationName, timeZone } = useMembership();
  const [busy, setBusy] = useState(false);
  const [recording, setRecording] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const pressed = useRef<AbortController | null>(null);
  const stop = (): void => pressed.current?.abort();

  useEffect(() => {
    painter.prepare().catch(() => log.warn('The watermark font did not load'));
    return () => pressed.current?.abort();
  }, []);

  function rig(): Rig {
    if (!camera.current || !viewfinder.current) throw new Error('The camera has closed');
    return { camera: camera.current, viewfinder: viewfinder.current };
  }

  async function shoot(): Promise<string> {
    return (await rig().camera.takePictureAsync({ imageType: 'jpg', quality: 0.95 })).uri;
  }

  async function film(signal: AbortSignal): Promise<Clip> {
    const filming = recorder.record(rig(), signal);
    setRecording(true);
    return filming.finally(() => setRecording(false));
  }

  async function press(mode: CameraMode): Promise<void> {
    if (pressed.current) return;
    const { signal } = (pressed.current = new AbortController());
    setBusy(true);
    setFailure(null);
    const photographer = { userName, organisationName, timeZone, language };
    try {
      const capture = await (mode === 'video'
        ? captureVideo(() => film(signal), photographer)
        : capturePhoto(shoot, photographer));
      // If the form has closed meanwhile, nothing would ever send or remove the file.
      if (viewfinder.current) onCapture(capture);
      else discardCaptures([capture]);
    } catch (error) {
      log.warn(`A ${mode} failed: ${String(error)}`);
      setFailure(error instanceof Refusal ? error.text[language] : t('evidence:camera.failed'));
    }
    pressed.current = null;
    setBusy(false);
  }

  return { press, stop, recording, busy, failure };
}
