import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { confirmDiscard } from '@/components/ui/confirm';

/** Asks before a screen with unsaved input is left. Call the result once it has been saved. */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!dirty) return;
    saved.current = false;
    if (Platform.OS !== 'web') return;
    const warn = (event: Event): void => (saved.current ? undefined : event.preventDefault());
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [dirty]);

  return () => {
    saved.current = true;
  };
}
