import { inboxApi } from '@safety/domain/alerts/inbox-api';
import { hazardApi } from '@safety/domain/hazards/api';
import {
  HAZARD_MOVES,
  type HazardMove,
  movesOpenTo,
  objectionTo,
} from '@safety/domain/hazards/moves';
import type { Hazard } from '@safety/domain/hazards/views';

import { sendEvidence } from '../evidence/serve';
import type { Services } from '../organisations/directories';
import type { Outcome } from '../platform/db/writes';
import type { Feature } from '../platform/feature';
import type { Caller } from '../platform/http/caller';
import { decide, respond } from '../platform/http/routes';
import { loadHazard } from './access';
import { assignMany } from './assign-many';
import { listCandidates } from './assignees';
import { actorOn } from './escalated';
import { countHazards } from './filters';
import { listHazards } from './list';
import { makeMove, type MoveBody } from './make-move';
import { alertsOf } from './obligation';
import { outsideOrigin } from './outside';
import { reportRecurrence } from './recheck';
import { withRelated } from './related';
import { reportHazard } from './report';
import { factsOf, hazardDetail, hazardViewer } from './views';

async function moveAsMember<M extends HazardMove>(
  services: Services,
  caller: Caller,
  id: string,
  move: M,
  body: MoveBody<M>,
): Promise<Outcome<Hazard>> {
  const hazard = await loadHazard(services.db, caller, id);
  const objection = objectionTo(move, factsOf(hazard), await actorOn(services.db, caller, hazard));
  if (objection) throw objection;
  if (move === 'start' && hazard.state === 'rectifying') {
    return { writes: [], answer: hazardViewer(caller.directory, caller.now)(hazard) };
  }
  return makeMove(services, caller, hazard, move, body);
}

export function hazardsFeature(services: Services): Feature {
  const { db } = services;
  return {
    routes: [
      decide(hazardApi.report, ({ caller, body }) => {
        const outside = body.outside && outsideOrigin(caller, body.outside);
        return reportHazard(
          services,
          caller,
          body,
          outside ?? { source: 'report', sourceId: null },
        );
      }),
      decide(hazardApi.reportRecurrence, ({ caller, params, body }) =>
        reportRecurrence(services, caller, params.id, body),
      ),
      respond(hazardApi.list, ({ caller, query, language }) =>
        listHazards(db, caller, query, language),
      ),
      respond(hazardApi.candidates, ({ caller, query }) => listCandidates(db, caller, query)),
      decide(hazardApi.assignMany, ({ caller, body, language }) =>
        assignMany(services, caller, body, language),
      ),
      respond(hazardApi.counts, ({ caller }) => countHazards(db, caller)),
      respond(hazardApi.get, async ({ caller, params }) => {
        const hazard = await loadHazard(db, caller, params.id);
        const moves = movesOpenTo(factsOf(hazard), await actorOn(db, caller, hazard));
        return withRelated(db, caller, hazard, await hazardDetail(db, caller, hazard, moves));
      }),
      respond(hazardApi.assignees, async ({ caller, params, query }) => {
        const hazard = await loadHazard(db, caller, params.id);
        const objection = objectionTo('assign', factsOf(hazard), await actorOn(db, caller, hazard));
        if (objection) throw objection;
        return listCandidates(db, caller, {
          departmentId: hazard.departmentId ?? undefined,
          ...query,
        });
      }),
      respond(inboxApi.ofHazard, ({ caller, params }) => alertsOf(services, caller, params.id)),
      respond(hazardApi.file, async ({ caller, params, query, reply }) => {
        const { id, orgId } = await loadHazard(db, caller, params.id);
        const which = { orgId, ownerId: id, id: params.evidenceId };
        return sendEvidence(services, reply, which, query.size);
      }),
      ...HAZARD_MOVES.map((move) =>
        decide(hazardApi[move], ({ caller, params, body }) =>
          moveAsMember(services, caller, params.id, move, body),
        ),
      ),
    ],
  };
}
