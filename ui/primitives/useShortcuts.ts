import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { usePlatformServices } from '../platform/context';
import { useIsInert } from './InertView';
import { useLatestRef } from './useLatestRef';

interface ShortcutHandlers {
  /** Escape, and Android's back button. */
  onClose: () => void;
  /** Enter. */
  onSubmit?: () => void;
}

/** Handles the keys only while nothing covers the calling component. */
export function useShortcuts(handlers: ShortcutHandlers): void {
  const { subscribeToKeys } = usePlatformServices();
  const isInert = useIsInert();
  const handlersRef = useLatestRef(handlers);

  useEffect(() => {
    if (isInert) return undefined;
    return subscribeToKeys?.((key) => {
      if (key === 'Escape') handlersRef.current.onClose();
      else handlersRef.current.onSubmit?.();
    });
  }, [isInert, subscribeToKeys, handlersRef]);

  useEffect(() => {
    if (isInert || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlersRef.current.onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isInert, handlersRef]);
}
