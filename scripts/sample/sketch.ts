/** A freehand sketch of the lake: center lines, in meters from its center, with half-widths. */
import { between, gap, type EastNorth } from '../../src/services/geometry';

type Station = [east: number, north: number, halfWidth: number];

// prettier-ignore
const CHANNEL: Station[] = [
  [-3350, 5900, 320], [-3390, 5500, 220], [-3430, 5050, 210], [-3290, 4650, 210], [-2950, 4300, 160],
  [-2750, 4000, 190], [-2750, 3550, 120], [-2700, 3150, 170], [-2100, 3020, 230], [-1500, 2850, 280],
  [-900, 2350, 350], [-300, 1800, 420], [0, 1150, 540], [600, 500, 170], [1150, -100, 420],
  [1300, -900, 330], [1650, -1650, 420], [2100, -2300, 350], [1850, -3150, 400], [1350, -3750, 220],
  [1150, -4400, 250], [1050, -4950, 200], [600, -5350, 130], [380, -5680, 50],
];

// prettier-ignore
const ARMS: Station[][] = [
  [[-3520, 6050, 130], [-3500, 6400, 80], [-3720, 6600, 50]],
  [[-3180, 6000, 150], [-3290, 6500, 45]],
  [[-2700, 3150, 150], [-3350, 2850, 170], [-3400, 2100, 290], [-3800, 1250, 300], [-4900, 650, 280],
    [-5000, 1500, 200], [-5500, 1950, 240], [-6350, 1200, 210]],
  [[-4700, 600, 140], [-4680, -150, 60]],
  [[-550, 2400, 200], [-280, 3200, 100], [-300, 3900, 90], [-50, 4150, 30]],
  [[300, 1150, 300], [1350, 1200, 100], [2450, 1850, 35]],
  [[-100, 700, 250], [-780, 350, 70]],
  [[1400, -600, 160], [2650, -330, 120], [3700, -150, 100], [4050, 350, 100], [4450, 220, 90], [5000, 650, 50]],
  [[2650, -300, 90], [2680, 480, 250], [3300, 550, 80], [3480, 950, 35]],
  [[1100, -900, 180], [50, -1100, 190], [-480, -1720, 45]],
  [[1900, -2450, 170], [1050, -2520, 150]],
  [[2200, -2400, 200], [3100, -2650, 330], [3250, -3300, 400], [3250, -4000, 70]],
  [[3050, -2400, 110], [3300, -1620, 70]],
  [[3400, -3150, 260], [4150, -2550, 220], [4900, -2150, 170], [5650, -2050, 45]],
  [[1100, -4050, 130], [300, -3700, 110], [50, -3420, 70], [-450, -3350, 35]],
];

const CIRCLE_SPACING_M = 25;

export interface Circle extends EastNorth {
  radius: number;
}

function circlesAlong(line: Station[]): Circle[] {
  return line
    .map(([east, north, radius]) => ({ east, north, radius }))
    .flatMap((to, index, circles) => {
      const from = circles[index - 1] ?? to;
      const length = Math.ceil(gap(from, to) / CIRCLE_SPACING_M);
      return Array.from({ length }, (_, step) => ({
        ...between(from, to, step / length),
        radius: from.radius + ((to.radius - from.radius) * step) / length,
      }));
    });
}

/** The sketched water is all of these circles together. */
export const SKETCH = [CHANNEL, ...ARMS].flatMap(circlesAlong);
