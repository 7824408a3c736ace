import { Discovery } from '../discovery/discovery';
import { createHistory } from '../history/createHistory';
import { createIdentityCommands } from '../identity/identityCommands';
import { IdentityStore } from '../identity/identityStore';
import type { DeviceProfile } from '../identity/types';
import { createPartJournal } from '../persistence/partJournal';
import { RecordStore } from '../persistence/recordStore';
import { createSettings } from '../settings/createSettings';
import { Mutex } from '../support/async';
import { createTransfers } from '../transfer/createTransfers';
import { createKnownDevices } from '../trust/knownDevices';
import type { EngineContext } from './context';
import type { ReceiveCommands } from './types';

/** Reads the interfaces before the listener needs them, and keeps the commands in call order. */
function createListenerCommands(mutex: Mutex, discovery: Discovery, receiver: ReceiveCommands) {
  return {
    startReceiving: () =>
      mutex.runExclusive(async () => {
        await discovery.commands.refreshNetwork();
        await receiver.startReceiving();
      }),
    stopReceiving: () => mutex.runExclusive(() => receiver.stopReceiving()),
    restartListener: () =>
      mutex.runExclusive(async () => {
        await discovery.commands.refreshNetwork();
        void discovery.reopenMembership();
        await receiver.restartListener();
      }),
  };
}

/** Creates the parts of the engine and connects them. */
export function createComponents(context: EngineContext) {
  const { adapters, store, reportError } = context;
  const recordStore = new RecordStore(adapters);
  const identityStore = new IdentityStore(adapters, recordStore);
  const settings = createSettings(context, recordStore);
  const knownDevices = createKnownDevices(context, recordStore);
  const { commands: historyCommands, historyStore } = createHistory(context, recordStore);
  const partJournal = createPartJournal(recordStore, adapters.downloadStorage);
  const discovery = new Discovery(context);
  const transfers = createTransfers({
    ...context,
    getIdentity: () => identityStore.getIdentity(),
    saveTrustedDevice: knownDevices.saveTrustedDevice,
    openDownloadRoot: settings.openDownloadRoot,
    recordReceivedFiles: (files) => historyStore.appendFiles(files),
    recordPartPrefix: partJournal.recordPartPrefix,
    forgetPartPrefix: partJournal.forgetPartPrefix,
  });
  const listenerMutex = new Mutex();
  const listenerCommands = createListenerCommands(listenerMutex, discovery, transfers.commands);

  async function startUp(): Promise<DeviceProfile> {
    await settings.loadSettings();
    await knownDevices.loadKnownDevices();
    await historyStore.listPages();
    await identityStore.loadIdentity(() =>
      store.update({ startup: { status: 'creatingIdentity' } }),
    );
    // Opening the directory first restores the access that deleting its `.part` files needs.
    await settings.commands.refreshDownloadDirectory();
    await partJournal.deleteOrphanedParts();
    await discovery.commands.refreshNetwork();
    historyStore.loadPages().catch(reportError);
    return identityStore.getProfile();
  }

  async function shutDown(): Promise<void> {
    await discovery.shutDown().catch(reportError);
    await listenerMutex.runExclusive(() => transfers.shutDown()).catch(reportError);
    await historyStore.close();
    await recordStore.close();
  }

  const commands = {
    ...settings.commands,
    ...knownDevices.commands,
    ...createIdentityCommands(context, identityStore, listenerCommands.restartListener),
    ...discovery.commands,
    ...transfers.commands,
    ...listenerCommands,
    ...historyCommands,
  };
  return { commands, startUp, shutDown };
}
