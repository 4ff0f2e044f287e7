import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say the words whenever they change. */
export default function useAnnouncement(
  words: string | false | null | undefined,
): void {
  useEffect(() => {
    if (words) {
      AccessibilityInfo.announceForAccessibility(words);
    }
  }, [words]);
}
