import type { HazardOnDay } from '@safety/domain/audit/records-api';
import { LEVEL_NAMES, STATE_NAMES } from '@safety/domain/hazards/model';
import type { Task } from '@safety/domain/inspections/views';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STATE_TONES } from '@/components/common/hazard-looks';
import { factLine } from '@/components/people/describe';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/lib/i18n';

const placeLine = (area: string, department: string | null): string =>
  factLine(area, department === area ? null : department);

export function HazardOnDayCard({ hazard }: { hazard: HazardOnDay }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const { id, number, state, level, deadline, assigneeName, closedAt } = hazard;
  return (
    <Card testID={`then-${number}`} stripe={level} onPress={() => router.push(`/hazards/${id}`)}>
      <View className="flex-row flex-wrap gap-2">
        <Badge label={STATE_NAMES[state][language]} tone={STATE_TONES[state]} />
        <Badge
          label={LEVEL_NAMES[level][language]}
          tone={level === 'major' ? 'error' : 'neutral'}
        />
        {hazard.overdue ? <Badge solid label={t('audit:day.overdue')} tone="error" /> : null}
      </View>
      <Text variant="strong">
        {number} {hazard.title}
      </Text>
      <Text variant="secondary">{placeLine(hazard.area, hazard.departmentName)}</Text>
      <Text variant="secondary">
        {factLine(assigneeName ?? t('audit:day.unassigned'), t('audit:day.due', { due: deadline }))}
      </Text>
      <Text variant="meta">
        {factLine(
          t('audit:day.reported', { at: format.dateTime(hazard.reportedAt) }),
          closedAt
            ? t('audit:day.ended', { at: format.dateTime(closedAt) })
            : t('audit:day.stillOpen'),
        )}
      </Text>
    </Card>
  );
}

export function RoundOnDayCard({ round }: { round: Task }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, completedAt } = round;
  return (
    <Card testID="then-round" stripe="error-solid" onPress={() => router.push(`/tasks/${id}`)}>
      <Text variant="strong">{round.title}</Text>
      <Text variant="secondary">{placeLine(round.area, round.departmentName)}</Text>
      <Text variant="secondary">
        {factLine(round.assigneeName, t('audit:day.due', { due: format.dateTime(round.dueAt) }))}
      </Text>
      <Text variant="meta">
        {completedAt
          ? t('audit:day.doneLater', { at: format.dateTime(completedAt) })
          : t('audit:day.neverDone')}
      </Text>
    </Card>
  );
}
