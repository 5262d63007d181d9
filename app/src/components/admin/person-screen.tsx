import { peopleApi } from '@safety/domain/organisations/people-api';
import { localPhone } from '@safety/domain/organisations/people-words';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryLink } from '@/components/audit/history-link';
import { EditorScreen } from '@/components/common/editor-screen';
import { Banner } from '@/components/ui/banner';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';

import { PersonAccess } from './person-access';
import { PersonActivation } from './person-activation';
import { PersonCards } from './person-cards';

export function PersonScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApi(peopleApi.get, { params: { id } });
  const update = useApiMutation(peopleApi.update);
  const person = query.data;
  const form = useEditForm(peopleApi.invite.body, {
    values: person && {
      name: person.name,
      phone: localPhone(person.phone),
      email: person.email ?? '',
      departmentId: person.departmentId,
      jobTypeIds: person.jobTypeIds,
      roles: person.roles,
    },
    version: person?.version,
    sets: ['roles', 'jobTypeIds'],
  });
  return (
    <EditorScreen
      title={t('admin:people.edit')}
      form={form}
      query={query}
      save={(body) => update.mutateAsync({ params: { id }, body: form.versioned(body) })}
      caveat={({ signInDiffers, name, phone, email }) =>
        signInDiffers && (phone !== person?.phone || email !== person.email)
          ? t('admin:people.savedButSignIn', { name })
          : null
      }
    >
      {person?.signInDiffers ? (
        <Banner
          testID="sign-in-differs"
          tone="warning"
          message={t('admin:people.signInDiffers', { name: person.name })}
        />
      ) : null}
      {person ? <PersonAccess person={person} /> : null}
      <PersonCards control={form.control} fromAgency={!!person?.agencyName} />
      <HistoryLink personId={id} />
      {person ? <PersonActivation person={person} /> : null}
    </EditorScreen>
  );
}
