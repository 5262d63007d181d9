import type { Department, Directory } from '@safety/domain/organisations/directory';
import { HOLDING_KINDS, type Holdings } from '@safety/domain/organisations/handover-api';

import { cellsHeldBy } from '../grid/handover';
import type { Obligations } from '../obligations/feature';
import type { Services } from '../organisations/directories';

export interface HandoverServices extends Services {
  obligations: Obligations;
}

export function departmentsHeadedBy(directory: Directory, userId: string): Department[] {
  return [...directory.departments.values()].filter(({ headUserId }) => headUserId === userId);
}

export async function holdingsOf(
  { db, obligations }: HandoverServices,
  directory: Directory,
  userId: string,
): Promise<Holdings> {
  const orgId = directory.organisation.id;
  const work = await obligations.heldBy(orgId, userId);
  const countOf = (sort: string): number => work.find(({ name }) => name === sort)?.count ?? 0;
  const other = work
    .filter(({ name, count }) => count > 0 && !HOLDING_KINDS.some((known) => known === name))
    .map(({ label, count }) => ({ label, count }));
  return {
    hazards: countOf('hazards'),
    templates: countOf('templates'),
    rounds: countOf('rounds'),
    departments: departmentsHeadedBy(directory, userId).filter(({ archived }) => !archived).length,
    cells: (await cellsHeldBy(db, orgId, userId)).length,
    chainSteps: [directory.chain, ...Object.values(directory.departmentChains)]
      .flat()
      .filter((step) => step.userId === userId).length,
    other: other.length > 0 ? other : undefined,
  };
}
