import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PlacementScreen } from '@/components/grid/placement-screen';

export default function PlacementRoute(): ReactNode {
  const { orgId } = useLocalSearchParams<{ orgId: string }>();
  return <PlacementScreen key={orgId} orgId={orgId} />;
}
