// What questions and exams share: both are listed newest first, edited by version, and archived.
import { randomUUID } from 'node:crypto';

import { checkVersion } from '@safety/domain/common/version';
import { type Expression, sql, type SqlBool } from 'kysely';

import type { Author } from '../platform/http/caller';
import type { Archivable } from './tables';

export function newArchivable({ orgId, now }: Author): Archivable {
  return { id: randomUUID(), orgId, createdAt: now, archivedAt: null, version: 1 };
}

/** The cursor is the id of the last row of the page before. */
export function archivableFilter(
  table: 'questions' | 'exams',
  orgId: string,
  { archived, cursor }: { archived?: boolean; cursor?: string },
): Expression<SqlBool> {
  const last = sql`select "createdAt", id from ${sql.table(table)} where id = ${cursor}`;
  return sql`"orgId" = ${orgId} and "archivedAt" is ${sql.raw(archived ? 'not null' : 'null')}
    ${cursor ? sql`and ("createdAt", id) < (${last})` : sql``}`;
}

export interface Revision<Fields> {
  fields?: Fields;
  archived?: boolean;
  version?: number;
}

export function revise(
  was: Archivable,
  { archived, version }: Revision<unknown>,
  now: number,
): Pick<Archivable, 'archivedAt' | 'version'> & { action: 'update' | 'archive' | 'restore' } {
  checkVersion(version, was.version);
  const next = { version: was.version + 1, archivedAt: was.archivedAt };
  if (archived === undefined || archived === (was.archivedAt !== null)) {
    return { ...next, action: 'update' };
  }
  return { ...next, archivedAt: archived ? now : null, action: archived ? 'archive' : 'restore' };
}
