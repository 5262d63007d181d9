import type { RecheckResult } from '@safety/domain/hazards/follow-up';
import type {
  Closure,
  HazardLevel,
  HazardSource,
  HazardState,
  Verdict,
} from '@safety/domain/hazards/model';
import type { Plan } from '@safety/domain/hazards/plan';
import type { LastMove } from '@safety/domain/hazards/refusals';

import type { Json } from '../platform/db/json';

declare module '../platform/db/tables' {
  interface Tables {
    hazards: {
      id: string;
      orgId: string;
      /** The number as one integer, which is the order of every list. */
      ordinal: number;
      number: string;
      title: string;
      description: string;
      level: HazardLevel;
      category: string;
      state: HazardState;
      source: HazardSource;
      sourceId: string | null;
      departmentId: string | null;
      areaId: string | null;
      area: string;
      lat: number | null;
      lng: number | null;
      /** Its own words, folded for searching. */
      searchText: string;
      equipmentId: string | null;
      /** The evidence that lists show. Empty until one of the report's files has arrived. */
      coverId: string;
      reporterId: string;
      reporterName: string;
      assignerId: string | null;
      assigneeId: string | null;
      /** Who submitted each attempt, in order. */
      rectifierIds: Json<string[]>;
      deadline: string;
      originalDeadline: string;
      costFen: number;
      plan: Json<Plan>;
      duplicateOfId: string | null;
      escalationLevel: number;
      escalatedAt: number | null;
      /** When the escalation sweep next has to look at it. */
      reviewAt: number | null;
      /** The first capture, which is before `createdAt` when the report waited offline. */
      foundAt: number;
      createdAt: number;
      closedAt: number | null;
      closure: Closure | null;
      lastAction: LastMove['lastAction'];
      lastActorName: string;
      /**
       * Counts people's moves. The sweep leaves it alone, so it never makes a person's move stale.
       */
      version: number;
      /** The version since which there have been only quiet moves. Null if the latest was not one. */
      quietSince: number | null;
      finder: string | null;
      documentNumber: string | null;
      orderedDeadline: string | null;
      clause: string | null;
      regulatorToldOn: string | null;
      congressToldOn: string | null;
      /** Set while a request for more time waits for its answer. */
      askedDeadline: string | null;
      nudgedAt: number | null;
      /** When its re-check opens. */
      recheckAt: number | null;
      recheckResult: RecheckResult | null;
    };
    /** How a hazard was filed until a correction. */
    formerPlaces: {
      id: string;
      orgId: string;
      hazardId: string;
      departmentId: string | null;
      areaId: string | null;
      category: string;
      enteredAt: number;
      leftAt: number;
    };
    rectifications: {
      id: string;
      orgId: string;
      hazardId: string;
      attempt: number;
      byId: string;
      byName: string;
      note: string;
      costFen: number;
      submittedAt: number;
      verdict: Verdict;
      verdictById: string | null;
      verdictByName: string | null;
      verdictAt: number | null;
      reason: string | null;
    };
  }
}

/** The columns that an ordinary new hazard leaves empty. */
export const UNSET_COLUMNS = {
  closure: null,
  quietSince: null,
  finder: null,
  documentNumber: null,
  orderedDeadline: null,
  clause: null,
  regulatorToldOn: null,
  congressToldOn: null,
  askedDeadline: null,
  nudgedAt: null,
  recheckAt: null,
  recheckResult: null,
};
