import { accountApi } from '@safety/domain/accounts/api';
import { MINUTE } from '@safety/domain/common/time';
import { obligationApi } from '@safety/domain/obligations/api';
import { focusManager, onlineManager, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';

import { call } from '@/api/client';
import { useLanguage } from '@/lib/i18n';
import { watchNetwork } from '@/lib/network/connectivity';
import { host } from '@/lib/outbox/host';
import { vault } from '@/lib/storage/vault';
import { keepOutboxMoving } from '@/services/outbox/sender';
import { applyLanguage } from '@/stores/preferences';
import { persistQueries, queryClient } from '@/stores/query-cache';
import { refreshMe, restoreSession, selectScope, useSession } from '@/stores/session';

import { OfflinePrefetch } from './offline-prefetch';

/** Keeps roles and memberships fresh, and has alerts written in the language on screen. */
function AccountSync(): null {
  const scope = useSession(selectScope);
  const language = useLanguage();
  useQuery({
    queryKey: [scope, accountApi.me.path, 'sync', language],
    queryFn: async () => {
      const me = await refreshMe();
      if (me.language === language) return null;
      await call(accountApi.setLanguage, { body: { language } });
      // What waits on the person is worded by the server.
      void queryClient.invalidateQueries({ queryKey: [scope, obligationApi.mine.path] });
      return null;
    },
    refetchInterval: 5 * MINUTE,
    meta: { stored: false },
  });
  return null;
}

export function DataProvider({ children }: { children: ReactNode }): ReactNode {
  const signedIn = useSession((session) => session.status === 'signed-in');
  const working = useSession((session) => session.orgId !== null);

  useEffect(() => {
    onlineManager.setEventListener(watchNetwork);
    const foreground = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      applyLanguage();
    });
    const stopPersisting = persistQueries();
    const stopWatching = vault.watch(() => void restoreSession());
    const stopSending = keepOutboxMoving();
    host.keepApp();
    void restoreSession();
    return () => {
      foreground.remove();
      stopPersisting();
      stopWatching();
      stopSending();
    };
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      {signedIn ? <AccountSync /> : null}
      {working ? <OfflinePrefetch /> : null}
      {children}
    </QueryClientProvider>
  );
}
