import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { day, id } from '../common/fields';
import { saying } from '../common/validation';
import { hazard } from '../hazards/views';

const tally = z.object({
  /** Rounds due in the period. */
  done: z.number(),
  pending: z.number(),
  overdue: z.number(),
  /** Hazards open now, whenever they were reported. */
  open: z.number(),
  openMajor: z.number(),
  openOverdue: z.number(),
  /** Hazards reported in the period, and what they have cost. */
  reported: z.number(),
  costYuan: z.number(),
});
export type Tally = z.output<typeof tally>;

const departmentTally = tally.extend({
  /** Null for hazards reported before the organisation had any department. */
  id: id.nullable(),
  name: z.string().nullable(),
  headName: z.string().nullable(),
  overdueBy: z.array(z.object({ assigneeId: id, name: z.string(), count: z.number() })),
  /** The open hazards with the nearest deadlines. */
  pressing: z.array(hazard),
});
export type DepartmentTally = z.output<typeof departmentTally>;

export const dashboardApi = {
  get: endpoint({
    method: 'GET',
    path: '/dashboard',
    summary: "Rounds, open hazards and cost for each department in the caller's scope",
    access: 'records.read',
    /** Both days count. They default to this month's first and last. */
    query: z
      .object({ from: day.optional(), to: day.optional() })
      .refine(
        ({ from, to }) => !from || !to || from <= to,
        saying({ zh: '不能早于开始日期', en: 'This cannot be before the first day' }, ['to']),
      ),
    response: z.object({ from: day, to: day, total: tally, departments: z.array(departmentTally) }),
  }),
};
