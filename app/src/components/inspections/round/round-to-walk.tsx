import type { Task } from '@safety/domain/inspections/views';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryLink } from '@/components/audit/history-link';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';

import { ManageRound } from './manage-round';
import { RoundSummary } from './round-summary';

/** A round that can be walked, beside a table. The walk itself takes the whole screen. */
export function RoundToWalk({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('inspections:round.title')}
      actions={<ManageRound offered task={task} />}
      footer={<Button label={t('lists:walk')} onPress={() => router.push(`/tasks/${task.id}`)} />}
    >
      <RoundSummary task={task} />
      <HistoryLink entityId={task.id} />
    </Screen>
  );
}
