/** Dates, read as ISO days. Whether the day or the month comes first is settled for a whole column. */
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { quoted } from '../report';
import type { CellReader, WholeColumn } from './reading';

const TIME_OF_DAY =
  /(T|,? | at )\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[AP]M)? ?(Z|UTC|GMT|[ECMP][SD]?T)?([+-]\d\d(:?\d\d)?)?$/i;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+/i;
const IN_DIGITS = /^\d\d? \d\d? (\d\d|\d{4})$/;
// Each shape that has one meaning, once its separators are spaces.
const SHAPES: [RegExp, string][] = [
  [/^\d{4} \d+ \d+$/, 'yyyy M d'],
  [/^20\d{6}$/, 'yyyyMMdd'],
  [/^\d{4} [a-z]{3,} \d+$/i, 'yyyy MMMM d'],
  [/^[a-z]{3,} \d+ \d{4}$/i, 'MMMM d yyyy'],
  [/^\d\d? [a-z]{3,} \d{4}$/i, 'd MMMM yyyy'],
  [/^\d\d? [a-z]{3,} \d\d$/i, 'd MMMM yy'],
];
/** Makes a year of two digits 20xx. */
const MID_CENTURY = new Date(2050, 0);
const EXCEL_DAY_ZERO = new Date(1899, 11, 30);
/** From 2009 on, so that a local ZIP code is no date. */
const EXCEL_SERIAL = /^([4-9]\d{4})([.,]\d+)?$/;

export const isoDay = (date: Date) =>
  formatISO(date, { representation: 'date' });

/** The day that a cell means in each order. Most shapes mean the same in both. */
function meaningsOf(cell: string): { monthFirst?: string; dayFirst?: string } {
  const words = cell
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)( of)?\b/i, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[-/., ]+/g, ' ');
  const read = (pattern: string | undefined) => {
    const parsed = pattern && parse(words, pattern, MID_CENTURY);
    return parsed && isValid(parsed) ? isoDay(parsed) : undefined;
  };
  const year = IN_DIGITS.exec(words)?.[1]?.replace(/\d/g, 'y');
  if (year) {
    // 26-05-03 may as well begin with its year.
    const mayBeYearFirst = /^2\d-\d\d-\d\d\b/.test(cell);
    return mayBeYearFirst
      ? {}
      : { monthFirst: read(`M d ${year}`), dayFirst: read(`d M ${year}`) };
  }
  const serial = EXCEL_SERIAL.exec(cell)?.[1];
  const day = serial
    ? isoDay(addDays(EXCEL_DAY_ZERO, Number(serial)))
    : read(SHAPES.find(([shape]) => shape.test(words))?.[1]);
  return { monthFirst: day, dayFirst: day };
}

export const isDate = (cell: string) =>
  Object.values(meaningsOf(cell)).some(Boolean);

export function dateColumn({
  heading,
  cells,
  note,
}: WholeColumn): CellReader<string> {
  const meanings = new Map(
    [...new Set(cells)].map(cell => [cell, meaningsOf(cell)]),
  );
  const onlyAs = (order: 'dayFirst' | 'monthFirst', other: typeof order) =>
    cells.filter(
      cell => meanings.get(cell)?.[order] && !meanings.get(cell)?.[other],
    );
  const dayFirstOnly = onlyAs('dayFirst', 'monthFirst');
  const monthFirstOnly = onlyAs('monthFirst', 'dayFirst');
  const isDayFirst = dayFirstOnly.length > monthFirstOnly.length;
  const [proof] = isDayFirst ? dayFirstOnly : monthFirstOnly;
  const [first, second] = isDayFirst ? ['day', 'month'] : ['month', 'day'];
  if (
    [...meanings.values()].some(
      ({ monthFirst, dayFirst }) => monthFirst !== dayFirst,
    )
  ) {
    note(`Read ${heading} with the ${first} before the ${second}`);
  }

  return cell => {
    const { monthFirst, dayFirst } = meanings.get(cell) ?? {};
    // Slashes are month first by American custom. Dots have no such custom.
    if (!proof && monthFirst !== dayFirst && /^\d+\./.test(cell)) {
      return {
        error:
          'could have the day or the month first. Write it like 2026-05-31',
      };
    }
    const value = isDayFirst ? dayFirst : monthFirst;
    if (value) {
      return { value };
    }
    return {
      error:
        proof && (monthFirst || dayFirst)
          ? `has the ${second} first, but ${quoted(proof)} has the ${first} first. Use one order`
          : 'is not a date like 2026-05-31',
    };
  };
}
