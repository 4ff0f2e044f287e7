/** How pins and clusters look, on every map. Property names follow the style spec, in camel case. */
import { MAP_DIGIT } from '../../constants/map';
import { palette } from '../../theme';

type Operator =
  | 'get'
  | 'coalesce'
  | 'step'
  | 'case'
  | 'literal'
  | 'concat'
  | 'to-string'
  | 'floor'
  | '>='
  | '/'
  | '%';
type Expression = [Operator, ...(string | number | number[] | Expression)[]];

/** A cluster's size, or how many units a condo block's pin stands for. */
const count: Expression = [
  'coalesce',
  ['get', 'point_count'],
  ['get', 'sharing'],
];

export const CIRCLE_PAINT = {
  circleRadius: ['step', count, 8, 2, 16, 10, 20, 100, 24],
  circleColor: ['case', ['>=', count, 2], palette.card, ['get', 'color']],
  circleStrokeColor: palette.text,
  circleStrokeWidth: 2,
} satisfies Record<string, Expression | string | number>;

const DECIMAL_PLACES = [0, 1, 2, 3, 4];

/** Where one digit sits so that the whole count is centered, by the count's length. */
function digitOffset(place: number): Expression {
  const offset = (highest: number): Expression => [
    'literal',
    [(highest / 2 - place) * MAP_DIGIT.width * MAP_DIGIT.density, 0],
  ];
  const stops = DECIMAL_PLACES.slice(1).flatMap(highest => [
    10 ** highest,
    offset(highest),
  ]);
  return ['step', count, offset(0), ...stops];
}

/** Map text needs glyphs from the network, so a count is drawn as one picture for each digit. */
export const DIGIT_LAYERS = DECIMAL_PLACES.map(place => ({
  id: `count-${place}`,
  filter: ['>=', count, Math.max(2, 10 ** place)] satisfies Expression,
  layout: {
    iconImage: [
      'concat',
      'digit',
      ['to-string', ['%', ['floor', ['/', count, 10 ** place]], 10]],
    ] satisfies Expression,
    iconOffset: digitOffset(place),
    iconSize: 1 / MAP_DIGIT.density,
    iconAllowOverlap: true,
    iconIgnorePlacement: true,
  },
}));
