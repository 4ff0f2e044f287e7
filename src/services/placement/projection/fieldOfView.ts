import { PLAIN_HFOV_DEG } from '../../../constants/spotter';
import type { Size } from '../../../types/placement';
import type { CameraOptics } from '../../../types/sensors';
import { RADIANS } from '../../geometry';

/** The angle across a portrait view, which the camera's picture is cropped to cover. */
export function fieldOfView(
  optics: CameraOptics | null,
  { width, height }: Size,
): number {
  if (!optics) {
    return PLAIN_HFOV_DEG;
  }
  const halfLongSide = Math.tan((optics.lensAngleDeg / 2) * RADIANS);
  return (
    (2 *
      Math.atan(halfLongSide * Math.min(width / height, optics.streamRatio))) /
    RADIANS
  );
}
