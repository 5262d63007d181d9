import { toIso } from '@safety/domain/common/time';
import { taskApi, templateApi } from '@safety/domain/inspections/api';

import { sweep } from '../../obligations/sweep';
import { roundObligations } from '../obligation';

export const sweepRounds = (services, now) => sweep(services, roundObligations(services), now);

/** A daily round of the workshop, for `worker`, due at 17:00 with two hours' grace. */
export const templateBody = (plant, more = {}) => ({
  title: 'Fire round',
  departmentId: plant.workshop.id,
  areaId: plant.area.id,
  checkPoints: ['Exits are clear', 'Extinguishers are charged'],
  recurrence: 'daily' as const,
  dueTime: '17:00',
  graceHours: 2,
  assigneeId: plant.worker.id,
  ...more,
});

export const createTemplate = (plant, more = {}) =>
  plant.officer.call(templateApi.create, { body: templateBody(plant, more) });

export const editTemplate = (plant, { id }, body) =>
  plant.officer.call(templateApi.update, { params: { id }, body });

/** Oldest first. */
export const roundsOf = async (plant, { id }) =>
  (
    await plant.officer.call(taskApi.list, { query: { templateId: id, limit: 200 } })
  ).items.reverse();

/** Every point OK, finished at that instant after ten minutes. */
export const runBody = (round, at: number, more = {}) => ({
  templateVersion: round.templateVersion,
  marks: round.checkPoints.map(() => ({ ok: true, markedAt: toIso(at) })),
  startedAt: toIso(at - 600_000),
  finishedAt: toIso(at),
  ...more,
});

export const walk = (person, round, at: number, more = {}) =>
  person.call(taskApi.run, { params: { id: round.id }, body: runBody(round, at, more) });
