import { auditApi } from '@safety/domain/audit/api';
import { checklistApi } from '@safety/domain/checklists/api';
import { readingApi } from '@safety/domain/checklists/readings';
import { CHECKLIST_STARTERS, starterChecklist } from '@safety/domain/checklists/starters';
import { DAY, toIso } from '@safety/domain/common/time';
import { taskApi, templateApi } from '@safety/domain/inspections/api';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { createTemplate, editTemplate, roundsOf, walk } from '../../inspections/__tests__/support';
import { createChecklist, POINTS } from './support';

let server, plant;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterAll(() => server.close());

const edit = ({ id }, body) => plant.officer.call(checklistApi.update, { params: { id }, body });

async function scheduled(more = {}) {
  const checklist = await createChecklist(plant, more);
  const template = await createTemplate(plant, {
    checklistId: checklist.id,
    checkPoints: undefined,
  });
  const [round] = await roundsOf(plant, template);
  return { checklist, template, round };
}

const FINE = {
  door: { result: 'ok' },
  heat: { result: 'ok', value: 35 },
  work: { result: 'ok', value: 'None' },
  gloves: { result: 'ok', value: '2030-01-01' },
};

function submit(round, answers = {}, more = {}) {
  const now = server.clock.now();
  const marks = Object.entries({ ...FINE, ...answers }).flatMap(([pointId, mark]) =>
    mark ? { pointId, ...mark, markedAt: toIso(now) } : [],
  );
  return walk(plant.worker, round, now, { marks, ...more });
}

test('a round records each kind of answer and result, with its photo sealed and searchable', async () => {
  const { round } = await scheduled();
  const hazard = await plant.hazard();
  const answers = {
    door: { result: 'unchecked', reason: 'Scaffolding in the way' },
    heat: { result: 'hazard', value: 41.5, hazardId: hazard.id },
    work: { result: 'ok', value: 'Going on' },
    permit: { result: 'ok', photos: [0] },
  };
  await submit(round, answers, { media: [await plant.worker.photo()] });

  const { results, evidence } = await plant.head.call(taskApi.get, { params: { id: round.id } });
  expect(results).toMatchObject([
    { point: 'Door is shut', section: 'Room', result: 'unchecked', ok: false },
    { value: 41.5, unit: '℃', max: 35, result: 'hazard', hazardNumber: hazard.number },
    { value: 'Going on', ok: true },
    { pointId: 'permit', photos: [evidence[0].id] },
    { value: '2030-01-01' },
  ]);
  const { items } = await plant.officer.call(auditApi.search, { query: { q: 'Scaffolding' } });
  expect(items).toMatchObject([{ entityId: round.id, detail: { evidence: [evidence[0].sha256] } }]);
});

test('a mark that does not settle its point is refused, and the round stays to be walked', async () => {
  const { round } = await scheduled();
  const hotWork = { work: { result: 'ok', value: 'Going on' } };
  for (const [answers, code] of [
    [{ heat: { result: 'ok', value: 35.1 } }, 'mark_incomplete'],
    [{ heat: { result: 'ok', value: -0.1 } }, 'mark_incomplete'],
    [{ heat: { result: 'ok', value: '20' } }, 'mark_incomplete'],
    [{ heat: { ok: true } }, 'mark_incomplete'],
    [{ heat: { result: 'not_applicable' } }, 'mark_incomplete'],
    [{ heat: { result: 'unchecked', reason: ' ' } }, 'mark_incomplete'],
    [{ work: { result: 'ok', value: 'Unwatched' } }, 'mark_incomplete'],
    [{ work: { result: 'ok', value: 'Maybe' } }, 'mark_incomplete'],
    [{ gloves: { result: 'ok', value: '2020-01-01' } }, 'mark_incomplete'],
    [{ ...hotWork, permit: { result: 'ok' } }, 'mark_incomplete'],
    [{ ...hotWork, permit: { result: 'ok', photos: [0] } }, 'photos_unmatched'],
    [hotWork, 'points_unmarked'],
    [{ permit: { result: 'ok' } }, 'points_unmarked'],
    [{ door: null, other: { result: 'ok' } }, 'points_unmarked'],
    [{ door: { result: 'hazard', hazardId: 'unknown' } }, 'hazard_missing'],
  ]) {
    await refused(submit(round, answers), 400, code);
  }
  const done = await submit(round, { work: { result: 'not_applicable' } });
  expect(done.results.map(({ pointId }) => pointId)).toEqual(['door', 'heat', 'work', 'gloves']);
});

test("an edit reaches every template's later rounds, and a number's history runs through it", async () => {
  const { checklist, template, round } = await scheduled();
  const other = await createTemplate(plant, { checklistId: checklist.id });
  const points = [{ ...POINTS[1], text: 'Air temperature', max: 30 }];
  expect(await edit(checklist, { points })).toMatchObject({ version: 2, templateCount: 2 });
  await submit(round);

  server.clock.advance(DAY);
  await server.sweep();
  const [, next] = await roundsOf(plant, template);
  for (const later of [next, (await roundsOf(plant, other))[1]]) {
    expect(later).toMatchObject({ checklistVersion: 2, checkPoints: ['Air temperature'] });
  }
  const only = (value) => ({ door: null, work: null, gloves: null, heat: { ok: true, value } });
  await refused(submit(next, only(31)), 400, 'mark_incomplete');
  await submit(next, only(0));

  const params = { id: template.id, pointId: 'heat' };
  const values = async (endpoint) =>
    (await plant.worker.call(endpoint, { params })).items.map(({ value }) => value);
  expect(await values(readingApi.history)).toEqual([35, 0]);
  expect(await values(readingApi.latest)).toEqual([0]);
  const first = { params: { id: checklist.id }, query: { version: 1 } };
  expect((await plant.officer.call(checklistApi.get, first)).points).toEqual(checklist.points);
});

test('a template keeps its checklist until other lines are typed, even once that is archived', async () => {
  const { checklist, template } = await scheduled();
  await edit(checklist, { archived: true });
  await refused(createTemplate(plant, { checklistId: checklist.id }), 400, 'unknown_choice');
  const { checkPoints } = template;
  expect(await editTemplate(plant, template, { title: 'New', checkPoints })).toMatchObject({
    checklistId: checklist.id,
    points: checklist.points,
  });
  await editTemplate(plant, template, { checkPoints: ['Typed'] });
  await edit(checklist, { title: 'Renamed' });
  const typed = await plant.officer.call(templateApi.get, { params: { id: template.id } });
  expect([typed.checkPoints, typed.points]).toEqual([['Typed'], undefined]);

  const stranger = await createChecklist(await createPlant(server));
  await refused(createTemplate(plant, { checklistId: stranger.id }), 400, 'unknown_choice');
});

test('a checklist takes 500 sound points, and no more', async () => {
  const many = (length) => Array.from({ length }, (_, at) => ({ id: `p${at}`, text: `点 ${at}` }));
  const { round } = await scheduled({ points: many(500) });
  expect((await walk(plant.worker, round, server.clock.now())).results).toHaveLength(500);
  for (const points of [
    many(501),
    [POINTS[0], POINTS[0]],
    [POINTS[3], POINTS[2]],
    [POINTS[2], { ...POINTS[3], showIf: { pointId: 'work', answers: ['Other'] } }],
    [{ ...POINTS[1], min: 36 }],
    [{ ...POINTS[2], options: [{ label: 'One' }] }],
  ]) {
    await refused(createChecklist(plant, { points }), 400, 'invalid_input');
  }
  const points = [{ ...POINTS[0], category: 'unknown' }];
  await refused(createChecklist(plant, { points }), 400, 'unknown_choice');
});

test('every starter saves as it stands, in both languages', async () => {
  for (const name of Object.keys(CHECKLIST_STARTERS)) {
    for (const language of ['zh', 'en']) {
      const starter = starterChecklist(name, language);
      expect(await createChecklist(plant, starter)).toMatchObject(starter);
    }
  }
  const { items } = await plant.officer.call(checklistApi.list, { query: { q: '叉车' } });
  expect(items.map(({ title }) => title)).toEqual(['叉车班前检查表']);
});

test.each(['edit', 'create'])(
  'a template made as its checklist is edited gets the new version, when the %s is overtaken',
  async (slower) => {
    const checklist = await createChecklist(plant);
    let template;
    const steps = [
      () => edit(checklist, { points: POINTS.slice(0, 1) }),
      async () => (template = await createTemplate(plant, { checklistId: checklist.id })),
    ];
    const [request, rival] = slower === 'edit' ? steps : steps.reverse();
    const { commit } = server.services;
    const spy = vi.spyOn(server.services, 'commit').mockImplementation(async (decision) => {
      if (Array.isArray(decision)) return commit(decision);
      spy.mockRestore();
      await rival();
      return commit(decision);
    });
    await request();
    const saved = await plant.officer.call(templateApi.get, { params: { id: template.id } });
    expect(saved).toMatchObject({ checklistVersion: 2, checkPoints: ['Door is shut'] });
  },
);
