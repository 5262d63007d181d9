import { checklistApi } from '@safety/domain/checklists/api';
import { readingApi } from '@safety/domain/checklists/readings';
import { toIso } from '@safety/domain/common/time';
import { importApi, importTemplateApi } from '@safety/domain/imports/api';
import { taskApi } from '@safety/domain/inspections/api';

import { type AccessCase, OVERSEERS, unique } from '../../__tests__/support/access';
import { createTemplate, roundsOf, walk } from '../../inspections/__tests__/support';
import { createChecklist, POINTS } from './support';

const AUTHORS = ['admin', 'officer'];
const INVOLVED = [...OVERSEERS, 'head', 'worker'];

const onChecklist =
  (body?) =>
  async ({ plant }) => ({ params: { id: (await createChecklist(plant)).id }, body });

const onTemplate = async ({ plant }) => ({
  params: { id: (await createTemplate(plant)).id, pointId: 'heat' },
});

async function onPhoto({ plant, server }) {
  const template = await createTemplate(plant, { dueTime: '23:59', checkPoints: ['Door'] });
  const [round] = await roundsOf(plant, template);
  const now = server.clock.now();
  const marks = [{ ok: true, photos: [0], markedAt: toIso(now) }];
  const media = [await plant.worker.photo()];
  const { results } = await walk(plant.worker, round, now, { marks, media });
  return { params: { id: round.id, evidenceId: results[0].photos[0] } };
}

export const cases: AccessCase[] = [
  { endpoint: checklistApi.list, allowed: AUTHORS },
  { endpoint: checklistApi.get, allowed: AUTHORS, request: onChecklist() },
  { endpoint: checklistApi.versions, allowed: AUTHORS, request: onChecklist() },
  {
    endpoint: checklistApi.create,
    allowed: AUTHORS,
    request: () => ({ body: { title: 'Pumps', points: POINTS } }),
  },
  { endpoint: checklistApi.update, allowed: AUTHORS, request: onChecklist({ title: 'Fans' }) },
  { endpoint: checklistApi.readPasted, allowed: AUTHORS, request: () => ({ body: { text: 'A' } }) },
  {
    endpoint: importApi.checklists,
    allowed: AUTHORS,
    request: () => ({ form: { file: Buffer.from(`No.,Check point\n1,${unique('Valve')}`) } }),
  },
  { endpoint: importTemplateApi.checklists, allowed: AUTHORS },
  { endpoint: readingApi.latest, allowed: INVOLVED, request: onTemplate },
  { endpoint: readingApi.history, allowed: INVOLVED, request: onTemplate },
  { endpoint: taskApi.file, allowed: INVOLVED, request: onPhoto },
];
