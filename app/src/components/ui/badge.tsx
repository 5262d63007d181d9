import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme/colors';

import { Icon } from './icon';
import { Text } from './text';
import { TONES } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  solid?: boolean;
  icon?: LucideIcon;
  className?: string;
  testID?: string;
}

export function Badge({
  label,
  tone = 'neutral',
  solid,
  icon,
  className,
  testID,
}: BadgeProps): ReactNode {
  const look = TONES[tone];
  return (
    <View
      testID={testID}
      className={cn(
        'max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1',
        solid ? look.solid : look.tint,
        className,
      )}
    >
      {icon ? <Icon as={icon} size={12} color={solid ? 'on-solid' : tone} /> : null}
      <Text
        variant="meta"
        numberOfLines={1}
        className={cn('shrink font-semibold', solid ? 'text-on-solid' : look.text)}
      >
        {label}
      </Text>
    </View>
  );
}

interface CountBadgeProps {
  count: number | undefined;
  className?: string;
  testID?: string;
}

/** The red number of things waiting. Draws nothing at zero. */
export function CountBadge({ count, className, testID }: CountBadgeProps): ReactNode {
  return count ? (
    <View
      testID={testID}
      className={cn(
        'min-h-4.5 min-w-4.5 items-center justify-center rounded-full bg-error-solid px-1',
        className,
      )}
    >
      <Text variant="tight" numberOfLines={1} className="font-bold text-on-solid">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  ) : null;
}
