import type { SentAlert } from '@safety/domain/alerts/inbox-api';
import { CHANNELS } from '@safety/domain/alerts/notifier';
import { toIso } from '@safety/domain/common/time';
import { type Directory, memberName } from '@safety/domain/organisations/directory';

import type { Database } from '../../platform/db/tables';

/** Who was told of a subject and what became of it, newest first. The caller may see the subject. */
export async function sentAlertsAbout(
  db: Database,
  directory: Directory,
  subjectId: string,
): Promise<SentAlert[]> {
  const rows = await db
    .selectFrom('alerts')
    .select(['noticeId', 'userId', 'standsInFor', 'event', 'createdAt'])
    .select(['channel', 'state', 'fault', 'sentAt', 'deliveredAt', 'openedAt'])
    .where('subjectId', '=', subjectId)
    .where('orgId', '=', directory.organisation.id)
    .where('resentAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .orderBy('event')
    .orderBy('userId')
    .execute();
  const byChannel = new Map(rows.map((row) => [row.noticeId + row.channel, row]));
  return rows
    .filter(({ channel }) => channel === 'push')
    .map((push) => ({
      id: push.noticeId,
      userId: push.userId,
      name: memberName(directory, push.userId) ?? '',
      standsInForName: memberName(directory, push.standsInFor),
      event: push.event,
      createdAt: toIso(push.createdAt),
      openedAt: toIso(push.openedAt),
      channels: CHANNELS.flatMap((channel) => {
        const row = byChannel.get(push.noticeId + channel);
        if (!row) return [];
        const { state, fault } = row;
        return { channel, state, fault, at: toIso(row.deliveredAt ?? row.sentAt) };
      }),
    }));
}
