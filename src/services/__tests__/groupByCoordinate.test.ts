import { groupByCoordinate } from '../groupByCoordinate';

test('only identical coordinates are grouped, however close the others lie', () => {
  const [a, b, c] = [0, 1e-9, 1e-6].map(step => ({
    lat: 39.5 + step,
    lon: -79.3,
  }));
  expect(groupByCoordinate([a, b, c, { ...b }, { ...a }, { ...c }])).toEqual([
    [a, a],
    [b, b],
    [c, c],
  ]);
});
