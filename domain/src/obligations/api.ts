import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { instant, pageOf, pageQuery } from '../common/fields';
import { URGENCIES } from './model';

const waitingItem = z.object({
  /** `hazard`, `alarm`, `round`, `exam`, and whichever kinds a later release adds. */
  kind: z.string(),
  id: z.string(),
  /** The app's screen for it. */
  path: z.string(),
  number: z.string().nullable(),
  /** In the request's language, as is the action's label. */
  title: z.string(),
  place: z.string().nullable(),
  departmentId: z.string().nullable(),
  departmentName: z.string().nullable(),
  assigneeId: z.string().nullable(),
  action: z.object({ name: z.string(), label: z.string() }),
  urgency: z.enum(URGENCIES),
  dueAt: instant.nullable(),
  overdue: z.boolean(),
  escalationLevel: z.number(),
});
export type WaitingItem = z.output<typeof waitingItem>;

export const obligationApi = {
  mine: endpoint({
    method: 'GET',
    path: '/obligations',
    summary: 'What waits on the caller, most urgent first, each with its one action',
    access: 'member',
    query: pageQuery,
    response: pageOf(waitingItem).extend({
      /** How many wait in all, by kind. */
      counts: z.record(z.string(), z.number()),
    }),
  }),
};
