import { describe, expect, it, vi } from 'vitest';

import { startDevicePair } from '../support/testNetwork';
import { transferFiles } from '../support/transferSteps';

/** The receiver has received `a.jpg`, then `b.txt`. */
async function startPairWithHistory() {
  const devices = await startDevicePair();
  const { sender, receiver } = devices;
  await transferFiles(sender, receiver, { 'a.jpg': 'a', 'b.txt': 'año 🙂' });
  const [textId, imageId] = (await receiver.listReceivedFiles()).map(({ id }) => id);
  return { ...devices, textId, imageId };
}

/** The receiver has loaded `c.zip` and `d.zip`, and reads the older page after `resumeLoading`. */
async function startPairWithLoadingHistory() {
  const { sender, receiver } = await startPairWithHistory();
  await receiver.restart();
  await receiver.engine.startReceiving();
  await transferFiles(sender, receiver, { 'c.zip': 'c', 'd.zip': 'd' });
  let resumeLoading;
  const resumption = new Promise((resolve) => (resumeLoading = resolve));
  vi.spyOn(receiver.keyValueStore, 'getItem').mockImplementation(async (key) => {
    if (key === 'history.0') await resumption;
    return receiver.keyValueStore.items.get(key) ?? null;
  });
  await receiver.restart();
  const queryFirstRow = (category) =>
    receiver.engine.queryReceivedFiles({ category, searchText: '' }, { offset: 0, limit: 1 });
  return { queryFirstRow, resumeLoading };
}

async function listNames(device, query) {
  return (await device.listReceivedFiles(query)).map(({ name }) => name);
}

describe('the history', () => {
  it('lists the newest file first, also after the system time went back', async () => {
    const { sender, receiver, clock } = await startPairWithHistory();
    clock.shiftSystemTime(-3_600_000);

    await transferFiles(sender, receiver, { 'c.zip': 'c' });

    expect(await listNames(receiver)).toEqual(['c.zip', 'b.txt', 'a.jpg']);
  });

  it('returns a range with the total count', async () => {
    const { receiver } = await startPairWithHistory();
    const query = { category: null, searchText: '' };

    const page = await receiver.engine.queryReceivedFiles(query, { offset: 1, limit: 5 });

    expect(page).toMatchObject({ rows: [{ name: 'a.jpg' }], totalCount: 2 });
  });

  it.each([
    [{ category: 'image' }, ['a.jpg']],
    [{ searchText: 'sender TXT' }, ['b.txt']],
  ])('answers the query %j', async (query, expectedNames) => {
    const { receiver } = await startPairWithHistory();

    expect(await listNames(receiver, query)).toEqual(expectedNames);
  });

  it('increases its revision before a change settles', async () => {
    const { receiver, imageId } = await startPairWithHistory();
    const { historyRevision } = receiver.state;

    await receiver.engine.removeReceivedFiles([imageId]);

    expect(receiver.state.historyRevision).toBeGreaterThan(historyRevision);
  });

  it('keeps the file of a removed record', async () => {
    const { receiver, imageId } = await startPairWithHistory();

    await receiver.engine.removeReceivedFiles([imageId]);
    await receiver.restart();

    expect(await listNames(receiver)).toEqual(['b.txt']);
    expect(receiver.listDownloads()).toEqual(['a.jpg', 'b.txt']);
  });

  it('deletes a file with its record', async () => {
    const { receiver, imageId } = await startPairWithHistory();

    await receiver.engine.deleteReceivedFiles([imageId]);

    expect(await listNames(receiver)).toEqual(['b.txt']);
    expect(receiver.listDownloads()).toEqual(['b.txt']);
  });

  it('keeps the record of an undeletable file, and deletes the others', async () => {
    const { receiver, imageId, textId } = await startPairWithHistory();
    receiver.disk.denyAccess('/downloads/a.jpg');

    const result = receiver.engine.deleteReceivedFiles([imageId, textId]);

    await expect(result).rejects.toHaveProperty('code', 'delete_failed');
    expect(await listNames(receiver)).toEqual(['a.jpg']);
  });

  it('finds the files that were deleted outside the app', async () => {
    const { receiver, imageId, textId } = await startPairWithHistory();
    receiver.disk.deleteEntry('/downloads/a.jpg');

    expect(await receiver.engine.findMissingFiles([imageId, textId])).toEqual([imageId]);
  });

  it("does not delete a newer file that took a missing file's name", async () => {
    const { sender, receiver, imageId } = await startPairWithHistory();
    receiver.disk.deleteEntry('/downloads/a.jpg');
    await transferFiles(sender, receiver, { 'a.jpg': 'newer' });

    await receiver.engine.deleteReceivedFiles([imageId]);

    expect(receiver.disk.readText('/downloads/a.jpg')).toBe('newer');
  });

  it('reads a received text', async () => {
    const { receiver, textId } = await startPairWithHistory();

    expect(await receiver.engine.readReceivedText(textId)).toBe('año 🙂');
  });

  it('rejects reading a text whose file is missing', async () => {
    const { receiver, textId } = await startPairWithHistory();
    receiver.disk.deleteEntry('/downloads/b.txt');

    await expect(receiver.engine.readReceivedText(textId)).rejects.toHaveProperty(
      'code',
      'file_missing',
    );
  });
});

describe('a history that is still loading', () => {
  it('returns the newest file before the older pages', async () => {
    const { queryFirstRow, resumeLoading } = await startPairWithLoadingHistory();

    const page = await queryFirstRow(null);
    resumeLoading();

    expect(page.rows).toMatchObject([{ name: 'd.zip' }]);
  });

  it('waits for a match in an older page', async () => {
    const { queryFirstRow, resumeLoading } = await startPairWithLoadingHistory();

    const pendingPage = queryFirstRow('image');
    resumeLoading();

    expect((await pendingPage).rows).toMatchObject([{ name: 'a.jpg' }]);
  });
});
