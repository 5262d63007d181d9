import { deviceApi } from '@safety/domain/devices/api';
import type { Device } from '@safety/domain/devices/views';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { messageOf } from '@/api/errors';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { Row, Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { toast } from '@/components/ui/toast';
import { useApiMutation } from '@/hooks/use-api';
import { useCan } from '@/hooks/use-membership';

import { IssuedKey } from '../admin/issued-key';
import { MaintenanceSheet } from './maintenance-sheet';

const toastOnError = { onError: (error: Error): void => toast.error(messageOf(error)) };

export function DeviceActions({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const { id, name, maintenance } = device;
  const manager = useCan('device.manage');
  const [silencing, setSilencing] = useState(false);
  const endMaintenance = useApiMutation(deviceApi.endMaintenance);
  const replaceKey = useApiMutation(deviceApi.replaceKey);
  const retire = useApiMutation(deviceApi.retire);
  const request = { params: { id }, body: {} };

  const agreed = (deed: 'replaceKey' | 'retire'): Promise<boolean> =>
    confirm({
      title: t(`devices:${deed}.question`, { name }),
      message: t(`devices:${deed}.consequence`),
      confirmLabel: t(`devices:${deed}.action`),
      danger: true,
    });

  return (
    <>
      <Section>
        <Row
          testID="maintenance"
          icon={Wrench}
          label={t(maintenance ? 'devices:maintenance.end' : 'devices:maintenance.start')}
          onPress={() =>
            maintenance ? endMaintenance.mutate(request, toastOnError) : setSilencing(true)
          }
        />
        {manager ? (
          <Row
            testID="edit-device"
            icon={Pencil}
            label={t('devices:form.edit')}
            onPress={() => router.push(`/devices/${id}/edit`)}
          />
        ) : null}
        {manager ? (
          <Row
            testID="replace-key"
            icon={KeyRound}
            label={t('devices:replaceKey.action')}
            onPress={async () =>
              (await agreed('replaceKey')) && replaceKey.mutate(request, toastOnError)
            }
          />
        ) : null}
        {manager ? (
          <Row
            danger
            testID="retire-device"
            icon={Archive}
            label={t('devices:retire.action')}
            onPress={async () => (await agreed('retire')) && retire.mutate(request, toastOnError)}
          />
        ) : null}
      </Section>
      {silencing ? <MaintenanceSheet id={id} onClose={() => setSilencing(false)} /> : null}
      {replaceKey.data ? (
        <Sheet
          open
          title={t('devices:key.title')}
          onClose={replaceKey.reset}
          footer={<Button testID="key-done" label={t('common:done')} onPress={replaceKey.reset} />}
        >
          <IssuedKey device={replaceKey.data} />
        </Sheet>
      ) : null}
    </>
  );
}
