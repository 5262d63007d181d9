import { deviceApi } from '@safety/domain/devices/api';
import Minimize from 'lucide-react-native/icons/minimize';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView, shownData } from '@/components/common/query-view';
import { goBack, Screen } from '@/components/common/screen';
import { DarkModal } from '@/components/evidence/dark-modal';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';

import { takeWholeScreen } from './landscape';
import { Stage } from './stage';

const REFRESH_MS = 15_000;

export function FullScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApi(deviceApi.get, { params: { id }, refetchInterval: REFRESH_MS });
  const device = shownData(query);
  const shown = device !== undefined;
  useEffect(() => (shown ? takeWholeScreen() : undefined), [shown]);

  if (!device) {
    return (
      <Screen title={t('live:title')}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <DarkModal testID="live-full" label={t('live:title')} onClose={goBack}>
      <View className="flex-1">
        <Stage device={device} />
        <View className="absolute bottom-2 right-2 max-w-[80%] flex-row items-center overflow-hidden rounded-full pl-4">
          <View className="absolute inset-0 bg-ink opacity-70" />
          <Text variant="label" numberOfLines={1} className="mr-2 shrink text-on-solid">
            {device.name} · {device.area}
          </Text>
          <IconButton
            testID="live-leave"
            icon={Minimize}
            label={t('live:leaveFullScreen')}
            color="on-solid"
            size={20}
            onPress={goBack}
          />
        </View>
      </View>
    </DarkModal>
  );
}
