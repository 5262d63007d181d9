import { auditApi, type AuditEvent, auditFilter } from '@safety/domain/audit/api';
import { type Day, shiftDay } from '@safety/domain/common/time';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryList } from '@/components/common/query-list';
import { SearchBar } from '@/components/common/search-bar';
import { ExportEvents } from '@/components/paper/export-events';
import { Text } from '@/components/ui/text';
import { useAddressFilter } from '@/hooks/use-address-filter';
import { useApiList } from '@/hooks/use-api';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';

import { AuditFrame } from './audit-frame';
import { EventCard } from './event-card';
import { EventFilterPills } from './event-filter-pills';
import { EventFilterSheet } from './event-filter-sheet';

function DayHeading({ day }: { day: Day }): ReactNode {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const recent = { [today]: t('audit:today'), [shiftDay(today, -1)]: t('audit:yesterday') };
  const weekday = new Date(day).toLocaleDateString(i18n.language, {
    weekday: 'long',
    timeZone: 'UTC',
  });
  return (
    <Text testID="day-heading" role="heading" variant="label" className="font-semibold text-body">
      {day} · {recent[day] ?? weekday}
    </Text>
  );
}

export function EventsView(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [filter, setFilter] = useAddressFilter(auditFilter);
  const [filtering, setFiltering] = useState(false);
  const events = useApiList(auditApi.search, { query: filter });
  const dayOf = (event: AuditEvent): Day => format.dateTime(event.at, 'yyyy-MM-dd');

  function row(event: AuditEvent, index: number): ReactElement {
    const newer = events.items[index - 1];
    return (
      <View className="gap-2">
        {newer && dayOf(newer) === dayOf(event) ? null : <DayHeading day={dayOf(event)} />}
        <EventCard event={event} filter={filter} />
      </View>
    );
  }

  const subject = events.items.find(({ entityId }) => entityId === filter.entityId)?.subject;
  const toolbar = (
    <>
      <SearchBar
        q={filter.q ?? ''}
        placeholder={t('audit:search')}
        onSearch={(q) => setFilter({ ...filter, q })}
        filtersLabel={t('audit:filter.title')}
        onOpenFilters={() => setFiltering(true)}
      />
      <EventFilterPills filter={filter} subject={subject} onChange={setFilter} />
    </>
  );
  const nothingYet = { icon: ScrollText, title: t('audit:empty'), message: t('audit:emptyHint') };
  const noMatch = {
    icon: SearchX,
    title: t('audit:noMatch'),
    message: t('audit:noMatchHint'),
    action: { label: t('audit:showAll'), onPress: () => setFilter({}) },
  };
  return (
    <AuditFrame
      view="events"
      scroll={false}
      toolbar={toolbar}
      actions={<ExportEvents filter={filter} />}
    >
      <QueryList
        query={events}
        keyOf={({ id }) => String(id)}
        renderItem={row}
        empty={Object.keys(filter).length > 0 ? noMatch : nothingYet}
      />
      {filtering ? (
        <EventFilterSheet filter={filter} onApply={setFilter} onClose={() => setFiltering(false)} />
      ) : null}
    </AuditFrame>
  );
}
