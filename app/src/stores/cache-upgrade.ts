import { type StoredResult, upgradeResults } from '@safety/domain/checklists/marks';
import { toIso } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import { instructionsIn } from '@safety/domain/hazards/history';
import type { Hazard, HazardDetail } from '@safety/domain/hazards/views';
import { taskApi } from '@safety/domain/inspections/api';
import { SCHEDULE_DEFAULTS } from '@safety/domain/inspections/schedule-fields';
import { organisationApi } from '@safety/domain/organisations/api';
import { EMPTY_ROSTER } from '@safety/domain/shifts/roster';
import { z } from 'zod';

/**
 * Raise it whenever an answer gains a field that a screen relies on. Fill that in below, unless
 * one of `BLANKS` will do for it.
 */
export const CACHE_FORMAT = 5;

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

/** A missing field gets the first of these that it can hold. */
const BLANKS = [undefined, null, [], false, 0];

function withBlanks(schema: z.core.$ZodType, value: unknown): unknown {
  if (value === undefined) return BLANKS.find((blank) => z.safeParse(schema, blank).success);
  if (typeof value !== 'object' || value === null) return value;
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable) {
    return withBlanks(schema.unwrap(), value);
  }
  if (schema instanceof z.ZodArray) {
    return (value as unknown[]).map((item) => withBlanks(schema.element, item));
  }
  if (!(schema instanceof z.ZodObject)) return value;
  const filled = Object.entries<z.ZodType>(schema.shape).map(([name, field]) => [
    name,
    withBlanks(field, (value as Answer)[name]),
  ]);
  return Object.fromEntries(filled.filter(([, field]) => field !== undefined));
}

/** An answer that an earlier release stored, in today's shape. Throws if it cannot be read. */
export function upgradeAnswer(
  { path, response }: { path: string; response: z.ZodType },
  answer: unknown,
): unknown {
  return response.parse(withBlanks(response, UPGRADES[path]?.(answer as Answer) ?? answer));
}
