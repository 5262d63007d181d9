import { checklistApi } from '@safety/domain/checklists/api';
import { starterChecklist } from '@safety/domain/checklists/starters';
import { labelApi, taskApi, templateApi } from '@safety/domain/inspections/api';
import { bulkTemplateApi } from '@safety/domain/inspections/bulk';

import { type AccessCase, MEMBERS, OVERSEERS } from '../../__tests__/support/access';
import { addItem } from '../../equipment/__tests__/support';
import { createTemplate, roundsOf, runBody, templateBody } from './support';

const AUTHORS = ['admin', 'officer'];
const INVOLVED = [...OVERSEERS, 'head', 'worker'];

const onTemplate =
  (body?) =>
  async ({ plant }) => ({ params: { id: (await createTemplate(plant)).id }, body });

const onRound = (body?) => async (scene) => {
  const template = await createTemplate(scene.plant, { dueTime: '23:59' });
  const [round] = await roundsOf(scene.plant, template);
  return { params: { id: round.id }, body: await body?.(scene, round) };
};

export const cases: AccessCase[] = [
  { endpoint: templateApi.list, allowed: AUTHORS },
  { endpoint: templateApi.get, allowed: AUTHORS, request: onTemplate() },
  {
    endpoint: templateApi.create,
    allowed: AUTHORS,
    request: ({ plant }) => ({ body: templateBody(plant) }),
  },
  {
    endpoint: bulkTemplateApi.create,
    allowed: AUTHORS,
    async request({ plant }) {
      const { id } = await plant.officer.call(checklistApi.create, {
        body: starterChecklist('forklift', 'en'),
      });
      return {
        body: { recurrence: 'yearly', pairs: [{ checklistId: id, areaId: plant.area.id }] },
      };
    },
  },
  { endpoint: templateApi.update, allowed: AUTHORS, request: onTemplate({ active: false }) },
  { endpoint: templateApi.openHazards, allowed: INVOLVED, request: onTemplate() },
  { endpoint: labelApi.sheet, allowed: AUTHORS },
  {
    endpoint: labelApi.equipment,
    allowed: AUTHORS,
    request: async ({ plant }) => ({ query: { equipmentId: (await addItem(plant)).id } }),
  },
  { endpoint: taskApi.agenda, allowed: MEMBERS },
  { endpoint: taskApi.list, allowed: MEMBERS },
  { endpoint: taskApi.get, allowed: INVOLVED, request: onRound() },
  {
    endpoint: taskApi.run,
    allowed: INVOLVED,
    request: onRound(({ server }, round) => runBody(round, server.clock.now())),
  },
  {
    endpoint: taskApi.report,
    allowed: INVOLVED,
    request: onRound(({ plant, actor }) => plant.reportBody(actor)),
  },
  { endpoint: taskApi.waive, allowed: AUTHORS, request: onRound(() => ({ reason: 'Shut' })) },
  {
    endpoint: taskApi.reassign,
    allowed: AUTHORS,
    request: onRound(({ plant }) => ({ assigneeId: plant.rectifier.id })),
  },
];
