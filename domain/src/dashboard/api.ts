import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { day, id } from '../common/fields';
import { periodFilter } from '../common/period';
import { hazard } from '../hazards/views';
import { departmentGroup } from '../organisations/department-groups';

const tally = z.object({
  /** Rounds due in the period. */
  done: z.number(),
  /** Those of `done` that were walked only after they fell overdue. */
  late: z.number(),
  pending: z.number(),
  overdue: z.number(),
  /** Hazards open now, whenever they were reported. */
  open: z.number(),
  openMajor: z.number(),
  openOverdue: z.number(),
  /** The period's hazards: `carriedIn` + `reported` − `dismissed` − `fixed` = `carriedOut`. */
  carriedIn: z.number(),
  /** Received in the period, whatever became of them. */
  reported: z.number(),
  fixed: z.number(),
  /** Those of `fixed` that were accepted by their deadline. */
  fixedOnTime: z.number(),
  carriedOut: z.number(),
  /** Dismissed in the period, whenever they were received. */
  dismissed: z.number(),
  /** Of the rectifications submitted in the period. */
  costYuan: z.number(),
});
export type Tally = z.output<typeof tally>;

/** Includes the departments beneath it, so only the topmost add up to the total. */
const departmentTally = tally.extend({
  /** Null for hazards reported before the organisation had any department. */
  id: id.nullable(),
  name: z.string().nullable(),
  parentId: id.nullable(),
  headName: z.string().nullable(),
  /** Who missed the overdue rounds, whoever holds them now. */
  overdueBy: z.array(z.object({ assigneeId: id, name: z.string(), count: z.number() })),
  /** The open hazards with the nearest deadlines. */
  pressing: z.array(hazard),
});
export type DepartmentTally = z.output<typeof departmentTally>;

const count = z.number();
const inArea = z.object({ areaId: id, areaName: z.string(), count });

const trends = z.object({
  /** The twelve whole months that end with the period's last. */
  months: z.array(z.object({ from: day, to: day, reported: count, fixed: count })),
  /** The commonest five among the hazards found in the period. */
  categories: z.array(z.object({ category: z.string(), count })),
  areas: z.array(inArea),
  repeats: z.array(inArea.extend({ category: z.string() })),
});
export type Trends = z.output<typeof trends>;

export const dashboardApi = {
  get: endpoint({
    method: 'GET',
    path: '/dashboard',
    summary: "Rounds, open hazards and cost for each department in the caller's scope",
    access: 'records.read',
    /** Both days count. They default to this month's first and last. */
    query: periodFilter,
    response: z.object({ from: day, to: day, total: tally, departments: z.array(departmentTally) }),
  }),
  trends: endpoint({
    method: 'GET',
    path: '/dashboard/trends',
    summary: 'Hazards found and fixed by month, and the top categories, areas and repeats',
    access: 'records.read',
    query: periodFilter.safeExtend({
      departmentId: id.optional(),
      group: departmentGroup.optional(),
    }),
    response: trends,
  }),
};
