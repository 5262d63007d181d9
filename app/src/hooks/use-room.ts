import { type DimensionValue, Platform, useWindowDimensions, type ViewStyle } from 'react-native';

type Room = Pick<ViewStyle, 'flexBasis' | 'flexGrow' | 'flexShrink'>;

/**
 * A share of a row that wraps, for text that needs this many points at its usual size. With larger
 * text it needs more, and so takes a line of its own before any word has to break.
 */
export function useRoom(): (points: number) => Room {
  const { fontScale } = useWindowDimensions();
  return (points) => ({
    flexBasis: Platform.OS === 'web' ? (`${points / 16}rem` as DimensionValue) : points * fontScale,
    flexGrow: points,
    flexShrink: 1,
  });
}
