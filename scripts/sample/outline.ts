/** The outline of overlapping circles, traced on a grid. */
import { blur2 } from 'd3-array';
import { contours } from 'd3-contour';
import { gap, type EastNorth } from '../../src/services/geometry';
import type { Circle } from './sketch';

const CELL_M = 8;
/** Rounds off the sharp points where two circles meet. */
const BLUR_CELLS = 1.25;
const MARGIN_M = 4 * BLUR_CELLS * CELL_M;

/** Polygons, each an outline and then its holes. */
export function outlineOf(circles: readonly Circle[]): EastNorth[][][] {
  const halfM = Math.max(
    ...circles.map(
      ({ east, north, radius }) =>
        Math.max(Math.abs(east), Math.abs(north)) + radius + 2 * MARGIN_M,
    ),
  );
  const toCell = (meters: number) => Math.round((meters + halfM) / CELL_M);
  const toPoint = (x: number, y: number) => ({
    east: x * CELL_M - halfM,
    north: y * CELL_M - halfM,
  });
  const size = toCell(halfM);
  const insideM = new Array<number>(size * size).fill(-MARGIN_M);
  for (const circle of circles) {
    const reach = circle.radius + MARGIN_M;
    for (
      let y = toCell(circle.north - reach);
      y <= toCell(circle.north + reach);
      y++
    ) {
      for (
        let x = toCell(circle.east - reach);
        x <= toCell(circle.east + reach);
        x++
      ) {
        insideM[y * size + x] = Math.max(
          insideM[y * size + x] ?? 0,
          circle.radius - gap(circle, toPoint(x + 0.5, y + 0.5)),
        );
      }
    }
  }
  blur2({ data: insideM, width: size }, BLUR_CELLS);
  return contours()
    .size([size, size])
    .contour(insideM, 0)
    .coordinates.map(polygon =>
      polygon.map(ring => ring.map(([x = 0, y = 0]) => toPoint(x, y))),
    );
}
