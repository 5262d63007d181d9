import { auditApi } from '@safety/domain/audit/api';
import { MINUTE, SECOND } from '@safety/domain/common/time';
import { examApi, questionApi, sittingApi } from '@safety/domain/exams/api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { markExpired } from '../sitting';
import { addJobType, addQuestions, examBody, questionBody, setUpExam } from './support';

let server, plant;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterAll(() => server.close());

const on = ({ id }, body?) => ({ params: { id }, body });
const start = (person, exam) => person.call(sittingApi.start, on(exam, {}));
const answer = (person, attempt, index, choices) =>
  person.call(sittingApi.answer, on(attempt, { answers: [{ index, choices }] }));
const submit = (person, attempt, answers = []) =>
  person.call(sittingApi.submit, on(attempt, { answers }));
const hold = (person, ...jobTypes) =>
  plant.admin.call(peopleApi.update, on(person, { jobTypeIds: jobTypes.map(({ id }) => id) }));
const assigned = async (person, exam) =>
  (await person.call(sittingApi.assigned)).items.find(({ id }) => id === exam.id);
const results = async (exam, query = {}) =>
  (await plant.admin.call(examApi.results, { ...on(exam), query })).items;
const idsOf = (things) => things.map(({ id }) => id).sort();
const eventsOf = ({ id }) =>
  server.db
    .selectFrom('auditEvents')
    .selectAll()
    .where('entityId', '=', id)
    .orderBy('id')
    .execute();

/** An exam for a new job type that these people hold, which asks all of its questions. */
async function examFor(people, count, question = {}) {
  const trade = await addJobType(plant);
  for (const person of people) await hold(person, trade);
  const questions = await addQuestions(plant, count, { jobTypeIds: [trade.id], ...question });
  return { trade, questions, exam: await setUpExam(plant, [trade], { mode: 'jobType', count }) };
}

test('set-up names each job type that is short, and a welder draws only welding questions', async () => {
  const [welder, fitter] = [await addJobType(plant, 'Welder'), await addJobType(plant, 'Fitter')];
  const unlisted = await addJobType(plant);
  await hold(plant.worker, welder, unlisted);
  await addQuestions(plant, 5, { jobTypeIds: [unlisted.id] });
  await addQuestions(plant, 10, { jobTypeIds: [fitter.id] });
  const welding = await addQuestions(plant, 8, { jobTypeIds: [welder.id] });
  const setUp = () => setUpExam(plant, [welder, fitter], { mode: 'jobType', count: 10 });
  await expect(setUp()).rejects.toMatchObject({
    code: 'too_few_questions',
    message: expect.stringMatching(/^[^F]*Welder\D+8\D+2[^F]*$/),
  });
  welding.push(...(await addQuestions(plant, 2, { jobTypeIds: [welder.id] })));
  const exam = await setUp();
  expect(idsOf((await start(plant.worker, exam)).questions)).toEqual(idsOf(welding));
  expect(await assigned(plant.bystander, exam)).toBeUndefined();
  await refused(start(plant.bystander, exam), 404, 'not_found');
});

test('person mode falls back to the whole bank only for someone with no tagged questions', async () => {
  const { questions } = await examFor([plant.worker], 2);
  await addQuestions(plant, 3);
  await hold(plant.bystander, await addJobType(plant));
  await expect(setUpExam(plant, [plant.worker, plant.bystander], { count: 3 })).rejects.toThrow(
    /^[^B]*Wen Worker\D+2\D+1[^B]*$/,
  );
  const wide = await setUpExam(plant, [plant.bystander], { count: 5 });
  expect((await start(plant.bystander, wide)).questions).toHaveLength(5);
  const narrow = await setUpExam(plant, [plant.worker], { count: 2 });
  expect(idsOf((await start(plant.worker, narrow)).questions)).toEqual(idsOf(questions));
});

test('answers are saved as given, survive a restart of the app, and are marked exactly', async () => {
  const { worker } = plant;
  const { exam } = await examFor([worker], 4, { type: 'multi', answer: [0, 2] });
  const [attempt, twin] = await Promise.all([start(worker, exam), start(worker, exam)]);
  expect(twin.id).toBe(attempt.id);
  const given = [[2, 0], [0], [0, 1, 2]];
  await Promise.all(given.map((choices, index) => answer(worker, attempt, index, choices)));
  await refused(answer(worker, attempt, 4, [0]), 400, 'answer_misfits');
  await refused(answer(worker, attempt, 0, [3]), 400, 'answer_misfits');
  expect(await start(worker, exam)).toEqual({ ...attempt, answers: [[0, 2], [0], [0, 1, 2], []] });
  const marked = await submit(worker, attempt, [{ index: 3, choices: [0, 2] }]);
  expect(marked).toMatchObject({ score: 50, passed: false });
  await refused(answer(worker, attempt, 1, [0, 2]), 409, 'attempt_over');
  expect(await submit(worker, attempt, [{ index: 1, choices: [0, 2] }])).toEqual(marked);
});

test('someone who loses the connection in the last minute is marked on the answers given', async () => {
  const { worker } = plant;
  const { exam } = await examFor([worker], 3);
  const attempt = await start(worker, exam);
  await answer(worker, attempt, 0, [1]);
  server.clock.advance(9 * MINUTE + 30 * SECOND);
  await answer(worker, attempt, 1, [1]);
  await markExpired(server.services, server.clock.now());
  expect(await results(exam)).toMatchObject([{ standing: 'sitting', score: null }]);

  server.clock.advance(30 * SECOND);
  const outcome = { score: 66, submittedAt: attempt.expiresAt };
  expect(await results(exam)).toMatchObject([{ standing: 'passed', ...outcome }]);
  await refused(answer(worker, attempt, 2, [1]), 409, 'attempt_over');
  expect(await submit(worker, attempt, [{ index: 2, choices: [1] }])).toMatchObject(outcome);

  await Promise.all([1, 2].map(() => markExpired(server.services, server.clock.now())));
  const events = await eventsOf(exam);
  expect(events.map(({ action }) => action)).toEqual(['create', 'start', 'expire']);
  expect(JSON.parse(events[2].detail)).toMatchObject({ score: 66, examinee: 'Wen Worker' });
  expect(await worker.call(sittingApi.get, on(attempt))).toMatchObject(outcome);
});

test('no response or audit event holds the key before submission', async () => {
  const { head, officer, admin, worker, author } = plant;
  const options = ['Decoy', 'Sesame'];
  const { exam, trade, questions } = await examFor([head, officer, admin, worker], 1, { options });
  const edit = { ...questions[0], options: [...options].reverse(), answer: [0] };
  await author.call(questionApi.update, on(questions[0], edit));
  await submit(worker, await start(worker, exam), [{ index: 0, choices: [0] }]);

  for (const person of [head, officer, admin]) {
    const attempt = await start(person, exam);
    const responses = [
      attempt,
      await answer(person, attempt, 0, [0]),
      await person.call(sittingApi.get, on(attempt)),
      await assigned(person, exam),
    ];
    expect(JSON.stringify(responses)).not.toMatch(/"answer"|"key":\[|"score":\d|"passed":[tf]/);
    const { items } = await person.call(auditApi.search, { query: { limit: 200 } });
    expect(items.some(({ entityId }) => entityId === exam.id)).toBe(true);
    expect(JSON.stringify(items)).not.toMatch(/Sesame|Decoy|"answers?"|"key"|"options"/);
  }
  const events = [...(await eventsOf(questions[0])), ...(await eventsOf(exam))];
  expect(JSON.stringify(events)).not.toMatch(/sesame|decoy/i);

  const bank = () => admin.call(questionApi.list, { query: { jobTypeId: trade.id } });
  await refused(bank(), 409, 'sitting_exam');
  await refused(admin.call(questionApi.get, on(edit)), 409, 'sitting_exam');
  await refused(
    admin.call(questionApi.setArchived, on(edit, { archived: false })),
    409,
    'sitting_exam',
  );
  expect((await submit(admin, await start(admin, exam))).key).toEqual([[0]]);
  expect(idsOf((await bank()).items)).toEqual([edit.id]);
});

test('the admin sees who passed, failed or has not sat, and allows one retake at a time', async () => {
  const { rectifier, otherHead, leader, admin } = plant;
  const { exam } = await examFor([rectifier, otherHead, leader], 1);
  await submit(otherHead, await start(otherHead, exam), [{ index: 0, choices: [1] }]);
  const first = await submit(rectifier, await start(rectifier, exam));
  expect((await results(exam)).map(({ name, standing }) => `${name} ${standing}`)).toEqual([
    'Lee Leader not_sat',
    'Otto Keeper passed',
    'Ray Rectifier failed',
  ]);
  expect(await results(exam, { standing: 'failed' })).toMatchObject([{ userId: rectifier.id }]);
  expect(await results(exam, { cursor: '1', limit: 1 })).toMatchObject([{ userId: otherHead.id }]);
  const { standings } = await admin.call(examApi.get, on(exam));
  expect(standings).toEqual({ not_sat: 1, sitting: 0, passed: 1, failed: 1 });

  const allow = ({ id }) => admin.call(examApi.allowRetake, on(exam, { userId: id }));
  await refused(start(rectifier, exam), 409, 'already_sat');
  await refused(allow(leader), 409, 'nothing_to_retake');
  await Promise.all([allow(rectifier), allow(rectifier)]);
  const second = await start(rectifier, exam);
  expect((await rectifier.call(sittingApi.get, on(first))).key).toBeNull();
  await submit(rectifier, second, [{ index: 0, choices: [1] }]);
  expect(await assigned(rectifier, exam)).toMatchObject({ standing: 'passed', attempts: 2 });
  await refused(start(rectifier, exam), 409, 'already_sat');

  await hold(rectifier);
  expect((await results(exam)).at(-1)).toMatchObject({ score: 100, assigned: false });
});

test('an attempt keeps its questions and terms when they are edited or archived', async () => {
  const { worker, bystander, admin, author } = plant;
  const { exam, trade, questions } = await examFor([worker, bystander], 1);
  const attempt = await start(worker, exam);
  const terms = examBody([trade], { mode: 'jobType', minutes: 1, passMark: 100, version: 1 });
  await refused(
    admin.call(examApi.update, on(exam, { ...terms, count: 2 })),
    400,
    'too_few_questions',
  );
  await admin.call(examApi.update, on(exam, terms));
  await refused(admin.call(examApi.update, on(exam, terms)), 409, 'conflict');
  await author.call(
    questionApi.update,
    on(questions[0], { ...questions[0], text: 'New', answer: [0] }),
  );
  await author.call(questionApi.setArchived, on(questions[0], { archived: true }));
  await refused(start(bystander, exam), 409, 'paper_unavailable');
  const { shortfalls } = await admin.call(examApi.get, on(exam));
  expect(shortfalls).toEqual([{ name: trade.name, missing: 1 }]);

  await admin.call(examApi.setArchived, on(exam, { archived: true }));
  expect(await assigned(bystander, exam)).toBeUndefined();
  expect(await assigned(worker, exam)).toMatchObject({ standing: 'sitting' });
  expect(await worker.call(sittingApi.get, on(attempt))).toEqual(attempt);
  expect((await submit(worker, attempt, [{ index: 0, choices: [1] }])).score).toBe(100);
  expect(idsOf((await admin.call(examApi.list, { query: { archived: true } })).items)).toEqual([
    exam.id,
  ]);
});

test('the bank is searched and paged, and takes no question twice', async () => {
  const { author } = plant;
  const trade = await addJobType(plant);
  const added = await addQuestions(plant, 3, { jobTypeIds: [trade.id] });
  const list = (query) => author.call(questionApi.list, { query });
  const first = await list({ jobTypeId: trade.id, limit: 2 });
  const rest = await list({ jobTypeId: trade.id, cursor: first.next });
  expect(idsOf([...first.items, ...rest.items])).toEqual(idsOf(added));

  const body = questionBody({ type: 'truefalse', text: '氧气瓶可以沾油', options: [] });
  const { id } = await author.call(questionApi.create, { body });
  expect(idsOf((await list({ q: '沾油' })).items)).toEqual([id]);
  await refused(author.call(questionApi.create, { body }), 409, 'duplicate_question');
  await expect(addQuestions(plant, 1, { jobTypeIds: ['none'] })).rejects.toMatchObject({
    status: 400,
  });
});
