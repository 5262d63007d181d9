import { DEVICE_KINDS, KIND_NAMES } from '@safety/domain/devices/model';
import type { Device } from '@safety/domain/devices/views';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TestCameraButton } from '@/components/live/test-camera-button';
import { AreaField } from '@/components/people/area-field';
import { Card } from '@/components/ui/card';
import { ChoiceField } from '@/components/ui/choices';
import { TextField } from '@/components/ui/text-field';
import { useLanguage } from '@/lib/i18n';

import type { DeviceControl } from './device-form';
import { ThresholdFields } from './threshold-fields';

interface DeviceFieldsProps {
  control: DeviceControl;
  /** The device as it is saved, when it is being edited. */
  device?: Device;
}

export function DeviceFields({ control, device }: DeviceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [kind, areaId, cameraUrl] = useWatch({ control, name: ['kind', 'areaId', 'cameraUrl'] });
  return (
    <>
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('devices:form.name')}
          placeholder={t('devices:form.nameExample')}
        />
        <AreaField
          control={control}
          name="areaId"
          label={t('devices:form.area')}
          hint={areaId ? t('devices:form.areaHint') : undefined}
          placeholder={t('common:choose')}
          noneLabel={t('devices:form.notListed')}
        />
        {areaId ? null : (
          <TextField
            control={control}
            name="area"
            label={t('devices:form.place')}
            hint={t('devices:form.placeHint')}
          />
        )}
        <ChoiceField
          inline
          control={control}
          name="kind"
          label={t('devices:form.kind')}
          options={DEVICE_KINDS.map((value) => ({ value, label: KIND_NAMES[value][language] }))}
        />
      </Card>
      {kind === 'sensor' ? null : (
        <Card>
          <TextField
            control={control}
            name="cameraUrl"
            kind="url"
            autoComplete="off"
            label={t('devices:form.cameraUrl')}
            placeholder={t('devices:form.cameraExample')}
            hint={t(device?.camera ? 'devices:form.cameraKept' : 'devices:form.cameraHint')}
          />
          <TestCameraButton
            cameraUrl={cameraUrl ?? ''}
            deviceId={device?.camera ? device.id : undefined}
          />
        </Card>
      )}
      {kind === 'camera' ? null : (
        <ThresholdFields control={control} sent={device?.readings.map(({ type }) => type)} />
      )}
    </>
  );
}
