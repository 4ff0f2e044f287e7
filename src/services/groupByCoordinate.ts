import type { LatLon } from '../types/geo';

/** Gathers whatever shares one coordinate, as the units of a condo block do. */
export function groupByCoordinate<T extends LatLon>(
  places: readonly T[],
): [T, ...T[]][] {
  const groups = new Map<string, [T, ...T[]]>();
  for (const place of places) {
    const key = `${place.lat},${place.lon}`;
    const group = groups.get(key);
    if (group) {
      group.push(place);
    } else {
      groups.set(key, [place]);
    }
  }
  return [...groups.values()];
}
