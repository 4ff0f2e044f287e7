import type { Fix } from '../../../types/sensors';

/** Satellites in open sky do better than this. Towers and Wi-Fi seldom do. */
const COARSE_M = 15;
const TIMES_BETTER = 3;

/** Whether `a` comes from a better source than `b`, and not just a better moment. */
export const outranks = (a: Fix, b: Fix) =>
  b.accuracyM >= Math.max(COARSE_M, a.accuracyM * TIMES_BETTER);
