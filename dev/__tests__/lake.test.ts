import catalog from '../../assets/catalog/catalog.json';
import { lakeOf } from '../sim/lake';
import { cruiseFrom } from '../sim/route';

test('the boat keeps well off the shore', () => {
  const { inlandM } = lakeOf(catalog, () => false);
  for (let meters = 0; meters < 6000; meters += 20) {
    expect(inlandM(cruiseFrom(0)(meters).point)).toBeLessThan(-35);
  }
});
