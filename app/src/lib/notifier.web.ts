import { SECOND } from '@safety/domain/common/time';
import { hideMessage, showMessage } from 'react-native-flash-message';

import type { LocalNotifier, TapTarget } from './notifier-type';

// Safari on an iPhone and WeChat's browser have none, and plain HTTP is always refused.
const available = (): boolean => isSecureContext && 'Notification' in window;

const onShow = new Set<Notification>();
let reportTap: (target: TapTarget) => void = () => undefined;

export const notifier: LocalNotifier = {
  registerToken: () => Promise.resolve(null),

  async send(userId, channel, title, body, { id, orgId, path, urgent, quiet }) {
    if (channel !== 'push') return 'recorded';
    const open = (): void => reportTap({ userId, orgId, path });
    if (!quiet) {
      const type = urgent ? 'danger' : 'info';
      showMessage({ message: title, description: body, type, duration: 6 * SECOND, onPress: open });
    }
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
        hideMessage();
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
    for (const notification of onShow) notification.close();
  },
};
