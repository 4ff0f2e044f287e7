import { PREVIEW_POINT } from '../../constants/lake';
import { metersBetween } from '../../services/geometry';
import { distanceText } from '../../services/wording';
import type { LatLon } from '../../types/geo';
import useCurrentPlace from '../common/useCurrentPlace';

/** Words for how far off a place is, or null while no position is known. */
export default function useDistances(preview: boolean) {
  const position = useCurrentPlace(!preview);
  const from = (origin: LatLon, accuracyM: number, originText: string) => ({
    to: (place: LatLon) =>
      distanceText(metersBetween(origin, place), accuracyM),
    originText,
  });

  return preview
    ? from(PREVIEW_POINT, 0, `from ${PREVIEW_POINT.label} (Preview)`)
    : position && from(position, position.accuracyM, 'away');
}
