import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';

import type { SheetMove } from '../moves/move-sheet';

interface CardActionProps {
  move: SheetMove;
  label: string;
  onMove: (move: SheetMove) => void;
}

/** A rare move, kept beside what it changes so that it adds no button to the screen's own. */
export function CardAction({ move, label, onMove }: CardActionProps): ReactNode {
  return (
    <Button
      testID={`move-${move}`}
      variant="ghost"
      className="-mx-3 -my-2"
      label={label}
      onPress={() => onMove(move)}
    />
  );
}
