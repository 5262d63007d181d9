import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useRoom } from '@/hooks/use-room';

import { Card } from './card';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

interface SectionProps {
  title?: string;
  /** A line of explanation beneath the rows. */
  note?: string;
  testID?: string;
  children: ReactNode;
}

export function Section({ title, note, testID, children }: SectionProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View testID={testID} className="gap-2">
      {title ? (
        <Text role="heading" variant="label" className="px-1 pt-1 text-muted">
          {title}
        </Text>
      ) : null}
      <Card className="gap-0 p-0">
        {rows.map((row, index) => (
          <View key={row.key} className={index > 0 ? 'border-t border-hairline' : undefined}>
            {row}
          </View>
        ))}
      </Card>
      {note ? (
        <Text variant="meta" className="px-1">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

interface RowProps {
  label: string;
  /** A second, smaller line. */
  detail?: string | null;
  value?: string | null;
  icon?: LucideIcon;
  /** A badge or control, before the arrow. */
  trailing?: ReactNode;
  danger?: boolean;
  onPress?: () => void;
  className?: string;
  testID?: string;
}

export function Row({
  label,
  detail,
  value,
  icon,
  trailing,
  danger,
  className,
  ...props
}: RowProps): ReactNode {
  const Frame = props.onPress ? Tappable : View;
  const room = useRoom();
  return (
    <Frame {...props} className={cn('min-h-14 flex-row items-center gap-3 px-4 py-2.5', className)}>
      {icon ? <Icon as={icon} color={danger ? 'error' : 'neutral'} /> : null}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View style={room(112)}>
          <Text className={danger ? 'font-medium text-error' : undefined}>{label}</Text>
          {detail ? (
            <Text variant="secondary" className="text-muted">
              {detail}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text numberOfLines={2} className="max-w-full text-muted">
            {value}
          </Text>
        ) : null}
        {trailing}
      </View>
      {props.onPress && !danger ? <Icon as={ChevronRight} color="muted" size={18} /> : null}
    </Frame>
  );
}
