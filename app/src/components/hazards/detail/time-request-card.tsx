import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

import type { DetailCardProps } from './card-props';

export function TimeRequestCard({ hazard, onMove }: DetailCardProps): ReactNode {
  const { t } = useTranslation();
  const { timeRequest, assigneeName: name, deadline } = hazard;
  if (!timeRequest) return null;
  return (
    <Card
      testID="time-request"
      stripe="warning-solid"
      title={t('hazards:timeRequest.title', { name, day: timeRequest.deadline })}
    >
      <Text selectable>{timeRequest.reason}</Text>
      <Text variant="secondary" className="text-muted">
        {t('hazards:move.ask_time.hint', { day: deadline })}
      </Text>
      {hazard.moves.includes('refuse_time') ? (
        <View className="flex-row flex-wrap gap-3 pt-1">
          <Button
            testID="move-refuse_time"
            variant="outline"
            needs={112}
            label={t('hazards:timeRequest.refuse')}
            onPress={() => onMove('refuse_time')}
          />
          <Button
            testID="grant-time"
            needs={112}
            label={t('hazards:timeRequest.grant')}
            onPress={() => onMove('extend')}
          />
        </View>
      ) : null}
    </Card>
  );
}
