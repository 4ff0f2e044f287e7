import { LAKE_AREA_RADIUS_M, LAKE_CENTER } from '../constants/lake';
import type { LatLon } from '../types/geo';
import { metersBetween } from './geometry';

export function isAtLake(place: LatLon): boolean {
  return metersBetween(place, LAKE_CENTER) <= LAKE_AREA_RADIUS_M;
}
