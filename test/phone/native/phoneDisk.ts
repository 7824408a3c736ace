import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, relative } from 'node:path';

const temporaryDirectory = fs.mkdtempSync(join(tmpdir(), 'sidehop-phone-'));
afterAll(() => fs.rmSync(temporaryDirectory, { recursive: true, force: true }));

function createDisk() {
  return {
    /** The app's own directory. */
    containerPath: fs.mkdtempSync(join(temporaryDirectory, 'container-')),
    /** The user's files, which the app reaches only through a picker or MediaStore. */
    sharedPath: fs.mkdtempSync(join(temporaryDirectory, 'shared-')),
    freeBytes: 2 ** 40,
    /** Android's grants and iOS's scoped access, which end when the app exits. */
    grantedPaths: new Set<string>(),
    persistedPaths: new Set<string>(),
    /** Android files whose provider reports no size. */
    unsizedPaths: new Set<string>(),
    /** What an Android provider reports from a database row that is older than its file. */
    outdatedSizeByPath: new Map<string, number>(),
    unreadablePaths: new Set<string>(),
  };
}

export const phoneDisk = createDisk();

export function resetPhoneDisk() {
  Object.assign(phoneDisk, createDisk());
}

/** Ends the temporary grants and moves the container, as an update on iOS does. */
export function updateApp() {
  phoneDisk.grantedPaths.clear();
  const containerPath = `${phoneDisk.containerPath}-moved`;
  fs.renameSync(phoneDisk.containerPath, containerPath);
  phoneDisk.containerPath = containerPath;
}

export function assertAccessible(path: string) {
  const { containerPath, grantedPaths, persistedPaths } = phoneDisk;
  const rootPaths = [containerPath, ...grantedPaths, ...persistedPaths];
  if (!rootPaths.some((rootPath) => join(path, '/').startsWith(join(rootPath, '/')))) {
    throw new Error(`No grant covers ${path}`);
  }
  return path;
}

export function getSharedPath(relativePath: string) {
  return join(phoneDisk.sharedPath, relativePath);
}

export function createSharedDirectory(relativePath: string) {
  const path = getSharedPath(relativePath);
  fs.mkdirSync(path, { recursive: true });
  return path;
}

export function writeSharedFile(relativePath: string, content, modifiedAt = Date.now()) {
  const path = getSharedPath(relativePath);
  fs.mkdirSync(dirname(path), { recursive: true });
  fs.writeFileSync(path, content);
  fs.utimesSync(path, modifiedAt / 1000, modifiedAt / 1000);
  return path;
}

export function getRelativePath(directoryPath: string, path: string) {
  return relative(directoryPath, path).replaceAll('\\', '/');
}
