import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { startDevicePair } from './support/testLan';
import {
  expectDownloads,
  expectOnBothSides,
  startSlowTransfer,
  transferFiles,
} from './support/transferSteps';

const INTERRUPTED = {
  status: 'partial',
  errorCode: 'connection_lost',
  doneCount: 1,
  failedCount: 2,
};

describe('a sender that is killed', () => {
  it('leaves the receiver with the finished file and no .part file', async () => {
    const { sender, receiver } = await startSlowTransfer();
    await sender.driver.killProcess();
    expect(await receiver.waitForEvent('transferEnded')).toMatchObject(INTERRUPTED);
    expectDownloads(sender, receiver, ['1-first.txt']);
  });
});

describe('a receiver that is killed', () => {
  it('deletes its own .part file at the next launch, and no other', async () => {
    const { receiver } = await startSlowTransfer();
    await receiver.driver.killProcess();
    expect(receiver.listDownloads()).toEqual(['1-first.txt', expect.stringMatching(/\.part$/)]);
    writeFileSync(receiver.getDownloadPath('sidehop-000000000000-1.part'), 'not from this device');
    await receiver.launch();
    expect(receiver.listDownloads()).toEqual(['1-first.txt', 'sidehop-000000000000-1.part']);
  });

  it('leaves the sender with the result that the disk shows', async () => {
    const { sender, receiver } = await startSlowTransfer();
    await receiver.driver.killProcess();
    await receiver.launch();
    await receiver.startReceiving();
    expect(await sender.waitForEvent('transferEnded')).toMatchObject(INTERRUPTED);
    expectDownloads(sender, receiver, ['1-first.txt']);
  });
});

describe('a receiver whose stored records are corrupt', () => {
  const CORRUPT_TEXT = '{"schemaVersion":1,"da';

  async function restartWithCorruptRecords() {
    const { sender, receiver } = await startDevicePair();
    await transferFiles(sender, receiver, { 'a.txt': 'a' });
    await receiver.driver.stopProcess();
    const directory = join(receiver.dataDirectory, 'records');
    const listPaths = () => readdirSync(directory).map((name) => join(directory, name));
    const corruptPaths = listPaths();
    for (const path of corruptPaths) writeFileSync(path, CORRUPT_TEXT);
    await receiver.launch();
    await receiver.startReceiving();
    return { sender, receiver, listPaths, corruptPaths };
  }

  it('receives again, and keeps the text of each corrupt record', async () => {
    const { sender, receiver, listPaths, corruptPaths } = await restartWithCorruptRecords();
    expectOnBothSides(await transferFiles(sender, receiver), { status: 'completed' });
    await receiver.driver.stopProcess();
    const keptPaths = listPaths().filter((path) => readFileSync(path, 'utf8') === CORRUPT_TEXT);
    expect(keptPaths).toHaveLength(corruptPaths.length);
  });
});
