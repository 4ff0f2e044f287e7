/** Where the map should look, and from how close. */
import { FULL_PIN, LAKE_CORNERS, SMALL_PIN } from '../../constants/map';
import type { LatLon } from '../../types/geo';
import type { Viewpoint } from '../../types/map';
import type { Size } from '../../types/placement';
import { RADIANS, toPlane } from '../geometry';

const EQUATOR_METERS_PER_POINT_AT_ZOOM_0 = 78_271.5;
const NEIGHBORHOOD_ZOOM = FULL_PIN.zoom + 0.5;
const EDGE_MARGIN = 14;
/** How far the controls reach in from the top, and the legend from the bottom. */
const CONTROLS_MARGIN = 170;

export const metersPerPoint = (lat: number, zoom: number) =>
  (EQUATOR_METERS_PER_POINT_AT_ZOOM_0 * Math.cos(lat * RADIANS)) / 2 ** zoom;

/** The closest zoom at which a place stays in the map's clear middle, which is at least square. */
function zoomToReach(center: LatLon, place: LatLon, { width, height }: Size) {
  const { east, north } = toPlane(center, place);
  const halfWidth = width / 2 - EDGE_MARGIN;
  const halfHeight = Math.max(
    height / 2 - CONTROLS_MARGIN,
    Math.min(width, height) / 2 - EDGE_MARGIN,
  );
  const needed = Math.max(
    Math.abs(east) / halfWidth,
    Math.abs(north) / halfHeight,
  );
  return Math.log2(metersPerPoint(center.lat, 0) / needed);
}

const midrange = (values: number[]) =>
  (Math.min(...values) + Math.max(...values)) / 2;

function fit(places: readonly LatLon[], size: Size): Viewpoint {
  const center = {
    lat: midrange(places.map(({ lat }) => lat)),
    lon: midrange(places.map(({ lon }) => lon)),
  };
  const zooms = places.map(place => zoomToReach(center, place, size));
  return { ...center, zoom: Math.min(NEIGHBORHOOD_ZOOM, ...zooms) };
}

export const wholeLake = (size: Size) => fit(LAKE_CORNERS, size);

/** The same viewpoint while it shows any of the places, and otherwise one that shows them all. */
export function bringIntoView(
  places: readonly LatLon[],
  viewpoint: Viewpoint,
  size: Size,
): Viewpoint {
  const isInView = (place: LatLon) =>
    viewpoint.zoom <= zoomToReach(viewpoint, place, size);
  return places.length === 0 || places.some(isInView)
    ? viewpoint
    : fit(places, size);
}

export const closeAround = ({ lat, lon }: LatLon): Viewpoint => ({
  lat,
  lon,
  zoom: NEIGHBORHOOD_ZOOM,
});

export const insideCluster = ({ lat, lon }: LatLon): Viewpoint => ({
  lat,
  lon,
  zoom: SMALL_PIN.zoom + 1,
});
