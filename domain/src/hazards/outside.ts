import { z } from 'zod';

import { day, requiredText } from '../common/fields';
import { withMessage } from '../common/validation';

export const OUTSIDE_SOURCES = ['government', 'expert'] as const;

export const documentNumber = requiredText(80);

/** What an inspector or expert from outside found. A document's findings share its number. */
export const outsideFinding = z
  .object({
    source: z.enum(OUTSIDE_SOURCES),
    finder: requiredText(100),
    foundOn: day,
    documentNumber,
    orderedDeadline: day,
  })
  .refine(
    ({ foundOn, orderedDeadline }) => foundOn <= orderedDeadline,
    withMessage(
      { zh: '责令期限不能早于检查日期', en: 'The deadline cannot be before the inspection' },
      ['orderedDeadline'],
    ),
  );
export type OutsideFinding = z.output<typeof outsideFinding>;
