import { z } from 'zod';

import { id } from '../common/fields';
import { withMessage } from '../common/validation';
import { endsAfterItStarts, MOST_PARTS, teamFields } from './api';

const share = z.object({
  assigneeId: id,
  areaIds: z.array(id).min(1),
  checklistIds: z.array(id).min(1),
});

/** The form asks what each inspector takes. Every checklist in every area of theirs is one part. */
export const teamForm = teamFields
  .extend({ shares: z.array(share).min(1) })
  .refine(...endsAfterItStarts)
  .transform(({ shares, ...fields }) => ({
    ...fields,
    parts: shares.flatMap(({ assigneeId, areaIds, checklistIds }) =>
      areaIds.flatMap((areaId) =>
        checklistIds.map((checklistId) => ({ areaId, checklistId, assigneeId })),
      ),
    ),
  }))
  .refine(
    ({ parts }) => parts.length <= MOST_PARTS,
    withMessage(
      {
        zh: `全部分工合计最多 ${MOST_PARTS} 次巡检`,
        en: `All the parts together can make at most ${MOST_PARTS} rounds`,
      },
      ['shares', '0', 'checklistIds'],
    ),
  );
