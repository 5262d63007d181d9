import type { Fault } from '@safety/domain/alerts/delivery';
import type { Facts } from '@safety/domain/alerts/message';
import type { ActionOn } from '@safety/domain/audit/catalogue';
import { type Directory, memberName } from '@safety/domain/organisations/directory';

import { system } from '../audit/author';
import type { Services } from '../organisations/directories';
import { fromJson } from '../platform/db/json';
import type { NewRow } from '../platform/db/tables';
import { update, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Author } from '../platform/http/caller';
import { viewersOf } from './queue';

/** Of an SMS or WeChat alert. A push has none. */
export function factsOf(alert: NewRow<'alerts'>): Facts {
  return fromJson(alert.facts ?? null) ?? ({} as Facts);
}

/** Named as its subject is, so that a search for a hazard's number finds its alerts too. */
export function alertEvent(
  author: Author,
  directory: Directory,
  alert: NewRow<'alerts'>,
  action: ActionOn<'alert'>,
  detail: Record<string, unknown> = {},
): Write {
  const { id, userId, channel, departmentId, subjectKind, subjectId } = alert;
  const { number, summary, headline } = factsOf(alert);
  const recipient = memberName(directory, userId);
  return emit(`alert.${action}`, {
    author,
    entityId: id,
    subject: [number, summary].filter(Boolean).join(' '),
    departmentId,
    detail: { recipient, userId, channel, headline, subjectKind, subjectId, ...detail },
    seenBy: viewersOf(alert),
  });
}

export interface Receipt {
  /** Null when the message arrived. */
  fault: Fault | null;
  faultCode?: string | null;
  at: number;
}

/**
 * What a gateway's receipt changes. It may come before the send's answer, twice or out of order,
 * so only proof of delivery overrules a failure, and nothing overrules that proof.
 */
export async function receiptWrites(
  { directoryOf }: Services,
  alert: NewRow<'alerts'>,
  { fault, faultCode = null, at }: Receipt,
): Promise<Write[]> {
  const { id, orgId } = alert;
  const state = fault ? 'failed' : 'delivered';
  if (alert.state === 'delivered' || alert.state === state) return [];
  const why = { fault, faultCode: fault && faultCode };
  const times = {
    triedAt: alert.sentAt ?? at,
    sentAt: alert.sentAt ?? at,
    deliveredAt: fault ? null : at,
    runAt: null,
  };
  return [
    update('alerts', { id, state: alert.state }, { state, ...why, ...times }),
    alertEvent(system(orgId, at), await directoryOf(orgId), alert, fault ? 'fail' : 'deliver', why),
  ];
}
