import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsInert } from './InertView';

/** Has a screen reader speak `sentences` whenever they change, unless the caller is covered. */
export function useAnnouncement(...sentences: (string | null | undefined)[]): void {
  const message = useIsInert() ? '' : sentences.filter(Boolean).join('. ');
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
