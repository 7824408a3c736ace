import { describe, expect, it } from 'vitest';

import {
  ARRIVED_BYTES,
  expectDownloads,
  expectOnBothSides,
  LARGE_FILE_BYTES,
  startSlowTransfer,
  waitForTransferEnd,
} from './support/transferSteps';

describe('a network fault in the middle of a file', () => {
  it.each([
    { title: 'a reset', applyFault: (host) => host.resetConnections() },
    { title: '10 s of packet loss', applyFault: (host) => host.dropPacketsFor(10_000) },
    { title: 'a new sender address', applyFault: (host) => host.setIp('192.168.77.99') },
  ])('continues from the offset, with no new PIN, after $title', async ({ applyFault }) => {
    const { sender, receiver } = await startSlowTransfer();
    await applyFault(sender.host);
    await sender.host.limitRate(2000);
    expectOnBothSides(await waitForTransferEnd(sender, receiver), { status: 'completed' });
    expectDownloads(sender, receiver);
    expect(sender.host.countSentBytes()).toBeLessThan(LARGE_FILE_BYTES + ARRIVED_BYTES);
    expect([...sender.driver.unreadEvents, ...receiver.driver.unreadEvents]).toEqual([]);
  });

  it('stops receive mode and deletes the .part file when the receiver loses its link', async () => {
    const { sender, receiver } = await startSlowTransfer();
    await receiver.host.setLinkState('down');
    expect((await receiver.waitForEvent('receivingStopped')).stopReason).toBe('networkLost');
    expect((await receiver.waitForEvent('transferEnded')).status).toBe('partial');
    expectDownloads(sender, receiver, ['1-first.txt']);
  });
});
