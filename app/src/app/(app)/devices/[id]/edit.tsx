import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditDeviceScreen } from '@/components/devices/admin/edit-device-screen';

export default function EditDeviceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditDeviceScreen key={id} id={id} />;
}
