import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { id } from '../common/fields';
import { equipmentType } from '../equipment/api';
import { proofs } from './proof';
import { scheduleInput } from './schedule-fields';

export const MAX_PAIRS = 3000;

const pair = z.object({ checklistId: id, areaId: id });
export type Pair = z.output<typeof pair>;

export const bulkTemplateApi = {
  create: endpoint({
    method: 'POST',
    path: '/task-templates/bulk',
    summary:
      'Create a template on one schedule for each pair of a checklist and an area that lacks one. With no assignee, each goes to whoever answers for its area',
    access: 'template.manage',
    body: scheduleInput.extend({
      equipmentType: equipmentType.nullish(),
      requires: proofs.optional(),
      pairs: z.array(pair).min(1).max(MAX_PAIRS),
    }),
    response: z.object({ created: z.number(), existing: z.number() }),
    creates: true,
  }),
};

interface Area {
  id: string;
  name: string;
}

/** A title that holds "Line 12" does not thereby name "Line 1". */
function areasNamedIn(title: string, areas: readonly Area[]): Area[] {
  const named = areas.filter(({ name }) => title.includes(name));
  return named.filter(
    ({ name }) => !named.some((other) => other.name !== name && other.name.includes(name)),
  );
}

/** Every checklist with every area, or only with those that its title names. */
export function pairsOf(
  checklists: readonly { id: string; title: string }[],
  areas: readonly Area[],
  byName: boolean,
): Pair[] {
  return checklists.flatMap(({ id: checklistId, title }) =>
    (byName ? areasNamedIn(title, areas) : areas).map((area) => ({ checklistId, areaId: area.id })),
  );
}
