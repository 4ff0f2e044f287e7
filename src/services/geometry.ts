/** Angles and great circles. Degrees run clockwise from true north. */
import type { LatLon } from '../types/geo';

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** Meters on the flat plane that touches the earth at some origin. */
export interface EastNorth {
  east: number;
  north: number;
}

export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}

/** The same direction, from −180° up to 180°: the shorter turn. */
export function signedDeg(deg: number): number {
  return deg - 360 * Math.round(deg / 360);
}

/** The same direction, from 0° up to 360°. */
export function compassDeg(deg: number): number {
  return (signedDeg(deg) + 360) % 360;
}

/** The haversine distance. */
export function metersBetween(from: LatLon, to: LatLon): number {
  const halfLat = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const halfLon = Math.sin(((to.lon - from.lon) * RADIANS) / 2);
  const narrowing = Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS);
  const halfChord = Math.sqrt(halfLat ** 2 + narrowing * halfLon ** 2);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, halfChord));
}

/** The initial great-circle bearing. */
export function bearingToward(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RADIANS;
  const toLat = to.lat * RADIANS;
  const across = (to.lon - from.lon) * RADIANS;
  const east = Math.sin(across) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(across);
  return compassDeg(Math.atan2(east, north) / RADIANS);
}

/** Where a place lies on the origin's flat plane. Good over a lake's span. */
export function toPlane(origin: LatLon, place: LatLon): EastNorth {
  const narrowing = Math.cos(origin.lat * RADIANS);
  return {
    east: signedDeg(place.lon - origin.lon) * METERS_PER_DEGREE * narrowing,
    north: (place.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

/** The inverse of `toPlane`. */
export function fromPlane(origin: LatLon, { east, north }: EastNorth): LatLon {
  const narrowing = Math.cos(origin.lat * RADIANS);
  return {
    lat: origin.lat + north / METERS_PER_DEGREE,
    lon: origin.lon + east / (METERS_PER_DEGREE * narrowing),
  };
}

/** A length in a direction, as its east and north parts. */
export function along(bearingDeg: number, length: number): EastNorth {
  return {
    east: length * Math.sin(bearingDeg * RADIANS),
    north: length * Math.cos(bearingDeg * RADIANS),
  };
}

export const lengthOf = ({ east, north }: EastNorth) =>
  Math.sqrt(east * east + north * north);

/** The inverse of `along`, from −180° to 180°. */
export const directionOf = ({ east, north }: EastNorth) =>
  Math.atan2(east, north) / RADIANS;

export const plus = (a: EastNorth, b: EastNorth, times: number): EastNorth => ({
  east: a.east + b.east * times,
  north: a.north + b.north * times,
});

export const gap = (a: EastNorth, b: EastNorth) =>
  Math.sqrt((a.east - b.east) ** 2 + (a.north - b.north) ** 2);

export const between = (
  a: EastNorth,
  b: EastNorth,
  share: number,
): EastNorth => ({
  east: a.east + (b.east - a.east) * share,
  north: a.north + (b.north - a.north) * share,
});

export const shifted = (place: LatLon, by: EastNorth, times: number): LatLon =>
  fromPlane(place, { east: by.east * times, north: by.north * times });
