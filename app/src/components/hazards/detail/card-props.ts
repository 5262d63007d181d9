import type { HazardDetail } from '@safety/domain/hazards/views';

import type { SheetMove } from '../moves/move-sheet';

/** What every card of the detail screen is given. A card with nothing to show draws nothing. */
export interface DetailCardProps {
  hazard: HazardDetail;
  onMove: (move: SheetMove) => void;
}
