import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TeamScreen } from '@/components/inspections/teams/team-screen';

export default function TeamRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TeamScreen key={id} id={id} />;
}
