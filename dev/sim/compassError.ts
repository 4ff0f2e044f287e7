/** A real compass's slow error, which changes with the direction that it points in. */
import { RADIANS } from '../../src/services/geometry';

export interface CompassBias {
  /** The error where it is largest. */
  deg: number;
  atHeadingDeg: number;
}

/** Mostly a sine of the heading, with some of its second harmonic and a little that is constant. */
export function compassErrorDeg(
  { deg, atHeadingDeg }: CompassBias,
  headingDeg: number,
): number {
  const angle = (headingDeg - atHeadingDeg) * RADIANS;
  return deg * (0.2 + 0.55 * Math.cos(angle) + 0.25 * Math.cos(2 * angle));
}
