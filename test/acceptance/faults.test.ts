// The five faults that the in-memory network simulates, as two engines experience them.

import { MIB } from '@sidehop/core';
import { expect, it } from 'vitest';

import { startDevicePair } from '../support/testNetwork';
import {
  acceptRequest,
  enterPin,
  sendRequest,
  SOURCE_PATH,
  transferFiles,
} from '../support/transferSteps';

const FILES = { 'first.bin': 2 * MIB, 'second.bin': 40 * MIB };
const INSIDE_SECOND_FILE = { afterBytes: 20 * MIB };

it('keeps only the finished file after a 15 s stall', async () => {
  const { sender, receiver, faults } = await startDevicePair();
  faults.stallNetwork(INSIDE_SECOND_FILE);

  const transfers = await transferFiles(sender, receiver, FILES);

  const expected = {
    status: 'partial',
    doneCount: 1,
    failedCount: 1,
    errorCode: 'connection_lost',
  };
  expect(transfers).toMatchObject({ outgoing: expected, incoming: expected });
  expect(receiver.listDownloads()).toEqual(['first.bin']);
});

it('uploads nothing after a refused PIN, and asks again', async () => {
  const { sender, receiver, faults, network } = await startDevicePair();
  await sendRequest(sender, receiver, FILES);
  const pin = await acceptRequest(receiver);
  faults.refusePin();

  await expect(enterPin(sender, pin)).rejects.toMatchObject({ code: 'wrong_pin' });

  expect(sender.state.outgoingTransfer).toMatchObject({
    status: 'awaitingPin',
    remainingAttemptCount: 4,
  });
  expect(network.uploadedByteCount).toBe(0);
});

it('ends a declined request without an upload', async () => {
  const { sender, receiver, faults, network } = await startDevicePair();
  faults.declineRequest();

  await sendRequest(sender, receiver, FILES);

  expect((await sender.waitForOutgoing('ended')).status).toBe('declined');
  expect(network.uploadedByteCount).toBe(0);
});

it('continues from an offset after a dropped connection', async () => {
  const { sender, receiver, faults, network } = await startDevicePair();
  faults.dropConnection(INSIDE_SECOND_FILE);

  const { outgoing } = await transferFiles(sender, receiver, FILES);

  const lastUpload = network.requestLog.findLast(({ endpoint }) => endpoint === 'upload');
  expect(Number(lastUpload.query.offset)).toBeGreaterThan(0);
  expect(outgoing.status).toBe('completed');
  expect(receiver.hashFiles()).toEqual(sender.hashFiles(SOURCE_PATH));
});

it('reports a full disk on both sides, and leaves no .part file', async () => {
  const { sender, receiver, faults } = await startDevicePair();
  faults.fillDisk(receiver.disk, INSIDE_SECOND_FILE);

  const transfers = await transferFiles(sender, receiver, FILES);

  const expected = { status: 'partial', errorCode: 'insufficient_storage' };
  expect(transfers).toMatchObject({ outgoing: expected, incoming: expected });
  expect(receiver.listDownloads()).toEqual(['first.bin']);
});
