import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { usePlatformServices } from '../platform/context';
import type { PermissionKind } from '../platform/types';
import { useToast } from './useToast';

/** Reads the status again whenever the app returns, as it does from the system's settings. */
export function usePermission(kind: PermissionKind) {
  const { permissions } = usePlatformServices();
  const { showError } = useToast();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    function refreshStatus() {
      permissions?.getStatus(kind).then((status) => setIsDenied(status === 'denied'), showError);
    }
    refreshStatus();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshStatus();
    });
    return () => subscription.remove();
  }, [permissions, kind, showError]);

  /** Resolves with `false` if the permission is denied. */
  const requestPermission = useCallback(async () => {
    const status = await permissions?.requestPermission(kind);
    setIsDenied(status === 'denied');
    return status !== 'denied';
  }, [permissions, kind]);

  const openSettings = () => void permissions?.openSystemSettings().catch(showError);

  return { isDenied, requestPermission, openSettings };
}
