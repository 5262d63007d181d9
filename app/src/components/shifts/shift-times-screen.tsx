import { shiftApi } from '@safety/domain/shifts/api';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EditorScreen } from '@/components/common/editor-screen';
import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DateField } from '@/components/ui/date-field';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';

import { useRoster } from './use-roster';

const PRESETS = {
  two: [
    ['day', '08:00', '20:00'],
    ['night', '20:00', '08:00'],
  ],
  three: [
    ['early', '08:00', '16:00'],
    ['late', '16:00', '00:00'],
    ['night', '00:00', '08:00'],
  ],
} as const;

export function ShiftTimesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useRoster();
  const save = useApiMutation(shiftApi.setShifts);
  const form = useEditForm(shiftApi.setShifts.body, {
    values: { shifts: query.data?.shifts ?? [] },
    version: query.data?.version,
  });
  const { control, formState } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'shifts', keyName: 'key' });
  const shifts = useWatch({ control, name: 'shifts' });
  const refusal = formState.errors.shifts?.message ?? formState.errors.shifts?.root?.message;
  const nextStart = shifts.at(-1)?.to ?? '08:00';
  const endsNextDay = (index: number): boolean => {
    const { from, to } = shifts[index] ?? {};
    return !!from && !!to && to <= from;
  };

  const presets = (['two', 'three'] as const).map((preset) => (
    <Button
      key={preset}
      testID={`preset-${preset}`}
      variant="outline"
      label={t(`shifts:times.${preset}`)}
      onPress={() =>
        append(
          PRESETS[preset].map(([name, from, to]) => ({
            name: t(`shifts:times.${name}`),
            from,
            to,
          })),
          { shouldFocus: false },
        )
      }
    />
  ));

  return (
    <EditorScreen
      title={t('shifts:times.title')}
      form={form}
      query={query}
      save={(body) => save.mutateAsync({ body: form.versioned(body) })}
    >
      {fields.map(({ key }, index) => (
        <Card key={key} testID="shift">
          <View className="flex-row items-end gap-2">
            <TextField
              control={control}
              name={`shifts.${index}.name`}
              className="flex-1"
              label={t('shifts:name')}
            />
            <IconButton
              icon={Trash}
              color="muted"
              label={t('shifts:times.remove', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </View>
          <View className="flex-row gap-3">
            <DateField
              control={control}
              name={`shifts.${index}.from`}
              mode="time"
              className="flex-1"
              label={t('shifts:times.from')}
            />
            <DateField
              control={control}
              name={`shifts.${index}.to`}
              mode="time"
              className="flex-1"
              label={t(endsNextDay(index) ? 'shifts:times.toNextDay' : 'shifts:times.to')}
            />
          </View>
        </Card>
      ))}
      {refusal ? <Banner tone="error" message={refusal} /> : null}
      {fields.length === 0 ? presets : null}
      <Button
        testID="add-shift"
        variant="outline"
        icon={Plus}
        label={t('shifts:times.add')}
        onPress={() => append({ name: '', from: nextStart, to: nextStart })}
      />
    </EditorScreen>
  );
}
