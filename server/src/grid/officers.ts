import { can } from '@safety/domain/accounts/access';
import type { BodyOf } from '@safety/domain/common/endpoint';
import { gridApi } from '@safety/domain/grid/api';
import {
  type GridMove,
  movesOpenToOfficer,
  objectionToOfficer,
  type Officer,
} from '@safety/domain/grid/moves';
import type { Hazard } from '@safety/domain/hazards/views';

import { sendEvidence } from '../evidence/serve';
import { makeMove } from '../hazards/make-move';
import { reportHazard } from '../hazards/report';
import { factsOf, type HazardRow } from '../hazards/views';
import { cellsOf, enterpriseInCellOf, enterprisesOf } from '../organisations/cells';
import type { Services } from '../organisations/directories';
import { emergencyContactsOf } from '../organisations/emergency';
import { withVersion } from '../platform/content-version';
import { fromJson } from '../platform/db/json';
import type { Database } from '../platform/db/tables';
import { mapDecision, type Outcome } from '../platform/db/writes';
import type { Caller } from '../platform/http/caller';
import { pageFrom } from '../platform/http/paging';
import { decide, respond, type Route } from '../platform/http/routes';
import { loadGridHazard, newestRaised, raisedCursor, watchedHazards } from './queries';
import { enterpriseView, forOfficer, gridHazardDetail, listedHazard } from './views';

async function asOfficer(db: Database, caller: Caller, { orgId }: HazardRow): Promise<Officer> {
  const enterprise = await enterprisesOf(db, caller).where('id', '=', orgId).executeTakeFirst();
  return {
    userId: caller.userId,
    inCharge: enterprise !== undefined && can(caller, 'grid.manage'),
  };
}

/** The officer acts in the enterprise's record under their own agency's name, with no role there. */
async function visiting(services: Services, officer: Caller, orgId: string): Promise<Caller> {
  return {
    ...officer,
    orgId,
    directory: await services.directoryOf(orgId),
    agencyName: officer.directory.organisation.name,
    roles: [],
    departmentId: null,
    headOf: [],
  };
}

async function moveAsOfficer(
  services: Services,
  caller: Caller,
  id: string,
  move: GridMove,
  body: BodyOf<typeof gridApi.dismiss>,
): Promise<Outcome<Hazard>> {
  const hazard = await loadGridHazard(services.db, caller, id);
  const objection = objectionToOfficer(
    factsOf(hazard),
    await asOfficer(services.db, caller, hazard),
  );
  if (objection) throw objection;
  const visitor = await visiting(services, caller, hazard.orgId);
  const { writes, answer } = await (move === 'regrade'
    ? makeMove(services, visitor, hazard, move, { ...body, level: 'general' })
    : makeMove(services, visitor, hazard, move, body));
  return { writes, answer: forOfficer(answer) };
}

export function officerRoutes(services: Services): Route[] {
  const { db, directoryOf } = services;
  return [
    respond(gridApi.overview, async ({ caller, now }) => {
      const [own, placed, watched] = await Promise.all([
        cellsOf(db, caller).select(['id', 'name', 'shape']).orderBy('name').execute(),
        enterprisesOf(db, caller).orderBy('name').execute(),
        watchedHazards(db, caller).execute(),
      ]);
      const cells = own.map(async ({ id, name, shape }) => {
        const views = placed
          .filter(({ cellId }) => cellId === id)
          .map((enterprise) => enterpriseView(services, enterprise, watched, now));
        const enterprises = await Promise.all(views);
        enterprises.sort((a, b) => b.hazards.length - a.hazards.length);
        return { id, name, shape: fromJson(shape), enterprises };
      });
      return { cells: await Promise.all(cells) };
    }),
    respond(gridApi.enterprise, async ({ caller, params, now }) => {
      const enterprise = await enterpriseInCellOf(db, caller, params.id);
      const watched = await watchedHazards(db, caller).where('orgId', '=', enterprise.id).execute();
      const { areas, departments, organisation } = await directoryOf(
        enterprise.id,
        enterprise.revision,
      );
      const places = {
        areas: [...areas.values()].map(withVersion),
        departments: [...departments.values()].map((each) => ({
          ...withVersion(each),
          headUserId: null,
          headName: null,
        })),
        categories: organisation.categories,
      };
      const contacts = await emergencyContactsOf(db, enterprise.id);
      return { ...(await enterpriseView(services, enterprise, watched, now)), contacts, places };
    }),
    decide(gridApi.raise, async ({ caller, params, body }) => {
      const { id, revision, cellId } = await enterpriseInCellOf(db, caller, params.id);
      const directory = await directoryOf(id, revision);
      return mapDecision(
        await reportHazard(services, caller, body, { source: 'grid', sourceId: cellId, directory }),
        ({ writes, answer }) => ({ writes, answer: forOfficer(answer) }),
      );
    }),
    respond(gridApi.raised, async ({ caller, query: { cursor, limit }, now }) => {
      const rows = await newestRaised(db, caller, { cursor, limit: limit + 1 });
      const { items, next } = pageFrom(rows, limit, raisedCursor, async (row) =>
        listedHazard(await directoryOf(row.orgId), row, now),
      );
      return { items: await Promise.all(items), next };
    }),
    respond(gridApi.hazard, async ({ caller, params, now }) => {
      const hazard = await loadGridHazard(db, caller, params.id);
      const moves = movesOpenToOfficer(factsOf(hazard), await asOfficer(db, caller, hazard));
      return gridHazardDetail(
        db,
        { directory: await directoryOf(hazard.orgId), now },
        hazard,
        moves,
      );
    }),
    respond(gridApi.file, async ({ caller, params, query, reply }) => {
      const { id, orgId } = await loadGridHazard(db, caller, params.id);
      return sendEvidence(
        services,
        reply,
        { orgId, ownerId: id, id: params.evidenceId },
        query.size,
      );
    }),
    ...(['regrade', 'dismiss'] as const).map((move) =>
      decide(gridApi[move], ({ caller, params, body }) =>
        moveAsOfficer(services, caller, params.id, move, body),
      ),
    ),
  ];
}
