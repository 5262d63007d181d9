import type { Channel, SendOutcome } from '@safety/domain/alerts/notifier';
import type { AlertEvent, Occurrence } from '@safety/domain/alerts/routing';

declare module '../platform/db/tables' {
  interface Tables {
    /** One row for each recipient and channel. */
    alerts: {
      id: string;
      orgId: string;
      userId: string;
      channel: Channel;
      event: AlertEvent;
      subjectKind: Occurrence['subject']['kind'];
      subjectId: string;
      path: string;
      title: string;
      body: string;
      state: 'queued' | SendOutcome;
      createdAt: number;
      runAt: number | null;
    };
  }
}
