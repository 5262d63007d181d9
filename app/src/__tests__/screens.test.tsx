import { act, fireEvent, screen } from '@testing-library/react-native';

import { launch, servePlant } from './support/phone';

const plant = servePlant();

test('a link opened while signed out is followed after signing in', async () => {
  await launch(null, '/settings');
  fireEvent.changeText(await screen.findByTestId('sign-in-login'), plant.worker.phone);
  fireEvent.changeText(screen.getByTestId('sign-in-password'), plant.worker.password);
  fireEvent.press(screen.getByTestId('sign-in-submit'));
  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a worker has empty tasks, and a drawer with nothing that is closed to them', async () => {
  await launch(plant.worker, '/');
  await screen.findByText('No tasks yet');
  fireEvent.press(screen.getByTestId('open-menu'));
  expect(screen.getByTestId('member-card')).toHaveTextContent(/Wen Worker/);
  expect(screen.getByTestId('nav-settings')).toBeOnTheScreen();
  expect(screen.queryByTestId('nav-admin')).toBeNull();
  expect(screen.queryByTestId('nav-audit')).toBeNull();
});

test('an officer is offered a template, and sees what is waiting on them', async () => {
  await launch(plant.officer, '/');
  await screen.findByText('No tasks yet – create a template');
  expect(await screen.findByLabelText('Hazards, 1 waiting')).toBeOnTheScreen();
});

test('the hazard list leads to the detail, whose sheet asks before losing a reason', async () => {
  await launch(plant.officer, '/hazards');
  fireEvent.press(await screen.findByTestId(`hazard-${plant.hazard.number}`));
  expect(await screen.findByTestId('hazard-timeline')).toHaveTextContent(/Ray Rectifier/);

  fireEvent.press(screen.getByTestId('move-reject'));
  fireEvent.changeText(await screen.findByTestId('field-reason'), 'Still blocked');
  fireEvent.press(screen.getByTestId('sheet-close'));
  expect(await screen.findByText('Discard what you entered?')).toBeOnTheScreen();
  await act(async () => fireEvent.press(screen.getByTestId('confirm-no')));
  expect(screen.getByTestId('field-reason')).toHaveDisplayValue('Still blocked');
});

test('the middle tab opens the report form', async () => {
  await launch(plant.worker, '/');
  fireEvent.press(await screen.findByTestId('nav-report'));
  expect(await screen.findByTestId('report-screen')).toBeOnTheScreen();
  expect(await screen.findByTestId('field-title')).toBeOnTheScreen();
});

test('the audit log names who did what', async () => {
  await launch(plant.leader, '/audit');
  expect((await screen.findAllByTestId(/^event-hazard-/))[0]).toHaveTextContent(/Ray Rectifier/);
});
