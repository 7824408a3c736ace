import { startComputer, startPhone } from './interop/devices';

import fs from 'node:fs';
import { join } from 'node:path';

import { isEndedStatus, MIB } from '@sidehop/core';
import { Platform } from 'react-native';

import { sidehopNative } from '../../mobile/modules/sidehop-native';
import { registerCleanup, waitUntil } from '../contracts/fixture';
import { LOOPBACK_IP } from '../contracts/nodeResources';
import { listFiles } from '../support/diskFiles';
import { getSharedPath, phoneDisk } from './native/phoneDisk';

const closeAfterTest = registerCleanup();
let phone;
let computer;

beforeEach(async () => {
  jest.restoreAllMocks();
  phone = closeAfterTest(await startPhone());
  computer = closeAfterTest(await startComputer());
});

/** Selects one file for each name, so that the names need not be legal on the sender's volume. */
async function selectFiles(sender, contentByName) {
  for (const [index, [name, content]] of Object.entries(contentByName).entries()) {
    sender.writeFile(`source-${index}`, content);
    await sender.engine.addSources([
      { uri: sender.pickSource(`source-${index}`), name, kind: 'file' },
    ]);
  }
}

async function sendSelection(sender, receiver) {
  await receiver.engine.startReceiving();
  await waitUntil(() => receiver.state.receiver.status === 'on');
  const {
    profile,
    receiver: { port },
  } = receiver.state;
  await sender.engine.sendFiles({ ...profile, ip: LOOPBACK_IP, port }, true);
  await waitUntil(() => receiver.state.incomingTransfer !== null);
  await receiver.engine.trustSender(receiver.state.incomingTransfer.id);
  const pin = await receiver.engine.acceptRequest(receiver.state.incomingTransfer.id);
  await waitUntil(() => sender.state.outgoingTransfer?.status === 'awaitingPin');
  await sender.engine.submitPin(pin);
  const getTransfers = () => [sender.state.outgoingTransfer, receiver.state.incomingTransfer];
  await waitUntil(() => getTransfers().every(({ status }) => isEndedStatus(status)));
  return getTransfers();
}

function readDownloads({ downloadPath }) {
  const readText = (path) => fs.readFileSync(join(downloadPath, path), 'utf8');
  return listFiles(downloadPath).map(readText).sort();
}

it.each([
  ['PIC_01.JPG', 'PIC_01.jpg'],
  ['Cafe\u0301.txt', 'Caf\u00e9.txt'],
  ['a:b.txt', 'a?b.txt'],
  ['.env', '_.env'],
])('the phone keeps both %s and %s', async (firstName, secondName) => {
  await selectFiles(computer, { [firstName]: 'first', [secondName]: 'second' });

  await sendSelection(computer, phone);

  expect(readDownloads(phone)).toEqual(['first', 'second']);
});

it('the phone keeps a tree of empty directories', async () => {
  fs.mkdirSync(computer.pickSource('site/tmp/a'), { recursive: true });
  await computer.engine.addSources([
    { uri: computer.pickSource('site'), name: 'site', kind: 'directory' },
  ]);

  await sendSelection(computer, phone);

  expect(fs.readdirSync(join(phone.downloadPath, 'site/tmp'))).toEqual(['a']);
});

it('a phone that fills up midway tells both sides and keeps no .part file', async () => {
  await selectFiles(computer, { 'video.mp4': new Uint8Array(8 * MIB) });
  jest.spyOn(sidehopNative, 'getFreeBytes').mockResolvedValue(null);
  phoneDisk.freeBytes = 5 * MIB;

  const transfers = await sendSelection(computer, phone);

  expect(transfers.map(({ errorCode }) => errorCode)).toEqual([
    'insufficient_storage',
    'insufficient_storage',
  ]);
  expect(listFiles(phone.downloadPath)).toEqual([]);
});

it('the phone creates its default download directory again after it was deleted', async () => {
  await selectFiles(computer, { 'notes.txt': 'abc' });
  fs.rmSync(phone.downloadPath, { recursive: true });

  await sendSelection(computer, phone);

  expect(readDownloads(phone)).toEqual(['abc']);
});

it('a file deleted on the phone after it was picked fails alone', async () => {
  await selectFiles(phone, { 'deleted.txt': 'first', 'kept.txt': 'second' });
  fs.rmSync(getSharedPath('source-0'));

  const [outgoing] = await sendSelection(phone, computer);

  expect(outgoing.status).toBe('partial');
  expect(readDownloads(computer)).toEqual(['second']);
});

if (Platform.OS === 'android') {
  it('a large file whose provider reports no size arrives whole', async () => {
    phoneDisk.unsizedPaths.add(getSharedPath('source-0'));
    await selectFiles(phone, { 'cloud.bin': new Uint8Array(3 * MIB + 1) });

    await sendSelection(phone, computer);

    expect(fs.statSync(join(computer.downloadPath, 'cloud.bin')).size).toBe(3 * MIB + 1);
  });
}

if (Platform.OS === 'ios') {
  it.each([
    { name: 'Inbox', expectedPath: 'Inbox (1)/notes.txt' },
    { name: '.Trash', expectedPath: '.Trash (1)/notes.txt' },
    { name: '\ufeff..', expectedPath: '_../notes.txt' },
  ])('a file in the directory $name arrives at $expectedPath', async ({ name, expectedPath }) => {
    computer.writeFile('source/notes.txt', 'abc');
    await computer.engine.addSources([
      { uri: computer.pickSource('source'), name, kind: 'directory' },
    ]);

    await sendSelection(computer, phone);

    expect(listFiles(phone.downloadPath)).toEqual([expectedPath]);
  });

  it('a file that is only in iCloud keeps its name', async () => {
    fs.writeFileSync(join(phone.downloadPath, '.photo.jpg.icloud'), '');
    await selectFiles(computer, { 'photo.jpg': 'abc' });

    await sendSelection(computer, phone);

    expect(listFiles(phone.downloadPath)).toEqual(['.photo.jpg.icloud', 'photo (1).jpg']);
  });
}
