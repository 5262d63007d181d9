import { verbatim } from '@safety/domain/common/language';
import { dayOf, instantOn, shiftDay } from '@safety/domain/common/time';
import { datesOf, dueDateOf } from '@safety/domain/equipment/dates';
import { type EquipmentItem, equipmentName } from '@safety/domain/equipment/model';
import { departmentOf, placeOf } from '@safety/domain/equipment/register';
import { answerableFor } from '@safety/domain/organisations/directory';

import type { Holding, ObligationKind } from '../obligations/kind';
import type { Services } from '../organisations/directories';
import type { Database } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import { reviseEquipment } from './register';
import {
  type EquipmentRow,
  loadWatched,
  plannedReminders,
  remind,
  waitsForBatch,
  type WatchedRow,
} from './reminders';

const LABEL = { zh: '保管的器材设备', en: 'Equipment in their keeping' };

/** An item with no keeper waits on whoever answers for its department. */
async function waitingOn(db: Database, caller: Caller): Promise<EquipmentRow[]> {
  const { directory, orgId, userId, now } = caller;
  const today = dayOf(now, directory.organisation.timeZone);
  const isTheirs = (item: EquipmentItem): boolean =>
    item.keeperId
      ? item.keeperId === userId
      : answerableFor(directory, departmentOf(directory, item), now).some(
          (member) => member.userId === userId,
        );
  const waits = (item: EquipmentItem): boolean => dueDateOf(item, today) !== null && isTheirs(item);
  // Most people keep nothing that is due, and the directory says so without a query.
  if (![...directory.equipment.values()].some(waits)) return [];
  const rows = await db
    .selectFrom('equipment')
    .selectAll()
    .where('orgId', '=', orgId)
    .where((eb) => eb('keeperId', '=', userId).or('keeperId', 'is', null))
    .execute();
  return rows.filter(waits);
}

function keeping(db: Database): Holding<EquipmentRow> {
  return {
    name: 'equipment',
    label: LABEL,
    heldBy: (orgId, keeperId) =>
      db
        .selectFrom('equipment')
        .selectAll()
        .where((eb) => eb.and({ keeperId, orgId }))
        .where('status', '!=', 'scrapped')
        .execute(),
    passOn(item, { author, before, successor }) {
      const revision = { action: 'hand_over', edits: { keeperId: successor.userId } } as const;
      return { writes: reviseEquipment(before, author, item, revision).writes, objections: [] };
    },
  };
}

export function equipmentObligations(services: Services): ObligationKind<WatchedRow> {
  const { db } = services;
  return {
    name: 'equipment',
    describe(item, directory) {
      const [first] = datesOf(item);
      return {
        id: item.id,
        path: `/equipment/${item.id}`,
        number: item.code,
        title: verbatim(item.type),
        place: placeOf(directory, item),
        departmentId: departmentOf(directory, item),
        assigneeId: item.keeperId,
        action:
          first?.kind === 'scrapDate'
            ? { name: 'scrap', label: { zh: '报废', en: 'Scrap' } }
            : { name: 'service', label: { zh: '登记检验', en: 'Record service' } },
        urgency: 'normal',
        dueAt: first ? instantOn(shiftDay(first.day, 1), directory.organisation.timeZone) : null,
        escalation: null,
      };
    },
    waitingOn: (caller) => waitingOn(db, caller),
    schedule: {
      table: 'equipment',
      open: { status: 'in_use' },
      load: (ids, now) => loadWatched(services, ids, now),
      asRead: ({ version, reminded }) => ({ version, reminded }),
      isPaused: waitsForBatch,
      reminders: (row, { directory, now }) => plannedReminders(row, directory, now),
      announce: ({ batch = [] }, _, { directory, now }) => remind(directory, batch, now),
    },
    holdings: [keeping(db)],
    dependencies: [
      {
        label: { zh: '器材设备', en: 'Equipment' },
        list: async (directory) =>
          [...directory.equipment.values()]
            .filter(({ status }) => status !== 'scrapped')
            .map((item) => ({
              name: equipmentName(item),
              assigneeId: item.keeperId,
              uses: [item.areaId, departmentOf(directory, item)],
            })),
      },
    ],
  };
}
