import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { usePlatformServices } from '../platform/context';
import type { PermissionKind, PermissionStatus } from '../platform/types';
import { useToast } from './useToast';

/** Reads the status again whenever the app returns, as it does from the system's settings. */
export function usePermission(kind: PermissionKind) {
  const { permissions } = usePlatformServices();
  const { showError } = useToast();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    function refreshStatus() {
      permissions?.getStatus(kind).then(setStatus, showError);
    }
    refreshStatus();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshStatus();
    });
    return () => subscription.remove();
  }, [permissions, kind, showError]);

  /** Resolves with `false` if the permission is denied. */
  const requestPermission = useCallback(async () => {
    const newStatus = (await permissions?.requestPermission(kind)) ?? 'granted';
    setStatus(newStatus);
    return newStatus !== 'denied';
  }, [permissions, kind]);

  const openSettings = () => void permissions?.openSystemSettings().catch(showError);

  return {
    isDenied: status === 'denied',
    isUndetermined: status === 'undetermined',
    requestPermission,
    openSettings,
  };
}
