import { properties } from '../../assets/catalog/catalog.json';
import { LAKE_CENTER } from '../../src/constants/lake';
import { toPlane } from '../../src/services/geometry';
import { nearestWater, sketchWater } from '../sim/lake';
import { alongRoute } from '../sim/route';

test('no house stands in the sketched water', () => {
  const water = sketchWater(properties);
  expect(
    properties.filter(
      house => nearestWater(water, toPlane(LAKE_CENTER, house)).inlandM < 10,
    ),
  ).toEqual([]);
});

test('the boat keeps well off the shore', () => {
  const water = sketchWater([]);
  for (let meters = 0; meters < 6000; meters += 20) {
    expect(nearestWater(water, alongRoute(meters).point).inlandM).toBeLessThan(
      -50,
    );
  }
});
