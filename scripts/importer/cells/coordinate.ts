/** A latitude or a longitude: decimal, scientific, or with minutes and seconds. */
import type { CellReader } from './reading';

export interface Coordinate {
  degrees: number;
  /** How finely it was given, as decimal places of a degree. */
  decimals: number;
}

const SIDES = /^([NSEW]?) ?([+-]?) ?(\d.*?) ?([NSEW]?)$/;
const DECIMAL = /^(\d+(?:\.(\d+))?(?:E([+-]?\d+))?) ?°?$/;
const MINUTES = /^(\d+)[°: -]+(\d\d?(?:\.(\d+))?) ?'?$/;
const SECONDS = /^(\d+)[°: -]+(\d\d?)[': -]+(\d\d?(?:\.(\d+))?) ?"?$/;

function readUnsigned(number: string): Coordinate | undefined {
  const decimal = DECIMAL.exec(number);
  if (decimal) {
    const [, degrees, fraction = '', exponent = 0] = decimal;
    return {
      degrees: Number(degrees),
      decimals: fraction.length - Number(exponent),
    };
  }
  const [, whole, ...rest] = SECONDS.exec(number) ?? MINUTES.exec(number) ?? [];
  const fraction = rest.pop() ?? '';
  const [minutes = 0, seconds = 0] = rest.map(Number);
  return whole && minutes < 60 && seconds < 60
    ? {
        degrees: Number(
          (Number(whole) + minutes / 60 + seconds / 3600).toFixed(7),
        ),
        decimals: fraction.length + rest.length * Math.log10(60),
      }
    : undefined;
}

const coordinate =
  (
    positive: string,
    negative: string,
    example: string,
  ): CellReader<Coordinate> =>
  cell => {
    const plain = cell
      .toUpperCase()
      .replace(/NORTH|SOUTH|EAST|WEST/, word => word.charAt(0))
      .replace(/[−–]/, '-')
      .replace(',', '.')
      .replace(/[º˚]|DEG/, '°')
      .replace(/[′’]/g, "'")
      .replace(/[″”]|''/, '"');
    const [, before = '', sign, number = '', after = ''] =
      SIDES.exec(plain) ?? [];
    const side = before + after;
    const isNegative = sign ? sign === '-' : side === negative;
    const size = readUnsigned(number);
    return size && ['', isNegative ? negative : positive].includes(side)
      ? {
          value: {
            ...size,
            degrees: isNegative ? -size.degrees : size.degrees,
          },
        }
      : { error: `is not a ${example}` };
  };

export const latitude = coordinate('N', 'S', 'latitude like 39.55012');
export const longitude = coordinate('E', 'W', 'longitude like -79.35034');
