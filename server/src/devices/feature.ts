import type { Services } from '../organisations/directories';
import type { Feature } from '../platform/feature';
import { thinning } from './readings';
import { deviceRoutes } from './routes';

export function devicesFeature(services: Services): Feature {
  return { routes: deviceRoutes(services, () => null), workers: [thinning(services.db)] };
}
