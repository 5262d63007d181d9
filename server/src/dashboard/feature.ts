import type { Services } from '../organisations/directories';
import type { Feature } from '../platform/feature';

export function dashboardFeature(_services: Services): Feature {
  return { routes: [] };
}
