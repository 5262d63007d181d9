import { MAX_PHOTOS, MAX_VIDEO_SECONDS } from '@safety/domain/evidence/api';
import { CameraView } from 'expo-camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Autoplay } from '@/components/common/autoplay';
import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { EvidenceSource } from '@/hooks/use-evidence-file';
import { useShutter } from '@/hooks/use-shutter';
import { cameraAccess } from '@/lib/evidence/camera';
import type { CameraMode } from '@/lib/evidence/camera-type';
import type { Capture } from '@/lib/evidence/capture';
import { followPosition } from '@/lib/evidence/position';
import { recorder } from '@/lib/evidence/recorder';
import { VIDEO_BIT_RATE } from '@/lib/evidence/recorder-type';
import { log } from '@/lib/runtime/logging';

import { Countdown, ModeSwitch, ShutterButton, useSecondsOf } from './camera-controls';
import { CameraGuide } from './camera-guide';
import { DarkModal } from './dark-modal';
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
  /** Earlier photos to line up with, one for each shot in turn. */
  guides?: readonly EvidenceSource[];
  onCapture: (capture: Capture) => void;
  onClose: () => void;
  photosOnly?: boolean;
}

/** Stays open for several photos, and closes itself after the last one allowed or a video. */
export function CameraModal({
  taken,
  guides = [],
  onCapture,
  onClose,
  photosOnly,
}: CameraModalProps): ReactNode {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const viewfinder = useRef<View>(null);
  const [ready, setReady] = useState(false);
  const [paused, setPaused] = useState(false);
  const [broken, setBroken] = useState(false);
  const [torch, setTorch] = useState(false);
  const [{ mode, sound }, setUp] = useState({ mode: 'photo' as CameraMode, sound: false });
  const filming = mode === 'video';
  const shutter = useShutter(camera, viewfinder, (capture) => {
    onCapture(capture);
    if (filming || taken.length + 1 >= MAX_PHOTOS) onClose();
  });
  const latest = taken.at(-1);
  const guide = guides[taken.length] ?? guides.at(-1);
  const failure = broken ? t('evidence:camera.broken') : shutter.failure;
  const elapsed = useSecondsOf(shutter.recording);
  const idleFace = filming ? 'record' : 'shutter';
  const saving = shutter.busy && !shutter.recording;
  // A double tap would otherwise end a clip before it has a frame.
  const justBegun = shutter.recording && elapsed < 1;
  // Closing half-way would lose the photo being stamped. A recording is ended and kept.
  const close = (): void => (shutter.busy ? shutter.stop() : onClose());

  async function switchTo(next: CameraMode): Promise<void> {
    if (next === mode) return;
    setReady(false);
    const heard = next === 'video' && (await recorder.askForMicrophone().catch(() => false));
    setReady(false);
    setUp({ mode: next, sound: heard });
  }

  async function settle(): Promise<void> {
    if (!viewfinder.current) return;
    await cameraAccess
      .settle(viewfinder.current, mode)
      .catch(() => log.warn('Kept the default size'));
    setReady(true);
  }

  return (
    <DarkModal testID="camera" label={t('evidence:take')} onClose={close}>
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
          // A new view for each mode, because iOS says that it is ready only once.
          key={mode}
          ref={camera}
          mode={filming ? 'video' : 'picture'}
          mute={!sound}
          {...(filming ? { videoQuality: '720p', videoBitrate: VIDEO_BIT_RATE } : null)}
          facing="back"
          enableTorch={torch}
          responsiveOrientationWhenOrientationLocked
          style={StyleSheet.absoluteFill}
          onCameraReady={settle}
          onMountError={() => setBroken(true)}
        />
        {guide ? <CameraGuide photo={guide} /> : null}
        <Autoplay key={`start-${mode}`} onRefused={setPaused} />
        {failure ? <Banner tone="error" className="m-4" message={failure} /> : null}
        {filming && !sound ? (
          <Banner testID="camera-silent" className="m-4" message={t('evidence:camera.silent')} />
        ) : null}
      </View>
      <View className="min-h-16 items-center justify-end">
        {shutter.recording ? <Countdown elapsed={elapsed} /> : null}
        {shutter.recording || latest || photosOnly ? null : (
          <ModeSwitch mode={mode} disabled={!ready || shutter.busy} onChange={switchTo} />
        )}
      </View>
      <View className="w-full max-w-dialog flex-row items-center self-center px-4 py-5">
        <View className="flex-1 flex-row items-center gap-2">
          {latest ? <EvidenceImage source={latest} className="h-12 w-12 rounded-lg" /> : null}
          <Text testID="camera-count" aria-live="polite" variant="label" className="text-paper">
            {filming
              ? t('evidence:camera.limit', { seconds: MAX_VIDEO_SECONDS })
              : `${taken.length} / ${MAX_PHOTOS}`}
          </Text>
        </View>
        <ShutterButton
          face={shutter.recording ? 'stop' : idleFace}
          saving={saving}
          disabled={!ready || paused || broken || saving || justBegun}
          onPress={() => (shutter.recording ? shutter.stop() : shutter.press(mode))}
        />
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
    </DarkModal>
  );
}
