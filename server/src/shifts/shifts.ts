import { randomUUID } from 'node:crypto';

import type { BodyOf } from '@safety/domain/common/endpoint';
import { MINUTE } from '@safety/domain/common/time';
import { checkVersion } from '@safety/domain/common/version';
import { keyAt } from '@safety/domain/inspections/periods';
import { firstPeriod } from '@safety/domain/inspections/schedule';
import { unknownChoice } from '@safety/domain/organisations/refusals';
import type { shiftApi, ShiftList } from '@safety/domain/shifts/api';
import { stillInUse } from '@safety/domain/shifts/refusals';
import type { Shift } from '@safety/domain/shifts/roster';

import { changesBetween } from '../audit/changes';
import { advanceTemplate, roundsOwed } from '../inspections/issue';
import { templatesInUse } from '../inspections/queries';
import { fieldsOf, type TemplateRow } from '../inspections/views';
import { withVersion } from '../platform/content-version';
import type { Database } from '../platform/db/tables';
import { insert, type Outcome, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Caller } from '../platform/http/caller';
import { rosterWrites } from './roster';

const FORMER_SHIFTS_KEPT = 50;

export function shiftList(shifts: Shift[]): ShiftList {
  return withVersion({ shifts });
}

function checkRemovals({ directory }: Caller, shifts: Shift[], templates: TemplateRow[]): void {
  const { crews, shifts: before } = directory.roster;
  for (const { id, name } of before.filter((was) => !shifts.some((is) => is.id === was.id))) {
    const crew = crews.find(({ pattern, archived }) => !archived && pattern.includes(id));
    const template = templates
      .map(fieldsOf)
      .find(({ shiftIds }) => shiftIds.includes(id) || shifts.length === 0);
    const user = crew?.name ?? template?.title;
    if (user) throw stillInUse(name, user);
  }
}

/** Shifts that have begun keep their rounds, and the next round goes by the new times. */
function rescheduled({ directory, now }: Caller, shifts: Shift[], template: TemplateRow): Write[] {
  if (!template.nextPeriod) return [];
  const { timeZone } = directory.organisation;
  const timetable = { timeZone, roster: { ...directory.roster, shifts } };
  const next = firstPeriod(fieldsOf(template), keyAt(now + MINUTE, timeZone), timetable);
  return [
    advanceTemplate(template, { nextPeriod: next?.key ?? null }),
    ...roundsOwed(directory, template, now).rounds.map((round) => insert('tasks', round)),
  ];
}

export async function setShifts(
  db: Database,
  caller: Caller,
  body: BodyOf<typeof shiftApi.setShifts>,
): Promise<Outcome<ShiftList>> {
  const { orgId, directory } = caller;
  const before = directory.roster.shifts;
  checkVersion(body.version, shiftList(before).version);
  const unclaimed = new Set(before.map(({ id }) => id));
  const shifts = body.shifts.map(({ id, name, from, to }) => {
    if (id && !unclaimed.delete(id)) throw unknownChoice('shifts');
    return { id: id ?? randomUUID(), name, from, to };
  });
  const described = (list: Shift[]): Record<string, unknown> => ({
    shifts: list.map(({ name, from, to }) => `${name} ${from}–${to}`),
  });
  const detail = changesBetween(described(before), described(shifts));
  if (!detail) return { writes: [], answer: shiftList(before) };
  const templates = (await templatesInUse(db, orgId)).filter(
    (template) => fieldsOf(template).recurrence === 'shift',
  );
  checkRemovals(caller, shifts, templates);
  const moved = before.filter(
    (was) => !shifts.some(({ id, from }) => id === was.id && from === was.from),
  );
  const formerShifts = [...moved, ...(directory.roster.formerShifts ?? [])].slice(
    0,
    FORMER_SHIFTS_KEPT,
  );
  const subject = directory.organisation.name;
  return {
    writes: [
      ...rosterWrites(caller, { shifts, formerShifts }),
      ...templates.flatMap((template) => rescheduled(caller, shifts, template)),
      emit('roster.set_shifts', { author: caller, entityId: orgId, subject, detail }),
    ],
    answer: shiftList(shifts),
  };
}
