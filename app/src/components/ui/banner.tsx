import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRoom } from '@/hooks/use-room';
import type { Tone } from '@/lib/theme/colors';

import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { TONES } from './tones';

export const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  selection: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

export interface Action {
  label: string;
  onPress: () => void;
  testID?: string;
}

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  className?: string;
  testID?: string;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  action,
  className,
  testID,
}: BannerProps): ReactNode {
  const look = TONES[tone];
  const room = useRoom();
  return (
    <View
      testID={testID}
      role={tone === 'error' ? 'alert' : 'status'}
      className={cn(
        'flex-row flex-wrap items-center justify-end gap-x-3 rounded-lg px-3',
        look.tint,
        className,
      )}
    >
      <Icon as={icon ?? TONE_ICONS[tone]} color={tone} />
      <View className="gap-0.5 py-3" style={room(104)}>
        {title ? (
          <Text variant="label" className={cn('font-bold', look.text)}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" className="text-heading">
          {message}
        </Text>
      </View>
      {action ? (
        <Tappable
          testID={action.testID}
          onPress={action.onPress}
          className="min-h-12 min-w-12 max-w-32 items-center justify-center px-1"
        >
          <Text variant="label" className={cn('text-center font-bold', look.text)}>
            {action.label}
          </Text>
        </Tappable>
      ) : null}
    </View>
  );
}
