import type { Peer } from '../discovery/types';
import type { TransferContext } from '../engine/context';
import { SidehopError } from '../protocol/errors';
import { createStatePublisher, type StatePublisher } from '../transfer/statePublisher';
import { assessTrust } from '../trust/assessTrust';
import type { Payload } from './payload';
import { createRemainingPayload } from './remainingPayload';
import { Selection } from './selection';
import { SendSession } from './sendSession';
import { SourceLeases } from './sourceLeases';

/** Holds the selection and the one outgoing session. */
export class Sender {
  readonly selection: Selection;
  /** The session in the engine's state. It stays after its end, until it is dismissed or replaced. */
  currentSession: SendSession | null = null;
  private readonly leases: SourceLeases;
  private readonly publisher: StatePublisher;
  /** Kept after a session that did not complete, for `sendRemaining`. */
  private leasedUris: string[] = [];

  constructor(private readonly context: TransferContext) {
    this.leases = new SourceLeases(context);
    this.selection = new Selection(context, this.leases);
    this.publisher = createStatePublisher(
      context.store,
      'outgoingTransfer',
      () => this.currentSession?.getState() ?? null,
    );
  }

  async sendFiles(peer: Peer, hasConfirmedTrust: boolean): Promise<void> {
    const { knownDevices } = this.context.store.getState();
    if (!hasConfirmedTrust && assessTrust(knownDevices, peer).level !== 'trusted') {
      throw new SidehopError('not_trusted', 'peer is not trusted, and hasConfirmedTrust is false');
    }
    this.startSession(peer, this.selection.getPayload());
    await this.selection.removeEntries();
  }

  async sendRemaining(): Promise<void> {
    const session = this.getSession();
    const { transfer, payload } = session;
    if (!transfer.hasEnded() || transfer.hasStatus('completed')) {
      throw new SidehopError(
        'invalid_state',
        `A ${transfer.fields.status} session has no remainder`,
      );
    }
    const { fileSource } = this.context.adapters;
    const remainingPayload = await createRemainingPayload(fileSource, payload, transfer.itemList);
    if (this.currentSession !== session) return;
    // A network failure can have given the receiver a new address.
    const { peer } = transfer.fields;
    const { discoveredDevices } = this.context.store.getState();
    const { ip, port } =
      discoveredDevices.find((device) => device.fingerprint === peer.fingerprint) ?? peer;
    this.startSession({ ...peer, ip, port }, remainingPayload);
  }

  getSession(): SendSession {
    if (!this.currentSession) throw new SidehopError('invalid_state', 'outgoingTransfer is null');
    return this.currentSession;
  }

  dismissSession(): Promise<void> {
    this.currentSession = null;
    this.publisher.publishState();
    return this.replaceLeases([]);
  }

  async shutDown(): Promise<void> {
    await this.currentSession?.cancelSession();
    await this.selection.removeEntries();
    await this.replaceLeases([]);
  }

  private startSession(peer: Peer, payload: Payload): void {
    if (this.currentSession && !this.currentSession.transfer.hasEnded()) {
      throw new SidehopError('busy', 'outgoingTransfer has not ended');
    }
    const session = new SendSession(this.context, this.publisher, peer, payload);
    this.currentSession = session;
    void this.replaceLeases(payload.pickedUris);
    this.publisher.publishState();
    this.runSession(session).catch(this.context.reportError);
  }

  private async runSession(session: SendSession): Promise<void> {
    await session.runSession();
    const isDelivered = session === this.currentSession && session.transfer.hasStatus('completed');
    if (isDelivered) await this.replaceLeases([]);
  }

  private replaceLeases(uris: string[]): Promise<void> {
    const previousUris = this.leasedUris;
    this.leasedUris = uris;
    this.leases.acquireSources(uris);
    return this.leases.releaseSources(previousUris);
  }
}
