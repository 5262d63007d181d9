import { SECOND } from '@safety/domain/common/time';
import { hideMessage, showMessage } from 'react-native-flash-message';

import type { LocalNotifier, TapTarget } from './notifier-type';
import { hideUrgentToast, showUrgentToast, useUrgentToasts } from './urgent-toasts';

const TOAST_TIME = 6 * SECOND;

// Safari on an iPhone and WeChat's browser have none, and plain HTTP is always refused.
const available = (): boolean => isSecureContext && 'Notification' in window;

const onShow = new Set<Notification>();
let reportTap: (target: TapTarget) => void = () => undefined;

export const notifier: LocalNotifier = {
  registerToken: () => Promise.resolve(null),

  async send(userId, channel, title, body, { id, orgId, path, urgent, quiet }) {
    if (channel !== 'push') return 'recorded';
    const open = (): void => reportTap({ userId, orgId, path });
    const toast = { message: title, description: body, onPress: open };
    if (!quiet && urgent) showUrgentToast({ ...toast, id }, TOAST_TIME);
    else if (!quiet) showMessage({ ...toast, type: 'info', duration: TOAST_TIME });
    if (available() && Notification.permission === 'granted') {
      const notification = new Notification(title, {
        body,
        tag: id,
        requireInteraction: urgent,
      });
      onShow.add(notification);
      notification.onclose = () => onShow.delete(notification);
      notification.onclick = () => {
        window.focus();
        notification.close();
        if (urgent) hideUrgentToast(id);
        else hideMessage();
        open();
      };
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
  },

  async clear() {
    useUrgentToasts.setState([], true);
    for (const notification of onShow) notification.close();
  },
};
