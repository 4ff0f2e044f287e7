import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import bundled from '../assets/catalog/catalog.json';
import { fakePhone } from './fakes/phone';
import {
  drawn,
  face,
  launch,
  launchAfloat,
  locate,
  openTab,
  phoneWith,
  pillTargets,
  relaunch,
  slide,
  tap,
  tapPill,
  tapPin,
  wait,
} from './support/app';
import { AGENCIES, catalogWith, placeAt, rental } from './support/fixtures';

const COVE = catalogWith([
  rental('four', 0, 200, { bedrooms: 4, baths: 3.5, sleeps: 12 }),
  rental('six', 14, 966, { bedrooms: 6, agencyId: 'south' }),
  rental('three', -14, 300, { bedrooms: 3 }),
  rental('seven', 1, 400, { bedrooms: 7, agencyId: 'south' }),
  rental('inland', -13, 600, { bedrooms: 5, lakefront: false }),
  rental('east', 90, 128, { bedrooms: 0 }),
]);
const IN_PREVIEW = { prefs: { previewEnabled: true } };

async function filterToLakefrontFourToSix() {
  await openTab('Map');
  await tap('Filters');
  await tap('Lakefront only', 'switch');
  await slide('Fewest bedrooms', 'increment', 3);
  await slide('Most bedrooms', 'decrement', 1);
  await tap('Show 2 properties');
}

test('1. First launch offline', async () => {
  const phone = fakePhone(JSON.stringify(bundled));
  phone.online.set(false);
  await launch(phone);
  await tap('Skip');
  await openTab('Map');

  const { propertyCount } = bundled.dataVersion;
  expect(drawn('pin')).toHaveLength(propertyCount);
  expect(screen.getByTestId('base-grey')).toBeOnTheScreen();
  await tap('Filters');
  expect(
    screen.getByText(
      `Show ${propertyCount.toLocaleString('en-US')} properties`,
    ),
  ).toBeOnTheScreen();
});

test('2. Pin colors', async () => {
  await launch(phoneWith(COVE));
  await openTab('Map');
  const colorOf = view => StyleSheet.flatten(view.props.style).backgroundColor;
  for (const { id, agencyId } of COVE.properties) {
    const agency = AGENCIES.find(each => each.id === agencyId);
    const swatch = within(screen.getByTestId('legend')).getByTestId(
      `dot-${agencyId}`,
    );
    expect(swatch.parent).toHaveTextContent(agency.name);
    expect(colorOf(swatch)).toBe(agency.color);
    expect(colorOf(screen.getByTestId(`pin-${id}`))).toBe(agency.color);
  }
});

test('3. Preview lights up the shoreline', async () => {
  const phone = await launch(phoneWith(COVE));
  await locate(phone, placeAt(90, 250_000));
  await tap('Use Preview');
  expect(screen.getByText('PREVIEW')).toBeOnTheScreen();

  const seen = {};
  for (let heading = 0; heading < 360; heading += 45) {
    await face(phone, heading);
    seen[heading] = drawn('pill').sort();
    for (const id of seen[heading]) {
      expect(screen.getByTestId(`pill-${id}`)).toHaveTextContent(
        /^(\d BR \d\.\d mi|Studio 420 ft)/,
      );
    }
  }
  expect(Object.entries(seen).filter(([, ids]) => ids.length)).toEqual([
    ['0', ['four', 'inland', 'seven', 'six', 'three']],
    ['90', ['east']],
  ]);
});

test('4. Marker detail', async () => {
  await launchAfloat(COVE, IN_PREVIEW);
  await tapPill(pillTargets('four')[0]);

  const sheet = within(screen.getByTestId('details'));
  expect(screen.getByRole('heading', { name: 'House four' })).toBeOnTheScreen();
  for (const figure of ['Bedrooms: 4', 'Baths: 3.5', 'Sleeps: 12']) {
    expect(sheet.getByLabelText(figure)).toBeOnTheScreen();
  }
  for (const text of [
    'North Stays',
    'Pets allowed',
    'Lakefront',
    '0.1 mi from McHenry cove (Preview)',
  ]) {
    expect(sheet.getByText(text)).toBeOnTheScreen();
  }
});

test('5. Listing link', async () => {
  const phone = await launch(phoneWith(COVE));
  await openTab('Map');
  await tapPin('six');
  await tap('View on agency site');
  expect(phone.links.opened).toEqual(['https://north.example/six']);
});

test('6. Lakefront filter on both tabs', async () => {
  const phone = await launch(phoneWith(COVE, IN_PREVIEW));
  await filterToLakefrontFourToSix();
  expect(drawn('pin')).toEqual(['four', 'six']);

  await openTab('Spotter');
  await face(phone, 0);
  expect(drawn('pill')).toEqual(['four', 'six']);
  expect(screen.queryByLabelText(/to the (left|right)/)).toBeNull();
});

test('7. Filters persist', async () => {
  const phone = await launch(phoneWith(COVE));
  await filterToLakefrontFourToSix();
  await relaunch(phone);
  await openTab('Map');
  expect(drawn('pin')).toEqual(['four', 'six']);

  await tap('Filters, 2 active');
  expect(screen.getByRole('switch', { name: 'Lakefront only' })).toBeChecked();
  expect(screen.getByText('4 to 6')).toBeOnTheScreen();
});

test('8. No agencies selected', async () => {
  await launch(phoneWith(COVE));
  await openTab('Map');
  await tap('Filters');
  for (const { name } of AGENCIES) {
    await tap(name, 'checkbox');
  }
  expect(drawn('pin')).toEqual([]);
  expect(screen.getByText('No agencies selected')).toBeOnTheScreen();

  await tap('Show 0 properties');
  expect(screen.queryByTestId('filters')).toBeNull();
  expect(screen.getByText('No agencies selected')).toBeOnTheScreen();
});

test('9. Camera denied', async () => {
  const phone = await launchAfloat(COVE, { permissions: { camera: 'denied' } });
  await tap('Open Settings');
  expect(phone.permissions.settingsOpened).toBe(1);

  await tap('Use Preview');
  expect(drawn('pill')).toContain('four');
  expect(
    screen.getByTestId('gradient-horizon', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(phone.camera.running()).toBe(0);
});

test('10. Poor compass', async () => {
  const phone = await launchAfloat(COVE);
  await face(phone, 0, { accuracyDeg: 40 });
  expect(screen.getByText('Calibrate compass')).toBeOnTheScreen();
  expect(screen.getByTestId('markers')).toHaveStyle({ opacity: 0.5 });
  expect(drawn('pill')).toContain('four');

  await face(phone, 0, { accuracyDeg: 25 });
  expect(screen.queryByText('Calibrate compass')).toBeNull();
  expect(screen.getByTestId('markers')).not.toHaveStyle({ opacity: 0.5 });
});

test('11. Satellite view', async () => {
  const phone = await launch(phoneWith(COVE));
  await openTab('Map');
  expect(screen.getByTestId('base-standard')).toBeOnTheScreen();
  await tap('Satellite', 'radio');

  await relaunch(phone);
  await openTab('Map');
  expect(screen.getByTestId('base-satellite')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Satellite' })).toBeChecked();
});

test('12. No data leaves the device', async () => {
  const network = jest.fn();
  Object.assign(globalThis, {
    fetch: network,
    XMLHttpRequest: network,
    WebSocket: network,
  });
  const phone = await launchAfloat(COVE);
  for (let stretch = 0; stretch < 30; stretch++) {
    await locate(phone, placeAt(0, stretch));
    await face(phone, stretch % 5);
    await wait(10_000, 1000);
  }
  expect(drawn('pill')).toContain('four');
  expect(phone.map.requests).toEqual([]);

  await openTab('Map');
  expect(phone.map.requests).toEqual(['standard']);
  expect(network).not.toHaveBeenCalled();
  expect(phone.links.opened).toEqual([]);
});
