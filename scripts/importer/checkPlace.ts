/** Whether a coordinate can be a house at the lake. */
import { LAKE_AREA_RADIUS_M, LAKE_CENTER } from '../../src/constants/lake';
import { metersBetween } from '../../src/services/geometry';
import { isAtLake } from '../../src/services/isAtLake';
import type { Property } from '../../src/types/catalog';
import type { LatLon } from '../../src/types/geo';
import type { Entry } from './readRecords';
import type { Report } from './report';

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

const decimals = (cell: string) => /[.,](\d+)/.exec(cell)?.[1]?.length ?? 0;

export function checkPlace(
  { record, at, typed }: Entry<Property>,
  report: Report,
): void {
  const { lat, lon } = record;
  if (lat === undefined || lon === undefined) {
    return;
  }
  const place = { lat, lon };
  const where = {
    ...at('lat'),
    column: `${at('lat').column} and ${at('lon').column}`,
  };
  const shown = `${lat}, ${lon}`;
  const digits = [decimals(typed('lat')), decimals(typed('lon'))];
  if (!isAtLake(place)) {
    const km = (metersBetween(place, LAKE_CENTER) / 1000).toFixed(1);
    const limit = LAKE_AREA_RADIUS_M / 1000;
    report.error(
      where,
      `${shown} is ${km} km from the lake, more than ${limit} km${likelySlip(place)}`,
    );
  } else if (Math.max(...digits) < 4 || Math.min(...digits) < 3) {
    // One value of three decimals passes: spreadsheets drop trailing zeros.
    report.warn(
      where,
      `${shown} is too coarse to pick out a house. Give five decimals`,
    );
  }
}
