import type { OutputDirectory } from './outputDirectory';

export interface FileTarget {
  directory: OutputDirectory;
  /** The last segment of the path as it was sent. */
  segment: string;
  partName: string;
  modifiedAt: number | null;
}

export interface SavedFile {
  uri: string;
  name: string;
}

/** Takes the bytes of one incoming file. Either `commit` or `abort` ends it. */
export interface FileWriter {
  /** Throws if an earlier write has failed. */
  append(chunks: Uint8Array[]): void;
  /** Resolves once the file is durable under a free name. Leaves no `.part` file if it rejects. */
  commit(): Promise<SavedFile>;
  abort(): Promise<void>;
}
