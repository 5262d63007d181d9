import { z } from 'zod';

import { id, latitude, longitude, requiredText, text, yuan } from '../common/fields';
import { withMessage } from '../common/validation';
import { filesFields, givesFilesOneWay } from '../evidence/api';
import { HAZARD_LEVELS } from './model';
import { outsideFinding } from './outside';

/** Everything in a report but its media, which a form holds as files and not yet as keys. */
export const reportFields = z
  .object({
    title: requiredText(100),
    description: text(2000).default(''),
    level: z.enum(HAZARD_LEVELS),
    category: requiredText(40),
    areaId: id.nullish(),
    /** A place in words, when it is none of the listed areas. */
    area: text(100).nullish(),
    /** Used only with a place in words, by a reporter who has no department. */
    departmentId: id.nullish(),
    /** The item of equipment that it is about. Its area counts when no `areaId` is given. */
    equipmentId: id.nullish(),
    lat: latitude.nullish(),
    lng: longitude.nullish(),
    /** For `POST /hazards`, by a safety officer, leader or admin. */
    outside: outsideFinding.nullish(),
  })
  .refine(
    ({ areaId, area, equipmentId }) => Boolean(areaId || area || equipmentId),
    withMessage({ zh: '请选择区域或填写地点', en: 'Pick an area or type the place' }, ['area']),
  );

// Evidence and alerts are keyed by id alone, so a hazard must not take an alarm's id.
const madeId = id.refine(
  (value) => !/^(alarm|grid)-/.test(value),
  withMessage({ zh: '不能以 alarm- 或 grid- 开头', en: 'This cannot start with alarm- or grid-' }),
);

export const attemptFields = z.object({ note: text(2000).default(''), costYuan: yuan.default(0) });

export const newHazard = reportFields
  .safeExtend({
    id: madeId.optional(),
    ...filesFields,
    /** The reporter's own work on a general hazard, which then awaits acceptance at once. */
    fix: attemptFields.extend(filesFields).check(givesFilesOneWay).optional(),
  })
  .check(givesFilesOneWay);
export type NewHazard = z.output<typeof newHazard>;
