import type { ComponentType } from 'react';

import type { MapProps } from './map-props';

export async function loadMap(): Promise<ComponentType<MapProps>> {
  return (await import('./drawn-map')).DrawnMap;
}
