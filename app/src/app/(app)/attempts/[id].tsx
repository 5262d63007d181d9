import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AttemptScreen } from '@/components/exams/take/attempt-screen';

export default function AttemptRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AttemptScreen key={id} id={id} />;
}
