import { existsSync } from 'node:fs';

import { createTemporaryDirectory } from '@sidehop/test/contracts/nodeResources';
import { createFakeEngine } from '@sidehop/test/sidecar/fakeEngine';
import { expect, it, onTestFinished } from 'vitest';

import { acquireWakeLock, preventSleepDuringTransfers } from './sleepPrevention';

const outgoing = (status) => ({ outgoingTransfer: { status } });
const incoming = (status) => ({ incomingTransfer: { status } });

it.each([
  [0, 'no transfer exists', []],
  [0, 'a request awaits a decision', [incoming('pending')]],
  [1, 'a transfer makes progress', [outgoing('awaitingPin'), outgoing('transferring')]],
  [0, 'the transfer has ended', [incoming('transferring'), incoming('failed')]],
  [
    1,
    'one of two has ended',
    [outgoing('transferring'), incoming('locked'), outgoing('completed')],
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
