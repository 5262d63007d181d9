import { entriesOf } from '../chain';
import { auditEvent, system } from '../events';

export const someEvent = (orgId, subject) =>
  auditEvent(system(orgId, 0), { entity: 'area', entityId: 'area', action: 'update', subject });

export const storedIds = async (db) =>
  (await db.selectFrom('auditEvents').select('id').orderBy('id').execute()).map(({ id }) => id);

/** In the order of the chain. */
export const sealedIds = async (db) =>
  (await db.selectFrom('auditSeals').select('entries').orderBy('number').execute())
    .flatMap(entriesOf)
    .map(([id]) => id);
