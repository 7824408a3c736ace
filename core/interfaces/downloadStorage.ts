import type { FileMetadata } from './fileSource';

export interface DownloadRoot {
  uri: string;
  /** The location as the user knows it, with `/` separators, such as `Download/Sidehop`. */
  label: string;
}

export interface PartLocation {
  directoryUri: string;
  /** Starts with the session's prefix and ends with `.part`. */
  partName: string;
}

export interface CommitOptions {
  name: string;
  /** Epoch milliseconds. Best effort: a time that the volume refuses does not fail the commit. */
  modifiedAt: number | null;
}

export type CommitResult =
  /** `name` is the real one: Android's providers choose their own suffixes. */
  { status: 'saved'; uri: string; name: string } | { status: 'nameTaken' };

export interface PartFile {
  /** Appends `chunks`. At most one call is pending at a time. */
  write(chunks: Uint8Array[]): Promise<void>;
  /**
   * Flushes, sets the modification time, renames within the directory without replacing anything,
   * and makes the rename durable. After `nameTaken` it can be called again with another name.
   */
  commit(options: CommitOptions): Promise<CommitResult>;
  /** Closes and deletes the `.part` file, also after a failed `write` or `commit`. */
  abort(): Promise<void>;
}

export interface SmallFile extends PartLocation, CommitOptions {
  chunks: Uint8Array[];
}

export type SaveResult =
  CommitResult | { status: 'failed'; errorCode: 'insufficient_storage' | 'write_failed' };

/**
 * Writes received files. URIs are opaque, and a saved file's URI stays valid across launches and
 * updates. Names arrive sanitized. Unless a method says otherwise, a failure rejects with
 * `insufficient_storage` on a full volume and `write_failed` in every other case.
 */
export interface DownloadStorage {
  /**
   * Opens the download directory, and creates it if it is missing. `downloadDir` is a picker's
   * result, or the empty string for the platform's default. Rejects with
   * `download_directory_unavailable`.
   */
  openRoot(downloadDir: string): Promise<DownloadRoot>;
  /** `null` where the provider does not tell. */
  getFreeBytes(rootUri: string): Promise<number | null>;
  /**
   * Returns the URI of the child directory `name`, which it creates if it is missing, or `null`
   * if a file or a symbolic link has that name.
   */
  ensureDirectory(parentUri: string, name: string): Promise<string | null>;
  /** Creates the `.part` file exclusively. */
  createPart(location: PartLocation): Promise<PartFile>;
  /**
   * Does `createPart`, `write` and `commit` for each file, in one native call and with overlapped
   * flushes. No `.part` file remains, whatever the results, and `chunks` stay usable.
   */
  saveFiles(files: SmallFile[]): Promise<SaveResult[]>;
  /**
   * Deletes the `<partPrefix>*.part` files at any depth below the root, following no link. Rejects
   * if the root cannot be listed.
   */
  deleteParts(rootUri: string, partPrefix: string): Promise<void>;
  /** For each list of segments below the root, the regular file there, or `null`. */
  findFiles(rootUri: string, paths: string[][]): Promise<(FileMetadata | null)[]>;
  hasFile(uri: string): Promise<boolean>;
  /** Reads at most `maxBytes` from the start of a saved file. Rejects with `file_missing`. */
  readFile(uri: string, maxBytes: number): Promise<Uint8Array>;
  /** Resolves if the file is already missing. Rejects with `delete_failed`. */
  deleteFile(uri: string): Promise<void>;
}
