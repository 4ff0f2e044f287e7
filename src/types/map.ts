/** The app's own interface to a map. */
import type { FeatureCollection, Point } from 'geojson';
import type { Ref } from 'react';
import type { LatLon } from './geo';
import type { MapStyle } from './settings';

interface PinFacts {
  id: string;
  color: string;
  /** How many rentals stand on this coordinate, itself included. */
  sharing: number;
}

export type Pins = FeatureCollection<Point, PinFacts>;

export interface Viewpoint extends LatLon {
  zoom: number;
}

export interface MapHandle {
  goTo(viewpoint: Viewpoint): void;
}

export interface MapViewProps {
  ref: Ref<MapHandle>;
  /** Drawn at once, over grey until the imagery has loaded. */
  pins: Pins;
  /** The imagery to load, or null to stay grey and ask for nothing. */
  imagery: MapStyle | null;
  /** Read once, when the map mounts. */
  start: Viewpoint;
  /** Never set without location permission. */
  userPlace: LatLon | null;
  onMove: (viewpoint: Viewpoint) => void;
  onPinPress: (id: string) => void;
  /** Can come many times for one cause. */
  onImageryFailure: () => void;
}
