import { accountApi } from '@safety/domain/accounts/api';
import { examApi, questionApi } from '@safety/domain/exams/api';
import { fireEvent, screen } from '@testing-library/react-native';

import { launch, servePlant } from './support/phone';

const plant = servePlant();
const axios = jest.requireMock('axios');

test('an exam is started, timed, answered and marked', async () => {
  const asAdmin = axios.create({
    baseURL: `${plant.url}/api`,
    headers: { authorization: `Bearer ${plant.admin.tokens.token}` },
  });
  const question = { type: 'truefalse', text: 'Exits stay clear', options: [], answer: [0] };
  await asAdmin.post(questionApi.create.path, { ...question, jobTypeIds: [] });
  const { data: me } = await asAdmin.get(accountApi.me.path);
  const terms = { title: 'Fire', count: 1, passMark: 100, minutes: 10 };
  await asAdmin.post(examApi.create.path, { ...terms, mode: 'person', targetIds: [me.id] });

  await launch(plant.admin, '/exams');
  fireEvent.press(await screen.findByTestId('start-exam'));
  fireEvent.press(await screen.findByTestId('confirm-yes'));
  expect(await screen.findByTestId('exam-timer')).toHaveTextContent(/^\d+:\d\d$/);
  fireEvent.press(screen.getByTestId('answer-0'));
  await screen.findByText('1 of 1 answered · Saved');
  fireEvent.press(screen.getByTestId('submit-exam'));
  fireEvent.press(await screen.findByTestId('confirm-yes'));
  expect(await screen.findByText('Score 100')).toBeOnTheScreen();
});
