export interface MulticastOptions {
  group: string;
  port: number;
  /** The local addresses of the interfaces to join and to send on. */
  interfaceIps: string[];
  onMessage: (message: Uint8Array, remoteIp: string) => void;
}

export interface MulticastMembership {
  /** Sends `message` to the group on every interface. One failing interface stops no other. */
  send(message: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface MulticastSocket {
  /**
   * Opens a new UDP socket with address reuse. The engine holds at most one membership at a time,
   * and works without one if this rejects.
   */
  joinGroup(options: MulticastOptions): Promise<MulticastMembership>;
}

export interface NetworkInterface {
  /** The operating system's name, such as `en0`, `wlan0` or `vEthernet (WSL)`. */
  name: string;
  ip: string;
  prefixLength: number;
  /** `unknown` where the platform does not tell; the engine then classifies by `name`. */
  kind: 'wifi' | 'ethernet' | 'hotspot' | 'cellular' | 'vpn' | 'unknown';
}

export interface NetworkMonitor {
  /** One entry for each IPv4 address of each interface that is up, loopback excluded. */
  listInterfaces(): Promise<NetworkInterface[]>;
  /** Calls `onChange` when the list may have changed. Returns the function that unsubscribes. */
  subscribe(onChange: () => void): () => void;
}
