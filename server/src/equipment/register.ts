import { randomUUID } from 'node:crypto';

import type { ActionOn } from '@safety/domain/audit/catalogue';
import type { EquipmentFields } from '@safety/domain/equipment/api';
import { comparable, type EquipmentItem, equipmentName } from '@safety/domain/equipment/model';
import { codeTaken } from '@safety/domain/equipment/refusals';
import { departmentOf } from '@safety/domain/equipment/register';
import { type Directory, memberName } from '@safety/domain/organisations/directory';

import { withdraw } from '../alerts/withdrawal';
import { changesBetween } from '../audit/changes';
import { REVIEW_SOON } from '../obligations/kind';
import { guardAssignee } from '../organisations/assignee-guards';
import { chosen } from '../organisations/choices';
import { toJson } from '../platform/db/json';
import { insert, type Outcome, raiseRevision, update, type Write } from '../platform/db/writes';
import { type Audited, emit, on } from '../platform/events';
import type { Author, Caller } from '../platform/http/caller';

type Change = Exclude<ActionOn<'equipment'>, 'create' | 'remind'>;

/** The register is part of the directory, and the rounds on every phone follow it. */
export const equipmentListeners = [
  on(
    ['equipment.create', 'equipment.update', 'equipment.service', 'equipment.hand_over'],
    ({ author: { orgId } }) => [
      raiseRevision(orgId),
      emit('apps.refresh', { orgId, topic: 'equipment', audiences: ['can:member'] }),
    ],
  ),
];

export function aboutEquipment(directory: Directory, item: EquipmentItem): Omit<Audited, 'author'> {
  return {
    entityId: item.id,
    subject: equipmentName(item),
    departmentId: departmentOf(directory, item),
    areaId: item.areaId,
  };
}

function describe(directory: Directory, item: EquipmentItem): Record<string, unknown> {
  return {
    equipmentCode: item.code,
    equipmentType: item.type,
    equipmentModel: item.model,
    area: directory.areas.get(item.areaId)?.name,
    equipmentPlace: item.place,
    keeper: memberName(directory, item.keeperId),
    keeperId: item.keeperId,
    areaId: item.areaId,
    nextInspectionDate: item.nextInspectionDate,
    scrapDate: item.scrapDate,
    equipmentStatus: item.status,
  };
}

/** Checks what is new, and all of an item that is brought back from scrap. */
function guardChoices(caller: Caller, is: EquipmentItem, was?: EquipmentItem): Write[] {
  const isRestored = was?.status === 'scrapped' && is.status !== 'scrapped';
  if (isRestored || is.areaId !== was?.areaId) chosen(caller.directory.areas, is.areaId, 'areaId');
  const isNewKeeper = isRestored || is.keeperId !== was?.keeperId;
  return is.keeperId && isNewKeeper ? [guardAssignee(caller, is.keeperId, 'keeperId')] : [];
}

export function checkCodeIsFree(directory: Directory, code: string, ownId?: string): void {
  const key = comparable(code);
  for (const other of directory.equipment.values()) {
    if (other.id !== ownId && comparable(other.code) === key) throw codeTaken(other.code);
  }
}

/** The caller checks that the code is free. A code taken meanwhile loses the race. */
export function addEquipment(caller: Caller, fields: EquipmentFields): Outcome<EquipmentItem> {
  const { directory, orgId, now } = caller;
  const item = { id: randomUUID(), ...fields, version: 1 };
  return {
    writes: [
      ...guardChoices(caller, item),
      insert('equipment', {
        ...item,
        orgId,
        codeKey: comparable(item.code),
        reminded: toJson([]),
        reviewAt: REVIEW_SOON,
        createdAt: now,
      }),
      emit('equipment.create', {
        author: caller,
        ...aboutEquipment(directory, item),
        detail: describe(directory, item),
      }),
    ],
    answer: item,
  };
}

interface Revision {
  action: Change;
  edits: Partial<EquipmentFields>;
  note?: string;
}

export function reviseEquipment(
  directory: Directory,
  author: Author,
  was: EquipmentItem,
  { action, edits, note }: Revision,
): Outcome<EquipmentItem> {
  const { id, version } = was;
  const is = { ...was, ...edits, version: version + 1 };
  const changes = changesBetween(describe(directory, was), describe(directory, is));
  if (!changes && action !== 'service') return { writes: [], answer: was };
  const isNewKeeper = is.keeperId !== was.keeperId;
  const isSettled =
    is.status !== 'in_use' ||
    is.nextInspectionDate !== was.nextInspectionDate ||
    is.scrapDate !== was.scrapDate;
  // Whichever reminders are withdrawn, those that are still true are sent again.
  const remindsAfresh = isNewKeeper || isSettled;
  const set = {
    ...edits,
    version: is.version,
    codeKey: comparable(is.code),
    reviewAt: REVIEW_SOON,
    ...(remindsAfresh && { reminded: toJson<string[]>([]) }),
  };
  const about = { orgId: author.orgId, subjectId: id };
  return {
    writes: [
      update('equipment', { id, version }, set),
      ...withdraw({ ...about, event: remindsAfresh ? ['equipment_due', 'equipment_overdue'] : [] }),
      emit(`equipment.${action}`, {
        author,
        ...aboutEquipment(directory, is),
        detail: { ...changes, note },
      }),
    ],
    answer: is,
  };
}

export function editEquipment(
  caller: Caller,
  was: EquipmentItem,
  revision: Revision,
): Outcome<EquipmentItem> {
  const { code } = revision.edits;
  if (code !== undefined) checkCodeIsFree(caller.directory, code, was.id);
  const { writes, answer } = reviseEquipment(caller.directory, caller, was, revision);
  return { writes: [...guardChoices(caller, answer, was), ...writes], answer };
}
