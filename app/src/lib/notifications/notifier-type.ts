import type { Notifier } from '@safety/domain/alerts/notifier';

/** Where a tap on a notification leads, and for whom. */
export type TapTarget = Record<'userId' | 'orgId' | 'path', string>;

interface Presentation {
  id: string;
  orgId: string;
  path: string;
  urgent: boolean;
  /** It arrived before the app was opened, so the bell's count is enough and no toast is shown. */
  quiet: boolean;
}

export type NotificationPermission = 'granted' | 'denied' | 'unasked' | 'unavailable';

/** The local Notifier: it shows a push on this device, and can send nothing elsewhere. */
export interface LocalNotifier extends Notifier<Presentation> {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  /** Null where only the person can find the setting. */
  openSettings: (() => Promise<void>) | null;
  /** Called once, at launch. Also reports the tap that launched the app. */
  watchTaps(onTap: (target: TapTarget) => void): void;
  /** Dismisses every notification that is still showing. */
  clear(): Promise<void>;
}
