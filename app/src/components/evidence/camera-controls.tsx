import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { SECOND } from '@safety/domain/common/time';
import { MAX_VIDEO_SECONDS } from '@safety/domain/evidence/api';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Spinner } from '@/components/ui/icon';
import { Tappable, type TappableProps } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import type { CameraMode } from '@/lib/evidence/camera-type';

const MODES = ['photo', 'video'] as const;

interface ModeSwitchProps {
  mode: CameraMode;
  disabled: boolean;
  onChange: (mode: CameraMode) => void;
}

export function ModeSwitch({ mode, disabled, onChange }: ModeSwitchProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="tablist" className="flex-row gap-2">
      {MODES.map((option) => (
        <Tappable
          key={option}
          testID={`camera-mode-${option}`}
          role="tab"
          aria-selected={option === mode}
          disabled={disabled}
          onPress={() => onChange(option)}
          className={cn(
            'min-h-12 min-w-24 items-center justify-center rounded-full px-5',
            option === mode ? 'bg-paper' : null,
          )}
        >
          <Text variant="strong" className={option === mode ? 'text-ink' : 'text-paper'}>
            {t(`evidence:camera.${option}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

/** Whole seconds since `running` became true, and 0 while it is false. */
export function useSecondsOf(running: boolean): number {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    if (!running) return undefined;
    const start = performance.now();
    const tick = (): void => setSeconds(Math.floor((performance.now() - start) / SECOND));
    const timer = setInterval(tick, SECOND / 4);
    return () => {
      clearInterval(timer);
      setSeconds(0);
    };
  }, [running]);
  return seconds;
}

export function Countdown({ elapsed }: { elapsed: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="timer" className="rounded-full bg-error-solid px-5 py-2">
      <Text testID="camera-countdown" variant="strong" className="text-paper">
        {t('evidence:camera.left', { seconds: Math.max(MAX_VIDEO_SECONDS - elapsed, 0) })}
      </Text>
    </View>
  );
}

const FACES = {
  shutter: 'rounded-full bg-paper',
  record: 'rounded-full bg-error-solid',
  stop: 'm-4 rounded-lg bg-error-solid',
};

interface ShutterButtonProps extends Pick<TappableProps, 'disabled' | 'onPress'> {
  face: keyof typeof FACES;
  saving: boolean;
}

export function ShutterButton({ face, saving, ...props }: ShutterButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Tappable
      {...props}
      testID="camera-shutter"
      aria-label={t(`evidence:camera.${face}`)}
      className="h-20 w-20 rounded-full border-4 border-paper p-1"
    >
      <View className={cn('flex-1 items-center justify-center', FACES[face])}>
        {saving ? <Spinner color="ink" /> : null}
      </View>
    </Tappable>
  );
}
