import { exampleCommands } from '@safety/domain/devices/examples';
import type { KeyedDevice } from '@safety/domain/devices/views';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Copyable } from '@/components/ui/copyable';
import { Text } from '@/components/ui/text';

export function IssuedKey({ device }: { device: KeyedDevice }): ReactNode {
  const { t } = useTranslation();
  const { heartbeat, alarm, mqtt } = exampleCommands(device);
  const isCamera = device.kind === 'camera';
  return (
    <>
      <Banner
        tone={isCamera ? 'info' : 'warning'}
        message={t(isCamera ? 'devices:key.cameraNeedsNone' : 'devices:key.once')}
      />
      <Copyable testID="device-key" label={t('devices:key.title')} text={device.key} />
      {isCamera ? null : (
        <Copyable
          testID="curl-heartbeat"
          label={t('devices:key.heartbeat')}
          hint={t('devices:key.heartbeatHint')}
          text={heartbeat}
        />
      )}
      {mqtt && !isCamera ? (
        <Copyable testID="mqtt-heartbeat" label={t('devices:key.mqtt')} text={mqtt} />
      ) : null}
      <Copyable
        testID="curl-alarm"
        label={t('devices:key.alarm')}
        hint={t('devices:key.alarmHint')}
        text={alarm}
      />
      {mqtt || isCamera ? null : <Text variant="meta">{t('devices:key.mqttOff')}</Text>}
    </>
  );
}
