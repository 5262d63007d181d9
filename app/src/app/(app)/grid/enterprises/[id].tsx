import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EnterpriseScreen } from '@/components/grid/enterprise-screen';

export default function EnterpriseRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EnterpriseScreen key={id} id={id} />;
}
