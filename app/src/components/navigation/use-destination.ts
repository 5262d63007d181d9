import { router, usePathname, useSegments } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { type Destination, destinationOf } from './destinations';

interface Link {
  label: string;
  /** The label with the waiting count, for a screen reader. */
  spoken: string;
  waiting: number | undefined;
  current: boolean;
  open: () => void;
}

const useNothingWaiting = (): undefined => undefined;

/** Key the caller by the destination's name, since each may count with a different hook. */
export function useDestination({ name, place, useWaiting = useNothingWaiting }: Destination): Link {
  const { t } = useTranslation();
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const waiting = useWaiting();
  const label = t(name, { ns: 'navigation' });
  const path = `/${name}`;

  function open(): void {
    if (pathname === path) return;
    // From a stacked screen, the sidebar swaps what is on the stack rather than piling it up.
    if (segments.includes('(tabs)') || place === 'action') router.navigate(path);
    else router.dismissTo(path);
  }

  return {
    label,
    spoken: waiting ? t('navigation:waiting', { label, waiting }) : label,
    waiting,
    current: destinationOf(pathname)?.name === name,
    open,
  };
}
