import { accountApi } from '@safety/domain/accounts/api';
import { templateApi } from '@safety/domain/inspections/api';
import { labelLink } from '@safety/domain/inspections/labels';
import { organisationApi } from '@safety/domain/organisations/api';
import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';

import { storage } from '@/lib/storage';

import { launch, servePlant } from './support/phone';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
  CameraView: (props) =>
    require('react').createElement('CameraView', { ...props, testID: 'viewfinder' }),
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: async () => ({ granted: false }),
}));

const plant = servePlant();

test('a scanned round keeps its marks for its own person, and shows none that was not stored', async () => {
  // Loaded only now, once the harness has put Axios's build for Node in place.
  const { call } = require('@/api/client');
  const { beginSession } = require('@/stores/session');
  await beginSession(plant.worker.tokens);
  const { id: assigneeId } = await call(accountApi.me);
  await beginSession(plant.officer.tokens);
  const [area] = (await call(organisationApi.structure)).areas;
  const template = await call(templateApi.create, {
    body: {
      title: 'Fire round',
      departmentId: area.departmentId,
      areaId: area.id,
      checkPoints: ['Exits are clear', 'Extinguishers are charged', 'Lights work'],
      recurrence: 'monthly',
      assigneeId,
    },
  });

  await launch(plant.worker, '/');
  const { testID } = (await screen.findByTestId(new RegExp(`^task-${template.id}`))).props;
  const path = testID.replace('task-', '/tasks/');
  fireEvent.press(screen.getByTestId('scan'));
  const viewfinder = await screen.findByTestId('viewfinder');
  const show = (data) => act(async () => viewfinder.props.onBarcodeScanned({ data }));
  await show('https://example.com/menu');
  await screen.findByText('This is not the label of an area or an item.');
  await show(labelLink(plant.url, { kind: 'area', id: area.id }));
  await screen.findByTestId('scanned');

  // The first mark also flushes whatever the screen had yet to draw.
  fireEvent.press(screen.getByTestId('point-2-ok'));
  // A host element gets new props whenever it is drawn again.
  const drawn = () => ['round-screen', 'check-list'].map((id) => screen.getByTestId(id).props);
  const before = drawn();
  fireEvent.press(screen.getByTestId('point-0-ok'));
  expect(screen.getByTestId('point-0-ok')).toBeChecked();
  expect(drawn().map((props, at) => props === before[at])).toEqual([true, true]);
  const full = jest.spyOn(storage, 'set').mockImplementation(() => {
    throw new Error('No space left');
  });
  fireEvent.press(screen.getByTestId('point-1-ok'));
  full.mockRestore();
  await screen.findByText(/could not be saved on the phone/);

  for (const [person, marked] of [
    [plant.officer, 0],
    [plant.worker, 2],
  ]) {
    cleanup();
    await launch(person, path);
    await screen.findByTestId('submit-round');
    expect(screen.getByText(`${3 - marked} left to mark`)).toBeOnTheScreen();
  }
});
