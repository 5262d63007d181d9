import type { Fault } from '@safety/domain/alerts/delivery';
import type { GroupEvent } from '@safety/domain/alerts/group-posts';
import type { Language } from '@safety/domain/common/language';

import type { Json } from '../../platform/db/json';

declare module '../../platform/db/tables' {
  interface Tables {
    groupChats: {
      id: string;
      orgId: string;
      name: string;
      departmentId: string | null;
      language: Language;
      events: Json<GroupEvent[]>;
      /** Its request template, with the secret address. */
      sealedRequest: string;
      version: number;
      /** The earliest that it may be posted to again. */
      runAt: number;
      postedAt: number | null;
      retries: number;
      fault: Fault | null;
      faultCode: string | null;
    };
    /** Those that wait to be sent. They are no part of the record, and prove nothing. */
    groupPosts: {
      id: string;
      orgId: string;
      chatId: string;
      subjectId: string;
      event: GroupEvent | 'test';
      urgent: 0 | 1;
      text: string;
      path: string | null;
      mentionedIds: Json<string[]>;
      createdAt: number;
    };
  }
}
