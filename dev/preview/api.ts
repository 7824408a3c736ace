// The interface between the preview's server and its pages.

export const DEVICE_LIST_PATH = '/api/devices';

export interface DeviceSummary {
  id: string;
  label: string;
  defaultDownloadDirectory: string;
  /** `null` for a device on the real network. */
  isWifiOn: boolean | null;
}

export interface UploadResult {
  /** The server's copy of the picked file or directory. */
  uri: string;
}

export function getDevicePagePath(deviceId: string): string {
  return `/${deviceId}`;
}

export function getDeviceApiPath(
  deviceId: string,
  resource: 'endpoint' | 'file' | 'upload' | 'wifi',
  query: Record<string, string> = {},
): string {
  return `${DEVICE_LIST_PATH}/${deviceId}/${resource}?${new URLSearchParams(query).toString()}`;
}
