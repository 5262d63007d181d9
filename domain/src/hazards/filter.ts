import { z } from 'zod';

import { day, flag, id, text } from '../common/fields';
import { isReversed, periodFilter, REVERSED_PERIOD } from '../common/period';
import { withMessage } from '../common/validation';
import { FIGURES } from '../dashboard/figures';
import { sortBy } from '../lists/model';
import { departmentGroup } from '../organisations/department-groups';
import { CLOSURES, HAZARD_LEVELS, HAZARD_SOURCES, HAZARD_STATES } from './model';

/** `from` and `to` are the first and last day that the server received them on. */
export const hazardFilter = periodFilter
  .safeExtend({
    /** Any part of it. */
    number: text(40).optional(),
    state: z.enum([...HAZARD_STATES, 'open']).optional(),
    level: z.enum(HAZARD_LEVELS).optional(),
    /** Includes the departments beneath it. */
    departmentId: id.optional(),
    group: departmentGroup.optional(),
    areaId: id.optional(),
    equipmentId: id.optional(),
    category: text(40).optional(),
    source: z.enum(HAZARD_SOURCES).optional(),
    assigneeId: id.optional(),
    reporterId: id.optional(),
    deadlineFrom: day.optional(),
    deadlineTo: day.optional(),
    withCost: flag.optional(),
    /** Reported by, or assigned to, the caller. */
    mine: flag.optional(),
    /** The caller has the next move. */
    waiting: flag.optional(),
    overdue: flag.optional(),
    closure: z.enum(CLOSURES).optional(),
    /** One of three or more of a category in one area or item within 90 days. */
    repeat: flag.optional(),
    /** Lists instead the hazards behind that figure of the period. */
    figure: z.enum(FIGURES).optional(),
    /** Words that are each somewhere on the hazard as it now stands. */
    q: text(100).optional(),
  })
  .refine(
    ({ deadlineFrom: from, deadlineTo: to }) => !isReversed({ from, to }),
    withMessage(REVERSED_PERIOD, ['deadlineTo']),
  );
export type HazardFilter = z.output<typeof hazardFilter>;

export const hazardListView = hazardFilter.safeExtend({
  sort: sortBy([
    'number',
    'level',
    'title',
    'state',
    'area',
    'department',
    'assignee',
    'deadline',
    'reported',
    'category',
    'source',
    'reporter',
    'cost',
  ]),
});
export type HazardListView = z.output<typeof hazardListView>;
