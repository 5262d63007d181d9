import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { GridHazardScreen } from '@/components/grid/grid-hazard-screen';

export default function GridHazardRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <GridHazardScreen key={id} id={id} />;
}
