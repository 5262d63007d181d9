import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CellScreen } from '@/components/grid/cell-screen';

export default function CellRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CellScreen key={id} id={id} />;
}
