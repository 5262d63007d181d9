import { SECOND } from '@safety/domain/common/time';
import { obligationApi } from '@safety/domain/obligations/api';

import type { Services } from '../organisations/directories';
import type { WaitingWork } from '../organisations/directory-change';
import type { Feature } from '../platform/feature';
import { respond } from '../platform/http/routes';
import { eachRow } from '../platform/jobs/each-row';
import { followChange, handOver, type Held, heldBy, type Leaving } from './changes';
import type { HandoverPlan, ObligationKind } from './kind';
import { hasSchedule, restartWaits, sweep } from './sweep';
import { waitingOn } from './waiting';

/** What other features may ask about waiting work of every kind. */
export interface Obligations extends WaitingWork {
  kinds: readonly ObligationKind[];
  heldBy(orgId: string, userId: string): Promise<Held[]>;
  handOver(leaving: Leaving): Promise<HandoverPlan>;
}

export function createObligations({ db }: Services, kinds: readonly ObligationKind[]): Obligations {
  return {
    kinds,
    followChange: (change) => followChange(db, kinds, change),
    heldBy: (orgId, userId) => heldBy(kinds, orgId, userId),
    handOver: (leaving) => handOver(kinds, leaving),
  };
}

export function obligationsFeature(services: Services, { kinds }: Obligations): Feature {
  const scheduled = kinds.filter(hasSchedule);
  return {
    routes: [
      respond(obligationApi.mine, ({ caller, query, language }) =>
        waitingOn(kinds, caller, query, language),
      ),
    ],
    // Each kind is swept by itself, so that a backlog of hazards holds up no alarm.
    workers: scheduled.map((kind) => ({
      name: `${kind.name}-sweep`,
      everyMs: 15 * SECOND,
      run: (now) => sweep(services, kind, now),
    })),
    resetFutureTimes: (now) => eachRow(scheduled, (kind) => restartWaits(services, kind, now), 1),
  };
}
