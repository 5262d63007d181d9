import { RECHECK_NAME, recheckDueAt } from '@safety/domain/hazards/follow-up';
import { objectionTo } from '@safety/domain/hazards/moves';
import type { NewHazard } from '@safety/domain/hazards/report';
import type { Hazard } from '@safety/domain/hazards/views';

import type { ObligationKind } from '../obligations/kind';
import type { Services } from '../organisations/directories';
import { type Decision, mapDecision } from '../platform/db/writes';
import type { Caller } from '../platform/http/caller';
import { loadHazard, visibleHazards } from './access';
import { applyMove } from './apply-move';
import { actorOn, openToCaller } from './escalated';
import { hazardSubject } from './obligation';
import { reportHazard } from './report';
import { factsOf, type HazardRow } from './views';

/** Its reminders go out with the hazard's own, since they share a row and so a `reviewAt`. */
export function recheckObligations({ db }: Services): ObligationKind<HazardRow> {
  return {
    name: 'recheck',
    describe: (hazard, { organisation }) => ({
      ...hazardSubject(hazard),
      assigneeId: null,
      action: { name: 'recheck', label: RECHECK_NAME },
      urgency: 'normal',
      dueAt: hazard.recheckAt && recheckDueAt(hazard.recheckAt, organisation.timeZone),
      escalation: null,
    }),
    waitingOn(caller) {
      const due = visibleHazards(db, caller)
        .where('recheckResult', 'is', null)
        .where('recheckAt', '<=', caller.now);
      return openToCaller(db, caller, 'recheck', due);
    },
  };
}

/** If the check has been settled meanwhile, this is an ordinary report: no evidence is dropped. */
export async function reportRecurrence(
  services: Services,
  caller: Caller,
  id: string,
  report: NewHazard,
): Promise<Decision<Hazard>> {
  const closed = await loadHazard(services.db, caller, id);
  if (objectionTo('recheck', factsOf(closed), await actorOn(services.db, caller, closed))) {
    return reportHazard(services, caller, report, { source: 'report', sourceId: null });
  }
  const origin = { source: 'recheck', sourceId: closed.id } as const;
  return mapDecision(await reportHazard(services, caller, report, origin), ({ writes, answer }) => {
    const set = { recheckResult: 'failed' } as const;
    const detail = { ...set, linkedHazard: answer.number, recurrenceId: answer.id };
    const check = applyMove(caller, closed, 'recheck', { set, detail });
    return { writes: [...writes, ...check.writes], answer };
  });
}
