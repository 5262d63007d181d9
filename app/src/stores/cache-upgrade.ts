import { type StoredResult, upgradeResults } from '@safety/domain/checklists/marks';
import { toIso } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import { instructionsIn } from '@safety/domain/hazards/history';
import type { Hazard, HazardDetail } from '@safety/domain/hazards/views';
import { taskApi } from '@safety/domain/inspections/api';
import { SCHEDULE_DEFAULTS } from '@safety/domain/inspections/schedule-fields';
import { organisationApi } from '@safety/domain/organisations/api';
import { EMPTY_ROSTER } from '@safety/domain/shifts/roster';

/** Raise it whenever an answer gains a field that a screen relies on, and fill that in below. */
export const CACHE_FORMAT = 4;

type Answer = Record<string, unknown>;

const withDefaults = (items: unknown, defaults: Answer): Answer[] =>
  (items as Answer[]).map((item) => ({ ...defaults, ...item }));

const FOR_ONE_PERSON = { assignTo: 'person', crewId: null, crewName: null, crewIds: [] };

const upgradedHazard = (hazard: Answer): Answer => ({
  foundAt: (hazard as Hazard).createdAt,
  equipmentId: null,
  equipmentName: null,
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
    crewRounds: [],
    roster: EMPTY_ROSTER,
    ...agenda,
    items: withDefaults(agenda.items, {
      ...FOR_ONE_PERSON,
      missedById: null,
      missedByName: null,
      opensAt: toIso(0),
      waiver: null,
    }).map((task) => ({ ...task, results: upgradeResults(task.results as StoredResult[]) })),
    templates: withDefaults(agenda.templates, { ...SCHEDULE_DEFAULTS, ...FOR_ONE_PERSON }),
  }),
  [hazardApi.list.path]: (page) => ({
    ...page,
    items: (page.items as Answer[]).map(upgradedHazard),
  }),
  [hazardApi.get.path]: (hazard) => ({
    defaultDeadline: hazard.deadline,
    missedDeadlines: [],
    evidencePending: 0,
    missingFiles: [],
    fixedOnTheSpot: false,
    finder: null,
    documentNumber: null,
    orderedDeadline: null,
    clause: null,
    regulatorToldOn: null,
    congressToldOn: null,
    timeRequest: null,
    recheck: null,
    instructions: instructionsIn((hazard as HazardDetail).timeline),
    ...upgradedHazard(hazard),
  }),
};

/** Adds to an answer that an earlier release stored what today's screens expect of it. */
export function upgradeAnswer(path: string, answer: unknown): unknown {
  return UPGRADES[path]?.(answer as Answer) ?? answer;
}
