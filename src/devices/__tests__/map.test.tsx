import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { freshMapbox, mapbox, sdk } from '../../../test/fakes/mapbox';
import { AGENCIES, BOAT, rental } from '../../../test/support/fixtures';
import { buildPins, buildPuck, onlyPin } from '../../services/map/pins';
import MapboxMap from '../map/MapboxMap';

let mockToken;
jest.mock('../map/token', () => ({
  get MAPBOX_TOKEN() {
    return mockToken;
  },
}));
jest.mock('@rnmapbox/maps', () => require('../../../test/fakes/mapbox'));

const HOUSE = rental('house', 0, 100);
const START = { ...BOAT, zoom: 11 };
const pins = buildPins([HOUSE], () => AGENCIES[0]);

const pinsOver = style => [`style-${style}`, 'source-pins'];
const drawn = () =>
  screen.queryAllByTestId(/^(style|source)-/).map(view => view.props.testID);

async function pass(ms) {
  for (let left = ms; left > 0; left -= 50) {
    await act(async () => jest.advanceTimersByTime(50));
  }
}

async function open(conditions = {}) {
  Object.assign(mapbox, freshMapbox(), conditions);
  const props = {
    ref: createRef(),
    pins,
    selection: onlyPin(pins),
    puck: buildPuck(null),
    imagery: 'standard',
    attempt: 0,
    start: START,
    onMove: jest.fn(),
    onTap: jest.fn(),
    onImageryFailure: jest.fn(),
  };
  await render(<MapboxMap {...props} />);
  const change = changes =>
    screen.rerender(<MapboxMap {...Object.assign(props, changes)} />);
  return { ...props, change };
}

describe.each(['android', 'ios'])('on %s', os => {
  beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    Platform.OS = os;
    mockToken = 'pk.test';
  });

  test('with no token it starts with telemetry off, stays grey and asks for nothing', async () => {
    mockToken = '';
    const { onImageryFailure } = await open();
    await pass(1000);
    expect(sdk.telemetry).toBe(false);
    expect(drawn()).toEqual(pinsOver('local'));
    expect(mapbox.requests).toEqual([]);
    expect(onImageryFailure).toHaveBeenCalled();
  });

  test('pins stay over grey until each style has loaded, and slowness is no failure', async () => {
    const { change, onImageryFailure } = await open({ styleDelayMs: 8000 });
    for (const style of ['standard', 'standard-satellite']) {
      await pass(7000);
      expect(drawn()).toEqual(pinsOver('local'));
      await pass(20_000);
      expect(drawn()).toEqual(pinsOver(style));
      await change({ imagery: 'satellite' });
    }
    expect(onImageryFailure).not.toHaveBeenCalled();
  });

  describe.each([
    ['refusing', 1000],
    ['hanging', 16_000],
  ])('with the server %s', (answer, noticedMs) => {
    test('a style fails to grey, and loads at the next attempt', async () => {
      const { change, onImageryFailure } = await open({ styles: answer });
      await pass(noticedMs);
      expect(onImageryFailure).toHaveBeenCalled();
      expect(drawn()).toEqual(pinsOver('local'));

      mapbox.styles = 'working';
      await change({ attempt: 1 });
      await pass(1000);
      expect(drawn()).toEqual(pinsOver('standard'));
    });

    test('missing tiles are a failure that leaves the imagery in place', async () => {
      const { ref, change, onImageryFailure } = await open();
      await pass(1000);
      mapbox.tiles = answer;
      await act(async () => ref.current.goTo({ ...BOAT, zoom: 15 }));
      await pass(noticedMs);
      expect(onImageryFailure).toHaveBeenCalled();
      await pass(10_000);
      await change({ attempt: 1 });
      expect(drawn()).toEqual(pinsOver('standard'));
    });

    test('cached imagery shows and stays', async () => {
      const { onImageryFailure } = await open({
        styles: answer,
        tiles: answer,
        cachedStyles: new Set(['mapbox://styles/mapbox/standard']),
      });
      await pass(20_000);
      expect(onImageryFailure).toHaveBeenCalled();
      expect(drawn()).toEqual(pinsOver('standard'));
    });

    test('the pins return to grey if a preloaded style is not in the cache after all', async () => {
      const { change } = await open();
      mapbox.styles = answer;
      await pass(100);
      mapbox.cachedStyles.clear();
      expect(drawn()).toEqual([]);
      await pass(6000);
      expect(drawn()).toEqual(pinsOver('local'));

      mapbox.styles = 'working';
      await change({ attempt: 1 });
      await pass(1000);
      expect(drawn()).toEqual(pinsOver('standard'));
    });
  });

  test('a style that comes after the timeout still shows', async () => {
    await open({ styleDelayMs: 20_000 });
    await pass(21_000);
    expect(drawn()).toEqual(pinsOver('standard'));
  });

  test('a closed map reports nothing', async () => {
    const { onImageryFailure } = await open({ tiles: 'hanging' });
    await pass(1000);
    await screen.unmount();
    jest.runAllTimers();
    expect(onImageryFailure).not.toHaveBeenCalled();
  });

  test('it reports no camera before ours, and where each move ends', async () => {
    const { onMove } = await open();
    expect(onMove).not.toHaveBeenCalled();
    await pass(1000);
    expect(onMove).toHaveBeenLastCalledWith(START);
  });

  test("a pin's target is 44 points", async () => {
    const { onTap } = await open();
    await pass(1000);
    for (const locationX of [22, 23]) {
      await fireEvent.press(screen.getByTestId('source-pins'), {
        nativeEvent: { locationX },
      });
    }
    expect(onTap.mock.calls).toEqual([
      [{ features: pins.features, lat: HOUSE.lat, lon: HOUSE.lon }],
    ]);
  });

  test('the puck and the selection are added after the pins', async () => {
    const { change } = await open();
    await change({ puck: buildPuck(BOAT), selection: pins });
    await pass(1000);
    expect(drawn()).toEqual([
      ...pinsOver('standard'),
      'source-puck',
      'source-selection',
    ]);
  });
});
