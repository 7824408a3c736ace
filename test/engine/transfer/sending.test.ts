import { MIB } from '@sidehop/core';
import { describe, expect, it } from 'vitest';

import { startDevicePair } from '../../support/testNetwork';
import {
  acceptRequest,
  enterPin,
  selectFiles,
  sendRequest,
  SOURCE_PATH,
  startTransfer,
  transferFiles,
} from '../../support/transferSteps';

const ALL_ROWS = { offset: 0, limit: 100 };

describe('a transfer', () => {
  it.each([
    { title: 'an empty file between two others', files: { a: MIB, b: 0, c: MIB } },
    { title: 'an empty file alone', files: { b: 0 } },
    {
      title: 'sizes around the batch and chunk limits',
      files: { a: MIB / 4, b: MIB / 4 + 1, c: MIB - 1, d: 7, e: 3 * MIB + 1 },
    },
  ])('delivers $title', async ({ files }) => {
    const { sender, receiver } = await startDevicePair();
    const { outgoing, incoming } = await transferFiles(sender, receiver, files);
    const expected = { status: 'completed', sentBytes: outgoing.totalBytes, errorCode: null };
    expect({ outgoing, incoming }).toMatchObject({ outgoing: expected, incoming: expected });
    expect(receiver.hashFiles()).toEqual(sender.hashFiles(SOURCE_PATH));
  });

  it.each([
    {
      title: 'a tree with empty directories',
      files: { 'site/logs': null, 'site/tmp/a': null, 'site/index.html': 'x' },
    },
    { title: 'one empty directory alone', files: { empty: null } },
  ])('keeps $title', async ({ files }) => {
    const { sender, receiver } = await startDevicePair();
    const { outgoing } = await transferFiles(sender, receiver, files);
    expect(outgoing.status).toBe('completed');
    expect(receiver.disk.listDirectories('/downloads')).toEqual(
      sender.disk.listDirectories(SOURCE_PATH),
    );
  });

  it('delivers 1,000 files when one has a carriage return in its name', async () => {
    const { sender, receiver } = await startDevicePair();
    const files = Object.fromEntries(
      Array.from({ length: 999 }, (_, index) => [`d/${index}`, 'x']),
    );
    await transferFiles(sender, receiver, { ...files, 'd/Icon\r': 'x' });
    expect(receiver.listDownloads()).toEqual([...Object.keys(files), 'd/Icon_'].sort());
  });

  it('keeps the modification time', async () => {
    const { sender, receiver } = await startDevicePair();
    const modifiedAt = Date.parse('2019-06-01T10:00:00Z');
    sender.disk.writeFile('/photo.jpg', 'x', modifiedAt);
    await sender.engine.addSources([{ uri: '/photo.jpg', kind: 'file', name: 'photo.jpg' }]);
    await transferFiles(sender, receiver);
    expect(receiver.disk.getFile('/downloads/photo.jpg').modifiedAt).toBe(modifiedAt);
  });

  it('starts later uploads before the first is answered', async () => {
    const { sender, receiver, network, clock } = await startDevicePair();
    receiver.disk.pauseWrites();
    await startTransfer(sender, receiver, { a: 'a', b: 'b', c: 'c' });
    await clock.advance(100);
    expect(network.requestLog.filter(({ endpoint }) => endpoint === 'upload')).toHaveLength(3);
    expect(sender.state.outgoingTransfer.doneCount).toBe(0);
  });

  it('takes a PIN that is typed with a space', async () => {
    const { sender, receiver } = await startDevicePair();
    await sendRequest(sender, receiver, { a: 'a' });
    const pin = await acceptRequest(receiver);
    await enterPin(sender, `${pin.slice(0, 3)} ${pin.slice(3)}`);
    expect((await sender.waitForOutgoing('ended')).status).toBe('completed');
  });

  it('delivers typed text as a text record', async () => {
    const { sender, receiver } = await startDevicePair();
    await sender.engine.addText('Note.txt', 'héllo <b>🙂</b>');
    await transferFiles(sender, receiver);
    const [record] = await receiver.listReceivedFiles();
    expect(record).toMatchObject({ name: 'Note.txt', isText: true });
    expect(await receiver.engine.readReceivedText(record.id)).toBe('héllo <b>🙂</b>');
  });
});

describe('the sender', () => {
  it('writes no request to a device with another certificate', async () => {
    const { sender, receiver, network } = await startDevicePair();
    await selectFiles(sender, { a: 'a' });
    await sender.engine.sendFiles({ ...receiver.peer, fingerprint: 'ab'.repeat(32) }, true);
    expect((await sender.waitForOutgoing('failed')).errorCode).toBe('identity_mismatch');
    expect(network.requestLog).toEqual([]);
  });

  it('reports a firewalled receiver as unreachable within 5 s', async () => {
    const { sender, receiver } = await startDevicePair();
    receiver.host.isFirewalled = true;
    await selectFiles(sender, { a: 'a' });
    await sender.engine.sendFiles(receiver.peer, true);
    expect((await sender.waitForOutgoing('failed', 5000)).errorCode).toBe('unreachable');
  });

  it('learns that the request was not answered', async () => {
    const { sender, receiver } = await startDevicePair();
    await sendRequest(sender, receiver, { a: 'a' });
    expect((await sender.waitForOutgoing('declined', 121_000)).isDecisionTimeout).toBe(true);
  });

  it('uploads nothing to a receiver that skips the PIN', async () => {
    const { sender, receiver, faults, network } = await startDevicePair();
    faults.injectResponse('status', 200, {
      status: 'transferring',
      items: [{ id: '0', status: 'queued', receivedBytes: 0 }],
    });
    await sendRequest(sender, receiver, { a: 'a' });
    expect((await sender.waitForOutgoing('failed')).errorCode).toBe('invalid_response');
    expect(network.uploadedByteCount).toBe(0);
  });

  it('closes an upload connection that opens after a cancel', async () => {
    const { sender, receiver, network, clock } = await startDevicePair();
    await sendRequest(sender, receiver, { 'a.txt': 'a' });
    const pin = await acceptRequest(receiver);
    const { id } = await sender.waitForOutgoing('awaitingPin');
    // A status poll queues behind the PIN, and is unanswered when the uploads want to start.
    network.faults.stallNetwork({ durationMs: 1000 });
    const unsubscribe = sender.engine.subscribe(({ outgoingTransfer }) => {
      if (outgoingTransfer?.status === 'transferring') network.faults.stallConnection();
    });
    await clock.advanceUntilSettled(sender.engine.submitPin(pin));
    unsubscribe();
    await clock.advanceUntilSettled(sender.engine.cancelTransfer(id));
    await clock.advance(15_000);
    expect(network.links.size).toBe(0);
  });

  it('refuses a second transfer and keeps its selection', async () => {
    const { sender, receiver } = await startDevicePair();
    await sendRequest(sender, receiver, { a: 'a' });
    await selectFiles(sender, { b: 'b' });
    await expect(sender.engine.sendFiles(receiver.peer, true)).rejects.toMatchObject({
      code: 'busy',
    });
    expect(sender.state.selection.fileCount).toBe(1);
  });
});

describe('the selection', () => {
  it('sums its entries and ignores a repeated pick', async () => {
    const { sender } = await startDevicePair();
    await selectFiles(sender, { a: 3, 'd/b': 4, 'd/c': 5 });
    await selectFiles(sender, { a: 3 });
    expect(sender.state.selection).toMatchObject({ entryCount: 2, fileCount: 3, totalBytes: 12 });
  });

  it('counts the links that it leaves out', async () => {
    const { sender } = await startDevicePair();
    sender.disk.createDirectory(`${SOURCE_PATH}/d`);
    sender.disk.createLink(`${SOURCE_PATH}/d/parent`, SOURCE_PATH);
    await selectFiles(sender, { 'd/a': 1 });
    expect(sender.state.selection).toMatchObject({ fileCount: 1, linkCount: 1 });
  });

  it('shows an unreadable source as failed', async () => {
    const { sender } = await startDevicePair();
    await sender.engine.addSources([{ uri: '/missing', kind: 'file', name: 'missing' }]);
    expect((await sender.engine.getSelectionEntries(ALL_ROWS)).rows).toMatchObject([
      { status: 'failed', errorCode: 'source_unreadable' },
    ]);
  });

  it('refuses text over 64 KiB', async () => {
    const { sender } = await startDevicePair();
    await expect(sender.engine.addText('Note.txt', `${'é'.repeat(32_768)}a`)).rejects.toMatchObject(
      { code: 'request_too_large' },
    );
  });

  it('releases a source when its entry is removed', async () => {
    const { sender } = await startDevicePair();
    await selectFiles(sender, { a: 1, b: 1 });
    await sender.engine.removeSelectionEntry(
      (await sender.engine.getSelectionEntries(ALL_ROWS)).rows[0].id,
    );
    expect(sender.fileSource.releasedUris).toEqual([`${SOURCE_PATH}/a`]);
  });

  it('releases its sources when the transfer completes', async () => {
    const { sender, receiver } = await startDevicePair();
    await transferFiles(sender, receiver, { a: 1 });
    expect(sender.fileSource.releasedUris).toEqual([`${SOURCE_PATH}/a`]);
  });

  it('keeps the sources of a declined transfer until it is dismissed', async () => {
    const { sender, receiver } = await startDevicePair();
    await receiver.engine.declineRequest((await sendRequest(sender, receiver, { a: 1 })).id);
    const { id } = await sender.waitForOutgoing('declined');
    expect(sender.fileSource.releasedUris).toEqual([]);
    await sender.engine.dismissTransfer(id);
    expect(sender.fileSource.releasedUris).toEqual([`${SOURCE_PATH}/a`]);
  });
});
