import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ItemScreen } from '@/components/equipment/item-screen';

export default function ItemRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ItemScreen key={id} id={id} />;
}
