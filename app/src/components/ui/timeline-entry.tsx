import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import type { ColorToken } from '@/lib/theme/colors';

import { Text } from './text';

interface TimelineEntryProps {
  title: string;
  actor?: string | null;
  time: string;
  note?: string | null;
  color?: ColorToken;
  testID?: string;
  children?: ReactNode;
}

export function TimelineEntry({
  title,
  actor,
  time,
  note,
  color = 'accent',
  testID,
  children,
}: TimelineEntryProps): ReactNode {
  const colors = useColors();
  return (
    <View testID={testID} className="flex-row gap-3">
      <View className="w-1 rounded-full" style={{ backgroundColor: colors[color] }} />
      <View className="flex-1 gap-1">
        <Text variant="strong">{title}</Text>
        <Text variant="secondary" className="text-muted">
          {actor ? `${actor} · ${time}` : time}
        </Text>
        {note ? (
          <Text selectable variant="secondary">
            {note}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}
