/** What the Spotter's views are given. */
import type { SharedValue } from 'react-native-reanimated';
import type { Property } from './catalog';

export interface ShownMarker {
  property: Property;
  distance: string;
  inSight: boolean;
  /** How many rentals are folded behind it. */
  more: number;
  /** It is the one that the card names. */
  named: boolean;
  /** It has left the view, and lingers only because a finger is on it. */
  gone: boolean;
  /** The pill's corner, and the stem's foot. */
  place: SharedValue<Record<'left' | 'top' | 'x' | 'y', number>>;
}

export interface ShownMark {
  id: string;
  foot: SharedValue<Record<'x' | 'y', number>>;
}

/** Called as a finger lands on a pill or its "+N". It returns what to call as the touch ends. */
export type PressPill = (
  property: Property,
  part: 'rental' | 'more',
) => (lifted: boolean) => void;
