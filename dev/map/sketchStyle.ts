/** The stand-in map's style: the sketched lake under the app's own pin layers. */
import type { FeatureCollection } from 'geojson';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import { stepFrom } from '../../scripts/lib/plane';
import { BLANK_STYLE } from '../../src/components/map/blankStyle';
import { CIRCLE_PAINT, DIGIT_LAYERS } from '../../src/components/map/pinLayers';
import { LAKE_CENTER } from '../../src/constants/lake';
import { CLUSTER_MAX_ZOOM, CLUSTER_RADIUS } from '../../src/constants/map';
import { fromPlane } from '../../src/services/geometry';
import type { Pins } from '../../src/types/map';
import type { MapStyle } from '../../src/types/settings';
import type { Pool } from '../sim/lake';

const LOOKS = {
  standard: { land: '#d5e6c4', shore: '#efeadb', water: '#8cc8ec' },
  satellite: { land: '#22391f', shore: '#44552f', water: '#0f2b3a' },
};

export function outline(
  water: readonly Pool[],
  marginM: number,
): FeatureCollection {
  const ring = (pool: Pool) =>
    Array.from({ length: 37 }, (_, step) => {
      const { lat, lon } = fromPlane(
        LAKE_CENTER,
        stepFrom(pool, step * 10, pool.radius + marginM),
      );
      return [lon, lat];
    });
  return {
    type: 'FeatureCollection',
    features: water.map(pool => ({
      type: 'Feature',
      properties: {},
      geometry: { type: 'Polygon', coordinates: [ring(pool)] },
    })),
  };
}

const inKebabCase = (properties: object) =>
  Object.fromEntries(
    Object.entries(properties).map(([name, value]) => [
      name.replace(/[A-Z]/g, '-$&').toLowerCase(),
      value,
    ]),
  );

export function sketchStyle(
  base: MapStyle | 'grey',
  shapes: Record<'shore' | 'water', FeatureCollection>,
  pins: Pins,
): StyleSpecification {
  const look = base !== 'grey' && LOOKS[base];
  const ground = look
    ? [
        {
          id: 'land',
          type: 'background',
          paint: { 'background-color': look.land },
        },
        {
          id: 'shore',
          type: 'fill',
          source: 'shore',
          paint: { 'fill-color': look.shore },
        },
        {
          id: 'water',
          type: 'fill',
          source: 'water',
          paint: { 'fill-color': look.water },
        },
      ]
    : BLANK_STYLE.layers;
  return {
    version: 8,
    sources: {
      shore: { type: 'geojson', data: shapes.shore },
      water: { type: 'geojson', data: shapes.water },
      pins: {
        type: 'geojson',
        data: pins,
        cluster: true,
        clusterRadius: CLUSTER_RADIUS,
        clusterMaxZoom: CLUSTER_MAX_ZOOM,
      },
    },
    layers: [
      ...ground,
      {
        id: 'pins',
        type: 'circle',
        source: 'pins',
        paint: inKebabCase(CIRCLE_PAINT),
      },
      ...DIGIT_LAYERS.map(layer => ({
        ...layer,
        type: 'symbol',
        source: 'pins',
        layout: inKebabCase(layer.layout),
      })),
    ] as LayerSpecification[],
  };
}
