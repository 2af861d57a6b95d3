import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say words as they appear. On a tablet, the alert role alone does not. */
export function useSpoken(words: string | undefined): void {
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
}
