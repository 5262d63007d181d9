import { found } from '@safety/domain/common/refusal';

import { fromJson, toJson } from '../../platform/db/json';
import type { Database } from '../../platform/db/tables';
import { insert, type Outcome, remove } from '../../platform/db/writes';
import { emit } from '../../platform/events';
import type { Author } from '../../platform/http/caller';
import type { Platform } from '../../platform/services';

const PRIVATE_RANGES = ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16'];

/** Until the operator says otherwise, only the first organisation reaches the server's network. */
export async function cameraNetworksOf(db: Database, orgId: string): Promise<string[]> {
  const first = db.selectFrom('organisations').select('id').orderBy('createdAt').limit(1);
  const { networks, firstId } = found(
    await db
      .selectFrom('organisations as o')
      .leftJoin('cameraGrants as g', 'g.id', 'o.id')
      .select(['g.networks', first.as('firstId')])
      .where('o.id', '=', orgId)
      .executeTakeFirst(),
  );
  if (networks !== null) return fromJson(networks);
  return firstId === orgId ? PRIVATE_RANGES : [];
}

/** Replaces the networks of the author's organisation. */
export async function grantCameraNetworks(
  { db }: Platform,
  author: Author,
  granted: readonly string[],
): Promise<Outcome<{ networks: string[] }>> {
  const id = author.orgId;
  const networks = [...new Set(granted)];
  const before = { cameraNetworks: await cameraNetworksOf(db, id) };
  const organisation = db.selectFrom('organisations').select('name').where('id', '=', id);
  const event = emit('organisation.update', {
    author,
    entityId: id,
    subject: (await organisation.executeTakeFirstOrThrow()).name,
    detail: { before, after: { cameraNetworks: networks } },
  });
  const grant = insert('cameraGrants', { id, networks: toJson(networks) });
  return { writes: [remove('cameraGrants', { id }), grant, event], answer: { networks } };
}
