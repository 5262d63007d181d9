import type { Task } from '@safety/domain/inspections/views';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Progress, progressOf } from '@/components/checklists/walk/draft-marks';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useMembership } from '@/hooks/use-membership';
import { useRoundDrafts } from '@/stores/round-drafts';

import { useChecks } from './use-checks';

export function useRoundProgress(task: Task): Progress {
  const { timeZone } = useMembership();
  const checks = useChecks(task);
  const marks = useRoundDrafts((drafts) => drafts[task.id]?.marks);
  return useMemo(() => progressOf(checks, marks ?? {}, timeZone), [checks, marks, timeZone]);
}

export function RoundProgress({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { shown, left } = useRoundProgress(task);
  const [marked, total] = [shown.length - left.length, shown.length];
  const label = t('inspections:round.progress', { marked, total });
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <ProgressBar value={marked / total} label={label} />
      </View>
      <Text testID="round-progress" variant="label">
        {label}
      </Text>
    </View>
  );
}
