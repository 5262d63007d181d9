import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FullScreen } from '@/components/live/full-screen';

export default function LiveRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FullScreen key={id} id={id} />;
}
