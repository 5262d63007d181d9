import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { RoundDraft } from '@/stores/round-drafts';

export function RoundProgress({ draft }: { draft: Pick<RoundDraft, 'task' | 'marks'> }): ReactNode {
  const { t } = useTranslation();
  const marked = Object.keys(draft.marks).length;
  const total = draft.task.checkPoints.length;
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
