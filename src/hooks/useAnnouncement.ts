import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` through the screen reader whenever it changes. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
