/** Readers for what people type in a cell. None of them guesses. */
import { format, isValid, parse } from 'date-fns';
import { webLinkHost } from '../../src/services/webLink';

type Reading = { value: unknown } | { error: string } | { warning: string };
export type CellReader = (cell: string) => Reading;

/** Drops letter case, spacing and punctuation. */
export const bare = (text: string) =>
  text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

export const text: CellReader = value => ({ value });

export const color: CellReader = cell => {
  const digits = cell.replace(/^#/, '').toUpperCase();
  const short = cell.startsWith('#') && digits.length === 3;
  return { value: `#${short ? digits.replace(/./g, '$&$&') : digits}` };
};

export const link: CellReader = value =>
  webLinkHost(value)
    ? { value }
    : { warning: 'is not an http or https address, so it is left out' };

export const wholeNumber: CellReader = cell => {
  // "4.0" is four, but "4,000" is not.
  const digits = /^\+?(\d+)(?:[.,]00?)?$/.exec(cell)?.[1];
  return digits
    ? { value: Number(digits) }
    : { error: 'is not a whole number' };
};

export const bedrooms: CellReader = cell =>
  bare(cell) === 'studio'
    ? { value: 0 }
    : wholeNumber(cell.replace(/ ?(br|bd|bedrooms?)$/i, ''));

export const baths: CellReader = cell => {
  const number = cell
    .replace(/ ?(ba|baths?|bathrooms?)$/i, '')
    .replace(/( 1\/2| ?½)$/, '.5')
    .replace(',', '.');
  return /^(\d+|\d*\.\d\d?)$/.test(number)
    ? { value: Number(number) }
    : { error: 'is not a number of baths, like 2 or 2.5' };
};

/** Decimal degrees, signed or followed by one of the two hemispheres. */
export const degrees =
  (positive: string, negative: string): CellReader =>
  cell => {
    const plain = cell.replace(/[−–]/, '-').replace(',', '.').toUpperCase();
    const [, sign, digits, side] =
      /^([+-]?)(\d+(?:\.\d+)?) ?°? ?([A-Z]?)$/.exec(plain) ?? [];
    if (!digits || (side && (sign || ![positive, negative].includes(side)))) {
      return { error: 'is not in decimal degrees, like 39.55012 or -79.35034' };
    }
    return {
      value: Number(digits) * (sign === '-' || side === negative ? -1 : 1),
    };
  };

const TIME_OF_DAY =
  /(T|,? )\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[AP]M)?(Z|[+-]\d\d:?\d\d)?$/i;
// Each shape of date, once its separators are spaces. A year of two digits is 20xx.
const DATE_SHAPES: [RegExp, string][] = [
  [/^\d{4} \d+ \d+$/, 'yyyy M d'],
  [/^\d\d? \d+ \d{4}$/, 'M d yyyy'],
  [/^\d\d? \d+ \d\d$/, 'M d yy'],
  [/^[a-z]+ \d+ \d{4}$/i, 'MMMM d yyyy'],
  [/^\d\d? [a-z]+ \d{4}$/i, 'd MMMM yyyy'],
  [/^\d\d? [a-z]+ \d\d$/i, 'd MMMM yy'],
];
const MID_CENTURY = new Date(2050, 0);

export const date: CellReader = cell => {
  const day = cell.replace(TIME_OF_DAY, '').replace(/[-/, ]+/g, ' ');
  const pattern = DATE_SHAPES.find(([shape]) => shape.test(day))?.[1];
  const parsed = pattern && parse(day, pattern, MID_CENTURY);
  return parsed && isValid(parsed)
    ? { value: format(parsed, 'yyyy-MM-dd') }
    : { error: 'is not a date like 2026-05-31 or, month first, 5/31/2026' };
};

/** Reads a cell as the value whose list of phrases holds it. */
export function phrases(
  meanings: [value: unknown, phrases: string][],
): CellReader {
  // A question mark is kept, because "Yes?" is not yes.
  const key = (phrase: string) => phrase.toLowerCase().replace(/[ _.!-]/g, '');
  const known = new Map(
    meanings.flatMap(([value, list]) =>
      list.split(', ').map(phrase => [key(phrase), { value }] as const),
    ),
  );
  const examples = meanings
    .map(([, list]) => `"${list.split(', ')[0]}"`)
    .join(', ');
  return cell =>
    known.get(key(cell)) ?? {
      error: `is not understood. Use one of ${examples}`,
    };
}
