import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import useDevices from './useDevices';

/** Has a screen reader say the words whenever they change, once they have stood for `afterMs`. */
export default function useAnnouncement(
  words: string | false | null | undefined,
  afterMs = 0,
): void {
  const { clock } = useDevices();
  useEffect(() => {
    if (words) {
      return clock.after(afterMs, () =>
        AccessibilityInfo.announceForAccessibility(words),
      );
    }
  }, [words, afterMs, clock]);
}
