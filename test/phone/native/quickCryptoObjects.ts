import * as crypto from 'node:crypto';
import { promisify } from 'node:util';

// The values of quick-crypto's enums, by index.
const KEY_TYPES = ['secret', 'public', 'private'];
const KEY_FORMATS = ['der', 'pem'];
const KEY_ENCODINGS = ['pkcs1', 'pkcs8', 'spki'];

export function copyToArrayBuffer(data: Buffer | string) {
  return new Uint8Array(Buffer.from(data)).buffer;
}

class Random {
  randomFillSync = (buffer, offset, size) => crypto.randomFillSync(buffer, offset, size);
}

class Utils {
  stringToBuffer = (text, encoding) => copyToArrayBuffer(Buffer.from(text, encoding));
  timingSafeEqual = (left, right) => crypto.timingSafeEqual(left, right);
}

class Hash {
  hash;
  createHash = (algorithm) => (this.hash = crypto.createHash(algorithm));
  update = (data) => this.hash.update(Buffer.from(data));
  digest = () => copyToArrayBuffer(this.hash.digest());
}

class RsaKeyPair {
  modulusLength;
  publicExponent;
  keys;
  setModulusLength = (bitCount) => (this.modulusLength = bitCount);
  setPublicExponent = (bytes) => (this.publicExponent = Buffer.from(bytes).readUIntBE(0, 3));
  setHashAlgorithm() {}
  generateKeyPair = async () => {
    const { modulusLength, publicExponent } = this;
    this.keys = await promisify(crypto.generateKeyPair)('rsa', { modulusLength, publicExponent });
  };
  getPublicKey = () =>
    copyToArrayBuffer(this.keys.publicKey.export({ format: 'der', type: 'spki' }));
  getPrivateKey = () =>
    copyToArrayBuffer(this.keys.privateKey.export({ format: 'der', type: 'pkcs8' }));
}

class KeyObjectHandle {
  key;
  init(keyType, data, formatIndex = 0) {
    const input = { key: Buffer.from(data), format: KEY_FORMATS[formatIndex] };
    this.key =
      KEY_TYPES[keyType] === 'public'
        ? crypto.createPublicKey({ ...input, type: 'spki' })
        : crypto.createPrivateKey({ ...input, type: 'pkcs8' });
  }
  getAsymmetricKeyType = () => this.key.asymmetricKeyType;
  exportKey = (formatIndex, encodingIndex) =>
    copyToArrayBuffer(
      this.key.export({ format: KEY_FORMATS[formatIndex], type: KEY_ENCODINGS[encodingIndex] }),
    );
}

class SignHandle {
  signer;
  init = (algorithm) => (this.signer = crypto.createSign(algorithm));
  update = (data) => this.signer.update(Buffer.from(data));
  sign = ({ key }) => copyToArrayBuffer(this.signer.sign(key));
}

class VerifyHandle {
  verifier;
  init = (algorithm) => (this.verifier = crypto.createVerify(algorithm));
  update = (data) => this.verifier.update(Buffer.from(data));
  verify = ({ key }, signature) => this.verifier.verify(key, Buffer.from(signature));
}

/** The C++ hybrid objects of react-native-quick-crypto that Sidehop reaches, on Node's OpenSSL. */
export const QUICK_CRYPTO_OBJECTS = {
  Hash,
  KeyObjectHandle,
  Random,
  RsaKeyPair,
  SignHandle,
  Utils,
  VerifyHandle,
};
