import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RaiseScreen } from '@/components/grid/raise-screen';

export default function RaiseRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RaiseScreen key={id} id={id} />;
}
