import { z } from 'zod';

import { checkPointsFrom } from '../checklists/lines';
import { withMessage } from '../common/validation';
import { templateFields } from './api';
import { placeNeeded, pointsNeeded } from './refusals';

const { checkPoints } = templateFields.shape;

/** A template as the editor holds it, with the check points as one text, a line each. */
export const templateForm = templateFields
  .extend({
    checkPoints: z
      .string()
      .transform(checkPointsFrom)
      // Said of the whole text, which is the only field that there is to show it beside.
      .refine(
        (points) => points.every((point) => checkPoints.element.safeParse(point).success),
        withMessage({ zh: '有一行太长，请拆成几项', en: 'One line is too long. Split it up' }),
      )
      .pipe(checkPoints),
  })
  .refine(({ checklistId, checkPoints }) => Boolean(checklistId) || checkPoints.length > 0, {
    ...withMessage(pointsNeeded().text, ['checkPoints']),
    when: () => true,
  })
  .refine(({ areaId, area }) => Boolean(areaId || area), {
    ...withMessage(placeNeeded().text, ['area']),
    when: () => true,
  });
