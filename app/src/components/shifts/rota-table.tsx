import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { shiftDay } from '@safety/domain/common/time';
import { type Rota, shiftOn } from '@safety/domain/shifts/rota';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useRoom } from '@/hooks/use-room';
import { useToday } from '@/hooks/use-today';

/** One crew's next seven days, with swaps counted. */
export function RotaTable({ rota, crewId }: { rota: Rota; crewId: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const days = Array.from({ length: 7 }, (_, index) => shiftDay(today, index));
  const room = useRoom();
  return (
    <View testID="rota" className="flex-row flex-wrap gap-1">
      {days.map((day) => {
        const shift = shiftOn(rota, crewId, day);
        return (
          <View
            key={day}
            style={room(36)}
            className={cn('items-center rounded py-1.5', shift ? 'bg-selection-tint' : 'bg-inset')}
          >
            <Text variant="meta" className="text-body">
              {day === today ? t('shifts:today') : day.slice(5)}
            </Text>
            <Text
              variant="meta"
              numberOfLines={2}
              className={cn('text-center', shift ? 'font-semibold text-heading' : 'text-body')}
            >
              {shift?.name ?? t('shifts:off')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
