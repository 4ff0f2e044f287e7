import type { Projection } from './pinhole';
import { HOUSE_ASPECT } from './sprites';

/** The box on screen around each house's drawing, nearest first. */
export function housesDrawn({ seen, tilt }: Projection) {
  return seen
    .filter(({ prop }) => prop.kind === 'house')
    .reverse()
    .map(({ prop, depthM, scale, x, waterY }) => {
      const width = prop.widthM * scale;
      const base = tilt.transformPoint({ x, y: waterY - prop.groundM * scale });
      return {
        rentalId: prop.rentalId,
        depthM,
        left: base.x - width / 2,
        right: base.x + width / 2,
        top: base.y - width * HOUSE_ASPECT,
        bottom: base.y,
      };
    });
}
