/** What stands around the McHenry reach: houses, docks, lawns and woods. */
import { stepFrom } from '../../scripts/lib/plane';
import { seededRandom } from '../../scripts/lib/random';
import { between, gap, type EastNorth } from '../../src/services/geometry';
import type { Catalog } from '../../src/types/catalog';
import { lakeOf } from '../sim/lake';

export interface Prop extends EastNorth {
  kind: 'house' | 'dock' | 'lawn' | 'tree' | 'grove';
  /** From 0 to 1: which of its kind's drawings it takes. */
  look: number;
  widthM: number;
  groundM: number;
  rentalId?: string;
}

const AREA = { west: -4500, east: -1800, south: 2500, north: 7300 };
const WOODS = { fromM: 50, toM: 620, spacingM: 34 };

const inArea = ({ east, north }: EastNorth) =>
  east > AREA.west &&
  east < AREA.east &&
  north > AREA.south &&
  north < AREA.north;

export function buildScenery(catalog: Catalog): Prop[] {
  const random = seededRandom(7);
  const { inlandM, banks, houses } = lakeOf(catalog, inArea);
  const props: Prop[] = [];
  const clearings: EastNorth[] = [];
  const isUncleared = (point: EastNorth, meters: number) =>
    clearings.every(clearing => gap(clearing, point) > meters);

  function add(
    kind: Prop['kind'],
    { east, north }: EastNorth,
    widthM: number,
    rentalId?: string,
  ) {
    const backM = inlandM({ east, north });
    const steepness = 0.12 + 0.035 * Math.sin(east / 310 + north / 230);
    const groundM =
      kind === 'dock'
        ? 0
        : Math.max(0, 0.5 + backM * 0.035, (backM - 30) * steepness);
    props.push({
      kind,
      east,
      north,
      widthM,
      groundM,
      rentalId,
      look: random.between(0, 1),
    });
  }

  for (const house of houses) {
    const { rental } = house;
    add(
      'house',
      house,
      rental ? 13 + rental.bedrooms : random.between(14, 19),
      rental?.id,
    );
    clearings.push(house);
    const [bank] = banks
      .filter(each => gap(each, house) < WOODS.fromM)
      .sort((a, b) => gap(a, house) - gap(b, house));
    if (bank) {
      clearings.push(between(house, bank, 0.5), bank);
      add('dock', stepFrom(bank, bank.inlandDeg, -9), 11);
    }
  }

  for (const bank of banks) {
    add('lawn', stepFrom(bank, bank.inlandDeg, random.between(4, 12)), 10);
    for (const backM of [12, 25, 38]) {
      const point = stepFrom(
        bank,
        bank.inlandDeg,
        backM + random.between(0, 12),
      );
      if (inlandM(point) > 5 && isUncleared(point, 13)) {
        add('tree', point, random.between(7, 11));
      }
    }
  }

  for (let east = AREA.west; east < AREA.east; east += WOODS.spacingM) {
    for (let north = AREA.south; north < AREA.north; north += WOODS.spacingM) {
      const point = {
        east: east + random.between(0, WOODS.spacingM),
        north: north + random.between(0, WOODS.spacingM),
      };
      const backM = inlandM(point);
      if (backM >= WOODS.fromM && backM < WOODS.toM && isUncleared(point, 20)) {
        add('grove', point, random.between(32, 42));
      }
    }
  }
  return props;
}
