import { screen } from '@testing-library/react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isAtLake } from '../src/services/isAtLake';
import { palette } from '../src/theme';
import {
  drawn,
  happen,
  launch,
  locate,
  openTab,
  phoneWith,
  tap,
  tapPin,
  wait,
} from './support/app';
import { catalogWith, placeAt, rental } from './support/fixtures';

const LAKE = catalogWith([
  rental('a', 0, 966),
  rental('unit1', 90, 500, { listingUrl: undefined }),
  rental('unit2', 90, 500),
  rental('odd', 180, 500, {
    listingUrl: 'tel:5550100',
    title: '<b>Odd</b> & Co',
    petPolicy: 'onRequest',
    lakefront: false,
    bedrooms: 6,
  }),
]);
const TOAST = 'Offline – map imagery unavailable';
const HOME = placeAt(100, 250_000);

const viewpoint = () =>
  JSON.parse(screen.getByTestId('map').props['aria-valuetext']);

async function openMap(options, prepare = () => {}) {
  const phone = phoneWith(LAKE, options);
  prepare(phone);
  await launch(phone);
  await openTab('Map');
  return phone;
}

describe('imagery', () => {
  test('pins do not wait for a slow server', async () => {
    await openMap({}, phone => phone.map.server.set('slow'));
    expect(drawn('pin')).toHaveLength(4);
    expect(screen.queryByText(TOAST)).toBeNull();
  });

  test('a refusal counts as offline, and is tried again later', async () => {
    const phone = await openMap({}, ({ map }) => map.server.set('refusing'));
    expect(screen.getByText(TOAST)).toBeOnTheScreen();
    await happen(() => phone.map.server.set('working'));
    expect(drawn('base')).toEqual(['grey']);
    await wait(30_000, 5000);
    expect(drawn('base')).toEqual(['standard']);
  });

  test('it returns with the connection, and the toast shows once a launch', async () => {
    const phone = await openMap({}, ({ online }) => online.set(false));
    expect(screen.getByText(TOAST)).toBeOnTheScreen();
    await wait(6000);
    await happen(() => phone.online.set(true));
    expect(drawn('base')).toEqual(['standard']);
    await happen(() => phone.online.set(false));
    expect(drawn('base')).toEqual(['standard']);
    await tap('Satellite', 'radio');
    expect(drawn('base')).toEqual(['grey']);
    expect(screen.queryByText(TOAST)).toBeNull();
  });

  test('a failure leaves cached imagery in place', async () => {
    const phone = await openMap();
    await openTab('About');
    phone.map.server.set('refusing');
    await openTab('Map');
    expect(screen.getByText(TOAST)).toBeOnTheScreen();
    expect(drawn('base')).toEqual(['standard']);
  });

  test('the light clock has a dark backing over it', async () => {
    const usual = useSafeAreaInsets.getMockImplementation();
    useSafeAreaInsets.mockImplementation(() => ({ ...usual(), top: 59 }));
    await openMap();
    useSafeAreaInsets.mockImplementation(usual);
    expect(screen.getByTestId('status-bar-backing')).toHaveStyle({
      height: 59,
      backgroundColor: palette.floating,
    });
  });

  test('behind the Spotter the map is gone and asks for nothing, and it comes back where it was', async () => {
    const phone = await openMap();
    await locate(phone, HOME);
    await tap('Locate me');
    await openTab('Spotter');
    await happen(() => phone.online.set(false));
    await happen(() => phone.online.set(true));
    expect(drawn('base')).toEqual([]);
    expect(phone.map.requests).toHaveLength(1);
    expect(screen.queryByText(TOAST)).toBeNull();

    await openTab('Map');
    expect(viewpoint()).toMatchObject(HOME);
  });
});

describe('a filter change', () => {
  const INLAND = rental('inland', 150, 4000, { lakefront: false });
  const SHORE = rental('shore', 0, 500);

  async function lookAt(place) {
    const phone = await launch(phoneWith(catalogWith([INLAND, SHORE])));
    await openTab('Map');
    await locate(phone, place);
    await tap('Locate me');
    return phone;
  }

  async function chooseLakefront() {
    await tap('Filters');
    await tap('Lakefront only', 'switch');
    await tap(/^Show 1 /);
  }

  test('that leaves no match in view brings the matches into view, once', async () => {
    await lookAt(INLAND);
    await chooseLakefront();
    expect(viewpoint()).toMatchObject({ lat: SHORE.lat, lon: SHORE.lon });

    await tap('Locate me');
    await tap(/^Filters/);
    await tap(/^Show 1 /);
    expect(viewpoint()).toMatchObject({ lat: INLAND.lat, lon: INLAND.lon });
  });

  test('made on the Spotter does so too', async () => {
    await lookAt(INLAND);
    await openTab('Spotter');
    await chooseLakefront();
    await openTab('Map');
    expect(viewpoint()).toMatchObject({ lat: SHORE.lat, lon: SHORE.lon });
  });

  test('that leaves a match in view moves nothing', async () => {
    const nearby = placeAt(90, 200, SHORE);
    await lookAt(nearby);
    await chooseLakefront();
    expect(viewpoint()).toMatchObject(nearby);
  });
});

describe('locate me', () => {
  test('it waits for a fix, and one tap returns to the lake', async () => {
    const phone = await openMap();
    await tap('Locate me');
    await locate(phone, HOME);
    expect(viewpoint()).toMatchObject(HOME);
    expect(screen.getByTestId('puck')).toBeOnTheScreen();
    await tap('Show the whole lake');
    expect(isAtLake(viewpoint())).toBe(true);
  });

  test('it does not go to where the user was on an earlier visit', async () => {
    await locate(await openMap(), HOME);
    await openTab('About');
    await openTab('Map');
    await tap('Locate me');
    expect(isAtLake(viewpoint())).toBe(true);
  });

  test('it stops waiting when the user leaves the Map', async () => {
    const phone = await openMap();
    await tap('Locate me');
    await openTab('Spotter');
    await locate(phone);
    await wait(10_000, 1000);
    expect(screen.queryByText('No GPS position yet')).toBeNull();
  });

  test('it says so when no fix comes', async () => {
    await openMap();
    await tap('Locate me');
    await wait(10_000, 1000);
    expect(screen.getByText('No GPS position yet')).toBeOnTheScreen();
  });

  test('without permission it is hidden, as are the puck and the distance', async () => {
    await locate(await openMap({ permissions: { location: 'denied' } }));
    expect(screen.queryByLabelText('Locate me')).toBeNull();
    expect(screen.queryByTestId('puck')).toBeNull();
    await tapPin('a');
    expect(screen.getByTestId('details')).not.toHaveTextContent(/ mi /);
  });
});

describe('sheets', () => {
  test('pins on one coordinate open a list', async () => {
    await openMap();
    await tapPin('unit2');
    expect(screen.getByText('2 rentals')).toBeOnTheScreen();
    await tap(/^House unit1/);
    expect(screen.getByTestId('details')).not.toHaveTextContent(
      /View on agency site/,
    );
  });

  test.each([
    ['details', 'a'],
    ['list', 'unit1'],
  ])('a pin is marked while its %s sheet is open', async (_, id) => {
    const phone = await openMap();
    await tapPin(id);
    expect(drawn('selected')).toEqual([id]);
    await happen(() => phone.backButton.press());
    expect(drawn('selected')).toEqual([]);
  });

  test('a title stays text, and only a web link gets a button', async () => {
    await openMap();
    await tapPin('odd');
    expect(screen.getByText('<b>Odd</b> & Co')).toBeOnTheScreen();
    expect(screen.getByText('Pets on request')).toBeOnTheScreen();
    expect(screen.getByTestId('details')).not.toHaveTextContent(
      /Lakefront|View on agency site/,
    );
  });

  test('the distance shows though the camera is denied', async () => {
    await locate(await openMap({ permissions: { camera: 'denied' } }));
    await tapPin('a');
    expect(screen.getByText('0.6 mi away')).toBeOnTheScreen();
  });

  test.each([
    ['No connection', phone => phone.online.set(false)],
    ['The page could not be opened', phone => (phone.links.broken = true)],
  ])('a link that does not open says "%s"', async (message, breakIt) => {
    const phone = await openMap({}, breakIt);
    await tapPin('a');
    await tap('View on agency site');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(phone.links.opened).toEqual([]);
  });

  test('with no match, both tabs say so and offer Reset', async () => {
    await openMap({ filters: { lakefrontOnly: true, minBedrooms: 6 } });
    expect(
      screen.getByText('No properties match your filters'),
    ).toBeOnTheScreen();
    await openTab('Spotter');
    expect(
      screen.getByText('No properties match your filters'),
    ).toBeOnTheScreen();
    await tap('Reset');
    await openTab('Map');
    expect(drawn('pin')).toHaveLength(4);
  });
});
