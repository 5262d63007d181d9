import { OPEN_STATES } from '@safety/domain/hazards/model';
import type { Department, Directory } from '@safety/domain/organisations/directory';
import type { Holdings } from '@safety/domain/organisations/handover-api';

import { cellsHeldBy } from '../grid/handover';
import type { HazardRow } from '../hazards/views';
import type { Database } from '../platform/db/tables';

export function hazardsHeldBy(db: Database, orgId: string, userId: string): Promise<HazardRow[]> {
  return db
    .selectFrom('hazards')
    .selectAll()
    .where((eb) => eb.and({ orgId, assigneeId: userId }))
    .where('state', 'in', OPEN_STATES)
    .execute();
}

export function departmentsHeadedBy(directory: Directory, userId: string): Department[] {
  return [...directory.departments.values()].filter(({ headUserId }) => headUserId === userId);
}

export async function holdingsOf(
  db: Database,
  directory: Directory,
  userId: string,
): Promise<Holdings> {
  const theirs = { orgId: directory.organisation.id, assigneeId: userId };
  const [hazards, templates, rounds] = await Promise.all([
    hazardsHeldBy(db, theirs.orgId, userId),
    db
      .selectFrom('taskTemplates')
      .select('id')
      .where((eb) => eb.and({ ...theirs, archivedAt: null }))
      .execute(),
    db
      .selectFrom('tasks')
      .select('id')
      .where((eb) => eb.and({ ...theirs, completedAt: null }))
      .execute(),
  ]);
  return {
    hazards: hazards.length,
    templates: templates.length,
    rounds: rounds.length,
    departments: departmentsHeadedBy(directory, userId).filter(({ archived }) => !archived).length,
    cells: (await cellsHeldBy(db, theirs.orgId, userId)).length,
    chainSteps: directory.chain.filter((step) => step.userId === userId).length,
  };
}
