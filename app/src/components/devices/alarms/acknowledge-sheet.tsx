import { alarmApi } from '@safety/domain/devices/alarm-api';
import { outcomeClears } from '@safety/domain/devices/alarm-rules';
import { OUTCOME_NAMES } from '@safety/domain/devices/model';
import type { Alarm } from '@safety/domain/devices/views';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/common/form-sheet';
import { Banner } from '@/components/ui/banner';
import { ChoiceField } from '@/components/ui/choices';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';
import { useLanguage } from '@/lib/i18n';

const { body: fields } = alarmApi.acknowledge;

export function AcknowledgeSheet({
  alarm,
  onClose,
}: {
  alarm: Alarm;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useZodForm(fields, {
    banner: true,
    defaultValues: { outcome: undefined, note: '' },
  });
  const { mutateAsync } = useApiMutation(alarmApi.acknowledge);
  const outcome = useWatch({ control: form.control, name: 'outcome' });
  const options = fields.shape.outcome.options
    .filter((value) => value !== 'checking' || !alarm.outcome)
    .map((value) => ({ value, label: OUTCOME_NAMES[value][language] }));
  return (
    <FormSheet
      testID="acknowledge-sheet"
      title={t(alarm.outcome ? 'devices:alarm.conclude' : 'devices:alarm.acknowledge')}
      done={t('devices:alarm.acknowledged')}
      form={form}
      save={(body) => mutateAsync({ params: { id: alarm.id }, body })}
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="outcome"
        label={t('devices:alarm.outcome')}
        options={options}
      />
      {outcomeClears(alarm, outcome ?? 'checking') ? (
        <Banner tone="warning" message={t('devices:alarm.clear.withOutcome')} />
      ) : null}
      <TextField
        multiline
        optional
        control={form.control}
        name="note"
        label={t('devices:alarm.note')}
      />
    </FormSheet>
  );
}
