import { screen } from '@testing-library/react-native';
import { version } from '../package.json';
import { CATALOG_FILE } from '../src/constants/catalog';
import { fakePhone } from './fakes/phone';
import {
  drawn,
  happen,
  launch,
  openTab,
  phoneWith,
  tap,
  tapPin,
  wait,
} from './support/app';
import { catalogWith, placeAt, rental } from './support/fixtures';

const HOUSE = rental('a', 0, 200);
const LAKE = catalogWith([HOUSE]);
const POND = [0, 120, 240, 0]
  .map(bearing => placeAt(bearing, 190))
  .map(({ lon, lat }) => [lon, lat]);

test.each([
  ['missing', undefined],
  ['cut short', JSON.stringify(LAKE).slice(0, 80)],
  ['empty', JSON.stringify(catalogWith([]))],
  ['repeating an id', JSON.stringify(catalogWith([HOUSE, HOUSE]))],
  [
    'naming an unknown agency',
    JSON.stringify(catalogWith([{ ...HOUSE, agencyId: 'gone' }])),
  ],
])('a catalog that is %s gives a screen with a retry', async (_fault, text) => {
  const phone = phoneWith(LAKE);
  phone.files.bundle[CATALOG_FILE] = text;
  await launch(phone);
  expect(
    screen.getByText('The rental list could not be read'),
  ).toBeOnTheScreen();

  phone.files.bundle[CATALOG_FILE] = JSON.stringify(LAKE);
  await tap('Try again');
  expect(screen.getByTestId('center-card')).toBeOnTheScreen();
});

test('a catalog read that hangs gives the same screen', async () => {
  const phone = phoneWith(LAKE);
  phone.files.readBundled = () => new Promise(() => {});
  await launch(phone);
  await wait(15_000, 5000);
  expect(
    screen.getByText('The rental list could not be read'),
  ).toBeOnTheScreen();
});

describe('while the permission check hangs', () => {
  /** Gives the function that lets the check end, with what was true as it began. */
  async function launchUnchecked(phone) {
    const answers = { ...phone.permissions.current };
    let finish;
    jest
      .spyOn(phone.permissions, 'check')
      .mockReturnValueOnce(new Promise(resolve => (finish = resolve)));
    await launch(phone);
    await wait(3000);
    return () => finish(answers);
  }

  test('the app opens, and takes the answers when they come', async () => {
    const finishCheck = await launchUnchecked(phoneWith(LAKE));
    await openTab('Map');
    expect(drawn('pin')).toEqual(['a']);
    expect(screen.queryByLabelText('Locate me')).toBeNull();
    await happen(finishCheck);
    expect(screen.getByLabelText('Locate me')).toBeOnTheScreen();
  });

  test('what the user allows is not undone by the late answers', async () => {
    const phone = fakePhone(JSON.stringify(LAKE));
    const finishCheck = await launchUnchecked(phone);
    await tap('Allow camera & location');
    await happen(finishCheck);
    expect(phone.camera.running()).toBe(1);
  });
});

test('a Spotter that cannot render offers a retry, and leaves the Map in reach', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = phoneWith(LAKE);
  phone.devices.Camera = jest.fn(() => {
    throw new Error('no native view');
  });
  await launch(phone);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await openTab('Map');
  expect(drawn('pin')).toEqual(['a']);

  await openTab('Spotter');
  phone.devices.Camera.mockImplementation(() => null);
  await tap('Try again');
  expect(screen.getByTestId('center-card')).toBeOnTheScreen();
  logged.mockRestore();
});

test('an error outside the tabs offers a retry, which closes the sheets', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await launch(phoneWith(LAKE));
  jest.spyOn(phone.backButton, 'intercept').mockImplementation(() => {
    throw new Error('no activity');
  });
  await tap('Filters');
  await tap('Try again');
  await openTab('Map');
  expect(drawn('pin')).toEqual(['a']);
  logged.mockRestore();
});

test.each([true, false])(
  'with sample set to %s, every tab and sheet agrees',
  async sample => {
    const notes = () =>
      screen.queryAllByText('Sample listings, not real rentals').length;
    const condo = catalogWith([HOUSE, { ...HOUSE, id: 'b', title: 'Unit B' }]);
    condo.dataVersion.sample = sample;
    const each = sample ? 1 : 0;
    await launch(phoneWith(condo));
    for (const tab of ['Spotter', 'About', 'Map']) {
      await openTab(tab);
      expect(notes()).toBe(each);
    }
    await tapPin('a');
    expect(notes()).toBe(each);
    await tap(/^Unit B/);
    expect(notes()).toBe(2 * each);
  },
);

test.each([
  [false, undefined],
  [true, { type: 'MultiPolygon', coordinates: [[POND]] }],
])(
  'About gives the versions, and credits a shoreline: %s',
  async (credited, shoreline) => {
    await launch(phoneWith({ ...LAKE, shoreline }));
    await openTab('About');
    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
    expect(screen.getByText('Data as of June 1, 2026')).toBeOnTheScreen();
    expect(
      screen.queryByText(/^© OpenStreetMap contributors.*ODbL/) !== null,
    ).toBe(credited);
  },
);
