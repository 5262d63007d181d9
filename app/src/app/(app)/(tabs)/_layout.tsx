import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { ScreenSurroundings } from '@/components/common/screen';
import { MenuButton } from '@/components/navigation/menu-button';
import { TabBar } from '@/components/navigation/tab-bar';
import { useWide } from '@/hooks/use-wide';

export const unstable_settings = { anchor: 'tasks' };

/** `trailing` (the header's right end) and `banners` given here appear on every tab. */
export default function TabsLayout(): ReactNode {
  const wide = useWide();
  return (
    <ScreenSurroundings value={{ leading: wide ? null : <MenuButton />, aboveTabBar: !wide }}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={() => (wide ? null : <TabBar />)} />
    </ScreenSurroundings>
  );
}
