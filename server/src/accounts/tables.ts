import type { Role } from '@safety/domain/accounts/roles';
import type { Language } from '@safety/domain/common/language';
import type { QuietHours, StandIn } from '@safety/domain/organisations/directory';

import type { Json } from '../platform/db/json';

declare module '../platform/db/tables' {
  interface Tables {
    users: {
      id: string;
      phone: string | null;
      email: string | null;
      passwordHash: string | null;
      /** 1 for the one operator, else null, so that a unique index keeps it to one. */
      operator: 1 | null;
      wechatOpenid: string | null;
      /** Sealed. Null unless signing in also takes a code from an authenticator app. */
      authenticatorKey: string | null;
      /** The 30-second step of the last code used, so that none works twice. */
      authenticatorStep: number | null;
      createdAt: number;
    };
    memberships: {
      orgId: string;
      userId: string;
      name: string;
      phone: string | null;
      email: string | null;
      language: Language;
      roles: Json<Role[]>;
      departmentId: string | null;
      jobTypeIds: Json<string[]>;
      /** For an invited inspector: the agency that they act for, and its name at the time. */
      agencyId: string | null;
      agencyName: string | null;
      createdAt: number;
      joinedAt: number | null;
      deactivatedAt: number | null;
      invitationExpiredAt: number | null;
      endsAt: number | null;
      standIn: Json<StandIn> | null;
      quietHours: Json<QuietHours> | null;
      /** Changes whenever they are given work. It is no part of the directory. */
      lastEntrusted: string | null;
    };
    inviteCodes: {
      hash: string;
      orgId: string;
      userId: string;
      purpose: 'join' | 'reset';
      expiresAt: number;
      usedAt: number | null;
    };
    sessions: {
      id: string;
      userId: string;
      /** How many times its refresh token has rotated. */
      generation: number;
      /** Such as `Chrome · Windows`. */
      device: string | null;
      startedAt: number;
      renewedAt: number;
      expiresAt: number;
      endedAt: number | null;
    };
  }
}
