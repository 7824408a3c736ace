import { describe, expect, it } from 'vitest';

import { createTestNetwork, startDevicePair } from '../support/testNetwork';
import { sendRequest, transferFiles } from '../support/transferSteps';

describe('the identity at launch', () => {
  it('is created once', async () => {
    const device = await createTestNetwork().startDevice();
    const { profile } = device.state;

    await device.restart();

    expect(device.state.profile).toEqual(profile);
  });

  it('keeps its private key out of the records and the state', async () => {
    const device = await createTestNetwork().startDevice();

    expect(device.secretStore.privateKeyPem).toContain('PRIVATE KEY');
    expect(JSON.stringify([...device.keyValueStore.items, device.state])).not.toContain(
      'PRIVATE KEY',
    );
  });

  it('fails start-up while the secret store is locked', async () => {
    const device = await createTestNetwork().startDevice();
    device.secretStore.isLocked = true;

    await device.restart();

    expect(device.state.startup).toEqual({
      status: 'failed',
      errorCode: 'secret_store_unavailable',
    });
  });

  it('is unchanged when start-up is retried after an unlock', async () => {
    const device = await createTestNetwork().startDevice();
    const { profile } = device.state;
    device.secretStore.isLocked = true;
    await device.restart();
    device.secretStore.isLocked = false;

    await device.engine.retryStartup();

    expect(device.state).toMatchObject({ startup: { status: 'ready' }, profile });
  });

  it.each([
    ['the key is missing', ({ secretStore }) => (secretStore.privateKeyPem = null)],
    ['the key is malformed', ({ secretStore }) => (secretStore.privateKeyPem = 'garbage')],
    ['a reinstall left only the key', ({ keyValueStore }) => keyValueStore.items.clear()],
    [
      'the key does not match the certificate',
      async ({ secretStore, adapters }) => {
        secretStore.privateKeyPem = (await adapters.cryptoProvider.generateKeyPair()).privateKeyPem;
      },
    ],
  ])('is replaced by one that can sign when %s', async (_, corruptIdentity) => {
    const { sender, receiver } = await startDevicePair();
    const { fingerprint } = sender.peer;
    await corruptIdentity(sender);

    await sender.restart();
    const request = await sendRequest(sender, receiver, { 'a.txt': 'a' });

    expect(request.trust).toEqual({ level: 'new' });
    expect(request.peer.fingerprint).not.toBe(fingerprint);
  });

  it('returns when its quarantined record is restored', async () => {
    const device = await createTestNetwork().startDevice();
    const { profile } = device.state;
    const record = device.keyValueStore.items.get('identity');
    device.keyValueStore.items.set(
      'identity',
      record.replace('"schemaVersion":1', '"schemaVersion":2'),
    );
    await device.restart();

    device.keyValueStore.items.set('identity', record);
    await device.restart();

    expect(device.state.profile).toEqual(profile);
  });
});

describe('regenerateIdentity', () => {
  it('stores a new fingerprint under the same name', async () => {
    const device = await createTestNetwork().startDevice();
    await device.engine.setDeviceName('Kitchen');
    const { fingerprint } = device.peer;

    await device.engine.regenerateIdentity();
    const { profile } = device.state;
    await device.restart();

    expect(profile.fingerprint).not.toBe(fingerprint);
    expect(device.state.profile).toEqual({ ...profile, name: 'Kitchen' });
  });

  it('keeps the previous identity when it stops between its two writes', async () => {
    const device = await createTestNetwork().startDevice();
    const { profile } = device.state;
    device.secretStore.isLocked = true;
    await expect(device.engine.regenerateIdentity()).rejects.toHaveProperty(
      'code',
      'secret_store_unavailable',
    );
    device.secretStore.isLocked = false;

    await device.restart();

    expect(device.state.profile).toEqual(profile);
  });

  it('keeps receiving, with the new certificate', async () => {
    const { sender, receiver } = await startDevicePair();

    await receiver.engine.regenerateIdentity();
    const { outgoing } = await transferFiles(sender, receiver, { 'a.txt': 'a' });

    expect(outgoing.status).toBe('completed');
  });

  it.each(['sender', 'receiver'])('is refused on the %s of an open session', async (role) => {
    const devices = await startDevicePair();
    await sendRequest(devices.sender, devices.receiver, { 'a.txt': 'a' });

    await expect(devices[role].engine.regenerateIdentity()).rejects.toHaveProperty('code', 'busy');
  });
});
