import { isEndedStatus } from '@sidehop/core';
import { createRemoteEngine } from '@sidehop/sidecar/rpc-client';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';

import { createTemporaryDirectory, findFreePort } from '../contracts/nodeResources';
import { spawnStandInSidecar } from '../sidecar/spawnSidecar';
import { hostProcess } from './native/nativeHost';

configure({ asyncUtilTimeout: 30_000 });

/** `{ engine, state, port, files }` of the app under test, and of a second computer. */
export const app = {};
export const peer = {};

let RootComponent;
let peerSidecar;

async function initializeDevice(device, engine, name) {
  Object.assign(device, { engine, state: {}, port: await findFreePort() });
  engine.subscribe((changes) => Object.assign(device.state, changes));
  await engine.setPort(device.port);
  await engine.setDeviceName(name);
}

async function startApp() {
  app.files = createTemporaryDirectory();
  Object.assign(hostProcess, { directory: app.files.directory, platform: Platform.OS });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../desktop/index');
  RootComponent = registerComponent.mock.lastCall[1]();
  await initializeDevice(app, RootComponent().props.engine, 'Desk');
}

async function startPeer() {
  peer.files = createTemporaryDirectory();
  peerSidecar = await spawnStandInSidecar(peer.files.directory);
  const engine = createRemoteEngine({ getEndpoint: async () => peerSidecar.endpoint });
  await initializeDevice(peer, engine, 'Laptop');
  await engine.startReceiving();
}

async function endTransfers({ engine, state }) {
  for (const { id, status } of [state.outgoingTransfer, state.incomingTransfer].filter(Boolean)) {
    if (!isEndedStatus(status)) await engine.cancelTransfer(id);
    await engine.dismissTransfer(id);
  }
  await engine.clearSelection();
}

/** Runs the real entry point once for the calling file, and mounts its root for each test. */
export function registerDesktopApp() {
  beforeAll(async () => {
    await startPeer();
    await startApp();
    await app.engine.completeWelcome();
  });

  beforeEach(() => {
    // State arrives from another process at any time, so React must not expect it inside `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    jest.clearAllMocks();
    mountApp();
  });

  afterEach(async () => {
    await endTransfers(app);
    await endTransfers(peer);
  });

  afterAll(async () => {
    for (const device of [app, peer]) device.engine.close();
    for (const sidecar of [...hostProcess.sidecars, peerSidecar]) await sidecar.close();
    for (const device of [app, peer]) await device.files.dispose();
  });
}

export function mountApp() {
  render(<RootComponent />);
  resizeWindow(1024, 768);
}

export function resizeWindow(width, height) {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
}
