import { examApi, questionApi } from '@safety/domain/exams/api';
import { organisationApi } from '@safety/domain/organisations/api';

import { unique } from '../../__tests__/support/access';

export const questionBody = (more = {}) => ({
  type: 'single' as const,
  text: unique('Which valve'),
  options: ['Red handle', 'Blue handle', 'Green handle'],
  answer: [1],
  jobTypeIds: [],
  ...more,
});

export const addQuestions = (plant, count: number, more = {}) =>
  Promise.all(
    Array.from({ length: count }, () =>
      plant.author.call(questionApi.create, { body: questionBody(more) }),
    ),
  );

export const addJobType = (plant, name = unique('Trade')) =>
  plant.admin.call(organisationApi.createJobType, { body: { name } });

export const examBody = (targets, more = {}) => ({
  title: 'Safety basics',
  mode: 'person' as const,
  targetIds: targets.map(({ id }) => id),
  count: 1,
  passMark: 60,
  minutes: 10,
  ...more,
});

export const setUpExam = (plant, targets, more = {}) =>
  plant.admin.call(examApi.create, { body: examBody(targets, more) });
