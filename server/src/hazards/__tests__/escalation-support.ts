import { chainApi } from '@safety/domain/alerts/chain-api';
import { hazardApi } from '@safety/domain/hazards/api';

export const move = (person, name, { id }, body = {}) =>
  person.call(hazardApi[name], { params: { id }, body });

export const setChain = (plant, ...steps) =>
  plant.admin.call(chainApi.set, {
    body: { steps: steps.map(([{ id }, afterHours]) => ({ userId: id, afterHours })) },
  });

export const rowOf = (server, { id }) =>
  server.db.selectFrom('hazards').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

export const alertsAbout = (server, { id }) =>
  server.db
    .selectFrom('alerts')
    .selectAll()
    .where('subjectId', '=', id)
    .orderBy('createdAt')
    .execute();
