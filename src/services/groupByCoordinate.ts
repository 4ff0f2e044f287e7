import type { LatLon } from '../types/geo';

/** Gathers whatever shares one coordinate, as the units of a condo block do. */
export function groupByCoordinate<T extends LatLon>(
  places: readonly T[],
): [T, ...T[]][] {
  const groups = new Map<number, [T, ...T[]]>();
  for (const place of places) {
    // A number is a far cheaper key than text. On the rare clash, the next one is tried.
    let key = Math.round((place.lat + place.lon * Math.PI) * 1e6);
    let group = groups.get(key);
    while (group && !isSameCoordinate(group[0], place)) {
      group = groups.get(++key);
    }
    if (group) {
      group.push(place);
    } else {
      groups.set(key, [place]);
    }
  }
  return [...groups.values()];
}

export function isSameCoordinate(a: LatLon, b: LatLon): boolean {
  return a.lat === b.lat && a.lon === b.lon;
}
