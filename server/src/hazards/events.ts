import { HAZARD_MOVES, type HazardMove } from '@safety/domain/hazards/moves';
import type { Directory } from '@safety/domain/organisations/directory';

import type { HazardRow } from './views';

/** Grid officers, with the directory of their own organisation. */
export interface Officers {
  government: Directory;
  userIds: string[];
}

/** Whom a move may have to tell outside the enterprise. */
export interface GridContacts {
  cell: Officers | null;
  raiser: Officers | null;
  /** The organisations that hold alerts about the hazard. */
  alertedOrgIds: string[];
}

export interface HazardMoved {
  directory: Directory;
  was: HazardRow;
  is: HazardRow;
  /** Those who were told to rectify it, if the move calls that off. */
  ordered: string[];
  commenters?: string[];
  grid?: GridContacts;
  /** One message for the whole batch takes the place of this move's own. */
  inBatch?: boolean;
}

declare module '../platform/events' {
  interface Events extends Record<`hazard.${HazardMove}`, HazardMoved> {
    'hazard.report': { directory: Directory; hazard: HazardRow; cell: Officers | null };
  }
}

export const MOVE_EVENTS = HAZARD_MOVES.map((move) => `hazard.${move}` as const);
