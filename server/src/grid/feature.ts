import type { Services } from '../organisations/directories';
import type { Feature } from '../platform/feature';

export function gridFeature(_services: Services): Feature {
  return { routes: [] };
}
