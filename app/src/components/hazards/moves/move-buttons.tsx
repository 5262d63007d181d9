import type { HazardDetail } from '@safety/domain/hazards/views';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ban from 'lucide-react-native/icons/ban';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import PenLine from 'lucide-react-native/icons/pen-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonVariant } from '@/components/ui/button';

import type { SheetMove } from './move-sheet';

interface MoveButton {
  move: SheetMove;
  icon: LucideIcon;
  variant: ButtonVariant;
}

/** The moves that carry a hazard towards closure. */
const FORWARD: MoveButton[] = [
  { move: 'assign', icon: UserPlus, variant: 'solid' },
  { move: 'rectify', icon: Wrench, variant: 'solid' },
  { move: 'reject', icon: Undo2, variant: 'danger' },
  { move: 'accept', icon: PenLine, variant: 'positive' },
];

const ADJUSTMENTS: MoveButton[] = [
  { move: 'reassign', icon: Users, variant: 'outline' },
  { move: 'extend', icon: CalendarPlus, variant: 'outline' },
  { move: 'ask_time', icon: CalendarPlus, variant: 'outline' },
  { move: 'regrade', icon: ArrowUpDown, variant: 'outline' },
  { move: 'dismiss', icon: Ban, variant: 'outline' },
];

export function hasForwardMove({ moves }: HazardDetail): boolean {
  return FORWARD.some(({ move }) => moves.includes(move));
}

interface MoveButtonsProps {
  hazard: HazardDetail;
  kind: 'forward' | 'adjustments';
  onMove: (move: SheetMove) => void;
}

/** The server says which moves are open to this person, so a button and a refusal agree. */
export function MoveButtons({ hazard, kind, onMove }: MoveButtonsProps): ReactNode {
  const { t } = useTranslation();
  const all = kind === 'forward' ? FORWARD : ADJUSTMENTS;
  const offered = all.filter(({ move }) => hazard.moves.includes(move));
  return offered.length > 0 ? (
    <View className="flex-row flex-wrap gap-3">
      {offered.map(({ move, ...look }) => (
        <Button
          {...look}
          key={move}
          testID={`move-${move}`}
          needs={128}
          label={t(`hazards:move.${move}.action`)}
          onPress={() => onMove(move)}
        />
      ))}
    </View>
  ) : null;
}
