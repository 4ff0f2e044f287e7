/** Flat geometry in meters, for the sample listings and the sketched lake. */
import {
  along,
  between,
  compassDeg,
  directionOf,
  gap,
  plus,
  type EastNorth,
} from '../../src/services/geometry';

export function stepFrom(
  from: EastNorth,
  bearingDeg: number,
  meters: number,
): EastNorth {
  return plus(from, along(bearingDeg, meters), 1);
}

/** A point every `spacingM` along a line. */
export function pointsAlong(
  line: readonly EastNorth[],
  spacingM: number,
): EastNorth[] {
  const points: EastNorth[] = [];
  let ahead = 0;
  line.forEach((to, index) => {
    const from = line[index - 1] ?? to;
    const length = gap(from, to);
    for (; ahead < length; ahead += spacingM) {
      points.push(between(from, to, ahead / length));
    }
    ahead -= length;
  });
  return points;
}

export const bearingOf = (from: EastNorth, to: EastNorth) =>
  compassDeg(directionOf(plus(to, from, -1)));
