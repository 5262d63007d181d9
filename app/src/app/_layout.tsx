import '../../global.css';

import { type ErrorBoundaryProps, Stack } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { EmptyState } from '@/components/common/states';
import { LiveAlerts } from '@/components/inbox/live-alerts';
import { DataProvider } from '@/components/providers/data-provider';
import { ThemeProvider } from '@/components/providers/theme-provider';
import { ConfirmHost } from '@/components/ui/confirm';
import { SheetProvider } from '@/components/ui/sheet';
import { ToastHost } from '@/components/ui/toast';
import { useLanguage } from '@/lib/i18n';
import { useSession } from '@/stores/session';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-page">
      <EmptyState
        icon={CircleAlert}
        title={t('navigation:crashed.title')}
        message={t('navigation:crashed.message')}
        action={{ label: t('common:retry'), onPress: retry }}
      />
    </View>
  );
}

export default function RootLayout(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const loading = useSession((session) => session.status === 'loading');

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.documentElement.lang = language === 'zh' ? 'zh-Hans' : language;
    document.title = t('common:appName');
  }, [language, t]);

  // No className here: on the app-wide wrapper it stops all native scrolling.
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <DataProvider>
            <SheetProvider>
              <Stack
                screenOptions={{ headerShown: false }}
                screenLayout={({ children }) => (loading ? <View /> : children)}
              />
            </SheetProvider>
            <LiveAlerts />
            <ConfirmHost />
            <ToastHost />
          </DataProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
