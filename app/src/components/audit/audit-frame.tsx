import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/common/screen';
import { Tabs } from '@/components/ui/tabs';
import { useCan } from '@/hooks/use-membership';

type AuditView = 'events' | 'day' | 'integrity';

export function useAuditViews(): AuditView[] {
  return useCan('records.verify') ? ['events', 'day', 'integrity'] : ['events', 'day'];
}

/** The header and tabs that the log's views share. */
export function AuditFrame({
  view,
  toolbar,
  ...screen
}: ComponentProps<typeof Screen> & { view: AuditView }): ReactNode {
  const { t } = useTranslation();
  const options = useAuditViews().map((value) => ({ value, label: t(`audit:views.${value}`) }));
  const tabs = (
    <View className={toolbar ? '-mt-3 mb-2' : '-mt-3'}>
      <Tabs
        testID="audit-tab"
        options={options}
        value={view}
        onChange={(chosen) => router.setParams({ view: chosen })}
      />
    </View>
  );
  return (
    <Screen
      {...screen}
      testID="audit-screen"
      title={t('navigation:audit')}
      toolbar={
        <>
          {tabs}
          {toolbar}
        </>
      }
    />
  );
}
