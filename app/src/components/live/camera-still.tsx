import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { Device } from '@safety/domain/devices/views';
import { Image } from 'expo-image';
import Cctv from 'lucide-react-native/icons/cctv';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useSession } from '@/stores/session';

interface StillProps {
  device: Pick<Device, 'id' | 'name' | 'stillUrl'>;
  fit: 'cover' | 'contain';
}

/** Fills its parent. Draws nothing while there is no picture, or its link has run out. */
export function StillImage({ device: { id, name, stillUrl }, fit }: StillProps): ReactNode {
  const { t } = useTranslation();
  const server = useSession((session) => session.server);
  const [failedUrl, setFailedUrl] = useState<string>();
  return stillUrl && stillUrl !== failedUrl ? (
    <Image
      testID="camera-still"
      source={{ uri: server + stillUrl }}
      recyclingKey={id}
      accessibilityLabel={t('live:stillOf', { name })}
      cachePolicy="memory"
      contentFit={fit}
      onError={() => setFailedUrl(stillUrl)}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}

interface CameraStillProps extends Pick<StillProps, 'device'> {
  /** Its size and corners. */
  className?: string;
}

export function CameraStill({ device, className }: CameraStillProps): ReactNode {
  return (
    <View className={cn('items-center justify-center overflow-hidden bg-inset', className)}>
      <Icon as={Cctv} color="muted" size={24} />
      <StillImage device={device} fit="cover" />
    </View>
  );
}
