/** Radii in points, without the outline. */
import { FULL_PIN, SMALL_PIN } from '../../constants/map';
import { clamp } from '../geometry';

export function pinRadius(zoom: number): number {
  const grown = (zoom - SMALL_PIN.zoom) / (FULL_PIN.zoom - SMALL_PIN.zoom);
  return (
    SMALL_PIN.radius + clamp(grown, 0, 1) * (FULL_PIN.radius - SMALL_PIN.radius)
  );
}

/** The disc behind a count is just wide enough for its digits. */
export const discRadius = (count: number) => 8 + 3 * String(count).length;
