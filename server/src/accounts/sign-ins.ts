import { type SignIn, signInsApi as api } from '@safety/domain/accounts/security-api';
import type { Page } from '@safety/domain/common/fields';
import { toIso } from '@safety/domain/common/time';

import type { Database } from '../platform/db/tables';
import { olderThan, pageFrom } from '../platform/http/paging';
import { type Call, decide, respond, type Route } from '../platform/http/routes';
import type { Platform } from '../platform/services';
import { ownEvents } from './memberships';
import { reauthenticate } from './reauthenticate';
import { endOtherSessions, endSessions } from './sessions';

async function listSignIns(
  db: Database,
  { caller, query: { cursor, limit }, now }: Call<typeof api.list>,
): Promise<Page<SignIn>> {
  const rows = await db
    .selectFrom('sessions')
    .selectAll()
    .where((eb) => eb.and({ userId: caller.userId, endedAt: null }))
    .where('expiresAt', '>', now)
    .where(olderThan('startedAt', cursor))
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return pageFrom(
    rows,
    limit,
    (row) => `${row.startedAt}.${row.id}`,
    (row) => ({
      id: row.id,
      device: row.device,
      startedAt: toIso(row.startedAt),
      usedAt: toIso(row.renewedAt),
      current: row.id === caller.sessionId,
    }),
  );
}

export function signInsRoutes(platform: Platform): Route[] {
  const { db } = platform;
  return [
    respond(api.list, (call) => listSignIns(db, call)),
    decide(api.end, async (call) => {
      const { caller, body, now } = call;
      const { userId } = caller;
      const { writes } = await reauthenticate(platform, call);
      const ending = body.signInId
        ? endSessions({ userId, id: body.signInId }, now)
        : endOtherSessions(caller, now);
      const events = await ownEvents(db, userId, 'end_sign_ins', now);
      return { writes: [...ending, ...writes, ...events], answer: {} };
    }),
  ];
}
