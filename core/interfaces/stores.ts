/** The app's private records. Keys match `[a-z0-9.-]{1,100}`; the engine wraps any rejection. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  /** Atomic: after a crash the key holds the old or the new value. Calls for a key apply in order. */
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}

/** The operating system's secure store, which holds this device's private key. */
export interface SecretStore {
  /** `null` only if no key is stored. A locked or failing store rejects. */
  getPrivateKey(): Promise<string | null>;
  setPrivateKey(privateKeyPem: string): Promise<void>;
}
