/** What every map draws, in order. Property names follow the style spec, in camel case. */
import {
  FULL_PIN,
  MAP_DIGIT,
  PIN_OUTLINE,
  SMALL_PIN,
} from '../../constants/map';
import { discRadius } from '../../services/map/pinSizes';
import { palette } from '../../theme';

type Operator =
  | 'get'
  | 'has'
  | 'zoom'
  | 'coalesce'
  | 'step'
  | 'interpolate'
  | 'case'
  | 'all'
  | 'any'
  | 'literal'
  | 'concat'
  | 'to-string'
  | 'floor'
  | '>='
  | '+'
  | '/'
  | '%';
type Expression = [
  Operator,
  ...(string | number | number[] | ['linear'] | Expression)[],
];

export interface CircleLayerSpec {
  id: string;
  /** An earlier layer to lie under. Otherwise it goes on top. */
  below?: string;
  filter?: Expression;
  paint: Record<string, Expression | string | number>;
}

const DECIMAL_PLACES = [0, 1, 2, 3, 4];

/** A cluster's size, or how many rentals share a pin's coordinate. */
const count: Expression = [
  'coalesce',
  ['get', 'point_count'],
  ['get', 'sharing'],
];

const showsCountOf = (least: number): Expression => [
  'all',
  ['>=', count, least],
  ['any', ['has', 'point_count'], ['>=', ['zoom'], FULL_PIN.zoom]],
];

/** A value that depends on the count's highest decimal place. */
const byLength = (
  valueFor: (highest: number) => Expression | number,
): Expression => [
  'step',
  count,
  valueFor(0),
  ...DECIMAL_PLACES.slice(1).flatMap(place => [10 ** place, valueFor(place)]),
];

const byZoom = (small: number, full: Expression | number): Expression => [
  'interpolate',
  ['linear'],
  ['zoom'],
  SMALL_PIN.zoom,
  small,
  FULL_PIN.zoom,
  full,
];

const DISC_RADIUS = byLength(highest => discRadius(10 ** highest));

export const PIN_LAYERS: CircleLayerSpec[] = [
  {
    id: 'pins',
    filter: ['has', 'color'],
    paint: {
      circleRadius: byZoom(SMALL_PIN.radius, FULL_PIN.radius),
      circleColor: ['get', 'color'],
      circleStrokeColor: palette.text,
      circleStrokeWidth: byZoom(0.25, PIN_OUTLINE),
    },
  },
  {
    id: 'discs',
    filter: showsCountOf(2),
    paint: {
      circleRadius: DISC_RADIUS,
      circleColor: palette.card,
      circleStrokeColor: palette.text,
      circleStrokeWidth: PIN_OUTLINE,
    },
  },
];

/** Map text needs glyphs from the network, so a count is drawn as one picture for each digit. */
export const DIGIT_LAYERS = DECIMAL_PLACES.map(place => ({
  id: `count-${place}`,
  filter: showsCountOf(Math.max(2, 10 ** place)),
  layout: {
    iconImage: [
      'concat',
      'digit',
      ['to-string', ['%', ['floor', ['/', count, 10 ** place]], 10]],
    ] satisfies Expression,
    iconOffset: byLength(highest => [
      'literal',
      [(highest / 2 - place) * MAP_DIGIT.width * MAP_DIGIT.density, 0],
    ]),
    iconSize: 1 / MAP_DIGIT.density,
    iconAllowOverlap: true,
    iconIgnorePlacement: true,
  },
}));

/** It hides no count, and its halo shows around the widest of them. */
export const PUCK_LAYERS: CircleLayerSpec[] = [
  {
    id: 'puck-halo',
    below: 'pins',
    paint: {
      circleRadius: 28,
      circleColor: palette.action,
      circleOpacity: 0.35,
      circleStrokeColor: palette.page,
      circleStrokeOpacity: 0.5,
      circleStrokeWidth: 1,
    },
  },
  {
    id: 'puck',
    below: 'discs',
    paint: {
      circleRadius: 6,
      circleColor: palette.action,
      circleStrokeColor: palette.page,
      circleStrokeWidth: 3,
    },
  },
];

const ring = (gap: number, width: number, color: string) => ({
  circleRadius: byZoom(SMALL_PIN.radius + gap, [
    '+',
    ['case', ['>=', count, 2], DISC_RADIUS, FULL_PIN.radius],
    gap,
  ]),
  circleOpacity: 0,
  circleStrokeColor: color,
  circleStrokeWidth: width,
});

/** A light ring on a dark one shows over any imagery. */
export const SELECTION_LAYERS: CircleLayerSpec[] = [
  { id: 'selection-edge', paint: ring(PIN_OUTLINE, 8, palette.page) },
  { id: 'selection', paint: ring(PIN_OUTLINE + 2, 4, palette.text) },
];
