import { describe, expect, it } from 'vitest';

import { startDevicePair } from '../../support/testNetwork';
import {
  acceptRequest,
  enterPin,
  sendRequest,
  SOURCE_PATH,
  transferFiles,
  waitForTransferEnd,
} from '../../support/transferSteps';

const FILES = {
  'Trip/Day 1/a.jpg': 1,
  'Trip/Day 1/b.jpg': 2,
  'Trip/Day 2/c.jpg': 4,
  'Trip 2/d.jpg': 8,
  'notes.txt': 16,
};

async function showRequest() {
  const { sender, receiver } = await startDevicePair();
  const { id } = await sendRequest(sender, receiver, FILES);
  const findRow = async (name) =>
    (await receiver.listTransferRows(id, 'request')).find((row) => row.name === name);
  const deselectRow = async (name) =>
    receiver.engine.setRowSelected(id, (await findRow(name)).key, false);
  return { sender, receiver, id, findRow, deselectRow };
}

describe('the request view', () => {
  it('lists top-level files, then each directory with its total', async () => {
    const { receiver, id } = await showRequest();
    const rows = await receiver.listTransferRows(id, 'request');
    expect(rows.map(({ name, size }) => `${name} ${size}`)).toEqual([
      'notes.txt 16',
      'Trip 7',
      'Day 1 3',
      'a.jpg 1',
      'b.jpg 2',
      'Day 2 4',
      'c.jpg 4',
      'Trip 2 8',
      'd.jpg 8',
    ]);
  });

  it('takes an deselected directory out of the totals', async () => {
    const { receiver, deselectRow } = await showRequest();
    await deselectRow('Trip');
    expect(receiver.state.incomingTransfer).toMatchObject({
      fileCount: 2,
      totalBytes: 24,
      offeredFileCount: 5,
    });
  });

  it('shows a directory with an deselected file as mixed', async () => {
    const { findRow, deselectRow } = await showRequest();
    await deselectRow('a.jpg');
    expect((await findRow('Trip')).selectionStatus).toBe('mixed');
  });

  it('completes on both sides without the deselected files', async () => {
    const { sender, receiver, deselectRow } = await showRequest();
    await deselectRow('Trip');
    await enterPin(sender, await acceptRequest(receiver));
    const expected = { status: 'completed', fileCount: 2, doneCount: 2 };
    expect(await waitForTransferEnd(sender, receiver)).toMatchObject({
      outgoing: expected,
      incoming: expected,
    });
    expect(receiver.listDownloads()).toEqual(['Trip 2/d.jpg', 'notes.txt']);
  });

  it('cannot be accepted with nothing selected', async () => {
    const { receiver, deselectRow } = await showRequest();
    for (const name of ['Trip', 'Trip 2', 'notes.txt']) await deselectRow(name);
    await expect(acceptRequest(receiver)).rejects.toMatchObject({ code: 'invalid_state' });
  });
});

describe('files that the receiver already has', () => {
  async function offerExistingFiles() {
    const { sender, receiver } = await startDevicePair();
    for (const name of ['same', 'otherSize', 'otherDate'])
      sender.disk.writeFile(`${SOURCE_PATH}/d/${name}`, 'abc', 10_000);
    receiver.disk.writeFile('/downloads/d/same', 'abc', 10_000);
    receiver.disk.writeFile('/downloads/d/otherSize', 'abcd', 10_000);
    receiver.disk.writeFile('/downloads/d/otherDate', 'abc', 20_000);
    const { id } = await sendRequest(sender, receiver, { 'd/new': 'abc' });
    await receiver.waitForState(({ incomingTransfer }) => incomingTransfer.existingFileCount);
    return { receiver, id };
  }

  it('are counted by path, size and date, and not skipped by default', async () => {
    const { receiver } = await offerExistingFiles();
    expect(receiver.state.incomingTransfer).toMatchObject({
      existingFileCount: 1,
      isSkippingExisting: false,
      fileCount: 4,
    });
  });

  it('are deselected by setSkipExisting', async () => {
    const { receiver, id } = await offerExistingFiles();
    await receiver.engine.setSkipExisting(id, true);
    const rows = await receiver.listTransferRows(id, 'request');
    expect(rows.filter((row) => row.selectionStatus === 'unselected')).toMatchObject([
      { name: 'same' },
    ]);
  });
});

describe('the done view', () => {
  it('lists top-level entries, then nested files that were renamed', async () => {
    const { sender, receiver } = await startDevicePair();
    receiver.disk.writeFile('/downloads/Trip/Day 2/c.jpg', 'old');
    const { incoming } = await transferFiles(sender, receiver, FILES);
    expect(await receiver.listTransferRows(incoming.id, 'done')).toMatchObject([
      { name: 'notes.txt', savedPath: null },
      { name: 'Trip', fileCount: 3, savedPath: null },
      { name: 'Trip 2', fileCount: 1 },
      { name: 'c.jpg', savedPath: 'Trip/Day 2/c (1).jpg' },
    ]);
  });
});
