export const CLUSTER_RADIUS = 50;
/** Closer in than this, every pin stands alone. */
export const CLUSTER_MAX_ZOOM = 13;
export const MAP_MOVE_MS = 600;

/** One digit's picture: its size in points, and its pixels to a point. */
export const MAP_DIGIT = { width: 8, height: 14, density: 3 } as const;
