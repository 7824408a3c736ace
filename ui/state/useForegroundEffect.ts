import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Runs the memoized `refresh` now, and whenever the user returns from another app. */
export function useForegroundEffect(refresh: () => void): void {
  useEffect(() => {
    refresh();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refresh();
    });
    return () => subscription.remove();
  }, [refresh]);
}
