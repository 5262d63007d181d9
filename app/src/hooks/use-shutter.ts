import { Refusal } from '@safety/domain/common/refusal';
import type { CameraView } from 'expo-camera';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Capture } from '@/lib/evidence/capture';
import { painter } from '@/lib/evidence/painter';
import { useLanguage } from '@/lib/i18n';
import { log } from '@/lib/logging';
import { capturePhoto } from '@/services/capture.service';

import { useMembership } from './use-membership';

interface Shutter {
  press: () => Promise<void>;
  busy: boolean;
  failure: string | null;
}

/** Takes one stamped photo at a time, in the signed-in person's name. */
export function useShutter(
  camera: RefObject<CameraView | null>,
  onCapture: (capture: Capture) => void,
): Shutter {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name: userName, orgName: organisationName, timeZone } = useMembership();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const pressed = useRef(false);

  useEffect(() => {
    painter.prepare().catch(() => log.warn('The watermark font did not load'));
  }, []);

  async function shoot(): Promise<string> {
    if (!camera.current) throw new Error('The camera has closed');
    return (await camera.current.takePictureAsync({ imageType: 'jpg', quality: 0.95 })).uri;
  }

  async function press(): Promise<void> {
    if (pressed.current) return;
    pressed.current = true;
    setBusy(true);
    setFailure(null);
    try {
      onCapture(await capturePhoto(shoot, { userName, organisationName, timeZone, language }));
    } catch (error) {
      log.warn(`A photo failed: ${String(error)}`);
      setFailure(error instanceof Refusal ? error.text[language] : t('evidence:camera.failed'));
    }
    pressed.current = false;
    setBusy(false);
  }

  return { press, busy, failure };
}
