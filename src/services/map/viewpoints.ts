import { LAKE_CENTER } from '../../constants/lake';
import type { LatLon } from '../../types/geo';
import type { Viewpoint } from '../../types/map';
import type { Size } from '../../types/placement';
import { fromPlane, RADIANS } from '../geometry';

/** The lake and its rentals fit a square of this side, around this middle. */
const LAKE_SPAN_M = 14_500;
const LAKE_MIDDLE = fromPlane(LAKE_CENTER, { east: -450, north: 500 });
const EQUATOR_METERS_PER_POINT_AT_ZOOM_0 = 78_271.5;
const NEIGHBORHOOD_ZOOM = 14.5;

export function wholeLake({ width, height }: Size): Viewpoint {
  const metersPerPoint = LAKE_SPAN_M / Math.min(width, height);
  const atZoom0 =
    EQUATOR_METERS_PER_POINT_AT_ZOOM_0 * Math.cos(LAKE_MIDDLE.lat * RADIANS);
  return { ...LAKE_MIDDLE, zoom: Math.log2(atZoom0 / metersPerPoint) };
}

export const closeAround = ({ lat, lon }: LatLon): Viewpoint => ({
  lat,
  lon,
  zoom: NEIGHBORHOOD_ZOOM,
});
