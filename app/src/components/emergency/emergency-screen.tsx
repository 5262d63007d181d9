import { emergencyApi } from '@safety/domain/emergency/api';
import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { EmptyState } from '@/components/common/states';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useCan } from '@/hooks/use-membership';

import { EmergencyContacts } from './emergency-contacts';

export function EmergencyScreen(): ReactNode {
  const { t } = useTranslation();
  const page = useApi(emergencyApi.get);
  const isAdmin = useCan('organisation.manage');
  const edit = (): void => router.push('/admin/emergency');
  return (
    <Screen
      testID="emergency-screen"
      title={t('navigation:emergency')}
      width="form"
      onRefresh={page.refetch}
      actions={
        isAdmin ? (
          <Button testID="edit" variant="ghost" label={t('common:edit')} onPress={edit} />
        ) : null
      }
    >
      <QueryView query={page}>
        {({ contacts, plan }) =>
          contacts.length > 0 || plan ? (
            <>
              <EmergencyContacts contacts={contacts} />
              {plan ? (
                <Card title={t('emergency:plan')}>
                  <Text selectable>{plan}</Text>
                </Card>
              ) : null}
            </>
          ) : (
            <EmptyState
              icon={Siren}
              title={t('emergency:empty')}
              message={t(isAdmin ? 'emergency:emptyAdmin' : 'emergency:emptyHint')}
              action={isAdmin ? { label: t('common:add'), onPress: edit } : undefined}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
