import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { HazardScreen } from '@/components/hazards/detail/hazard-screen';

export default function HazardRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HazardScreen key={id} id={id} />;
}
