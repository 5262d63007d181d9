import { MAX_PHOTOS } from '@safety/domain/evidence/api';
import { CameraView } from 'expo-camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { Icon, Spinner } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useShutter } from '@/hooks/use-shutter';
import { cameraAccess } from '@/lib/evidence/camera';
import type { Capture } from '@/lib/evidence/capture';
import { followPosition } from '@/lib/evidence/position';
import { log } from '@/lib/logging';

import { DarkRoom } from './dark-room';
import { EvidenceImage } from './evidence-image';

/** Says what the watermark will say, and keeps a fix ready for as long as it is shown. */
function GpsStatus(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'locating' | 'located' | 'noGps'>('locating');
  useEffect(() => followPosition((position) => setStatus(position ? 'located' : 'noGps')), []);
  return (
    <View testID="gps-status" className="flex-1 flex-row items-center justify-center gap-1.5">
      <Icon as={status === 'noGps' ? MapPinOff : MapPin} color="paper" size={16} />
      <Text variant="secondary" className="shrink text-paper">
        {t(`evidence:camera.${status}`)}
      </Text>
    </View>
  );
}

interface CameraModalProps {
  taken: readonly Capture[];
  onCapture: (capture: Capture) => void;
  onClose: () => void;
}

/** Stays open for several shots in a row, and closes itself at the last one allowed. */
export function CameraModal({ taken, onCapture, onClose }: CameraModalProps): ReactNode {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const viewfinder = useRef<View>(null);
  const [ready, setReady] = useState(false);
  const [broken, setBroken] = useState(false);
  const [torch, setTorch] = useState(false);
  const shutter = useShutter(camera, (capture) => {
    onCapture(capture);
    if (taken.length + 1 >= MAX_PHOTOS) onClose();
  });
  const latest = taken.at(-1);
  const failure = broken ? t('evidence:camera.broken') : shutter.failure;
  // Closing half-way would lose the photo being stamped.
  const close = (): void => (shutter.busy ? undefined : onClose());

  async function settle(): Promise<void> {
    if (!viewfinder.current) return;
    await cameraAccess.settle(viewfinder.current).catch(() => log.warn('Kept the default size'));
    setReady(true);
  }

  return (
    <DarkRoom testID="camera" label={t('evidence:take')} onClose={close}>
      <View className="min-h-14 flex-row items-center px-1">
        <IconButton icon={X} color="paper" label={t('evidence:camera.close')} onPress={close} />
        <GpsStatus />
        <IconButton
          testID="camera-torch"
          role="switch"
          aria-checked={torch}
          icon={torch ? Flashlight : FlashlightOff}
          color={torch ? 'ink' : 'paper'}
          className={torch ? 'bg-paper' : undefined}
          label={t('evidence:camera.torch')}
          onPress={() => setTorch(!torch)}
        />
      </View>
      <View ref={viewfinder} style={{ flex: 1 }}>
        <CameraView
          ref={camera}
          facing="back"
          enableTorch={torch}
          responsiveOrientationWhenOrientationLocked
          style={StyleSheet.absoluteFill}
          onCameraReady={settle}
          onMountError={() => setBroken(true)}
        />
        {failure ? <Banner tone="error" className="m-4" message={failure} /> : null}
      </View>
      <View className="w-full max-w-dialog flex-row items-center self-center px-4 py-5">
        <View className="flex-1 flex-row items-center gap-2">
          {latest ? <EvidenceImage source={latest} className="h-12 w-12 rounded-lg" /> : null}
          <Text testID="camera-count" aria-live="polite" variant="label" className="text-paper">
            {taken.length} / {MAX_PHOTOS}
          </Text>
        </View>
        <Tappable
          testID="camera-shutter"
          aria-label={t('evidence:camera.shutter')}
          disabled={!ready || broken || shutter.busy}
          onPress={shutter.press}
          className="h-20 w-20 rounded-full border-4 border-paper p-1"
        >
          <View className="flex-1 items-center justify-center rounded-full bg-paper">
            {shutter.busy ? <Spinner color="ink" /> : null}
          </View>
        </Tappable>
        <View className="flex-1 items-end">
          {latest ? (
            <Button
              testID="camera-done"
              label={t('common:done')}
              disabled={shutter.busy}
              onPress={close}
            />
          ) : null}
        </View>
      </View>
    </DarkRoom>
  );
}
