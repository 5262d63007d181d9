import { randomUUID } from 'node:crypto';

import { type GroupEvent, isGroupEvent, postsAbout } from '@safety/domain/alerts/group-posts';
import type { AlertEvent, Occurrence } from '@safety/domain/alerts/routing';
import type { Directory } from '@safety/domain/organisations/directory';

import { toJson } from '../../platform/db/json';
import { insert, remove, type Write } from '../../platform/db/writes';

export function queuePosts(directory: Directory, occurrence: Occurrence, now: number): Write[] {
  const { event, subject, urgent } = occurrence;
  return postsAbout(directory, occurrence, now).map(({ chat, text, mentioned }) =>
    insert('groupPosts', {
      id: randomUUID(),
      orgId: directory.organisation.id,
      chatId: chat.id,
      subjectId: subject.id,
      event: event as GroupEvent,
      urgent: urgent ? 1 : 0,
      text,
      path: subject.path,
      mentionedIds: toJson(mentioned.map(({ userId }) => userId)),
      createdAt: now,
    }),
  );
}

/** Drops the unsent posts that are no longer true. */
export function withdrawPosts(subjectId: string, events: readonly AlertEvent[]): Write[] {
  const event = events.filter(isGroupEvent);
  return event.length > 0 ? [remove('groupPosts', { subjectId, event })] : [];
}
