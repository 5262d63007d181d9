import { z } from 'zod';

import { day, id, timeOfDay, weekday } from '../common/fields';

export const RECURRENCES = [
  'hourly',
  'shift',
  'daily',
  'weekdays',
  'weekly',
  'monthly',
  'quarterly',
  'half_yearly',
  'yearly',
  'once',
] as const;
export type Recurrence = (typeof RECURRENCES)[number];

/** These issue several rounds a day, each due at the end of its own hours. */
export const WITHIN_A_DAY: readonly Recurrence[] = ['hourly', 'shift'];

export const MONTHS_IN: Partial<Record<Recurrence, number>> = {
  monthly: 1,
  quarterly: 3,
  half_yearly: 6,
  yearly: 12,
};

export const ASSIGNMENTS = ['person', 'crew', 'duty'] as const;
export type Assignment = (typeof ASSIGNMENTS)[number];

const minutes = z
  .number()
  .int()
  .min(5)
  .max(366 * 24 * 60);

/** When a template's rounds fall and who gets them. Each recurrence reads only its own fields. */
export const scheduleInput = z.object({
  recurrence: z.enum(RECURRENCES),
  /** Hourly rounds run from `fromTime` to `untilTime`, or round the clock if the two are equal. */
  everyHours: z.number().int().min(1).max(12).default(2),
  fromTime: timeOfDay.default('00:00'),
  untilTime: timeOfDay.default('00:00'),
  /** The shifts that get a round. Empty for all of them. */
  shiftIds: z.array(id).max(12).default([]),
  weekdays: z.array(weekday).min(1).max(7).default([1, 2, 3, 4, 5]),
  /** With the next three, this defaults to the period's last minute. */
  dueTime: timeOfDay.default('23:59'),
  dueWeekday: weekday.default(7),
  /** The month of the quarter, half or year. Anything beyond its length means the last. */
  dueMonth: z.number().int().min(1).max(12).default(12),
  /** A month that is too short for it uses its last day. */
  dueDayOfMonth: z.number().int().min(1).max(31).default(31),
  /** A single round begins on `startDate`, or else when it is saved, and is due on `dueDate`. */
  startDate: day.nullable().default(null),
  dueDate: day.nullable().default(null),
  workingDaysOnly: z.boolean().default(false),
  /** How long before it is due a round opens. Null for its whole period. */
  windowMinutes: minutes.nullable().default(null),
  /** How long before it is due a round reminds. Null for never. */
  remindMinutes: minutes.nullable().default(null),
  graceHours: z.number().int().min(0).max(720).default(0),
  assignTo: z.enum(ASSIGNMENTS).default('person'),
  assigneeId: id.nullable().default(null),
  crewId: id.nullable().default(null),
});
export type Schedule = z.output<typeof scheduleInput>;

export const SCHEDULE_DEFAULTS = scheduleInput.omit({ recurrence: true }).parse({});

type WithoutDefault<Field> = Field extends z.ZodDefault<infer Inner> ? Inner : Field;
type Shape = typeof scheduleInput.shape;

/** The same without defaults, which in an edit would undo whatever it leaves out. */
export const scheduleFields = z.object(
  Object.fromEntries(
    Object.entries(scheduleInput.shape).map(([name, field]) => [
      name,
      field instanceof z.ZodDefault ? field.unwrap() : field,
    ]),
  ) as { [Name in keyof Shape]: WithoutDefault<Shape[Name]> },
);

/** The field that is empty, though this choice of assignment needs it. */
export function missingHolder({
  assignTo,
  assigneeId,
  crewId,
}: Schedule): 'assigneeId' | 'crewId' | null {
  if (assignTo === 'person' && !assigneeId) return 'assigneeId';
  return assignTo === 'crew' && !crewId ? 'crewId' : null;
}
