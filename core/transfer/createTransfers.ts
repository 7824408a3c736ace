import type { TransferContext } from '../engine/context';
import type { ReceiveCommands, SendCommands, TransferCommands } from '../engine/types';
import { SidehopError } from '../protocol/errors';
import { ReceiveMode } from '../receive/receiveMode';
import { SessionRegistry } from '../receive/sessionRegistry';
import { Sender } from '../send/sender';
import type { Transfer } from './transfer';

/* eslint-disable @typescript-eslint/require-await -- `async` turns a thrown error into a rejection. */

function findSession<Session extends { transfer: Transfer }>(
  sessions: (Session | null)[],
  transferId: string,
): Session | undefined {
  return sessions.find((session) => session?.transfer.fields.id === transferId) ?? undefined;
}

function getSession<Session extends { transfer: Transfer }>(
  sessions: (Session | null)[],
  transferId: string,
): Session {
  const session = findSession(sessions, transferId);
  if (!session) throw new SidehopError('invalid_state', 'transferId names no current transfer');
  return session;
}

function createSendCommands(sender: Sender): SendCommands {
  const { selection } = sender;
  return {
    addSources: (sources) => selection.addSources(sources),
    addText: async (name, text) => selection.addText(name, text),
    getSelectionEntries: async (range) => selection.getEntries(range),
    removeSelectionEntry: (entryId) => selection.removeEntries([entryId]),
    clearSelection: () => selection.removeEntries(),
    sendFiles: (peer, hasConfirmedTrust) => sender.sendFiles(peer, hasConfirmedTrust),
    submitPin: async (pin) => sender.getSession().submitPin(pin),
    sendRemaining: () => sender.sendRemaining(),
  };
}

function createReceiveCommands(
  receiveMode: ReceiveMode,
  registry: SessionRegistry,
): ReceiveCommands {
  const getIncoming = (transferId: string) => getSession([registry.currentSession], transferId);
  return {
    startReceiving: () => receiveMode.startReceiving(),
    stopReceiving: () => receiveMode.stopReceiving(),
    restartListener: () => receiveMode.restartListener(),
    trustSender: async (transferId) => getIncoming(transferId).trustSender(),
    setRowSelected: async (transferId, rowKey, isSelected) =>
      getIncoming(transferId).changeSelection((selection) =>
        selection.setRowSelected(rowKey, isSelected),
      ),
    setSkipExisting: async (transferId, isSkipping) =>
      getIncoming(transferId).changeSelection((selection) => selection.setSkipExisting(isSkipping)),
    acceptRequest: async (transferId) => getIncoming(transferId).acceptRequest(),
    declineRequest: async (transferId) => getIncoming(transferId).declineRequest(),
  };
}

function createTransferCommands(sender: Sender, registry: SessionRegistry): TransferCommands {
  const listSessions = () => [sender.currentSession, registry.currentSession];
  return {
    async getTransferRows(transferId, view, range) {
      const session = findSession(listSessions(), transferId);
      return session?.transfer.rows.getPage(view, range) ?? { rows: [], totalCount: 0 };
    },
    cancelTransfer: async (transferId) =>
      getSession(listSessions(), transferId).cancelSession('local'),
    async dismissTransfer(transferId) {
      const session = findSession(listSessions(), transferId);
      if (!session) return;
      if (!session.transfer.hasEnded()) {
        throw new SidehopError('invalid_state', 'transferId names a transfer that has not ended');
      }
      if (session === sender.currentSession) await sender.dismissSession();
      else registry.dismissSession();
    },
  };
}

/** The engine's sending and receiving halves, behind their commands. */
export function createTransfers(context: TransferContext) {
  const sender = new Sender(context);
  const registry = new SessionRegistry(context);
  const receiveMode = new ReceiveMode(context, registry);
  return {
    commands: {
      ...createSendCommands(sender),
      ...createReceiveCommands(receiveMode, registry),
      ...createTransferCommands(sender, registry),
    },
    async shutDown(): Promise<void> {
      await Promise.all([sender.shutDown(), receiveMode.shutDown()]);
    },
  };
}
