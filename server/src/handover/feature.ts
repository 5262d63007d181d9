import type { Services } from '../organisations/directories';
import type { Feature } from '../platform/feature';

export function handoverFeature(_services: Services): Feature {
  return { routes: [] };
}
