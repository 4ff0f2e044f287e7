/** The Spotter's rules. */

export const RANGE_M = 3000;
export const MAX_MARKERS = 25;

/** No second holds more than 15 refreshes, even when one comes a frame late. */
export const REFRESH_MS = 68;

/** The field of view while no camera picture shows. */
export const PLAIN_HFOV_DEG = 60;

export const POOR_COMPASS_DEG = 25;
export const WEAK_FIX_AGE_MS = 30_000;
export const WEAK_FIX_ACCURACY_M = 100;
