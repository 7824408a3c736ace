import type { ChildProcess } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';

import { Namespace } from './namespace';
import { addDropRules, type EndFault } from './packetFilter';

const INTERFACE_NAME = 'eth0';
/** In a line of `/proc/net/dev`, after the name and eight receive counters. */
const SENT_BYTES_COLUMN_INDEX = 9;

/** One computer on a `Lan`, with the faults that it can have. It has no route beyond its subnet. */
export class LanHost extends Namespace {
  ip = '';

  constructor(
    holder: ChildProcess,
    private readonly bridge: Namespace,
    /** The other end of this host's `eth0`, in the bridge's namespace. */
    readonly portName: string,
  ) {
    super(holder);
  }

  async attachToBridge(bridgeName: string): Promise<void> {
    const port = [this.portName, 'master', bridgeName, 'up'];
    const peer = ['peer', 'name', INTERFACE_NAME, 'netns', String(this.holder.pid)];
    await this.bridge.runCommand('ip', 'link', 'add', ...port, 'type', 'veth', ...peer);
    await this.runCommand('ip', 'link', 'set', 'lo', 'up');
    await this.setLinkState('up');
  }

  /** Replaces every address. Open connections go silent. */
  async setIp(ip: string, prefixLength = 24): Promise<void> {
    await this.runCommand('ip', '-4', 'address', 'flush', 'dev', INTERFACE_NAME);
    await this.addIp(ip, prefixLength);
    this.ip = ip;
  }

  async addIp(ip: string, prefixLength = 24): Promise<void> {
    await this.runCommand('ip', 'address', 'add', `${ip}/${prefixLength}`, 'dev', INTERFACE_NAME);
  }

  /** `down` is like turning Wi-Fi off: this host notices, and no other does. */
  async setLinkState(state: 'up' | 'down'): Promise<void> {
    await this.runCommand('ip', 'link', 'set', INTERFACE_NAME, state);
  }

  /** Drops every packet from and to this host at the bridge. No host notices. */
  dropPackets(): Promise<EndFault> {
    const matches = [`iifname ${this.portName}`, `oifname ${this.portName}`];
    return addDropRules(this.bridge, 'bridge', matches);
  }

  async dropPacketsFor(durationMs: number): Promise<void> {
    const endFault = await this.dropPackets();
    await setTimeout(durationMs);
    await endFault();
  }

  /** A firewall that drops inbound connection attempts. */
  dropInboundTcp(): Promise<EndFault> {
    return addDropRules(this, 'inet', ['tcp flags & (syn | ack) == syn']);
  }

  /** Aborts every open TCP connection, with a reset to its peer. */
  async resetConnections(): Promise<void> {
    await this.runCommand('ss', '--tcp', '--numeric', '--kill', 'state', 'established');
  }

  /** Limits the rate at which this host sends. */
  async limitRate(megabitsPerSecond: number): Promise<void> {
    const filter = ['tbf', 'rate', `${megabitsPerSecond}mbit`, 'burst', '512k', 'latency', '50ms'];
    await this.runCommand('tc', 'qdisc', 'replace', 'dev', INTERFACE_NAME, 'root', ...filter);
  }

  /** Headers and retransmissions included. */
  countSentBytes(): number {
    const columns = readFileSync(`/proc/${this.holder.pid}/net/dev`, 'utf8')
      .split('\n')
      .map((line) => line.trim().split(/[\s:]+/))
      .find(([name]) => name === INTERFACE_NAME);
    return Number(columns?.[SENT_BYTES_COLUMN_INDEX]);
  }

  /** Mounts an empty volume on an existing directory. Only this host sees it; see `getOuterPath`. */
  async mountVolume(path: string, byteCount: number): Promise<void> {
    await this.runCommand('mount', '-t', 'tmpfs', '-o', `size=${byteCount}`, 'tmpfs', path);
  }

  async setVolumeMode(path: string, mode: 'ro' | 'rw'): Promise<void> {
    await this.runCommand('mount', '-o', `remount,${mode}`, path);
  }
}
