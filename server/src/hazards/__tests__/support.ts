import { chainApi } from '@safety/domain/alerts/chain-api';
import { hazardApi } from '@safety/domain/hazards/api';
import { obligationApi } from '@safety/domain/obligations/api';

import { photoBytes, uploadForm } from '../../__tests__/support/media';

export const move = (person, name, { id }, body = {}) =>
  person.call(hazardApi[name], { params: { id }, body });

export const detail = (person, { id }) => person.call(hazardApi.get, { params: { id } });

export const rectify = async (person, hazard, costYuan = 0) =>
  move(person, 'rectify', hazard, { note: 'Done', costYuan, media: [await person.photo()] });

export const accept = async (person, hazard, more = {}) =>
  move(person, 'accept', hazard, { signatureKey: await person.signature(), ...more });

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

/** The parts of those whose inbox holds that alert about a hazard, once for each time. */
export async function toldOf(server, plant, hazard, event) {
  const partOf = (userId) => Object.keys(plant.people).find((part) => plant[part].id === userId);
  return (await alertsAbout(server, hazard))
    .filter((alert) => alert.event === event && alert.channel === 'push')
    .map(({ userId }) => partOf(userId))
    .sort();
}

export const waitingOfKind = async (person, kind) =>
  (await person.call(obligationApi.mine)).items.flatMap((item) =>
    item.kind === kind ? item.id : [],
  );

export const photosToFollow = (length, fields?) =>
  Promise.all(Array.from({ length }, async () => uploadForm(await photoBytes(), fields).form));

/** The part of a report or fix that promises these uploads. */
export const promising = (forms) => ({
  media: undefined,
  evidence: forms.map(({ fields }) => fields),
});

export const sendFile = (person, { id }, form) =>
  person.call(hazardApi.sendEvidence, { params: { id }, form });
