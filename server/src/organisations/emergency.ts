import { checkVersion } from '@safety/domain/common/version';
import {
  emergencyApi,
  type EmergencyContact,
  type EmergencyPage,
} from '@safety/domain/emergency/api';

import { changesBetween } from '../audit/changes';
import { fromJson, type Json, toJson } from '../platform/db/json';
import type { Database } from '../platform/db/tables';
import { insert, type Outcome, update } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Feature } from '../platform/feature';
import { type Call, decide, respond } from '../platform/http/routes';
import type { Services } from './directories';

declare module '../platform/db/tables' {
  interface Tables {
    /** `id` is the organisation's. */
    emergencyPages: {
      id: string;
      contacts: Json<EmergencyContact[]>;
      plan: string;
      version: number;
    };
  }
}

async function readPage(db: Database, orgId: string): Promise<EmergencyPage> {
  const stored = db.selectFrom('emergencyPages').selectAll().where('id', '=', orgId);
  const { contacts = null, plan = '', version = 0 } = (await stored.executeTakeFirst()) ?? {};
  return { contacts: fromJson(contacts) ?? [], plan, version };
}

/** The part of the page that an enterprise's grid officers see too. */
export async function emergencyContactsOf(
  db: Database,
  orgId: string,
): Promise<EmergencyContact[]> {
  return (await readPage(db, orgId)).contacts;
}

function audited({ contacts, plan }: Omit<EmergencyPage, 'version'>): Record<string, unknown> {
  const emergencyContacts = contacts.map(({ name, phone }) => `${name} ${phone}`);
  return { emergencyContacts, emergencyText: plan };
}

async function savePage(
  db: Database,
  { caller, body }: Call<typeof emergencyApi.set>,
): Promise<Outcome<EmergencyPage>> {
  const id = caller.orgId;
  const was = await readPage(db, id);
  const detail = changesBetween(audited(was), audited(body));
  if (!detail) return { writes: [], answer: was };
  checkVersion(body.version, was.version);
  const answer = { ...body, version: was.version + 1 };
  const row = { ...answer, contacts: toJson(body.contacts) };
  const subject = caller.directory.organisation.name;
  return {
    writes: [
      was.version === 0
        ? insert('emergencyPages', { id, ...row })
        : update('emergencyPages', { id, version: was.version }, row),
      emit('emergency.update', {
        author: caller,
        entityId: id,
        subject,
        detail,
        seenBy: ['can:member'],
      }),
    ],
    answer,
  };
}

export function emergencyFeature({ db }: Services): Feature {
  return {
    routes: [
      respond(emergencyApi.get, ({ caller }) => readPage(db, caller.orgId)),
      decide(emergencyApi.set, (call) => savePage(db, call)),
    ],
  };
}
