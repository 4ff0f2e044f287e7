/** The app's own interface to a map. */
import type { Feature, FeatureCollection, Point } from 'geojson';
import type { Ref } from 'react';
import type { LatLon } from './geo';
import type { MapStyle } from './settings';

interface PinFacts {
  id: string;
  color: string;
  /** How many rentals stand on this coordinate, itself included. */
  sharing: number;
}

export type Points = FeatureCollection<Point>;
export type Pins = FeatureCollection<Point, PinFacts>;

export interface Viewpoint extends LatLon {
  zoom: number;
}

export interface MapHandle {
  goTo(viewpoint: Viewpoint): void;
}

export interface MapTap extends LatLon {
  /** The pins and clusters within a finger's reach, topmost first. */
  features: readonly Feature[];
}

export interface MapViewProps {
  ref: Ref<MapHandle>;
  /** Drawn at once, over grey until the imagery has loaded. */
  pins: Pins;
  /** The pin whose sheet is open, if any. */
  selection: Pins;
  /** The user's position, if it is known. */
  puck: Points;
  imagery: MapStyle;
  /** When it changes, imagery that has not loaded is asked for again. */
  attempt: number;
  /** Read once, when the map mounts. */
  start: Viewpoint;
  onMove: (viewpoint: Viewpoint) => void;
  onTap: (tap: MapTap) => void;
  /** Some imagery failed or hung. Whatever has loaded stays. It can come many times for one cause. */
  onImageryFailure: () => void;
}
