import { screen } from '@testing-library/react-native';
import { isAtLake } from '../src/services/isAtLake';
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
    expect(drawn('base')).toEqual(['grey']);
    expect(screen.queryByText(TOAST)).toBeNull();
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
