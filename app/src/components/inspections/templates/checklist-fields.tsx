import { checklistApi } from '@safety/domain/checklists/api';
import { checkPointsAsText, checkPointsFrom } from '@safety/domain/checklists/lines';
import { type Starter, STARTERS } from '@safety/domain/inspections/starters';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { PickerField } from '@/components/ui/picker';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useApi, useApiList } from '@/hooks/use-api';
import { useLanguage } from '@/lib/i18n';

import { EquipmentField } from './equipment-field';
import type { TemplateFormProps } from './form-props';

const AS_TYPED = { shouldDirty: true, shouldValidate: true };

function TypedLines({ form }: TemplateFormProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, setValue, getValues } = form;
  const typed = useWatch({ control, name: 'checkPoints' }) ?? '';
  const points = checkPointsFrom(typed);
  const saved = checkPointsAsText(points);
  const lines = typed.split('\n').flatMap((line) => line.trim() || []);
  const isAsTyped = [saved, points.join('\n')].includes(lines.join('\n'));

  /** Adds to what has been typed, and replaces none of it. */
  function add({ title, checkPoints }: Starter): void {
    const all = new Set([...points, ...checkPoints.map((point) => point[language])]);
    setValue('checkPoints', checkPointsAsText([...all]), AS_TYPED);
    if (!getValues('title')) setValue('title', title[language], AS_TYPED);
  }

  return (
    <>
      <TextField
        multiline
        control={control}
        name="checkPoints"
        style={{ minHeight: 200 }}
        label={t('inspections:field.checkPoints')}
        placeholder={t('inspections:editor.pointsPlaceholder')}
        hint={t('checklists:template.linesHint', { number: points.length })}
      />
      {isAsTyped ? null : (
        <Field label={t('checklists:template.savedAs')}>
          <Text testID="points-preview" variant="secondary" className="rounded-lg bg-inset p-3">
            {saved}
          </Text>
        </Field>
      )}
      <Field label={t('inspections:editor.starters')}>
        <View className="flex-row flex-wrap gap-x-2">
          {(Object.keys(STARTERS) as (keyof typeof STARTERS)[]).map((name) => (
            <Pill
              key={name}
              testID={`starter-${name}`}
              icon={Plus}
              label={t(`inspections:starters.${name}`)}
              onPress={() => add(STARTERS[name])}
            />
          ))}
        </View>
      </Field>
    </>
  );
}

/** A template's title, and its points: typed lines, or a checklist once the library has one. */
export function ChecklistFields({ form }: TemplateFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, setValue, getValues, clearErrors } = form;
  const linked = useLocalSearchParams<{ checklistId?: string }>().checklistId;
  const id = useWatch({ control, name: 'checklistId' });
  const { items, loadMore } = useApiList(checklistApi.list, { query: { limit: 200 } });
  // It may have been archived since it was chosen, and then the list does not have it.
  const fetched = useApi(checklistApi.get, { params: { id: id ?? '' }, enabled: Boolean(id) }).data;
  const listed = items.find((checklist) => checklist.id === id);
  const library = listed || !fetched ? items : [fetched, ...items];
  const title = listed?.title;

  useEffect(loadMore);
  useEffect(() => {
    if (linked) setValue('checklistId', linked);
  }, [linked, setValue]);
  useEffect(() => {
    if (!title) return;
    clearErrors('checkPoints');
    if (!getValues('title')) setValue('title', title, { shouldValidate: true });
  }, [title, setValue, getValues, clearErrors]);

  return (
    <Card>
      <TextField control={control} name="title" label={t('inspections:field.title')} />
      {library.length > 0 ? (
        <PickerField
          control={control}
          name="checklistId"
          label={t('checklists:template.checklist')}
          noneLabel={t('checklists:template.typeLines')}
          placeholder={t('checklists:template.typeLines')}
          hint={id ? t('checklists:template.follows') : undefined}
          options={library.map((checklist) => ({
            value: checklist.id,
            label: checklist.title,
            detail: t('inspections:points', { number: checklist.pointCount }),
          }))}
        />
      ) : null}
      {id ? (
        <Button
          variant="ghost"
          className="-my-2 self-start px-0"
          label={t('checklists:template.open')}
          onPress={() => router.push(`/checklists/${id}`)}
        />
      ) : (
        <TypedLines form={form} />
      )}
      <EquipmentField control={control} name="equipmentType" />
    </Card>
  );
}
