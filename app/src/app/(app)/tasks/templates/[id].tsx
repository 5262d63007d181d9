import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TemplateScreen } from '@/components/inspections/templates/template-screens';

export default function TemplateRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TemplateScreen key={id} id={id} />;
}
