import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LANGUAGE_NAMES } from '@/components/common/language-names';
import { Logo } from '@/components/common/logo';
import { Screen } from '@/components/common/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/lib/i18n';
import { usePreferences } from '@/stores/preferences';

interface EntranceProps {
  title: string;
  subtitle: string;
  testID: string;
  children: ReactNode;
}

/** The frame of every screen that comes before an organisation is entered. */
export function Entrance({ title, subtitle, testID, children }: EntranceProps): ReactNode {
  const other = useLanguage() === 'zh' ? 'en' : 'zh';
  const setLanguage = usePreferences((preferences) => preferences.setLanguage);
  return (
    <Screen testID={testID} width="full" className="gap-0 pt-1">
      <Button
        testID="switch-language"
        variant="ghost"
        icon={Languages}
        className="self-end"
        label={LANGUAGE_NAMES[other]}
        onPress={() => setLanguage(other)}
      />
      <View className="w-full max-w-dialog grow justify-center gap-4 self-center px-2 pb-8">
        <View className="items-center gap-1.5 pb-3">
          <Logo />
          <Text role="heading" variant="display" className="mt-3 text-center">
            {title}
          </Text>
          <Text className="text-center text-muted">{subtitle}</Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}

export function Failure({ message }: { message: string | null }): ReactNode {
  return message ? <Banner testID="form-failure" tone="error" message={message} /> : null;
}

/** Clears the stack, so that Back cannot reach a screen of the previous organisation. */
export function goHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}
