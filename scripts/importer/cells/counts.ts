/** Numbers of rooms and guests. */
import type { CellReader } from './reading';
import { bare } from './text';

export const wholeNumber: CellReader<number> = cell => {
  // "4.0" is four, but "4,000" is not.
  const digits = /^\+?(\d+)(?:[.,]00?)?$/.exec(cell)?.[1];
  return digits
    ? { value: Number(digits) }
    : { error: 'is not a whole number' };
};

export const bedrooms: CellReader<number> = cell =>
  bare(cell) === 'studio'
    ? { value: 0 }
    : wholeNumber(cell.replace(/[ -]?(br|bd|bdrm|bedroom)s?$/i, ''));

export const guests: CellReader<number> = cell =>
  wholeNumber(cell.replace(/^(sleeps|up to) | (guests?|people)$/gi, ''));

const BATH_WORD = /((private|shared) )?(?<![a-z])(ba|baths?|bathrooms?)\b\.?/g;
const DECIMAL = /^\+?(\d+|\d*[.,]\d\d?)$/;
const FRACTION = /^(?:(\d+)(?:[ &+-]|and)+)?(1\/2|1\/4|3\/4)$/;
const FULL_AND_HALF =
  /^(?:(\d+)(?: ?f(?:ull)?|(?=\D+(?:\d|a ))))?(?:[ ,;/&+-]|and)*(?:(\d+|a) ?h(?:alf|alves)?)?$/;

function countBaths(cell: string): number | undefined {
  const plain = cell
    .toLowerCase()
    .replace(/[½¼¾]/, glyph => ` ${glyph.normalize('NFKD').replace('⁄', '/')}`)
    .replace(BATH_WORD, '')
    .trim();
  if (DECIMAL.test(plain)) {
    return Number(plain.replace(',', '.'));
  }
  const [, whole = 0, fraction] = FRACTION.exec(plain) ?? [];
  if (fraction) {
    return Number(whole) + Number(fraction[0]) / Number(fraction[2]);
  }
  const [, full, half] = FULL_AND_HALF.exec(plain) ?? [];
  return full || half
    ? Number(full ?? 0) + (half === 'a' ? 1 : Number(half ?? 0)) / 2
    : undefined;
}

export const baths: CellReader<number> = cell => {
  const value = countBaths(cell);
  // Realtors write 2.1 for two and a half, so only quarters are safe to take.
  return value !== undefined && Number.isInteger(value * 4)
    ? { value }
    : { error: 'is not a number of baths, like 2, 2.5 or "2 full, 1 half"' };
};
