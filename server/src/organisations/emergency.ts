import type { Services } from './directories';
import type { Feature } from '../platform/feature';

export function emergencyFeature(_services: Services): Feature {
  return { routes: [] };
}
