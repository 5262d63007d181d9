import { checkVersion } from '@safety/domain/common/version';
import { calendarApi, shiftApi } from '@safety/domain/shifts/api';
import { onDutyAt } from '@safety/domain/shifts/duty';

import type { Services } from '../organisations/directories';
import type { Feature } from '../platform/feature';
import { decide, respond } from '../platform/http/routes';
import { calendarView, saveCalendar, withPublicHolidays } from './calendar';
import { createCrew, crewView, editCrew } from './crews';
import { setShifts, shiftList } from './shifts';
import { cancelSwap, createSwap, currentSwaps } from './swaps';

export function shiftsFeature({ db }: Services): Feature {
  return {
    routes: [
      respond(shiftApi.roster, ({ caller }) => {
        const { shifts, crews } = caller.directory.roster;
        return {
          ...shiftList(shifts),
          crews: crews.map((crew) => crewView(caller, crew)),
          swaps: currentSwaps(caller),
        };
      }),
      respond(shiftApi.onDuty, ({ caller, query: { at, departmentId }, now }) => ({
        items: onDutyAt(caller.directory, at ? Date.parse(at) : now, departmentId).map(
          ({ userId, name }) => ({ id: userId, name }),
        ),
      })),
      decide(shiftApi.setShifts, ({ caller, body }) => setShifts(db, caller, body)),
      decide(shiftApi.createCrew, ({ caller, body }) => createCrew(caller, body)),
      decide(shiftApi.updateCrew, ({ caller, params, body }) =>
        editCrew(db, caller, params.id, body),
      ),
      decide(shiftApi.createSwap, ({ caller, body }) => createSwap(caller, body)),
      decide(shiftApi.cancelSwap, ({ caller, params }) => ({
        writes: cancelSwap(caller, params.id),
        answer: {},
      })),
      respond(calendarApi.get, ({ caller }) =>
        calendarView(caller, caller.directory.roster.calendar),
      ),
      decide(calendarApi.set, ({ caller, body: { version, ...calendar } }) => {
        checkVersion(version, calendarView(caller, caller.directory.roster.calendar).version);
        return saveCalendar(caller, calendar);
      }),
      decide(calendarApi.fill, ({ caller, body }) =>
        saveCalendar(caller, withPublicHolidays(caller.directory.roster.calendar, body.year)),
      ),
    ],
  };
}
