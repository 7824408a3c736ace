import type { EngineContext } from '../engine/context';
import type { MulticastMembership, MulticastOptions } from '../interfaces/network';
import { MULTICAST_GROUP, MULTICAST_PORT } from '../protocol/constants';
import { Mutex } from '../support/async';

/**
 * The one group membership, held while this device scans or receives. No method rejects: many
 * networks and some builds have no multicast, and the subnet probe works without it.
 */
export class MulticastChannel {
  private readonly mutex = new Mutex();
  private membership: MulticastMembership | null = null;
  private isClosed = false;

  constructor(
    private readonly context: EngineContext,
    private readonly onMessage: MulticastOptions['onMessage'],
  ) {}

  /** Joins or leaves the group, as the state requires. */
  updateMembership(): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.isMembershipRequired() ? this.joinGroup() : this.leaveGroup(),
    );
  }

  /** A phone's socket stops receiving without an error, for example after Wi-Fi reconnects. */
  async reopenMembership(): Promise<void> {
    await this.mutex.runExclusive(() => this.leaveGroup());
    await this.updateMembership();
  }

  async sendMessage(message: Uint8Array): Promise<void> {
    await this.updateMembership();
    await this.membership?.send(message).catch(() => this.reopenMembership());
  }

  close(): Promise<void> {
    this.isClosed = true;
    return this.updateMembership();
  }

  private isMembershipRequired(): boolean {
    const { localIps, receiver, scan } = this.context.store.getState();
    const isInUse = receiver.status === 'on' || scan.status === 'scanning';
    return isInUse && localIps.length > 0 && !this.isClosed;
  }

  private async joinGroup(): Promise<void> {
    const { adapters, store } = this.context;
    const options = {
      group: MULTICAST_GROUP,
      port: MULTICAST_PORT,
      interfaceIps: store.getState().localIps,
      onMessage: this.onMessage,
    };
    this.membership ??= await adapters.multicastSocket.joinGroup(options).catch(() => null);
  }

  private async leaveGroup(): Promise<void> {
    const { membership } = this;
    this.membership = null;
    await membership?.close().catch(this.context.reportError);
  }
}
