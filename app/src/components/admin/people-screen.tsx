import { peopleApi, type Person } from '@safety/domain/organisations/people-api';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/common/add-button';
import { QueryList } from '@/components/common/query-list';
import { Screen } from '@/components/common/screen';
import { factLine, localPhone, roleLine } from '@/components/people/describe';
import { SearchField } from '@/components/ui/search-field';
import { Row, Section } from '@/components/ui/section';
import { useApiList } from '@/hooks/use-api';
import { useLanguage } from '@/lib/i18n';

import { PersonStatus } from './person-status';

function PersonRow({ person }: { person: Person }): ReactNode {
  const roles = roleLine(person.roles, useLanguage());
  const contact = localPhone(person.phone) || person.email;
  return (
    <Section>
      <Row
        testID="person-row"
        label={person.name}
        detail={factLine(person.agencyName ?? person.departmentName, roles, contact)}
        trailing={person.status === 'active' ? null : <PersonStatus {...person} />}
        onPress={() => router.push(`/admin/people/${person.id}`)}
      />
    </Section>
  );
}

export function PeopleScreen(): ReactNode {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const people = useApiList(peopleApi.list, {
    query: { q: q || undefined, includeDeactivated: true },
  });
  return (
    <Screen
      scroll={false}
      width="form"
      title={t('admin:people.title')}
      actions={
        <AddButton label={t('admin:people.add')} onPress={() => router.push('/admin/people/new')} />
      }
      toolbar={<SearchField placeholder={t('admin:people.search')} onSearch={setQ} />}
    >
      <QueryList
        query={people}
        keyOf={({ id }) => id}
        renderItem={(person) => <PersonRow person={person} />}
        empty={{ icon: Users, title: t('common:noMatches'), message: t('admin:noMatchHint') }}
      />
    </Screen>
  );
}
