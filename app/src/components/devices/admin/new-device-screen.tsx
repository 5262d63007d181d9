import { deviceApi } from '@safety/domain/devices/api';
import { DEFAULT_STALE_AFTER_MINUTES } from '@safety/domain/devices/model';
import type { KeyedDevice } from '@safety/domain/devices/views';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/common/form-footer';
import { Screen } from '@/components/common/screen';
import { useLeaveGuard } from '@/components/common/use-leave-guard';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { useZodForm } from '@/hooks/use-zod-form';

import { DeviceStatus } from '../device-status';
import { usePolling } from '../use-polling';
import { DeviceFields } from './device-fields';
import { type DeviceDraft, deviceForm } from './device-form';
import { IssuedKey } from './issued-key';

const BLANK: DeviceDraft = {
  name: '',
  area: '',
  kind: 'sensor',
  cameraUrl: '',
  thresholds: [],
  staleAfterMinutes: DEFAULT_STALE_AFTER_MINUTES,
};

/** Polls the new device, so that the installer sees it come online. */
function Connecting({ device }: { device: KeyedDevice }): ReactNode {
  const { t } = useTranslation();
  const now = useApi(deviceApi.get, { params: { id: device.id }, ...usePolling(2) }).data;
  const status = now?.lastSeen ? (
    <DeviceStatus device={now} />
  ) : (
    <Badge label={t('devices:key.listening')} />
  );
  return (
    <Card title={device.name} action={status}>
      <IssuedKey device={device} />
    </Card>
  );
}

export function NewDeviceScreen(): ReactNode {
  const { t } = useTranslation();
  const register = useApiMutation(deviceApi.register);
  const form = useZodForm(deviceForm, { defaultValues: BLANK });
  const device = register.data;
  useLeaveGuard(form.formState.isDirty && !device);

  const footer = device ? (
    <Button
      testID="key-done"
      label={t('common:done')}
      onPress={() => router.replace(`/devices/${device.id}`)}
    />
  ) : (
    <FormFooter
      submitLabel={t('devices:form.register')}
      loading={register.isPending}
      onSubmit={form.submit((body) => register.mutateAsync({ body }))}
    />
  );
  return (
    <Screen key={device?.id} title={t('devices:form.add')} width="form" footer={footer}>
      {device ? <Connecting device={device} /> : <DeviceFields control={form.control} />}
    </Screen>
  );
}
