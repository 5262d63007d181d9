import { found } from '@safety/domain/common/refusal';

import { fromJson, toJson } from '../platform/db/json';
import type { Database } from '../platform/db/tables';
import { insert, remove, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Author } from '../platform/http/caller';

/** Where the operator lets the server connect on an organisation's behalf, for each purpose. */
const GRANTS = {
  // Until the operator says otherwise, only the first organisation reaches the server's network.
  cameraNetworks: {
    table: 'cameraGrants',
    ofFirst: ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16'],
  },
  chatHosts: { table: 'chatGrants', ofFirst: [] },
} as const;
export type Grant = keyof typeof GRANTS;

export async function grantedTo(db: Database, orgId: string, grant: Grant): Promise<string[]> {
  const { table, ofFirst } = GRANTS[grant];
  const first = db.selectFrom('organisations').select('id').orderBy('createdAt').limit(1);
  const own = db.selectFrom(table).select('networks').where('id', '=', orgId);
  const { networks, firstId } = found(
    await db
      .selectFrom('organisations')
      .select([own.as('networks'), first.as('firstId')])
      .where('id', '=', orgId)
      .executeTakeFirst(),
  );
  return fromJson(networks) ?? (firstId === orgId ? [...ofFirst] : []);
}

/** Replaces what the author's organisation is granted. */
export async function replaceGrant(
  db: Database,
  author: Author,
  grant: Grant,
  given: readonly string[],
): Promise<{ writes: Write[]; granted: string[] }> {
  const id = author.orgId;
  const { table } = GRANTS[grant];
  const granted = [...new Set(given)];
  const before = { [grant]: await grantedTo(db, id, grant) };
  const organisation = db.selectFrom('organisations').select('name').where('id', '=', id);
  const event = emit('organisation.update', {
    author,
    entityId: id,
    subject: (await organisation.executeTakeFirstOrThrow()).name,
    detail: { before, after: { [grant]: granted } },
  });
  const writes = [remove(table, { id }), insert(table, { id, networks: toJson(granted) }), event];
  return { writes, granted };
}
