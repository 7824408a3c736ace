import { z } from 'zod';

import type { KeyPair } from '../interfaces/cryptoProvider';
import type { EngineAdapters } from '../interfaces/engineAdapters';
import type { SecretStore } from '../interfaces/stores';
import type { RecordStore } from '../persistence/recordStore';
import { SidehopError } from '../protocol/errors';
import { Mutex } from '../support/async';
import { createUuid } from '../support/uuid';
import {
  computeFingerprint,
  createCertificate,
  derivePublicKey,
  extractPublicKey,
} from './certificate';
import { createDefaultDeviceName } from './deviceName';
import type { DeviceProfile, Identity } from './types';

const IDENTITY_KEY = 'identity';

const certificateSchema = z.object({
  deviceId: z.uuid(),
  certPem: z.string().refine((certPem) => extractPublicKey(certPem) !== null),
  createdAt: z.number(),
});
const identitySchema = z.object({ name: z.string(), certificates: z.array(certificateSchema) });

type StoredCertificate = z.infer<typeof certificateSchema>;

function pickCertificate({ deviceId, certPem, createdAt }: Identity): StoredCertificate {
  return { deviceId, certPem, createdAt };
}

/** This device's identity: the private key, and the stored certificate that matches it. */
export class IdentityStore {
  private readonly mutex = new Mutex();
  private identity: Identity | null = null;

  constructor(
    private readonly adapters: EngineAdapters,
    private readonly recordStore: RecordStore,
  ) {}

  getIdentity(): Identity {
    if (this.identity) return this.identity;
    throw new SidehopError('engine_unavailable', 'loadIdentity has not finished');
  }

  getProfile(): DeviceProfile {
    const { deviceId, name, platform, fingerprint } = this.getIdentity();
    return { deviceId, name, platform, fingerprint };
  }

  /** Calls `onCreate` before it creates an identity, which takes seconds on a phone. */
  async loadIdentity(onCreate: () => void): Promise<void> {
    const keyPair = await this.readKeyPair();
    const record = await this.recordStore.readRecord(IDENTITY_KEY, identitySchema);
    const name = createDefaultDeviceName(record?.name ?? this.adapters.defaultDeviceName);
    const certificates = record?.certificates ?? [];
    const certificate = certificates.find(
      ({ certPem }) => extractPublicKey(certPem) === keyPair?.publicKeyPem,
    );
    if (keyPair && certificate) return this.activateIdentity(name, keyPair, certificate);

    onCreate();
    // A key without a certificate is kept, because a quarantined record may belong to it.
    const newKeyPair = keyPair ?? (await this.adapters.cryptoProvider.generateKeyPair());
    await this.createIdentity(name, newKeyPair, certificates);
  }

  replaceIdentity(keyPair: KeyPair): Promise<void> {
    return this.mutex.runExclusive(() => {
      const identity = this.getIdentity();
      return this.createIdentity(identity.name, keyPair, [pickCertificate(identity)]);
    });
  }

  setName(name: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const identity = this.getIdentity();
      const certificates = [pickCertificate(identity)];
      await this.recordStore.writeRecord(IDENTITY_KEY, { name, certificates });
      this.identity = { ...identity, name };
    });
  }

  /**
   * The record keeps `previousCertificates` beside the new one, so writing the key is the commit:
   * a crash or a failure before it leaves the previous identity in effect.
   */
  private async createIdentity(
    name: string,
    keyPair: KeyPair,
    previousCertificates: StoredCertificate[],
  ): Promise<void> {
    const { cryptoProvider, clock } = this.adapters;
    const certificate = {
      deviceId: createUuid(cryptoProvider),
      certPem: createCertificate(cryptoProvider, keyPair),
      createdAt: clock.getTime(),
    };
    const certificates = [certificate, ...previousCertificates];
    await this.recordStore.runWrite(async () => {
      await this.recordStore.writeRecord(IDENTITY_KEY, { name, certificates });
      await this.callSecretStore((secretStore) => secretStore.setPrivateKey(keyPair.privateKeyPem));
    });
    this.activateIdentity(name, keyPair, certificate);
  }

  private activateIdentity(name: string, keyPair: KeyPair, certificate: StoredCertificate): void {
    const { cryptoProvider, platform } = this.adapters;
    const fingerprint = computeFingerprint(cryptoProvider, certificate.certPem);
    const { privateKeyPem } = keyPair;
    this.identity = { ...certificate, name, platform, fingerprint, privateKeyPem };
  }

  private async readKeyPair(): Promise<KeyPair | null> {
    const privateKeyPem = await this.callSecretStore((secretStore) => secretStore.getPrivateKey());
    if (privateKeyPem === null) return null;
    const publicKeyPem = derivePublicKey(privateKeyPem);
    return publicKeyPem === null ? null : { publicKeyPem, privateKeyPem };
  }

  private async callSecretStore<Result>(
    call: (secretStore: SecretStore) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await call(this.adapters.secretStore);
    } catch (cause) {
      throw new SidehopError('secret_store_unavailable', 'SecretStore rejected', { cause });
    }
  }
}
