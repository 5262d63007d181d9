import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

import { confirmDiscard } from '@/components/ui/confirm';
import { holdPage } from '@/lib/navigation/hold-page';

import { goBack } from './screen';

/** Asks before a screen with unsaved input is left. Call the result once it has been saved. */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const free = useRef(false);
  const releasePage = useRef<() => void>(undefined);

  function letGo(): void {
    free.current = true;
    releasePage.current?.();
  }

  usePreventRemove(dirty, async ({ data }) => {
    if (!free.current && !(await confirmDiscard())) return;
    letGo();
    navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!dirty || !focused) return;
    free.current = false;
    releasePage.current = holdPage(goBack);
    return releasePage.current;
  }, [dirty, focused]);

  return letGo;
}
