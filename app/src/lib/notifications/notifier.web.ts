import { SECOND } from '@safety/domain/common/time';
import { hideMessage, showMessage } from 'react-native-flash-message';

import { log } from '@/lib/runtime/logging';

import type { LocalNotifier, TapTarget } from './notifier-type';
import { hideUrgentToast, showUrgentToast, useUrgentToasts } from './urgent-toasts';

const TOAST_TIME = 6 * SECOND;

// Safari on an iPhone and WeChat's browser have none, and plain HTTP is always refused.
const available = (): boolean => isSecureContext && 'Notification' in window;

const onShow = new Set<Notification>();
let reportTap: (target: TapTarget) => void = () => undefined;

/** What the service worker sends back when one of its notifications is tapped. */
interface Tap {
  id: string;
  urgent: boolean;
  target: TapTarget;
}

function followTap({ id, urgent, target }: Tap): void {
  if (urgent) hideUrgentToast(id);
  else hideMessage();
  reportTap(target);
}

async function show(title: string, body: string, tap: Tap): Promise<void> {
  const options = { body, tag: tap.id, requireInteraction: tap.urgent, data: tap };
  try {
    const notification = new Notification(title, options);
    onShow.add(notification);
    notification.onclose = () => onShow.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      followTap(tap);
    };
  } catch {
    // On Android the constructor throws, and only a service worker may show one.
    await (await navigator.serviceWorker?.getRegistration())?.showNotification(title, options);
  }
}

export const notifier: LocalNotifier = {
  registerToken: () => Promise.resolve(null),

  async send(userId, channel, title, body, { id, orgId, path, urgent, quiet }) {
    if (channel !== 'push') return 'recorded';
    const target = { userId, orgId, path };
    const toast = { message: title, description: body, onPress: () => reportTap(target) };
    if (!quiet && urgent) showUrgentToast({ ...toast, id }, TOAST_TIME);
    else if (!quiet) showMessage({ ...toast, type: 'info', duration: TOAST_TIME });
    if (available() && Notification.permission === 'granted') {
      await show(title, body, { id, urgent, target }).catch(() =>
        log.warn('A notification could not be shown'),
      );
    }
    return 'sent';
  },

  async permission() {
    if (!available()) return 'unavailable';
    return Notification.permission === 'default' ? 'unasked' : Notification.permission;
  },

  async requestPermission() {
    await Notification.requestPermission();
  },

  openSettings: null,

  watchTaps(onTap) {
    reportTap = onTap;
    navigator.serviceWorker?.addEventListener('message', ({ data }: MessageEvent<Tap>) =>
      followTap(data),
    );
  },

  async clear() {
    useUrgentToasts.setState([], true);
    for (const notification of onShow) notification.close();
    if (!available()) return;
    const worker = await navigator.serviceWorker?.getRegistration();
    for (const notification of (await worker?.getNotifications()) ?? []) notification.close();
  },
};
