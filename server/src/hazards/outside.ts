import { can } from '@safety/domain/accounts/access';
import { dayOf, instantOn } from '@safety/domain/common/time';
import * as refuse from '@safety/domain/hazards/follow-up-refusals';
import type { OutsideFinding } from '@safety/domain/hazards/outside';

import type { Caller } from '../platform/http/caller';
import type { Origin } from './report';

/** A finding from outside is dated by its inspection, and is due when its order says. */
export function outsideOrigin(caller: Caller, finding: OutsideFinding): Origin {
  const { source, foundOn, ...order } = finding;
  const { timeZone } = caller.directory.organisation;
  if (!can(caller, 'scope.all')) throw refuse.officerNeeded();
  if (foundOn > dayOf(caller.now, timeZone)) throw refuse.dayInTheFuture('outside.foundOn');
  const deadline = order.orderedDeadline;
  return {
    source,
    sourceId: null,
    facts: {
      ...order,
      foundAt: instantOn(foundOn, timeZone),
      deadline,
      originalDeadline: deadline,
    },
    detail: { ...order, foundOn, deadline },
  };
}
