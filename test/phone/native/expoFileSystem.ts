import fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { assertPlainBytes } from './expoModules';
import { phoneDisk } from './phoneDisk';

class FileSystemPath {
  path: string;

  constructor(uri: string) {
    this.path = fileURLToPath(uri);
  }

  validatePath() {}

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemFile extends FileSystemPath {
  get uri() {
    return pathToFileURL(this.path).href;
  }

  create({ overwrite = false } = {}) {
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(bytes: Uint8Array) {
    assertPlainBytes(bytes);
    fs.writeFileSync(this.path, bytes);
  }
}

class FileSystemDirectory extends FileSystemPath {
  get uri() {
    return pathToFileURL(join(this.path, '/')).href;
  }

  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: pathToFileURL(join(this.path, entry.name)).href,
    }));
  }
}

export function getCachePath() {
  const path = join(phoneDisk.containerPath, 'Caches');
  fs.mkdirSync(path, { recursive: true });
  return path;
}

/** The `FileSystem` native module. */
export const fakeFileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  get cacheDirectory() {
    return `${pathToFileURL(getCachePath()).href}/`;
  },
};
