import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

import { useColors } from '@/hooks/use-colors';

interface QrCodeProps {
  value: string;
  /** What a screen reader says. */
  label: string;
  size?: number;
}

/** Black on white in both themes, since not every scanner reads the reverse. */
export function QrCode({ value, label, size = 200 }: QrCodeProps): ReactNode {
  const { ink, paper } = useColors();
  const code = useMemo(() => encode(value, { ecc: 'M', border: 4 }), [value]);
  const squares = code.data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center overflow-hidden rounded-lg"
    >
      <Svg width={size} height={size} viewBox={`0 0 ${code.size} ${code.size}`}>
        <Rect width={code.size} height={code.size} fill={paper} />
        <Path d={squares.join('')} fill={ink} />
      </Svg>
    </View>
  );
}
