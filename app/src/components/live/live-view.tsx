import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { Device } from '@safety/domain/devices/views';
import { router } from 'expo-router';
import Maximize from 'lucide-react-native/icons/maximize';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/button';

import { Stage } from './stage';
import { useOfflineText } from './use-offline-text';

interface LiveViewProps {
  device: Device;
  className?: string;
}

/** The player within a screen. It shows nothing for a device without a camera. */
export function LiveView({ device, className }: LiveViewProps): ReactNode {
  const { t } = useTranslation();
  const offlineText = useOfflineText();
  const { id, camera, sensor } = device;
  if (!camera) return null;
  const offlineShown = camera.status === 'offline' && camera.lastSeen !== null;

  return (
    <View className={cn('gap-3', className)}>
      <View testID="live-view" className="aspect-video w-full overflow-hidden rounded-xl bg-ink">
        <Stage device={device} />
        <IconButton
          testID="live-full-screen"
          icon={Maximize}
          label={t('live:fullScreen')}
          color="on-solid"
          size={20}
          className="absolute bottom-1.5 right-1.5 bg-scrim"
          onPress={() => router.push(`/live/${id}`)}
        />
      </View>
      {sensor?.status === 'offline' && !offlineShown ? (
        <Banner
          testID="live-sensor-offline"
          tone="warning"
          message={offlineText(sensor.lastSeen)}
        />
      ) : null}
    </View>
  );
}
