import { readdirSync } from 'node:fs';

import { MIB } from '@sidehop/core';
import { describe, expect, it } from 'vitest';

import { startDevicePair, startReceiverWithClient } from './support/testLan';
import {
  expectDownloads,
  expectOnBothSides,
  measureDuration,
  startSlowTransfer,
  transferFiles,
} from './support/transferSteps';

describe('2. Discovery', () => {
  it('finds a receiver within 5 s', async () => {
    const { sender, receiver } = await startDevicePair();
    sender.sendCommand('startScan');
    expect(await sender.waitForEvent('deviceFound', { timeoutMs: 5000 })).toMatchObject({
      ...receiver.address,
      fingerprint: receiver.driver.fingerprint,
    });
  });

  it('finds a receiver within 5 s by multicast alone', async () => {
    const { sender, receiver } = await startDevicePair();
    await receiver.host.dropInboundTcp();
    sender.sendCommand('startScan');
    const { source } = await sender.waitForEvent('deviceFound', { timeoutMs: 5000 });
    expect(source).toBe('multicast');
  });
});

describe('3. Multicast blocked', () => {
  it('finds a receiver at the far end of the subnet, with the http source', async () => {
    const { lan, sender } = await startDevicePair({ receiver: { ip: '192.168.77.254' } });
    await lan.blockMulticast();
    sender.sendCommand('startScan');
    expect(await sender.waitForEvent('deviceFound')).toMatchObject({
      ip: '192.168.77.254',
      source: 'http',
    });
  });
});

describe('6. Successful transfer', () => {
  it('delivers three files and a directory with the SHA-256 of their sources', async () => {
    const { sender, receiver } = await startDevicePair();
    const result = await transferFiles(sender, receiver, {
      'notes.txt': 'notes',
      'photo.jpg': 3 * MIB,
      'video.mp4': 40 * MIB,
      'Trip/day 1/map.pdf': 100_000,
    });
    expectOnBothSides(result, { status: 'completed', doneCount: 4 });
    expectDownloads(sender, receiver);
  });
});

describe('9. Network drop', () => {
  it('ends both sides 15 s after the link is cut, and leaves no .part file', async () => {
    const { sender, receiver } = await startSlowTransfer();
    await sender.host.setLinkState('down');
    const endings = await Promise.all(
      [sender, receiver].map((device) => measureDuration(device.waitForEvent('transferEnded'))),
    );
    for (const { result, durationMs } of endings) {
      expect(result).toMatchObject({
        status: 'partial',
        errorCode: 'connection_lost',
        doneCount: 1,
        failedCount: 2,
      });
      expect(Math.abs(durationMs - 15_000)).toBeLessThanOrEqual(1000);
    }
    expectDownloads(sender, receiver, ['1-first.txt']);
  });
});

describe('10. Path attack', () => {
  it('answers ../x with 400 and writes nothing', async () => {
    const { client, receiver } = await startReceiverWithClient();
    expect(await client.prepareFiles([{ relativePath: '../x', size: 1 }])).toEqual({
      statusCode: 400,
      body: { error: 'invalid_path' },
    });
    expect(readdirSync(receiver.getDownloadPath())).toEqual([]);
    expect(readdirSync(receiver.getDownloadPath('..'))).not.toContain('x');
  });
});

describe('12. Offline', () => {
  it('sends a file between hosts whose only route is their subnet', async () => {
    const { sender, receiver } = await startDevicePair();
    for (const { host } of [sender, receiver]) {
      const routes = JSON.parse(await host.runCommand('ip', '-json', 'route'));
      expect(routes).toMatchObject([{ dst: '192.168.77.0/24' }]);
    }
    expectOnBothSides(await transferFiles(sender, receiver, { a: MIB }), { status: 'completed' });
  });
});
