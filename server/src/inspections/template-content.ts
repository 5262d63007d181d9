import { isDeepStrictEqual } from 'node:util';

import type { TemplateContent } from '@safety/domain/inspections/api';
import { pointsNeeded } from '@safety/domain/inspections/refusals';
import { unknownChoice } from '@safety/domain/organisations/refusals';

import { findChecklist, type StoredChecklist } from '../checklists/queries';
import type { Database } from '../platform/db/tables';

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
