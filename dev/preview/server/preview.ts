import path from 'node:path';

import { DEVICE_LIST_PATH } from '../api';
import { buildBrowserBundle, type BrowserBundle, type BundleMode } from '../bundle';
import { LOOPBACK_IP, startLoopbackServer, type RequestHandler } from '../loopbackServer';
import { sendBundleFile } from '../staticServer';
import { startDevice, stopDevice, type DeviceConfig, type PreviewDevice } from './device';
import { handleApiRequest } from './routes';

interface PreviewOptions {
  deviceConfigs: DeviceConfig[];
  /** Holds a directory for each device's records and downloads. */
  dataDirectory: string;
  preferredPort?: number;
  /** Without one, every reload builds the page from the current sources. */
  bundle?: BrowserBundle;
}

export interface Preview {
  origin: string;
  devices: PreviewDevice[];
  close: () => Promise<void>;
}

export function buildPreviewBundle(mode?: BundleMode): Promise<BrowserBundle> {
  return buildBrowserBundle(path.join(import.meta.dirname, '../client/main.tsx'), mode);
}

function createPageHandler(fixedBundle: BrowserBundle | undefined): RequestHandler {
  if (fixedBundle) return (exchange) => sendBundleFile(fixedBundle, exchange);
  let build: Promise<BrowserBundle> | undefined;
  return async (exchange) => {
    // The frames inside the overview have the destination `iframe`, and share its build.
    const isReload = exchange.request.headers['sec-fetch-dest'] === 'document';
    if (isReload || !build) build = buildPreviewBundle();
    sendBundleFile(await build, exchange);
  };
}

export async function startPreview(options: PreviewOptions): Promise<Preview> {
  const devices: PreviewDevice[] = [];
  const handlePageRequest = createPageHandler(options.bundle);
  const server = await startLoopbackServer((exchange) => {
    const isApiRequest = exchange.url.pathname.startsWith(DEVICE_LIST_PATH);
    return isApiRequest ? handleApiRequest(devices, exchange) : handlePageRequest(exchange);
  }, options.preferredPort);

  const pageOrigins = [server.origin, server.origin.replace('localhost', LOOPBACK_IP)];
  for (const config of options.deviceConfigs) {
    devices.push(await startDevice(config, options.dataDirectory, pageOrigins));
  }
  return {
    origin: server.origin,
    devices,
    async close() {
      await server.close();
      await Promise.all(devices.map(stopDevice));
    },
  };
}
