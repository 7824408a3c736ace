import { convertToBytes, convertToText, Mutex, type TlsCredentials } from '@sidehop/core';
import { File, Paths } from 'expo-file-system';
import forge from 'node-forge';

import { phoneCryptoProvider } from './phoneCryptoProvider';

const PASSPHRASE_BYTES = 16;
// A random passphrase needs no stretching, and forge's 2,048 iterations block Hermes for long.
const ITERATION_COUNT = 16;

export interface Keystore {
  uri: string;
  passphrase: string;
}

const keystoreMutex = new Mutex();

/**
 * The native TLS server reads its credentials only from a PKCS#12 file. This one exists until
 * `task` settles. Its passphrase is not empty, because an empty one has two encodings and Apple's
 * importer can reject the one that forge writes.
 */
export function runWithKeystore<Result>(
  credentials: TlsCredentials,
  task: (keystore: Keystore) => Promise<Result>,
): Promise<Result> {
  return keystoreMutex.runExclusive(async () => {
    const passphrase = convertToText(phoneCryptoProvider.getRandomBytes(PASSPHRASE_BYTES), 'hex');
    const file = getKeystoreFile();
    try {
      file.create({ overwrite: true });
      file.write(encodePkcs12(credentials, passphrase));
      return await task({ uri: file.uri, passphrase });
    } finally {
      deleteKeystore();
    }
  });
}

export function deleteKeystore(): void {
  const file = getKeystoreFile();
  if (file.exists) file.delete();
}

function getKeystoreFile(): File {
  return new File(Paths.cache, 'keystore.p12');
}

function encodePkcs12({ certPem, privateKeyPem }: TlsCredentials, passphrase: string): Uint8Array {
  const pkcs12 = forge.pkcs12.toPkcs12Asn1(
    forge.pki.privateKeyFromPem(privateKeyPem),
    forge.pki.certificateFromPem(certPem),
    passphrase,
    // Android's BouncyCastle cannot load forge's default, AES.
    { algorithm: '3des', count: ITERATION_COUNT },
  );
  return convertToBytes(forge.asn1.toDer(pkcs12).getBytes(), 'latin1');
}
