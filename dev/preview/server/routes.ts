import type { ServerResponse } from 'node:http';

import type { RpcEndpoint } from '@sidehop/sidecar/rpc-client';
import { z } from 'zod';

import { DEVICE_LIST_PATH, type DeviceSummary, type UploadResult } from '../api';
import { HttpError, type Exchange } from '../loopbackServer';
import type { PreviewDevice } from './device';
import { sendReceivedFile } from './receivedFile';
import { uploadSchema } from './uploadStore';

type DeviceRoute = (device: PreviewDevice, exchange: Exchange) => Promise<void> | void;

const DEVICE_ROUTES: Record<string, DeviceRoute> = {
  'GET endpoint': ({ rpcServer: { port, token } }, { response }) =>
    sendJson(response, { port, token } satisfies RpcEndpoint),

  'GET file': ({ engine }, exchange) => sendReceivedFile(engine, exchange),

  'PUT upload': async ({ uploadStore }, { url, request, response }) => {
    const uri = await uploadStore.saveEntry(parseQuery(uploadSchema, url), request);
    sendJson(response, { uri } satisfies UploadResult);
  },

  'PUT wifi': (device, { url, response }) => {
    const { isOn } = parseQuery(z.object({ isOn: z.stringbool() }), url);
    if (isOn) device.loopbackHost?.host.joinNetwork();
    else device.loopbackHost?.host.leaveNetwork();
    sendJson(response, summarizeDevice(device));
  },
};

function parseQuery<Schema extends z.ZodType>(schema: Schema, url: URL): z.infer<Schema> {
  const result = schema.safeParse(Object.fromEntries(url.searchParams));
  if (!result.success) throw new HttpError(400, z.prettifyError(result.error));
  return result.data;
}

function sendJson(response: ServerResponse, body: unknown): void {
  response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

function summarizeDevice(device: PreviewDevice): DeviceSummary {
  const { id, label, defaultDownloadDirectory, loopbackHost } = device;
  const isWifiOn = loopbackHost && loopbackHost.host.interfaces.length > 0;
  return { id, label, defaultDownloadDirectory, isWifiOn };
}

export async function handleApiRequest(
  devices: PreviewDevice[],
  exchange: Exchange,
): Promise<void> {
  const { url, request, response } = exchange;
  if (url.pathname === DEVICE_LIST_PATH) return sendJson(response, devices.map(summarizeDevice));

  const [deviceId, resource] = url.pathname.slice(`${DEVICE_LIST_PATH}/`.length).split('/');
  const device = devices.find(({ id }) => id === deviceId);
  const route = DEVICE_ROUTES[`${request.method} ${resource}`];
  if (!device || !route)
    throw new HttpError(404, `No route for ${request.method} ${url.pathname}.`);
  await route(device, exchange);
}
