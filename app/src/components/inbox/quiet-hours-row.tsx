import { type QuietHoursAnswer, routingApi } from '@safety/domain/alerts/routing-api';
import Moon from 'lucide-react-native/icons/moon';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/common/form-footer';
import { DateField } from '@/components/ui/date-field';
import { Row } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { SwitchField } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';

function QuietHoursSheet({
  version,
  onClose,
  ...values
}: QuietHoursAnswer & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useEditForm(routingApi.setQuietHours.body, { values, version });
  const { control, formState } = form;
  const enabled = useWatch({ control, name: 'enabled' });
  const set = useApiMutation(routingApi.setQuietHours);
  const save = form.submit(async (body) => {
    await set.mutateAsync({ body: form.versioned(body) });
    toast.success(t('common:saved'));
    onClose();
  });
  return (
    <Sheet
      open
      testID="quiet-hours-sheet"
      onClose={onClose}
      title={t('inbox:quietHours.title')}
      dirty={formState.isDirty}
      footer={
        <FormFooter
          notice={formState.errors.root?.message}
          loading={set.isPending}
          onSubmit={save}
        />
      }
    >
      <SwitchField control={control} name="enabled" label={t('inbox:quietHours.enabled')} />
      {enabled ? (
        <>
          <DateField control={control} name="from" mode="time" label={t('inbox:quietHours.from')} />
          <DateField control={control} name="to" mode="time" label={t('inbox:quietHours.to')} />
        </>
      ) : null}
      <Text variant="secondary">{t('inbox:quietHours.note')}</Text>
    </Sheet>
  );
}

export function QuietHoursRow(): ReactNode {
  const { t } = useTranslation();
  const { data } = useApi(routingApi.quietHours);
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Row
        testID="quiet-hours"
        icon={Moon}
        label={t('inbox:quietHours.title')}
        value={
          data ? (data.enabled ? `${data.from} – ${data.to}` : t('inbox:quietHours.off')) : null
        }
        onPress={() => setEditing(true)}
      />
      {editing && data ? <QuietHoursSheet {...data} onClose={() => setEditing(false)} /> : null}
    </>
  );
}
