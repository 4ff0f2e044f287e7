/** What the Spotter's views are given. */
import type { SharedValue } from 'react-native-reanimated';
import type { Property } from './catalog';

export interface ShownMarker {
  property: Property;
  distance: string;
  /** How many rentals are folded behind it. */
  more: number;
  /** It is the one on the center card. */
  focused: boolean;
  place: SharedValue<Record<'x' | 'left' | 'top' | 'spotX' | 'spotY', number>>;
}

/** Called as a finger lands on a pill or its "+N". It returns what lifting the finger does. */
export type ChoosePill = (
  property: Property,
  part: 'rental' | 'more',
) => () => void;
