import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ResultsScreen } from '@/components/exams/setup/results-screen';

export default function ResultsRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ResultsScreen key={id} id={id} />;
}
