import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  drawn,
  face,
  launchAfloat,
  locate,
  pillTargets,
  tap,
  tapPill,
  wait,
} from './support/app';
import { BOAT, catalogWith, POINT_OF_LAND, rental } from './support/fixtures';

const LAKE = {
  ...catalogWith([
    rental('near', 0, 215, { bedrooms: 2 }),
    rental('hidden', -25, 1030),
    rental('a', 89, 930),
    rental('b', 93, 930),
    ...[1, 2, 3].map(unit => rental(`unit${unit}`, 180, 930)),
  ]),
  shoreline: POINT_OF_LAND,
};

const card = () => screen.getByTestId('center-card');
const listed = () =>
  within(screen.getByTestId('rental-list'))
    .getAllByText(/^House /)
    .map(title => title.children[0]);

test('the card gives each of its answers, and speaks them', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const phone = await launchAfloat(LAKE);
  for (const [heading, facts, shown, spoken] of [
    [
      0,
      {},
      /^This houseHouse near/,
      'This house. House near, 2 bedrooms, North Stays',
    ],
    [
      90,
      {},
      /^This house or a neighborHouse a/,
      'This house or a neighbor. House a, 4 bedrooms, North Stays',
    ],
    [
      335,
      {},
      /^No listed rental hereTurn right/,
      'No listed rental here. Turn right for the next one.',
    ],
    [
      0,
      { accuracyDeg: 40 },
      /^Can’t tell which house/,
      'Can’t tell which house. The compass is too unsure.',
    ],
  ]) {
    await face(phone, heading, facts);
    await wait(500);
    expect(card()).toHaveTextContent(shown);
    expect(announce).toHaveBeenLastCalledWith(spoken);
  }
});

test('an unsure answer leads to the other candidates', async () => {
  await face(await launchAfloat(LAKE), 90);
  await tap('1 other rental that it may be');
  expect(listed()).toEqual(['House a', 'House b']);
});

test('a condo block shows its number of units, and opens their list', async () => {
  await face(await launchAfloat(LAKE), 180);
  await tap(/^3 units/, 'button', within(card()));
  expect(listed()).toEqual(['House unit1', 'House unit2', 'House unit3']);
});

test('a rental that the filters hide is owned up to, with Reset', async () => {
  await launchAfloat(LAKE, { filters: { minBedrooms: 3 } });
  expect(card()).toHaveTextContent(/Your filters hide it/);
  await tap('Reset');
  expect(card()).toHaveTextContent(/House near/);
});

test('with no match in sight, the card blames the filters', async () => {
  await face(
    await launchAfloat(LAKE, { filters: { agencyIds: ['south'] } }),
    270,
  );
  expect(card()).toHaveTextContent(/None in sight passes your filters/);
});

test('in Preview the card names the cove, and never says "This house"', async () => {
  await launchAfloat(LAKE, { prefs: { previewEnabled: true } });
  expect(card()).toHaveTextContent(/^From McHenry coveHouse near/);
});

test('a hidden rental has no stem, and its pill and its sheet say why', async () => {
  await face(await launchAfloat(LAKE), 347);
  expect([drawn('pill'), drawn('spot')]).toEqual([
    ['near', 'hidden'],
    ['near'],
  ]);
  expect(screen.getByTestId('pill-hidden')).toHaveTextContent(/Behind shore/);
  await tapPill(pillTargets('hidden')[0]);
  expect(screen.getByTestId('details')).toHaveTextContent(/behind the shore/i);
});

test('a sheet’s distance is as rough as the position, and goes when that is stale', async () => {
  const phone = await launchAfloat(LAKE);
  await tapPill(pillTargets('near')[0]);
  expect(screen.getByTestId('details')).not.toHaveTextContent(
    /behind the shore/i,
  );
  await locate(phone, BOAT, { accuracyM: 2000 });
  expect(screen.getByText('<2 mi away')).toBeOnTheScreen();
  await wait(33_000, 1000);
  expect(screen.queryByText(/ away$/)).toBeNull();
});
