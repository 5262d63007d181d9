import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { COLORS, type ColorToken } from '@/lib/theme/colors';
import mark from '@/lib/theme/mark.json';

/** The app's icon: a hard hat with a tick. */
export function Logo({ size = 72 }: { size?: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={COLORS.light['primary-pressed']} />
      {mark.map(({ d, fill }) => (
        <Path key={d} d={d} fill={COLORS.light[fill as ColorToken]} />
      ))}
    </Svg>
  );
}
