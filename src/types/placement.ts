/** What goes into the placement engine, and what comes out. Lengths on screen are points. */
import type { LatLon } from './geo';

export interface House extends LatLon {
  id: string;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The view that markers are placed in. */
export interface Stage extends Size {
  hfovDeg: number;
  pill: Size;
  /** The top edge of each row of pills, lowest row first. */
  rowTops: number[];
  /** The top of the band that holds the edge arrows, below every row. */
  arrowsTop: number;
}

interface Sighting<H> {
  house: H;
  distanceM: number;
  /** Where the house meets the horizon. */
  spot: Point;
}

export interface Marker<H> extends Sighting<H> {
  /** Where the stem leaves the pill: its middle, except near an edge. */
  x: number;
  left: number;
  top: number;
  /** The rentals that its "+N" stands for. */
  folded: H[];
}

export interface Horizon {
  /** How far it lies below the middle of the view, before the roll. */
  drop: number;
  rollDeg: number;
}

/** Each rental in range is in one marker, one marker's fold or one edge count. */
export interface Scene<H> {
  markers: Marker<H>[];
  left: number;
  right: number;
  /** The rental nearest the center line, with or without a pill. */
  focus: Sighting<H> | null;
}

/** One refresh. Positions are where things belong `glideMs` from now. */
export interface Frame<H> extends Scene<H> {
  glideMs: number;
  horizon: Horizon;
  headingDeg: number | null;
  poorCompass: boolean;
  /** The camera points at the deck or the sky. */
  pointedAway: boolean;
  position: LatLon | null;
  gps: { accuracyM: number; weak: boolean } | null;
}
