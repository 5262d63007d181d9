import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface LabelledValueProps {
  label: string;
  /** Shown as a dash when there is none, unless children stand in for it. */
  value?: string | null;
  className?: string;
  testID?: string;
  children?: ReactNode;
}

export function LabelledValue({
  label,
  value,
  className,
  testID,
  children,
}: LabelledValueProps): ReactNode {
  return (
    <View testID={testID} className={cn('gap-0.5', className)}>
      <Text variant="secondary" className="text-muted">
        {label}
      </Text>
      {children ?? <Text selectable>{value || '—'}</Text>}
    </View>
  );
}
