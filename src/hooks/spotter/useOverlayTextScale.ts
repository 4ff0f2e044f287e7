import { useWindowDimensions } from 'react-native';
import { clamp } from '../../services/geometry';
import { OVERLAY_TEXT_SCALE } from '../../theme';

/** How much room overlay text needs at the user's text size, as a multiple of the default. */
export default function useOverlayTextScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, OVERLAY_TEXT_SCALE);
}
