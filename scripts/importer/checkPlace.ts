/** Whether a coordinate can be a house at the lake. */
import { isAtLake } from '../../src/services/isAtLake';
import type { Property } from '../../src/types/catalog';
import { describeFarPlace } from '../lib/farPlace';
import type { Entry } from './readRecords';
import type { Report } from './report';

const decimals = (cell: string) => /[.,](\d+)/.exec(cell)?.[1]?.length ?? 0;

export function checkPlace(
  { record, at, typed }: Entry<Property>,
  report: Report,
): void {
  const { lat, lon } = record;
  if (lat === undefined || lon === undefined) {
    return;
  }
  const place = { lat, lon };
  const where = {
    ...at('lat'),
    column: `${at('lat').column} and ${at('lon').column}`,
  };
  const shown = `${lat}, ${lon}`;
  const digits = [decimals(typed('lat')), decimals(typed('lon'))];
  if (!isAtLake(place)) {
    report.error(where, describeFarPlace(place));
  } else if (Math.max(...digits) < 4 || Math.min(...digits) < 3) {
    // One value of three decimals passes: spreadsheets drop trailing zeros.
    report.warn(
      where,
      `${shown} is too coarse to pick out a house. Give five decimals`,
    );
  }
}
