import Mapbox from '@rnmapbox/maps';
import { act, render, screen } from '@testing-library/react-native';
import { AGENCIES, BOAT, rental } from '../../../test/support/fixtures';
import { buildPins } from '../../services/map/pins';
import MapboxMap from '../map/MapboxMap';

let mockToken;
jest.mock('../map/token', () => ({
  get MAPBOX_TOKEN() {
    return mockToken;
  },
}));
jest.mock('@rnmapbox/maps', () => ({
  ...Object.fromEntries(
    'MapView Camera LocationPuck Images ShapeSource CircleLayer SymbolLayer'
      .split(' ')
      .map(name => [name, name]),
  ),
  setAccessToken: jest.fn(async () => {}),
  setTelemetryEnabled: jest.fn(),
}));

const STANDARD = 'mapbox://styles/mapbox/standard';
const pins = buildPins(
  [rental('far', 0, 300), rental('near', 0, 100)],
  () => AGENCIES[0],
);

const all = type =>
  screen.container.queryAll(view => view.type === type).map(view => view.props);
const styles = () =>
  all('MapView').map(
    map => map.styleURL ?? JSON.parse(map.styleJSON).layers[0].id,
  );
const pass = ms => act(async () => jest.advanceTimersByTime(ms));

async function open(token) {
  jest.useFakeTimers();
  mockToken = token;
  const listeners = {
    onMove: jest.fn(),
    onPinPress: jest.fn(),
    onImageryFailure: jest.fn(),
  };
  await render(
    <MapboxMap
      pins={pins}
      imagery="standard"
      start={{ ...BOAT, zoom: 11 }}
      userPlace={null}
      {...listeners}
    />,
  );
  return listeners;
}

test('with no token it starts on one that is not blank, with telemetry off, and stays grey', async () => {
  expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
  const { onImageryFailure } = await open('');
  await pass(3000);
  expect(Mapbox.setAccessToken).toHaveBeenCalledWith(
    expect.stringMatching(/^pk\./),
  );
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(styles()).toEqual(['blank']);
  expect(onImageryFailure).toHaveBeenCalled();
  expect(all('LocationPuck')).toEqual([]);
});

test('pins stay on the grey style until the real one has loaded', async () => {
  await open('pk.test');
  expect(styles()).toEqual([STANDARD, 'blank']);
  expect(all('ShapeSource')[0].shape).toBe(pins);
  await act(async () => all('MapView')[0].onDidFinishLoadingStyle());
  expect(styles()).toEqual([STANDARD]);
});

test('an error is a failure unless the load then succeeds', async () => {
  const { onImageryFailure } = await open('pk.test');
  for (const event of [
    'onDidFinishLoadingStyle',
    'onMapLoadingError',
    'onDidFinishLoadingMap',
  ]) {
    await act(async () => all('MapView')[0][event]());
  }
  await pass(3000);
  expect(onImageryFailure).not.toHaveBeenCalled();
  await act(async () => all('MapView')[0].onMapLoadingError());
  await pass(3000);
  expect(onImageryFailure).toHaveBeenCalledTimes(1);
});

test('of the pins under a finger, the closest is chosen', async () => {
  const { onPinPress } = await open('pk.test');
  all('ShapeSource')[0].onPress({
    features: pins.features,
    coordinates: { latitude: BOAT.lat, longitude: BOAT.lon },
  });
  expect(onPinPress.mock.calls).toEqual([['near']]);
});
