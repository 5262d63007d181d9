import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AlarmScreen } from '@/components/devices/alarms/alarm-screen';

export default function AlarmRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AlarmScreen key={id} id={id} />;
}
