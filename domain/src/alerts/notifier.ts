export const CHANNELS = ['push', 'sms', 'wechat'] as const;
export type Channel = (typeof CHANNELS)[number];

/** `recorded` means that nothing left the machine, and is never shown as sent. */
export type SendOutcome = 'sent' | 'recorded';

/** How an alert reaches a person. The server and the app each have a local one. */
export interface Notifier {
  /** This device's address for pushes, or null when it has none. */
  registerToken(): Promise<string | null>;
  send(userId: string, channel: Channel, title: string, body: string): Promise<SendOutcome>;
}
