import { WEEKDAY_NAMES } from '@safety/domain/common/weekdays';
import {
  MONTHS_IN,
  type Recurrence,
  RECURRENCES,
  SCHEDULE_DEFAULTS,
  WITHIN_A_DAY,
} from '@safety/domain/inspections/schedule-fields';
import { describeMinutes, RECURRENCE_NAMES } from '@safety/domain/inspections/schedule-names';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MissingYearsWarning } from '@/components/shifts/missing-years-warning';
import { useRoster } from '@/components/shifts/use-roster';
import { WeekdaysField } from '@/components/shifts/weekdays-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChoiceField } from '@/components/ui/choices';
import { DateField } from '@/components/ui/date-field';
import { Field, fieldTestID } from '@/components/ui/field';
import { Picker } from '@/components/ui/picker';
import { SwitchField } from '@/components/ui/switch';
import { Tabs } from '@/components/ui/tabs';
import { TextField } from '@/components/ui/text-field';
import { useLanguage } from '@/lib/i18n';

import type { ScheduleProps } from './form-props';

const COMMON: readonly Recurrence[] = ['daily', 'weekly', 'monthly'];
const MINUTES = [15, 30, 60, 120, 240, 480, 1440, 4320, 10_080, 43_200];

/** How many minutes ahead a new template reminds, until its author chooses. */
export const USUAL_REMINDER: Record<Recurrence, number> = {
  hourly: 15,
  shift: 60,
  daily: 60,
  weekdays: 60,
  weekly: 1440,
  monthly: 4320,
  quarterly: 10_080,
  half_yearly: 10_080,
  yearly: 43_200,
  once: 1440,
};

const upTo = (last: number): number[] => Array.from({ length: last }, (_, index) => index + 1);

interface NumberPickerProps extends ScheduleProps {
  name:
    'everyHours' | 'dueWeekday' | 'dueMonth' | 'dueDayOfMonth' | 'windowMinutes' | 'remindMinutes';
  label: string;
  hint?: string;
  noneLabel?: string;
  numbers: number[];
  labelOf: (value: number) => string;
  /** A larger value shows as this one. */
  most?: number;
  testID?: string;
}

function NumberPicker(props: NumberPickerProps): ReactNode {
  const { control, name, label, hint, noneLabel, labelOf, most = Infinity } = props;
  const { field } = useController({ control, name });
  const value = field.value && Math.min(field.value, most);
  // The API takes values that the list does not offer.
  const numbers = [...new Set([...props.numbers, value ?? []].flat())].sort((a, b) => a - b);
  return (
    <Field {...{ label, hint }}>
      <Picker
        {...{ label, noneLabel }}
        testID={fieldTestID(props)}
        options={numbers.map((each) => ({ value: String(each), label: labelOf(each) }))}
        value={value ? String(value) : null}
        onChange={(chosen) => field.onChange(chosen && Number(chosen))}
      />
    </Field>
  );
}

function RecurrenceField({ control }: ScheduleProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name: 'recurrence' });
  const reminder = useController({ control, name: 'remindMinutes' }).field;
  const hasShifts = Boolean(useRoster().data?.shifts.length);
  const label = t('inspections:field.recurrence');
  const option = (value: Recurrence): { value: Recurrence; label: string } => ({
    value,
    label: RECURRENCE_NAMES[value][language],
  });
  const others = RECURRENCES.filter(
    (each) => !COMMON.includes(each) && (each !== 'shift' || hasShifts),
  );
  const isCommon = COMMON.includes(field.value);

  function choose(recurrence: Recurrence): void {
    if (reminder.value === USUAL_REMINDER[field.value])
      reminder.onChange(USUAL_REMINDER[recurrence]);
    field.onChange(recurrence);
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <Tabs
        testID="field-recurrence"
        options={[...COMMON.map(option), { value: 'other', label: t('inspections:editor.other') }]}
        value={isCommon ? field.value : 'other'}
        onChange={(tab) => (tab === 'other' ? isCommon && choose('hourly') : choose(tab))}
      />
      {isCommon ? null : (
        <Picker
          testID="field-other-recurrence"
          label={label}
          options={others.map(option)}
          value={field.value}
          onChange={(chosen) => chosen && choose(chosen)}
        />
      )}
    </Field>
  );
}

function HourlyFields({ control }: ScheduleProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <>
      <NumberPicker
        control={control}
        name="everyHours"
        label={t('inspections:field.everyHours')}
        hint={t('inspections:editor.hourlyHint')}
        numbers={upTo(12)}
        labelOf={(hours) => describeMinutes(hours * 60)[language]}
      />
      <View className="flex-row gap-3">
        {(['fromTime', 'untilTime'] as const).map((name) => (
          <DateField
            key={name}
            {...{ control, name }}
            mode="time"
            className="flex-1"
            label={t(`inspections:field.${name}`)}
          />
        ))}
      </View>
    </>
  );
}

function ShiftsField({ control }: ScheduleProps): ReactNode {
  const { t } = useTranslation();
  const shifts = useRoster().data?.shifts ?? [];
  return (
    <ChoiceField
      multiple
      inline
      control={control}
      name="shiftIds"
      label={t('shifts:times.title')}
      hint={t('inspections:editor.shiftsHint')}
      options={shifts.map(({ id, name, from, to }) => ({
        value: id,
        label: name,
        detail: `${from}–${to}`,
      }))}
    />
  );
}

function MonthFields({ control, months }: ScheduleProps & { months: number }): ReactNode {
  const { t } = useTranslation();
  const clamps = [29, 30].includes(useWatch({ control, name: 'dueDayOfMonth' }));
  return (
    <>
      {months > 1 ? (
        <NumberPicker
          control={control}
          name="dueMonth"
          label={t('inspections:field.dueMonth')}
          numbers={upTo(months)}
          most={months}
          labelOf={(month) =>
            t(`inspections:editor.${months === 12 ? 'month' : 'nthMonth'}`, { month })
          }
        />
      ) : null}
      <NumberPicker
        control={control}
        name="dueDayOfMonth"
        testID="field-due-day"
        label={t('inspections:field.dueDay')}
        hint={clamps ? t('inspections:editor.shortMonth') : undefined}
        numbers={upTo(31)}
        labelOf={(day) =>
          day === 31 ? t('inspections:editor.lastDay') : t('inspections:editor.dayOfMonth', { day })
        }
      />
    </>
  );
}

/** What only the chosen recurrence asks for. */
function PeriodFields({ control }: ScheduleProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const recurrence = useWatch({ control, name: 'recurrence' });
  const months = MONTHS_IN[recurrence];
  if (months) return <MonthFields {...{ control, months }} />;
  switch (recurrence) {
    case 'hourly':
      return <HourlyFields control={control} />;
    case 'shift':
      return <ShiftsField control={control} />;
    case 'weekdays':
      return (
        <WeekdaysField control={control} name="weekdays" label={t('inspections:field.weekdays')} />
      );
    case 'weekly':
      return (
        <NumberPicker
          control={control}
          name="dueWeekday"
          testID="field-due-day"
          label={t('inspections:field.dueDay')}
          numbers={upTo(7)}
          labelOf={(day) => WEEKDAY_NAMES[day]?.[language] ?? ''}
        />
      );
    case 'once':
      return (
        <>
          <DateField
            optional
            control={control}
            name="startDate"
            label={t('inspections:field.startDate')}
          />
          <DateField control={control} name="dueDate" label={t('inspections:field.dueDay')} />
        </>
      );
    default:
      return null;
  }
}

/** Folded away until they are asked for or in use, so that the plain form stays short. */
function FurtherFields({ control }: ScheduleProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [unfolded, setUnfolded] = useState(false);
  const [recurrence, workingDaysOnly, windowMinutes] = useWatch({
    control,
    name: ['recurrence', 'workingDaysOnly', 'windowMinutes'],
  });
  if (!unfolded && (workingDaysOnly || windowMinutes !== SCHEDULE_DEFAULTS.windowMinutes))
    setUnfolded(true);
  const beforeDue = (minutes: number): string =>
    t('inspections:editor.beforeDue', { time: describeMinutes(minutes)[language] });
  if (!unfolded) {
    return (
      <Button
        testID="more-options"
        variant="ghost"
        label={t('inspections:editor.more')}
        onPress={() => setUnfolded(true)}
      />
    );
  }
  return (
    <>
      {recurrence === 'once' ? null : (
        <SwitchField
          control={control}
          name="workingDaysOnly"
          label={t('inspections:field.workingDaysOnly')}
          hint={t('inspections:editor.workingDaysHint')}
        />
      )}
      {workingDaysOnly && recurrence !== 'once' ? <MissingYearsWarning /> : null}
      <NumberPicker
        control={control}
        name="windowMinutes"
        label={t('inspections:field.windowMinutes')}
        noneLabel={t('inspections:editor.wholePeriod')}
        numbers={MINUTES}
        labelOf={beforeDue}
      />
      <NumberPicker
        control={control}
        name="remindMinutes"
        label={t('inspections:field.remindMinutes')}
        noneLabel={t('inspections:editor.noReminder')}
        numbers={MINUTES}
        labelOf={beforeDue}
      />
    </>
  );
}

/** `children` go at the foot of the card. */
export function ScheduleFields({
  control,
  children,
}: ScheduleProps & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const recurrence = useWatch({ control, name: 'recurrence' });
  return (
    <Card>
      <RecurrenceField control={control} />
      <PeriodFields key={recurrence} control={control} />
      <View className="flex-row gap-3">
        {WITHIN_A_DAY.includes(recurrence) ? null : (
          <DateField
            control={control}
            name="dueTime"
            mode="time"
            className="flex-1"
            label={t('inspections:field.dueTime')}
          />
        )}
        <TextField
          control={control}
          name="graceHours"
          kind="integer"
          className="flex-1"
          label={t('inspections:field.graceHours')}
          unit={t('inspections:editor.hours')}
        />
      </View>
      <FurtherFields control={control} />
      {children}
    </Card>
  );
}
