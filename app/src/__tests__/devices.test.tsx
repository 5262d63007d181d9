import { deviceApi } from '@safety/domain/devices/api';
import { feedApi } from '@safety/domain/devices/feed-api';
import { fireEvent, screen } from '@testing-library/react-native';

import { launch, servePlant } from './support/phone';

const plant = servePlant();
const axios = jest.requireMock('axios');

test('a device leads to its chart, and on to the alarm that is then acknowledged', async () => {
  const post = async ({ path }, token, body) =>
    (
      await axios.post(`${plant.url}/api${path}`, body, {
        headers: { authorization: `Bearer ${token}` },
      })
    ).data;
  const thresholds = [{ type: 'gas', raiseAt: 25, clearAt: 10 }];
  const device = { name: 'Detector', area: 'Workshop', thresholds };
  const { key } = await post(deviceApi.register, plant.admin.tokens.token, device);
  await post(feedApi.readings, key, { type: 'gas', value: 31 });

  await launch(plant.head, '/devices');
  fireEvent.press(await screen.findByTestId('device-card'));
  const nativeEvent = { layout: { width: 320, height: 180 } };
  fireEvent(await screen.findByText('30'), 'layout', { nativeEvent });
  expect(screen.getByTestId('readings-chart')).toHaveProp('aria-label', 'Lowest 31, highest 31');

  fireEvent.press(screen.getAllByTestId('alarm-card')[0]);
  fireEvent.press(await screen.findByTestId('acknowledge'));
  fireEvent.press(await screen.findByTestId('field-outcome-resolved'));
  fireEvent.press(screen.getByTestId('form-submit'));
  expect(await screen.findByText('Acknowledged')).toBeOnTheScreen();
});
