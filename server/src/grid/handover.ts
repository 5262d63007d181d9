import type { Directory, Member } from '@safety/domain/organisations/directory';

import { changesBetween } from '../audit/changes';
import { servingOfficers } from '../organisations/cells';
import type { Database, Row } from '../platform/db/tables';
import { insert, remove, update, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Author } from '../platform/http/caller';
import { auditedOfficers } from './cells';

export function cellsHeldBy(
  db: Database,
  orgId: string,
  userId: string,
): Promise<Pick<Row<'gridCells'>, 'id' | 'name' | 'version'>[]> {
  return db
    .selectFrom('gridCells')
    .select(['id', 'name', 'version'])
    .where('orgId', '=', orgId)
    .where('archivedAt', 'is', null)
    .where('id', 'in', db.selectFrom('cellOfficers').select('cellId').where('userId', '=', userId))
    .execute();
}

/** Gives one officer's cells to another. With no such successor, the admins watch any left empty. */
export async function handOverCells(
  db: Database,
  directory: Directory,
  author: Author,
  { leaver, successor }: { leaver: Member; successor: Member | undefined },
): Promise<Write[]> {
  if (!successor?.roles.includes('grid_officer')) return [];
  const audited = (userIds: string[]): Record<string, unknown> =>
    auditedOfficers(servingOfficers(directory, userIds, author.now));
  const writes: Write[] = [];
  for (const { id, name, version } of await cellsHeldBy(db, author.orgId, leaver.userId)) {
    const posts = await db
      .selectFrom('cellOfficers')
      .select('userId')
      .where('cellId', '=', id)
      .execute();
    const before = posts.map(({ userId }) => userId);
    const after = [
      ...new Set(before.map((userId) => (userId === leaver.userId ? successor.userId : userId))),
    ];
    const detail = {
      ...changesBetween(audited(before), audited(after)),
      handedOverBy: leaver.name,
    };
    writes.push(
      update('gridCells', { id, version }, { version: version + 1 }),
      remove('cellOfficers', { cellId: id }),
      ...after.map((userId) => insert('cellOfficers', { cellId: id, userId })),
      emit('grid_cell.update', {
        author,
        entityId: id,
        subject: name,
        detail,
        seenBy: ['can:grid.manage'],
      }),
    );
  }
  return writes;
}
