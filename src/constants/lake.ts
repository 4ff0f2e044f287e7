/** Facts about Deep Creek Lake, Maryland. */

/** The centroid of the water's outline. It falls on land. */
export const LAKE_CENTER = { lat: 39.49972, lon: -79.31595 } as const;

/** Beyond this distance from the center, a place is not at the lake. */
export const LAKE_AREA_RADIUS_M = 15_000;

/** Where Preview floats the user, 247 m from the nearest shore. */
export const PREVIEW_POINT = {
  lat: 39.552,
  lon: -79.355,
  label: 'McHenry cove',
} as const;

/** True heading minus magnetic heading (WMM2025, steady through 2029). */
export const DECLINATION_DEG = -9.5;
