import type { inboxApi } from '@safety/domain/alerts/inbox-api';
import type { BodyOf } from '@safety/domain/common/endpoint';
import { found } from '@safety/domain/common/refusal';

import { updateAll, type Write } from '../../platform/db/writes';
import { emit } from '../../platform/events';
import type { Caller } from '../../platform/http/caller';
import type { Platform } from '../../platform/services';
import { type AlertSubject, refreshViewers } from '../queue';
import { withdrawTexts } from '../withdrawal';
import { activeOrganisations, inboxOf, noticesOf } from './queries';

const IDS_A_STATEMENT = 1000;
const COLUMNS = ['id', 'orgId', 'subjectKind', 'subjectId', 'departmentId'] as const;

/** Each mark is made once, so the first time stands. */
function delivered(orgId: string, userId: string, id: string[], now: number): Write {
  return updateAll(
    'alerts',
    { id, orgId, userId, channel: 'push', state: 'queued' },
    { state: 'delivered', deliveredAt: now },
  );
}

function read({ orgId, userId, now }: Caller, rows: (AlertSubject & { id: string })[]): Write[] {
  const id = rows.map((row) => row.id);
  return [
    delivered(orgId, userId, id, now),
    updateAll('alerts', { id, orgId, readAt: null }, { readAt: now }),
    emit('apps.refresh', { orgId, topic: 'inbox', audiences: [`user:${userId}`] }),
    ...rows.map(refreshViewers),
  ];
}

export async function markDelivered(
  { db, commit }: Platform,
  userId: string,
  ids: string[],
  now: number,
): Promise<void> {
  const waiting = await db
    .selectFrom('alerts')
    .select(COLUMNS)
    .where('id', 'in', ids)
    .where((eb) => eb.and({ userId, channel: 'push', state: 'queued' }))
    .execute();
  const active = await activeOrganisations(db, userId, now);
  const reached = waiting.filter(({ orgId }) => active.includes(orgId));
  const orgIds = [...new Set(reached.map(({ orgId }) => orgId))];
  await commit([
    ...orgIds.map((orgId) => delivered(orgId, userId, ids, now)),
    ...reached.map(refreshViewers),
  ]);
}

/** Stops at the alert that the person saw, so one that has just arrived stays unread. */
export async function markRead(
  { db, commit }: Platform,
  caller: Caller,
  { id, andEarlier }: BodyOf<typeof inboxApi.read>,
): Promise<void> {
  const inbox = inboxOf(db, caller).select([...COLUMNS, 'createdAt']);
  const seen = found(await inbox.where('id', '=', id).executeTakeFirst());
  const rows = andEarlier
    ? await inbox.where('readAt', 'is', null).where('createdAt', '<=', seen.createdAt).execute()
    : [seen];
  while (rows.length > 0) await commit(read(caller, rows.splice(0, IDS_A_STATEMENT)));
}

/** Answers how many alerts this was the first opening of. */
export async function markOpened(
  { db, commit }: Platform,
  caller: Caller,
  subjectId: string,
): Promise<number> {
  const { orgId, now } = caller;
  const rows = await noticesOf(db, caller)
    .select(COLUMNS)
    .where('subjectId', '=', subjectId)
    .where('openedAt', 'is', null)
    .execute();
  const id = rows.map((row) => row.id);
  if (id.length === 0) return 0;
  await commit([
    ...read(caller, rows),
    updateAll('alerts', { id, orgId, openedAt: null }, { openedAt: now }),
    ...withdrawTexts({ orgId, subjectId, event: ['hazard_unopened'] }),
  ]);
  return id.length;
}
