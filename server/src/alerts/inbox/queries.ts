import { type inboxApi, MOST_PENDING, type Notice } from '@safety/domain/alerts/inbox-api';
import type { QueryOf } from '@safety/domain/common/endpoint';
import type { Page } from '@safety/domain/common/fields';
import { DAY, toIso } from '@safety/domain/common/time';
import { type Directory, memberName, statusOf } from '@safety/domain/organisations/directory';
import { type SelectQueryBuilder, sql } from 'kysely';

import { membershipsOf } from '../../accounts/memberships';
import type { Services } from '../../organisations/directories';
import type { Database, Row, Tables } from '../../platform/db/tables';
import type { Caller } from '../../platform/http/caller';
import { olderThan, pageFrom } from '../../platform/http/paging';

const PENDING_FOR = 7 * DAY;

type Inbox = SelectQueryBuilder<Tables, 'alerts', object>;

/** With the rows that a summary stands for. */
export function noticesOf(
  db: Database,
  { orgId, userId }: { orgId: string; userId: string },
): Inbox {
  return (
    db
      .selectFrom('alerts')
      .where((eb) => eb.and({ userId, orgId }))
      // A partial index is chosen only for a value that is written out.
      .where('channel', '=', sql.lit('push' as const))
      .where('state', '!=', 'withdrawn')
  );
}

export function inboxOf(db: Database, person: { orgId: string; userId: string }): Inbox {
  return noticesOf(db, person).where('summaryId', 'is', null);
}

function newest(inbox: Inbox, limit: number): Promise<Row<'alerts'>[]> {
  return inbox
    .selectAll()
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

function noticeView(directory: Directory, row: Row<'alerts'>): Notice {
  const { id, orgId, userId, event, subjectKind, path, title, body } = row;
  return {
    ...{ id, orgId, userId, event, subjectKind, path, title, body },
    urgent: row.urgent === 1,
    standsInForName: memberName(directory, row.standsInFor),
    createdAt: toIso(row.createdAt),
    read: row.readAt !== null,
  };
}

export async function listInbox(
  db: Database,
  caller: Caller,
  { cursor, limit, unread }: QueryOf<typeof inboxApi.list>,
): Promise<Page<Notice>> {
  let inbox = inboxOf(db, caller).where(olderThan('createdAt', cursor));
  if (unread) inbox = inbox.where('readAt', 'is', null);
  return pageFrom(
    await newest(inbox, limit + 1),
    limit,
    ({ createdAt, id }) => `${createdAt}.${id}`,
    (row) => noticeView(caller.directory, row),
  );
}

export function countUnread(db: Database, caller: Caller): Promise<{ unread: number }> {
  return inboxOf(db, caller)
    .where('readAt', 'is', null)
    .select((eb) => eb.fn.countAll<number>().as('unread'))
    .executeTakeFirstOrThrow();
}

export async function activeOrganisations(
  db: Database,
  userId: string,
  now: number,
): Promise<string[]> {
  const memberships = await membershipsOf(db, userId);
  return memberships.filter((each) => statusOf(each, now) === 'active').map(({ orgId }) => orgId);
}

/** What an app should show if it has not yet, newest first. */
export async function pendingNotices(
  { db, directoryOf }: Services,
  userId: string,
  now: number,
): Promise<Notice[]> {
  const notices: Notice[] = [];
  for (const orgId of await activeOrganisations(db, userId, now)) {
    const unread = inboxOf(db, { orgId, userId })
      .where('readAt', 'is', null)
      .where('createdAt', '>', now - PENDING_FOR);
    const rows = await newest(unread, MOST_PENDING);
    if (rows.length === 0) continue;
    const directory = await directoryOf(orgId);
    notices.push(...rows.map((row) => noticeView(directory, row)));
  }
  return notices.sort((a, b) => b.createdAt.localeCompare(a.createdAt)).slice(0, MOST_PENDING);
}
