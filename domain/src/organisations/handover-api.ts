import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { id } from '../common/fields';
import { person } from './people-api';

/** How many of each thing would pass to a successor. */
const counts = z.object({
  hazards: z.number(),
  templates: z.number(),
  rounds: z.number(),
  departments: z.number(),
  chainSteps: z.number(),
  /** These pass only to another grid officer. The admins watch any that are left with none. */
  cells: z.number(),
});
const holdings = counts.extend({
  /** Any other kinds of work that they hold. */
  other: z
    .array(z.object({ label: z.object({ zh: z.string(), en: z.string() }), count: z.number() }))
    .optional(),
});
export type Holdings = z.output<typeof holdings>;
export const HOLDING_KINDS = counts.keyof().options;

export function needsSuccessor(held: Holdings): boolean {
  return Boolean(held.other) || HOLDING_KINDS.some((kind) => kind !== 'cells' && held[kind] > 0);
}

export const handoverApi = {
  holdings: endpoint({
    method: 'GET',
    path: '/users/:id/holdings',
    summary: 'What a person would have to hand over',
    access: 'organisation.manage',
    response: holdings.extend({
      /** They cannot leave until they have handed over the operator's role. */
      operator: z.literal(true).optional(),
    }),
  }),
  deactivate: endpoint({
    method: 'POST',
    path: '/users/:id/deactivate',
    summary: 'End their access or revoke their agency invitation, and hand over what they hold',
    access: 'organisation.manage',
    body: z.object({ successorId: id.nullish() }),
    response: person,
  }),
  reactivate: endpoint({
    method: 'POST',
    path: '/users/:id/reactivate',
    summary: 'Give their access back. What was handed over stays where it is',
    access: 'organisation.manage',
    response: person,
  }),
};
