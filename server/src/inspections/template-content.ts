import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { TemplateContent } from '@safety/domain/inspections/api';
import { pointsNeeded } from '@safety/domain/inspections/refusals';
import { unknownChoice } from '@safety/domain/organisations/refusals';

import { findChecklist, type StoredChecklist } from '../checklists/queries';
import type { Database } from '../platform/db/tables';
import { update, type Write } from '../platform/db/writes';

type Chosen = Partial<Pick<TemplateContent, 'checklistId' | 'checkPoints'>>;

/** A template keeps its own copy, so its version alone says what an offline phone walked. */
export function contentFrom({ id, version, title, points }: StoredChecklist): TemplateContent {
  return {
    checklistId: id,
    checklistVersion: version,
    checklistTitle: title,
    checkPoints: points.map(({ text }) => text),
    points,
  };
}

/** Goes with taking up a checklist. If that races an edit of it, the second is decided again. */
export function guardChecklist({ checklistId: id, checklistVersion }: TemplateContent): Write[] {
  if (!id || !checklistVersion) return [];
  return [update('checklists', { id, version: checklistVersion }, { lastUse: randomUUID() })];
}

/** What a template checks, from a library checklist or typed lines. `was` is given for an edit. */
export async function contentOf(
  db: Database,
  orgId: string,
  chosen: Chosen,
  was?: TemplateContent,
): Promise<TemplateContent> {
  const { checkPoints = was?.checkPoints ?? [] } = chosen;
  // Lines that differ from the checklist's take its place.
  const kept = isDeepStrictEqual(checkPoints, was?.checkPoints) ? was?.checklistId : null;
  const { checklistId = kept } = chosen;
  if (checklistId) {
    const checklist = await findChecklist(db, orgId, checklistId);
    const isOffered = checklist?.archivedAt === null || checklistId === was?.checklistId;
    if (!checklist || !isOffered) throw unknownChoice('checklistId');
    return contentFrom(checklist);
  }
  if (checkPoints.length === 0) throw pointsNeeded();
  return {
    checkPoints,
    checklistId: undefined,
    checklistVersion: undefined,
    checklistTitle: undefined,
    points: undefined,
  };
}
