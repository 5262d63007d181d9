// Mapbox's native module is replaced, so this shows what it is given and not what it draws.
import Mapbox from '@rnmapbox/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DrawnMap } from '../map/drawn-map';
import { startMapbox } from '../map/mapbox-map';

jest.mock('@rnmapbox/maps', () => {
  const { View } = jest.requireActual('react-native');
  const Part = (props) => <View {...props} style={undefined} testID={props.id} />;
  const parts = 'MapView ShapeSource FillLayer LineLayer CircleLayer SymbolLayer'.split(' ');
  return {
    ...Object.fromEntries(parts.map((name) => [name, Part])),
    Camera: (props) => <Part {...props} id="camera" />,
    StyleURL: {},
    setAccessToken: jest.fn(async () => null),
    setTelemetryEnabled: jest.fn(),
  };
});

const ring = (from, to) => [
  [from, from],
  [to, from],
  [to, to],
  [from, to],
  [from, from],
];
const shape = { type: 'Polygon' as const, coordinates: [ring(0, 4), ring(1, 2)] };
const enterprise = { id: 'mill', name: 'Mill', lng: 5, lat: 3, hazards: [{}, {}] };
const cells = [{ id: 'north', name: 'North', shape, enterprises: [enterprise] }];

test('with a token, Mapbox is given the cells and enterprises, and no telemetry', async () => {
  const onEnterprise = jest.fn();
  const MapboxMap = await startMapbox('pk.test');
  expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);

  render(<MapboxMap cells={cells} onEnterprise={onEnterprise} />);
  expect(screen.getByTestId('camera').props.defaultSettings.bounds).toEqual({
    sw: [0, 0],
    ne: [5, 4],
  });
  expect(screen.getByTestId('cells').props.shape.features).toMatchObject([{ geometry: shape }]);
  const { features } = screen.getByTestId('enterprises').props.shape;
  expect(features).toMatchObject([{ geometry: { coordinates: [5, 3] }, properties: { count: 2 } }]);
  fireEvent.press(screen.getByTestId('enterprises'), { features });
  expect(onEnterprise).toHaveBeenCalledWith('mill');
});

test('without one, the same shape is drawn with its hole', () => {
  const onEnterprise = jest.fn();
  render(<DrawnMap cells={cells} onEnterprise={onEnterprise} />);
  const nativeEvent = { layout: { width: 400, height: 264 } };
  fireEvent(screen.getByTestId('drawn-map'), 'layout', { nativeEvent });
  const { d } = screen.getByTestId('outline-north', { includeHiddenElements: true }).props;
  expect(d).toMatch(/^M75.1,232.0L[^M]+ZM125.0,182.0L[^M]+Z$/);
  fireEvent.press(screen.getByTestId('marker-mill'));
  expect(onEnterprise).toHaveBeenCalledWith('mill');
});
