import { fireEvent, screen, within } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { palette } from '../src/theme';
import { fakePhone } from './fakes/phone';
import {
  drawn,
  face,
  happen,
  launch,
  launchAfloat,
  locate,
  openTab,
  phoneWith,
  pillTargets,
  relaunch,
  tap,
  tapPill,
  wait,
} from './support/app';
import {
  BOAT,
  catalogWith,
  placeAt,
  POINT_OF_LAND,
  rental,
} from './support/fixtures';
import { expectWithin } from './support/rig';

const SHORE = catalogWith([
  rental('a', 0, 200),
  rental('b', 14, 300),
  rental('west', -90, 300),
]);

const spotX = id =>
  getAnimatedStyle(screen.getByTestId(`spot-${id}`)).transform[0].translateX;
const banner = () => screen.queryByRole('alert');
const gradient = () =>
  screen.queryByTestId('gradient-horizon', { includeHiddenElements: true });
const running = ({ camera, compass, location }) =>
  [camera, compass, location].map(each => each.running());

describe('permissions', () => {
  test('Allow on the welcome screen starts the camera and the sensors', async () => {
    const phone = await launch(fakePhone(JSON.stringify(SHORE)));
    expect(running(phone)).toEqual([0, 0, 0]);
    await tap('Allow camera & location');
    expect(running(phone)).toEqual([1, 1, 1]);
  });

  test('Skip raises no prompt, and the Spotter offers Allow later', async () => {
    const phone = await launch(fakePhone(JSON.stringify(SHORE)));
    await tap('Skip');
    await relaunch(phone);
    expect(phone.permissions.prompts).toBe(0);

    await tap('Allow camera & location');
    await locate(phone);
    await face(phone, 0);
    expect(drawn('pill')).toEqual(['a', 'b']);
  });

  test('a grant made in Settings takes effect on return', async () => {
    const phone = await launchAfloat(SHORE, {
      permissions: { location: 'denied' },
    });
    expect(screen.getByText('Location is off')).toBeOnTheScreen();

    await happen(() => phone.foreground.set(false));
    phone.permissions.current = phone.permissions.replies;
    await happen(() => phone.foreground.set(true));
    await locate(phone);
    expect(screen.getByText('GPS ±16 ft')).toBeOnTheScreen();
    expect(screen.queryByText('Location is off')).toBeNull();
  });

  test('with location alone, live markers can go over the gradient, also after a restart', async () => {
    const phone = await launchAfloat(SHORE, {
      permissions: { camera: 'denied' },
    });
    expect(drawn('pill')).toEqual([]);
    await tap('Go on without it');
    expect(drawn('pill')).toEqual(['a', 'b']);
    expect(gradient()).not.toBeNull();

    await relaunch(phone);
    expect(screen.queryByText('The camera is off')).toBeNull();
  });
});

describe('states', () => {
  test('in fair conditions there is a heading, arrows and no banner', async () => {
    const phone = await launchAfloat(SHORE);
    expect(screen.getByLabelText('1 rental to the left')).toBeOnTheScreen();
    expect(screen.getByTestId('pill-a')).toHaveTextContent('4 BR 0.1 miNorth');
    await face(phone, 247);
    expect(screen.getByText('247° WSW')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 rentals to the right')).toBeOnTheScreen();
    expect(banner()).toBeNull();
    expect(gradient()).toBeNull();
  });

  test('No sensor: the calibrate banner shows, and no heading is invented', async () => {
    await locate(await launch(phoneWith(SHORE)));
    await wait(1000);
    expect(banner()).toHaveTextContent(/Calibrate compass/);
    expect(screen.getByText('No heading')).toBeOnTheScreen();
    expect(drawn('pill')).toEqual([]);
  });

  test('as the GPS stays silent, the strip, the markers and the card all show the doubt', async () => {
    const phone = await launch(phoneWith(SHORE));
    await locate(phone, BOAT, { speedMps: 6, courseDeg: 180 });
    await face(phone, 0);
    expect(screen.getByTestId('markers')).not.toHaveStyle({ opacity: 0.5 });
    await wait(23_000, 1000);
    expect(screen.getByText('GPS ±0.2 mi')).toBeOnTheScreen();
    expect(screen.getByTestId('markers')).toHaveStyle({ opacity: 0.5 });
    expect(screen.getByTestId('pill-a')).toHaveTextContent(/<0.4 mi/);
    expect(screen.getByTestId('center-card')).toHaveTextContent(
      /Can’t tell.*GPS/,
    );
  });

  test('The compass stops: within 5 s the banner, the strip and the markers show it', async () => {
    const phone = await launchAfloat(SHORE);
    for (let reading = 0; reading < 20; reading++) {
      phone.compass.emit({ headingDeg: 0 });
      await wait(20);
    }
    expect(screen.getByText('0° N')).toHaveStyle({ color: palette.text });
    await wait(5000, 1000);
    expect(banner()).toHaveTextContent(/Calibrate compass/);
    expect(screen.getByText('0° N')).toHaveStyle({ color: palette.caution });
    expect(screen.getByTestId('markers')).toHaveStyle({ opacity: 0.5 });
  });

  test('an old fix reads Weak GPS and keeps its markers, also after a visit to the Map', async () => {
    await launchAfloat(SHORE);
    await wait(30_000, 1000);
    await openTab('Map');
    await openTab('Spotter');
    expect(screen.getByText('Weak GPS')).toBeOnTheScreen();
    expect(drawn('pill')).toEqual(['a', 'b']);
    expect(banner()).toBeNull();
  });

  test('back from another tab, the old heading gives no answer until the compass speaks', async () => {
    const phone = await launchAfloat(SHORE);
    await openTab('About');
    await openTab('Spotter');
    expect(screen.getByTestId('center-card')).toHaveTextContent(/Can’t tell/);
    await face(phone, 270);
    expect(screen.getByTestId('center-card')).toHaveTextContent(/House west/);
  });

  test('back from the background, the old position is gone', async () => {
    const phone = await launchAfloat(SHORE);
    await happen(() => phone.foreground.set(false));
    await happen(() => phone.foreground.set(true));
    await face(phone, 0);
    expect(drawn('pill')).toEqual([]);
  });

  test.each([
    ['Finding your position', null, {}],
    ['No rentals in range', placeAt(180, 8000), {}],
    ['Far from the lake – try Preview or the Map', placeAt(0, 20_000), {}],
    ['Precise location is off', BOAT, { approximate: true }],
  ])('%s', async (title, place, permissions) => {
    const phone = await launch(phoneWith(SHORE, { permissions }));
    await face(phone, 0);
    await (place ? locate(phone, place) : wait(1000));
    expect(within(banner()).getByText(title)).toBeOnTheScreen();
    expect(
      screen.getByText(
        permissions.approximate ? 'Open Settings' : 'Use Preview',
      ),
    ).toBeOnTheScreen();
  });

  test.each([
    [{ pitchDeg: -60 }, /Raise the phone/],
    [{ pitchDeg: 60 }, /Lower the phone/],
    [{ rollDeg: 90 }, /Hold the phone upright/],
  ])('held at %j, it asks %s', async (tilt, words) => {
    await face(
      await launchAfloat(SHORE, { permissions: { approximate: true } }),
      0,
      tilt,
    );
    expect(banner()).toHaveTextContent(words);
    expect(drawn('pill')).toEqual([]);
  });

  test('a failed camera gives the gradient, at 60° and not the lens’s angle', async () => {
    const phone = await launchAfloat(SHORE);
    expectWithin(spotX('b'), 325, 1);
    await happen(() => phone.camera.broken.set(true));
    expect(banner()).toHaveTextContent(/camera is unavailable/);
    expect(gradient()).not.toBeNull();
    expectWithin(spotX('b'), 286, 1);
  });

  test('Preview runs no GPS, and one tap goes back to it with no banner', async () => {
    const phone = await launchAfloat(SHORE, {
      prefs: { previewEnabled: true },
    });
    expect(phone.location.running()).toBe(0);
    await wait(3000, 1000);
    await tap('Back to live GPS');
    expect(phone.location.running()).toBe(1);
    expect([drawn('pill'), banner()]).toEqual([[], null]);
  });

  test.each([-3_600_000, -2000, 5000, 3_600_000])(
    'a step of %d ms in the phone’s clock changes nothing',
    async offsetMs => {
      const phone = await launchAfloat(SHORE);
      await happen(() => (phone.clock.offsetMs = offsetMs));
      expect(drawn('pill')).toEqual(['a', 'b']);
      expect(screen.getByText(/^GPS ±1\d ft/)).toBeOnTheScreen();
      await locate(phone, BOAT, { accuracyM: 10 });
      expect(screen.getByText('GPS ±33 ft')).toBeOnTheScreen();
    },
  );
});

test('Dead taps: a pill that slides between press and release opens its own sheet', async () => {
  const phone = await launchAfloat(SHORE);
  const [target] = pillTargets('a');
  await fireEvent(target, 'responderGrant');
  await face(phone, 14);
  expect(spotX('a')).toBeLessThan(195 - 30);
  await fireEvent(target, 'responderRelease');
  await wait(200);
  expect(screen.getByRole('heading', { name: 'House a' })).toBeOnTheScreen();
});

test('a pressed pill opens even after its house has left the view', async () => {
  const phone = await launchAfloat(SHORE);
  await fireEvent(pillTargets('b')[0], 'responderGrant');
  await face(phone, 350);
  expect(drawn('spot')).toEqual(['a']);
  await fireEvent(pillTargets('b')[0], 'responderRelease');
  await wait(200);
  expect(screen.getByRole('heading', { name: 'House b' })).toBeOnTheScreen();
  expect(drawn('pill')).toEqual(['a']);
});

test('the center card opens what it showed as the finger landed', async () => {
  const phone = await launchAfloat(SHORE);
  const card = within(screen.getByTestId('center-card'));
  await fireEvent(card.getByRole('button'), 'pressIn');
  await face(phone, 270);
  await tap('House a, 4 bedrooms, 0.1 mi, North Stays', 'button', card);
  expect(screen.getByText('0.1 mi away')).toBeOnTheScreen();
  expect(phone.location.running()).toBe(1);
});

test('every unit of a condo block is reached through "+N", and Back closes one sheet at a time', async () => {
  const units = [1, 2, 3, 4].map(unit => rental(`unit${unit}`, 0, 200));
  const phone = await launchAfloat(catalogWith(units));
  const [, more] = pillTargets('unit1');
  expect(more).toHaveTextContent('+3');
  await tapPill(more);
  expect(
    within(screen.getByTestId('rental-list')).getAllByRole('button'),
  ).toHaveLength(4);
  await tap(/^House unit4/);
  expect(
    screen.getByRole('heading', { name: 'House unit4' }),
  ).toBeOnTheScreen();

  await happen(phone.backButton.press);
  expect(screen.queryByTestId('details')).toBeNull();
  expect(screen.getByTestId('rental-list')).toBeOnTheScreen();
  await happen(phone.backButton.press);
  expect(screen.queryByTestId('rental-list')).toBeNull();
});

test('a turn renders the heading again, but no pill, card or control', async () => {
  const phone = await launchAfloat(SHORE);
  const props = () =>
    [
      pillTargets('a')[0],
      screen.getByTestId('center-card'),
      screen.getByTestId('spotter-footer'),
      screen.getByLabelText('1 rental to the left'),
    ].map(view => view.props);
  const before = props();
  await face(phone, 1);
  expect(screen.getByText('1° N')).toBeOnTheScreen();
  expectWithin(spotX('a'), 186, 1);
  props().forEach((now, index) => expect(now).toBe(before[index]));
});

test('a pill glides between refreshes', async () => {
  const phone = await launchAfloat(SHORE);
  const path = [];
  for (let frame = 1; frame <= 40; frame++) {
    phone.compass.emit({ headingDeg: frame / 4 });
    await wait(16);
    path.push(spotX('a'));
  }
  expect(new Set(path.slice(-20)).size).toBeGreaterThan(15);
});

describe('Align', () => {
  test('it shifts the markers, resets, holds across tabs, and is not saved', async () => {
    const phone = await launchAfloat(SHORE);
    await tap('Align');
    await tap('Move markers right');
    expectWithin(spotX('a'), 199.7, 0.2);
    await tap('Reset alignment');
    expectWithin(spotX('a'), 195, 0.2);

    await tap('Move markers left');
    await tap('Done');
    await openTab('Map');
    await openTab('Spotter');
    expect(screen.getByText('Align +0.5°')).toBeOnTheScreen();
    await relaunch(phone);
    expect(screen.getByText('Align')).toBeOnTheScreen();
  });

  test('Back leaves it, and it does not carry from Preview to live GPS', async () => {
    const phone = await launchAfloat(SHORE, {
      prefs: { previewEnabled: true },
    });
    await tap('Align');
    await tap('Move markers left');
    await happen(phone.backButton.press);
    expect(screen.getByText('Align +0.5°')).toBeOnTheScreen();
    await tap('Back to live GPS');
    expect(screen.getByText('Align')).toBeOnTheScreen();
  });

  test('it points the way to a point of land, and marks it while open', async () => {
    const phone = await launchAfloat({ ...SHORE, shoreline: POINT_OF_LAND });
    await tap('Align');
    expect(screen.getByText('Turn right to a point of land')).toBeOnTheScreen();
    await face(phone, 20);
    expect(screen.getByText(/Drag a yellow mark/)).toBeOnTheScreen();
    expect(screen.getByTestId('landmark')).toBeOnTheScreen();
    await tap('Done');
    expect(screen.queryByTestId('landmark')).toBeNull();
  });
});

test('Heat: away, nothing runs, and back, one of each', async () => {
  const phone = await launchAfloat(SHORE);
  for (let visit = 0; visit < 20; visit++) {
    const setShowing = showing =>
      visit % 2
        ? happen(() => phone.foreground.set(showing))
        : openTab(showing ? 'Spotter' : 'About');
    await setShowing(false);
    expect([running(phone), phone.screen.isAwake()]).toEqual([
      [0, 0, 0],
      false,
    ]);
    await setShowing(true);
    expect([running(phone), phone.screen.isAwake()]).toEqual([[1, 1, 1], true]);
  }
});
