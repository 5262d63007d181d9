import { randomUUID } from 'node:crypto';

import type { Bilingual } from '@safety/domain/common/language';
import { DATE_NAMES, type DateReminder, remindersOf } from '@safety/domain/equipment/dates';
import { equipmentName } from '@safety/domain/equipment/model';
import { departmentOf, placeOf } from '@safety/domain/equipment/register';
import type { PlannedAlert } from '@safety/domain/obligations/agenda';
import {
  alertableMember,
  answerableFor,
  departmentName,
  type Directory,
} from '@safety/domain/organisations/directory';

import { queueAlerts } from '../alerts/queue';
import { system } from '../audit/author';
import type { Services } from '../organisations/directories';
import { fromJson, toJson } from '../platform/db/json';
import type { Row } from '../platform/db/tables';
import { update, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import { oncePerKey } from '../platform/jobs/each-row';
import { aboutEquipment } from './register';

export type EquipmentRow = Row<'equipment'>;

interface Owed {
  row: EquipmentRow;
  reminders: DateReminder[];
  /** The one that the alert names: an overdue date if there is one, else the soonest. */
  main: DateReminder;
}

/**
 * Thirty extinguishers that were bought together are due together, and their keeper gets one alert.
 * `batch` is all that this alert covers. Its first item sends it, and the others wait for that.
 */
export type WatchedRow = EquipmentRow & { batch?: Owed[] };

function unsent(row: EquipmentRow, { organisation }: Directory): DateReminder[] {
  const sent = fromJson(row.reminded);
  return remindersOf(row, organisation.timeZone).filter(({ key }) => !sent.includes(key));
}

const eventOf = ({ overdue }: DateReminder): 'equipment_overdue' | 'equipment_due' =>
  overdue ? 'equipment_overdue' : 'equipment_due';

export async function loadWatched(
  services: Services,
  ids: string[],
  now: number,
): Promise<WatchedRow[]> {
  const all = services.db.selectFrom('equipment').selectAll();
  const rows = await all
    .where((eb) => eb('id', 'in', ids).or('reviewAt', '<=', now))
    .orderBy('codeKey')
    .execute();
  const directoryOf = oncePerKey(services.directoryOf);
  const batches = new Map<string, Owed[]>();
  const watched: WatchedRow[] = [];
  for (const row of rows) {
    const directory = await directoryOf(row.orgId);
    const reminders = unsent(row, directory).filter(({ at }) => at <= now);
    const main = reminders.find(({ overdue }) => overdue) ?? reminders[0];
    if (!main) {
      watched.push(row);
      continue;
    }
    const key = [row.orgId, row.keeperId, departmentOf(directory, row), main.overdue].join();
    const batch = batches.get(key) ?? [];
    batch.push({ row, reminders, main });
    batches.set(key, batch);
    watched.push({ ...row, batch });
  }
  const wanted = new Set(ids);
  return watched.filter(({ id }) => wanted.has(id));
}

export function waitsForBatch({ id, batch }: WatchedRow): boolean {
  return batch !== undefined && batch[0]?.row.id !== id;
}

/** One alert for all that is owed now, and one for each reminder still to come. */
export function plannedReminders(
  row: WatchedRow,
  directory: Directory,
  now: number,
): PlannedAlert[] {
  const owed = row.batch?.slice(0, 1).map(({ main }) => main) ?? [];
  const later = unsent(row, directory).filter(({ at }) => at > now);
  return [...owed, ...later].map((reminder) => ({
    at: reminder.at,
    event: eventOf(reminder),
    userIds: [],
    recordedByKind: true,
  }));
}

function summaryOf({ row, main }: Owed, others: number): Bilingual {
  const { zh, en } = DATE_NAMES[main.kind];
  const name = equipmentName(row);
  return {
    zh: `${name}，${zh} ${main.day}${others > 0 ? `，另有 ${others} 件` : ''}`,
    en: `${name}, ${en.toLowerCase()} ${main.day}${others > 0 ? `, and ${others} more` : ''}`,
  };
}

function markSent(directory: Directory, { row, reminders }: Owed, now: number): Write[] {
  const { id, orgId, version, reminded, keeperId } = row;
  const sent = toJson([...fromJson(reminded), ...reminders.map(({ key }) => key)]);
  const dates = Object.fromEntries(reminders.map(({ kind, day }) => [kind, day]));
  return [
    update('equipment', { id, version, reminded }, { reminded: sent }),
    emit('equipment.remind', {
      author: system(orgId, now),
      ...aboutEquipment(directory, row),
      detail: { ...dates, keeperId },
    }),
  ];
}

export function remind(directory: Directory, batch: Owed[], now: number): Write[] {
  const [first, ...others] = [...batch].sort((a, b) => a.main.day.localeCompare(b.main.day));
  if (!first) return [];
  const { row, main } = first;
  const departmentId = departmentOf(directory, row);
  const keeper = alertableMember(directory, row.keeperId, now);
  const keepers = keeper ? [keeper] : answerableFor(directory, departmentId, now);
  const isAlone = others.length === 0;
  const list = `/equipment?due=true&departmentId=${departmentId}`;
  return [
    ...batch.flatMap((owed) => markSent(directory, owed, now)),
    ...queueAlerts(
      directory,
      {
        event: eventOf(main),
        // An alert about several items is withdrawn with none of them.
        subject: isAlone
          ? { kind: 'equipment', id: row.id, path: `/equipment/${row.id}` }
          : { kind: 'equipment', id: randomUUID(), path: list },
        departmentId,
        areaId: batch.every((owed) => owed.row.areaId === row.areaId) ? row.areaId : null,
        urgent: false,
        level: null,
        number: null,
        place: isAlone ? placeOf(directory, row) : (departmentName(directory, departmentId) ?? ''),
        title: summaryOf(first, others.length),
        parties: { keeper: keepers.map(({ userId }) => userId) },
      },
      now,
    ),
  ];
}
