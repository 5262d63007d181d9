import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { WaitingItem } from '@safety/domain/obligations/api';
import type { Urgency } from '@safety/domain/obligations/model';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { factLine } from '@/components/people/describe';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useClock } from '@/hooks/use-now';
import { useRoom } from '@/hooks/use-room';
import type { ColorToken } from '@/lib/theme/colors';

const STRIPES: Record<Urgency, ColorToken> = {
  critical: 'major',
  major: 'major',
  warning: 'general',
  normal: 'neutral-solid',
};

/** How long an alarm has waited, or when anything else is due. */
function useTiming({ kind, dueAt }: WaitingItem): { text: string | null; late: boolean } {
  const { t } = useTranslation();
  const { ago, dateTime } = useFormat();
  const late = useClock((now) => Number(dueAt !== null && Date.parse(dueAt) <= now)) === 1;
  if (!dueAt) return { text: null, late };
  if (kind === 'alarm') return { text: ago(dueAt), late };
  // What is due at midnight is due on the day that then ends.
  const isWholeDay = dateTime(dueAt, 'HH:mm') === '00:00';
  const when = isWholeDay
    ? dateTime(Date.parse(dueAt) - 1, 'MM-dd')
    : dateTime(dueAt, 'MM-dd HH:mm');
  return { text: t(late ? 'home:wasDue' : 'home:due', { when }), late };
}

/** Any kind of waiting work, from what the server says of it. A critical one is filled with red. */
export function WaitingCard({ item }: { item: WaitingItem }): ReactNode {
  const { t } = useTranslation();
  const room = useRoom();
  const { kind, id, path, number, title, place, urgency, action, escalationLevel: level } = item;
  const { text, late } = useTiming(item);
  const filled = urgency === 'critical';
  const onFill = filled ? 'text-on-major' : undefined;
  return (
    <Card
      testID={`waiting-${kind}-${id}`}
      stripe={urgency === 'normal' && kind === 'hazard' ? 'general' : STRIPES[urgency]}
      className={cn(
        'flex-row flex-wrap items-center gap-3 py-3',
        filled && 'border-major bg-major',
      )}
    >
      <Tappable
        testID="open-waiting"
        style={room(180)}
        className="min-h-12 justify-center gap-1"
        onPress={() => router.push(path as Href)}
      >
        <Text variant="strong" numberOfLines={2} className={onFill}>
          {title}
        </Text>
        {number || place ? (
          <Text variant="secondary" numberOfLines={2} className={onFill}>
            {factLine(number, place)}
          </Text>
        ) : null}
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {urgency === 'major' ? <Badge solid tone="error" label={t('home:major')} /> : null}
          {text ? (
            <Text variant="label" className={onFill ?? (late ? 'text-error' : 'text-body')}>
              {text}
            </Text>
          ) : null}
          {level > 0 ? <Badge tone="error" label={t('hazards:escalated', { level })} /> : null}
        </View>
      </Tappable>
      <Button
        testID="waiting-action"
        variant={filled ? 'outline' : 'solid'}
        label={action.label}
        aria-label={`${action.label}: ${title}`}
        onPress={() => router.push({ pathname: path, params: { do: action.name } } as Href)}
      />
    </Card>
  );
}
