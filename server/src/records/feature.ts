import { auditApi } from '@safety/domain/audit/api';

import { eventJson } from '../audit/history';
import { indexTidier } from '../audit/indexing';
import type { Services } from '../organisations/directories';
import type { Feature } from '../platform/feature';
import { respond } from '../platform/http/routes';
import { dayRoutes } from './day';
import { integrityFeature } from './integrity';
import { searchRecord } from './search';

export function recordsFeature(services: Services): Feature {
  const { db } = services;
  const integrity = integrityFeature(services);
  return {
    ...integrity,
    routes: [
      respond(auditApi.search, async ({ caller, query, reply }) => {
        const { items, next } = await searchRecord(db, caller, query, eventJson);
        const json = `{"items":[${items.join()}],"next":${JSON.stringify(next)}}`;
        return reply.type('application/json; charset=utf-8').send(json);
      }),
      ...dayRoutes(db),
      ...integrity.routes,
    ],
    workers: [indexTidier(services), ...(integrity.workers ?? [])],
  };
}
