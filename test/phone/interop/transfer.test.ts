import { hash, randomBytes } from 'node:crypto';

import { isEndedStatus, MIB } from '@sidehop/core';

import { registerCleanup, waitUntil } from '../../contracts/fixture';
import { LOOPBACK_IP } from '../../contracts/nodeResources';
import { hashFiles } from '../../support/diskFiles';
import { fakeTcpSockets } from '../native/tcpSockets';
import { startComputer, startPhone } from './devices';

const FILES = {
  // Larger than the read window, and not a multiple of the chunk size.
  'Trip/video.mp4': randomBytes(9 * MIB + 1),
  'Trip/empty.txt': randomBytes(0),
  'Trip/año 🙂/Track #3 [100%].mp3': randomBytes(70_000),
  ...Object.fromEntries(
    Array.from({ length: 200 }, (_, index) => [`Trip/notes/${index}.txt`, randomBytes(index)]),
  ),
};
const EXPECTED_HASHES = Object.fromEntries(
  Object.entries(FILES).map(([path, content]) => [path, hash('sha256', content)]),
);

const closeAfterTest = registerCleanup();
const devices = {};

beforeEach(async () => {
  jest.restoreAllMocks();
  devices.phone = closeAfterTest(await startPhone());
  devices.computer = closeAfterTest(await startComputer());
});

async function sendRequest(sender, receiver, peerOverrides = {}) {
  for (const [path, content] of Object.entries(FILES)) sender.writeFile(path, content);
  const source = { uri: sender.pickSource('Trip'), name: 'Trip', kind: 'directory' };
  await sender.engine.addSources([source]);
  await receiver.engine.startReceiving();
  await waitUntil(() => receiver.state.receiver.status === 'on');
  const address = { ip: LOOPBACK_IP, port: receiver.state.receiver.port };
  await sender.engine.sendFiles({ ...receiver.state.profile, ...address, ...peerOverrides }, true);
}

async function acceptRequest(sender, receiver) {
  await waitUntil(() => receiver.state.incomingTransfer !== null);
  const { id } = receiver.state.incomingTransfer;
  await receiver.engine.trustSender(id);
  const pin = await receiver.engine.acceptRequest(id);
  await waitUntil(() => sender.state.outgoingTransfer?.status === 'awaitingPin');
  await sender.engine.submitPin(pin);
}

async function waitForEnd({ state }, transferKey) {
  await waitUntil(() => state[transferKey] !== null && isEndedStatus(state[transferKey].status));
  return state[transferKey];
}

describe.each([
  ['phone', 'computer'],
  ['computer', 'phone'],
])('from the %s to the %s over TLS', (senderName, receiverName) => {
  it('a directory arrives intact', async () => {
    const { [senderName]: sender, [receiverName]: receiver } = devices;

    await sendRequest(sender, receiver);
    await acceptRequest(sender, receiver);

    expect(await waitForEnd(sender, 'outgoingTransfer')).toMatchObject({ status: 'completed' });
    expect(await waitForEnd(receiver, 'incomingTransfer')).toMatchObject({ status: 'completed' });
    expect(hashFiles(receiver.downloadPath)).toEqual(EXPECTED_HASHES);
  });

  it("the receiver verifies the sender's signature", async () => {
    const { [senderName]: sender, [receiverName]: receiver } = devices;

    await sendRequest(sender, receiver);

    await waitUntil(() => receiver.state.incomingTransfer !== null);
    expect(receiver.state.incomingTransfer).toMatchObject({
      peer: { fingerprint: sender.state.profile.fingerprint },
      trust: { level: 'new' },
    });
  });
});

it('the phone refuses a wrong certificate before it writes a byte', async () => {
  const nativeWrite = jest.spyOn(fakeTcpSockets, 'write');

  await sendRequest(devices.phone, devices.computer, { fingerprint: 'ab'.repeat(32) });

  expect(await waitForEnd(devices.phone, 'outgoingTransfer')).toMatchObject({
    status: 'failed',
    errorCode: 'identity_mismatch',
  });
  expect(nativeWrite).not.toHaveBeenCalled();
});
