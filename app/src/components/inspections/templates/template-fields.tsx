import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AreaField } from '@/components/people/area-field';
import { DepartmentField } from '@/components/people/department-field';
import { Card } from '@/components/ui/card';
import { SwitchField } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useStructure } from '@/hooks/use-structure';

import { AssignmentFields } from './assignment-fields';
import { ChecklistFields } from './checklist-fields';
import { scheduleOf, type TemplateFormProps } from './form-props';
import { ProofFields } from './proof-fields';
import { ScheduleFields } from './schedule-fields';

const AS_TYPED = { shouldDirty: true, shouldValidate: true };

function PlaceFields({ form }: TemplateFormProps): ReactNode {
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
      <AssignmentFields {...scheduleOf(form)} />
    </Card>
  );
}

/** `children` go beneath the switch that pauses it. */
export function TemplateFields({
  form,
  children,
}: TemplateFormProps & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChecklistFields form={form} />
      <PlaceFields form={form} />
      <ScheduleFields {...scheduleOf(form)}>
        <SwitchField
          control={form.control}
          name="active"
          label={t('inspections:field.active')}
          hint={t('inspections:editor.activeHint')}
        />
        {children}
      </ScheduleFields>
      <ProofFields control={form.control} name="requires" />
      {/* The field at fault may be scrolled out of sight. */}
      {Object.keys(form.formState.errors).length > 0 ? (
        <Text variant="secondary" className="text-error">
          {t('inspections:editor.incomplete')}
        </Text>
      ) : null}
    </>
  );
}
