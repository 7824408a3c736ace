import { spawnStandInSidecar } from '../../sidecar/spawnSidecar';

/** The sidecars that the host has started, oldest first, and the arguments that they get. */
export const hostProcess = { directory: '', platform: '', sidecars: [] };

function isRunning({ child }) {
  return child.exitCode === null && child.signalCode === null;
}

async function startSidecar() {
  const { directory, platform, sidecars } = hostProcess;
  if (!sidecars.some(isRunning)) sidecars.push(await spawnStandInSidecar(directory, platform));
  return JSON.stringify(sidecars.at(-1).endpoint);
}

let pendingStart = Promise.resolve();

/** `SidehopHost`. It starts real sidecar processes; a test sets what the other methods return. */
export const nativeHostFake = {
  startSidecar: () => (pendingStart = pendingStart.then(startSidecar, startSidecar)),
  pickFiles: jest.fn(async () => []),
  pickDirectories: jest.fn(async () => []),
  readDraggedItems: jest.fn(async () => []),
  openFile: jest.fn(async () => true),
  revealFile: jest.fn(async () => undefined),
  shareFiles: jest.fn(async () => undefined),
  loadThumbnail: jest.fn(async () => 'data:image/png;base64,AAAA'),
  readClipboard: jest.fn(async () => ''),
  writeClipboard: jest.fn(async () => undefined),
  setExitWarning: jest.fn(),
  requestAttention: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
