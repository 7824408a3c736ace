import { existsSync } from 'node:fs';

import { createTemporaryDirectory } from '@sidehop/test/contracts/nodeResources';
import { createFakeEngine } from '@sidehop/test/sidecar/fakeEngine';
import { expect, it, onTestFinished } from 'vitest';

import { acquireWakeLock, preventSleepDuringTransfers } from './sleepPrevention';

const setOutgoing = (status) => ({ outgoingTransfer: { status } });
const setIncoming = (status) => ({ incomingTransfer: { status } });

it.each([
  [0, 'no transfer exists', []],
  [0, 'a request awaits a decision', [setIncoming('pending')]],
  [1, 'a transfer makes progress', [setOutgoing('awaitingPin'), setOutgoing('transferring')]],
  [0, 'the transfer has ended', [setIncoming('transferring'), setIncoming('failed')]],
  [
    1,
    'one of two has ended',
    [setOutgoing('transferring'), setIncoming('locked'), setOutgoing('completed')],
  ],
])('holds %d wake locks when %s', (expectedCount, _description, stateChanges) => {
  const engine = createFakeEngine();
  let lockCount = 0;
  preventSleepDuringTransfers(engine, () => {
    lockCount++;
    return () => lockCount--;
  });

  stateChanges.forEach(engine.updateState);

  expect(lockCount).toBe(expectedCount);
});

it("releases a wake lock by closing its command's stdin", async () => {
  const { getPath, dispose } = createTemporaryDirectory();
  onTestFinished(dispose);
  const script = "process.stdin.resume().on('end', () => fs.writeFileSync(process.argv[1], ''))";
  const releaseLock = acquireWakeLock([process.execPath, '-e', script, getPath('released')]);

  releaseLock();

  await expect.poll(() => existsSync(getPath('released')), { timeout: 20_000 }).toBe(true);
});
