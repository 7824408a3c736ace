// The real sidecar with a file for a keychain and a loopback network. Its argument is a directory.

import { join } from 'node:path';

import { createFileSecretStore } from '@sidehop/dev/device/fileSecretStore';
import { runSidecar } from '@sidehop/sidecar';

import { createLoopbackAdapters } from '../device/loopbackAdapters';

const [directory, platform = 'macos'] = process.argv.slice(2);

await runSidecar({
  platform,
  defaultDeviceName: 'Desktop',
  dataDirectory: join(directory, 'data'),
  defaultDownloadDirectory: join(directory, 'downloads'),
  secretStore: createFileSecretStore(join(directory, 'data')),
  networkAdapters: createLoopbackAdapters(),
});

// Any input makes the process crash.
process.stdin.on('data', () => {
  throw new RangeError('Simulated crash');
});
