import { useWindowDimensions } from 'react-native';

/** A desk or a large tablet, where the sidebar replaces the tab bar and drawer. */
export function useWide(): boolean {
  return useWindowDimensions().width >= 1024;
}
