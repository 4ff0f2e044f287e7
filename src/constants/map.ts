/** Opposite corners of a box around the water. */
export const LAKE_CORNERS = [
  { lat: 39.448, lon: -79.393 },
  { lat: 39.56, lon: -79.249 },
] as const;

export const MAP_MOVE_MS = 600;
/** Imagery that has not come in this long counts as failed, though it may still arrive. */
export const IMAGERY_TIMEOUT_MS = 15_000;

export const CLUSTER_RADIUS = 40;
/** Pins cluster only when the lake is too small to tell them apart. Every phone opens closer in. */
export const CLUSTER_MAX_ZOOM = 9;

/** A pin grows between these, from a dot on the shoreline to its full radius in points. */
export const SMALL_PIN = { zoom: CLUSTER_MAX_ZOOM + 1, radius: 2.5 } as const;
/** From this zoom on, several rentals on one coordinate show their count. */
export const FULL_PIN = { zoom: 14, radius: 8 } as const;
/** The pale outline around a pin or a count, at its widest. */
export const PIN_OUTLINE = 2;

/** One digit's picture: its size in points, and its pixels to a point. */
export const MAP_DIGIT = { width: 8, height: 14, density: 3 } as const;
