import { cellApi } from '@safety/domain/grid/cells-api';

import type { Services } from '../organisations/directories';
import type { Feature } from '../platform/feature';
import { decide } from '../platform/http/routes';
import { cellRoutes } from './cells';
import { importCells } from './import';
import { officerRoutes } from './officers';
import { placementRoutes } from './placement';

export function gridFeature(services: Services): Feature {
  const { db } = services;
  return {
    routes: [
      ...cellRoutes(db),
      decide(cellApi.import, (call) => importCells(db, call)),
      ...placementRoutes(db),
      ...officerRoutes(services),
    ],
  };
}
