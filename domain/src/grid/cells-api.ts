import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import {
  flag,
  id,
  latitude,
  longitude,
  nothing,
  pageOf,
  pageQuery,
  requiredText,
} from '../common/fields';
import { versioned, versionRead } from '../common/version';
import { cellShape, DATUMS, geometry } from './shape';

const datum = z.enum(DATUMS).default('wgs84');
const officer = z.object({ id, name: z.string() });

const cell = z.object({
  id,
  name: z.string(),
  officers: z.array(officer),
  archived: z.boolean(),
  ...versioned,
});
export type Cell = z.output<typeof cell>;

export const cellFields = z.object({
  name: requiredText(100),
  shape: cellShape,
  datum,
  officerIds: z.array(id).max(50),
});

export const cellApi = {
  list: endpoint({
    method: 'GET',
    path: '/grid-cells',
    summary: "The government's cells by name, archived ones too",
    access: 'grid.manage',
    query: pageQuery,
    response: pageOf(cell),
  }),
  get: endpoint({
    method: 'GET',
    path: '/grid-cells/:id',
    summary: 'One cell with its shape',
    access: 'grid.manage',
    response: cell.extend({ shape: geometry }),
  }),
  officers: endpoint({
    method: 'GET',
    path: '/grid-officers',
    summary: 'Who can be given a cell',
    access: 'grid.manage',
    response: z.object({ items: z.array(officer) }),
  }),
  create: endpoint({
    method: 'POST',
    path: '/grid-cells',
    summary: 'Add a cell',
    access: 'grid.manage',
    body: cellFields.partial({ officerIds: true }),
    response: cell,
    creates: true,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/grid-cells/:id',
    summary: 'Edit, archive or restore a cell. What is left out stays',
    access: 'grid.manage',
    body: cellFields.extend({ archived: z.boolean(), ...versionRead }).partial(),
    response: cell,
  }),
  import: endpoint({
    method: 'POST',
    path: '/grid-cells/import',
    summary: 'Add a cell for each named feature of a GeoJSON file. A row is the nth feature',
    access: 'grid.manage',
    query: z.object({ dryRun: flag.default(false), datum }),
    upload: nothing,
    response: z.object({
      imported: z.number(),
      names: z.array(z.string()),
      skipped: z.array(z.object({ row: z.number(), reason: z.string() })),
    }),
  }),
};

const choice = z.object({ id, name: z.string(), governmentName: z.string() });

const placement = z.object({
  name: z.string(),
  cellId: id.nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  ...versioned,
});

export const placementApi = {
  get: endpoint({
    method: 'GET',
    path: '/placements/:orgId',
    summary: 'Where an enterprise is, and every cell that it could be placed in',
    access: 'operator',
    response: placement.extend({ cells: z.array(choice) }),
  }),
  suggest: endpoint({
    method: 'GET',
    path: '/placement-suggestions',
    summary: 'The cells that hold a WGS-84 position',
    access: 'operator',
    query: z.object({
      lat: z.coerce.number<number>().pipe(latitude),
      lng: z.coerce.number<number>().pipe(longitude),
    }),
    response: z.object({ items: z.array(choice) }),
  }),
  place: endpoint({
    method: 'PUT',
    path: '/placements/:orgId',
    summary: 'Place an enterprise in a cell, or with null in none',
    access: 'operator',
    body: z.object({ lat: latitude, lng: longitude, cellId: id.nullable(), ...versionRead }),
    response: placement,
  }),
};
