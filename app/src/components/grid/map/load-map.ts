import Constants from 'expo-constants';
import type { ComponentType } from 'react';

import type { MapProps } from './map-props';

/** Mapbox crashes on Android without a token, so its code is not even loaded then. */
export async function loadMap(): Promise<ComponentType<MapProps>> {
  const token: unknown = Constants.expoConfig?.extra?.mapboxToken;
  if (typeof token !== 'string') return (await import('./drawn-map')).DrawnMap;
  return (await import('./mapbox-map')).startMapbox(token);
}
