import { shiftApi } from '@safety/domain/shifts/api';

/**
 * Days from 08:00 and nights from 20:00, for the workshop. From 10 March `worker` and `rectifier`
 * (the leader) are on days as crew A, and `bystander` on nights as crew B.
 */
export async function createCrews(plant) {
  const { officer, workshop, worker, rectifier, bystander } = plant;
  const times = [
    { name: 'Day', from: '08:00', to: '20:00' },
    { name: 'Night', from: '20:00', to: '08:00' },
  ];
  const [day, night] = (await officer.call(shiftApi.setShifts, { body: { shifts: times } })).shifts;
  const crew = (body) =>
    officer.call(shiftApi.createCrew, {
      body: { departmentId: workshop.id, startDay: '2027-03-10', ...body },
    });
  const days = await crew({
    name: 'Crew A',
    memberIds: [worker.id, rectifier.id],
    leaderId: rectifier.id,
    pattern: [day.id],
  });
  const nights = await crew({ name: 'Crew B', memberIds: [bystander.id], pattern: [night.id] });
  return { day, night, days, nights };
}

export const ON_DUTY = { assignTo: 'duty', assigneeId: null, graceHours: 0 };
