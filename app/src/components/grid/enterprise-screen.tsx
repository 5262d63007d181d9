import { gridApi } from '@safety/domain/grid/api';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, shownData } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { EmergencyContacts } from '@/components/emergency/emergency-contacts';
import { HazardCard } from '@/components/hazards/list/hazard-card';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useMarkOpened } from '@/hooks/use-mark-opened';
import { useCan } from '@/hooks/use-membership';

export function EnterpriseScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApi(gridApi.enterprise, { params: { id } });
  const enterprise = shownData(query);
  const mayRaise = useCan('grid.manage');
  useMarkOpened(enterprise?.id);
  return (
    <Screen
      testID="enterprise-screen"
      width="form"
      title={enterprise?.name ?? t('grid:enterprise')}
      onRefresh={query.refetch}
      footer={
        enterprise && mayRaise ? (
          <Button
            testID="raise-hazard"
            icon={Plus}
            label={t('grid:raise')}
            onPress={() => router.push(`/grid/raise/${id}`)}
          />
        ) : null
      }
    >
      <QueryView query={query}>
        {({ hazards, contacts }) => (
          <>
            <EmergencyContacts contacts={contacts} />
            <Text role="heading" variant="strong">
              {t('grid:openMajor')}
            </Text>
            {hazards.length === 0 ? <Banner tone="success" message={t('grid:noneOpen')} /> : null}
            {hazards.map((hazard) => (
              <HazardCard key={hazard.id} hazard={hazard} href={`/grid/hazards/${hazard.id}`} />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
