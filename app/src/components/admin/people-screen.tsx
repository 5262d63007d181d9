import { PEOPLE_LIST } from '@safety/domain/lists/people';
import { peopleApi, type Person } from '@safety/domain/organisations/people-api';
import { localPhone, roleLine } from '@safety/domain/organisations/people-words';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/common/add-button';
import { ListScreen } from '@/components/lists/list-screen';
import { factLine } from '@/components/people/describe';
import { CellBadge, CellText } from '@/components/table/cells';
import type { Cells } from '@/components/table/table';
import { Row, Section } from '@/components/ui/section';
import { useAddressFilter } from '@/hooks/use-address-filter';
import { useApiList } from '@/hooks/use-api';
import { useLanguage } from '@/lib/i18n';

import { PersonStatus, shownStatus, STATUS_TONES } from './person-status';
import { PersonSummary } from './person-summary';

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

const CELLS: Cells<Person> = {
  name: (_person, text) => <CellText text={text} className="font-medium text-heading" />,
  status: (person, text) => <CellBadge text={text} tone={STATUS_TONES[shownStatus(person)]} />,
};

export function PeopleScreen(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useAddressFilter(PEOPLE_LIST.schema);
  const query = useApiList(peopleApi.list, { query: { ...view, includeDeactivated: true } });
  return (
    <ListScreen
      {...{ view, query }}
      list={PEOPLE_LIST}
      onView={setView}
      exported={{ kind: 'people', filter: view }}
      testID="people-screen"
      title={t('admin:people.title')}
      actions={
        <AddButton label={t('admin:people.add')} onPress={() => router.push('/admin/people/new')} />
      }
      searchHint={t('lists:search.people')}
      empty={{ icon: Users, title: t('common:noMatches') }}
      card={(person) => <PersonRow person={person} />}
      cells={CELLS}
      side={(id) => <PersonSummary id={id} />}
    />
  );
}
