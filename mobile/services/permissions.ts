import notifee, { AuthorizationStatus, type NotificationSettings } from '@notifee/react-native';
import type { PermissionKind, Permissions, PermissionStatus } from '@sidehop/ui';
import { Linking, Platform } from 'react-native';

import { sidehopNative } from '../modules/sidehop-native';
import { hasMediaLocation, requestMediaLocation } from './mediaLocation';

interface SystemPermission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

const notifications: SystemPermission = {
  getStatus: () => notifee.getNotificationSettings().then(convertNotificationSettings),
  request: () => notifee.requestPermission().then(convertNotificationSettings),
};

const localNetwork: SystemPermission = {
  // Only the first probe prompts; any later one reads the answer.
  getStatus: async () =>
    (await sidehopNative.hasProbedLocalNetwork()) ? localNetwork.request() : 'undetermined',
  request: () => sidehopNative.probeLocalNetwork().then(convertToStatus),
};

const photos: SystemPermission = {
  getStatus: () => hasMediaLocation().then(convertToStatus),
  request: () => requestMediaLocation().then(convertToStatus),
};

export function createPhonePermissions(): Permissions {
  const required: Partial<Record<PermissionKind, SystemPermission>> =
    Platform.OS === 'ios'
      ? { notifications, localNetwork }
      : { notifications: trackRequest(notifications), photos: trackRequest(photos) };
  return {
    getStatus: async (kind) => (await required[kind]?.getStatus()) ?? 'granted',
    requestPermission: async (kind) => (await required[kind]?.request()) ?? 'granted',
    openSystemSettings: () => Linking.openSettings(),
  };
}

/** Android reports a permission that was never requested as denied. */
function trackRequest(permission: SystemPermission): SystemPermission {
  let hasRequested = false;
  return {
    async getStatus() {
      const status = await permission.getStatus();
      return status === 'denied' && !hasRequested ? 'undetermined' : status;
    },
    async request() {
      const status = await permission.request();
      hasRequested = true;
      return status;
    },
  };
}

function convertToStatus(isGranted: boolean): PermissionStatus {
  return isGranted ? 'granted' : 'denied';
}

function convertNotificationSettings(settings: NotificationSettings): PermissionStatus {
  if (settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return convertToStatus(settings.authorizationStatus !== AuthorizationStatus.DENIED);
}
