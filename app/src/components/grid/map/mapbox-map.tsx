import Mapbox from '@rnmapbox/maps';
import type { Feature, FeatureCollection } from 'geojson';
import type { ComponentType, ReactNode } from 'react';

import { useColors, useScheme } from '@/hooks/use-colors';

import { extentOf, type MapProps } from './map-props';

const PADDING = { paddingLeft: 32, paddingRight: 32, paddingTop: 32, paddingBottom: 32 };
const HAS_HAZARDS = ['>', ['get', 'count'], 0] as const;

function collectionOf(features: Omit<Feature, 'type'>[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: features.map((each) => ({ type: 'Feature', ...each })),
  };
}

function MapboxMap({ cells, onEnterprise }: MapProps): ReactNode {
  const colors = useColors();
  const styleURL = useScheme() === 'dark' ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Light;
  const { west, south, east, north } = extentOf(cells);
  const outlines = cells.map(({ name, shape }) => ({ geometry: shape, properties: { name } }));
  const markers = cells
    .flatMap((cell) => cell.enterprises)
    .map(({ id, name, lng, lat, hazards }) => ({
      geometry: { type: 'Point' as const, coordinates: [lng, lat] },
      properties: { id, name, count: hazards.length },
    }));
  const label = {
    textField: ['get', 'name'] as const,
    textSize: 12,
    textHaloColor: colors.card,
    textHaloWidth: 1,
  };
  return (
    <Mapbox.MapView
      style={{ flex: 1 }}
      styleURL={styleURL}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      requestDisallowInterceptTouchEvent
    >
      {/* Set once and never animated: leaving the screen during a camera move crashes iOS. */}
      <Mapbox.Camera
        animationMode="none"
        defaultSettings={{ bounds: { sw: [west, south], ne: [east, north] }, padding: PADDING }}
      />
      <Mapbox.ShapeSource id="cells" shape={collectionOf(outlines)}>
        <Mapbox.FillLayer id="cell-fills" style={{ fillColor: colors.info, fillOpacity: 0.15 }} />
        <Mapbox.LineLayer id="cell-lines" style={{ lineColor: colors.info, lineWidth: 2 }} />
        <Mapbox.SymbolLayer id="cell-names" style={{ ...label, textColor: colors.info }} />
      </Mapbox.ShapeSource>
      <Mapbox.ShapeSource
        id="enterprises"
        shape={collectionOf(markers)}
        onPress={({ features: [first] }) =>
          first ? onEnterprise(first.properties?.id) : undefined
        }
      >
        <Mapbox.CircleLayer
          id="enterprise-dots"
          style={{
            circleColor: ['case', HAS_HAZARDS, colors.major, colors.info],
            circleRadius: ['case', HAS_HAZARDS, 12, 7],
          }}
        />
        <Mapbox.SymbolLayer
          id="enterprise-names"
          style={{ ...label, textColor: colors.heading, textAnchor: 'top', textOffset: [0, 1.2] }}
        />
        <Mapbox.SymbolLayer
          id="hazard-counts"
          filter={HAS_HAZARDS}
          style={{
            textField: ['to-string', ['get', 'count']],
            textColor: colors['on-major'],
            textSize: 13,
            textAllowOverlap: true,
          }}
        />
      </Mapbox.ShapeSource>
    </Mapbox.MapView>
  );
}

/** The token has to be in place before the first map is mounted. */
export async function startMapbox(token: string): Promise<ComponentType<MapProps>> {
  await Mapbox.setAccessToken(token);
  Mapbox.setTelemetryEnabled(false);
  return MapboxMap;
}
