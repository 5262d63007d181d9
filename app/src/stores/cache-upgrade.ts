import { type StoredResult, upgradeResults } from '@safety/domain/checklists/marks';
import { hazardApi } from '@safety/domain/hazards/api';
import { instructionsIn } from '@safety/domain/hazards/history';
import type { Hazard, HazardDetail } from '@safety/domain/hazards/views';
import { taskApi } from '@safety/domain/inspections/api';
import { organisationApi } from '@safety/domain/organisations/api';

/** Raise it whenever an answer gains a field that a screen relies on, and fill that in below. */
export const CACHE_FORMAT = 3;

type Answer = Record<string, unknown>;

const withDefaults = (items: unknown, defaults: Answer): Answer[] =>
  (items as Answer[]).map((item) => ({ ...defaults, ...item }));

const withFoundAt = (hazard: Answer): Answer => ({
  foundAt: (hazard as Hazard).createdAt,
  ...hazard,
});

/** Each stands in for the server's own value until the next connection. */
const UPGRADES: Record<string, (answer: Answer) => Answer> = {
  [organisationApi.structure.path]: (structure) => ({
    version: 0,
    ...structure,
    departments: withDefaults(structure.departments, { version: 0 }),
    areas: withDefaults(structure.areas, { version: 0 }),
    jobTypes: withDefaults(structure.jobTypes, { version: 0 }),
  }),
  [taskApi.agenda.path]: (agenda) => ({
    ...agenda,
    items: withDefaults(agenda.items, { missedById: null, missedByName: null }).map((task) => ({
      ...task,
      results: upgradeResults(task.results as StoredResult[]),
    })),
  }),
  [hazardApi.list.path]: (page) => ({ ...page, items: (page.items as Answer[]).map(withFoundAt) }),
  [hazardApi.get.path]: (hazard) => ({
    defaultDeadline: hazard.deadline,
    missedDeadlines: [],
    instructions: instructionsIn((hazard as HazardDetail).timeline),
    ...withFoundAt(hazard),
  }),
};

/** Adds to an answer that an earlier release stored what today's screens expect of it. */
export function upgradeAnswer(path: string, answer: unknown): unknown {
  return UPGRADES[path]?.(answer as Answer) ?? answer;
}
