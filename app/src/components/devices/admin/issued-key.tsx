import { exampleCommands } from '@safety/domain/devices/examples';
import type { KeyedDevice } from '@safety/domain/devices/views';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';

const MONOSPACE = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

interface CopyableProps {
  label: string;
  text: string;
  hint?: string;
  testID: string;
}

function Copyable({ label, text, hint, testID }: CopyableProps): ReactNode {
  const { t } = useTranslation();

  async function copy(): Promise<void> {
    if (await setStringAsync(text)) toast.success(t('devices:key.copied'));
    else toast.error(t('devices:key.copyFailed'));
  }

  return (
    <Field label={label} hint={hint}>
      <View className="flex-row items-center rounded-lg bg-inset pl-3">
        <Text selectable testID={testID} className="min-w-0 flex-1 py-3 text-xs" style={MONOSPACE}>
          {text}
        </Text>
        <IconButton icon={Copy} size={18} label={t('devices:key.copy', { label })} onPress={copy} />
      </View>
    </Field>
  );
}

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
