import { type DayFilter, dayFilter, recordsApi } from '@safety/domain/audit/records-api';
import { shiftDay } from '@safety/domain/common/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryList } from '@/components/common/query-list';
import { PlacePickers } from '@/components/people/place-pickers';
import { IconButton } from '@/components/ui/button';
import { DateInput } from '@/components/ui/date-input';
import { Field } from '@/components/ui/field';
import { Pill, PillRow } from '@/components/ui/pill';
import { useAddressFilter } from '@/hooks/use-address-filter';
import { useApi, useApiList } from '@/hooks/use-api';
import { useToday } from '@/hooks/use-today';

import { AuditFrame } from './audit-frame';
import { HazardOnDayCard, RoundOnDayCard } from './day-cards';

const LISTS = ['hazards', 'tasks'] as const;
const CHOICES = dayFilter.partial();

interface DayChooserProps {
  day: string;
  onChange: (day: string) => void;
}

function DayChooser({ day, onChange }: DayChooserProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  // A date typed at a desk passes through values such as the year 0002 on its way.
  const [typed, setTyped] = useState<{ over: string; text: string | null } | null>(null);

  function choose(text: string | null): void {
    const chosen = dayFilter.shape.day.safeParse(text).data;
    setTyped(chosen ? null : { over: day, text });
    if (chosen) onChange(chosen);
  }

  return (
    <Field label={t('audit:day.label')} hint={t('audit:day.hint')}>
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <DateInput
            testID="field-day"
            mode="date"
            label={t('audit:day.label')}
            max={today}
            value={typed?.over === day ? typed.text : day}
            onChange={choose}
          />
        </View>
        <IconButton
          testID="day-before"
          icon={ChevronLeft}
          label={t('audit:day.before')}
          onPress={() => choose(shiftDay(day, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('audit:day.after')}
          disabled={day >= today}
          onPress={() => choose(shiftDay(day, 1))}
        />
      </View>
    </Field>
  );
}

/** "What was open on that day?" */
export function DayView(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [chosen, setFilter] = useAddressFilter(CHOICES);
  const query: DayFilter = { day: today, ...chosen };
  const [list, setList] = useState<(typeof LISTS)[number]>('hazards');
  const totals = useApi(recordsApi.dayTotals, { query }).data;
  const hazards = useApiList(recordsApi.openHazards, { query, enabled: list === 'hazards' });
  const rounds = useApiList(recordsApi.overdueRounds, { query, enabled: list === 'tasks' });

  const header = (
    <>
      <DayChooser day={query.day} onChange={(day) => setFilter({ ...query, day })} />
      <View className="flex-row gap-3">
        <PlacePickers
          className="min-w-0 flex-1"
          place={query}
          onChange={(key, id) => setFilter({ ...query, [key]: id })}
        />
      </View>
      <PillRow>
        {LISTS.map((name) => (
          <Pill
            key={name}
            testID={`pill-${name}`}
            label={t(`audit:day.${name}`)}
            count={totals?.[name]}
            selected={name === list}
            onPress={() => setList(name)}
          />
        ))}
      </PillRow>
    </>
  );
  const empty = {
    icon: CircleCheck,
    title: t(`audit:day.none.${list}`),
    message: t('audit:day.noneHint'),
  };
  const shared = { header, empty, keyOf: ({ id }: { id: string }) => id };
  return (
    <AuditFrame view="day" scroll={false}>
      {list === 'hazards' ? (
        <QueryList
          key={list}
          {...shared}
          query={hazards}
          renderItem={(hazard) => <HazardOnDayCard hazard={hazard} />}
        />
      ) : (
        <QueryList
          key={list}
          {...shared}
          query={rounds}
          renderItem={(round) => <RoundOnDayCard round={round} />}
        />
      )}
    </AuditFrame>
  );
}
