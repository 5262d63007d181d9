import { checkPointsAsText, checkPointsFrom } from '@safety/domain/inspections/check-points';
import { type Starter, STARTERS } from '@safety/domain/inspections/starters';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AreaField } from '@/components/people/area-field';
import { DepartmentField } from '@/components/people/department-field';
import { PersonField } from '@/components/people/person-field';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useStructure } from '@/hooks/use-structure';
import { useLanguage } from '@/lib/i18n';

import type { TemplateFormProps } from './form-props';
import { ScheduleFields } from './schedule-fields';

const AS_TYPED = { shouldDirty: true, shouldValidate: true };

function ChecklistFields({ form }: TemplateFormProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, setValue, getValues } = form;
  const points = checkPointsFrom(useWatch({ control, name: 'checkPoints' }) ?? '');

  /** Adds to what has been typed, and replaces none of it. */
  function add({ title, checkPoints }: Starter): void {
    const all = new Set([...points, ...checkPoints.map((point) => point[language])]);
    setValue('checkPoints', checkPointsAsText([...all]), AS_TYPED);
    if (!getValues('title')) setValue('title', title[language], AS_TYPED);
  }

  return (
    <Card>
      <TextField control={control} name="title" label={t('inspections:field.title')} />
      <TextField
        multiline
        control={control}
        name="checkPoints"
        style={{ minHeight: 200 }}
        label={t('inspections:field.checkPoints')}
        placeholder={t('inspections:editor.pointsPlaceholder')}
        hint={t('inspections:editor.pointsHint', { number: points.length })}
      />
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
    </Card>
  );
}

function AssignmentFields({ form }: TemplateFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, setValue, clearErrors, subscribe } = form;
  const areas = useStructure().data?.areas;
  const areaId = useWatch({ control, name: 'areaId' });

  // Picking an area suggests its department, which can then be changed.
  useEffect(
    () =>
      subscribe({
        name: 'areaId',
        formState: { values: true },
        callback({ values, type }) {
          const area = areas?.find(({ id }) => id === values.areaId);
          if (!area || type !== 'change') return;
          clearErrors('area');
          setValue('departmentId', area.departmentId, AS_TYPED);
        },
      }),
    [areas, setValue, clearErrors, subscribe],
  );

  return (
    <Card>
      <AreaField
        control={control}
        name="areaId"
        label={t('inspections:field.areaId')}
        placeholder={t('common:choose')}
        noneLabel={t('inspections:editor.notListed')}
      />
      {areaId ? null : (
        <TextField control={control} name="area" label={t('inspections:editor.placeInstead')} />
      )}
      <DepartmentField
        control={control}
        name="departmentId"
        label={t('inspections:field.departmentId')}
        hint={areas?.length === 0 ? t('inspections:editor.noDepartments') : undefined}
      />
      <PersonField
        control={control}
        name="assigneeId"
        label={t('inspections:field.assigneeId')}
        offer={({ assignable }) => assignable}
      />
    </Card>
  );
}

export function TemplateFields({ form }: TemplateFormProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChecklistFields form={form} />
      <AssignmentFields form={form} />
      <ScheduleFields form={form} />
      {/* The field at fault may be scrolled out of sight. */}
      {Object.keys(form.formState.errors).length > 0 ? (
        <Text variant="secondary" className="text-error">
          {t('inspections:editor.incomplete')}
        </Text>
      ) : null}
    </>
  );
}
