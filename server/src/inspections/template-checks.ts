import { invalidInput } from '@safety/domain/common/refusal';
import { instantOn } from '@safety/domain/common/time';
import { REQUIRED } from '@safety/domain/common/validation';
import type { TemplateFields } from '@safety/domain/inspections/api';
import { coveredItems, mostItems } from '@safety/domain/inspections/items';
import { labelNeeded } from '@safety/domain/inspections/proof';
import * as refuse from '@safety/domain/inspections/refusals';
import { missingHolder } from '@safety/domain/inspections/schedule-fields';
import { departmentName } from '@safety/domain/organisations/directory';
import { unknownChoice } from '@safety/domain/organisations/refusals';
import { crewsCovering } from '@safety/domain/shifts/duty';

import { chosen } from '../organisations/choices';
import type { Caller } from '../platform/http/caller';

type Check = (caller: Caller, fields: TemplateFields, was?: TemplateFields) => void;

const checkPlace: Check = ({ directory }, { departmentId, areaId, area }, was) => {
  if (departmentId !== was?.departmentId)
    chosen(directory.departments, departmentId, 'departmentId');
  if (areaId && areaId !== was?.areaId) chosen(directory.areas, areaId, 'areaId');
  if (!areaId && !area) throw refuse.placeNeeded();
};

/** Checked only when it changes, so that a template whose register has grown can still be paused. */
const checkItemCount: Check = ({ directory }, fields, was) => {
  const isSame = (['equipmentType', 'areaId', 'departmentId'] as const).every(
    (key) => fields[key] === was?.[key],
  );
  if (isSame && fields.checkPoints.length === was?.checkPoints.length) return;
  const most = mostItems(fields);
  if (coveredItems(directory, fields).length > most) throw refuse.tooManyItems(most);
};

const checkHolder: Check = ({ directory }, fields, was) => {
  const { assignTo, crewId, departmentId } = fields;
  const missing = missingHolder(fields);
  if (missing)
    throw invalidInput(
      { zh: `${missing}: ${REQUIRED.zh}`, en: `${missing}: ${REQUIRED.en}` },
      missing,
    );
  const crew = directory.roster.crews.find(({ id, archived }) => id === crewId && !archived);
  if (crewId && crewId !== was?.crewId && !crew) throw unknownChoice('crewId');
  const isNew = assignTo !== was?.assignTo || departmentId !== was.departmentId;
  if (assignTo === 'duty' && isNew && crewsCovering(directory, departmentId).length === 0) {
    throw refuse.nobodyOnDuty(departmentName(directory, departmentId) ?? '');
  }
};

const checkShifts: Check = ({ directory }, { recurrence, shiftIds }) => {
  const { shifts } = directory.roster;
  if (recurrence === 'shift' && shifts.length === 0) throw refuse.noShifts();
  if (!shiftIds.every((id) => shifts.some((shift) => shift.id === id)))
    throw unknownChoice('shiftIds');
};

const checkDates: Check = ({ directory, now }, fields, was) => {
  const { recurrence, startDate, dueDate, dueTime } = fields;
  const dates = ['recurrence', 'startDate', 'dueDate', 'dueTime'] as const;
  if (recurrence !== 'once' || dates.every((name) => fields[name] === was?.[name])) return;
  const isAhead = dueDate && instantOn(dueDate, directory.organisation.timeZone, dueTime) > now;
  if (!isAhead || (startDate ?? dueDate) > dueDate) throw refuse.dueDateNotAhead();
};

const checkProof: Check = (_, { requires, areaId, equipmentType }) => {
  if (requires?.includes('scan') && !areaId && !equipmentType) throw labelNeeded();
};

/** Only what differs from `was` is checked, so a template whose area has gone can still be paused. */
export const checkTemplate: Check = (caller, fields, was) => {
  for (const check of [
    checkPlace,
    checkItemCount,
    checkHolder,
    checkShifts,
    checkDates,
    checkProof,
  ])
    check(caller, fields, was);
};

/** Empties whatever the chosen assignment and recurrence leave unused, so that nothing relies on it. */
export function withoutUnused(fields: TemplateFields): TemplateFields {
  const { assignTo, recurrence } = fields;
  return {
    ...fields,
    assigneeId: assignTo === 'person' ? fields.assigneeId : null,
    crewId: assignTo === 'crew' ? fields.crewId : null,
    shiftIds: recurrence === 'shift' ? fields.shiftIds : [],
  };
}
