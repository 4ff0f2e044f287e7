/** The stand-in map's style: the catalog's shoreline under the app's own layers. */
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import { BLANK_STYLE } from '../../src/components/map/blankStyle';
import {
  DIGIT_LAYERS,
  PIN_LAYERS,
  PUCK_LAYERS,
  SELECTION_LAYERS,
  type CircleLayerSpec,
} from '../../src/components/map/layers';
import { CLUSTER_MAX_ZOOM, CLUSTER_RADIUS } from '../../src/constants/map';
import type { Shoreline } from '../../src/types/catalog';
import type { MapViewProps } from '../../src/types/map';
import type { MapStyle } from '../../src/types/settings';

const LOOKS = {
  standard: { land: '#d5e6c4', water: '#8cc8ec' },
  satellite: { land: '#22391f', water: '#0f2b3a' },
};

const imageryLayers = (imagery: MapStyle) => [
  {
    id: 'land',
    type: 'background',
    paint: { 'background-color': LOOKS[imagery].land },
  },
  {
    id: 'water',
    type: 'fill',
    source: 'water',
    paint: { 'fill-color': LOOKS[imagery].water },
  },
];

const inKebabCase = (properties: object) =>
  Object.fromEntries(
    Object.entries(properties).map(([name, value]) => [
      name.replace(/[A-Z]/g, '-$&').toLowerCase(),
      value,
    ]),
  );

const APP_LAYERS: { id: string }[] = [];

function addCircleLayers(source: string, layers: CircleLayerSpec[]) {
  for (const { below, paint, ...rest } of layers) {
    const layer = {
      ...rest,
      type: 'circle',
      source,
      paint: inKebabCase(paint),
    };
    const at = below
      ? APP_LAYERS.findIndex(({ id }) => id === below)
      : APP_LAYERS.length;
    APP_LAYERS.splice(at, 0, layer);
  }
}

addCircleLayers('pins', PIN_LAYERS);
APP_LAYERS.push(
  ...DIGIT_LAYERS.map(layer => ({
    ...layer,
    type: 'symbol',
    source: 'pins',
    layout: inKebabCase(layer.layout),
  })),
);
addCircleLayers('puck', PUCK_LAYERS);
addCircleLayers('selection', SELECTION_LAYERS);

export function sketchStyle(
  base: MapStyle | 'grey',
  shoreline: Shoreline | undefined,
  { pins, puck, selection }: Pick<MapViewProps, 'pins' | 'puck' | 'selection'>,
): StyleSpecification {
  return {
    version: 8,
    sources: {
      water: {
        type: 'geojson',
        data: shoreline ?? { type: 'FeatureCollection', features: [] },
      },
      puck: { type: 'geojson', data: puck },
      pins: {
        type: 'geojson',
        data: pins,
        cluster: true,
        clusterRadius: CLUSTER_RADIUS,
        clusterMaxZoom: CLUSTER_MAX_ZOOM,
      },
      selection: { type: 'geojson', data: selection },
    },
    layers: [
      ...(base === 'grey' ? BLANK_STYLE.layers : imageryLayers(base)),
      ...APP_LAYERS,
    ] as LayerSpecification[],
  };
}
