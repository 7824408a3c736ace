import { useEffect, useState } from 'react';

import { useIsInert } from './InertView';

export const PRESS_LOCK_MS = 500;

/**
 * True for a moment after the calling component appears or is uncovered. A press in that time is
 * the second half of a double tap, or was aimed at the control that had this position before.
 */
export function usePressLock(): boolean {
  const isInert = useIsInert();
  const [isLocked, setIsLocked] = useState(true);

  useEffect(() => {
    if (isInert) return undefined;
    const timeout = setTimeout(() => setIsLocked(false), PRESS_LOCK_MS);
    return () => {
      clearTimeout(timeout);
      setIsLocked(true);
    };
  }, [isInert]);

  return isLocked;
}
