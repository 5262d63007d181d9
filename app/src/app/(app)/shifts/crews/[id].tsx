import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CrewScreen } from '@/components/shifts/crew-screen';

export default function CrewRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CrewScreen key={id} id={id} />;
}
