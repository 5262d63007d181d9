import { TASK_STATE_NAMES } from '@safety/domain/inspections/model';
import type { Task } from '@safety/domain/inspections/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { useLanguage } from '@/lib/i18n';

const STATE_TONES = { pending: 'selection', overdue: 'error', done: 'success' } as const;

export function toneOf({ state, late }: Task): 'selection' | 'error' | 'success' | 'warning' {
  return late ? 'warning' : STATE_TONES[state];
}

export function TaskBadge({ task, testID }: { task: Task; testID?: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const label = task.late ? t('inspections:doneLate') : TASK_STATE_NAMES[task.state][language];
  return <Badge solid testID={testID} tone={toneOf(task)} label={label} />;
}
