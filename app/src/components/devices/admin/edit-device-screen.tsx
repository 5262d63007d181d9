import { deviceApi } from '@safety/domain/devices/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/common/editor-screen';
import { useApi, useApiMutation } from '@/hooks/use-api';
import { useEditForm } from '@/hooks/use-edit-form';

import { DeviceFields } from './device-fields';
import { deviceForm } from './device-form';

export function EditDeviceScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const params = { id };
  const query = useApi(deviceApi.get, { params });
  const device = query.data;
  const form = useEditForm(deviceForm, {
    values: device && {
      name: device.name,
      kind: device.kind,
      areaId: device.areaId,
      area: device.areaId ? '' : device.area,
      cameraUrl: '',
      thresholds: device.thresholds,
      staleAfterMinutes: device.staleAfterMinutes,
    },
    version: device?.version,
  });
  const { mutateAsync } = useApiMutation(deviceApi.edit);
  return (
    <EditorScreen
      title={t('devices:form.edit')}
      form={form}
      query={query}
      save={(body) => mutateAsync({ params, body: form.versioned(body) })}
    >
      <DeviceFields control={form.control} device={device} />
    </EditorScreen>
  );
}
