import { describe, expect, it, vi } from 'vitest';

import { createTestNetwork, startDevicePair } from '../support/testNetwork';
import { transferFiles } from '../support/transferSteps';
import storedDataV1 from './fixtures/storedDataV1.json';

const RECORD_KEYS = ['identity', 'settings', 'known-devices', 'part-journal', 'history.0'];
const [{ partPrefix }] = storedDataV1.records['part-journal'].data;
const PART_PATH = `/card/Trip/${partPrefix}0.part`;

/** A device that has not launched yet, with the data that the first release stored. */
function createDeviceWithStoredData() {
  const device = createTestNetwork().createDevice();
  device.secretStore.privateKeyPem = storedDataV1.testPrivateKeyPem;
  for (const [key, record] of Object.entries(storedDataV1.records)) {
    device.keyValueStore.items.set(key, JSON.stringify(record));
  }
  return device;
}

function listQuarantinedTexts({ keyValueStore }) {
  const items = [...keyValueStore.items].filter(([key]) => key.startsWith('quarantine.'));
  return items.map(([, text]) => text);
}

function interceptRead({ keyValueStore }, interceptedKey, readItem) {
  vi.spyOn(keyValueStore, 'getItem').mockImplementation(async (key) =>
    key === interceptedKey ? readItem() : (keyValueStore.items.get(key) ?? null),
  );
}

async function readPersistentState(device) {
  const { profile, settings, knownDevices } = device.state;
  return { profile, settings, knownDevices, receivedFiles: await device.listReceivedFiles() };
}

describe('a launch', () => {
  it('restores the profile, the settings, the saved devices and the history', async () => {
    const { sender, receiver } = await startDevicePair();
    await transferFiles(sender, receiver, { 'a.txt': 'a', 'Trip/b.jpg': 'b' });
    await receiver.engine.renameDevice(sender.peer.fingerprint, 'Laptop');
    await receiver.engine.setDeviceName('Kitchen');
    await receiver.engine.setDownloadDir('/card');
    const expectedState = await readPersistentState(receiver);

    await receiver.restart();

    expect(expectedState.receivedFiles).toHaveLength(2);
    expect(await readPersistentState(receiver)).toEqual(expectedState);
  });

  it('opens the records of schema version 1', async () => {
    const device = createDeviceWithStoredData();
    const { records, fingerprint } = storedDataV1;

    await device.launch();

    expect(await readPersistentState(device)).toMatchObject({
      profile: { name: records.identity.data.name, fingerprint },
      settings: records.settings.data,
      knownDevices: records['known-devices'].data,
      receivedFiles: records['history.0'].data.toReversed(),
    });
    expect(listQuarantinedTexts(device)).toEqual([]);
  });

  it('is ready before the history has loaded', async () => {
    const device = createDeviceWithStoredData();
    let finishRead;
    interceptRead(device, 'history.0', () => new Promise((resolve) => (finishRead = resolve)));

    await device.launch();

    expect(device.state.startup.status).toBe('ready');
    finishRead(null);
  });

  it.each(['identity', 'settings', 'known-devices', 'part-journal'])(
    'fails and changes nothing when reading %s fails',
    async (key) => {
      const device = createDeviceWithStoredData();
      const expectedItems = new Map(device.keyValueStore.items);
      interceptRead(device, key, () => Promise.reject(new Error('EIO')));

      await device.launch();

      expect(device.state.startup).toEqual({ status: 'failed', errorCode: 'persistence_failed' });
      expect(device.keyValueStore.items).toEqual(expectedItems);
    },
  );
});

describe('an unreadable record', () => {
  describe.each(RECORD_KEYS)('under %s', (key) => {
    it.each([
      ['empty', () => ''],
      ['truncated', (text) => text.slice(0, -5)],
      ['of another shape', () => '{"schemaVersion":1,"data":[{}]}'],
      ['from a newer release', (text) => text.replace('"schemaVersion":1', '"schemaVersion":999')],
    ])('is quarantined when it is %s', async (_, corruptText) => {
      const device = createDeviceWithStoredData();
      const text = corruptText(device.keyValueStore.items.get(key));
      device.keyValueStore.items.set(key, text);

      await device.launch();

      expect(device.state.startup.status).toBe('ready');
      expect(listQuarantinedTexts(device)).toEqual([text]);
    });
  });

  it('does not replace an earlier quarantined record', async () => {
    const device = await createTestNetwork().startDevice();

    for (const text of ['first', 'second']) {
      device.keyValueStore.items.set('settings', text);
      await device.restart();
    }

    expect(listQuarantinedTexts(device)).toEqual(['first', 'second']);
  });

  it('stays under its key when the quarantine cannot be written', async () => {
    const device = createDeviceWithStoredData();
    device.keyValueStore.items.set('settings', 'garbage');
    vi.spyOn(device.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    await device.launch();

    expect(device.state.startup).toEqual({ status: 'failed', errorCode: 'persistence_failed' });
    expect(device.keyValueStore.items.get('settings')).toBe('garbage');
  });
});

describe('the .part journal', () => {
  it('deletes what a crash left, and no other file', async () => {
    const device = createDeviceWithStoredData();
    device.disk.writeFile(PART_PATH, 'half');
    device.disk.writeFile('/card/movie.mkv.part', 'a download of another program');

    await device.launch();

    expect(device.disk.listFiles('/card')).toEqual(['movie.mkv.part']);
  });

  it('cleans each root once', async () => {
    const device = createDeviceWithStoredData();
    const deleteParts = vi.spyOn(device.adapters.downloadStorage, 'deleteParts');

    await device.launch();
    await device.restart();

    expect(deleteParts).toHaveBeenCalledTimes(1);
  });

  it('cleans an unavailable root at a later launch', async () => {
    const device = createDeviceWithStoredData();
    device.disk.writeFile(PART_PATH, 'half');
    vi.spyOn(device.adapters.downloadStorage, 'deleteParts').mockRejectedValueOnce(
      new Error('ENODEV'),
    );
    await device.launch();
    expect(device.state.startup.status).toBe('ready');

    await device.restart();

    expect(device.disk.listFiles('/card')).toEqual([]);
  });
});
