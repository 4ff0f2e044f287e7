/** How facts read on screen. */
import type { Agency, Property } from '../types/catalog';

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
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

export const distanceText = (meters: number) => lengthText(meters, 10);

export const accuracyText = (meters: number) => `±${lengthText(meters, 1)}`;

export function headingText(deg: number): string {
  const whole = Math.round(deg) % 360;
  return `${whole}° ${COMPASS_POINTS[Math.round(whole / 22.5) % 16]}`;
}

export const offsetText = (deg: number) =>
  `${deg < 0 ? '−' : '+'}${Math.abs(deg).toFixed(1)}°`;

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
): string {
  const size = bedrooms === 0 ? 'studio' : countText(bedrooms, 'bedroom');
  return [title, size, distance, agency.name].filter(Boolean).join(', ');
}
