import { MIB } from '@sidehop/core';
import { expect, it } from 'vitest';

import { writeTree } from './support/files';
import { startDevicePair } from './support/testLan';
import {
  expectDownloads,
  expectOnBothSides,
  obtainPin,
  sendRequest,
  waitForTransferEnd,
  waitUntil,
} from './support/transferSteps';

it('serves one of two simultaneous senders, and tells the other that it is busy', async () => {
  const { sender, receiver, startDevice } = await startDevicePair();
  const senders = [sender, await startDevice()];
  for (const device of senders) writeTree(device.sourceDirectory, { 'photo.jpg': 8 * MIB });
  for (const device of senders) sendRequest(device, receiver);

  const refusedSender = await waitUntil(() =>
    senders.find(({ driver }) => driver.unreadEvents.length > 0),
  );
  expect((await refusedSender.waitForEvent('transferEnded')).errorCode).toBe('busy');

  const servedSender = senders.find((device) => device !== refusedSender);
  receiver.sendCommand('acceptRequest');
  const { pin } = await receiver.waitForEvent('pinIssued');
  await servedSender.waitForEvent('pinRequired');
  servedSender.sendCommand('submitPin', { pin });
  expectOnBothSides(await waitForTransferEnd(servedSender, receiver), { status: 'completed' });
  expectDownloads(servedSender, receiver);
});

it('sends and receives at once', async () => {
  const { sender: left, receiver: right } = await startDevicePair();
  await left.startReceiving();
  for (const device of [left, right]) {
    writeTree(device.sourceDirectory, { 'video.mp4': 64 * MIB, 'notes.txt': 100 });
    await device.host.limitRate(500);
  }
  const leftPin = await obtainPin(left, right);
  const rightPin = await obtainPin(right, left);
  left.sendCommand('submitPin', { pin: leftPin });
  right.sendCommand('submitPin', { pin: rightPin });

  expectOnBothSides(await waitForTransferEnd(left, right), { status: 'completed' });
  expectOnBothSides(await waitForTransferEnd(right, left), { status: 'completed' });
  expectDownloads(left, right);
  expectDownloads(right, left);
});
