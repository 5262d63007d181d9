import { create } from 'zustand';

import { notifier } from '@/lib/notifications/notifier';
import type { TapTarget } from '@/lib/notifications/notifier-type';
import { log } from '@/lib/runtime/logging';
import { useSession } from '@/stores/session';

/** The notification that was tapped, until the app is ready to follow it. */
export const useTap = create<{ target: TapTarget | null }>(() => ({ target: null }));

export function watchNotifications(): void {
  notifier.watchTaps((target) => useTap.setState({ target }));
  // The next person on a shared phone must not read the last one's alerts.
  useSession.subscribe((now, before) => {
    if (before.status !== 'signed-in' || now.signInId === before.signInId) return;
    notifier.clear().catch(() => log.warn('Notifications could not be taken down'));
  });
}
