import { router } from 'expo-router';
import { type ComponentType, lazy, type ReactNode, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Spinner } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useWide } from '@/hooks/use-wide';

import { loadMap } from './load-map';
import type { MapProps } from './map-props';

function NoMap(): ReactNode {
  const { t } = useTranslation();
  return <Text className="p-4 text-center text-muted">{t('grid:map.unavailable')}</Text>;
}

// Offline the code may not arrive, and the list beneath must still work.
const LazyMap = lazy<ComponentType<MapProps>>(async () => ({
  default: await loadMap().catch(() => NoMap),
}));

export function GridMap({ cells }: Pick<MapProps, 'cells'>): ReactNode {
  const { t } = useTranslation();
  const height = useWide() ? 360 : 260;
  return (
    <View className="gap-1">
      <View
        testID="grid-map"
        className="justify-center overflow-hidden rounded-xl border border-hairline bg-card"
        style={{ height }}
      >
        <Suspense fallback={<Spinner color="muted" />}>
          <LazyMap cells={cells} onEnterprise={(id) => router.push(`/grid/enterprises/${id}`)} />
        </Suspense>
      </View>
      <Text variant="meta">{t('grid:map.legend')}</Text>
    </View>
  );
}
