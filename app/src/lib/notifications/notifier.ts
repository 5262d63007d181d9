import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { i18n } from '@/lib/i18n';
import { log } from '@/lib/runtime/logging';
import { storage } from '@/lib/storage';

import type { LocalNotifier, TapTarget } from './notifier-type';

const ASKED_KEY = 'notifications-asked';

/** Two channels, so that a person can quieten the ordinary ones and still hear a major hazard. */
function androidChannel(id: 'urgent' | 'ordinary'): Promise<string> {
  return notifee.createChannel({
    id,
    name: i18n.t(`inbox:channels.${id}`),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

export const notifier: LocalNotifier = {
  async registerToken() {
    await Promise.all([androidChannel('urgent'), androidChannel('ordinary')]);
    // The app uses no push service, so there is no token.
    return null;
  },

  async send(userId, channel, title, body, { id, orgId, path, urgent }) {
    if (channel !== 'push') return 'recorded';
    // Android reads a notification's text as HTML.
    const plain = (text: string): string =>
      Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
    await notifee.displayNotification({
      id,
      data: { userId, orgId, path } satisfies TapTarget,
      title: plain(title),
      body: plain(body),
      android: {
        channelId: await androidChannel(urgent ? 'urgent' : 'ordinary'),
        pressAction: { id: 'default' },
        style: { type: AndroidStyle.BIGTEXT, text: plain(body) },
      },
      ios: { sound: 'default' },
    });
    return 'sent';
  },

  async permission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
    if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
    // Android says "denied" before it has asked, too.
    return Platform.OS === 'android' && !storage.getBoolean(ASKED_KEY) ? 'unasked' : 'denied';
  },

  async requestPermission() {
    storage.set(ASKED_KEY, true);
    await notifee.requestPermission();
  },

  openSettings: () => Linking.openSettings(),

  watchTaps(onTap) {
    // The tap that launches the app can be reported in two ways.
    let lastId: string | undefined;
    const tapped = (notification: Notification | undefined): void => {
      if (!notification?.data?.path || notification.id === lastId) return;
      lastId = notification.id;
      onTap(notification.data as TapTarget);
    };
    const onEvent = async ({ type, detail }: Event): Promise<void> => {
      if (type === EventType.PRESS) tapped(detail.notification);
    };
    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
    notifee.getInitialNotification().then(
      (initial) => tapped(initial?.notification),
      () => log.warn('The notification that launched the app could not be read'),
    );
  },

  clear: () => notifee.cancelDisplayedNotifications(),
};
