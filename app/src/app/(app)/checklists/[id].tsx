import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChecklistScreen } from '@/components/checklists/library/checklist-screens';

export default function ChecklistRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ChecklistScreen key={id} id={id} />;
}
