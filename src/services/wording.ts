/** How facts read on screen. */
import type { Agency, Property } from '../types/catalog';
import { clamp } from './geometry';

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
/** A distance is given plainly while its error is a tenth of it, within these bounds. */
const EXACT_WITHIN_M = { near: 30, far: 100 };
const COMPASS_POINTS =
  'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

const grouped = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

function lengthText(meters: number, stepFt: number): string {
  const miles = meters / METERS_PER_MILE;
  if (miles < 0.1) {
    return `${Math.round(meters / METERS_PER_FOOT / stepFt) * stepFt} ft`;
  }
  return `${miles < 99.95 ? miles.toFixed(1) : grouped.format(Math.round(miles))} mi`;
}

/** As precise as a position that is good to `accuracyM` allows: "420 ft", "~0.3 mi", "~12 mi" or "<3 mi". */
export function distanceText(meters: number, accuracyM = 0): string {
  if (
    accuracyM <= clamp(meters / 10, EXACT_WITHIN_M.near, EXACT_WITHIN_M.far)
  ) {
    return lengthText(meters, 10);
  }
  const stepMiles = accuracyM < METERS_PER_MILE / 4 ? 0.1 : 1;
  const stepM = stepMiles * METERS_PER_MILE;
  const [sign, steps] =
    meters > Math.max(stepM, 2 * accuracyM)
      ? ['~', Math.round(meters / stepM)]
      : ['<', Math.ceil((meters + accuracyM) / stepM)];
  return `${sign}${grouped.format(steps * stepMiles)} mi`;
}

export const accuracyText = (meters: number) => `±${lengthText(meters, 1)}`;

export function headingText(deg: number): string {
  const whole = Math.round(deg) % 360;
  return `${whole}° ${COMPASS_POINTS[Math.round(whole / 22.5) % 16]}`;
}

export function offsetText(deg: number): string {
  const size = Math.abs(deg).toFixed(1);
  const sign = deg < 0 ? '−' : '+';
  return `${Number(size) === 0 ? '' : sign}${size}°`;
}

export const bedroomsText = (count: number) =>
  count === 0 ? 'Studio' : `${count} BR`;

export function countText(
  count: number,
  one: string,
  many = `${one}s`,
): string {
  return `${grouped.format(count)} ${count === 1 ? one : many}`;
}

export function dateText(isoDate: string): string {
  return new Date(isoDate).toLocaleDateString('en-US', {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
    timeZone: 'UTC',
  });
}

export const PET_POLICY_TEXT: Record<Property['petPolicy'], string> = {
  allowed: 'Pets allowed',
  notAllowed: 'No pets',
  onRequest: 'Pets on request',
  unknown: 'Pet policy not listed',
};

/** What a screen reader says for a rental. */
export function spokenRental(
  { title, bedrooms }: Property,
  agency: Agency,
  distance?: string,
  behindShore = false,
): string {
  const size = bedrooms === 0 ? 'studio' : countText(bedrooms, 'bedroom');
  const spoken = distance?.replace('~', 'about ').replace('<', 'under ');
  return [title, size, spoken, agency.name, behindShore && 'behind the shore']
    .filter(Boolean)
    .join(', ');
}
