export interface Settings {
  /** A picker's opaque result, or the empty string for the platform's default. */
  downloadDir: string;
  scanSeconds: number;
  port: number;
  hasCompletedWelcome: boolean;
}

export type DownloadDirectoryState =
  { status: 'available'; label: string; freeBytes: number | null } | { status: 'unavailable' };
