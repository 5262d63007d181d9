import type { PastNotice } from '@safety/domain/obligations/agenda';

import type { Database } from '../platform/db/tables';

/** Everyone's alerts about these subjects, one for each person and occasion. */
export async function noticesAbout(
  db: Database,
  subjectIds: string[],
): Promise<(PastNotice & { subjectId: string })[]> {
  const rows = await db
    .selectFrom('alerts')
    .select(['noticeId', 'channel', 'state'])
    .select(['subjectId', 'userId', 'event', 'createdAt', 'openedAt'])
    .where('subjectId', 'in', subjectIds)
    .execute();
  const texted = new Set(
    rows
      .filter(({ channel, state }) => channel !== 'push' && ['sent', 'delivered'].includes(state))
      .map(({ noticeId }) => noticeId),
  );
  return rows
    .filter(({ channel }) => channel === 'push')
    .map((row) => ({ ...row, texted: texted.has(row.noticeId) }));
}
