import { type Candidate, hazardApi } from '@safety/domain/hazards/api';
import type { Person } from '@safety/domain/organisations/people-api';
import { localPhone, roleLine, statusName } from '@safety/domain/organisations/people-words';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/common/query-view';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Choices } from '@/components/ui/choices';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { useApiList } from '@/hooks/use-api';
import { useMe } from '@/hooks/use-membership';
import { useLanguage } from '@/lib/i18n';
import { readJson, writeJson } from '@/lib/storage';
import { selectScope, useSession } from '@/stores/session';

import { factLine } from './describe';

export interface Offer {
  /** Several people can be chosen. */
  multiple?: boolean;
  /** Adds a first choice with this label, which chooses nobody. */
  noneLabel?: string;
  /** Leaves out the people for whom this is false. */
  offer?: (person: Person) => boolean;
  /** Lists people through this hazard, which its manager can do without any other access. */
  hazardId?: string;
  /** Whose members come early. By default the hazard's, or the person's own. */
  departmentId?: string | null;
}

function Marks({ person, isLast }: { person: Candidate; isLast: boolean }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isMe = useMe().id === person.id;
  const { openHazards: open, overdueHazards: overdue } = person;
  return (
    <View className="max-w-full flex-row flex-wrap gap-1.5">
      {isMe || isLast ? (
        <Badge tone="selection" label={t(isMe ? 'lists:person.me' : 'lists:person.last')} />
      ) : null}
      {person.status === 'invited' ? (
        <Badge
          tone="warning"
          label={
            person.invitationExpired ? statusName(person)[language] : t('lists:person.notJoined')
          }
        />
      ) : null}
      {open > 0 ? <Badge label={t('lists:person.open', { open })} /> : null}
      {overdue > 0 ? <Badge tone="error" label={t('lists:person.overdue', { overdue })} /> : null}
    </View>
  );
}

interface PeopleSearchProps extends Offer {
  chosen: string[];
  onChoose: (ids: string[], shown: Person[]) => void;
  /** Also names the field, for remembering who was last chosen in it. */
  testID: string;
}

/** A plant has thousands of people, so the server does the searching, by pinyin too. */
export function PeopleSearch(props: PeopleSearchProps): ReactNode {
  const { multiple, noneLabel, offer, hazardId, departmentId, chosen, onChoose, testID } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const memory = `last-chosen:${useSession(selectScope)}:${testID}`;
  // Read once, so that the order holds while several people are ticked.
  const [lastId] = useState(() => readJson<string>(memory));
  const [q, setQ] = useState('');
  const query = { q: q || undefined, lastId, departmentId: departmentId ?? undefined, limit: 30 };
  const everyone = useApiList(hazardApi.candidates, { query, enabled: !hazardId });
  const params = { id: hazardId ?? '' };
  const assignees = useApiList(hazardApi.assignees, { params, query, enabled: !!hazardId });
  const list = hazardId ? assignees : everyone;
  const people = offer ? list.items.filter(offer) : list.items;
  const options = [
    ...(noneLabel && !q ? [{ value: '', label: noneLabel }] : []),
    ...people.map((person) => ({
      value: person.id,
      label: person.name,
      detail: factLine(
        person.departmentName,
        roleLine(person.roles, language),
        localPhone(person.phone),
      ),
      marks: <Marks person={person} isLast={person.id === lastId} />,
    })),
  ];

  function choose(ids: string[]): void {
    const added = ids.find((id) => id && (!multiple || !chosen.includes(id)));
    if (added) writeJson(memory, added);
    onChoose(ids.filter(Boolean), people);
  }

  return (
    <>
      <SearchField testID="person-search" placeholder={t('lists:search.people')} onSearch={setQ} />
      <QueryView query={list}>
        {() =>
          multiple ? (
            <Choices multiple {...{ options, testID }} value={chosen} onChange={choose} />
          ) : (
            <Choices
              {...{ options, testID }}
              value={chosen[0] ?? ''}
              onChange={(id) => choose([id])}
            />
          )
        }
      </QueryView>
      {list.isSuccess && !list.hasNextPage && people.length === 0 ? (
        <Text className="text-muted">{t('common:noMatches')}</Text>
      ) : null}
      {list.hasNextPage ? (
        <Button
          variant="ghost"
          label={t('common:loadMore')}
          loading={list.isFetchingNextPage}
          onPress={list.loadMore}
        />
      ) : null}
    </>
  );
}
