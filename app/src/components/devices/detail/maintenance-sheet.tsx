import { deviceApi } from '@safety/domain/devices/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/common/form-sheet';
import { ChoiceField } from '@/components/ui/choices';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';

const MINUTES = ['60', '240', '1440', '10080'] as const;
const fields = deviceApi.startMaintenance.body.extend({
  minutes: z.enum(MINUTES).transform(Number),
});

export function MaintenanceSheet({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(fields, { banner: true, defaultValues: { minutes: '60', reason: '' } });
  const { mutateAsync } = useApiMutation(deviceApi.startMaintenance);
  return (
    <FormSheet
      testID="maintenance-sheet"
      title={t('devices:maintenance.start')}
      done={t('devices:maintenance.started')}
      form={form}
      save={(body) => mutateAsync({ params: { id }, body })}
      onClose={onClose}
    >
      <Text variant="secondary">{t('devices:maintenance.explanation')}</Text>
      <ChoiceField
        inline
        control={form.control}
        name="minutes"
        label={t('devices:maintenance.length')}
        options={MINUTES.map((value) => ({ value, label: t(`devices:maintenance.for${value}`) }))}
      />
      <TextField control={form.control} name="reason" label={t('devices:maintenance.reason')} />
    </FormSheet>
  );
}
