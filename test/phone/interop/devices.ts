import { setInterfaces } from '../native/fileFakes';
import '../native/networkFakes';

import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { type Engine, INITIAL_ENGINE_STATE } from '@sidehop/core';
import { createEngine } from '@sidehop/core/engine';
import { createRemoteEngine } from '@sidehop/sidecar/rpc-client';
import { Platform } from 'react-native';
import { WebSocket } from 'ws';

import { createPhoneAdapters } from '../../../mobile/adapters/phoneAdapters';
import { waitUntil } from '../../contracts/fixture';
import { createTemporaryDirectory, findFreePort } from '../../contracts/nodeResources';
import { getSharedPath, phoneDisk, resetPhoneDisk, writeSharedFile } from '../native/phoneDisk';
import { grantAccess } from '../native/platformFiles';

globalThis.WebSocket = WebSocket;

async function prepareEngine(engine: Engine) {
  const state = { ...INITIAL_ENGINE_STATE };
  engine.subscribe((changes) => Object.assign(state, changes));
  await waitUntil(() => state.startup.status === 'ready');
  await engine.setPort(await findFreePort());
  return { engine, state };
}

export async function startPhone() {
  resetPhoneDisk();
  setInterfaces([{ name: 'wlan0', ip: '192.168.1.10', prefixLength: 24, kind: 'wifi' }]);
  const engine = createEngine(createPhoneAdapters());
  return {
    ...(await prepareEngine(engine)),
    writeFile: writeSharedFile,
    pickSource: (path: string) => grantAccess(getSharedPath(path)),
    downloadPath: Platform.select({
      android: getSharedPath('Download/Sidehop'),
      ios: join(phoneDisk.containerPath, 'Documents'),
    }),
    close: () => engine.shutDown(),
  };
}

export async function startComputer() {
  const { directory, getPath, writeFile, dispose } = createTemporaryDirectory();
  const child = fork(require.resolve('./computerProcess'), [directory], {
    execArgv: ['--import', 'tsx'],
  });
  const [endpoint] = await once(child, 'message');
  const engine = createRemoteEngine({ getEndpoint: async () => endpoint });
  return {
    ...(await prepareEngine(engine)),
    writeFile,
    pickSource: getPath,
    downloadPath: getPath('downloads'),
    async close() {
      engine.close();
      child.disconnect();
      await once(child, 'exit');
      dispose();
    },
  };
}
