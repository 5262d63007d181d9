import { linkTo } from '@safety/domain/alerts/link';
import { DAY, MINUTE, SECOND } from '@safety/domain/common/time';
import { alertableMember } from '@safety/domain/organisations/directory';
import { sql } from 'kysely';

import { system } from '../../audit/author';
import type { Services } from '../../organisations/directories';
import { fromJson } from '../../platform/db/json';
import type { Row } from '../../platform/db/tables';
import { remove, updateAll, type Write } from '../../platform/db/writes';
import { emit } from '../../platform/events';
import { sharedAddress } from '../../platform/http/shared-address';
import { eachRow } from '../../platform/jobs/each-row';
import { leaseDue } from '../../platform/jobs/lease';
import type { Worker } from '../../platform/jobs/workers';
import { LEASE } from '../due';
import { SendFailure } from '../gateway';
import { sendTemplated } from '../templated-request';
import { mayPostTo, requestOf } from './request';

type Chat = Row<'groupChats'>;
type Post = Row<'groupPosts'>;

/** Chat tools allow 20 messages a minute, of 2,048 bytes each. */
const GAP = 4 * SECOND;
const MOST_BYTES = 2000;
const MOST_MERGED = 50;
const LONGEST_PAUSE = 5 * MINUTE;
const GIVE_UP_AFTER = DAY;
const CHATS_AT_ONCE = 100;

/** As many posts as fit one message, and always the first. */
function merge(posts: Post[], base: string | null): { posts: Post[]; text: string } {
  const texts = posts.map(({ text, path, orgId }) =>
    base && path ? `${text}\n${base}${linkTo({ path, orgId })}` : text,
  );
  const upTo = (count: number): string => texts.slice(0, count).join('\n\n');
  let count = 1;
  while (count < posts.length && Buffer.byteLength(upTo(count + 1)) <= MOST_BYTES) count++;
  return { posts: posts.slice(0, count), text: upTo(count) };
}

function failedWrites(chat: Chat, posts: Post[], failure: SendFailure, now: number): Write[] {
  const { id, orgId, name, departmentId, retries } = chat;
  const why = { fault: failure.fault, faultCode: failure.code };
  const pause = Math.max(Math.min(GAP * 2 ** retries, LONGEST_PAUSE), failure.pauseMs);
  const lost = posts.filter(
    ({ event, createdAt }) =>
      event === 'test' || failure.fault === 'rejected' || now - createdAt >= GIVE_UP_AFTER,
  );
  const about = { author: system(orgId, now), entityId: id, subject: name, departmentId };
  const writes = [
    updateAll('groupChats', { id }, { ...why, retries: retries + 1, runAt: now + pause }),
  ];
  if (lost.length > 0) {
    writes.push(
      remove('groupPosts', { id: lost.map((post) => post.id) }),
      emit('group_chat.fail', { ...about, detail: { ...why, postsLost: lost.length } }),
    );
  } else if (retries === 0) writes.push(emit('group_chat.retry', { ...about, detail: why }));
  return writes;
}

async function postTo(services: Services, chat: Chat): Promise<Write[]> {
  const { db, keys, clock } = services;
  const { id, orgId } = chat;
  const waiting = await db
    .selectFrom('groupPosts')
    .selectAll()
    .where('chatId', '=', id)
    .orderBy('urgent', 'desc')
    .orderBy('createdAt')
    .limit(MOST_MERGED)
    .execute();
  if (waiting.length === 0) return [updateAll('groupChats', { id }, { runAt: clock() })];
  const { posts, text } = merge(waiting, sharedAddress(services));
  const directory = await services.directoryOf(orgId);
  const mobiles = [...new Set(posts.flatMap((post) => fromJson(post.mentionedIds)))]
    .flatMap((userId) => alertableMember(directory, userId, clock())?.phone ?? [])
    .map((phone) => phone.replace(/^\+86/, ''));
  try {
    const request = requestOf(keys, chat);
    // Checked at each post, since the operator may have taken the grant back.
    if (!(await mayPostTo(db, orgId, request.url)))
      throw new SendFailure('setup', 'HOST_NOT_GRANTED');
    await sendTemplated(request, { text, mobiles });
  } catch (error) {
    if (!(error instanceof SendFailure)) throw error;
    return failedWrites(chat, posts, error, clock());
  }
  const now = clock();
  return [
    remove('groupPosts', { id: posts.map((post) => post.id) }),
    updateAll(
      'groupChats',
      { id },
      { runAt: now + GAP, postedAt: now, retries: 0, fault: null, faultCode: null },
    ),
  ];
}

/** The lease is on the group, so its rate holds across processes. */
export function groupPoster(services: Services): Worker {
  const where = sql<boolean>`id in (select "chatId" from "groupPosts")`;
  return {
    name: 'group chats',
    everyMs: 2 * SECOND,
    wakeOn: ['group_chat.test'],
    async run(now) {
      const { db, commit } = services;
      // A read first, since most installations never have a post and a lease is a write.
      const due = db.selectFrom('groupChats').select('id').where('runAt', '<=', now).where(where);
      if (!(await due.limit(1).executeTakeFirst())) return;
      const chats = await leaseDue(db, 'groupChats', {
        now,
        forMs: LEASE,
        limit: CHATS_AT_ONCE,
        where,
      });
      await eachRow(chats, async (chat) =>
        commit([
          ...(await postTo(services, chat)),
          emit('apps.refresh', {
            orgId: chat.orgId,
            topic: 'group_chat',
            audiences: ['can:organisation.manage'],
          }),
        ]),
      );
    },
  };
}
