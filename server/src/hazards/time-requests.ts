import { hazardTiming } from '@safety/domain/hazards/agenda';

import type { ObligationKind } from '../obligations/kind';
import type { Services } from '../organisations/directories';
import { visibleHazards } from './access';
import { openToCaller } from './escalated';
import { hazardSubject } from './obligation';
import type { HazardRow } from './views';

/** A request stops no clock: if nobody answers, the hazard itself falls overdue and climbs. */
export function timeRequestObligations({ db }: Services): ObligationKind<HazardRow> {
  return {
    name: 'time_request',
    describe: (hazard, directory) => ({
      ...hazardSubject(hazard),
      ...hazardTiming(directory, hazard),
      assigneeId: null,
      action: { name: 'answer', label: { zh: '审批延期', en: 'Decide on more time' } },
      escalation: null,
    }),
    waitingOn(caller) {
      const asked = visibleHazards(db, caller).where('askedDeadline', 'is not', null);
      return openToCaller(db, caller, 'refuse_time', asked);
    },
  };
}
