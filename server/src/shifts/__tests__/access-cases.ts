import { calendarApi, shiftApi } from '@safety/domain/shifts/api';

import { type AccessCase, MEMBERS, OVERSEERS, unique } from '../../__tests__/support/access';

const AUTHORS = ['admin', 'officer'];
const READERS = [...OVERSEERS, 'head', 'otherHead'];

async function swapBody({ officer, worker, bystander }) {
  const { shifts } = await officer.call(shiftApi.roster);
  const added = { name: unique('S').slice(-20), from: '08:00', to: '20:00' };
  const body = { shifts: shifts.length > 0 ? shifts : [added] };
  const [shift] = (await officer.call(shiftApi.setShifts, { body })).shifts;
  const crew = ({ id }, pattern) =>
    officer.call(shiftApi.createCrew, { body: { name: unique('C'), memberIds: [id], pattern } });
  const [first, second] = [await crew(worker, [shift.id]), await crew(bystander, [null])];
  return { day: '2031-01-01', kind: 'crews', firstId: first.id, secondId: second.id };
}

export const cases: AccessCase[] = [
  { endpoint: shiftApi.roster, allowed: READERS },
  { endpoint: shiftApi.onDuty, allowed: READERS },
  {
    endpoint: shiftApi.setShifts,
    allowed: AUTHORS,
    request: async ({ plant }) => ({
      body: { shifts: (await plant.officer.call(shiftApi.roster)).shifts },
    }),
  },
  {
    endpoint: shiftApi.createCrew,
    allowed: AUTHORS,
    request: () => ({ body: { name: unique('C') } }),
  },
  {
    endpoint: shiftApi.updateCrew,
    allowed: AUTHORS,
    async request({ plant }) {
      const { id } = await plant.officer.call(shiftApi.createCrew, { body: { name: unique('C') } });
      return { params: { id }, body: { memberIds: [plant.worker.id] } };
    },
  },
  {
    endpoint: shiftApi.createSwap,
    allowed: AUTHORS,
    request: async ({ plant }) => ({ body: await swapBody(plant) }),
  },
  {
    endpoint: shiftApi.cancelSwap,
    allowed: AUTHORS,
    async request({ plant }) {
      const { id } = await plant.officer.call(shiftApi.createSwap, { body: await swapBody(plant) });
      return { params: { id } };
    },
  },
  { endpoint: calendarApi.get, allowed: MEMBERS },
  {
    endpoint: calendarApi.set,
    allowed: ['admin'],
    request: () => ({ body: { restWeekdays: [7], entries: [] } }),
  },
  { endpoint: calendarApi.fill, allowed: ['admin'], request: () => ({ body: { year: 2026 } }) },
];
