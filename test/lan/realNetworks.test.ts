import { once } from 'node:events';

import { DEFAULT_PORT } from '@sidehop/core';
import { expect, it } from 'vitest';

import { writeTree } from './support/files';
import { createTestLan, startDevicePair } from './support/testLan';
import { expectOnBothSides, sendRequest, transferFiles } from './support/transferSteps';

it('reaches a device outside the /24 by its address, and then finds it without multicast', async () => {
  const { lan, sender, receiver } = await startDevicePair({
    sender: { ip: '10.20.0.5', prefixLength: 22 },
    receiver: { ip: '10.20.3.9', prefixLength: 22 },
  });
  await lan.blockMulticast();
  expectOnBothSides(await transferFiles(sender, receiver, { a: 'a' }), { status: 'completed' });
  sender.sendCommand('startScan');
  expect(await sender.waitForEvent('deviceFound')).toMatchObject(receiver.address);
});

it('listens on the next port when the default is taken, and announces it', async () => {
  const { startDevice } = await createTestLan();
  const [sender, receiver] = await Promise.all([startDevice(), startDevice()]);
  const script = `net.createServer().listen(${DEFAULT_PORT}, '0.0.0.0', console.log)`;
  await once(receiver.host.spawnProcess([process.execPath, '-e', script]).stdout, 'data');
  await receiver.startReceiving();
  sender.sendCommand('startScan');
  expect((await sender.waitForEvent('deviceFound')).port).toBe(DEFAULT_PORT + 1);
  expectOnBothSides(await transferFiles(sender, receiver, { a: 'a' }), { status: 'completed' });
});

it('reports within 5 s that a firewalled receiver is unreachable', async () => {
  const { sender, receiver } = await startDevicePair();
  await receiver.host.dropInboundTcp();
  writeTree(sender.sourceDirectory, { a: 'a' });
  sendRequest(sender, receiver);
  expect(await sender.waitForEvent('transferEnded', { timeoutMs: 5000 })).toMatchObject({
    status: 'failed',
    errorCode: 'unreachable',
  });
});
