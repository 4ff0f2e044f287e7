import { PREVIEW_POINT } from '../../constants/lake';
import { isWeakFix } from '../../services/fixQuality';
import { metersBetween } from '../../services/geometry';
import { distanceText } from '../../services/wording';
import type { LatLon } from '../../types/geo';
import useDevices from '../common/useDevices';
import useCurrentPlace from '../common/useCurrentPlace';

/** Words for how far off a place is, or null while no position is known. */
export default function useDistances(preview: boolean) {
  const { clock } = useDevices();
  const fix = useCurrentPlace(!preview);
  const from = (origin: LatLon, originText: string) => ({
    to: (place: LatLon) => distanceText(metersBetween(origin, place)),
    originText,
  });

  if (preview) {
    return from(PREVIEW_POINT, `from ${PREVIEW_POINT.label} (Preview)`);
  }
  return (
    fix && from(fix, isWeakFix(fix, clock.now()) ? 'away (weak GPS)' : 'away')
  );
}
