import { examApi, questionApi, sittingApi } from '@safety/domain/exams/api';

import { type AccessCase, MEMBERS } from '../../__tests__/support/access';
import { addQuestions, examBody, questionBody, setUpExam } from './support';

const AUTHORS = ['admin', 'author'];
const ADMIN = ['admin'];
const EXAMINEE = ['worker'];

const onQuestion =
  (body?) =>
  async ({ plant }) => ({ params: { id: (await addQuestions(plant, 1))[0].id }, body: body?.() });

const onExam =
  (body?) =>
  async ({ plant }) => {
    await addQuestions(plant, 1);
    return { params: { id: (await setUpExam(plant, [plant.worker])).id }, body: body?.(plant) };
  };

async function begun(scene) {
  const { params } = await onExam()(scene);
  return scene.plant.worker.call(sittingApi.start, { params, body: {} });
}

const onAttempt = (body?) => async (scene) => ({ params: { id: (await begun(scene)).id }, body });
const archive = () => ({ archived: true });

export const cases: AccessCase[] = [
  { endpoint: questionApi.list, allowed: AUTHORS },
  { endpoint: questionApi.get, allowed: AUTHORS, request: onQuestion() },
  { endpoint: questionApi.create, allowed: AUTHORS, request: () => ({ body: questionBody() }) },
  { endpoint: questionApi.update, allowed: AUTHORS, request: onQuestion(questionBody) },
  { endpoint: questionApi.setArchived, allowed: AUTHORS, request: onQuestion(archive) },
  { endpoint: examApi.list, allowed: ADMIN },
  { endpoint: examApi.get, allowed: ADMIN, request: onExam() },
  { endpoint: examApi.results, allowed: ADMIN, request: onExam() },
  {
    endpoint: examApi.create,
    allowed: ADMIN,
    request: async ({ plant }) => {
      await addQuestions(plant, 1);
      return { body: examBody([plant.worker]) };
    },
  },
  { endpoint: examApi.update, allowed: ADMIN, request: onExam(({ head }) => examBody([head])) },
  { endpoint: examApi.setArchived, allowed: ADMIN, request: onExam(archive) },
  {
    endpoint: examApi.allowRetake,
    allowed: ADMIN,
    request: async (scene) => {
      const { id, examId, userId } = await begun(scene);
      await scene.plant.worker.call(sittingApi.submit, { params: { id }, body: {} });
      return { params: { id: examId }, body: { userId } };
    },
  },
  { endpoint: sittingApi.assigned, allowed: MEMBERS },
  { endpoint: sittingApi.start, allowed: EXAMINEE, request: onExam(() => ({})) },
  { endpoint: sittingApi.get, allowed: EXAMINEE, request: onAttempt() },
  {
    endpoint: sittingApi.answer,
    allowed: EXAMINEE,
    request: onAttempt({ answers: [{ index: 0, choices: [0] }] }),
  },
  { endpoint: sittingApi.submit, allowed: EXAMINEE, request: onAttempt({}) },
];
