import type { Fault, GatewayChannel } from '@safety/domain/alerts/delivery';
import type { Facts } from '@safety/domain/alerts/message';
import type { AlertState, Channel } from '@safety/domain/alerts/notifier';
import type { AlertEvent, Occurrence } from '@safety/domain/alerts/routing';

import type { Json } from '../platform/db/json';

declare module '../platform/db/tables' {
  interface Tables {
    /** One row for each recipient and channel. Every notice has a push row: those are the inbox. */
    alerts: {
      id: string;
      /** Shared by the rows that tell one person of one occurrence. */
      noticeId: string;
      orgId: string;
      userId: string;
      /** The person on leave for whom this one is told. */
      standsInFor: string | null;
      channel: Channel;
      event: AlertEvent;
      subjectKind: Occurrence['subject']['kind'];
      subjectId: string;
      /** The `subjectId` of the one message that told of this subject and others. Not in the inbox. */
      summaryId: string | null;
      departmentId: string | null;
      path: string;
      urgent: 0 | 1;
      title: string;
      body: string;
      /** Null for a push, which fills no template, unless it is part of a summary. */
      facts: Json<Facts> | null;
      state: AlertState;
      /** Sends that failed for a reason that may pass. */
      retries: number;
      /** Why it failed or is being retried, and the gateway's own code for that. */
      fault: Fault | null;
      faultCode: string | null;
      /** What the gateway calls it in receipts. */
      gatewayId: string | null;
      createdAt: number;
      /** Null for a push, which waits for an app and not for a worker. */
      runAt: number | null;
      /** 1 if it was put off to the end of its recipient's quiet hours. */
      held: 1 | null;
      /** When the gateway last took or refused it, or gave no answer. */
      triedAt: number | null;
      sentAt: number | null;
      deliveredAt: number | null;
      /** Both kept on the push row. Marking an alert read is no proof of having opened it. */
      readAt: number | null;
      openedAt: number | null;
      /** When an admin queued a copy. The copy has an id of its own and the same `noticeId`. */
      resentAt: number | null;
      /** 1 once what it says is no longer true, so that it cannot be resent. */
      outdated: 1 | null;
    };
    /** What the operator saved on screen, encrypted whole. Null once disconnected. */
    channelSettings: { id: GatewayChannel; sealed: string | null; version: number };
    /** The QR code that a person is about to scan. `id` is theirs, so a new one voids the old. */
    wechatCodes: { id: string; sceneHash: string; expiresAt: number };
    /** Kept until the send's answer has said which alert has this `msgid`. */
    wechatReceipts: { id: string; fault: Fault | null; at: number; runAt: number | null };
  }
}
