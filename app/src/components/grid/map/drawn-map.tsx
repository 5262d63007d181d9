import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { type Bounds, polygonsOf, type Shape } from '@safety/domain/grid/shape';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';

import { extentOf, type MapProps } from './map-props';

const MARGIN = 32;
const TARGET = 48;
const LABEL_WIDTH = 128;
const MOST_LABELS = 12;
const SMALLEST_SPAN = 1e-6;

type Size = { width: number; height: number };
type Projection = (position: number[]) => [x: number, y: number];

/** Fits the bounds in the middle, with north up and a degree of longitude at its true length. */
function fit({ west, south, east, north }: Bounds, { width, height }: Size): Projection {
  const [midLng, midLat] = [(west + east) / 2, (south + north) / 2];
  const narrowing = Math.cos((midLat * Math.PI) / 180);
  const scale = Math.min(
    (width - 2 * MARGIN) / Math.max((east - west) * narrowing, SMALLEST_SPAN),
    (height - 2 * MARGIN) / Math.max(north - south, SMALLEST_SPAN),
  );
  return ([lng = 0, lat = 0]) => [
    width / 2 + (lng - midLng) * narrowing * scale,
    height / 2 - (lat - midLat) * scale,
  ];
}

function pathOf(shape: Shape, project: Projection): string {
  const pointAt = (position: number[]): string =>
    project(position)
      .map((n) => n.toFixed(1))
      .join();
  return polygonsOf(shape)
    .flat()
    .map((ring) => `M${ring.map(pointAt).join('L')}Z`)
    .join('');
}

/** The centre of a cell may lie in a hole or under a marker. Its top corner never does. */
function topOf(shape: Shape, project: Projection): [number, number] {
  const corners = polygonsOf(shape).flat(2).map(project);
  const y = corners.reduce((top, corner) => Math.min(top, corner[1]), Infinity);
  const xs = corners.filter((corner) => corner[1] === y).map(([x]) => x);
  return [(Math.min(...xs) + Math.max(...xs)) / 2, y];
}

function Label({
  at: [x, y],
  text,
  className,
}: {
  at: [number, number];
  text: string;
  className: string;
}): ReactNode {
  return (
    <View
      aria-hidden
      className="absolute"
      style={{ left: x - LABEL_WIDTH / 2, top: y, width: LABEL_WIDTH, pointerEvents: 'none' }}
    >
      <Text variant="meta" numberOfLines={1} className={cn('text-center', className)}>
        {text}
      </Text>
    </View>
  );
}

function Drawing({ cells, onEnterprise, size }: MapProps & { size: Size }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const project = fit(extentOf(cells), size);
  // Those with hazards come last, so they are never hidden beneath a neighbour.
  const enterprises = cells
    .flatMap((cell) => cell.enterprises)
    .sort((a, b) => a.hazards.length - b.hazards.length);
  const labelled = cells.length + enterprises.length <= MOST_LABELS;
  return (
    <>
      <Svg {...size} aria-hidden>
        {cells.map(({ id, shape }) => (
          <Path
            key={id}
            testID={`outline-${id}`}
            d={pathOf(shape, project)}
            // Cuts out the holes, whichever way their rings are wound.
            fillRule="evenodd"
            fill={colors['info-tint']}
            stroke={colors.info}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {(labelled ? cells : []).map(({ id, name, shape }) => {
        const [x, y] = topOf(shape, project);
        return <Label key={id} at={[x, y - 20]} text={name} className="font-semibold text-info" />;
      })}
      {(labelled ? enterprises : []).map(({ id, name, lng, lat }) => {
        const [x, y] = project([lng, lat]);
        return <Label key={id} at={[x, y + 13]} text={name} className="text-heading" />;
      })}
      {enterprises.map(({ id, name, lng, lat, hazards: { length: count } }) => {
        const [x, y] = project([lng, lat]);
        return (
          <Tappable
            key={id}
            testID={`marker-${id}`}
            aria-label={`${name}, ${t('grid:majorCount', { n: count })}`}
            className="absolute items-center justify-center rounded-full"
            style={{ left: x - TARGET / 2, top: y - TARGET / 2, width: TARGET, height: TARGET }}
            onPress={() => onEnterprise(id)}
          >
            {count > 0 ? (
              <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-major px-1">
                <Text variant="meta" className="font-bold text-on-major">
                  {count}
                </Text>
              </View>
            ) : (
              <View className="h-3.5 w-3.5 rounded-full bg-info" />
            )}
          </Tappable>
        );
      })}
    </>
  );
}

/** The cells and their enterprises with no base map, so it needs no account and no network. */
export function DrawnMap(props: MapProps): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="drawn-map"
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && size.width > 0 ? <Drawing {...props} size={size} /> : null}
    </View>
  );
}
