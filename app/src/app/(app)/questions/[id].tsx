import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QuestionScreen } from '@/components/exams/bank/question-screens';

export default function QuestionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QuestionScreen key={id} id={id} />;
}
