/** Rentals and the user's position as map features. */
import type { Feature, Point } from 'geojson';
import type { Agency, Property } from '../../types/catalog';
import type { LatLon } from '../../types/geo';
import type { Pins, Points } from '../../types/map';
import { groupByCoordinate } from '../groupByCoordinate';

const pointAt = <Facts>(
  { lat, lon }: LatLon,
  properties: Facts,
): Feature<Point, Facts> => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lon, lat] },
  properties,
});

export function buildPins(
  properties: readonly Property[],
  agencyOf: (property: Property) => Agency,
): Pins {
  return {
    type: 'FeatureCollection',
    features: groupByCoordinate(properties).flatMap(units =>
      units.map(unit =>
        pointAt(unit, {
          id: unit.id,
          color: agencyOf(unit).color,
          sharing: units.length,
        }),
      ),
    ),
  };
}

export const onlyPin = (pins: Pins, id: string | undefined): Pins => ({
  ...pins,
  features: pins.features.filter(({ properties }) => properties.id === id),
});

export const buildPuck = (place: LatLon | null): Points => ({
  type: 'FeatureCollection',
  features: place ? [pointAt(place, {})] : [],
});
