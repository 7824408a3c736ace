import './native/fileFakes';
import './native/networkFakes';

import { Platform } from 'react-native';

import { createPhoneKeyValueStore } from '../../mobile/adapters/phoneKeyValueStore';
import { phoneSecretStore } from '../../mobile/adapters/phoneSecretStore';
import { describeKeyValueStoreContract } from '../contracts/keyValueStore';
import { describeSecretStoreContract } from '../contracts/secretStore';
import { mmkvFiles } from './native/mmkvObjects';
import { phoneDisk } from './native/phoneDisk';
import { fakeSecureStore, keychain } from './native/secureStore';

// react-native-mmkv bypasses its native side when it sees this variable.
delete process.env.JEST_WORKER_ID;

beforeEach(() => {
  mmkvFiles.clear();
  keychain.items.clear();
  keychain.isLocked = false;
});

describeKeyValueStoreContract('phone', () => ({ openStore: createPhoneKeyValueStore }));

describeSecretStoreContract('phone', () => ({
  openStore: () => phoneSecretStore,
  lockStore: () => (keychain.isLocked = true),
}));

describe('phone stores', () => {
  it('keep the records where no file manager shows them', () => {
    createPhoneKeyValueStore();

    const expectedPath = Platform.select({
      android: '/default/mmkv/sidehop',
      ios: `${phoneDisk.containerPath}/Library/Application Support/Records/sidehop`,
    });
    expect([...mmkvFiles.keys()]).toEqual([expectedPath]);
  });

  it('keep the private key on this device, readable after the first unlock', async () => {
    await phoneSecretStore.setPrivateKey('key');

    expect([...keychain.items.values()]).toEqual([
      { value: 'key', keychainAccessible: fakeSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
    ]);
  });
});
