import type { Services } from '../organisations/directories';
import type { Feature } from '../platform/feature';

export function importsFeature(_services: Services): Feature {
  return { routes: [] };
}
