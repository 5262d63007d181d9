import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { id, pageOf, pageQuery } from '../common/fields';
import { emergencyContact } from '../emergency/api';
import { hazardApi } from '../hazards/api';
import { newHazard } from '../hazards/report';
import { hazard, hazardDetail } from '../hazards/views';
import { organisationApi } from '../organisations/api';
import { geometry } from './shape';

const enterprise = z.object({
  id,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** Open and major, newest first. */
  hazards: z.array(hazard),
});
export type WatchedEnterprise = z.output<typeof enterprise>;

const cell = z.object({ id, name: z.string(), shape: geometry, enterprises: z.array(enterprise) });
export type WatchedCell = z.output<typeof cell>;

const atEnterprise = { enterpriseId: id, enterpriseName: z.string() };

export const ruling = hazardApi.dismiss.body.pick({ reason: true, version: true });

export const gridApi = {
  overview: endpoint({
    method: 'GET',
    path: '/grid',
    summary: "The officer's cells, their enterprises, and the open major hazards of those",
    access: 'grid.use',
    response: z.object({ cells: z.array(cell) }),
  }),
  enterprise: endpoint({
    method: 'GET',
    path: '/grid/enterprises/:id',
    summary: "An enterprise in the officer's cells, its emergency contacts, and a report's choices",
    access: 'hazard.report',
    response: enterprise.extend({
      contacts: z.array(emergencyContact),
      places: organisationApi.structure.response.pick({
        areas: true,
        departments: true,
        categories: true,
      }),
    }),
  }),
  raise: endpoint({
    method: 'POST',
    path: '/grid/enterprises/:id/hazards',
    summary: "Raise a hazard against an enterprise in the officer's cells",
    access: 'grid.manage',
    body: newHazard,
    response: hazard,
    creates: true,
  }),
  raised: endpoint({
    method: 'GET',
    path: '/grid/raised',
    summary: 'The hazards that the officer raised, newest first',
    access: 'grid.use',
    query: pageQuery,
    response: pageOf(hazard.extend(atEnterprise)),
  }),
  hazard: endpoint({
    method: 'GET',
    path: '/grid/hazards/:id',
    summary: "An open major hazard in the officer's cells, or one that they raised",
    access: 'hazard.report',
    response: hazardDetail.extend(atEnterprise),
  }),
  file: endpoint({
    ...hazardApi.file,
    path: '/grid/hazards/:id/media/:evidenceId',
    access: 'hazard.report',
  }),
  regrade: endpoint({
    method: 'POST',
    path: '/grid/hazards/:id/downgrade',
    summary: 'Downgrade a major hazard that a grid officer raised',
    access: 'grid.manage',
    body: ruling,
    response: hazard,
  }),
  dismiss: endpoint({
    method: 'POST',
    path: '/grid/hazards/:id/dismiss',
    summary: 'Dismiss a hazard that a grid officer raised',
    access: 'grid.manage',
    body: ruling,
    response: hazard,
  }),
};
