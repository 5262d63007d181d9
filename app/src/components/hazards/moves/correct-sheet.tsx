import { withMessage } from '@safety/domain/common/validation';
import { hazardApi } from '@safety/domain/hazards/api';
import { hazardFields } from '@safety/domain/hazards/events';
import { categoryName } from '@safety/domain/organisations/categories';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AreaField } from '@/components/people/area-field';
import { DepartmentField } from '@/components/people/department-field';
import { PickerField } from '@/components/ui/picker';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useStructure } from '@/hooks/use-structure';
import { useZodForm } from '@/hooks/use-zod-form';
import { useLanguage } from '@/lib/i18n';

import { type MoveProps, MoveSheet } from './move-sheet';

const correction = hazardApi.correct.body.refine(
  ({ areaId, area }) => Boolean(areaId || area),
  withMessage({ zh: '请填写此项', en: 'This is required' }, ['area']),
);

export function CorrectSheet(props: MoveProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title, category, areaId, area, departmentId, documentNumber } = props.hazard;
  const { areas, categories = [] } = useStructure().data ?? {};
  const form = useZodForm(correction, {
    banner: true,
    defaultValues: {
      ...{ title, category, areaId, area, departmentId },
      documentNumber: documentNumber ?? undefined,
      reason: '',
    },
  });
  const { control, setValue, subscribe } = form;
  const { dirtyFields: dirty } = form.formState;
  const chosenAreaId = useWatch({ control, name: 'areaId' });
  const { mutateAsync } = useApiMutation(hazardApi.correct);

  useEffect(
    () =>
      subscribe({
        name: 'areaId',
        formState: { values: true },
        callback({ name, values }) {
          const chosen = name === 'areaId' && areas?.find(({ id }) => id === values.areaId);
          if (chosen) setValue('departmentId', chosen.departmentId, { shouldDirty: true });
        },
      }),
    [areas, setValue, subscribe],
  );

  return (
    <MoveSheet
      {...props}
      move="correct"
      form={form}
      // Only what was changed here is sent, so that a colleague's correction is not undone.
      send={({ params, body: { version, reason, ...typed } }) => {
        const place = { areaId: typed.areaId, area: typed.area, departmentId: typed.departmentId };
        const changes = {
          ...(dirty.title && { title: typed.title }),
          ...(dirty.category && { category: typed.category }),
          ...(dirty.documentNumber && { documentNumber: typed.documentNumber }),
          ...((dirty.areaId || dirty.area || dirty.departmentId) && place),
        };
        return mutateAsync({ params, body: { ...changes, version, reason } });
      }}
    >
      <TextField control={control} name="title" label={t('hazards:field.title')} />
      <PickerField
        control={control}
        name="category"
        label={t('hazards:field.category')}
        options={[...new Set([...categories, category])].map((value) => ({
          value,
          label: categoryName(value)[language],
        }))}
      />
      <AreaField
        control={control}
        name="areaId"
        label={t('hazards:field.area')}
        noneLabel={t('hazards:report.notListed')}
      />
      {chosenAreaId ? null : (
        <TextField control={control} name="area" label={t('hazards:field.place')} />
      )}
      <DepartmentField
        control={control}
        name="departmentId"
        label={t('hazards:field.department')}
      />
      {documentNumber ? (
        <TextField
          control={control}
          name="documentNumber"
          label={hazardFields.documentNumber[language]}
        />
      ) : null}
      <TextField
        multiline
        control={control}
        name="reason"
        label={t('hazards:field.reason')}
        hint={t('hazards:move.correct.hint')}
      />
    </MoveSheet>
  );
}
