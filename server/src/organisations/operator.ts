import type { Services } from './directories';
import type { Feature } from '../platform/feature';

export function operatorFeature(_services: Services): Feature {
  return { routes: [] };
}
