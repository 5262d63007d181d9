import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditItemScreen } from '@/components/equipment/item-editors';

export default function EditItemRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditItemScreen key={id} id={id} />;
}
