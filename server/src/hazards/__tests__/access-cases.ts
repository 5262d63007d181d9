import { DAY } from '@safety/domain/common/time';
import { hazardApi as api } from '@safety/domain/hazards/api';

import { type AccessCase, MEMBERS, OVERSEERS, STAFF } from '../../__tests__/support/access';
import { photoBytes, uploadForm } from '../../__tests__/support/media';
import { update } from '../../platform/db/writes';

const MANAGERS = [...OVERSEERS, 'head'];
const INVOLVED = [...MANAGERS, 'worker', 'rectifier'];
const reason = 'Because';

const on =
  (state, body = async () => undefined) =>
  async (scene) => {
    const { id } = await scene.plant.hazard(state);
    return { params: { id }, body: await body(scene) };
  };
const move = (endpoint, allowed, state, body): AccessCase => ({
  endpoint,
  allowed,
  request: on(state, body),
});

export const cases: AccessCase[] = [
  {
    endpoint: api.report,
    allowed: STAFF,
    request: async ({ plant, actor }) => ({ body: await plant.reportBody(actor) }),
  },
  { endpoint: api.list, allowed: MEMBERS },
  { endpoint: api.counts, allowed: MEMBERS },
  { endpoint: api.candidates, allowed: [...MANAGERS, 'otherHead'] },
  {
    endpoint: api.assignMany,
    // Another department's head is answered too, with the hazard among the failures.
    allowed: [...MANAGERS, 'otherHead'],
    async request({ plant }) {
      const { id } = await plant.hazard();
      return { body: { hazards: [{ id }], assigneeId: plant.rectifier.id } };
    },
  },
  { endpoint: api.assignees, allowed: MANAGERS, request: on('assigned') },
  { endpoint: api.get, allowed: INVOLVED, request: on('assigned') },
  {
    endpoint: api.file,
    allowed: INVOLVED,
    async request(scene) {
      const { params } = await on('assigned')(scene);
      const { media } = await scene.plant.worker.call(api.get, { params });
      return { params: { ...params, evidenceId: media[0].id } };
    },
  },
  {
    endpoint: api.sendEvidence,
    allowed: ['worker'],
    async request({ plant }) {
      const { form } = uploadForm(await photoBytes());
      const { id } = await plant.hazard('reported', { media: undefined, evidence: [form.fields] });
      return { params: { id }, form };
    },
  },
  move(api.assign, MANAGERS, 'reported', ({ plant }) => ({ assigneeId: plant.rectifier.id })),
  move(api.start, ['rectifier'], 'assigned', () => ({})),
  move(api.rectify, ['rectifier'], 'rectifying', async ({ actor }) => ({
    media: [await actor.photo()],
  })),
  move(api.reject, MANAGERS, 'awaiting_acceptance', () => ({ reason })),
  move(api.accept, MANAGERS, 'awaiting_acceptance', async ({ actor }) => ({
    signatureKey: await actor.signature(),
  })),
  move(api.reassign, MANAGERS, 'assigned', ({ plant }) => ({
    assigneeId: plant.worker.id,
    reason,
  })),
  move(api.extend, MANAGERS, 'assigned', () => ({ deadline: '2028-01-01', reason })),
  move(api.regrade, MANAGERS, 'assigned', () => ({ level: 'major', reason })),
  move(api.dismiss, MANAGERS, 'assigned', () => ({ reason })),
  move(api.plan, [...MANAGERS, 'rectifier'], 'assigned', () => ({ plan: { cause: reason } })),
  move(api.correct, MANAGERS, 'assigned', () => ({ title: 'Locked fire exit', reason })),
  move(api.comment, INVOLVED, 'assigned', () => ({ text: reason })),
  move(api.nudge, MANAGERS, 'assigned', () => ({})),
  move(api.ask_time, ['rectifier'], 'assigned', () => ({ deadline: '2028-01-01', reason })),
  {
    endpoint: api.refuse_time,
    allowed: MANAGERS,
    async request(scene) {
      const { params } = await on('assigned')(scene);
      const body = { deadline: '2028-01-01', reason };
      await scene.plant.rectifier.call(api.ask_time, { params, body });
      return { params, body: { reason } };
    },
  },
  {
    endpoint: api.disclose,
    allowed: MANAGERS,
    async request({ plant }) {
      const { id } = await plant.hazard('assigned', { level: 'major' });
      return { params: { id }, body: { clause: reason } };
    },
  },
  {
    endpoint: api.recheck,
    allowed: MANAGERS,
    async request({ server, plant, actor }) {
      const { id } = await plant.hazard('closed', { level: 'major' });
      const recheckAt = server.clock.now() - DAY;
      await server.services.commit([update('hazards', { id }, { recheckAt })]);
      return { params: { id }, body: { media: [await actor.photo()] } };
    },
  },
  move(api.reportRecurrence, INVOLVED, 'closed', ({ plant, actor }) => plant.reportBody(actor)),
];
