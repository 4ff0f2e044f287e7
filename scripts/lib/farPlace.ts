import { LAKE_AREA_RADIUS_M, LAKE_CENTER } from '../../src/constants/lake';
import { metersBetween } from '../../src/services/geometry';
import { isAtLake } from '../../src/services/isAtLake';
import type { LatLon } from '../../src/types/geo';

const isInDegrees = ({ lat, lon }: LatLon) =>
  Math.abs(lat) <= 90 && Math.abs(lon) <= 180;

/** Any two numbers may be given, and one that is a full turn out does not count as near. */
export const isFarPlace = (place: LatLon) =>
  !isInDegrees(place) || !isAtLake(place);

const signedRight = ({ lat, lon }: LatLon) => ({
  lat: Math.abs(lat),
  lon: -Math.abs(lon),
});

function likelySlip(place: LatLon): string {
  const swapped = { lat: place.lon, lon: place.lat };
  if (isAtLake(swapped)) {
    return '. Latitude and longitude look swapped';
  }
  if (isAtLake(signedRight(swapped))) {
    return '. Latitude and longitude look swapped, and a minus sign looks lost';
  }
  if (!isAtLake(signedRight(place))) {
    return '';
  }
  return place.lon > 0
    ? '. The longitude looks to have lost its minus sign'
    : '. The latitude should have no minus sign';
}

/** How far from the lake a place is, and the slip that is likely to have put it there. */
export function describeFarPlace(place: LatLon) {
  const shown = `${place.lat}, ${place.lon}`;
  if (!isInDegrees(place)) {
    return {
      subject: shown,
      cause: 'is not in degrees. Export it as WGS 84 (EPSG:4326)',
    };
  }
  const km = (metersBetween(place, LAKE_CENTER) / 1000).toFixed(1);
  return {
    subject: `${shown} (${km} km away)`,
    cause: `is more than ${LAKE_AREA_RADIUS_M / 1000} km from the lake${likelySlip(place)}`,
  };
}
