import { z } from 'zod';

import { checkPointsFrom } from '../checklists/lines';
import { REQUIRED, withMessage } from '../common/validation';
import { templateFields, waiveReason } from './api';
import { placeNeeded, pointsNeeded } from './refusals';
import { missingHolder } from './schedule-fields';

const { checkPoints } = templateFields.shape;

const needs = (field: string): object => ({ ...withMessage(REQUIRED, [field]), when: () => true });

/** A template as the editor holds it, with the check points as one text, a line each. */
export const templateForm = templateFields
  .extend({
    waiveReason: waiveReason.optional(),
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
  })
  .refine((fields) => missingHolder(fields) !== 'assigneeId', needs('assigneeId'))
  .refine((fields) => missingHolder(fields) !== 'crewId', needs('crewId'))
  .refine(({ recurrence, dueDate }) => recurrence !== 'once' || !!dueDate, needs('dueDate'));
