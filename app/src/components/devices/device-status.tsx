import type { Device } from '@safety/domain/devices/views';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';

import { readingTrouble } from './looks';

export function DeviceStatus({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const { retiredAt, status, sensor, camera } = device;
  if (retiredAt) return <Badge testID="device-status" label={t('devices:status.retired')} />;
  const trouble = readingTrouble(device);
  if (status === 'online' && trouble) {
    return (
      <Badge
        testID="device-status"
        tone={trouble === 'readingsOld' ? 'neutral' : 'warning'}
        icon={trouble === 'readingsOld' ? Wifi : TriangleAlert}
        label={t(`devices:status.${trouble}`)}
      />
    );
  }
  if (status === 'online') {
    return (
      <Badge testID="device-status" tone="success" icon={Wifi} label={t('devices:status.online')} />
    );
  }
  const halfSilent = sensor?.status === 'online' ? 'cameraOffline' : 'sensorOffline';
  const isHalfUp = sensor?.status === 'online' || camera?.status === 'online';
  return (
    <Badge
      testID="device-status"
      tone="warning"
      icon={WifiOff}
      label={t(`devices:status.${isHalfUp ? halfSilent : 'offline'}`)}
    />
  );
}
