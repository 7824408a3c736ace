import type { OutputDirectory } from './outputDirectory';

export interface FileTarget {
  /** Awaited by the writer, so that creating a directory does not hold up the network. */
  directory: Promise<OutputDirectory>;
  /** The last segment of the path as it was sent. */
  segment: string;
  partName: string;
  modifiedAt: number | null;
}

export interface SavedFile {
  uri: string;
  name: string;
  /** The path on disk of its directory, below the download directory. */
  directoryPath: string;
}

/** Takes the bytes of one incoming file. Either `commit` or `abort` ends it. */
export interface FileWriter {
  /** Throws if an earlier write has failed. */
  append(chunks: Uint8Array[]): void;
  /** Resolves once the file is durable under a free name. Leaves no `.part` file if it rejects. */
  commit(): Promise<SavedFile>;
  abort(): Promise<void>;
}
