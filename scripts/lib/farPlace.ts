import { LAKE_AREA_RADIUS_M, LAKE_CENTER } from '../../src/constants/lake';
import { metersBetween } from '../../src/services/geometry';
import { isAtLake } from '../../src/services/isAtLake';
import type { LatLon } from '../../src/types/geo';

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
export function describeFarPlace(place: LatLon): string {
  const shown = `${place.lat}, ${place.lon}`;
  if (Math.abs(place.lat) > 360 || Math.abs(place.lon) > 360) {
    return `${shown} is not in degrees. Export it as WGS 84 (EPSG:4326)`;
  }
  const km = (metersBetween(place, LAKE_CENTER) / 1000).toFixed(1);
  return `${shown} is ${km} km from the lake, more than ${LAKE_AREA_RADIUS_M / 1000} km${likelySlip(place)}`;
}
