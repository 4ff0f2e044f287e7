/** What goes into the placement engine, and what comes out. Lengths on screen are points. */
import type { Property } from './catalog';
import type { Attitude, Position } from './pose';

/** As much of a property as placement reads. */
export type Placeable = Pick<Property, 'id' | 'lat' | 'lon' | 'lakefront'>;

export interface Point {
  x: number;
  y: number;
}

/** A point on the horizon that keeps its id from one frame to the next. */
export interface Mark extends Point {
  id: string;
}

export interface Size {
  width: number;
  height: number;
}

/** The view that markers are placed in. */
export interface Stage extends Size {
  hfovDeg: number;
  pill: Size;
  /** The heights that the controls and any banner take. */
  controls: { top: number; bottom: number };
}

export interface Horizon {
  /** How far it lies below the middle of the view, before the roll. */
  drop: number;
  rollDeg: number;
}

/** How the phone is held. Only a level one is given markers. */
export type Posture = 'level' | 'raised' | 'lowered' | 'sideways';

/** A sighting placed on screen. */
export interface Marker<P> {
  property: P;
  distanceM: number;
  /** Only then does it have a stem. */
  inSight: boolean;
  /** Where the house meets the horizon, somewhere beneath the pill. */
  foot: Point;
  /** Counted from the lowest. */
  row: number;
  left: number;
  top: number;
  /** The rentals that its "+N" stands for. */
  folded: P[];
}

/** A site in sight that the phone may be aimed at. */
export interface Candidate<P> {
  /** The site's first property, whatever the filters. */
  id: string;
  /** Those of its properties that pass the filters. */
  matches: readonly P[];
  distanceM: number;
  /** Degrees to the right of the center line. */
  offDeg: number;
}

/** Whether the house aimed at is a rental. */
export interface Answer<P> {
  kind: 'sure' | 'maybe' | 'none' | 'unknown';
  /** The likeliest first. Only `sure` and `maybe` have any. */
  candidates: Candidate<P>[];
  /** The shortest turn to a match in sight, in degrees to the right. */
  turnDeg: number | null;
  /** How far to either side of the center line the house aimed at may be marked. */
  doubtDeg: number;
  /** When the sensors last agreed with it. */
  confirmedAt: number;
}

export interface Scene<P> {
  markers: Marker<P>[];
  /** Those in view that have lost their pills to the edge or to a neighbor. */
  squeezedOut: P[];
  /** Each match in range counts in one of these three. */
  counts: { left: number; inView: number; right: number };
  answer: Answer<P>;
  /** Where the answer's house meets the horizon. */
  ring: Mark | null;
  /** During Align: the points of land in view, and the shortest turn to one. */
  landmarks: { feet: Mark[]; turnDeg: number | null };
}

/** One refresh. Positions are where things belong `glideMs` from now. */
export interface Frame<P> extends Scene<P> {
  glideMs: number;
  horizon: Horizon;
  posture: Posture;
  position: Position | null;
  attitude: Attitude | null;
}
