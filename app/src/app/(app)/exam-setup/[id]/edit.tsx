import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditExamScreen } from '@/components/exams/setup/exam-screens';

export default function EditExamRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditExamScreen key={id} id={id} />;
}
