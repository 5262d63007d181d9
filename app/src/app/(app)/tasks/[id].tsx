import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RoundScreen } from '@/components/inspections/round/round-screen';

export default function RoundRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RoundScreen key={id} id={id} />;
}
