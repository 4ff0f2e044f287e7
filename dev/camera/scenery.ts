/** What stands around the McHenry reach: rentals, private homes between them, docks and woods. */
import { between, gap } from '../../scripts/lib/plane';
import { seededRandom } from '../../scripts/lib/random';
import { LAKE_CENTER } from '../../src/constants/lake';
import { toPlane, type EastNorth } from '../../src/services/geometry';
import type { Property } from '../../src/types/catalog';
import { nearestWater, type Pool } from '../sim/lake';

export interface Prop extends EastNorth {
  kind: 'house' | 'dock' | 'lawn' | 'tree' | 'grove';
  /** From 0 to 1: which of its kind's drawings it takes. */
  look: number;
  widthM: number;
  groundM: number;
  rentalId?: string;
}

const AREA = { west: -4500, east: -1800, south: 2500, north: 7300 };
const WOODS_DEPTH_M = 620;
const WATERSIDE_M = 50;

const inArea = ({ east, north }: EastNorth) =>
  east > AREA.west &&
  east < AREA.east &&
  north > AREA.south &&
  north < AREA.north;

export function buildScenery(
  rentals: readonly Property[],
  lake: readonly Pool[],
): Prop[] {
  const random = seededRandom(7);
  const water = lake.filter(inArea);
  const props: Prop[] = [];
  const houses: EastNorth[] = [];
  const clearings: EastNorth[] = [];

  function add(
    kind: Prop['kind'],
    { east, north }: EastNorth,
    inlandM: number,
    widthM: number,
    rentalId?: string,
  ) {
    const steepness = 0.12 + 0.035 * Math.sin(east / 310 + north / 230);
    const groundM =
      kind === 'dock'
        ? 0
        : Math.max(0.5 + inlandM * 0.035, (inlandM - 30) * steepness);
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

  function build(lot: EastNorth, widthM: number, rentalId?: string) {
    const { inlandM, pool } = nearestWater(water, lot);
    const lakeward = (meters: number) =>
      between(lot, pool, meters / gap(lot, pool));
    add('house', lot, inlandM, widthM, rentalId);
    houses.push(lot);
    clearings.push(...[3, 16, 30, 44].map(lakeward));
    if (inlandM < WATERSIDE_M) {
      add('dock', lakeward(inlandM + 9), 0, 11);
    }
  }

  function scatter(
    spacingM: number,
    plant: (point: EastNorth, inlandM: number) => void,
  ) {
    for (let east = AREA.west; east < AREA.east; east += spacingM) {
      for (let north = AREA.south; north < AREA.north; north += spacingM) {
        const point = {
          east: east + random.between(0, spacingM),
          north: north + random.between(0, spacingM),
        };
        const { inlandM } = nearestWater(water, point);
        if (inlandM > 0 && inlandM < WOODS_DEPTH_M) {
          plant(point, inlandM);
        }
      }
    }
  }
  const clearOf = (others: EastNorth[], point: EastNorth, meters: number) =>
    others.every(other => gap(other, point) > meters);

  for (const rental of rentals) {
    const lot = toPlane(LAKE_CENTER, rental);
    if (inArea(lot)) {
      build(lot, 13 + rental.bedrooms, rental.id);
    }
  }
  scatter(20, (point, inlandM) => {
    const wanted = inlandM > 14 && (inlandM < 36 || random.chance(0.01));
    if (wanted && clearOf(houses, point, 32)) {
      build(point, random.between(14, 19));
    }
  });
  scatter(10, (point, inlandM) => {
    if (inlandM < 12) {
      add('lawn', point, inlandM, 30);
    } else if (inlandM < WATERSIDE_M && clearOf(clearings, point, 13)) {
      add('tree', point, inlandM, random.between(7, 11));
    }
  });
  scatter(34, (point, inlandM) => {
    if (inlandM >= WATERSIDE_M && clearOf(clearings, point, 20)) {
      add('grove', point, inlandM, random.between(32, 42));
    }
  });
  return props;
}
