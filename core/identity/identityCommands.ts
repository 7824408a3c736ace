import type { EngineContext } from '../engine/context';
import type { SettingsCommands } from '../engine/types';
import { SidehopError } from '../protocol/errors';
import { isEndedStatus } from '../transfer/types';
import type { IdentityStore } from './identityStore';

export function createIdentityCommands(
  { adapters, store }: EngineContext,
  identityStore: IdentityStore,
  restartListener: () => Promise<void>,
): Pick<SettingsCommands, 'setDeviceName' | 'regenerateIdentity'> {
  function assertNoOpenSession(): void {
    const { incomingTransfer, outgoingTransfer } = store.getState();
    const transfers = [incomingTransfer, outgoingTransfer];
    if (transfers.some((transfer) => transfer !== null && !isEndedStatus(transfer.status))) {
      throw new SidehopError('busy', 'regenerateIdentity was called during a session');
    }
  }

  return {
    async setDeviceName(name) {
      await identityStore.setName(name);
      store.update({ profile: identityStore.getProfile() });
    },

    async regenerateIdentity() {
      assertNoOpenSession();
      const keyPair = await adapters.cryptoProvider.generateKeyPair();
      // A request may have arrived while the key was generated.
      assertNoOpenSession();
      await identityStore.replaceIdentity(keyPair);
      store.update({ profile: identityStore.getProfile() });
      await restartListener();
    },
  };
}
