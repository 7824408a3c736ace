import type { NetworkMonitor } from '@sidehop/core';

import { type CreateFixture, registerFixture, waitUntil } from './fixture';

interface NetworkMonitorFixture {
  /** Starts with no interface. */
  networkMonitor: NetworkMonitor;
  /** Gives the device one /24 interface with `ip`, or none for `null`. */
  setIp: (ip: string | null) => void;
}

const IP = '192.168.1.20';

export function describeNetworkMonitorContract(
  name: string,
  createFixture: CreateFixture<NetworkMonitorFixture>,
) {
  describe(`NetworkMonitor contract: ${name}`, () => {
    const fixture = registerFixture(createFixture);

    async function setIpAndWaitForChange(ip: string | null) {
      let hasChanged = false;
      const unsubscribe = fixture.networkMonitor.subscribe(() => (hasChanged = true));
      fixture.setIp(ip);
      await waitUntil(() => hasChanged);
      unsubscribe();
    }

    it('reports an interface that came up', async () => {
      await setIpAndWaitForChange(IP);

      expect(await fixture.networkMonitor.listInterfaces()).toMatchObject([
        { ip: IP, prefixLength: 24 },
      ]);
    });

    it('reports that the last interface went down', async () => {
      fixture.setIp(IP);

      await setIpAndWaitForChange(null);

      expect(await fixture.networkMonitor.listInterfaces()).toEqual([]);
    });

    it('does not call a listener that has unsubscribed', async () => {
      let callCount = 0;
      const unsubscribe = fixture.networkMonitor.subscribe(() => callCount++);

      unsubscribe();
      await setIpAndWaitForChange(IP);

      expect(callCount).toBe(0);
    });
  });
}
