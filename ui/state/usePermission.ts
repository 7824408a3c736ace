import { useCallback, useState } from 'react';

import { usePlatformServices } from '../platform/context';
import type { PermissionKind, PermissionStatus } from '../platform/types';
import { useForegroundEffect } from './useForegroundEffect';
import { useToast } from './useToast';

/** The returned function prompts at most once. Transfers work whatever its outcome. */
export function useRequestNotifications(): () => void {
  const { permissions } = usePlatformServices();

  async function requestNotifications() {
    if ((await permissions?.getStatus('notifications')) === 'undetermined') {
      await permissions?.requestPermission('notifications');
    }
  }

  return () => void requestNotifications().catch(() => undefined);
}

/** Reads the status again whenever the app returns, as it does from the system's settings. */
export function usePermission(kind: PermissionKind) {
  const { permissions } = usePlatformServices();
  const { showError } = useToast();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const refreshStatus = useCallback(() => {
    permissions?.getStatus(kind).then(setStatus, showError);
  }, [permissions, kind, showError]);
  useForegroundEffect(refreshStatus);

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
