import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useRoom } from '@/hooks/use-room';
import type { ColorToken } from '@/lib/theme/colors';

import { Icon, Spinner } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

const VARIANTS = {
  solid: { frame: 'bg-primary', text: 'text-on-solid', icon: 'on-solid' },
  positive: { frame: 'bg-success-solid', text: 'text-on-solid', icon: 'on-solid' },
  danger: { frame: 'bg-error-solid', text: 'text-on-solid', icon: 'on-solid' },
  outline: { frame: 'border border-input bg-card', text: 'text-heading', icon: 'heading' },
  ghost: { frame: 'px-3', text: 'text-selection', icon: 'selection' },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  loading?: boolean;
  /** The least width that it needs, when it shares a row that wraps. */
  needs?: number;
}

export function Button({
  label,
  variant = 'solid',
  icon,
  loading = false,
  needs,
  disabled,
  className,
  ...props
}: ButtonProps): ReactNode {
  const look = VARIANTS[variant];
  const room = useRoom();
  const leading = icon ? <Icon as={icon} color={look.icon} size={18} /> : null;
  return (
    <Tappable
      style={needs ? room(needs) : undefined}
      {...props}
      disabled={disabled || loading}
      aria-busy={loading}
      className={cn(
        'min-h-12 flex-row items-center justify-center gap-2 rounded px-4 py-2',
        look.frame,
        className,
      )}
    >
      {loading ? <Spinner color={look.icon} /> : leading}
      <Text variant="strong" className={cn('min-w-0 shrink text-center', look.text)}>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends TappableProps {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  color?: ColorToken;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color = 'heading',
  size = 22,
  className,
  children,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Tappable
      {...props}
      aria-label={label}
      className={cn('h-12 w-12 items-center justify-center rounded-full', className)}
    >
      <Icon as={icon} color={color} size={size} />
      {children}
    </Tappable>
  );
}
