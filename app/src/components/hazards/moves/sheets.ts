import type { ComponentType } from 'react';

import { AcceptSheet } from './accept-sheet';
import { AssignSheet } from './assign-sheet';
import { DismissSheet } from './dismiss-sheet';
import { ExtendSheet } from './extend-sheet';
import type { MoveProps, SheetMove } from './move-sheet';
import { PlanSheet } from './plan-sheet';
import { ReassignSheet } from './reassign-sheet';
import { RectifySheet } from './rectify-sheet';
import { RegradeSheet } from './regrade-sheet';
import { RejectSheet } from './reject-sheet';

export const MOVE_SHEETS: Record<SheetMove, ComponentType<MoveProps>> = {
  assign: AssignSheet,
  rectify: RectifySheet,
  reject: RejectSheet,
  accept: AcceptSheet,
  reassign: ReassignSheet,
  extend: ExtendSheet,
  regrade: RegradeSheet,
  dismiss: DismissSheet,
  plan: PlanSheet,
};
