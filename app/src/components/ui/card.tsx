import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import { useRoom } from '@/hooks/use-room';
import type { ColorToken } from '@/lib/theme/colors';

import { Tappable } from './tappable';
import { Text } from './text';

interface CardProps {
  title?: string;
  /** Sits opposite the title. */
  action?: ReactNode;
  /** Makes it the quiet list card, with this colour down its left edge. */
  stripe?: ColorToken;
  onPress?: () => void;
  className?: string;
  testID?: string;
  children?: ReactNode;
}

export function Card({
  title,
  action,
  stripe,
  className,
  children,
  ...props
}: CardProps): ReactNode {
  const colors = useColors();
  const room = useRoom();
  const Frame = props.onPress ? Tappable : View;
  return (
    <Frame
      {...props}
      className={cn(
        'overflow-hidden rounded-xl border border-hairline bg-card p-4',
        stripe ? 'gap-2 pl-5' : 'gap-4',
        className,
      )}
    >
      {stripe ? (
        <View
          className="absolute bottom-0 left-0 top-0 w-1"
          style={{ backgroundColor: colors[stripe] }}
        />
      ) : null}
      {title ? (
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <Text role="heading" variant="strong" style={room(112)}>
            {title}
          </Text>
          {action}
        </View>
      ) : null}
      {children}
    </Frame>
  );
}
