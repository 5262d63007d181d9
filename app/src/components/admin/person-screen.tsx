import { peopleApi } from '@safety/domain/organisations/people-api';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryLink } from '@/components/audit/history-link';
import { localPhone } from '@/components/people/describe';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';

import { EditorScreen } from './editor-screen';
import { PersonAccess } from './person-access';
import { PersonCards } from './person-cards';
import { PersonStanding } from './person-standing';

export function PersonScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApi(peopleApi.get, { params: { id } });
  const update = useApiMutation(peopleApi.update);
  const person = query.data;
  const form = useZodForm(peopleApi.invite.body, {
    values: person && { ...person, phone: localPhone(person.phone), email: person.email ?? '' },
  });
  return (
    <EditorScreen
      title={t('admin:people.edit')}
      form={form}
      query={query}
      save={(body) => update.mutateAsync({ params: { id }, body })}
    >
      {person ? <PersonAccess person={person} /> : null}
      <PersonCards control={form.control} fromAgency={!!person?.agencyName} />
      <HistoryLink personId={id} />
      {person ? <PersonStanding person={person} /> : null}
    </EditorScreen>
  );
}
