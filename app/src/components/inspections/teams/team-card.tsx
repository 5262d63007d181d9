import type { TeamSummary } from '@safety/domain/teams/api';
import { describeDays, TEAM_STATE_NAMES } from '@safety/domain/teams/model';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { factLine } from '@/components/people/describe';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/lib/i18n';

const TONES = {
  walking: 'selection',
  concluding: 'warning',
  signing: 'warning',
  signed: 'success',
  cancelled: 'neutral',
} as const;

export function TeamCard({
  team,
  onPress,
}: {
  team: TeamSummary;
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { state, partCount: all, partsLeft } = team;
  return (
    <Card testID="team" stripe={`${TONES[state]}-solid`} onPress={onPress}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge
          solid
          testID="team-state"
          tone={TONES[state]}
          label={TEAM_STATE_NAMES[state][language]}
        />
        <Text variant="label" className="text-body">
          {describeDays(team)}
        </Text>
      </View>
      <Text variant="strong">{team.title}</Text>
      <Text variant="secondary">
        {factLine(
          t('proof:teams.leaderIs', { name: team.leaderName }),
          state === 'walking' ? t('proof:teams.progress', { done: all - partsLeft, all }) : null,
        )}
      </Text>
    </Card>
  );
}
