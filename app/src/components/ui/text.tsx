import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  display: 'text-2xl font-bold text-heading',
  title: 'text-xl font-bold text-heading',
  heading: 'text-lg font-bold text-heading',
  strong: 'text-base font-semibold text-heading',
  body: 'text-base text-heading',
  label: 'text-sm font-medium text-heading',
  secondary: 'text-sm text-body',
  meta: 'text-xs text-muted',
  /** Where there is no room to spare: it grows with the person's text size by a quarter at most. */
  tight: 'text-xs text-muted web:text-[length:min(0.75rem,15px)]',
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
}

export function Text({ variant = 'body', className, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'tight' ? 1.25 : undefined}
      {...props}
      className={cn(VARIANTS[variant], className)}
    />
  );
}
