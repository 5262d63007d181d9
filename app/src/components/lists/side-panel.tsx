import { type Href, router, useIsFocused } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenFrameProvider } from '@/components/common/screen';
import { IconButton } from '@/components/ui/button';
import { takeBackPress } from '@/lib/navigation/back-press';

const close = (): void => router.setParams({ open: undefined });

interface SidePanelProps {
  /** The same thing on a screen of its own. */
  href?: Href;
  children: ReactNode;
}

/** Holds a whole screen beside a table. Escape closes it. */
export function SidePanel({ href, children }: SidePanelProps): ReactNode {
  const { t } = useTranslation();
  const focused = useIsFocused();
  useEffect(() => (focused ? takeBackPress(close) : undefined), [focused]);
  const trailing = (
    <>
      {href ? (
        <IconButton
          testID="side-expand"
          icon={Maximize2}
          size={18}
          label={t('lists:expand')}
          onPress={() => router.push(href)}
        />
      ) : null}
      <IconButton testID="side-close" icon={X} label={t('common:close')} onPress={close} />
    </>
  );
  return (
    <View
      testID="side-panel"
      role="complementary"
      className="w-2/5 min-w-96 max-w-130 border-l border-hairline"
    >
      <ScreenFrameProvider value={{ leading: null, trailing, atSide: true }}>
        {children}
      </ScreenFrameProvider>
    </View>
  );
}
