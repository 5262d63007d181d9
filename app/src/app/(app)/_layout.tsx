import { Stack, useNavigation, useUnstableGlobalHref } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { keepWantedLink, ToEntrance, useAdmitted } from '@/components/navigation/gate';
import { Sidebar } from '@/components/navigation/sidebar';
import { StackScreenFrame } from '@/components/navigation/stack-screen-frame';
import { useWide } from '@/hooks/use-wide';
import { selectScope, useSession } from '@/stores/session';

// A screen opened by a link still has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactNode {
  const wide = useWide();
  const admitted = useAdmitted();
  const scope = useSession(selectScope);
  const href = useUnstableGlobalHref();
  // Only a link that arrived from outside is kept: the next person on a shared phone starts at home.
  const [turnedAway] = useState(admitted ? null : href);
  useEffect(() => keepWantedLink(turnedAway), [turnedAway]);

  // This stack mounts after the router's first look at the state. Until it hears of a change, the
  // router would replace the browser's history entry on a push, and Back would leave the app.
  const navigation = useNavigation();
  useEffect(() => navigation.setParams(undefined), [navigation]);

  if (!admitted) return <ToEntrance />;
  return (
    <View key={scope} style={{ flex: 1, flexDirection: 'row' }}>
      {wide ? <Sidebar /> : null}
      <View style={{ flex: 1 }}>
        <Stack
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) => (
            <StackScreenFrame routeName={route.name}>{children}</StackScreenFrame>
          )}
        />
      </View>
    </View>
  );
}
