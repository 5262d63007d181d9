import { type Equipment, equipmentApi, serviceFields } from '@safety/domain/equipment/api';
import { DATE_NAMES } from '@safety/domain/equipment/dates';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/common/form-sheet';
import { ChoiceField } from '@/components/ui/choices';
import { DateField } from '@/components/ui/date-field';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';
import { useLanguage } from '@/lib/i18n';

import { useStatusOptions } from './use-status-options';

export function ServiceSheet({
  item,
  onClose,
}: {
  item: Equipment;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { id, nextInspectionDate, status, version } = item;
  const service = useApiMutation(equipmentApi.service);
  const values = useMemo(
    () => ({ nextInspectionDate, status, note: '' }),
    [nextInspectionDate, status],
  );
  const form = useEditForm(serviceFields, { defaultValues: values, values, version });
  const { control } = form;
  return (
    <FormSheet
      testID="service-sheet"
      title={t('equipment:service.title')}
      done={t('equipment:service.done')}
      form={form}
      save={(fields) => service.mutateAsync({ params: { id }, body: form.versioned(fields) })}
      onClose={onClose}
    >
      <DateField
        optional
        control={control}
        name="nextInspectionDate"
        label={DATE_NAMES.nextInspectionDate[useLanguage()]}
      />
      <ChoiceField
        inline
        control={control}
        name="status"
        label={t('equipment:field.status')}
        options={useStatusOptions()}
      />
      <TextField
        optional
        multiline
        control={control}
        name="note"
        label={t('equipment:field.note')}
        placeholder={t('equipment:service.noteExample')}
      />
    </FormSheet>
  );
}
