import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { id, instant, nothing } from '../common/fields';
import { withMessage } from '../common/validation';
import { versioned, versionRead } from '../common/version';
import { calendar, crew, crewFields, shift, swap, swapFields } from './roster';

const shiftList = z.object({ shifts: z.array(shift), ...versioned });
export type ShiftList = z.output<typeof shiftList>;

const crewView = crew
  .omit({ formerMemberIds: true })
  .extend({ departmentName: z.string().nullable(), ...versioned });
export type CrewView = z.output<typeof crewView>;

const swapView = swap.extend({ firstName: z.string(), secondName: z.string() });
export type SwapView = z.output<typeof swapView>;

const calendarView = calendar.extend({
  /** Years that schedules need, and that have no holidays entered. */
  missingYears: z.array(z.number()),
  ...versioned,
});
export type CalendarView = z.output<typeof calendarView>;

const rosterView = shiftList.extend({ crews: z.array(crewView), swaps: z.array(swapView) });
export type RosterView = z.output<typeof rosterView>;

export const shiftApi = {
  roster: endpoint({
    method: 'GET',
    path: '/roster',
    summary: 'Shifts, crews and recent swaps. `version` is that of the shifts',
    access: 'people.read',
    response: rosterView,
  }),
  onDuty: endpoint({
    method: 'GET',
    path: '/on-duty',
    summary: 'Who is on duty now or at an instant, anywhere or for one department',
    access: 'people.read',
    query: z.object({ at: instant.optional(), departmentId: id.optional() }),
    response: z.object({ items: z.array(z.object({ id, name: z.string() })) }),
  }),
  setShifts: endpoint({
    method: 'PUT',
    path: '/shifts',
    summary: 'Replace the shifts. One without an id is new',
    access: 'template.manage',
    body: z.object({
      shifts: z
        .array(shift.partial({ id: true }))
        .max(12)
        .refine(
          (shifts) => new Set(shifts.map(({ name }) => name)).size === shifts.length,
          withMessage({ zh: '班次不能重名', en: 'Two shifts have the same name' }),
        ),
      ...versionRead,
    }),
    response: shiftList,
  }),
  createCrew: endpoint({
    method: 'POST',
    path: '/crews',
    summary: 'Add a crew',
    access: 'template.manage',
    body: crewFields.partial().required({ name: true }),
    response: crewView,
    creates: true,
  }),
  updateCrew: endpoint({
    method: 'PATCH',
    path: '/crews/:id',
    summary: 'Edit or archive a crew',
    access: 'template.manage',
    body: crewFields.extend({ archived: z.boolean(), ...versionRead }).partial(),
    response: crewView,
  }),
  createSwap: endpoint({
    method: 'POST',
    path: '/swaps',
    summary: "Let two people or two crews take each other's place for a day",
    access: 'template.manage',
    body: swapFields.refine(
      ({ firstId, secondId }) => firstId !== secondId,
      withMessage({ zh: '不能与自己换班', en: 'Pick a different one' }, ['secondId']),
    ),
    response: swapView,
    creates: true,
  }),
  cancelSwap: endpoint({
    method: 'DELETE',
    path: '/swaps/:id',
    summary: 'Cancel a swap',
    access: 'template.manage',
    response: nothing,
  }),
};

export const calendarApi = {
  get: endpoint({
    method: 'GET',
    path: '/calendar',
    summary: 'Weekly rest days, holidays, make-up working days and shutdowns',
    access: 'member',
    response: calendarView,
  }),
  set: endpoint({
    method: 'PUT',
    path: '/calendar',
    summary: 'Replace the calendar',
    access: 'organisation.manage',
    body: calendar.extend(versionRead),
    response: calendarView,
  }),
  fill: endpoint({
    method: 'POST',
    path: '/calendar/public-holidays',
    summary: "Add a year's public holidays and make-up working days in China, if they are known",
    access: 'organisation.manage',
    body: z.object({ year: z.number().int().min(2000).max(2199) }),
    response: calendarView,
  }),
};
