/** Rentals as map features, and back again from a tap. */
import type { Feature } from 'geojson';
import type { Agency, Property } from '../../types/catalog';
import type { LatLon } from '../../types/geo';
import type { Pins } from '../../types/map';
import { metersBetween } from '../geometry';
import { groupByCoordinate } from '../groupByCoordinate';

export function buildPins(
  properties: readonly Property[],
  agencyOf: (property: Property) => Agency,
): Pins {
  return {
    type: 'FeatureCollection',
    features: groupByCoordinate(properties).flatMap(units =>
      units.map(unit => ({
        type: 'Feature' as const,
        geometry: { type: 'Point' as const, coordinates: [unit.lon, unit.lat] },
        properties: {
          id: unit.id,
          color: agencyOf(unit).color,
          sharing: units.length,
        },
      })),
    ),
  };
}

/** Of the features under a finger, the closest. It has no `pinId` when it is a cluster. */
export function closestTapped(features: readonly Feature[], tap: LatLon) {
  return features
    .flatMap(feature => {
      if (feature.geometry.type !== 'Point') {
        return [];
      }
      const [lon = 0, lat = 0] = feature.geometry.coordinates;
      const id: unknown = feature.properties?.id;
      return [{ feature, lat, lon, pinId: typeof id === 'string' ? id : null }];
    })
    .sort((a, b) => metersBetween(a, tap) - metersBetween(b, tap))[0];
}
