import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { Result } from '@safety/domain/checklists/marks';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const DISCS = {
  ok: { icon: Check, fill: 'bg-success-solid' },
  hazard: { icon: TriangleAlert, fill: 'bg-error-solid' },
  not_applicable: { icon: Minus, fill: 'bg-neutral-solid' },
  unchecked: { icon: Ban, fill: 'bg-warning-solid' },
};

interface PointHeadingProps {
  /** Counts from 1. */
  number: number;
  text: string;
  /** Undefined until it has been marked. */
  result?: Result;
  notes?: (string | null | undefined)[];
  trailing?: ReactNode;
}

/** A check point with its marker, which shows its number until it has a result. */
export function PointHeading(props: PointHeadingProps): ReactNode {
  const { number, text, result, notes = [], trailing } = props;
  const disc = result && DISCS[result];
  return (
    <View className="flex-row gap-3">
      <View
        className={cn(
          'min-h-7 min-w-7 items-center justify-center self-start rounded-full',
          disc?.fill ?? 'bg-neutral-tint',
        )}
      >
        {disc ? (
          <Icon as={disc.icon} size={16} color="on-solid" />
        ) : (
          <Text variant="label" className="font-bold text-neutral">
            {number}
          </Text>
        )}
      </View>
      <View className="flex-1 gap-0.5 pt-0.5">
        <Text className="font-medium">{text}</Text>
        {notes.map((note, at) =>
          note ? (
            <Text key={at} variant="secondary">
              {note}
            </Text>
          ) : null,
        )}
      </View>
      {trailing}
    </View>
  );
}
