import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ScannedAreaScreen } from '@/components/inspections/labels/scanned-area-screen';

export default function ScannedAreaRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ScannedAreaScreen key={id} id={id} />;
}
