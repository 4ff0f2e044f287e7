import { screen } from '@testing-library/react-native';
import { CATALOG_FILE } from '../src/constants/catalog';
import { launch, openTab, phoneWith, tap, tapPin } from './support/app';
import { catalogWith, rental } from './support/fixtures';

const HOUSE = rental('a', 0, 200);
const LAKE = catalogWith([HOUSE]);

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

test('a render error gives a screen with a retry', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = phoneWith(LAKE);
  phone.devices.Camera = jest.fn(() => {
    throw new Error('no native view');
  });
  await launch(phone);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  phone.devices.Camera.mockImplementation(() => null);
  await tap('Try again');
  expect(screen.getByTestId('center-card')).toBeOnTheScreen();
  logged.mockRestore();
});

test.each([true, false])(
  'with sample set to %s, all four places agree',
  async sample => {
    const saysSample = () =>
      screen.queryByText('Sample listings, not real rentals') !== null;
    await launch(
      phoneWith({ ...LAKE, dataVersion: { ...LAKE.dataVersion, sample } }),
    );
    expect(saysSample()).toBe(sample);
    await openTab('About');
    expect(saysSample()).toBe(sample);
    expect(screen.getByText('Data as of June 1, 2026')).toBeOnTheScreen();
    await openTab('Map');
    expect(saysSample()).toBe(sample);
    await tapPin('a');
    expect(saysSample()).toBe(sample);
  },
);
