/** Fits sketched water to houses: one body, back from every house, and up to each that is lakefront. */
import { gap, type EastNorth } from '../../src/services/geometry';
import { stepFrom } from '../lib/plane';
import type { Circle } from './sketch';

interface House extends EastNorth {
  lakefront: boolean;
}

const SETBACK_M = { lakefront: 25, inland: 75 };
const NEAR_ENOUGH_M = SETBACK_M.lakefront + 6;
const SMALLEST_RADIUS_M = 20;
const COVE_RADIUS_M = 70;
/** A wider cove narrows by this much with each circle. */
const TAPER = 0.92;
const MOST_TRIES = 1000;
const BEARINGS = Array.from({ length: 24 }, (_, step) => step * 15);

const edgeGap = (circle: Circle, point: EastNorth) =>
  gap(circle, point) - circle.radius;

const isWideEnough = ({ radius }: Circle) => radius >= SMALLEST_RADIUS_M;

/** The circle, shrunk until it leaves every house its setback. */
function clearOf(houses: readonly House[], circle: Circle): Circle {
  const radius = houses.reduce(
    (most, house) =>
      Math.min(
        most,
        gap(circle, house) -
          SETBACK_M[house.lakefront ? 'lakefront' : 'inland'],
      ),
    circle.radius,
  );
  return { east: circle.east, north: circle.north, radius };
}

const circlesAround = (center: Circle, radius: number) =>
  BEARINGS.map(bearing => ({
    ...stepFrom(center, bearing, center.radius / 3),
    radius,
  }));

/** A chain of overlapping circles from the water toward a point, found by best-first search. */
function coveToward(
  point: EastNorth,
  withinM: number,
  water: readonly Circle[],
  houses: readonly House[],
): Circle[] {
  const open = water.map(end => ({ end, cove: [] as Circle[] }));
  const tried: Circle[] = [];
  // A broad bay is preferred to a narrow inlet.
  const cost = (end: Circle) => edgeGap(end, point) - end.radius / 10;
  for (;;) {
    const best = open.sort((a, b) => cost(b.end) - cost(a.end)).pop();
    if (!best || tried.length > MOST_TRIES) {
      throw new Error(
        `The water cannot pass between the houses to ${JSON.stringify(point)}.`,
      );
    }
    const { end, cove } = best;
    if (edgeGap(end, point) <= withinM) {
      return cove;
    }
    if (tried.every(other => gap(other, end) >= end.radius / 4)) {
      tried.push(end);
      open.push(
        ...circlesAround(end, Math.max(end.radius * TAPER, COVE_RADIUS_M))
          .map(circle => clearOf(houses, circle))
          .filter(isWideEnough)
          .map(circle => ({ end: circle, cove: [...cove, circle] })),
      );
    }
  }
}

export function fitWater(
  sketch: readonly Circle[],
  houses: readonly House[],
): Circle[] {
  const circles = sketch
    .map(drawn =>
      [drawn, ...circlesAround(drawn, drawn.radius)]
        .map(circle => clearOf(houses, circle))
        .reduce((widest, next) =>
          next.radius > widest.radius ? next : widest,
        ),
    )
    .filter(isWideEnough);
  const water = circles.slice(0, 1);
  for (const circle of circles) {
    water.push(...coveToward(circle, 0, water, houses), circle);
  }
  for (const house of houses.filter(({ lakefront }) => lakefront)) {
    water.push(...coveToward(house, NEAR_ENOUGH_M, water, houses));
  }
  return water;
}
