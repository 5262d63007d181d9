import { system } from '../author';
import { entriesOf } from '../chain';
import { auditRow } from '../listeners';

export const someEvent = (orgId, subject) =>
  auditRow('area.update', { author: system(orgId, 0), entityId: 'area', subject });

export const storedIds = async (db) =>
  (await db.selectFrom('auditEvents').select('id').orderBy('id').execute()).map(({ id }) => id);

/** In the order of the chain. */
export const sealedIds = async (db) =>
  (await db.selectFrom('auditSeals').select('entries').orderBy('number').execute())
    .flatMap(entriesOf)
    .map(([id]) => id);
