import { z } from 'zod';

import { day, id, requiredText, text, timeOfDay, weekday } from '../common/fields';
import type { Bilingual } from '../common/language';
import { withMessage } from '../common/validation';

/** One whose end is not after its start runs into the next day. */
export const shift = z.object({ id, name: requiredText(20), from: timeOfDay, to: timeOfDay });
export type Shift = z.output<typeof shift>;

export const crewFields = z.object({
  name: requiredText(30),
  /** The department that it covers, with those beneath it. Null for the whole organisation. */
  departmentId: id.nullable(),
  memberIds: z.array(id).max(500),
  /** While on duty, is alerted to an overdue round in place of the whole crew. */
  leaderId: id.nullable(),
  /** A shift's id for each day, or null for a day off. It repeats, and is empty without a rota. */
  pattern: z.array(id.nullable()).max(56),
  /** A day on which the pattern is at its first entry. */
  startDay: day,
});
export type CrewFields = z.output<typeof crewFields>;

export const crew = crewFields.extend({
  id,
  archived: z.boolean(),
  /** Their phones may still hold a round that they walked offline. */
  formerMemberIds: z.array(id),
});
export type Crew = z.output<typeof crew>;

export const SWAP_KINDS = ['people', 'crews'] as const;

/** Two people or two crews take each other's place, in the shifts that begin on that day. */
export const swapFields = z.object({ day, kind: z.enum(SWAP_KINDS), firstId: id, secondId: id });
export const swap = swapFields.extend({ id });
export type Swap = z.output<typeof swap>;

export const DAY_KINDS = ['holiday', 'workday', 'shutdown'] as const;
export type DayKind = (typeof DAY_KINDS)[number];

export const DAY_KIND_NAMES: Record<DayKind, Bilingual> = {
  holiday: { zh: '节假日', en: 'Holiday' },
  workday: { zh: '调休上班', en: 'Make-up working day' },
  shutdown: { zh: '停产', en: 'Shutdown' },
};

/** A run of days, both ends included. */
export const calendarEntry = z
  .object({ kind: z.enum(DAY_KINDS), name: text(40), from: day, to: day })
  .refine(
    ({ from, to }) => from <= to,
    withMessage({ zh: '不能早于开始日期', en: 'This cannot be before the first day' }, ['to']),
  );
export type CalendarEntry = z.output<typeof calendarEntry>;

export const calendar = z.object({
  restWeekdays: z.array(weekday).max(6),
  entries: z.array(calendarEntry).max(1000),
});
export type Calendar = z.output<typeof calendar>;

/** When an organisation works, and who works when. */
export const roster = z.object({
  shifts: z.array(shift),
  /** Times that shifts used to have, newest first. An offline phone may still go by them. */
  formerShifts: z.array(shift).optional(),
  crews: z.array(crew),
  swaps: z.array(swap),
  calendar,
});
export type Roster = z.output<typeof roster>;

export const EMPTY_ROSTER: Roster = {
  shifts: [],
  crews: [],
  swaps: [],
  calendar: { restWeekdays: [6, 7], entries: [] },
};

/** All that it takes to turn a schedule or a rota into instants. */
export interface Timetable {
  timeZone: string;
  roster: Roster;
}
