import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { IconButton } from './button';
import { Field } from './field';
import { Text } from './text';
import { toast } from './toast';

const MONOSPACE = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

interface CopyableProps {
  label: string;
  text: string;
  hint?: string;
  testID: string;
}

export function Copyable({ label, text, hint, testID }: CopyableProps): ReactNode {
  const { t } = useTranslation();

  async function copy(): Promise<void> {
    if (await setStringAsync(text)) toast.success(t('common:copy.done'));
    else toast.error(t('common:copy.failed'));
  }

  return (
    <Field label={label} hint={hint}>
      <View className="flex-row items-center rounded-lg bg-inset pl-3">
        <Text selectable testID={testID} className="min-w-0 flex-1 py-3 text-xs" style={MONOSPACE}>
          {text}
        </Text>
        <IconButton
          icon={Copy}
          size={18}
          label={t('common:copy.label', { label })}
          onPress={copy}
        />
      </View>
    </Field>
  );
}
