/** The main lens's angle: from the camera, else from the table, else a typical one. */
import { Platform } from 'react-native';
import { RADIANS } from '../../services/geometry';
import type { Size } from '../../types/placement';
import type { CameraOptics } from '../../types/sensors';

const TYPICAL_LENS_DEG = 69;
const TYPICAL_STREAM_RATIO = 3 / 4;
/** Half the long side of a 4:3 frame with the diagonal of 35 mm film. */
const HALF_FRAME_MM = 17.31;

const angleOf = (halfTangent: number) => (2 * Math.atan(halfTangent)) / RADIANS;
/** Makers publish the diagonal angle. The long side of a 4:3 frame is 4/5 of its diagonal. */
const fromDiagonal = (deg: number) =>
  angleOf(0.8 * Math.tan((deg / 2) * RADIANS));

/** By `Platform.constants.Model`, which only Android has. Add a row only with its source. */
const LENS_DEG_BY_MODEL = new Map([
  // https://forums.appleinsider.com/discussion/comment/3342336/
  ['Pixel 6', fromDiagonal(82)],
  ['Pixel 6 Pro', fromDiagonal(82)],
]);

function lensAngleDeg(focalLength: number | undefined): number | undefined {
  // Android gives physical millimeters, which say nothing without the sensor's size.
  if (Platform.OS === 'android') {
    return LENS_DEG_BY_MODEL.get(Platform.constants.Model);
  }
  return focalLength ? angleOf(HALF_FRAME_MM / focalLength) : undefined;
}

export function opticsOf(
  focalLength: number | undefined,
  stream: Size | undefined,
): CameraOptics {
  const ratio =
    stream &&
    Math.min(stream.width / stream.height, stream.height / stream.width);
  return {
    lensAngleDeg: lensAngleDeg(focalLength) ?? TYPICAL_LENS_DEG,
    streamRatio: ratio || TYPICAL_STREAM_RATIO,
  };
}
