import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from '@/hooks/use-colors';

/** Spins only for a pull, never for a refresh in the background. */
export function useRefreshControl(
  refresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [pulled, setPulled] = useState(false);
  return refresh ? (
    <RefreshControl
      refreshing={pulled}
      tintColor={colors.muted}
      onRefresh={() => {
        setPulled(true);
        void refresh().finally(() => setPulled(false));
      }}
    />
  ) : undefined;
}
