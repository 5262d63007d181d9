import { auditApi, type AuditEvent } from '@safety/domain/audit/api';
import { KIND_NAMES } from '@safety/domain/audit/kinds';
import { type Day, shiftDay } from '@safety/domain/common/time';
import { EVENT_LIST } from '@safety/domain/lists/events';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/common/screen';
import { ListScreen } from '@/components/lists/list-screen';
import { Text } from '@/components/ui/text';
import { useAddressFilter } from '@/hooks/use-address-filter';
import { useApiList } from '@/hooks/use-api';
import { useFormat } from '@/hooks/use-format';
import { useToday } from '@/hooks/use-today';
import { useLanguage } from '@/lib/i18n';

import { AuditFrame } from './audit-frame';
import { EventCard } from './event-card';
import { Highlighted } from './highlighted';

const USUAL_KINDS = ['hazard', 'task', 'alarm', 'user'];

function EventsFrame(screen: ComponentProps<typeof Screen>): ReactNode {
  return <AuditFrame {...screen} view="events" />;
}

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
  const [filter, setFilter] = useAddressFilter(EVENT_LIST.schema);
  const language = useLanguage();
  const events = useApiList(auditApi.search, { query: filter });
  const dayOf = (event: AuditEvent): Day => format.dateTime(event.at, 'yyyy-MM-dd');

  function row(event: AuditEvent, index: number): ReactElement {
    const before = events.items[index - 1];
    return (
      <View className="gap-2">
        {before && dayOf(before) === dayOf(event) ? null : <DayHeading day={dayOf(event)} />}
        <EventCard event={event} filter={filter} />
      </View>
    );
  }

  function side(id: string): ReactNode {
    const event = events.items.find((each) => String(each.id) === id);
    return (
      <Screen title={t('lists:event', { id })}>
        {event ? (
          <>
            <DayHeading day={dayOf(event)} />
            <EventCard event={event} filter={filter} />
          </>
        ) : (
          <Text variant="secondary">{t('lists:notShown')}</Text>
        )}
      </Screen>
    );
  }

  const highlighted = (_event: AuditEvent, text: string): ReactNode => (
    <Text variant="secondary" numberOfLines={1} className="shrink">
      <Highlighted text={text} q={filter.q} />
    </Text>
  );
  return (
    <ListScreen
      list={EVENT_LIST}
      view={filter}
      onView={setFilter}
      query={events}
      exported={{ kind: 'events', filter }}
      frame={EventsFrame}
      testID="audit-screen"
      title={t('navigation:audit')}
      searchHint={t('audit:search')}
      shortcuts={(filter.entityId ? [] : USUAL_KINDS).map((entity) => ({
        name: entity,
        label: KIND_NAMES[entity]?.[language] ?? entity,
        filter: { entity },
      }))}
      empty={{ icon: ScrollText, title: t('audit:empty'), message: t('audit:emptyHint') }}
      noMatch={{ title: t('audit:noMatch'), message: t('audit:noMatchHint') }}
      card={row}
      cells={{ event: highlighted, details: highlighted }}
      side={side}
    />
  );
}
