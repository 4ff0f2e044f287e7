import { AGENCIES, placeAt, rental } from '../../../../test/support/fixtures';
import { findTapped } from '../findTapped';
import { buildPins } from '../pins';

/** At zoom 14, where a point is 3.7 m, a pin reaches 37 m and a count of ten 59 m. */
function tapNorth(meters, rentals, zoom = 14) {
  const { features } = buildPins(rentals, () => AGENCIES[0]);
  return findTapped({ ...placeAt(0, meters), features }, zoom).pinId;
}

const CONDO = Array.from({ length: 10 }, () => rental('condo', 0, 0));

test('a count wins over the pin that it covers', () => {
  const rentals = [rental('house', 0, 45), ...CONDO];
  expect(tapNorth(45, rentals)).toBe('condo');
  expect(tapNorth(70, rentals)).toBe('house');
});

test('farther out, where no count is drawn, a condo is a pin like any other', () => {
  expect(tapNorth(90, [...CONDO, rental('house', 0, 90)], 13)).toBe('house');
});

test('of overlapping pins the top one wins, though the other is closer', () => {
  expect(tapNorth(5, [rental('top', 0, 30), rental('under', 0, 0)])).toBe(
    'top',
  );
});

test('a miss goes to the nearest edge', () => {
  const rentals = [rental('house', 0, 140), ...CONDO];
  expect(tapNorth(75, rentals)).toBe('condo');
  expect(tapNorth(90, rentals)).toBe('house');
});
