import type { ComponentType } from 'react';

import { AcceptSheet } from './accept-sheet';
import { AssignSheet } from './assign-sheet';
import { CommentSheet } from './comment-sheet';
import { CorrectSheet } from './correct-sheet';
import { DiscloseSheet } from './disclose-sheet';
import { DismissSheet } from './dismiss-sheet';
import { AskTimeSheet, ExtendSheet } from './extend-sheet';
import type { MoveProps, SheetMove } from './move-sheet';
import { NudgeSheet } from './nudge-sheet';
import { PlanSheet } from './plan-sheet';
import { ReassignSheet } from './reassign-sheet';
import { RecheckSheet } from './recheck-sheet';
import { RectifySheet } from './rectify-sheet';
import { RefuseTimeSheet } from './refuse-time-sheet';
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
  correct: CorrectSheet,
  comment: CommentSheet,
  nudge: NudgeSheet,
  ask_time: AskTimeSheet,
  refuse_time: RefuseTimeSheet,
  disclose: DiscloseSheet,
  recheck: RecheckSheet,
};
