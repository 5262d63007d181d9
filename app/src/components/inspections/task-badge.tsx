import { opensLater, TASK_STATE_NAMES, type TaskState } from '@safety/domain/inspections/model';
import type { Task } from '@safety/domain/inspections/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { useNow } from '@/hooks/use-now';
import { useLanguage } from '@/lib/i18n';

import { ProofBadges } from './proof/proof-badges';

const STATE_TONES = {
  pending: 'selection',
  overdue: 'error',
  done: 'success',
  waived: 'neutral',
} as const;

export function toneOf({ state, late, run }: Task): (typeof STATE_TONES)[TaskState] | 'warning' {
  return late || run?.flags ? 'warning' : STATE_TONES[state];
}

export function TaskBadge({ task, testID }: { task: Task; testID?: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  if (task.state === 'pending' && opensLater(task, now)) {
    return <Badge testID={testID} tone="neutral" label={t('inspections:notOpen')} />;
  }
  const label = task.late ? t('inspections:doneLate') : TASK_STATE_NAMES[task.state][language];
  return (
    <View className="shrink flex-row flex-wrap items-center gap-1.5">
      <Badge solid testID={testID} tone={toneOf(task)} label={label} />
      <ProofBadges task={task} />
    </View>
  );
}
