/** Where the back camera points, from the rotation sensor's quaternion. */
import { Platform } from 'react-native';
import { clamp, RADIANS } from '../../services/geometry';

export type Rotation = Record<'qw' | 'qx' | 'qy' | 'qz', number>;

/** Null for the zeros that the sensor holds before its first sample. */
export function cameraAttitude({ qw: w, qx: x, qy, qz }: Rotation) {
  const android = Platform.OS === 'android';
  // Reanimated swaps two of Android's axes.
  const y = android ? -qz : qy;
  const z = android ? qy : qz;
  if (!(Math.hypot(w, x, y, z) > 0.5)) {
    return null;
  }
  // The camera looks along the phone's −z. The world's x is east on Android and north on iOS.
  const alongX = -2 * (x * z + w * y);
  const alongY = -2 * (y * z - w * x);
  const up = 2 * (x * x + y * y) - 1;
  return {
    magneticDeg:
      (android ? Math.atan2(alongX, alongY) : Math.atan2(-alongY, alongX)) /
      RADIANS,
    pitchDeg: Math.asin(clamp(up, -1, 1)) / RADIANS,
    rollDeg: Math.atan2(w * y - x * z, y * z + w * x) / RADIANS,
  };
}
