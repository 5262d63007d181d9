import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenFrameProvider } from '@/components/common/screen';
import { EmptyState } from '@/components/common/states';
import { useMembership } from '@/hooks/use-membership';
import { useWide } from '@/hooks/use-wide';

import { destinationOf } from './destinations';

/** Wraps each stacked screen: turns away a link that the person may not follow. */
export function StackScreenFrame({
  routeName,
  children,
}: {
  routeName: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { verbs } = useMembership();
  const wide = useWide();
  const destination = destinationOf(routeName);
  const route = routeName.replace(/\/index$/, '');
  const itemVerb = route.endsWith('/[id]') ? destination?.itemVerb : undefined;
  const isAllowed = !destination || verbs.includes(itemVerb ?? destination.verb);
  // Beside the sidebar, its own destinations need no way back.
  const topLevel = destination?.place === 'drawer' && route === destination.name;

  return (
    <ScreenFrameProvider value={wide && topLevel ? { leading: null } : {}}>
      {isAllowed ? (
        children
      ) : (
        <Screen title={t(destination.name, { ns: 'navigation' })}>
          <EmptyState
            icon={Lock}
            title={t('navigation:forbidden.title')}
            message={t('navigation:forbidden.message')}
            action={{ label: t('navigation:home'), onPress: () => router.replace('/') }}
          />
        </Screen>
      )}
    </ScreenFrameProvider>
  );
}
