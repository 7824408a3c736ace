export interface FileMetadata {
  size: number;
  /** Integer epoch milliseconds, or `null` where the provider does not tell. */
  modifiedAt: number | null;
}

export interface SourceFile extends FileMetadata {
  uri: string;
  /** The names from the picked file or directory, inclusive, down to this file, unsanitized. */
  segments: string[];
}

export interface SourceListing {
  kind: 'file' | 'directory';
  name: string;
  files: SourceFile[];
  /** The segments of each directory that holds no listed file and no directory. */
  emptyDirectories: string[][];
  /** Symbolic links and special files inside a directory. They are neither listed nor followed. */
  linkCount: number;
  /** Entries inside a directory whose metadata or children could not be read. */
  unreadableCount: number;
}

export interface FileContent {
  bytes: Uint8Array;
  /** Read after `bytes`. */
  metadata: FileMetadata;
}

export interface SourceReader {
  /**
   * Reads the next bytes, at most `buffer.length`; an empty result is the end of the file. The
   * result is a view of `buffer` where the platform can fill one, and a new array otherwise.
   */
  read(buffer: Uint8Array): Promise<Uint8Array>;
  /** The current metadata of the file at the URI. Rejects if that file no longer exists. */
  getMetadata(): Promise<FileMetadata>;
  close(): Promise<void>;
}

/** Reads picked files in place. URIs are opaque. Failures reject with `source_unreadable`. */
export interface FileSource {
  /** Lists a picked file, or a picked directory's whole tree. A picked link lists its target. */
  listSource(uri: string): Promise<SourceListing>;
  openFile(uri: string, offset: number): Promise<SourceReader>;
  /**
   * Reads at most `size` bytes from the start of each small file, in one native call. An entry of
   * the result is `null` if that file is unreadable.
   */
  readFiles(files: { uri: string; size: number }[]): Promise<(FileContent | null)[]>;
  /**
   * The engine no longer needs the picked `uri`: ends scoped access to it, or deletes the
   * temporary copy that a picker made. Never deletes a file of the user's.
   */
  releaseSource(uri: string): Promise<void>;
}
