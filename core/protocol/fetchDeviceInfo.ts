import type { Peer } from '../discovery/types';
import { type ClientAdapters, HttpClient } from '../http/httpClient';
import type { Address } from '../interfaces/transport';
import { exchangeJson } from './jsonExchange';
import { infoResponseSchema } from './schemas';

/**
 * Probes one address. Resolves with `null` unless a device answers within `timeoutMs`, and its
 * `fp` is the fingerprint of the certificate that it presented.
 */
export async function fetchDeviceInfo(
  adapters: ClientAdapters,
  { ip, port }: Address,
  timeoutMs: number,
): Promise<Peer | null> {
  const client = new HttpClient(adapters, { ip, port });
  const timer = adapters.clock.startTimer(timeoutMs, () => client.close());
  try {
    const fingerprint = await client.getPeerFingerprint();
    const { deviceId, name, platform, fp } = await exchangeJson(client, {
      endpoint: '/info',
      responseSchema: infoResponseSchema,
    });
    return fp === fingerprint ? { deviceId, name, platform, fingerprint, ip, port } : null;
  } catch {
    return null;
  } finally {
    timer.cancel();
    client.close();
  }
}
