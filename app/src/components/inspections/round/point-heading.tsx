import { cn } from '@gluestack-ui/utils/nativewind-utils';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface PointHeadingProps {
  index: number;
  text: string;
  /** Undefined until it has been marked. */
  ok: boolean | undefined;
  note?: string;
}

/** A check point with its marker, which shows its number until it has a result. */
export function PointHeading({ index, text, ok, note }: PointHeadingProps): ReactNode {
  const marked = ok ? 'bg-success-solid' : 'bg-error-solid';
  return (
    <View className="flex-row gap-3">
      <View
        className={cn(
          'min-h-7 min-w-7 items-center justify-center self-start rounded-full',
          ok === undefined ? 'bg-neutral-tint' : marked,
        )}
      >
        {ok === undefined ? (
          <Text variant="label" className="font-bold text-neutral">
            {index + 1}
          </Text>
        ) : (
          <Icon as={ok ? Check : TriangleAlert} size={16} color="on-solid" />
        )}
      </View>
      <View className="flex-1 gap-0.5 pt-0.5">
        <Text className="font-medium">{text}</Text>
        {note ? <Text variant="secondary">{note}</Text> : null}
      </View>
    </View>
  );
}
