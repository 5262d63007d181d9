import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DeviceScreen } from '@/components/devices/detail/device-screen';

export default function DeviceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DeviceScreen key={id} id={id} />;
}
