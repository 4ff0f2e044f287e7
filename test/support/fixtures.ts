/** Small catalogs, placed by an independent geodesy library. */
import { Geodesic } from 'geographiclib-geodesic';
import { PREVIEW_POINT } from '../../src/constants/lake';

export const SPHERE = new Geodesic.Geodesic(6_371_008.8, 0);
export const BOAT = { lat: PREVIEW_POINT.lat, lon: PREVIEW_POINT.lon };

export function placeAt(bearingDeg, meters, from = BOAT) {
  const { lat2, lon2 } = SPHERE.Direct(from.lat, from.lon, bearingDeg, meters);
  return { lat: lat2, lon: lon2 };
}

/** Meters east and north of the boat. */
export const offset = (east, north) =>
  placeAt((Math.atan2(east, north) * 180) / Math.PI, Math.hypot(east, north));

/** An outline and then its islands, each as "east,north" corners in meters from the boat. */
export function shorelineOf(...rings) {
  const toRing = text => {
    const corners = text
      .split(' ')
      .map(corner => offset(...corner.split(',').map(Number)));
    return [...corners, corners[0]].map(({ lat, lon }) => [lon, lat]);
  };
  return { type: 'MultiPolygon', coordinates: [rings.map(toRing)] };
}

/** Open water, but for a point 200 m north and 300 m deep, which reaches in from the west to 100 m east. */
export const POINT_OF_LAND = shorelineOf(
  '-900,-900 900,-900 900,900 -900,900 -900,500 100,500 100,200 -900,200',
);

export const AGENCIES = [
  { id: 'north', name: 'North Stays', shortName: 'North', color: '#E69F00' },
  { id: 'south', name: 'South Homes', color: '#56B4E9' },
];

export function rental(id, bearingDeg, meters, facts = {}) {
  return {
    id,
    agencyId: 'north',
    title: `House ${id}`,
    ...placeAt(bearingDeg, meters),
    bedrooms: 4,
    baths: 2.5,
    sleeps: 10,
    petPolicy: 'allowed',
    lakefront: true,
    listingUrl: `https://north.example/${id}`,
    sourceUpdated: '2026-05-01',
    ...facts,
  };
}

export function catalogWith(properties, agencies = AGENCIES) {
  const dataVersion = {
    version: 'test',
    builtAt: '2026-06-01',
    propertyCount: properties.length,
    sample: false,
  };
  return { dataVersion, agencies, properties };
}

export function fixAt(place, takenAt, facts = {}) {
  return {
    ...place,
    takenAt,
    accuracyM: 5,
    speedMps: 0,
    courseDeg: null,
    ...facts,
  };
}
