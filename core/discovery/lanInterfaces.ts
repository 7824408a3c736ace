import type { NetworkInterface } from '../interfaces/network';
import { isPrivateIp, isSameSubnet } from './ipv4';

type InterfaceKind = NetworkInterface['kind'] | 'virtual';

/** A longer prefix is a point-to-point link: a tunnel, whatever its name. */
const MAX_LAN_PREFIX_LENGTH = 30;

/** Only the first tier that has an interface is used. Within it, the order is the preference. */
const KIND_TIERS: InterfaceKind[][] = [['wifi', 'ethernet', 'hotspot'], ['unknown'], ['virtual']];

/** The first match decides. Windows translates its names, and lets VPN clients choose theirs. */
const NAME_PATTERNS: [InterfaceKind, RegExp][] = [
  ['vpn', /^(u?tun|tap|ppp|ipsec|gpd|cscotun|feth)(\d|$)|^(wg|zt|tap-windows)/i],
  ['vpn', /vpn|tunnel|wintun|wireguard|tailscale|zerotier|nordlynx|mullvad|proton|hamachi|warp/i],
  ['cellular', /rmnet|ccmni|^(pdp_ip|ww(an|p|x)|seth_|clat|cellular|mobile broadband|mobilfunk)/i],
  ['virtual', /^(veth|br|docker|virbr|lx[cd]br|cni|podman|vmnet|vmenet|vboxnet|vnic|awdl|llw)/i],
  ['virtual', /vmware|virtual|hyper-v|bluetooth/i],
  ['hotspot', /^(ap\d|ap_br_|swlan|softap)|\* \d+$/i],
  ['wifi', /^(wl|wi-?fi|wireless|беспроводная)/i],
  ['ethernet', /^(en|eth|usb|rndis|ncm|以太网|乙太網路|イーサネット|이더넷)/i],
];

/** Apple names a hotspot and a virtual machine's network alike, and gives hotspots these subnets. */
const APPLE_HOTSPOT_IP_PATTERN = /^(172\.20\.10|192\.168\.2)\./;
/** On Windows, VirtualBox's host-only adapter is named like a real one, such as `Ethernet 2`. */
const VIRTUALBOX_HOST_IP = '192.168.56.1';

function classifyInterface({ name, ip, kind }: NetworkInterface): InterfaceKind {
  if (kind !== 'unknown') return kind;
  if (name.startsWith('bridge') && APPLE_HOTSPOT_IP_PATTERN.test(ip)) return 'hotspot';
  const kindByName = NAME_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? 'unknown';
  return kindByName === 'ethernet' && ip === VIRTUALBOX_HOST_IP ? 'virtual' : kindByName;
}

/** Returns the interfaces to discover and announce on, the preferred one first. */
export function selectLanInterfaces(interfaces: NetworkInterface[]): NetworkInterface[] {
  const candidates = interfaces.filter(
    ({ ip, prefixLength }) => isPrivateIp(ip) && prefixLength <= MAX_LAN_PREFIX_LENGTH,
  );
  const listByKind = (kind: InterfaceKind) =>
    candidates.filter((candidate) => classifyInterface(candidate) === kind);
  return KIND_TIERS.map((kinds) => kinds.flatMap(listByKind)).find((tier) => tier.length > 0) ?? [];
}

/** Returns the interface whose subnet holds `ip`. Any other address leaves by the default route. */
export function findLanInterface(
  lanInterfaces: NetworkInterface[],
  ip: string,
): NetworkInterface | undefined {
  return lanInterfaces.find((lan) => isSameSubnet(lan.ip, ip, lan.prefixLength));
}

/** A LAN's router may reach other subnets. The only router of a hotspot's host is its carrier. */
export function isRoutedByLan(lanInterfaces: NetworkInterface[], ip: string): boolean {
  const hasRouter = lanInterfaces.some((lan) => classifyInterface(lan) !== 'hotspot');
  return hasRouter || findLanInterface(lanInterfaces, ip) !== undefined;
}
