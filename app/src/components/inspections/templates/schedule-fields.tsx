import { RECURRENCE_NAMES, WEEKDAY_NAMES } from '@safety/domain/inspections/model';
import { RECURRENCES } from '@safety/domain/inspections/schedule';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { DateField } from '@/components/ui/date-field';
import { Field } from '@/components/ui/field';
import { Picker } from '@/components/ui/picker';
import { SwitchField } from '@/components/ui/switch';
import { Tabs } from '@/components/ui/tabs';
import { TextField } from '@/components/ui/text-field';
import { useLanguage } from '@/lib/i18n';

import type { TemplateFormProps } from './form-props';

function DueDayField({
  form: { control },
  name,
}: TemplateFormProps & { name: 'dueWeekday' | 'dueDayOfMonth' }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field } = useController({ control, name });
  const label = t('inspections:field.dueDay');
  const dates = Array.from({ length: 30 }, (_, index) =>
    t('inspections:editor.dayOfMonth', { day: index + 1 }),
  );
  const days =
    name === 'dueWeekday'
      ? Object.values(WEEKDAY_NAMES).map((weekday) => weekday[language])
      : [...dates, t('inspections:editor.lastDay')];
  const clamps = name === 'dueDayOfMonth' && [29, 30].includes(field.value);
  return (
    <Field label={label} hint={clamps ? t('inspections:editor.shortMonth') : undefined}>
      <Picker
        testID="field-due-day"
        label={label}
        options={days.map((day, index) => ({ value: String(index + 1), label: day }))}
        value={String(field.value)}
        onChange={(value) => field.onChange(Number(value))}
      />
    </Field>
  );
}

export function ScheduleFields({ form }: TemplateFormProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control } = form;
  const { field } = useController({ control, name: 'recurrence' });
  const recurrence = field.value;
  return (
    <Card>
      <Field label={t('inspections:field.recurrence')}>
        <Tabs
          testID="field-recurrence"
          options={RECURRENCES.map((value) => ({
            value,
            label: RECURRENCE_NAMES[value][language],
          }))}
          value={recurrence}
          onChange={field.onChange}
        />
      </Field>
      {recurrence === 'weekly' ? <DueDayField form={form} name="dueWeekday" /> : null}
      {recurrence === 'monthly' ? <DueDayField form={form} name="dueDayOfMonth" /> : null}
      <View className="flex-row gap-3">
        <DateField
          control={control}
          name="dueTime"
          mode="time"
          className="flex-1"
          label={t('inspections:field.dueTime')}
        />
        <TextField
          control={control}
          name="graceHours"
          kind="integer"
          className="flex-1"
          label={t('inspections:field.graceHours')}
          unit={t('inspections:editor.hours')}
        />
      </View>
      <SwitchField
        control={control}
        name="active"
        label={t('inspections:field.active')}
        hint={t('inspections:editor.activeHint')}
      />
    </Card>
  );
}
