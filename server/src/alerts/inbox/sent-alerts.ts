import type { SentAlert } from '@safety/domain/alerts/inbox-api';
import { CHANNELS } from '@safety/domain/alerts/notifier';
import { toIso } from '@safety/domain/common/time';
import { type Directory, memberName } from '@safety/domain/organisations/directory';

import { alsoInOrganisation } from '../../platform/db/branches';
import type { Database } from '../../platform/db/tables';
import { tellingOf } from '../summary';

/** Who was told of a subject and what became of it, newest first. The caller may see the subject. */
export async function sentAlertsAbout(
  db: Database,
  directory: Directory,
  subjectId: string,
): Promise<SentAlert[]> {
  const rows = await tellingOf(db, subjectId)
    .select(['noticeId', 'userId', 'standsInFor', 'event', 'createdAt'])
    .select(['channel', 'state', 'fault', 'sentAt', 'deliveredAt', 'openedAt', 'held', 'runAt'])
    .select(['subjectId', 'summaryId'])
    .where(alsoInOrganisation(directory.organisation.id))
    .where('resentAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .orderBy('event')
    .orderBy('userId')
    .execute();
  const byChannel = new Map(
    rows
      .filter(({ summaryId }) => summaryId === null)
      .map((row) => [row.noticeId + row.channel, row]),
  );
  return rows
    .filter((row) => row.channel === 'push' && row.subjectId === subjectId)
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
        const heldUntil = row.held && state === 'queued' && !fault ? toIso(row.runAt) : null;
        const at = toIso(row.deliveredAt ?? row.sentAt);
        return { channel, state, fault, at, ...(heldUntil && { heldUntil }) };
      }),
    }));
}
