import { once } from 'node:events';
import { mkdirSync, mkdtempSync, realpathSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { listFiles } from '../support/diskFiles';

export const LOOPBACK_IP = '127.0.0.1';

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, LOOPBACK_IP);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** The methods take paths relative to the directory. */
export function createTemporaryDirectory() {
  const directory = realpathSync(mkdtempSync(join(tmpdir(), 'sidehop-')));
  const getPath = (path: string) => join(directory, path);
  const createDirectory = (path: string) => mkdirSync(getPath(path), { recursive: true });
  return {
    directory,
    getPath,
    createDirectory,
    writeFile(path: string, content: Uint8Array | string, modifiedAt = Date.now()) {
      createDirectory(dirname(path));
      writeFileSync(getPath(path), content);
      utimesSync(getPath(path), new Date(), new Date(modifiedAt));
      return getPath(path);
    },
    deleteFile: (path: string) => rmSync(getPath(path)),
    listFiles: (path = '') => listFiles(getPath(path)),
    dispose: () => rmSync(directory, { recursive: true, force: true }),
  };
}
