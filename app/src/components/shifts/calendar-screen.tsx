import { weekdayNames } from '@safety/domain/common/weekdays';
import { calendarApi, type CalendarView } from '@safety/domain/shifts/api';
import { hasHolidaysFor } from '@safety/domain/shifts/calendar';
import {
  type Calendar,
  calendar as calendarSchema,
  type CalendarEntry,
  calendarEntry,
  DAY_KIND_NAMES,
  DAY_KINDS,
} from '@safety/domain/shifts/roster';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddButton } from '@/components/common/add-button';
import { FormSheet } from '@/components/common/form-sheet';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { showFailure } from '@/components/common/show-failure';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/button';
import { ChoiceField } from '@/components/ui/choices';
import { confirm } from '@/components/ui/confirm';
import { DateField } from '@/components/ui/date-field';
import { Row, Section } from '@/components/ui/section';
import { Tabs } from '@/components/ui/tabs';
import { TextField } from '@/components/ui/text-field';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { useToday } from '@/hooks/use-today';
import { useZodForm } from '@/hooks/use-zod-form';
import { useLanguage } from '@/lib/i18n';

import { WeekdaysField } from './weekdays-field';

interface SheetProps {
  calendar: CalendarView;
  onClose: () => void;
}

/** Saves a change to the calendar as it was last read, which is refused if that is out of date. */
function useSave(calendar: CalendarView): (change: Partial<Calendar>) => Promise<unknown> {
  const set = useApiMutation(calendarApi.set);
  const { restWeekdays, entries, version } = calendar;
  return (change) => set.mutateAsync({ body: { restWeekdays, entries, version, ...change } });
}

function EntrySheet({ calendar, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const save = useSave(calendar);
  const today = useToday();
  const form = useZodForm(calendarEntry, {
    defaultValues: { kind: 'holiday', name: '', from: today, to: today },
  });
  const { control } = form;
  return (
    <FormSheet
      testID="calendar-entry-sheet"
      title={t('shifts:calendar.add')}
      done={t('common:saved')}
      save={(entry) => save({ entries: [...calendar.entries, entry] })}
      {...{ form, onClose }}
    >
      <ChoiceField
        inline
        control={control}
        name="kind"
        label={t('shifts:calendar.kind')}
        options={DAY_KINDS.map((value) => ({ value, label: DAY_KIND_NAMES[value][language] }))}
      />
      <TextField optional control={control} name="name" label={t('shifts:name')} />
      <View className="flex-row gap-3">
        <DateField
          control={control}
          name="from"
          className="flex-1"
          label={t('shifts:calendar.from')}
        />
        <DateField control={control} name="to" className="flex-1" label={t('shifts:calendar.to')} />
      </View>
    </FormSheet>
  );
}

const restDays = calendarSchema.pick({ restWeekdays: true });

function RestDaysSheet({ calendar, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(restDays, { defaultValues: { restWeekdays: calendar.restWeekdays } });
  return (
    <FormSheet
      testID="rest-days-sheet"
      title={t('shifts:calendar.saveRest')}
      done={t('common:saved')}
      save={useSave(calendar)}
      {...{ form, onClose }}
    >
      <WeekdaysField control={form.control} name="restWeekdays" label={t('shifts:calendar.rest')} />
    </FormSheet>
  );
}

function Year({ calendar, year }: { calendar: CalendarView; year: number }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const save = useSave(calendar);
  const fill = useApiMutation(calendarApi.fill);
  const entries = calendar.entries.filter(
    ({ from, to }) => from < `${year + 1}` && to >= `${year}`,
  );
  const daysOf = ({ from, to }: CalendarEntry): string => (from === to ? from : `${from} – ${to}`);

  async function remove(entry: CalendarEntry): Promise<void> {
    const title = t('shifts:calendar.remove', { days: daysOf(entry) });
    if (!(await confirm({ title, confirmLabel: t('shifts:remove'), danger: true }))) return;
    await save({ entries: calendar.entries.filter((each) => each !== entry) }).catch(showFailure);
  }

  return (
    <>
      {hasHolidaysFor(calendar, year) ? null : (
        <Banner
          testID="missing-years"
          tone="warning"
          message={t('shifts:calendar.missing', { year })}
        />
      )}
      <Section note={t('shifts:calendar.note')}>
        {entries.map((entry, index) => (
          <Row
            key={index}
            testID="calendar-entry"
            label={daysOf(entry)}
            detail={[DAY_KIND_NAMES[entry.kind][language], entry.name].join(' ').trim()}
            trailing={
              <IconButton
                icon={Trash}
                color="muted"
                label={t('shifts:calendar.remove', { days: daysOf(entry) })}
                onPress={() => remove(entry)}
              />
            }
          />
        ))}
        <Row
          testID="fill-holidays"
          icon={CalendarPlus}
          label={t('shifts:calendar.fill', { year })}
          onPress={() => fill.mutate({ body: { year } }, { onError: showFailure })}
        />
      </Section>
    </>
  );
}

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useApi(calendarApi.get);
  const thisYear = Number(useToday().slice(0, 4));
  const [year, setYear] = useState(String(thisYear));
  const [sheet, setSheet] = useState<'entry' | 'rest' | null>(null);
  const onClose = (): void => setSheet(null);
  const years = [thisYear - 1, thisYear, thisYear + 1].map(String);
  return (
    <Screen
      testID="calendar-screen"
      title={t('shifts:calendar.title')}
      width="form"
      actions={<AddButton label={t('shifts:calendar.add')} onPress={() => setSheet('entry')} />}
    >
      <QueryView query={query}>
        {(calendar) => (
          <>
            <Section>
              <Row
                testID="rest-days"
                label={t('shifts:calendar.rest')}
                value={weekdayNames(calendar.restWeekdays, language) || t('shifts:none')}
                onPress={() => setSheet('rest')}
              />
            </Section>
            <Tabs
              testID="year"
              options={years.map((value) => ({ value, label: value }))}
              value={year}
              onChange={setYear}
            />
            <Year calendar={calendar} year={Number(year)} />
            {sheet === 'entry' ? <EntrySheet {...{ calendar, onClose }} /> : null}
            {sheet === 'rest' ? <RestDaysSheet {...{ calendar, onClose }} /> : null}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
