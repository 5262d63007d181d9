import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { SetupSteps } from '@/components/admin/setup-steps';
import { ChannelWarning } from '@/components/channels/channel-warning';
import { ScreenFrameProvider } from '@/components/common/screen';
import { Bell } from '@/components/inbox/bell';
import { NotificationsWarning } from '@/components/inbox/notifications-warning';
import { MenuButton } from '@/components/navigation/menu-button';
import { TabBar } from '@/components/navigation/tab-bar';
import { OutboxBanner } from '@/components/outbox/outbox-banner';
import { useWide } from '@/hooks/use-wide';

export const unstable_settings = { anchor: 'tasks' };

const BANNERS = (
  <>
    <OutboxBanner />
    <NotificationsWarning />
    <SetupSteps />
    <ChannelWarning />
  </>
);

export default function TabsLayout(): ReactNode {
  const wide = useWide();
  return (
    <ScreenFrameProvider
      value={{
        leading: wide ? null : <MenuButton />,
        trailing: <Bell />,
        banners: BANNERS,
        aboveTabBar: !wide,
      }}
    >
      <Tabs screenOptions={{ headerShown: false }} tabBar={() => (wide ? null : <TabBar />)} />
    </ScreenFrameProvider>
  );
}
