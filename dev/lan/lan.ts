import { LanHost } from './host';
import { Namespace, spawnHolder } from './namespace';
import { addDropRules, type EndFault } from './packetFilter';
import { assertLanRequirements } from './requirements';

const BRIDGE_NAME = 'br0';
const FIRST_HOST_NUMBER = 10;

/** Hosts on one bridge. The bridge has a namespace too, so no packet reaches this computer's network. */
export class Lan {
  private readonly hosts: LanHost[] = [];

  /** `bridge` holds `br0`, and each host's port on it. */
  constructor(readonly bridge: Namespace) {}

  /** The default addresses are 192.168.77.10/24 and up. */
  async addHost(ip?: string, prefixLength?: number): Promise<LanHost> {
    const holder = await spawnHolder();
    const hostNumber = FIRST_HOST_NUMBER + this.hosts.length;
    const host = new LanHost(holder, this.bridge, `port${hostNumber}`);
    this.hosts.push(host);
    await host.attachToBridge(BRIDGE_NAME);
    await host.setIp(ip ?? `192.168.77.${hostNumber}`, prefixLength);
    return host;
  }

  blockMulticast(): Promise<EndFault> {
    return addDropRules(this.bridge, 'bridge', ['ip daddr 224.0.0.0/4']);
  }

  /** A process that was started with a `commandPrefix` keeps its namespace until it exits. */
  async removeLan(): Promise<void> {
    await Promise.all([...this.hosts, this.bridge].map((namespace) => namespace.removeNamespace()));
  }
}

export async function createLan(): Promise<Lan> {
  assertLanRequirements();
  const lan = new Lan(new Namespace(await spawnHolder()));
  try {
    await lan.bridge.runCommand('ip', 'link', 'add', BRIDGE_NAME, 'up', 'type', 'bridge');
    return lan;
  } catch (error) {
    await lan.removeLan();
    throw error;
  }
}
