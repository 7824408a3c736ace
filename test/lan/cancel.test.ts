import { describe, expect, it } from 'vitest';

import { createWrongPin } from '../support/transferSteps';
import { writeTree } from './support/files';
import { startDevicePair } from './support/testLan';
import {
  expectDownloads,
  expectOnBothSides,
  obtainPin,
  sendRequest,
  startSlowTransfer,
  waitForTransferEnd,
} from './support/transferSteps';

async function leavePending(sender, receiver) {
  sendRequest(sender, receiver);
  await receiver.waitForEvent('requestReceived');
}

async function startLockout(sender, receiver) {
  const pin = createWrongPin(await obtainPin(sender, receiver));
  for (let index = 0; index < 5; index += 1) sender.sendCommand('submitPin', { pin });
  await sender.waitForEvent('commandFailed', { isMatch: (event) => event.errorCode === 'locked' });
}

describe.each(['sender', 'receiver'])('a cancel by the %s', (side) => {
  it.each([
    ['pending', leavePending],
    ['awaitingPin', obtainPin],
    ['locked', startLockout],
  ])('ends both sides of a session that is %s', async (_status, reachStatus) => {
    const setup = await startDevicePair();
    const { sender, receiver } = setup;
    writeTree(sender.sourceDirectory, { 'a.txt': 'a' });
    await reachStatus(sender, receiver);
    setup[side].sendCommand('cancelTransfer');
    expectOnBothSides(await waitForTransferEnd(sender, receiver), {
      status: 'cancelled',
      cancelledCount: 1,
    });
    expect(receiver.listDownloads()).toEqual([]);
  });

  it('keeps the finished file and deletes the .part file', async () => {
    const setup = await startSlowTransfer();
    const { sender, receiver } = setup;
    setup[side].sendCommand('cancelTransfer');
    expectOnBothSides(await waitForTransferEnd(sender, receiver), {
      status: 'cancelled',
      doneCount: 1,
      cancelledCount: 2,
    });
    expectDownloads(sender, receiver, ['1-first.txt']);
  });
});
