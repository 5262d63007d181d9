import type { Feature } from '../platform/feature';
import type { Services } from './directories';

export function chainFeature(_services: Services): Feature {
  return { routes: [] };
}
