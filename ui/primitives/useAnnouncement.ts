import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak `sentences` whenever they change. */
export function useAnnouncement(...sentences: (string | null | undefined)[]): void {
  const message = sentences.filter(Boolean).join('. ');
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
