import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { formatYuan } from '@safety/domain/common/money';
import type { CellValue, Column } from '@safety/domain/lists/model';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import SquareMinus from 'lucide-react-native/icons/square-minus';
import type { ReactNode } from 'react';
import { type GestureResponderEvent, Pressable, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TONES } from '@/components/ui/tones';
import { useRoom } from '@/hooks/use-room';
import type { Tone } from '@/lib/theme/colors';

export const TICK_WIDTH = 36;

/** A column's share of a row, which widens with the person's text size. */
export function useColumnStyle(): (column: Pick<Column<never>, 'width' | 'grows'>) => ViewStyle {
  const room = useRoom();
  return ({ width, grows }) => ({ ...room(width), flexGrow: grows ? width : 0, flexShrink: 0 });
}

export function cellText(value: CellValue): string {
  if (value && typeof value === 'object') return formatYuan(value.yuan);
  return String(value ?? '').replaceAll('\n', ' · ');
}

export function CellText({ text, className }: { text: string; className?: string }): ReactNode {
  return (
    <Text variant="secondary" numberOfLines={1} className={cn('shrink tabular-nums', className)}>
      {text}
    </Text>
  );
}

/** A badge that fits a row. */
export function CellBadge(props: { text: string; tone: Tone; solid?: boolean }): ReactNode {
  const look = TONES[props.tone];
  return (
    <Text
      variant="meta"
      numberOfLines={1}
      className={cn(
        'shrink rounded px-1.5 py-0.5 font-semibold',
        props.solid ? [look.solid, 'text-on-solid'] : [look.tint, look.text],
      )}
    >
      {props.text}
    </Text>
  );
}

interface TickProps {
  checked: boolean | 'mixed';
  label: string;
  onPress: (event: GestureResponderEvent) => void;
  /** A row's own tick is worked by the space bar, so the Tab key passes it by. */
  tabIndex?: 0 | -1;
  testID: string;
}

export function Tick({ checked, label, ...props }: TickProps): ReactNode {
  const mark = { true: SquareCheck, false: Square, mixed: SquareMinus }[`${checked}` as const];
  return (
    <Pressable
      {...props}
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      className="grow items-center justify-center"
    >
      <Icon as={mark} size={16} color={checked ? 'selection' : 'muted'} />
    </Pressable>
  );
}
