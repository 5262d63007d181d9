import { PEOPLE_LIST } from '@safety/domain/lists/people';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryLink } from '@/components/audit/history-link';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { cellText } from '@/components/table/cells';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { LabelledValue } from '@/components/ui/labelled-value';
import { useApi } from '@/hooks/use-api';
import { useMembership } from '@/hooks/use-membership';
import { useLanguage } from '@/lib/i18n';

import { PersonAccess } from './person-access';

/** A person beside the table. The form is a screen away, where leaving it asks first. */
export function PersonSummary({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const reader = { language: useLanguage(), timeZone: useMembership().timeZone };
  const query = useApi(peopleApi.get, { params: { id } });
  const edit = (
    <Button
      testID="edit-person"
      icon={Pencil}
      label={t('admin:people.edit')}
      onPress={() => router.push(`/admin/people/${id}`)}
    />
  );
  return (
    <Screen title={query.data?.name ?? ''} footer={query.data ? edit : null}>
      <QueryView query={query}>
        {(person) => (
          <>
            <PersonAccess person={person} />
            <Card className="gap-3">
              {PEOPLE_LIST.columns.map((column) => (
                <LabelledValue
                  key={column.key}
                  label={column.name[reader.language]}
                  value={cellText(column.value(person, reader))}
                />
              ))}
            </Card>
            <HistoryLink personId={id} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
