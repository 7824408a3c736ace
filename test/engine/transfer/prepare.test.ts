import { describe, expect, it } from 'vitest';

import { CLIENT_SENDER } from '../../support/testClient';
import { startDevicePair } from '../../support/testNetwork';
import {
  acceptRequest,
  selectFiles,
  sendRequest,
  transferFiles,
} from '../../support/transferSteps';
import {
  createRefusal,
  delayCalls,
  openPendingSession,
  openVerifiedSession,
  startReceiverWithClient,
} from './rawSession';

const FILE = { relativePath: 'a.txt', size: 5 };

describe('POST /prepare', () => {
  it.each([
    { title: 'no entry', files: [] },
    { title: 'a negative size', files: [{ ...FILE, size: -1 }] },
    { title: 'a fractional size', files: [{ ...FILE, size: 1.5 }] },
    { title: 'a size as text', files: [{ ...FILE, size: '5' }] },
    { title: 'an unsafe total size', files: [FILE, { ...FILE, size: Number.MAX_SAFE_INTEGER }] },
    { title: 'a repeated id', files: [FILE, { ...FILE, id: '0' }] },
    { title: 'an id of 65 characters', files: [{ ...FILE, id: 'x'.repeat(65) }] },
    { title: 'text over 64 KiB', files: [{ ...FILE, size: 65_537, isText: true }] },
    { title: 'a short fp', files: [FILE], fields: { sender: { ...CLIENT_SENDER, fp: 'ab' } } },
  ])('refuses $title as invalid_request', async ({ files, fields }) => {
    const { client, receiver } = await startReceiverWithClient();
    expect(await client.prepareFiles(files, fields)).toEqual(createRefusal(400, 'invalid_request'));
    expect(receiver.state.incomingTransfer).toBeNull();
  });

  it.each(['{', 'null', '[]', ''])('refuses the body %j as invalid_request', async (body) => {
    const { client } = await startReceiverWithClient();
    expect(await client.sendRequest('POST', 'prepare', body)).toEqual(
      createRefusal(400, 'invalid_request'),
    );
  });

  it('refuses a directory outside the download directory', async () => {
    const { client } = await startReceiverWithClient();
    expect(await client.prepareFiles([], { directories: ['a/../../x'] })).toEqual(
      createRefusal(400, 'invalid_path'),
    );
  });

  it('ignores unknown fields', async () => {
    const { client } = await startReceiverWithClient();
    expect((await client.prepareFiles([{ ...FILE, colour: 'red' }], { extra: 1 })).statusCode).toBe(
      202,
    );
  });

  it('replaces the challenge when a session opens', async () => {
    const { client } = await startReceiverWithClient();
    const firstInfo = await client.sendRequest('GET', 'info');
    await client.prepareFiles([FILE]);
    expect((await client.sendRequest('GET', 'info')).body.challenge).not.toBe(
      firstInfo.body.challenge,
    );
  });

  it('refuses a second unsigned request as busy', async () => {
    const { client } = await openPendingSession();
    expect(await client.prepareFiles([FILE])).toEqual(createRefusal(409, 'busy'));
  });

  it('is not busy right after the last upload of the previous session', async () => {
    const { client, sessionId, receiver, clock } = await openVerifiedSession();
    delayCalls(clock, receiver.keyValueStore, 'setItem', 100);
    await client.uploadFile(sessionId, '0', 'hello');
    expect((await client.prepareFiles([FILE])).statusCode).toBe(202);
  });

  it('refuses a second sender as busy and keeps the first', async () => {
    const { sender, receiver, startDevice } = await startDevicePair();
    const { id } = await sendRequest(sender, receiver, { 'a.txt': 'a' });
    const secondSender = await startDevice();
    await sendRequest(secondSender, receiver, { 'b.txt': 'b' });
    expect(await secondSender.waitForOutgoing('failed')).toMatchObject({ errorCode: 'busy' });
    expect(receiver.state.incomingTransfer).toMatchObject({ id, status: 'pending' });
  });

  it('lets a verified sender replace its own unfinished session', async () => {
    const { sender, receiver } = await startDevicePair();
    await sendRequest(sender, receiver, { 'a.txt': 'a' });
    await sender.launch();
    await selectFiles(sender, { 'b.txt': 'b', 'c.txt': 'c' });
    await sender.engine.sendFiles(receiver.peer, true);
    await receiver.waitForState(({ incomingTransfer }) => incomingTransfer.fileCount === 2);
    expect(receiver.state.incomingTransfer.status).toBe('pending');
  });
});

describe('the signed sender', () => {
  it('refuses a replayed signature', async () => {
    const { sender, receiver, network, createClient } = await startDevicePair();
    await transferFiles(sender, receiver, { 'a.txt': 'a' });
    const { bodyText } = network.requestLog.find(({ endpoint }) => endpoint === 'prepare');
    expect(await createClient(receiver.peer).sendRequest('POST', 'prepare', bodyText)).toEqual(
      createRefusal(401, 'invalid_signature'),
    );
  });

  it('cannot be accepted before Trust', async () => {
    const { sender, receiver } = await startDevicePair();
    const { id } = await sendRequest(sender, receiver, { 'a.txt': 'a' });
    await expect(receiver.engine.acceptRequest(id)).rejects.toMatchObject({ code: 'not_trusted' });
  });

  it('is trusted on its second request', async () => {
    const { sender, receiver } = await startDevicePair();
    await transferFiles(sender, receiver, { 'a.txt': 'a' });
    expect((await sendRequest(sender, receiver, { 'b.txt': 'b' })).trust).toEqual({
      level: 'trusted',
    });
  });
});

describe('an unsigned sender', () => {
  it('conflicts when it claims a saved fingerprint', async () => {
    const { sender, receiver, createClient } = await startDevicePair();
    await transferFiles(sender, receiver, { 'a.txt': 'a' });
    const claim = { ...CLIENT_SENDER, fp: sender.peer.fingerprint };
    await createClient(receiver.peer).prepareFiles([FILE], { sender: claim });
    expect(receiver.state.incomingTransfer.trust).toEqual({
      level: 'unverified',
      hasConflict: true,
    });
  });

  it('is not saved when it is accepted', async () => {
    const { receiver } = await openPendingSession();
    await acceptRequest(receiver);
    expect(receiver.state.knownDevices).toEqual([]);
  });

  it('cannot be trusted', async () => {
    const { receiver } = await openPendingSession();
    await expect(
      receiver.engine.trustSender(receiver.state.incomingTransfer.id),
    ).rejects.toMatchObject({ code: 'invalid_state' });
  });
});
