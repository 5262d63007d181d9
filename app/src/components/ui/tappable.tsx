import { createPressable } from '@gluestack-ui/core/pressable/creator';
import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

const Root = createPressable({ Root: Pressable });

export interface TappableProps extends Omit<PressableProps, 'children'> {
  children?: ReactNode;
}

/** The base of everything that is tapped: a button to a screen reader, and dimmed when pressed. */
export function Tappable({ className, ...props }: TappableProps): ReactNode {
  return (
    <Root
      role="button"
      {...props}
      className={cn('active:opacity-70', props.disabled ? 'opacity-50' : null, className)}
    />
  );
}
