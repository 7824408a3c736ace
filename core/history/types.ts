export const FILE_CATEGORIES = ['image', 'video', 'audio', 'document', 'archive', 'other'] as const;
export type FileCategory = (typeof FILE_CATEGORIES)[number];

export interface ReceivedFile {
  id: string;
  localUri: string;
  /** The name on disk, after sanitization and suffix. */
  name: string;
  /** The path on disk below the download directory, `name` included. */
  relativePath: string;
  size: number;
  category: FileCategory;
  /** Typed text, which the app displays itself. */
  isText: boolean;
  senderName: string;
  senderFingerprint: string;
  receivedAt: number;
}

export interface HistoryQuery {
  /** `null` matches every category. */
  category: FileCategory | null;
  /** Every word must occur in the path or the sender's name, ignoring case and accents. */
  searchText: string;
}
