/** A frame's words and counts, which change far less often than its positions. */
import type { Property } from '../types/catalog';
import type { Frame } from '../types/placement';
import { isAtLake } from './isAtLake';
import type { SensorStatus } from './spotterNotice';
import { accuracyText, distanceText, headingText } from './wording';

export interface Readout extends SensorStatus {
  heading: string | null;
  accuracy: string | null;
  weakGps: boolean;
  left: number;
  right: number;
  focus: Property | null;
  focusDistance: string;
}

export function readFrame(
  frame: Frame<Property> | null,
  warmedUp: boolean,
): Readout {
  const {
    position,
    gps,
    focus,
    headingDeg = null,
    left = 0,
    right = 0,
  } = frame ?? {};
  const known = position && (isAtLake(position) ? 'atLake' : 'farAway');
  return {
    warmedUp,
    hasHeading: headingDeg !== null,
    poorCompass: frame?.poorCompass ?? true,
    pointedAway: frame?.pointedAway ?? false,
    whereabouts: known ?? 'unknown',
    anyInRange: Boolean(focus) || left + right > 0,
    heading: headingDeg === null ? null : headingText(headingDeg),
    accuracy: gps ? accuracyText(gps.accuracyM) : null,
    weakGps: gps?.weak ?? false,
    left,
    right,
    focus: focus?.house ?? null,
    focusDistance: focus ? distanceText(focus.distanceM) : '',
  };
}
