import { randomUUID } from 'node:crypto';

import {
  addressInUse,
  groupChatApi,
  type GroupChatView,
  hostNotGranted,
} from '@safety/domain/alerts/group-api';
import { headlineOf } from '@safety/domain/alerts/routing';
import { found } from '@safety/domain/common/refusal';
import { toIso } from '@safety/domain/common/time';
import { checkVersion } from '@safety/domain/common/version';

import { chosen } from '../../organisations/choices';
import { guardDirectory, type Services } from '../../organisations/directories';
import { grantedTo, replaceGrant } from '../../organisations/grants';
import { fromJson, toJson } from '../../platform/db/json';
import type { Row } from '../../platform/db/tables';
import { insert, type Outcome, remove, update, type Write } from '../../platform/db/writes';
import { emit } from '../../platform/events';
import type { Feature } from '../../platform/feature';
import type { Caller } from '../../platform/http/caller';
import { type Call, decide, respond } from '../../platform/http/routes';
import { faultView } from '../health';
import { groupPoster } from './poster';
import { mayPostTo, requestOf, sealRequest } from './request';

type Chat = Row<'groupChats'>;

function chatsOf({ db }: Services, { orgId }: Caller): Promise<Chat[]> {
  return db
    .selectFrom('groupChats')
    .selectAll()
    .where('orgId', '=', orgId)
    .orderBy('name')
    .execute();
}

async function loadChat(services: Services, caller: Caller, id: string): Promise<Chat> {
  return found((await chatsOf(services, caller)).find((chat) => chat.id === id));
}

async function viewOf({ db, keys }: Services, chat: Chat): Promise<GroupChatView> {
  const { id, name, departmentId, language, version } = chat;
  const { url, headers: _, ...request } = requestOf(keys, chat);
  const { waiting } = await db
    .selectFrom('groupPosts')
    .select((eb) => eb.fn.countAll<number>().as('waiting'))
    .where('chatId', '=', id)
    .executeTakeFirstOrThrow();
  return {
    ...{ id, name, departmentId, language, version, waiting },
    ...request,
    events: fromJson(chat.events),
    host: new URL(url).host,
    postedAt: toIso(chat.postedAt),
    fault: faultView(chat),
  };
}

function chatEvent(
  author: Caller,
  action: 'create' | 'update' | 'remove' | 'test',
  { id, name, departmentId }: Chat,
  detail?: Record<string, unknown>,
): Write {
  return emit(`group_chat.${action}`, {
    author,
    entityId: id,
    subject: name,
    departmentId,
    detail,
  });
}

/** The waiting posts that an edit takes out of a group's events or department. */
async function unfollowedPosts(
  { db }: Services,
  { events, departmentId }: Pick<GroupChatView, 'events' | 'departmentId'>,
  was?: Chat,
): Promise<string[]> {
  if (!was) return [];
  const moved = departmentId !== null && departmentId !== was.departmentId;
  const posts = await db
    .selectFrom('groupPosts')
    .select('id')
    .where('chatId', '=', was.id)
    .where('event', 'not in', moved ? ['test'] : ['test', ...events])
    .execute();
  return posts.map(({ id }) => id);
}

async function save(
  services: Services,
  caller: Caller,
  body: Call<typeof groupChatApi.update>['body'],
  was?: Chat,
): Promise<Outcome<GroupChatView>> {
  const { db, keys } = services;
  const { orgId, directory, now } = caller;
  const { name, departmentId, language, events, version, ...request } = body;
  if (was) checkVersion(version, was.version);
  if (departmentId) chosen(directory.departments, departmentId, 'departmentId');
  // Stored headers never follow a new address, which could be anyone's.
  if (was && !request.url) {
    const stored = requestOf(keys, was);
    request.url = stored.url;
    request.headers ||= stored.headers;
  }
  const { url } = request;
  if (!(await mayPostTo(db, orgId, url))) throw hostNotGranted(new URL(url).hostname);
  // Two entries for one group would post twice, and together pass its rate.
  const twin = (await chatsOf(services, caller)).find(
    (other) => other.id !== was?.id && requestOf(keys, other).url === url,
  );
  if (twin) throw addressInUse(twin.name);
  const fields = {
    ...{ name, departmentId, language },
    events: toJson([...new Set(events)]),
    sealedRequest: sealRequest(keys, request),
    version: (was?.version ?? 0) + 1,
    retries: 0,
    // A mended group does not sit out its pause.
    ...(was?.fault && { runAt: now }),
    fault: null,
    faultCode: null,
  };
  const chat = { id: randomUUID(), orgId, runAt: now, postedAt: null, ...was, ...fields };
  const view = await viewOf(services, chat);
  const dropped = await unfollowedPosts(services, body, was);
  const answer = { ...view, waiting: view.waiting - dropped.length };
  const writes = [
    guardDirectory(directory),
    ...(dropped.length > 0 ? [remove('groupPosts', { id: dropped })] : []),
    was
      ? update('groupChats', { id: was.id, version: was.version }, fields)
      : insert('groupChats', chat),
    chatEvent(caller, was ? 'update' : 'create', chat, {
      chatHost: answer.host,
      chatEvents: answer.events,
    }),
  ];
  return { writes, answer };
}

function testPost({ orgId, directory, now }: Caller, { id, language }: Chat): Write {
  return insert('groupPosts', {
    id: randomUUID(),
    orgId,
    chatId: id,
    subjectId: id,
    event: 'test',
    urgent: 0,
    text: `${headlineOf('test')[language]} · ${directory.organisation.name}`,
    path: null,
    mentionedIds: toJson<string[]>([]),
    createdAt: now,
  });
}

export function groupChatsFeature(services: Services): Feature {
  const { db } = services;
  return {
    routes: [
      respond(groupChatApi.list, async ({ caller }) => ({
        items: await Promise.all(
          (await chatsOf(services, caller)).map((chat) => viewOf(services, chat)),
        ),
        hosts: await grantedTo(db, caller.orgId, 'chatHosts'),
      })),
      decide(groupChatApi.create, ({ caller, body }) => save(services, caller, body)),
      decide(groupChatApi.update, async ({ caller, params, body }) =>
        save(services, caller, body, await loadChat(services, caller, params.id)),
      ),
      decide(groupChatApi.remove, async ({ caller, params: { id } }) => {
        const chat = await loadChat(services, caller, id);
        const writes = [
          remove('groupPosts', { chatId: id }),
          remove('groupChats', { id }),
          chatEvent(caller, 'remove', chat),
        ];
        return { writes, answer: {} };
      }),
      decide(groupChatApi.test, async ({ caller, params }) => {
        const chat = await loadChat(services, caller, params.id);
        return { writes: [testPost(caller, chat), chatEvent(caller, 'test', chat)], answer: {} };
      }),
      respond(groupChatApi.hosts, async ({ params }) => ({
        hosts: await grantedTo(db, params.id, 'chatHosts'),
      })),
      decide(groupChatApi.setHosts, async ({ caller: { userId }, params, body, now }) => {
        const name = (await services.directoryOf(params.id)).members.get(userId)?.name ?? null;
        const author = { orgId: params.id, now, userId, name };
        const { writes, granted } = await replaceGrant(db, author, 'chatHosts', body.hosts);
        return { writes, answer: { hosts: granted } };
      }),
    ],
    workers: [groupPoster(services)],
  };
}
